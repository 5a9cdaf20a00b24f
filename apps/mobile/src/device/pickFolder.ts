import { Directory, type File, type FileHandle, FileMode } from 'expo-file-system';

import { openOutsideFile } from './pickFile';
import type { Folder } from './types';
import { messageOf } from '../support/errors';

export const canPickFolder = true;

/** An empty file must not be left under a backup's name. */
function openOrDelete(file: File): FileHandle {
  try {
    return file.open(FileMode.WriteOnly);
  } catch (error) {
    file.delete();
    throw error;
  }
}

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
      const handle = openOrDelete(file);
      return {
        writer: { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() },
        openRanges: () => openOutsideFile({ uri: file.uri, isCopy: false }),
        remove: async () => file.delete(),
      };
    },
  };
}
