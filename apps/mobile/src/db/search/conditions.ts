import { fold } from '../../domain/search/fold';
import type { Listing } from '../../domain/search/listing';
import type { SearchQuery } from '../../domain/search/query';
import type { SqlValue } from '../../support/sql';
import { withoutFragment } from '../../support/urls';
import { blocksOf, OVERLAP } from '../content/blocks';

/** A test of the `captures` row `c`. */
export type Condition = Readonly<{ sql: string; params: readonly SqlValue[] }>;

export function allOf(conditions: readonly Condition[]): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    params: conditions.flatMap(({ params }) => params),
  };
}

/** One condition for any number of values, each of which `test` sees as `wanted.value`. */
function forEvery(values: readonly string[], test: string): Condition[] {
  if (values.length === 0) return [];
  const sql = `NOT EXISTS (SELECT 1 FROM json_each(?) wanted WHERE NOT (${test}))`;
  return [{ sql, params: [JSON.stringify(values)] }];
}

const FROM_TAGS = 'FROM capture_tags JOIN tags ON tags.id = tag_id';
const TAGGED = `SELECT capture_seq ${FROM_TAGS}`;

export const noteHolding = (seq: string, term: string): string =>
  `FROM notes WHERE capture_seq = ${seq} AND instr(folded, ${term})`;
export const tagsHolding = (seq: string, term: string): string =>
  `${FROM_TAGS} WHERE capture_seq = ${seq} AND instr(folded, ${term})`;

export function filterConditions(listing: Listing, query: SearchQuery): Condition[] {
  const conditions = [
    ...forEvery(
      query.domains,
      `substr('.' || c.domain, -1 - length(wanted.value)) = '.' || wanted.value`
    ),
    ...forEvery(
      query.tags.map(fold),
      `EXISTS (${TAGGED} WHERE capture_seq = c.seq AND folded = wanted.value)`
    ),
  ];
  if (listing.tagId) {
    conditions.push({ sql: `c.seq IN (${TAGGED} WHERE tag_id = ?)`, params: [listing.tagId] });
  }
  if (listing.url) {
    const url = withoutFragment(listing.url);
    conditions.push({ sql: 'c.request_url = ? OR c.final_url = ?', params: [url, url] });
  }
  return conditions;
}

/** For a term of limited length, a third faster than `instr`. In brackets a wildcard is plain. */
export const holds = (text: string, term: string): string =>
  `${text} GLOB '*' || replace(replace(replace(${term}, '[', '[[]'), '*', '[*]'), '?', '[?]') || '*'`;

const OWN_BLOCKS = `FROM text_blocks WHERE id ${blocksOf('c.seq')}`;
const WHOLE_TEXT = `SELECT coalesce(
  group_concat(substr(folded, 1, length(folded) - overlap), '' ORDER BY id), '') ${OWN_BLOCKS}`;

/** Reads a capture's own title, domain, text, notes and tags for each term. */
export function termConditions(terms: readonly string[]): Condition[] {
  return forEvery(
    terms,
    `instr(c.folded_title, wanted.value) OR instr(c.domain, wanted.value)
    OR iif(length(wanted.value) > ${OVERLAP}, instr((${WHOLE_TEXT}), wanted.value),
      EXISTS (SELECT 1 ${OWN_BLOCKS} AND ${holds('folded', 'wanted.value')}))
    OR EXISTS (SELECT 1 ${noteHolding('c.seq', 'wanted.value')})
    OR EXISTS (SELECT 1 ${tagsHolding('c.seq', 'wanted.value')})`
  );
}
