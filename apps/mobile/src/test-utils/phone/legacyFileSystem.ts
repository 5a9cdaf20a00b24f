import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { pathOf, uriOf } from './fileSystem';
import { phone } from './state';

function infoOf(path) {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isDirectory()) return { exists: Boolean(found), size: found?.size };
  const sizes = readdirSync(path).map((name) => infoOf(join(path, name)).size ?? 0);
  return { exists: true, size: sizes.reduce((sum, size) => sum + size, 0) };
}

// The folders follow `phone.root` from one test to the next, and an `export` cannot be a getter.
module.exports = {
  get documentDirectory() {
    return uriOf(join(phone.root, 'documents/'));
  },
  get cacheDirectory() {
    return uriOf(join(phone.root, 'cache/'));
  },
  getInfoAsync: async (uri) => infoOf(pathOf(uri)),
  readDirectoryAsync: async (uri) => [...readdirSync(pathOf(uri))],
};
