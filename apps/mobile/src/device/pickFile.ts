import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from './files';
import { COPIES, inItsFolder } from './nativePaths';
import { rangesOf } from './ranges';
import type { OutsideFile } from './types';
import type { RangeReader } from '../support/ranges';

const PIPED_COPY = `${COPIES}/piped.zip` as const;

/** Null if the user cancels. Any type is offered, since mail apps label a ZIP in many ways. */
export async function pickFile(): Promise<OutsideFile | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return result && { uri: result.uri, isCopy: Platform.OS === 'ios' };
}

/** An open file stays readable once it is deleted, so no copy outlives its reader, even in a kill. */
function openAndDelete(copy: File): RangeReader {
  try {
    return rangesOf(copy);
  } finally {
    copy.delete();
  }
}

/** Opens a file for reading by ranges. One that is a copy can be opened only once. */
export async function openOutsideFile({ uri, isCopy }: OutsideFile): Promise<RangeReader> {
  const file = new File(uri);
  if (isCopy) return openAndDelete(file);
  const reader = rangesOf(file);
  if (reader.size > 0) return reader;

  // It may be a pipe, which can only be read from start to end.
  await reader.close();
  const copy = inItsFolder(PIPED_COPY);
  await file.copy(copy, { overwrite: true }).catch(async (error: unknown) => {
    // Half a copy would keep the phone as full as it has just made it.
    await files.remove(PIPED_COPY);
    throw error;
  });
  return openAndDelete(copy);
}
