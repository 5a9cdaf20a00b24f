import { type Handler, Refusal } from './calls';

type Tabs = Readonly<{
  /** Hands the archive to the calling tab. */
  takeOver: Handler;
  /** Refuses any other tab. The signal is aborted when this one loses the archive. */
  admit: (args: URLSearchParams) => AbortSignal;
}>;

/** A phone runs the app once. Two tabs would overwrite each other's notes and unfinished files. */
export function oneTabAtATime(): Tabs {
  let holder: string | null = null;
  let tenure = new AbortController();
  return {
    async takeOver({ args }) {
      tenure.abort();
      [holder, tenure] = [args.get('tab'), new AbortController()];
    },
    admit(args) {
      if (args.get('tab') === holder || holder === null) return tenure.signal;
      throw new Refusal('The archive is now open in another tab. Reload this one to use it here.');
    },
  };
}
