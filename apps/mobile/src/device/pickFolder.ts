import { Directory, FileMode } from 'expo-file-system';

import { rangesOf } from './ranges';
import type { Folder } from './types';
import { messageOf } from '../support/errors';

export const canPickFolder = true;

/** A folder outside the app, which is written to with no second copy. Null if the user cancels. */
export async function pickFolder(): Promise<Folder | null> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (/cancelled/i.test(messageOf(error))) return null;
    throw error;
  });
  if (!directory) return null;
  return {
    async createFile(name, mimeType) {
      const file = directory.createFile(name, mimeType);
      const handle = file.open(FileMode.WriteOnly);
      return {
        writer: { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() },
        openRanges: async () => rangesOf(file),
        remove: async () => file.delete(),
      };
    },
  };
}
