import type { FlashListRef } from '@shopify/flash-list';

import { depthOf } from '../../domain/reading/layout';
import { blockOf, type Place, type Target } from '../../domain/reading/target';
import type { PlacedBlock } from '../../domain/search/passage';
import { LETTER_WIDTH, lineLength } from '../../theme/reading';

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

/**
 * Puts a point `depth` down a row at `lead` from the top. Heights are estimates until rows are
 * drawn, and the list does not hold its place while it travels, so the row is followed until then.
 */
async function travel(
  list: List,
  index: number,
  depth: number,
  lead: number,
  signal: AbortSignal
): Promise<void> {
  let isTravelling = true;
  const viewOffset = depth * list.getWindowSize().height - lead;
  void list
    .scrollToIndex({ index, viewPosition: depth, viewOffset })
    .then(() => (isTravelling = false));
  for (let last: number | undefined; isTravelling;) {
    await new Promise(requestAnimationFrame);
    const box = list.getLayout(index);
    if (signal.aborted || !box) return;
    const offset = list.getFirstItemOffset() + box.y + depth * box.height - lead;
    if (offset !== last) list.scrollToOffset({ offset, animated: false });
    last = offset;
  }
}

/** Scrolls to a target, or to the nearest block where the view does not hold it. */
export async function scrollTo(
  list: List,
  target: Target,
  textSize: number,
  signal: AbortSignal
): Promise<void> {
  const rows = list.props.data ?? [];
  const wanted = blockOf(target);
  const next = rows.findIndex((row) => row !== 'header' && row.position >= wanted);
  const index = next < 0 ? rows.length - 1 : next;
  const block = rows[index];
  if (!block || block === 'header' || ('place' in target && !target.place)) {
    return list.scrollToTop({ animated: false });
  }
  const { width, height } = list.getWindowSize();
  const lineWidth = lineLength(width, textSize) / textSize / LETTER_WIDTH.prose;
  const [depth, lead] =
    'passage' in target
      ? [depthOf(block, target.passage.start, lineWidth), PASSAGE_LEAD]
      : [block.position === wanted ? (target.place?.fraction ?? 0) : 0, 0];
  return travel(list, index, depth, lead * height, signal);
}
