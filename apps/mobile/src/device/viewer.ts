import { File } from 'expo-file-system';

import { uriOf } from './nativePaths';
import type { SharedFile } from './types';

/** Opens a file in Quick Look, or in an Android app for its type. False if nothing can show it. */
export async function showInViewer({ path, mimeType }: SharedFile): Promise<boolean> {
  const file = new File(uriOf(path));
  if (!(await file.canPreview({ mimeType }))) return false;
  await file.preview({ mimeType });
  return true;
}
