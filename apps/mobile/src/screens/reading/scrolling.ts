import type { FlashListRef } from '@shopify/flash-list';

import { depthOf } from '../../domain/reading/layout';
import { blockOf, type Place, type Target } from '../../domain/reading/target';
import type { PlacedBlock } from '../../domain/search/passage';
import { LETTER_WIDTH, MEASURE } from '../../theme/reading';

/** The header is a row, so that the list holds its place when that comes in above the blocks. */
export type Row = PlacedBlock | 'header';
export type List = FlashListRef<Row>;

/** How far down the screen a passage is put: in context, and above an open keyboard. */
const PASSAGE_LEAD = 0.25;

/** The place at the top of the screen. Null while the header is there. */
export function placeIn(list: List): Place | null {
  const index = list.getFirstVisibleIndex();
  const row = list.props.data?.[index];
  const box = list.getLayout(index);
  if (!row || row === 'header' || !box) return null;
  const past = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - box.y;
  return { block: row.position, fraction: Math.min(1, Math.max(0, past / box.height || 0)) };
}

/** Scrolls to a target, or to the nearest block where the view does not hold it. */
export async function scrollTo(list: List, target: Target, textSize: number): Promise<void> {
  const rows = list.props.data ?? [];
  const wanted = blockOf(target);
  const next = rows.findIndex((row) => row !== 'header' && row.position >= wanted);
  const index = next < 0 ? rows.length - 1 : next;
  const block = rows[index];
  if (!block || block === 'header' || ('place' in target && !target.place)) {
    return list.scrollToTop({ animated: false });
  }
  const { width, height } = list.getWindowSize();
  const lineWidth = Math.min(width / textSize, MEASURE) / LETTER_WIDTH.prose;
  const [depth, lead] =
    'passage' in target
      ? [depthOf(block, target.passage.start, lineWidth), PASSAGE_LEAD]
      : [block.position === wanted ? (target.place?.fraction ?? 0) : 0, 0];
  // A block's height is known only once it is drawn. `viewPosition` lines up a share of that height
  // with the same share of the screen's, and `viewOffset` then moves that point to the lead.
  return list.scrollToIndex({ index, viewPosition: depth, viewOffset: (depth - lead) * height });
}
