import { selectIds, within } from './restrictions';
import type { Placed, Walk } from './walk';
import type { SqlConnection } from '../../support/sql';
import type { ContentStore } from '../content/contentStore';

/** In rows of the filters. Among 10,000 captures it is a dozen bits, which settles most searches. */
const FIRST_EFFORT = 4000;
const GROWTH = 3;
/** So few are confirmed sooner than they are filtered. */
const FEW_CANDIDATES = 10;
/** Some candidates turn out not to match, so the first batch has some to spare. */
const CANDIDATES_PER_HIT = 2;
const LARGEST_FIRST_BATCH = 200;

const ANNOTATED_WITH = `SELECT json_group_array(id) AS ids
  FROM annotations CROSS JOIN captures ON seq = capture_seq WHERE instr(searchable, ?)`;

/** One search for terms, each of which may be in the catalogue or in the content store. */
export class TermSearch {
  /** `unread` has the folded labels of the captures that the content store lacks. */
  constructor(
    private readonly db: SqlConnection,
    private readonly content: ContentStore,
    private readonly terms: readonly string[],
    private readonly unread: ReadonlyMap<string, string>
  ) {}

  /**
   * The first captures of a walk, up to `limit`, that hold every term. Common terms are best
   * confirmed at once, and rare ones once the filters have ruled most captures out. It cannot know
   * which it has, so it does some of each by turns, and more each time.
   */
  async first(walk: Walk, allowed: ReadonlySet<string> | null, limit: number): Promise<Placed[]> {
    const candidates = await this.content.candidates(this.terms, (term) =>
      this.annotatedWith(term)
    );
    const unread = await this.unreadCandidates();
    const firstSize = Math.min(limit * CANDIDATES_PER_HIT, LARGEST_FIRST_BATCH);
    let found: Placed[] = [];
    for (let scale = 1; !walk.isOver && found.length < limit; scale *= GROWTH) {
      await candidates.narrow(FIRST_EFFORT * scale, FEW_CANDIDATES);
      const among =
        allowed || unread.length > 0 ? within(allowed, [...candidates, ...unread]) : candidates;
      const batch = await walk.next(among, firstSize * scale);
      const ids = batch.map(({ id }) => id);
      const hits = new Set(await this.confirm(ids, Math.min(limit - found.length, ids.length)));
      found = found.concat(batch.filter(({ id }) => hits.has(id)));
    }
    return found;
  }

  private annotatedWith(term: string): Promise<string[]> {
    return selectIds(this.db, ANNOTATED_WITH, term);
  }

  /** They have no filters, so the longest term stands in for one. */
  private async unreadCandidates(): Promise<string[]> {
    if (this.unread.size === 0) return [];
    const [term = ''] = this.terms;
    const annotated = new Set(await this.annotatedWith(term));
    return [...this.unread].flatMap(([id, labels]) =>
      labels.includes(term) || annotated.has(id) ? id : []
    );
  }

  /** The first of these captures, up to `limit`, that hold every term. */
  private async confirm(ids: readonly string[], limit: number): Promise<string[]> {
    const rows = await this.db.query<{ id: string; searchable: string }>(
      `SELECT id, searchable FROM captures JOIN annotations ON capture_seq = seq
      WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)]
    );
    const annotations = new Map(rows.map(({ id, searchable }) => [id, searchable]));
    const wanted = ids.map((id) => {
      const known = `${annotations.get(id) ?? ''}\n${this.unread.get(id) ?? ''}`;
      return { id, terms: this.terms.filter((term) => !known.includes(term)) };
    });
    return this.content.search.confirm(wanted, limit);
  }
}
