import { type Directory, shelfOf, SLOTS_PER_SHELF } from './directory';
import { maskOf, slotsWith } from './filters';
import { termStart } from './parts';
import { TextFilter } from '../../domain/search/textFilter';
import type { SqlConnection } from '../../support/sql';

const BITS_PER_STEP = 3;
/** A statement costs about as much as reading this many rows of the filters. */
const STATEMENT_COST = 100;
/** A step that leaves more than this share of the candidates costs more than it saves. */
const POOR_SHARE = 0.6;
/** One that would leave more than this is not worth looking up the exempt captures for. */
const USELESS_SHARE = 0.85;

/** Names the captures that hold a term outside the content store. No filter rules those out. */
export type Exempt = (term: string) => Promise<readonly string[]>;

/** A term, with the bits that are still to be asked and the slots that are exempt from them. */
type Clue = { term: string; bits?: number[]; exempt?: Int32Array };

/** Adds up each word's bits in twos, then in fours, then in bytes. */
function countOf(slots: Int32Array): number {
  return slots.reduce((count, word) => {
    const twos = word - ((word >>> 1) & 0x55555555);
    const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333);
    return count + (((fours + (fours >>> 4)) & 0x0f0f0f0f) % 255);
  }, 0);
}

/** The ids of the captures that may hold every one of some terms. It starts with them all. */
export class Candidates {
  /** A word for each shelf, and a bit for each slot. */
  private slots: Int32Array;
  private count: number;
  private readonly clues: Clue[];

  constructor(
    private readonly db: SqlConnection,
    private readonly directory: Directory,
    terms: readonly string[],
    private readonly exempt: Exempt
  ) {
    this.slots = new Int32Array(directory.shelfCount).fill(-1);
    this.count = directory.size;
    this.clues = terms.map((term) => ({ term }));
  }

  get size(): number {
    return this.count;
  }

  has(id: string): boolean {
    const slot = this.directory.slotOf(id);
    return slot !== undefined && ((this.slots[shelfOf(slot)] ?? 0) & maskOf(slot)) !== 0;
  }

  *[Symbol.iterator](): Generator<string> {
    for (let shelf = 0; shelf < this.slots.length; shelf++) {
      for (let word = this.slots[shelf] ?? 0; word !== 0;) {
        const slot = (shelf + 1) * SLOTS_PER_SHELF - 1 - Math.clz32(word);
        const id = this.directory.idIn(slot);
        if (id) yield id;
        word ^= maskOf(slot);
      }
    }
  }

  /**
   * Asks a few bits of each term in turn, until about `effort` rows of the filters have been read
   * or only `few` captures are left. A term that rules little out waits for the next call.
   */
  async narrow(effort: number, few = 0): Promise<void> {
    const waiting: Clue[] = [];
    for (let spent = 0; spent < effort && this.count > few;) {
      const clue = this.clues.shift();
      if (!clue) break;
      const shelves = [...this.slots.keys()].filter((shelf) => this.slots[shelf] !== 0);
      clue.bits ??= new TextFilter().add(termStart(clue.term)).list();
      const bits = clue.bits.splice(0, BITS_PER_STEP);
      const before = this.count;
      await this.keep(await slotsWith(this.db, shelves, bits), clue);
      if (clue.bits.length > 0)
        (this.count > before * POOR_SHARE ? waiting : this.clues).push(clue);
      spent += STATEMENT_COST + shelves.length * bits.length;
    }
    this.clues.push(...waiting);
  }

  private async keep(withBits: Int32Array, clue: Clue): Promise<void> {
    const passing = this.slots.map((word, shelf) => word & (withBits[shelf] ?? 0));
    if (countOf(passing) > this.count * USELESS_SHARE) return;
    const exempt = (clue.exempt ??= this.slotsOf(await this.exempt(clue.term)));
    this.slots = this.slots.map(
      (word, shelf) => word & ((passing[shelf] ?? 0) | (exempt[shelf] ?? 0))
    );
    this.count = countOf(this.slots);
  }

  private slotsOf(ids: readonly string[]): Int32Array {
    const slots = new Int32Array(this.directory.shelfCount);
    for (const slot of ids.flatMap((id) => this.directory.slotOf(id) ?? [])) {
      (slots[shelfOf(slot)] as number) |= maskOf(slot);
    }
    return slots;
  }
}
