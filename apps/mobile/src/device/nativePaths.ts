import { File } from 'expo-file-system';
import { cacheDirectory, documentDirectory } from 'expo-file-system/legacy';

import type { AppPath } from '../support/files';

/** Holds copies of files from outside the app. Each launch clears it, since a kill can leave one. */
export const COPIES = 'cache/incoming';

/** `Paths.document` and `Paths.join` each parse a URL in JavaScript, too slow for every file. */
export function uriOf(path: AppPath): string {
  const [area, ...names] = path.split('/');
  const folder = area === 'cache' ? cacheDirectory : documentDirectory;
  return `${folder}${names.map(encodeURIComponent).join('/')}`;
}

/** The target of a move or a copy. Neither makes the folder by itself. */
export function inItsFolder(path: AppPath): File {
  const file = new File(uriOf(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
