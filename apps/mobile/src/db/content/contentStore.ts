import { Candidates, type Exempt } from './candidates';
import { Directory, saveShelf, shelfOf, SLOTS_PER_SHELF } from './directory';
import { removeFilters, ShelfFilters } from './filters';
import { clearLeftovers, markLeftovers, unmarkLeftover } from './leftovers';
import { PageReader } from './pageReader';
import { cutIntoParts, firstPartId, foldedTextOf, insertPart, type Part } from './parts';
import { mapIntoMemory, parseStored, prepareSchema } from './schema';
import { TextSearch } from './textSearch';
import type { Content, ContentSummary } from '../../domain/capture/content';
import type { CitationFields } from '../../domain/citation/fields';
import type { Block } from '../../domain/extraction/blocks';
import { foldLabels, type Labelled } from '../../domain/search/labels';
import type { ReadingPlace } from '../../domain/search/passage';
import { TextFilter } from '../../domain/search/textFilter';
import type { Pause } from '../../support/pacing';
import { createQueue } from '../../support/queue';
import type { SqlConnection, Statement } from '../../support/sql';

/** What is derived from each page: its text, its links and its search filter. */
export class ContentStore {
  readonly search: TextSearch;
  /** A change takes several transactions, so changes take turns. */
  private readonly inTurn = createQueue();

  private constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory
  ) {
    this.search = new TextSearch(db, directory);
  }

  static async open(db: SqlConnection): Promise<ContentStore> {
    await prepareSchema(db);
    // On a full disk this fails, and the next change does it.
    await clearLeftovers(db).catch(() => undefined);
    return new ContentStore(db, await Directory.load(db));
  }

  get size(): number {
    return this.directory.size;
  }

  has(id: string): boolean {
    return this.directory.slotOf(id) !== undefined;
  }

  /** The version that each stored capture was put with. */
  versions(): Map<string, string> {
    return this.directory.versions();
  }

  /** Stores a capture's content in place of any earlier one, whole or not at all. */
  put(
    capture: Labelled & Readonly<{ id: string }>,
    content: Content,
    version: string,
    pause: Pause
  ): Promise<void> {
    return this.inTurn(async () => {
      await clearLeftovers(this.db);
      try {
        await this.write(capture, content, version, pause);
      } finally {
        await clearLeftovers(this.db).catch(() => undefined);
      }
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const slots = ids.flatMap((id) => this.directory.slotOf(id) ?? []);
      for (const shelf of new Set(slots.map(shelfOf))) {
        const onShelf = slots.filter((slot) => shelfOf(slot) === shelf);
        await this.db.transact(await this.vacating(shelf, onShelf));
        for (const slot of onShelf) this.directory.set(slot, null);
      }
      await clearLeftovers(this.db);
    });
  }

  /** The captures that may hold every folded term, to be narrowed down by the filters. */
  async candidates(terms: readonly string[], exempt: Exempt): Promise<Candidates> {
    await mapIntoMemory(this.db);
    return new Candidates(this.db, this.directory, terms, exempt);
  }

  reader(id: string): PageReader {
    return new PageReader(this.db, this.directory, id);
  }

  summary(id: string): Promise<ContentSummary | null> {
    return this.reader(id).summary();
  }

  /** The citations that the pages give, by capture id, in one query. */
  async citations(ids: readonly string[]): Promise<Map<string, CitationFields>> {
    const wanted = ids.flatMap((id) => {
      const slot = this.directory.slotOf(id);
      return slot === undefined ? [] : [[id, firstPartId(slot)]];
    });
    const rows = await this.db.query<{ id: string; summary: string }>(
      `SELECT value ->> 0 AS id, summary FROM json_each(?) CROSS JOIN parts ON parts.id = value ->> 1`,
      [JSON.stringify(wanted)]
    );
    return new Map(rows.map((row) => [row.id, parseStored<ContentSummary>(row.summary).citation]));
  }

  /** It takes its turn, so that nothing replaces the content halfway. */
  read(id: string): Promise<Content | null> {
    return this.inTurn(() => this.reader(id).whole());
  }

  /** Like `read`, for a caller with no use for the links. */
  readBlocks(id: string): Promise<Block[]> {
    return this.inTurn(() => this.reader(id).allBlocks());
  }

  async place(id: string): Promise<ReadingPlace | null> {
    const [row] = await this.db.query<{ place: string }>(
      'SELECT place FROM places WHERE slot = ?',
      [this.directory.slotOf(id) ?? null]
    );
    return row ? parseStored(row.place) : null;
  }

  savePlace(id: string, place: ReadingPlace): Promise<void> {
    return this.inTurn(async () => {
      const slot = this.directory.slotOf(id);
      if (slot === undefined) return;
      const params = [slot, JSON.stringify(place)];
      await this.db.transact([{ sql: 'INSERT OR REPLACE INTO places VALUES (?, ?)', params }]);
    });
  }

  /** Part 0 goes in last, with the filter and the entry that makes the slot the capture's. */
  private async write(
    capture: Labelled & Readonly<{ id: string }>,
    content: Content,
    version: string,
    pause: Pause
  ): Promise<void> {
    const { db, directory } = this;
    const slot = directory.freeSlot();
    const shelf = shelfOf(slot);
    const labels = foldLabels(capture);
    const filter = new TextFilter();

    const { blocks, links, ...facts } = content;
    const counts = { blockCount: blocks.length, linkCount: links.length };
    const summary = { ...facts, ...counts, articleBlockCount: 0, articleLinkCount: 0 };
    let first: Part | undefined;
    for (const part of cutIntoParts(content)) {
      await pause();
      filter.add(first ? foldedTextOf(part) : `${labels} ${foldedTextOf(part)}`);
      summary.articleBlockCount += part.blocks.filter((block) => block.inArticle).length;
      summary.articleLinkCount += part.links.filter((link) => link.inArticle).length;
      if (first) await db.transact([markLeftovers([slot]), insertPart(slot, part)]);
      else first = part;
    }
    await pause();

    const filters = await ShelfFilters.read(db, shelf);
    filters.fill(slot, filter.bits);
    const old = directory.slotOf(capture.id);
    const entry = [capture.id, version] as const;
    const entries = directory.shelfWith(shelf, [slot], entry);
    const vacated = old === undefined ? [] : await this.vacating(shelfOf(old), [old]);
    if (old !== undefined && shelfOf(old) === shelf) {
      filters.clear([old]);
      entries[old % SLOTS_PER_SHELF] = null;
    }
    await db.transact([
      ...vacated,
      insertPart(slot, first as Part, { labels, summary }),
      filters.save(),
      saveShelf(shelf, entries),
      unmarkLeftover(slot),
    ]);
    if (old !== undefined) directory.set(old, null);
    directory.set(slot, entry);
  }

  /** Takes captures off their shelf, which leaves their parts as leftovers. */
  private async vacating(shelf: number, slots: readonly number[]): Promise<Statement[]> {
    const entries = this.directory.shelfWith(shelf, slots, null);
    const filters = await ShelfFilters.read(this.db, shelf);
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
}
