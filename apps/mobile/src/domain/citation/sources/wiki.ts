import { findDates, writesDayFirst } from './findDates';
import { CHANGED } from './pageDates';
import type { PageContent } from '../../extraction/page';
import { CITATION_LIMITS } from '../fields';

const REVISION = /[?&](?:oldid|rev|revision)=\d+(?:&|$)/;
const COMPARISON = /[?&](?:diff|action|direction|do)=/;
const LONGEST_LINE = 400;
/** The search cannot pause, so it gives up on a page that is far larger than a wiki allows. */
const MOST_LINKS = 20_000;
const MOST_CHARACTERS = 2_000_000;
const FOOTER_LINES = 100;

const originOf = (url: string): string => url.split('/', 3).join('/');

/** The permanent address of the revision that a wiki's page shows, where it links to one. */
export function revisionAddress(links: PageContent['links'], url: string): string | null {
  if (REVISION.test(url)) return url;
  if (links.length > MOST_LINKS) return null;
  let found: string | null = null;
  // The page's own text may link to old revisions, so the last link counts.
  for (const link of links) {
    const isRevision =
      link.url.length <= CITATION_LIMITS.url &&
      REVISION.test(link.url) &&
      !COMPARISON.test(link.url);
    if (isRevision && originOf(link.url) === originOf(url)) found = link.url;
  }
  return found;
}

/** From the last line that says when the page was changed, which is in the footer. */
export function revisionDate({
  blocks,
  language,
}: Pick<PageContent, 'blocks' | 'language'>): string {
  const lines: string[] = [];
  let room = MOST_CHARACTERS;
  for (const { text } of blocks) {
    if ((room -= text.length) < 0) return '';
    if (text.length <= LONGEST_LINE) lines.push(text);
  }
  const dates = lines
    .slice(-FOOTER_LINES)
    .filter((line) => CHANGED.test(line))
    .flatMap((line) => findDates(line, writesDayFirst(language)).slice(0, 1));
  return dates.at(-1)?.date ?? '';
}
