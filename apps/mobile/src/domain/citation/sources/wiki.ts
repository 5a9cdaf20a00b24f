import { findDates, writesDayFirst } from './findDates';
import { CHANGED } from './pageDates';
import type { PageContent } from '../../extraction/page';
import { CITATION_LIMITS } from '../fields';

const REVISION = /[?&](?:oldid|rev|revision)=\d+(?:&|$)/;
const COMPARISON = /[?&](?:diff|action|direction|do)=/;
const LONGEST_LINE = 400;

const originOf = (url: string): string => url.split('/', 3).join('/');

/** The permanent address of the revision that a wiki's page shows, where it links to one. */
export function revisionAddress(links: PageContent['links'], url: string): string | null {
  if (REVISION.test(url)) return url;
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
  let date = '';
  for (const { text } of blocks) {
    if (text.length > LONGEST_LINE || !CHANGED.test(text)) continue;
    date = findDates(text, writesDayFirst(language))[0]?.date ?? date;
  }
  return date;
}
