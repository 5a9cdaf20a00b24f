import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { uriOf } from './nativePaths';
import type { AppPath, FileStore } from './types';

const fileAt = (path: AppPath): File => new File(uriOf(path));
const exists = (path: AppPath): boolean => Paths.info(uriOf(path)).exists;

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
  async move(from, to) {
    const target = fileAt(to);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileAt(from).move(target);
  },
  async remove(path) {
    const found = Paths.info(uriOf(path));
    if (found.exists) (found.isDirectory ? new Directory(uriOf(path)) : fileAt(path)).delete();
  },
  async list(folder) {
    return exists(folder) ? new Directory(uriOf(folder)).list().map((entry) => entry.name) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
