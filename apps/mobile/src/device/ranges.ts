import { File, FileMode } from 'expo-file-system';

import { uriOf } from './nativePaths';
import type { AppPath } from '../support/files';
import { createQueue } from '../support/queue';
import type { RangeReader } from '../support/ranges';

export function rangesOf(file: File): RangeReader {
  const handle = file.open(FileMode.ReadOnly);
  // A handle has one position, so reads take turns.
  const inTurn = createQueue();
  return {
    // An Android provider that gives a pipe has no size, and cannot seek.
    size: handle.size ?? 0,
    read: (start, length) =>
      inTurn(() => {
        handle.offset = start;
        return handle.readBytes(length);
      }),
    close: () => inTurn(async () => handle.close()),
  };
}

export const openRanges = async (path: AppPath): Promise<RangeReader> =>
  rangesOf(new File(uriOf(path)));
