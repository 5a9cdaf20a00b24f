import { ask, call } from './previewCalls';
import type { FileStore } from '../support/files';

export const files: FileStore = {
  async create(path) {
    await ask('create', { path });
    return { write: (bytes) => ask('append', { path }, new Blob([bytes])), close: async () => {} };
  },
  async read(path) {
    const response = await call('read', { path });
    return response.status === 204 ? null : new Uint8Array(await response.arrayBuffer());
  },
  digest: (path) => ask('digest', { path }),
  exists: (path) => ask('exists', { path }),
  size: (path) => ask('size', { path }),
  copy: (path, to) => ask('copy', { path, to }),
  move: (path, to) => ask('move', { path, to }),
  remove: (path) => ask('remove', { path }),
  list: (path) => ask('list', { path }),
  freeBytes: () => ask('free'),
};
