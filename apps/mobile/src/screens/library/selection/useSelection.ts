import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Listing } from '../../../domain/search/listing';

export type Selection = Readonly<{
  ids: ReadonlySet<string>;
  isActive: boolean;
  /** True while a job acts on the selection. Unticking a row could not then spare it. */
  isLocked: boolean;
  whileLocked(work: () => Promise<void>): Promise<void>;
  toggle(id: string): void;
  untick(ids: readonly string[]): void;
  replace(ids: readonly string[]): void;
}>;

/** The captures that are ticked. Another search or filter unticks them, so none is acted on unseen. */
export function useSelection({ search, tagId, state }: Listing): Selection {
  const filter = JSON.stringify([search, tagId, state]);
  const [selection, setSelection] = useState({ filter, ids: new Set<string>() });
  if (selection.filter !== filter) setSelection({ filter, ids: new Set() });
  const [isLocked, setLocked] = useState(false);
  const isActive = selection.ids.size > 0;

  const toggle = useCallback(
    (id: string) => {
      if (isLocked) return;
      setSelection((now) => {
        const ids = new Set(now.ids);
        if (!ids.delete(id)) ids.add(id);
        return { ...now, ids };
      });
    },
    [isLocked]
  );
  const replace = useCallback(
    (ids: readonly string[]) =>
      setSelection((now) => (now.filter === filter ? { filter, ids: new Set(ids) } : now)),
    [filter]
  );

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        replace([]);
        return true;
      });
      return () => subscription.remove();
    }, [isActive, replace])
  );

  function untick(ids: readonly string[]): void {
    const unticked = new Set(ids);
    setSelection((now) => ({
      ...now,
      ids: new Set([...now.ids].filter((id) => !unticked.has(id))),
    }));
  }

  function whileLocked(work: () => Promise<void>): Promise<void> {
    setLocked(true);
    return work().finally(() => setLocked(false));
  }

  return { ids: selection.ids, isActive, isLocked, whileLocked, toggle, untick, replace };
}
