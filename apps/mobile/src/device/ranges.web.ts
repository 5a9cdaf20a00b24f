import { ask } from './previewCalls';
import type { AppPath } from '../support/files';
import type { RangeReader } from '../support/ranges';

export async function openRanges(path: AppPath): Promise<RangeReader> {
  return {
    size: await ask('size', path),
    read: (start, length) => ask('readRange', path, start, length),
    close: async () => {},
  };
}
