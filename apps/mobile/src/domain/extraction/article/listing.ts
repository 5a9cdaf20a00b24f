import { TEASER } from './hints';
import { proseOf } from './measures';
import { holdsLine, type Line, type Outline, type Part, partsAround } from './outline';

/** With no headline, text this short that is so small a share of the page's prose is one item. */
const ONE_ITEM = { prose: 1500, shareOfPage: 0.25 };

/** A front page or an index: its best text is only one of its many summaries. */
export function isListing(
  { page }: Outline,
  core: Part,
  headline: Line | null,
  text: readonly Line[]
): boolean {
  const isTeaser = (part: Part): boolean =>
    (part.hints & TEASER) !== 0 && !holdsLine(part, headline);
  const isInTeaser = (part: Part): boolean => [part, ...partsAround(part)].some(isTeaser);
  if (isInTeaser(core) && isInTeaser(text[0]?.part ?? core)) return true;
  return !headline && proseOf(text) < Math.min(ONE_ITEM.prose, page.prose * ONE_ITEM.shareOfPage);
}
