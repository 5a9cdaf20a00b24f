import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { messageOf } from '../../support/errors';

export type Autosaved<Value> = Readonly<{
  value: Value;
  change(value: Value): void;
  status: 'untouched' | 'unsaved' | 'saved';
  /** Why the last save failed. */
  problem: string | null;
  /** Saves now, and says whether everything is saved. */
  flush(): Promise<boolean>;
}>;

const PAUSE_MS = 500;
const LONGEST_WAIT_MS = 2000;

/**
 * Saves after a pause in typing, every few seconds of steady typing, when covered and in the
 * background. What cannot be saved is kept.
 */
export function useAutosave<Value extends NonNullable<unknown>>(
  stored: Value,
  save: (value: Value) => Promise<void>
): Autosaved<Value> {
  const navigation = useNavigation();
  const pending = useRef<Value>(null);
  const unsavedSince = useRef<number>(null);
  const [draft, setDraft] = useState<Value | null>(null);
  const [status, setStatus] = useState<Autosaved<Value>['status']>('untouched');
  const [problem, setProblem] = useState<string | null>(null);

  function change(value: Value): void {
    pending.current = value;
    unsavedSince.current ??= Date.now();
    setDraft(value);
    setStatus('unsaved');
  }

  async function flush(): Promise<boolean> {
    const value = pending.current;
    if (value === null) return true;
    unsavedSince.current = null;
    try {
      await save(value);
    } catch (error) {
      setProblem(messageOf(error));
      return false;
    }
    setProblem(null);
    if (pending.current !== value) return flush();
    pending.current = null;
    setStatus('saved');
    return true;
  }

  const saveNow = useEffectEvent(() => void flush());
  // Another screen may edit the same thing while this one is covered, so a saved draft is dropped.
  const leave = useEffectEvent(async () => {
    if ((await flush()) && !navigation.isFocused()) setDraft(null);
  });

  useEffect(() => {
    if (draft === null) return undefined;
    const waited = Date.now() - (unsavedSince.current ?? Date.now());
    const timer = setTimeout(() => saveNow(), waited >= LONGEST_WAIT_MS ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => saveNow());
    const stopListening = navigation.addListener('blur', () => void leave());
    return () => {
      appState.remove();
      stopListening();
    };
  }, [navigation]);

  return { value: draft ?? stored, change, status, problem, flush };
}
