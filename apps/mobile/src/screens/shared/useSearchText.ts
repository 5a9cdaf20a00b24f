import { useEffect, useState } from 'react';

/** Short enough that results seem to follow the typing. */
const PAUSE_MS = 80;

type Options = Readonly<{ initial?: string; visit?: number; pauseMs?: number }>;

export type SearchText = Readonly<{ typed: string; settled: string; type(text: string): void }>;

/** The search as typed, and as it stood at the last pause. A new `visit` clears both. */
export function useSearchText({
  initial = '',
  visit,
  pauseMs = PAUSE_MS,
}: Options = {}): SearchText {
  const [state, setState] = useState({ typed: initial, settled: initial, visit });
  if (state.visit !== visit) setState({ typed: '', settled: '', visit });

  useEffect(() => {
    if (state.typed === state.settled) return undefined;
    const timer = setTimeout(() => setState((now) => ({ ...now, settled: now.typed })), pauseMs);
    return () => clearTimeout(timer);
  }, [state, pauseMs]);

  return { ...state, type: (typed) => setState((now) => ({ ...now, typed })) };
}
