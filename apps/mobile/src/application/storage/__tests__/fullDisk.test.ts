import { rmSync } from 'node:fs';

import {
  allCaptures,
  allRecords,
  expectConsistent,
  failureOf,
  filesHolding,
  filesOnPhone,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown, installLibrary } from '../../../test-utils/storedLibraries';
import {
  capture,
  documentsPath,
  filesUnder,
  pagePath,
  resetPhone,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import {
  addTag,
  deleteTag,
  loadAnnotations,
  removeTag,
  renameTag,
  saveCitation,
  saveNotes,
} from '../../annotations/annotate';
import { exportBibliography } from '../../exports/exportBibliography';
import { exportCapture } from '../../exports/exportCapture';
import { exportPackage, planPackage } from '../../exports/exportPackage';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadRecord } from '../../library/loadRecords';
import { openCapture } from '../../library/openCapture';
import { verifyAll, verifyCapture } from '../../verify/verify';
import { openArchive } from '../openArchive';

const NO_ROOM_FOR_CAPTURE = 'Not enough storage to save this capture.';

const server = withPhoneAndServer();

let archive, id, tag, url;
beforeEach(async () => {
  archive = await openArchive();
  id = await capture(archive, server.serve('/earlier', article('Earlier')));
  await saveNotes(archive, id, 'Keep this');
  await addTag(archive, [id], 'law');
  [tag] = (await loadAnnotations(archive, id)).tags;
  // Long enough to take several writes.
  url = server.serve(
    '/later',
    article('Later', `<!--${' '.repeat(1_200_000)}--><a href="/b">B</a>`)
  );
});

const WRITING_SQL = /^\s*(BEGIN|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|COMMIT|VACUUM)/;

/** Fails the nth write, and every later one if the disk `stays` full. Tells whether it came to that. */
function fillDiskAt(nth, { stays = true } = {}) {
  let writes = 0;
  phone.beforeStep = (step, subject) => {
    const writing =
      step === 'sql' ? WRITING_SQL.test(subject) : ['create', 'write', 'move'].includes(step);
    if (!writing || ++writes < nth || (writes > nth && !stays)) return;
    throw new Error(
      step === 'sql' ? 'database or disk is full' : 'write failed: ENOSPC (No space left on device)'
    );
  };
  return () => writes >= nth;
}

/** Repeats a use case with the disk filling at each write in turn, until one run needs no more. */
async function atEveryWrite(work, check, options) {
  for (let nth = 1; ; nth++) {
    const filled = fillDiskAt(nth, options);
    const failure = await failureOf(work());
    phone.beforeStep = () => {};
    if (!filled()) return expect([nth > 1, failure]).toEqual([true, null]);
    await check(failure);
  }
}

const snapshot = async () => [
  Object.entries(filesOnPhone()).filter(([path]) => !path.endsWith('/pending/edits')),
  await allRecords(archive),
];

test('a capture that fails at any write leaves nothing', async () => {
  const before = await snapshot();
  await atEveryWrite(
    () => capture(archive, url),
    async (failure) => {
      expect(failure).toBe(NO_ROOM_FOR_CAPTURE);
      expect(await snapshot()).toEqual(before);
      expect(filesHolding('/later')).toEqual([]);
    },
    { stays: false }
  );
});

test('if nothing can be taken back either, it is whole or absent after a restart', async () => {
  const counts = [];
  await atEveryWrite(
    () => capture(archive, url),
    async (failure) => {
      expect(failure).toBe(NO_ROOM_FOR_CAPTURE);
      archive = await relaunch();
      const captures = await expectConsistent(archive);
      expect(captures.filter((row) => !row.hasFile)).toEqual([]);
      counts.push(captures.length);
      if (captures[1]) await deleteCaptures(archive, [captures[1].id]);
    }
  );
  expect(counts.join('')).toMatch(/^1+2*$/);
});

test('a failure in another language is recognised while the partial file still fills the disk', async () => {
  const free = () => (filesUnder(documentsPath('captures')).length > 1 ? 4096 : 20_000_000);
  Object.defineProperty(phone, 'freeBytes', { get: free, configurable: true });
  phone.beforeStep = (step) => {
    if (step === 'write') throw new Error('Die Datei konnte nicht gesichert werden.');
  };
  const failure = await failureOf(capture(archive, url));
  delete phone.freeBytes;

  expect(failure).toBe(NO_ROOM_FOR_CAPTURE);
  expect(await failureOf(capture(archive, url))).toBe('Die Datei konnte nicht gesichert werden.');
});

