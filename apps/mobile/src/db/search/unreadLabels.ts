import { selectIds } from './restrictions';
import { countCaptures } from './walk';
import { foldLabels, type Labelled } from '../../domain/search/labels';
import { batches } from '../../support/batches';
import { createPause } from '../../support/pacing';
import type { SqlConnection } from '../../support/sql';
import type { ContentStore } from '../content/contentStore';

const FOLDED_AT_ONCE = 200;

const LABELS = `SELECT id, title, domain, address || fragment AS requestedUrl,
    coalesce(redirected_to, address) AS finalUrl
  FROM captures WHERE id IN (SELECT value FROM json_each(?))`;

/**
 * The folded titles and addresses of the captures that are not yet in the content store. After a
 * rebuild that is the whole library, so they are kept from one search to the next.
 */
export class UnreadLabels {
  private known = new Map<string, string>();

  constructor(
    private readonly catalogue: SqlConnection,
    private readonly content: ContentStore
  ) {}

  async load(): Promise<ReadonlyMap<string, string>> {
    const { catalogue, content, known } = this;
    const isAllRead = (await countCaptures(catalogue)) === content.size;
    const all = isAllRead
      ? []
      : await selectIds(catalogue, 'SELECT json_group_array(id) AS ids FROM captures');
    const unread = all.filter((id) => !content.has(id));
    const pause = createPause();
    for (const [ids] of batches(
      unread.filter((id) => !known.has(id)),
      FOLDED_AT_ONCE
    )) {
      const rows = await catalogue.query<Labelled & { id: string }>(LABELS, [JSON.stringify(ids)]);
      for (const row of rows) known.set(row.id, foldLabels(row));
      await pause();
    }
    this.known = new Map(unread.map((id) => [id, known.get(id) ?? '']));
    return this.known;
  }
}
