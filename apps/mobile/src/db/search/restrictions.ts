import { caselessName } from '../../domain/capture/tags';
import type { Listing } from '../../domain/search/listing';
import { foldTerm, type SearchQuery } from '../../domain/search/query';
import type { SqlConnection, SqlValue } from '../../support/sql';
import { withoutFragment } from '../../support/urls';

const WITH_TAG_ID = `SELECT json_group_array(captures.id) AS ids
  FROM tags JOIN capture_tags ON tag_seq = tags.seq JOIN captures ON captures.seq = capture_seq
  WHERE tags.id = ?`;

/** The tag of that very name, or if there is none, those that differ from it only in accents. */
const WITH_TAG_NAME = `SELECT json_group_array(captures.id) AS ids
  FROM tags JOIN capture_tags ON tag_seq = tags.seq JOIN captures ON captures.seq = capture_seq
  WHERE caseless = ?1 OR (folded = ?2 AND NOT EXISTS (SELECT 1 FROM tags WHERE caseless = ?1))`;

const IN_DOMAIN = `SELECT json_group_array(id) AS ids FROM captures
  WHERE substr('.' || domain, -1 - length(?1)) = '.' || ?1`;

const OF_ADDRESS = `SELECT json_group_array(id) AS ids FROM captures
  WHERE address = ?1 OR redirected_to = ?1`;

const IN_STATE = `SELECT json_group_array(id) AS ids FROM captures
  WHERE iif(?1 = 'flagged', flagged, integrity = ?1)`;

/** Runs a statement that gives its ids as one JSON list, which is far quicker than as rows. */
export async function selectIds(
  db: SqlConnection,
  sql: string,
  ...params: SqlValue[]
): Promise<string[]> {
  const [row] = await db.query<{ ids: string }>(sql, params);
  return JSON.parse(row?.ids ?? '[]') as string[];
}

/** Those of `ids` that are in `among`, for which null is the whole library. */
export function within(among: ReadonlySet<string> | null, ids: Iterable<string>): Set<string> {
  return new Set(among ? [...ids].filter((id) => among.has(id)) : ids);
}

/** The captures that all but the search terms allow, or null if nothing else is asked. */
export async function allowedBy(
  db: SqlConnection,
  { ids, tagId, url, state }: Listing,
  { domains, tags }: SearchQuery
): Promise<ReadonlySet<string> | null> {
  const lists = await Promise.all([
    ...(ids ? [ids] : []),
    ...(tagId ? [selectIds(db, WITH_TAG_ID, tagId)] : []),
    ...(url ? [selectIds(db, OF_ADDRESS, withoutFragment(url))] : []),
    ...(state ? [selectIds(db, IN_STATE, state)] : []),
    ...domains.map((domain) => selectIds(db, IN_DOMAIN, domain)),
    ...tags.map((name) => selectIds(db, WITH_TAG_NAME, caselessName(name), foldTerm(name))),
  ]);
  return lists.reduce<ReadonlySet<string> | null>(within, null);
}
