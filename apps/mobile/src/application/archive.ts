import type { Store } from '../db/store';
import type { Queue } from '../support/queue';

export type Progress = Readonly<{ done: number; total: number }>;

/** How a screen cancels and follows long work. */
export type Controls<Report = Progress> = Readonly<{
  signal: AbortSignal;
  onProgress(progress: Report): void;
}>;

/** What a rebuild from the files found. */
export type Recovery = Readonly<{
  /** How many captures were read back into the catalogue. */
  captureCount: number;
  /** A sentence for each damaged item. */
  faults: readonly string[];
  /** Pages that have no receipt. */
  loosePageCount: number;
}>;

export type Repair = Progress & Readonly<{ task: 'update' | 'rebuild' }>;

/** An edit changes only details, such as a note. Any other change may add or remove captures. */
export type Change = Readonly<{ isEdit: boolean }>;

export type ArchiveListener = Readonly<{
  onChange(change?: Change): void;
  /** Hears of work that holds up the whole library, and then null. */
  onRepairing(repair: Repair | null): void;
  onRecovered(recovery: Recovery): void;
}>;

/** An open library. Every use case takes it as its first argument. */
export type Archive = ArchiveListener &
  Readonly<{
    /** Runs calls to the databases. If one proves damaged, it is rebuilt and `work` runs again. */
    withStore<Result>(work: (store: Store) => Promise<Result>): Promise<Result>;
    /** Held by any step during which a capture's files and its row could disagree. */
    exclusively: Queue;
    /** The captures whose text has yet to be read from their pages. */
    unread: Set<string>;
    /** The ids of files that were found without a receipt. A new capture must not inherit those. */
    looseIds: Set<string>;
    /** The captures whose text is being read and stored now. */
    reading: Map<string, Promise<unknown>>;
    /** Starts the background work, unless it is running, and waits until there is none left. */
    catchUp(): Promise<void>;
    /** The folders of this launch's exports, and the captures in each. */
    exports: Map<string, ReadonlySet<string>>;
  }>;
