import type { Directory } from './directory';
import { PageReader } from './pageReader';
import { firstPartId, OVERLAP, termStart } from './parts';
import { parseStored } from './schema';
import type { Block } from '../../domain/extraction/blocks';
import type { PlacedBlock } from '../../domain/search/passage';
import { searchedText } from '../../domain/search/searchedText';
import { createPause } from '../../support/pacing';
import type { SqlConnection } from '../../support/sql';

/** A capture, and the folded terms that its labels or text must hold. */
export type Wanted = Readonly<{ id: string; terms: readonly string[] }>;

/**
 * The places in `?1`, at most `?2`, of the captures that hold all their terms. Folded text that
 * lacks its last line feed has been overwritten, and `json` is there to fail on it as damage.
 */
const HOLDING_ALL = `SELECT wanted.key AS place FROM json_each(?1) wanted WHERE NOT EXISTS (
    SELECT 1 FROM json_each(wanted.value, '$[1]') term WHERE NOT EXISTS (
      SELECT 1 FROM parts WHERE parts.id BETWEEN wanted.value ->> 0 AND (wanted.value ->> 0) + 65535
        AND (labels GLOB term.value OR folded GLOB term.value
          OR (substr(CAST(folded AS BLOB), -1) != x'0a' AND json('corrupt')))))
  LIMIT ?2`;

/**
 * For each capture in `?1`, the blocks that the term `?2` first lies in, the article's if it can.
 * There are none if it starts in the part before. `found` is the part, and the place in its text.
 * `LIMIT -1` keeps SQLite from searching each text twice.
 */
const FIRST_MATCHES = `WITH hits AS MATERIALIZED (
    SELECT hit.key AS place, (
      SELECT json_array(id, at) FROM (
        SELECT id, instr(folded, ?2) AS at FROM parts
        WHERE parts.id BETWEEN hit.value AND hit.value + 65535 LIMIT -1)
      WHERE at > 0
    ) AS found FROM json_each(?1) hit),
  preferred AS MATERIALIZED (
    SELECT place, id AS part, iif(found ->> 1 > article_start, found ->> 1, coalesce(
      article_start + nullif(instr(substr(folded, article_start + 1), ?2), 0), found ->> 1)) AS at
    FROM hits CROSS JOIN parts ON id = found ->> 0),
  spans AS MATERIALIZED (
    SELECT place, part,
      (SELECT max(key) FROM json_each(starts) WHERE value < at) AS first,
      (SELECT max(key) FROM json_each(starts) WHERE value < at + length(?2) - 1) AS last
    FROM preferred CROSS JOIN parts ON id = part)
  SELECT place,
    (SELECT json_group_array(value) FROM json_each(blocks) WHERE key BETWEEN first AND last) AS blocks
  FROM spans CROSS JOIN parts ON id = part`;

/** GLOB is quicker than `instr`. In brackets a wildcard is plain. */
const patternOf = (term: string): string => `*${termStart(term).replace(/[[*?]/g, '[$&]')}*`;

const isLong = (term: string): boolean => term.length > OVERLAP;

/** Looks for folded terms in the stored labels and text. */
export class TextSearch {
  constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory
  ) {}

  /** The first captures, up to `limit`, that do hold their terms. */
  async confirm(wanted: readonly Wanted[], limit: number): Promise<string[]> {
    const hasLongTerm = wanted.some(({ terms }) => terms.some(isLong));
    const asked = wanted.map(({ id, terms }) => [this.firstPartOf(id), terms.map(patternOf)]);
    const rows = await this.db.query<{ place: number }>(HOLDING_ALL, [
      JSON.stringify(asked),
      hasLongTerm ? wanted.length : limit,
    ]);
    const ids: string[] = [];
    for (const { id, terms } of rows.flatMap(({ place }) => wanted[place] ?? [])) {
      if (ids.length < limit && (await this.holdsWhole(id, terms.filter(isLong)))) ids.push(id);
    }
    return ids;
  }

  /** For each capture whose text holds a term, the text of the blocks in which it first occurs. */
  async excerpts(ids: readonly string[], term: string): Promise<Map<string, string>> {
    const rows = await this.db.query<{ place: number; blocks: string }>(FIRST_MATCHES, [
      JSON.stringify(ids.map((id) => this.firstPartOf(id))),
      termStart(term),
    ]);
    const excerpts = new Map<string, string>();
    for (const row of rows) {
      const [id, found] = [ids[row.place] as string, parseStored<Block[]>(row.blocks)];
      const blocks = found.length > 0 ? found : await this.blocksHolding(id, termStart(term));
      excerpts.set(id, blocks.map(searchedText).join(''));
    }
    return excerpts;
  }

  /** The slow way, for a match that spans two parts. */
  private async blocksHolding(id: string, term: string): Promise<Block[]> {
    const reader = new PageReader(this.db, this.directory, id);
    const [match] = await reader.matches(term, 'whole', 1, createPause());
    if (!match) return [];
    const last = match.endBlock ?? match.block;
    const blocks: PlacedBlock[] = [];
    for await (const run of reader.blocksFrom('whole', match.block)) {
      blocks.push(...run.filter(({ position }) => position <= last));
      if (blocks.at(-1)?.position === last) break;
    }
    return blocks;
  }

  /** A long term may span parts, so only its start has been seen. */
  private async holdsWhole(id: string, longTerms: readonly string[]): Promise<boolean> {
    for (const term of longTerms) {
      const [inLabels] = await this.db.query(
        'SELECT 1 FROM parts WHERE id = ? AND instr(labels, ?)',
        [this.firstPartOf(id), term]
      );
      if (!inLabels && (await this.blocksHolding(id, term)).length === 0) return false;
    }
    return true;
  }

  private firstPartOf(id: string): number | null {
    const slot = this.directory.slotOf(id);
    return slot === undefined ? null : firstPartId(slot);
  }
}
