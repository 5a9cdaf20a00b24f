import { existsSync, mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { FORMAT_VERSION } from '../../../db/catalogue/openCatalogue';
import {
  faults,
  libraryToDamage,
  looseNames,
  overwrite,
  removeDatabases,
  restart,
} from '../../../test-utils/damage';
import {
  allCaptures,
  databasePath,
  expectConsistent,
  failureOf,
  filedDetails,
  filesHolding,
  filesOnPhone,
  idsFound,
  inspect,
  inspectIn,
  relaunch,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown } from '../../../test-utils/storedLibraries';
import {
  capture,
  closeDatabases,
  documentsPath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadRecord } from '../../library/loadRecords';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();
const DATABASES = ['catalogue.db', 'content.db'];

let archive, culvert, weir, ford, before;
beforeEach(async () => {
  ({ archive, culvert, weir, ford, before } = await libraryToDamage(server));
});

describe.each(DATABASES)('when %s', (name) => {
  const path = () => databasePath(name);

  test.each([
    ['is removed', () => rmSync(path())],
    ['is emptied', () => truncateSync(path())],
    ['is cut by 4 KB', () => truncateSync(path(), readFileSync(path()).length - 4096)],
    ['is cut to a few pages', () => truncateSync(path(), 10_000)],
    ['is not a database', () => overwrite(path(), 0xa5, 0)],
    ['has a ruined schema', () => overwrite(path(), 0xa5, 100, 4096)],
    ['has a ruined version', () => overwrite(path(), 0xa5, 60, 64)],
    ['has a ruined journal', () => writeFileSync(`${path()}-journal`, Buffer.alloc(9000, 0xa5))],
  ])('%s, everything comes back', async (_, spoil) => {
    archive = await restart(spoil);

    expect(await everythingShown(archive)).toEqual(before);
    await expectConsistent(archive);
    expect([faults(), server.requests]).toEqual([[], []]);
  });

  test('has any one kind of page zeroed, everything comes back', async () => {
    closeDatabases();
    const sound = readFileSync(path());
    const pages = inspectIn(
      name,
      'SELECT min(pgoffset) AS first, max(pgoffset) AS last, pgsize FROM dbstat GROUP BY name, pagetype'
    );
    expect(pages.length).toBeGreaterThan(4);
    for (const { first, last, pgsize } of pages) {
      for (const start of new Set([first, last])) {
        archive = await restart(() =>
          writeFileSync(path(), Buffer.from(sound).fill(0, start, start + pgsize))
        );
        // The first pass meets the damage wherever it lies, and none of its reads may fail.
        await everythingShown(archive);
        expect([start, await everythingShown(archive)]).toEqual([start, before]);
      }
    }
  });

  test('is an earlier copy of itself, later captures, edits and deletes all stand', async () => {
    const stale = readFileSync(path());
    await capture(archive, server.serve('/sluice', article('Sluice')));
    await saveNotes(archive, culvert, 'Second thoughts');
    await deleteCaptures(archive, [weir]);
    const later = await everythingShown(archive);

    archive = await restart(() => writeFileSync(path(), stale));
    expect(await everythingShown(archive)).toEqual(later);
    await expectConsistent(archive);
    expect([weir, '/Weir', 'the Weir'].flatMap(filesHolding)).toEqual([]);
  });
});

test('a stale catalogue that could not be mended at launch is mended before the next edit', async () => {
  const stale = readFileSync(databasePath());
  for (const notes of ['Second thoughts', 'Third thoughts']) await saveNotes(archive, weir, notes);
  archive = await restart(() => writeFileSync(databasePath(), stale));
  phone.beforeStep = (_, sql) => {
    if (sql.startsWith('BEGIN')) throw new Error('database or disk is full');
  };
  await archive.catchUp();
  phone.beforeStep = () => {};
  await addTag(archive, [weir], 'tides');

  const reopened = await relaunch();
  await reopened.catchUp();
  expect(filedDetails(weir)).toMatchObject({ notes: 'Third thoughts', tags: ['law', 'tides'] });
});

test('a capture is still found if the text is rebuilt while it is being saved', async () => {
  const url = server.serve('/sluice', article('Sluice', 'Paddles'));
  let searching;
  phone.beforeStep = (step, path) => {
    if (searching || step !== 'create' || !path.endsWith('.erase')) return;
    overwrite(databasePath('content.db'), 0xa5, 0);
    searching = idsFound(archive, 'water');
  };
  const sluice = await capture(archive, url);
  await searching;
  await archive.catchUp();

  expect(await idsFound(archive, 'paddles')).toEqual([sluice]);
});

test('a rebuild shows its progress, says what it found, and leaves the text to the background', async () => {
  closeDatabases();
  removeDatabases();
  const [onRepairing, onRecovered] = [jest.fn(), jest.fn()];
  archive = await openArchive({ onRepairing, onRecovered });

  expect(onRepairing.mock.calls).toEqual([[{ task: 'rebuild', done: 0, total: 3 }], [null]]);
  expect(onRecovered.mock.calls).toEqual([[{ captureCount: 3, faults: [], loosePageCount: 0 }]]);
  expect(archive.unread.size).toBe(3);
  expect(await idsFound(archive, 'culvert note')).toEqual([culvert]);
  expect(await idsFound(archive, 'water')).toEqual([]);
  expect(await everythingShown(archive)).toEqual(before);
  expect(await idsFound(archive, 'water')).toEqual([culvert, weir, ford]);
});

describe('an edit that is not yet in its details file', () => {
  beforeEach(async () => {
    phone.beforeStep = (step, path) => {
      if (step === 'create' && path.includes('.details-')) throw new Error('I/O error');
    };
    await saveNotes(archive, weir, 'Only in the catalogue');
    phone.beforeStep = () => {};
    expect(filedDetails(weir).notes).toBe('');
  });

  test('is mirrored at the next launch', async () => {
    archive = await restart();
    await expectConsistent(archive);
    expect(filedDetails(weir).notes).toBe('Only in the catalogue');
  });

  test('is rescued from a damaged catalogue that can still give it', async () => {
    const [{ start }] = inspect(
      "SELECT pgoffset AS start FROM dbstat WHERE name = 'captures_by_title'"
    );
    archive = await restart(() => overwrite(databasePath(), 0, start, start + 4096));

    await allCaptures(archive);
    await expectConsistent(archive);
    expect((await loadRecord(archive, weir)).notes).toBe('Only in the catalogue');
  });

  test('is said to be lost with a catalogue that is gone', async () => {
    archive = await restart(removeDatabases);

    expect(faults()).toEqual(['The latest edits may have been lost with the catalogue.']);
  });

  test('keeps a catalogue that cannot give it aside, and says so', async () => {
    archive = await restart(() => overwrite(databasePath(), 0, 0, 100));

    expect(faults()).toEqual([expect.stringContaining('kept as a loose file')]);
    expect(await looseNames(archive)).toEqual(['catalogue.1.db']);
    expect(filesHolding('Only in the catalogue')).toEqual(['documents/loose/catalogue.1.db']);
  });
});

test.each([
  ['at once', () => {}],
  ['after another edit', () => saveNotes(archive, weir, 'Third draft')],
])('a Delete %s leaves none of the files that a failed mirror wrote', async (_, meanwhile) => {
  phone.beforeStep = (_step, sql) => {
    if (sql.includes('SET mirrored')) throw new Error('database or disk is full');
  };
  for (const notes of ['First draft', 'Second draft']) await saveNotes(archive, weir, notes);
  phone.beforeStep = () => {};
  await meanwhile();
  await deleteCaptures(archive, [weir]);

  expect(filesHolding(weir)).toEqual([]);
});

test('a library from a newer version is reported each time, and no file changes', async () => {
  inspect(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const [files, database] = [filesOnPhone(), readFileSync(databasePath())];
  const message = 'It was saved by a newer version of the app. Update the app to open it.';

  expect([await failureOf(relaunch()), await failureOf(relaunch())]).toEqual([message, message]);
  expect(filesOnPhone()).toEqual(files);
  expect(readFileSync(databasePath()).equals(database)).toBe(true);
});

test('a commit to either database reaches the disk on iOS', async () => {
  const settings = (name) =>
    phone.openDatabases.map((db) => db.prepare(`PRAGMA ${name}`).get()[name]);
  expect(settings('fullfsync')).toEqual([1, 1]);
  expect(settings('synchronous')).toEqual([2, 2]);
});

test('a launch removes its old exports, and nothing else that lies beside them', async () => {
  const exports = (name) => documentsPath('../cache/exports', name);
  const names = ['a'.repeat(21), 'mine'];
  archive = await restart(() =>
    names.forEach((name) => mkdirSync(exports(name), { recursive: true }))
  );
  expect(names.map(exports).map(existsSync)).toEqual([false, true]);
});
