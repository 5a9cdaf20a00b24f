import { ask } from './previewCalls';
import type { FileStore } from '../support/files';

export const files: FileStore = {
  async create(path) {
    await ask('create', path);
    return { write: (bytes) => ask('append', path, bytes), close: async () => {} };
  },
  read: (path) => ask('read', path),
  digest: (path) => ask('digest', path),
  exists: (path) => ask('exists', path),
  size: (path) => ask('size', path),
  copy: (path, to) => ask('copy', path, to),
  move: (path, to) => ask('move', path, to),
  remove: (path) => ask('remove', path),
  list: (path) => ask('list', path),
  freeBytes: () => ask('freeBytes'),
};
