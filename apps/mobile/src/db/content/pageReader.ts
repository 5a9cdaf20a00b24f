import type { Directory } from './directory';
import { firstPartId, OVERLAP } from './parts';
import { damaged, parseStored } from './schema';
import type { Content, ContentSummary } from '../../domain/capture/content';
import type { Block, TextView } from '../../domain/extraction/blocks';
import type { PageLink } from '../../domain/extraction/page';
import { type Match, PassageFinder, type PlacedBlock } from '../../domain/search/passage';
import { CompactList } from '../../support/compactList';
import type { Pause } from '../../support/pacing';
import type { SqlConnection } from '../../support/sql';

export type PlacedLink = PageLink & Readonly<{ position: number }>;

/** A part, and the position of its first block or link. */
type PartRow = Readonly<{ part: number; first: number }>;

/** Each lists parts of the capture whose first part is `?1`. `?2` is the view, where there is one. */
const WITH_BLOCKS_FROM = `SELECT id AS part, first_block AS first FROM parts
  WHERE id BETWEEN ?1 AND ?1 + 65535 AND iif(?2 = 'article', article_block_count, block_count) > 0
    AND first_block + block_count > ?3 ORDER BY id`;
const WITH_BLOCKS_BEFORE = `SELECT id AS part, first_block AS first FROM parts
  WHERE id BETWEEN ?1 AND ?1 + 65535 AND iif(?2 = 'article', article_block_count, block_count) > 0
    AND first_block < ?3 ORDER BY id DESC`;
const WITH_LINKS_FROM = `SELECT id AS part, first_link AS first FROM parts
  WHERE id BETWEEN ?1 AND ?1 + 65535 AND link_count > 0 AND first_link + link_count > ?2
  ORDER BY id`;
/** A match that a part holds may begin in the part before it. */
const WITH_TERM = `WITH holding AS MATERIALIZED (
    SELECT id FROM parts WHERE id BETWEEN ?1 AND ?1 + 65535 AND instr(folded, ?3))
  SELECT id AS part, first_block AS first FROM parts
  WHERE id BETWEEN ?1 AND ?1 + 65535 AND iif(?2 = 'article', article_block_count, block_count) > 0
    AND (id IN holding OR id + 1 IN holding) ORDER BY id`;

const BLOCKS = 'SELECT blocks AS json FROM parts WHERE id = ?';
const LINKS = 'SELECT links AS json FROM parts WHERE id = ?';
const SUMMARY = 'SELECT summary AS json FROM parts WHERE id = ?';

const ITEMS_PER_PACK = 200;

const isIn = (view: TextView, { inArticle }: Pick<Block, 'inArticle'>): boolean =>
  view === 'whole' || inArticle;

/** A part's blocks or links, and the position of the first. */
type Run<Item> = readonly [items: Item[], first: number];

const placed = <Item>([items, first]: Run<Item>): (Item & { position: number })[] =>
  items.map((item, index) => ({ ...item, position: first + index }));

/** Reads one capture's text and links a part at a time. They end early if it is removed. */
export class PageReader {
  private readonly slot: number | undefined;

  constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory,
    private readonly id: string
  ) {
    this.slot = directory.slotOf(id);
  }

  async summary(): Promise<ContentSummary | null> {
    return this.slot === undefined ? null : this.column(SUMMARY, firstPartId(this.slot));
  }

  async whole(): Promise<Content | null> {
    const summary = await this.summary();
    if (!summary) return null;
    const blocks = new CompactList<Block>(ITEMS_PER_PACK);
    for await (const [run] of this.runs<Block>(BLOCKS, WITH_BLOCKS_FROM, 'whole', 0)) {
      for (const block of run) blocks.push(block);
    }
    const links = new CompactList<PageLink>(ITEMS_PER_PACK);
    for await (const [run] of this.runs<PageLink>(LINKS, WITH_LINKS_FROM, 0)) {
      for (const link of run) links.push(link);
    }
    if (blocks.length !== summary.blockCount || links.length !== summary.linkCount) {
      throw damaged('a part of a page is missing');
    }
    const { language, citation, forwardsTo } = summary;
    return { language, citation, forwardsTo, blocks, links };
  }

  async allBlocks(): Promise<Block[]> {
    const runs: Block[][] = [];
    for await (const [run] of this.runs<Block>(BLOCKS, WITH_BLOCKS_FROM, 'whole', 0))
      runs.push(run);
    return runs.flat();
  }

  async *blocksFrom(view: TextView, from: number): AsyncGenerator<PlacedBlock[]> {
    for await (const run of this.runs<Block>(BLOCKS, WITH_BLOCKS_FROM, view, from)) {
      yield placed(run).filter((block) => block.position >= from && isIn(view, block));
    }
  }

  /** Nearest first. */
  async *blocksBefore(view: TextView, before: number): AsyncGenerator<PlacedBlock[]> {
    for await (const run of this.runs<Block>(BLOCKS, WITH_BLOCKS_BEFORE, view, before)) {
      yield placed(run)
        .filter((block) => block.position < before && isIn(view, block))
        .reverse();
    }
  }

  async *linksFrom(from: number): AsyncGenerator<PlacedLink[]> {
    for await (const run of this.runs<PageLink>(LINKS, WITH_LINKS_FROM, from)) {
      yield placed(run).filter((link) => link.position >= from);
    }
  }

  /** The first matches of a folded term in a view, up to `limit`. */
  async matches(term: string, view: TextView, limit: number, pause: Pause): Promise<Match[]> {
    const runs =
      term.length > OVERLAP
        ? this.runs<Block>(BLOCKS, WITH_BLOCKS_FROM, view, 0)
        : this.runs<Block>(BLOCKS, WITH_TERM, view, term);
    const finder = new PassageFinder(term);
    const matches: Match[] = [];
    for await (const run of runs) {
      await pause();
      for (const block of placed(run)) {
        for (const match of finder.take(block)) {
          if (isIn(view, match) && matches.push(match) === limit) return matches;
        }
      }
    }
    return matches;
  }

  private async *runs<Item>(
    columnSql: string,
    partsSql: string,
    ...params: readonly (string | number)[]
  ): AsyncGenerator<Run<Item>> {
    if (this.slot === undefined) return;
    const parts = await this.db.query<PartRow>(partsSql, [firstPartId(this.slot), ...params]);
    for (const { part, first } of parts) {
      const items = await this.column<Item[]>(columnSql, part);
      if (!items) return;
      yield [items, first];
    }
  }

  private async column<Value>(sql: string, part: number): Promise<Value | null> {
    const [row] = await this.db.query<{ json: string }>(sql, [part]);
    if (this.directory.slotOf(this.id) !== this.slot) return null;
    if (!row) throw damaged('a part of a page is missing');
    return parseStored(row.json);
  }
}
