import { Paths } from 'expo-file-system';

import type { AppPath } from '../support/files';

export function uriOf(path: AppPath): string {
  const [area, ...names] = path.split('/');
  return Paths.join(area === 'cache' ? Paths.cache : Paths.document, ...names);
}
