import { Candidates, type Exempt } from './candidates';
import { occupy, vacate } from './changes';
import { Directory } from './directory';
import { clearLeftovers } from './leftovers';
import { PageReader } from './pageReader';
import { firstPartId } from './parts';
import { mapIntoMemory, parseStored, prepareSchema } from './schema';
import { TextSearch } from './textSearch';
import type { Content, ContentSummary } from '../../domain/capture/content';
import type { CitationFields } from '../../domain/citation/fields';
import type { Block } from '../../domain/extraction/blocks';
import { foldLabels, type Labelled } from '../../domain/search/labels';
import type { ReadingPlace } from '../../domain/search/passage';
import type { Pause } from '../../support/pacing';
import { createQueue } from '../../support/queue';
import type { SqlConnection } from '../../support/sql';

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
        const arrival = { id: capture.id, version, labels: foldLabels(capture), content };
        await occupy(this.db, this.directory, arrival, pause);
      } finally {
        await clearLeftovers(this.db).catch(() => undefined);
      }
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      await vacate(this.db, this.directory, ids);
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
}
