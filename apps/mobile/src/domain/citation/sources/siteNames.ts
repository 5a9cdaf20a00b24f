import { comparable } from '../text';

/** In a split, the separators land at the odd positions. */
export const SEPARATOR = /( ?[|｜] ?| (?:[-–—·•»:]|::) )/;
/** Separators that prose does not use. */
const BAR = /[|｜·•»]/;

const PUBLIC_SUFFIX = /(?:\.(?:ac|co|com|edu|gov|ne|net|or|org))?\.[a-z]+$/i;
const KIND_OF_SITE = / (?:news|magazine|blog|online|docs|documentation)$/i;

/** A site's name without the slogan that follows it, or a long headline that comes before it. */
export function withoutSlogan(site: string, headline: string | undefined): string {
  const [first = '', , second] = site.split(SEPARATOR);
  return second && first === headline && first.length > second.length ? second : first;
}

/** Whether a name is that of the company behind a site, which a reference does not give. */
export function isCompany(name: string): boolean {
  return /\b(?:Inc|Ltd|Limited|LLC|GmbH|AG|KG)\.?$/.test(name);
}

/** Tells the names by which a site goes, its address among them, from other words. */
export function siteMatcher(names: readonly string[], url: string): (text: string) => boolean {
  const host = /^https?:\/\/(?:www\.)?([^/?#:]{1,253})/i.exec(url)?.[1] ?? '';
  const brand = host.replace(PUBLIC_SUFFIX, '').split('.').pop() ?? '';
  const known = new Set([...names, host, brand].map(siteKey));
  known.delete('');
  return (text) => known.has(siteKey(text)) || known.has(siteKey(text.replace(KIND_OF_SITE, '')));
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
  const [first = ''] = pieces;
  const leads = pieces.length > 1 && isSite(first);
  let site = '';
  // What follows a bar is a section or a site only if it is much the shorter, and not "Part 2".
  const isSection = (separator: string, text: string): boolean =>
    !leads &&
    BAR.test(separator) &&
    text.length * (site ? 1 : 2) <= first.length &&
    !/ \d+$/.test(text);
  while (pieces.length > 1) {
    const [separator = '', last = ''] = pieces.slice(-2);
    if (isSite(last)) site ||= last;
    else if (last && !isSection(separator, last) && !isAuthor(last)) break;
    pieces.length -= 2;
  }
  return leads && !site && pieces.length > 1
    ? { title: pieces.slice(2).join(''), site: first }
    : { title: pieces.join(''), site };
}
