import { type Directory, shelfOf, SLOTS_PER_SHELF } from './directory';
import { maskOf, slotsWith } from './filters';
import { termStart } from './parts';
import { TextFilter } from '../../domain/search/textFilter';
import type { SqlConnection } from '../../support/sql';

const BITS_PER_STEP = 3;
/** A statement costs about as much as reading this many rows of the filters. */
const STATEMENT_COST = 100;
/** A step that leaves more than this share is idle. A term is given up after some in a row. */
const IDLE_SHARE = 0.95;
const MOST_IDLE_STEPS = 2;

/** Names the captures that hold a term outside the content store. No filter rules those out. */
export type Exempt = (term: string) => Promise<readonly string[]>;

/** A term, with the bits that are still to be asked and the slots that are exempt from them. */
type Clue = { term: string; bits?: number[]; exempt?: Int32Array; idleSteps: number };

function countOf(slots: Int32Array): number {
  let count = 0;
  for (let word of slots) for (; word !== 0; word &= word - 1) count++;
  return count;
}

/** The captures that may hold every one of some terms. It starts with them all. */
export class Candidates {
  /** A word for each shelf, and a bit for each slot. */
  private slots: Int32Array;
  private readonly clues: Clue[];

  constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory,
    terms: readonly string[],
    private readonly exempt: Exempt
  ) {
    this.slots = new Int32Array(directory.shelfCount).fill(-1);
    this.clues = terms.map((term) => ({ term, idleSteps: 0 }));
  }

  ids(): string[] {
    const ids: string[] = [];
    this.slots.forEach((word, shelf) => {
      for (let index = 0; word !== 0 && index < SLOTS_PER_SHELF; index++) {
        const id = (word >>> index) & 1 && this.directory.idIn(shelf * SLOTS_PER_SHELF + index);
        if (id) ids.push(id);
      }
    });
    return ids;
  }

  /** Asks a few bits of each term in turn, until about `effort` rows of the filters have been read. */
  async narrow(effort: number): Promise<void> {
    for (let spent = 0; spent < effort;) {
      const shelves = [...this.slots.keys()].filter((shelf) => this.slots[shelf] !== 0);
      const clue = this.clues.shift();
      if (!clue || shelves.length === 0) return;
      clue.bits ??= new TextFilter().add(termStart(clue.term)).list();
      const bits = clue.bits.splice(0, BITS_PER_STEP);
      const before = countOf(this.slots);
      await this.keep(await slotsWith(this.db, shelves, bits), clue);
      clue.idleSteps = countOf(this.slots) > before * IDLE_SHARE ? clue.idleSteps + 1 : 0;
      if (clue.bits.length > 0 && clue.idleSteps < MOST_IDLE_STEPS) this.clues.push(clue);
      spent += STATEMENT_COST + shelves.length * bits.length;
    }
  }

  private async keep(passing: Int32Array, clue: Clue): Promise<void> {
    const isRuledOut = (word: number, shelf: number): boolean =>
      (word & ~(passing[shelf] ?? 0)) !== 0;
    if (!this.slots.some(isRuledOut)) return;
    const exempt = (clue.exempt ??= this.slotsOf(await this.exempt(clue.term)));
    this.slots = this.slots.map(
      (word, shelf) => word & ((passing[shelf] ?? 0) | (exempt[shelf] ?? 0))
    );
  }

  private slotsOf(ids: readonly string[]): Int32Array {
    const slots = new Int32Array(this.directory.shelfCount);
    for (const slot of ids.flatMap((id) => this.directory.slotOf(id) ?? [])) {
      (slots[shelfOf(slot)] as number) |= maskOf(slot);
    }
    return slots;
  }
}
