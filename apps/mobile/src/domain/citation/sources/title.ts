import { trimTitle } from './siteNames';
import type { Author } from '../fields';
import { wholeName } from '../names';
import { comparable } from '../text';

const SITE_AFTER = /^ [-–—|·•»]+ ([^|–—·•»]{2,40})$/;

/**
 * The title as the page shows it, or else as its metadata gives it, and the names for the site
 * that stood beside it there.
 */
export function titleOf(
  heading: string,
  headlines: readonly string[],
  isSite: (text: string) => boolean,
  authors: readonly Author[]
): Readonly<{ title: string; sites: readonly string[] }> {
  const names = new Set(authors.map((author) => comparable(wholeName(author))));
  const trimmed = headlines
    .filter((headline) => !isSite(headline))
    .map((headline) => trimTitle(headline, isSite, (text) => names.has(comparable(text))));
  const titles = trimmed.map(({ title }) => title);
  // A home page's only title is the site's name.
  const title = [withoutExtras(heading, titles), ...titles, ...headlines].find(Boolean) ?? '';
  const besideTitle = headlines
    .filter(
      (headline) =>
        heading !== '' && (headline.startsWith(title) || headline.includes(`| ${title}`))
    )
    .map(
      (headline) =>
        SITE_AFTER.exec(headline.slice(headline.indexOf(title) + title.length))?.[1] ?? ''
    );
  return { title, sites: [...trimmed.map(({ site }) => site), ...besideTitle] };
}

/** A heading may run a date, a section or a subtitle into the title, with no punctuation between. */
function withoutExtras(heading: string, titles: readonly string[]): string {
  const runsInto = (title: string): boolean =>
    title.length * 3 > heading.length &&
    ((heading.startsWith(title) && /^ ?\p{Lu}\S* \S+ \S/u.test(heading.slice(title.length))) ||
      (heading.endsWith(title) && /\d{4} $|\S$/.test(heading.slice(0, -title.length))));
  const addsPunctuation = (title: string): boolean =>
    title.length > heading.length && title.replace(/:| [-–—](?= )/g, '') === heading;
  return titles.find(runsInto) ?? titles.find(addsPunctuation) ?? heading;
}
