import { existsSync, mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { FORMAT_VERSION } from '../../../db/catalogue/openCatalogue';
import {
  allCaptures,
  allText,
  databasePath,
  expectConsistent,
  failureOf,
  filedDetails,
  filesHolding,
  filesOnPhone,
  idsFound,
  inspect,
  inspectIn,
  recordOf,
  relaunch,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown } from '../../../test-utils/storedLibraries';
import {
  capture,
  closeDatabases,
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { addTag, saveCitation, saveNotes } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { verifyAll, verifyCapture } from '../../verify/verify';
import { deleteLooseFile, exportLooseFile, listLooseFiles } from '../looseFiles';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();
const DATABASES = ['catalogue.db', 'content.db'];
const NEVER = new AbortController().signal;

let archive, culvert, weir, ford, before, recoveries;

const recordPath = (id, kind) =>
  filesUnder(documentsPath('records')).find((path) => path.includes(`${id}.${kind}`));
const removeDatabases = () => rmSync(documentsPath('SQLite'), { recursive: true });
const looseNames = async () => (await listLooseFiles(archive)).map((file) => file.name).sort();
const faults = () => recoveries.flatMap((recovery) => recovery.faults);

function overwrite(path, byte, start, end) {
  writeFileSync(path, readFileSync(path).fill(byte, start, end));
}

async function restart(spoil) {
  closeDatabases();
  spoil?.();
  recoveries = [];
  archive = await openArchive({ onRecovered: (recovery) => recoveries.push(recovery) });
}

beforeEach(async () => {
  archive = await openArchive();
  const page = (title) =>
    server.serve(
      `/${title}`,
      article(title, `<a href="/b">B</a>${`<p>Water at the ${title}.`.repeat(400)}`)
    );
  culvert = await capture(archive, page('Culvert'));
  weir = await capture(archive, page('Weir'));
  ford = await capture(archive, page('Ford'));
  await saveNotes(archive, culvert, 'A long note. '.repeat(1000));
  await addTag(archive, [culvert, weir], 'law');
  await saveCitation(archive, weir, { ...(await recordOf(archive, weir)).citation, doi: '10.1/a' });
  rmSync(pagePath(ford));
  await verifyAll(archive, NEVER, () => {});
  before = await everythingShown(archive);
  server.reset();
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
    await restart(spoil);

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
        await restart(() =>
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

    await restart(() => writeFileSync(path(), stale));
    expect(await everythingShown(archive)).toEqual(later);
    await expectConsistent(archive);
    expect([weir, '/Weir', 'the Weir'].flatMap(filesHolding)).toEqual([]);
  });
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

test('text is never derived from an altered page, and is again once the page is well', async () => {
  const [original, text] = [readFileSync(pagePath(weir)), await allText(archive, weir)];
  writeFileSync(pagePath(weir), article('Forged', 'Nothing happened.'));
  await restart(removeDatabases);
  expect(await allText(archive, weir)).toBe('');

  writeFileSync(pagePath(weir), original);
  await restart();
  await archive.catchUp();
  expect(await allText(archive, weir)).toBe(text);
  expect(recordPath(weir, 'text')).toBeUndefined();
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
    await restart();
    await expectConsistent(archive);
    expect(filedDetails(weir).notes).toBe('Only in the catalogue');
  });

  test('is rescued from a damaged catalogue that can still give it', async () => {
    const [{ start }] = inspect(
      "SELECT pgoffset AS start FROM dbstat WHERE name = 'captures_by_title'"
    );
    await restart(() => overwrite(databasePath(), 0, start, start + 4096));

    await allCaptures(archive);
    await expectConsistent(archive);
    expect((await recordOf(archive, weir)).notes).toBe('Only in the catalogue');
  });

  test('keeps a catalogue that cannot give it aside, and says so', async () => {
    await restart(() => overwrite(databasePath(), 0, 0, 100));

    expect(faults()).toEqual([expect.stringContaining('kept as a loose file')]);
    expect(await looseNames()).toEqual(['catalogue.1.db']);
    expect(filesHolding('Only in the catalogue')).toEqual(['documents/loose/catalogue.1.db']);
  });
});

describe('a damaged record', () => {
  const others = async (id) => {
    const { records } = await everythingShown(archive);
    const isOther = (record) => record.capture.id !== id;
    expect(records.filter(isOther)).toEqual(before.records.filter(isOther));
  };

  test.each([
    ['cut short', (path) => truncateSync(path, 200)],
    ['removed', (path) => rmSync(path)],
  ])('details that are %s come back from the catalogue', async (_, spoil) => {
    await restart(() => spoil(recordPath(culvert, 'details')));
    await verifyAll(archive, NEVER, () => {});
    await expectConsistent(archive);

    expect(filedDetails(culvert)).toMatchObject({ notes: before.records[0].notes, tags: ['law'] });
  });

  test('with the catalogue lost too, the capture comes back from its receipt, and is named', async () => {
    await restart(() => {
      truncateSync(recordPath(culvert, 'details'), 200);
      removeDatabases();
    });

    await others(culvert);
    expect(faults()).toEqual([expect.stringMatching(/details of “.*Culvert” are damaged/)]);
    expect(await recordOf(archive, culvert)).toMatchObject({
      capture: {
        title: 'Culvert',
        integrity: 'unverified',
        fingerprint: before.captures[0].fingerprint,
      },
      events: [{ kind: 'recovered' }],
    });
    expect(await looseNames()).toEqual([expect.stringContaining(`${culvert}.1.details-`)]);
    await deleteCaptures(archive, [culvert]);
    expect(await looseNames()).toEqual([]);
  });

  test('a receipt is named, and its capture keeps its notes and is altered', async () => {
    await restart(() => {
      overwrite(recordPath(culvert, 'receipt'), 0, 10, 90);
      removeDatabases();
    });

    await others(culvert);
    expect(faults()).toEqual(['The receipt of “Culvert” is damaged.']);
    expect(await recordOf(archive, culvert)).toMatchObject({
      notes: before.records[0].notes,
      capture: { integrity: 'altered' },
    });
    expect(await verifyCapture(archive, culvert)).toBe('altered');
  });

  test('a page whose receipt is gone is a loose file, until the receipt is back', async () => {
    const [path, receipt] = [
      recordPath(culvert, 'receipt'),
      readFileSync(recordPath(culvert, 'receipt')),
    ];
    await restart(() => rmSync(path));

    await others(culvert);
    expect(faults()).toEqual(['The receipt of “Culvert” is gone.']);
    expect(await idsFound(archive)).toEqual([weir, ford]);
    expect(await looseNames()).toEqual([expect.stringContaining('.details-'), `${culvert}.html`]);

    await restart(() => writeFileSync(path, receipt));
    expect(await everythingShown(archive)).toEqual(before);
  });
});

test('a page that the app does not know is left alone, until the user exports and deletes it', async () => {
  const stray = pagePath('b'.repeat(21));
  await restart(() => writeFileSync(stray, 'Unknown'));
  await verifyAll(archive, NEVER, () => {});
  const [file, ...more] = await listLooseFiles(archive);
  expect([file.byteCount, more, await idsFound(archive)]).toEqual([7, [], [culvert, weir, ford]]);

  await exportLooseFile(archive, file);
  expect(filesHolding('Unknown')).toHaveLength(2);
  await deleteLooseFile(archive, file);
  expect(filesHolding('Unknown')).toEqual([]);
});

test('a library from a newer version is reported each time, and no file changes', async () => {
  inspect(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  const [files, database] = [filesOnPhone(), readFileSync(databasePath())];
  const message = 'It was saved by a newer version of the app. Update the app to open it.';

  expect([await failureOf(relaunch()), await failureOf(relaunch())]).toEqual([message, message]);
  expect(filesOnPhone()).toEqual(files);
  expect(readFileSync(databasePath()).equals(database)).toBe(true);
});

test('a commit to the catalogue reaches the disk on iOS', async () => {
  const [catalogue] = phone.openDatabases;
  const setting = (name) => catalogue.prepare(`PRAGMA ${name}`).get()[name];
  expect(['fullfsync', 'synchronous'].map(setting)).toEqual([1, 2]);
});

test('a launch removes its old exports, and nothing else that lies beside them', async () => {
  const exports = (name) => documentsPath('../cache/exports', name);
  const names = ['a'.repeat(21), 'mine'];
  await restart(() => names.forEach((name) => mkdirSync(exports(name), { recursive: true })));
  expect(names.map(exports).map(existsSync)).toEqual([false, true]);
});
