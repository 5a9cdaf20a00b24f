import { cpSync } from 'node:fs';
import { join } from 'node:path';

import {
  allCaptures,
  allLinks,
  allRecords,
  allText,
  filesOnPhone,
  idsFound,
  receiptText,
} from './library';
import { repoRoot } from './outside';
import { documentsPath, resetPhone } from './testPhone';
import { listTags } from '../application/annotations/annotate';

/** Makes this a fresh phone that holds the library which a format version wrote. */
export function installLibrary(version) {
  resetPhone();
  const fixture = join(repoRoot, `apps/mobile/fixtures/library-v${version}`);
  cpSync(fixture, documentsPath(), { recursive: true });
}

/** All that the app can show of a library. */
export async function everythingShown(archive) {
  await archive.catchUp();
  const ids = await idsFound(archive);
  const content = (id) => Promise.all([allText(archive, id), allLinks(archive, id)]);
  const searches = ['e', 'lodz', 'twopence', 'uberprufen'];
  return {
    captures: (await allCaptures(archive)).map(({ seq, ...capture }) => capture),
    records: (await allRecords(archive)).map((record) => ({
      ...record,
      receipt: receiptText(record),
    })),
    tags: (await listTags(archive)).map(({ name, captureCount }) => [name, captureCount]),
    content: await Promise.all(ids.map(content)),
    found: await Promise.all(searches.map((search) => idsFound(archive, search))),
    pages: Object.entries(filesOnPhone()).filter(([path]) => path.includes('/captures/')),
  };
}
