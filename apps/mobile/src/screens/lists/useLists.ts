import { useSyncExternalStore } from 'react';

import { openLists } from '../../application/lists/captureLists';
import type { Read } from '../../components/States';
import type { CaptureList } from '../../domain/lists/captureList';
import { FIXED, useRead } from '../shared/reads';

const UNOPENED = { subscribe: () => () => undefined, all: () => undefined };

/** The lists as they change, oldest first. They are undefined until they have been read. */
export function useLists(): Read & Readonly<{ lists: readonly CaptureList[] | undefined }> {
  const { data, error, refetch } = useRead([FIXED, 'lists'], openLists);
  const { subscribe, all } = data?.store ?? UNOPENED;
  return { lists: useSyncExternalStore(subscribe, all), error, refetch };
}
