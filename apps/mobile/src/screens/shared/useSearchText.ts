import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

export type SearchText = Readonly<{ typed: string; settled: string; type(text: string): void }>;

/** The search as typed, and as it stood at the last pause. A new `visit` clears both. */
export function useSearchText(visit?: number, initial = ''): SearchText {
  const [state, setState] = useState({ typed: initial, settled: initial, visit });
  if (state.visit !== visit) setState({ typed: '', settled: '', visit });

  useEffect(() => {
    if (state.typed === state.settled) return undefined;
    const timer = setTimeout(
      () => setState((now) => ({ ...now, settled: now.typed })),
      DEBOUNCE_MS
    );
    return () => clearTimeout(timer);
  }, [state]);

  return { ...state, type: (typed) => setState((now) => ({ ...now, typed })) };
}
