import { cpSync } from 'node:fs';
import { join } from 'node:path';

import {
  allCaptures,
  allLinks,
  allText,
  expectSoundDatabase,
  filesOnPhone,
  idsFound,
  inspect,
} from './library';
import { repoRoot } from './outside';
import { documentsPath, resetPhone } from './testPhone';

/** Makes this a fresh phone that holds the library which a format version wrote. */
export function installLibrary(version) {
  resetPhone();
  const fixture = join(repoRoot, `apps/mobile/fixtures/library-v${version}`);
  cpSync(fixture, documentsPath(), { recursive: true });
}

/** The schema, and all that the app can show of a library. */
export async function everythingShown(archive) {
  expectSoundDatabase();
  const ids = await idsFound(archive);
  const content = (id) => Promise.all([allText(archive, id), allLinks(archive, id)]);
  return {
    captures: await allCaptures(archive),
    files: filesOnPhone(),
    schema: inspect('SELECT name, sql FROM sqlite_schema ORDER BY name'),
    dossiers: await archive.store.dossiers.load(ids),
    content: await Promise.all(ids.map(content)),
    found: await Promise.all(['e', 'lodz', 'twopence'].map((search) => idsFound(archive, search))),
  };
}
