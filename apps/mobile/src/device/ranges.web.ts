import { ask, call } from './previewCalls';
import type { AppPath } from '../support/files';
import type { RangeReader } from '../support/ranges';

export async function openRanges(path: AppPath): Promise<RangeReader> {
  return {
    size: await ask('size', { path }),
    async read(start, length) {
      const response = await call('range', { path, start: `${start}`, length: `${length}` });
      return new Uint8Array(await response.arrayBuffer());
    },
    close: async () => {},
  };
}
