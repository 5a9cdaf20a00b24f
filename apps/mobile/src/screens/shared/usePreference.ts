import { useQuery, useQueryClient } from '@tanstack/react-query';

import { FIXED } from './reads';
import { loadPreference, type Preference, savePreference } from '../../application/preferences';

/** A remembered choice. It is undefined until it has been read. */
export function usePreference<Value>(
  preference: Preference<Value>
): readonly [Value | undefined, (value: Value) => void] {
  const cache = useQueryClient();
  const queryKey = [FIXED, 'preference', preference.key] as const;
  // It outlives its screen, so a choice that a full disk could not store holds until the app closes.
  const { data } = useQuery({
    queryKey,
    queryFn: () => loadPreference(preference),
    gcTime: Infinity,
  });
  function choose(value: Value): void {
    cache.setQueryData<Value>(queryKey, value);
    void savePreference(preference, value);
  }
  return [data, choose];
}
