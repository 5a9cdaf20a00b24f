import { useQueryClient } from '@tanstack/react-query';

import { FIXED, useRead } from './reads';
import { loadPreference, type Preference, savePreference } from '../../application/preferences';

/** A remembered choice. It is undefined until it has been read. */
export function usePreference<Value>(
  preference: Preference<Value>
): readonly [Value | undefined, (value: Value) => void] {
  const cache = useQueryClient();
  const key = [FIXED, 'preference', preference.key] as const;
  const { data } = useRead(key, () => loadPreference(preference));
  function choose(value: Value): void {
    cache.setQueryData<Value>(key, value);
    void savePreference(preference, value);
  }
  return [data, choose];
}
