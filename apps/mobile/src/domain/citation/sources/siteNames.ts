import { comparable } from '../text';

/** In a split, the separators land at the odd positions. */
const SEPARATOR = /( ?[|｜] ?| (?:[-–—·•»:]|::) )/;
/** Separators that prose does not use. */
const BAR = /[|｜·•»]/;

/** A site's name without the slogan that follows it. */
export function withoutSlogan(site: string): string {
  return site.split(SEPARATOR)[0] ?? site;
}

/** Tells the names by which a site goes, its address among them, from other words. */
export function siteMatcher(names: readonly string[], url: string): (text: string) => boolean {
  const host = /^https?:\/\/(?:www\.)?([^/?#:]{1,253})/i.exec(url)?.[1] ?? '';
  const labels = host.split('.');
  const known = new Set([...names, host, ...labels.slice(0, -1)].map(siteKey));
  known.delete('');
  return (text) => known.has(siteKey(text));
}

function siteKey(name: string): string {
  return comparable(name.replace(/^the ?|\.[a-z]{2,3}$/gi, ''));
}

/** Takes the site's name, and any section or author named beside it, off the ends of a title. */
export function trimTitle(
  title: string,
  isSite: (text: string) => boolean,
  isAuthor: (text: string) => boolean
): Readonly<{ title: string; site: string }> {
  const pieces = title.split(SEPARATOR);
  const longest = Math.max(...pieces.map((piece) => piece.length));
  let site = '';
  while (pieces.length > 1) {
    const [separator = '', last = ''] = pieces.slice(-2);
    const isSection = BAR.test(separator) && pieces[0]?.length === longest;
    if (isSite(last)) site ||= last;
    else if (last && !isSection && !isAuthor(last)) break;
    pieces.length -= 2;
  }
  const [first = ''] = pieces;
  const leads = pieces.length > 1 && !site && isSite(first);
  return { title: pieces.slice(leads ? 2 : 0).join(''), site: leads ? first : site };
}