const exportAsPackage = async () =>
  exportPackage(
    archive,
    await planPackage(archive, { id }),
    { notes: true, tags: true, collectedBy: '' },
    UNWATCHED
  );
const editCitation = async () =>
  saveCitation(archive, id, {
    ...(await loadRecord(archive, id)).citation,
    doi: '10.1/a',
  });

test.each([
  ['a note', 'save this change', () => saveNotes(archive, id, 'Changed')],
  ['a new tag', 'save this change', () => addTag(archive, [id], 'new')],
  ['removing a tag', 'save this change', () => removeTag(archive, id, tag.name)],
  ['renaming a tag', 'save this change', () => renameTag(archive, tag.id, 'x', async () => true)],
  ['deleting a tag', 'save this change', () => deleteTag(archive, tag.id)],
  ['a citation', 'save this change', editCitation],
  ['Verify', 'record the result', () => verifyCapture(archive, id)],
  ['Verify all', 'record the result', () => verifyAll(archive, UNWATCHED.signal, () => {})],
  ['Export both', 'make this export', () => exportCapture(archive, id, 'both', true)],
  ['a bibliography', 'make this export', () => exportBibliography(archive, { id }, 'ris')],
  ['a package', 'make this export', exportAsPackage],
])('%s that fails at any write says so, and changes nothing', async (_, purpose, work) => {
  const before = await snapshot();
  for (let nth = 1; ; nth++) {
    fillDiskAt(nth);
    const failure = await failureOf(work());
    phone.beforeStep = () => {};
    // Once an edit is committed it stands, and its details file is written when there is room.
    if (failure === null) return expect(nth).toBeGreaterThan(1);
    expect(failure).toBe(`Not enough storage to ${purpose}.`);
    expect(await snapshot()).toEqual(before);
  }
});

test('a Delete that fails at any write can be finished, also by the next launch', async () => {
  const before = await snapshot();
  const page = server.serve('/doomed', article('Doomed'));
  let doomed = await capture(archive, page);
  await atEveryWrite(
    () => deleteCaptures(archive, [doomed]),
    async (failure) => {
      // Only the reserve may fail without a word.
      expect(['Not enough storage to finish deleting.', null]).toContain(failure);
      const isUntouched = (await openCapture(archive, doomed))?.integrity === 'intact';
      if (isUntouched) await deleteCaptures(archive, [doomed]);
      else archive = await relaunch();
      expect(await snapshot()).toEqual(before);
      expect(filesHolding('/doomed')).toEqual([]);
      doomed = await capture(archive, page);
    }
  );
});

test('a first launch that fails at any write can be repeated', async () => {
  resetPhone();
  await atEveryWrite(openArchive, async (failure) => {
    // Only the tidying at the end may fail without a word.
    expect(['Not enough storage to open the archive.', null]).toContain(failure);
    expect(await expectConsistent(await relaunch())).toEqual([]);
    resetPhone();
  });
});

test('an update that fails at any write can be finished', async () => {
  installLibrary(1);
  const undisturbed = await everythingShown(await openArchive());
  installLibrary(1);
  await atEveryWrite(openArchive, async (failure) => {
    expect(failure).toMatch(/^Not enough storage to update the archive. Free [\d.]+ MB more/);
    expect(await everythingShown(await relaunch())).toEqual(undisturbed);
    installLibrary(1);
  });
}, 180_000);

test('on a full disk, captures can still be searched and a lost file is still shown', async () => {
  rmSync(pagePath(id));
  fillDiskAt(1);

  expect(await idsFound(archive, 'earlier')).toEqual([id]);
  expect((await openCapture(archive, id)).integrity).toBe('missing');
});

test("SQLite's own SQLITE_FULL, with ever more room, until the capture fits", async () => {
  const words = Array.from({ length: 4000 }, (_, index) => (index * 7919).toString(36));
  const wordy = server.serve('/wordy', article('Wordy', words.join(' ')));
  const [, database] = phone.openDatabases;
  const { page_count: pages } = database.prepare('PRAGMA page_count').get();
  const before = await snapshot();

  let room = 0;
  for (; ; room += 2) {
    database.exec(`PRAGMA max_page_count = ${pages + room}`);
    const failure = await failureOf(capture(archive, wordy));
    if (failure === null) break;
    expect(failure).toBe(NO_ROOM_FOR_CAPTURE);
    expect(await snapshot()).toEqual(before);
  }
  expect(room).toBeGreaterThan(4);
  expect(await expectConsistent(archive)).toMatchObject([{ hasFile: true }, { hasFile: true }]);
  expect(await allCaptures(archive, words.at(-1))).toMatchObject([{ title: 'Wordy' }]);
});
