import { type Directory, saveShelf, shelfOf, SLOTS_PER_SHELF } from './directory';
import { removeFilters, ShelfFilters } from './filters';
import { markLeftovers, unmarkLeftover } from './leftovers';
import { cutIntoParts, foldedTextOf, insertPart, type Part } from './parts';
import type { Content } from '../../domain/capture/content';
import { TextFilter } from '../../domain/search/textFilter';
import { batches } from '../../support/batches';
import type { Pause } from '../../support/pacing';
import type { SqlConnection, Statement } from '../../support/sql';

/** Each commit waits for the disk, and what is not yet committed takes memory. */
const PARTS_PER_TRANSACTION = 8;

/** The reserve grows with the catalogue, and this many rows outweigh the journal of one shelf. */
const CAPTURES_PER_SHELF_OF_RESERVE = 1000;

/** `labels` are folded. */
export type NewContent = Readonly<{
  id: string;
  version: string;
  labels: string;
  content: Content;
}>;

/** Takes captures off their shelf, which leaves their parts as leftovers. */
async function vacating(
  db: SqlConnection,
  directory: Directory,
  shelf: number,
  slots: readonly number[]
): Promise<Statement[]> {
  const entries = directory.shelfWith(shelf, slots, null);
  const filters = await ShelfFilters.read(db, shelf);
  filters.clear(slots);
  return [
    entries.some(Boolean) ? filters.save() : removeFilters(shelf),
    saveShelf(shelf, entries),
    markLeftovers(slots),
    {
      sql: 'DELETE FROM places WHERE slot IN (SELECT value FROM json_each(?))',
      params: [JSON.stringify(slots)],
    },
  ];
}

/** As many shelves at a time as the space that is held back for the journal allows. */
export async function vacate(
  db: SqlConnection,
  directory: Directory,
  ids: readonly string[]
): Promise<void> {
  const slots = ids.flatMap((id) => directory.slotOf(id) ?? []);
  const slotsOn = (shelf: number): number[] => slots.filter((slot) => shelfOf(slot) === shelf);
  const atOnce = Math.ceil(directory.size / CAPTURES_PER_SHELF_OF_RESERVE);
  for (const [shelves] of batches(new Set(slots.map(shelfOf)), atOnce)) {
    const statements: Statement[] = [];
    for (const shelf of shelves) {
      statements.push(...(await vacating(db, directory, shelf, slotsOn(shelf))));
    }
    await db.transact(statements);
    for (const slot of shelves.flatMap(slotsOn)) directory.set(slot, null);
  }
}

/** Commits most parts of a long page as leftovers. Gives the rest, part 0 among them. */
async function writeParts(
  db: SqlConnection,
  slot: number,
  { labels, content }: NewContent,
  filter: TextFilter,
  pause: Pause
): Promise<Statement[]> {
  const { blocks, links, ...facts } = content;
  const counts = { blockCount: blocks.length, linkCount: links.length };
  const summary = { ...facts, ...counts, articleBlockCount: 0, articleLinkCount: 0 };
  const waiting: Statement[] = [];
  let first: Part | undefined;
  for (const part of cutIntoParts(content)) {
    await pause();
    filter.add(first ? foldedTextOf(part) : `${labels} ${foldedTextOf(part)}`);
    summary.articleBlockCount += part.blocks.filter((block) => block.inArticle).length;
    summary.articleLinkCount += part.links.filter((link) => link.inArticle).length;
    if (!first) first = part;
    else if (waiting.push(insertPart(slot, part)) === PARTS_PER_TRANSACTION) {
      await db.transact([markLeftovers([slot]), ...waiting.splice(0)]);
    }
  }
  await pause();
  return [insertPart(slot, first as Part, { labels, summary }), ...waiting];
}

/** Fills a free slot. The last transaction makes it the capture's, in place of any that it had. */
export async function occupy(
  db: SqlConnection,
  directory: Directory,
  arrival: NewContent,
  pause: Pause
): Promise<void> {
  const [slot, old] = [directory.freeSlot(), directory.slotOf(arrival.id)];
  const shelf = shelfOf(slot);
  const filter = new TextFilter();
  const lastParts = await writeParts(db, slot, arrival, filter, pause);

  const filters = await ShelfFilters.read(db, shelf);
  filters.fill(slot, filter.bits);
  const entry = [arrival.id, arrival.version] as const;
  const entries = directory.shelfWith(shelf, [slot], entry);
  const vacated = old === undefined ? [] : await vacating(db, directory, shelfOf(old), [old]);
  if (old !== undefined && shelfOf(old) === shelf) {
    filters.clear([old]);
    entries[old % SLOTS_PER_SHELF] = null;
  }
  await db.transact([
    ...vacated,
    ...lastParts,
    filters.save(),
    saveShelf(shelf, entries),
    unmarkLeftover(slot),
  ]);
  if (old !== undefined) directory.set(old, null);
  directory.set(slot, entry);
}
