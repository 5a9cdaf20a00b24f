import { selectIds } from './restrictions';
import { foldLabels, type Labelled } from '../../domain/search/labels';
import type { SqlConnection } from '../../support/sql';
import type { ContentStore } from '../content/contentStore';

const MAX_TERMS_ASKED = 8;

const ANNOTATED_WITH = `SELECT json_group_array(id) AS ids
  FROM annotations CROSS JOIN captures ON seq = capture_seq WHERE instr(searchable, ?)`;

/** The folded labels of the captures whose text is still to be read. */
async function unreadLabels(
  db: SqlConnection,
  content: ContentStore
): Promise<Map<string, string>> {
  const [all] = await db.query<{ count: number }>('SELECT count(*) AS count FROM captures');
  if (all?.count === content.size) return new Map();
  const ids = await selectIds(db, 'SELECT json_group_array(id) AS ids FROM captures');
  const rows = await db.query<Labelled & { id: string }>(
    `SELECT id, title, domain, address || fragment AS requestedUrl,
      coalesce(redirected_to, address) AS finalUrl
    FROM captures WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids.filter((id) => !content.has(id)))]
  );
  return new Map(rows.map((row) => [row.id, foldLabels(row)]));
}

/** One search for terms, each of which may be in the catalogue or in the content store. */
export class TermSearch {
  private constructor(
    private readonly db: SqlConnection,
    private readonly content: ContentStore,
    private readonly terms: readonly string[],
    private readonly unread: ReadonlyMap<string, string>
  ) {}

  static async start(
    db: SqlConnection,
    content: ContentStore,
    terms: readonly string[]
  ): Promise<TermSearch> {
    return new TermSearch(db, content, terms, await unreadLabels(db, content));
  }

  async candidates(): Promise<Set<string>> {
    const ids = await this.content.search.candidates(this.terms.slice(0, MAX_TERMS_ASKED), (term) =>
      selectIds(this.db, ANNOTATED_WITH, term)
    );
    for (const id of this.unread.keys()) ids.add(id);
    return ids;
  }

  /** The first of these captures, up to `limit`, that hold every term. */
  async confirm(ids: readonly string[], limit: number): Promise<string[]> {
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
