import { rmSync } from 'node:fs';

import { allDetails, backUp, importZip } from '../../../test-utils/imports';
import { article } from '../../../test-utils/server';
import {
  capture,
  documentsPath,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { saveNotes } from '../../annotations/annotate';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();

async function launch() {
  const archive = await openArchive();
  await archive.catchUp();
  return archive;
}

test('details that outlived a page and its receipt never undo edits to the restored capture', async () => {
  let archive = await launch();
  const lost = await capture(archive, server.serve('/a', article('Tides')));
  for (const note of ['first', 'second', 'third']) await saveNotes(archive, lost, note);
  const [backup] = await backUp(archive);
  rmSync(pagePath(lost));
  rmSync(documentsPath('records', `${lost}.receipt.json`));

  archive = await launch();
  await importZip(archive, backup);
  const [{ id }] = await allDetails(archive);
  await saveNotes(archive, id, 'after the restore');

  const kept = await allDetails(await launch());
  expect(kept.map(({ notes }) => notes)).toEqual(['after the restore']);
});
