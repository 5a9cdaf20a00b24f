import { type Directory, shelfOf, SLOTS_PER_SHELF } from './directory';
import { keepSlotsWith, maskOf } from './filters';
import { firstPartId, OVERLAP } from './parts';
import { parseStored } from './schema';
import type { Block } from '../../domain/extraction/blocks';
import { bitsOf } from '../../domain/search/textFilter';
import type { SqlConnection } from '../../support/sql';

const BITS_PER_TERM = 8;

/** A capture, and the folded terms that its labels or text must hold. */
export type Wanted = Readonly<{ id: string; terms: readonly string[] }>;

/** As much of a term as is sure to lie whole in one part. */
export const termStart = (term: string): string =>
  term.slice(0, OVERLAP).replace(/[\ud800-\udbff]$/, '');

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
    const asked = wanted.map(({ id, terms }) => [this.firstPartOf(id), terms.map(termStart)]);
    const rows = await this.db.query<{ place: number }>(
      `SELECT wanted.key AS place FROM json_each(?1) wanted WHERE NOT EXISTS (
        SELECT 1 FROM json_each(wanted.value, '$[1]') term WHERE NOT EXISTS (
          SELECT 1 FROM parts
          WHERE parts.id BETWEEN wanted.value ->> 0 AND (wanted.value ->> 0) + 65535
            AND (instr(labels, term.value) OR instr(folded, term.value))))
      LIMIT ?2`,
      [JSON.stringify(asked), limit]
    );
    return rows.flatMap(({ place }) => wanted[place]?.id ?? []);
  }

  /** For each capture, the block in which a term first occurs, if it does. */
  async firstMatches(ids: readonly string[], term: string): Promise<(Block | null)[]> {
    const rows = await this.db.query<{ block: string | null }>(
      `SELECT (
        SELECT blocks -> coalesce(
          (SELECT max(key) FROM json_each(starts) WHERE value < at), 0)
        FROM (SELECT starts, blocks, instr(folded, ?2) AS at FROM parts
          WHERE parts.id BETWEEN hit.value AND hit.value + 65535 LIMIT -1)
        WHERE at > 0 LIMIT 1
      ) AS block FROM json_each(?1) hit`,
      [JSON.stringify(ids.map((id) => this.firstPartOf(id))), termStart(term)]
    );
    return rows.map(({ block }) => (block === null ? null : parseStored<Block>(block)));
  }

  private firstPartOf(id: string): number | null {
    const slot = this.directory.slotOf(id);
    return slot === undefined ? null : firstPartId(slot);
  }
}
