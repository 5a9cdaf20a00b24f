import { type Directory, shelfOf, SLOTS_PER_SHELF } from './directory';
import { keepSlotsWith, maskOf } from './filters';
import { PageReader } from './pageReader';
import { firstPartId, OVERLAP, termStart } from './parts';
import { parseStored } from './schema';
import type { Block } from '../../domain/extraction/blocks';
import type { PlacedBlock } from '../../domain/search/passage';
import { searchedText } from '../../domain/search/searchedText';
import { bitsOf } from '../../domain/search/textFilter';
import { createPause } from '../../support/pacing';
import type { SqlConnection } from '../../support/sql';

const BITS_PER_TERM = 8;

/** A capture, and the folded terms that its labels or text must hold. */
export type Wanted = Readonly<{ id: string; terms: readonly string[] }>;

/**
 * The places in `?1`, at most `?2`, of the captures that hold all their terms. Folded text that
 * lacks its last line feed has been overwritten, and `json` is there to fail on it as damage.
 */
const HOLDING_ALL = `SELECT wanted.key AS place FROM json_each(?1) wanted WHERE NOT EXISTS (
    SELECT 1 FROM json_each(wanted.value, '$[1]') term WHERE NOT EXISTS (
      SELECT 1 FROM parts WHERE parts.id BETWEEN wanted.value ->> 0 AND (wanted.value ->> 0) + 65535
        AND (instr(labels, term.value) OR instr(folded, term.value)
          OR (substr(CAST(folded AS BLOB), -1) != x'0a' AND json('corrupt')))))
  LIMIT ?2`;

/**
 * For each capture in `?1`, the blocks that the term `?2` first lies in, the article's if it can.
 * There are none if it starts in the part before. "LIMIT -1" has SQLite look for it only once.
 */
const FIRST_MATCHES = `SELECT (
    SELECT (SELECT json_group_array(block.value) FROM json_each(blocks) block
      WHERE at > starts ->> 0 AND block.key
      BETWEEN (SELECT count(*) - 1 FROM json_each(starts) WHERE value < at)
      AND (SELECT count(*) - 1 FROM json_each(starts) WHERE value < at + length(?2) - 1))
    FROM (
      SELECT starts, blocks, coalesce(
        article_start + nullif(instr(substr(folded, article_start + 1), ?2), 0), instr(folded, ?2)) AS at
      FROM parts WHERE parts.id BETWEEN hit.value AND hit.value + 65535 LIMIT -1)
    WHERE at > 0 LIMIT 1
  ) AS blocks FROM json_each(?1) hit`;

const isLong = (term: string): boolean => term.length > OVERLAP;

/** Looks for folded terms in the stored labels and text. */
export class TextSearch {
  constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory
  ) {}

  /** The captures that may hold every term. `elsewhere` names those that are known to hold one. */
  async candidates(
    terms: readonly string[],
    elsewhere: (term: string) => Promise<readonly string[]>
  ): Promise<Set<string>> {
    const { directory } = this;
    const slots = new Int32Array(directory.shelfCount).fill(-1);
    for (const term of terms) {
      const before = slots.slice();
      await keepSlotsWith(this.db, slots, bitsOf(term).slice(0, BITS_PER_TERM));
      for (const id of await elsewhere(term)) {
        const slot = directory.slotOf(id);
        if (slot === undefined) continue;
        const shelf = shelfOf(slot);
        slots[shelf] = (slots[shelf] ?? 0) | ((before[shelf] ?? 0) & maskOf(slot));
      }
    }
    const ids = new Set<string>();
    for (let slot = 0; slot < slots.length * SLOTS_PER_SHELF; slot++) {
      const id = (slots[shelfOf(slot)] ?? 0) & maskOf(slot) ? directory.idIn(slot) : undefined;
      if (id !== undefined) ids.add(id);
    }
    return ids;
  }

  /** The first captures, up to `limit`, that do hold their terms. */
  async confirm(wanted: readonly Wanted[], limit: number): Promise<string[]> {
    const hasLongTerm = wanted.some(({ terms }) => terms.some(isLong));
    const asked = wanted.map(({ id, terms }) => [this.firstPartOf(id), terms.map(termStart)]);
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

  /** For each capture, the text of the blocks in which a term first occurs, if it does. */
  async excerpts(ids: readonly string[], term: string): Promise<(string | null)[]> {
    const start = termStart(term);
    const rows = await this.db.query<{ blocks: string | null }>(FIRST_MATCHES, [
      JSON.stringify(ids.map((id) => this.firstPartOf(id))),
      start,
    ]);
    return Promise.all(
      ids.map(async (id, index) => {
        const json = rows[index]?.blocks;
        if (!json) return null;
        const blocks = parseStored<Block[]>(json);
        return (blocks.length > 0 ? blocks : await this.blocksHolding(id, start))
          .map(searchedText)
          .join('');
      })
    );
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
