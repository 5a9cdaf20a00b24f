import { writeLists } from '../../domain/formats/listFile';
import type { CaptureList, Outcome, Row } from '../../domain/lists/captureList';
import { createRerunner } from '../../support/queue';
import { removeState, writeState } from '../storage/stateFiles';
import { explainingFullDisk } from '../storage/storageSpace';

export const LISTS_STATE = 'capture-lists';

/** The lists in memory, oldest first, for screens to watch and for `save` to put on disk. */
export class ListStore {
  private readonly listeners = new Set<() => void>();

  constructor(private lists: readonly CaptureList[]) {}

  readonly all = (): readonly CaptureList[] => this.lists;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get(id: string): CaptureList | undefined {
    return this.lists.find((list) => list.id === id);
  }

  setAll(lists: readonly CaptureList[]): void {
    this.lists = lists;
    for (const listener of this.listeners) listener();
  }

  /** Each row of a list gives way to what `change` returns, which may be no row. */
  changeRows(id: string, change: (row: Row) => Row | readonly Row[]): void {
    this.setAll(
      this.lists.map((list) =>
        list.id === id ? { ...list, rows: list.rows.flatMap(change) } : list
      )
    );
  }

  setOutcome(id: string, key: string, outcome: Outcome): void {
    this.changeRows(id, (row) => (row.key === key ? { ...row, outcome } : row));
  }

  /** Settles once the lists, as they are now or later, are on disk. Callers share a write that waits. */
  readonly save = createRerunner(() =>
    this.lists.length === 0
      ? removeState(LISTS_STATE)
      : explainingFullDisk('keep this list', () => writeState(LISTS_STATE, writeLists(this.lists)))
  );

  /** For a change that the next save, or the next launch, would make good if this write failed. */
  async saveIfPossible(): Promise<void> {
    await this.save().catch(() => undefined);
  }
}
