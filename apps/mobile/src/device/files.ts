import { Directory, File, FileMode, Paths } from 'expo-file-system';
// These walk a folder off the JS thread. `Directory` would freeze a large library for seconds.
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { inItsFolder, uriOf } from './nativePaths';
import type { AppPath, FileStore } from '../support/files';

const fileAt = (path: AppPath): File => new File(uriOf(path));
const exists = (path: AppPath): boolean => Paths.info(uriOf(path)).exists;

function entryAt(path: AppPath): File | Directory | null {
  const uri = uriOf(path);
  const found = Paths.info(uri);
  if (!found.exists) return null;
  return found.isDirectory ? new Directory(uri) : new File(uri);
}

async function unlessAbsent<Result>(
  path: AppPath,
  action: (file: File) => Promise<Result>
): Promise<Result | null> {
  try {
    return await action(fileAt(path));
  } catch (error) {
    if (exists(path)) throw error;
    return null;
  }
}

export const files: FileStore = {
  async create(path) {
    const file = fileAt(path);
    file.create({ intermediates: true });
    // Android's File.write can write short on a full disk without an error. A handle cannot.
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  read: (path) => unlessAbsent(path, (file) => file.bytes()),
  digest: (path) => unlessAbsent(path, (file) => file.digest('SHA-256')),
  exists: async (path) => exists(path),
  async size(path) {
    const found = await getInfoAsync(uriOf(path));
    return found.exists ? found.size : 0;
  },
  move: async (from, to) => fileAt(from).move(inItsFolder(to)),
  copy: async (from, to) => fileAt(from).copy(inItsFolder(to)),
  remove: async (path) => entryAt(path)?.delete(),
  list: async (folder) => (exists(folder) ? readDirectoryAsync(uriOf(folder)) : []),
  freeBytes: async () => Paths.availableDiskSpace,
};
