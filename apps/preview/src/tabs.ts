import { Refusal } from './calls';

export type Tabs = Readonly<{
  takeOver(tab: string | null): void;
  /** Refuses any other tab. The signal is aborted when this one loses the archive. */
  admit(tab: string | null): AbortSignal;
}>;

/** A phone runs the app once. Two tabs would overwrite each other's notes and unfinished files. */
export function oneTabAtATime(): Tabs {
  let holder: string | null = null;
  let tenure = new AbortController();
  return {
    takeOver(tab) {
      tenure.abort();
      [holder, tenure] = [tab, new AbortController()];
    },
    admit(tab) {
      if (tab === holder || holder === null) return tenure.signal;
      throw new Refusal('The archive is now open in another tab. Reload this one to use it here.');
    },
  };
}
