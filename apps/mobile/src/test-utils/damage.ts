import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { article } from './server';
import { everythingShown } from './storedLibraries';
import { capture, closeDatabases, documentsPath, pagePath } from './testPhone';
import { NEVER } from './unwatched';
import { addTag, saveCitation, saveNotes } from '../application/annotations/annotate';
import { loadRecord } from '../application/library/loadRecords';
import { listLooseFiles } from '../application/storage/looseFiles';
import { openArchive } from '../application/storage/openArchive';
import { verifyAll } from '../application/verify/verify';

export const removeDatabases = () => rmSync(documentsPath('SQLite'), { recursive: true });

export function overwrite(path, byte, start, end) {
  writeFileSync(path, readFileSync(path).fill(byte, start, end));
}

export const looseNames = async (archive) =>
  (await listLooseFiles(archive)).map((file) => file.name).sort();

let recoveries = [];

/** What the user has been told since the last `restart`. */
export const faults = () => recoveries.flatMap((recovery) => recovery.faults);

/** Closes the app, spoils something, and opens it again. */
export function restart(spoil) {
  closeDatabases();
  spoil?.();
  recoveries = [];
  return openArchive({ onRecovered: (recovery) => recoveries.push(recovery) });
}

/** Three captures with all that can be lost: a note, a tag, a citation edit and a missing page's text. */
export async function libraryToDamage(server) {
  const archive = await openArchive();
  const page = (title) =>
    server.serve(
      `/${title}`,
      article(title, `<a href="/b">B</a>${`<p>Water at the ${title}.`.repeat(400)}`)
    );
  const culvert = await capture(archive, page('Culvert'));
  const weir = await capture(archive, page('Weir'));
  const ford = await capture(archive, page('Ford'));
  await saveNotes(archive, culvert, 'A long note. '.repeat(1000));
  await addTag(archive, [culvert, weir], 'law');
  await saveCitation(archive, weir, {
    ...(await loadRecord(archive, weir)).citation,
    doi: '10.1/a',
  });
  rmSync(pagePath(ford));
  await verifyAll(archive, NEVER, () => {});
  const before = await everythingShown(archive);
  server.reset();
  return { archive, culvert, weir, ford, before };
}
