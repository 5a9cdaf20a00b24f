import { parseStored } from './schema';
import type { SqlConnection, Statement } from '../../support/sql';

export const SLOTS_PER_SHELF = 32;
export const shelfOf = (slot: number): number => Math.floor(slot / SLOTS_PER_SHELF);

type Entry = readonly [id: string, version: string];

/** Which capture is in which slot. Every search needs all of it, so it is kept in memory. */
export class Directory {
  private readonly entries: (Entry | null)[] = [];
  private readonly slots = new Map<string, number>();

  static async load(db: SqlConnection): Promise<Directory> {
    const directory = new Directory();
    const rows = await db.query<{ shelf: number; entries: string }>(
      'SELECT shelf, entries FROM shelves'
    );
    for (const { shelf, entries } of rows) {
      parseStored<(Entry | null)[]>(entries).forEach((entry, index) =>
        directory.set(shelf * SLOTS_PER_SHELF + index, entry)
      );
    }
    return directory;
  }

  get size(): number {
    return this.slots.size;
  }

  get shelfCount(): number {
    return Math.ceil(this.entries.length / SLOTS_PER_SHELF);
  }

  slotOf(id: string): number | undefined {
    return this.slots.get(id);
  }

  idIn(slot: number): string | undefined {
    return this.entries[slot]?.[0];
  }

  versions(): Map<string, string> {
    return new Map(this.entries.filter((entry) => !!entry));
  }

  freeSlot(): number {
    const slot = this.entries.indexOf(null);
    return slot < 0 ? this.entries.length : slot;
  }

  /** To be called once the change is committed. */
  set(slot: number, entry: Entry | null): void {
    while (this.entries.length <= slot) this.entries.push(null);
    const id = this.idIn(slot);
    if (id !== undefined && this.slots.get(id) === slot) this.slots.delete(id);
    if (entry) this.slots.set(entry[0], slot);
    this.entries[slot] = entry;
  }

  /** A shelf's entries as they will be once each of `slots`, all of that shelf, holds `entry`. */
  shelfWith(shelf: number, slots: readonly number[], entry: Entry | null): (Entry | null)[] {
    return Array.from({ length: SLOTS_PER_SHELF }, (_, index) => {
      const slot = shelf * SLOTS_PER_SHELF + index;
      return slots.includes(slot) ? entry : (this.entries[slot] ?? null);
    });
  }
}

export function saveShelf(shelf: number, entries: readonly (Entry | null)[]): Statement {
  if (!entries.some(Boolean))
    return { sql: 'DELETE FROM shelves WHERE shelf = ?', params: [shelf] };
  return {
    sql: 'INSERT OR REPLACE INTO shelves (shelf, entries) VALUES (?, ?)',
    params: [shelf, JSON.stringify(entries)],
  };
}
