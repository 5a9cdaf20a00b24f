import type { Store } from '../db/store';
import type { Queue } from '../support/queue';

/** An open library. Every use case takes it as its first argument. */
export type Archive = Readonly<{
  store: Store;
  /** Held by any step during which a page file and its rows could disagree, or are compared. */
  exclusively: Queue;
  /** The folders of this launch's exports, and the captures in each. */
  exports: Map<string, ReadonlySet<string>>;
}>;
