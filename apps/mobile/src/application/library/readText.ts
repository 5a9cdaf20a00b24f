import type { ContentSummary } from '../../domain/capture/content';
import type { TextView } from '../../domain/extraction/blocks';
import type { PlacedBlock, ReadingPlace } from '../../domain/search/passage';
import type { Archive } from '../archive';
import { withContent } from '../storage/deriveContent';

/** The blocks from a position on, or those that lead up to one. */
export type BlockCursor = Readonly<{ from: number } | { before: number }>;

/** Some blocks of a view in reading order. A cursor is null at its end of the view. */
export type BlockPage = Readonly<{
  rows: readonly PlacedBlock[];
  previous: BlockCursor | null;
  next: BlockCursor | null;
}>;

const BLOCKS_PER_PAGE = 80;
const CHARACTERS_PER_PAGE = 16_000;

async function takePage(
  runs: AsyncIterable<PlacedBlock[]>
): Promise<[rows: PlacedBlock[], hasMore: boolean]> {
  const rows: PlacedBlock[] = [];
  let length = 0;
  for await (const run of runs) {
    for (const block of run) {
      if (rows.length === BLOCKS_PER_PAGE || length >= CHARACTERS_PER_PAGE) return [rows, true];
      rows.push(block);
      length += block.text.length;
    }
  }
  return [rows, false];
}

async function hasAny(runs: AsyncIterable<PlacedBlock[]>): Promise<boolean> {
  for await (const run of runs) if (run.length > 0) return true;
  return false;
}

export function readBlocks(
  archive: Archive,
  id: string,
  view: TextView,
  cursor: BlockCursor = { from: 0 }
): Promise<BlockPage> {
  return withContent(archive, id, async ({ content }) => {
    const reader = content.reader(id);
    if ('from' in cursor) {
      const { from } = cursor;
      const [rows, hasMore] = await takePage(reader.blocksFrom(view, from));
      const previous = (await hasAny(reader.blocksBefore(view, from))) ? { before: from } : null;
      const last = rows.at(-1);
      return { rows, previous, next: hasMore && last ? { from: last.position + 1 } : null };
    }
    const { before } = cursor;
    const [rows, hasMore] = await takePage(reader.blocksBefore(view, before));
    const next = (await hasAny(reader.blocksFrom(view, before))) ? { from: before } : null;
    const [first] = rows.reverse();
    return { rows, previous: hasMore && first ? { before: first.position } : null, next };
  });
}

/** Null once the capture has been deleted. */
export const loadSummary = (archive: Archive, id: string): Promise<ContentSummary | null> =>
  withContent(archive, id, ({ content }) => content.summary(id));

export const loadPlace = (archive: Archive, id: string): Promise<ReadingPlace | null> =>
  withContent(archive, id, ({ content }) => content.place(id));

/** It is forgotten when the page's text is read again, since its blocks may then differ. */
export const savePlace = (archive: Archive, id: string, place: ReadingPlace): Promise<void> =>
  archive.withStore(({ content }) => content.savePlace(id, place));
