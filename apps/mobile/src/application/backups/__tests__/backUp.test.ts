import {
  appendFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
} from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import * as backupFormat from '../../../domain/formats/backup';
import { cachedFiles, changeOneByte, run, schemaErrors, unpack } from '../../../test-utils/exports';
import {
  allDetails,
  backUp,
  check,
  everything,
  filesOf,
  fixture,
  importZip,
  newPhone,
  NOTHING,
} from '../../../test-utils/imports';
import { describeWith, seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import { addTag, removeTag, saveCitation, saveNotes } from '../../annotations/annotate';
import { loadRecord } from '../../library/loadRecords';
import { editDetails } from '../../storage/editDetails';
import { verifyCapture } from '../../verify/verify';
import { saveBackup, shareBackup } from '../backUp';
import { loadBackupStatus } from '../backupStatus';

const server = withPhoneAndServer();

let archive;
beforeEach(async () => {
  archive = await newPhone();
});
afterEach(() => jest.restoreAllMocks());

const captureTitled = (title) => capture(archive, server.serve(`/${title}`, article(title)));

const SPOIL = { intact: () => {}, altered: (path) => appendFileSync(path, '!'), missing: rmSync };
const text = fc.string({ unit: 'grapheme', maxLength: 30 });
const anyCapture = fc.record({
  response: fc.constantFrom(
    [article('Marée', '<a href="/b">Next</a><p hidden>Unseen')],
    ['%PDF-1.7\n', { 'Content-Type': 'application/pdf' }],
    ['<h1>Gone</h1>', {}, 410],
    ['']
  ),
  state: fc.constantFrom(...Object.keys(SPOIL)),
  notes: text,
  tags: fc.subarray(['law', 'Straße', '<b>', 'водное право']),
  citedTitle: fc.option(text),
  quoted: fc.option(text),
  cautionDismissed: fc.boolean(),
});

async function build(wanted, index) {
  const { response, state, notes, tags, citedTitle, quoted, cautionDismissed } = wanted;
  const id = await capture(archive, server.serve(`/${index}`, ...response));
  await saveNotes(archive, id, notes);
  for (const tag of [...tags, 'Unused']) await addTag(archive, [id], tag);
  await removeTag(archive, id, 'Unused');
  const { citation } = await loadRecord(archive, id);
  if (citedTitle !== null) await saveCitation(archive, id, { ...citation, title: citedTitle });
  const quotation = { id, text: 'river', before: '', after: '', comment: quoted, savedAt: 5 };
  const quotations = quoted === null ? [] : [quotation];
  await editDetails(archive, [id], (details) => ({ ...details, quotations, cautionDismissed }));
  SPOIL[state](pagePath(id));
  await verifyCapture(archive, id);
}

/** A faulty page has no CRC after a restore, since none can be worked out. */
function asRestored({ captures, tags }) {
  const restored = Object.entries(captures).map(([fingerprint, details]) => {
    const events = [...details.events, { kind: 'restored', at: expect.any(Number) }];
    const crc32 = details.integrity === 'intact' ? details.crc32 : null;
    return [fingerprint, { ...details, events, crc32 }];
  });
  return { captures: Object.fromEntries(restored), tags };
}

test('fuzz: any library comes back the same, from parts in any order, twice, and after edits', async () => {
  const { splitIntoParts } = backupFormat;
  const library = fc.array(anyCapture, { minLength: 1, maxLength: 4 });
  const roundTrip = fc.asyncProperty(library, fc.nat(3), fc.boolean(), async (all, cut, turn) => {
    archive = await newPhone(archive);
    for (const [index, wanted] of all.entries()) await build(wanted, index);
    const original = await everything(archive);
    jest
      .spyOn(backupFormat, 'splitIntoParts')
      .mockImplementation((list) => [list.slice(0, cut), list.slice(cut)].flatMap(splitIntoParts));
    const parts = await backUp(archive);
    expect(parts).toHaveLength(cut > 0 && cut < all.length ? 2 : 1);
    const restore = async () => {
      for (const part of turn ? parts.toReversed() : parts) await importZip(archive, part);
      return everything(archive);
    };

    archive = await newPhone(archive);
    const restored = await restore();
    expect(restored).toEqual(asRestored(original));
    expect(await restore()).toEqual(restored);

    const [{ id, fingerprint, notes, tags }] = await allDetails(archive);
    const citation = { ...(await loadRecord(archive, id)).citation, title: 'Mine' };
    await editDetails(archive, [id], (d) => ({ ...d, notes: 'Later', tags: ['later'], citation }));
    const joined = (await restore()).captures[fingerprint];
    expect(joined).toMatchObject({ notes: notes ? `Later\n\n${notes}` : 'Later', citation });
    expect(joined.tags.toSorted()).toEqual([...tags, 'later'].sort());
  });
  await fc.assert(roundTrip, { ...seeded(12), endOnFailure: true });
});

test('a part holds at most 10,000 captures, and stays under 2 GB', () => {
  const sizes = (count, byteCount) =>
    backupFormat.splitIntoParts(Array(count).fill({ byteCount })).map((part) => part.length);
  expect(sizes(20_001, 10)).toEqual([10_000, 10_000, 1]);
  expect(sizes(100, 25 * 1024 * 1024)).toEqual([72, 28]);
});

test('the backup that 0.2.0 made restores', async () => {
  expect((await importZip(archive, fixture('backup-0.2.0.zip'))).tally).toEqual({
    ...NOTHING,
    add: 4,
  });
  const all = await allDetails(archive);
  expect(all.map(({ title, integrity }) => [title, integrity])).toEqual([
    ['Weirs', 'intact'],
    ['Ferries', 'altered'],
    ['Tolls', 'missing'],
    ['chart.pdf', 'intact'],
  ]);
  expect(all[0]).toMatchObject({
    notes: 'Überprüfen.',
    tags: ['Rivers'],
    citation: { title: 'On weirs' },
  });
  const { captures } = await everything(archive);
  expect(captures[all[2].fingerprint].content.blocks[0].text).toMatch(/^The river rose/);
});

describeWith(['unzip', '7zz', 'bagit.py'], 'in other programs', () => {
  test('a backup is a sound ZIP and bag, whose JSON keeps to its contracts', async () => {
    await captureTitled('Tides');
    changeOneByte(pagePath(await captureTitled('Weirs')));
    const files = filesOf((await backUp(archive))[0]);
    const [[zip]] = phone.shareSheets;
    expect(run('unzip', ['-tq', zip])).toMatchObject({ status: 0, stderr: '' });
    expect(run('7zz', ['t', zip])).toMatchObject({ status: 0, stderr: '' });
    expect(run('bagit.py', ['--validate', unpack(zip)]).status).toBe(0);
    const paths = [...files.keys()].filter((path) => path.endsWith('.json'));
    expect(paths.filter((path) => path.endsWith('text.json'))).toEqual(['data/002/text.json']);
    for (const path of paths) {
      expect(schemaErrors(/(\w+)\.json$/.exec(path)[1], JSON.parse(files.get(path)))).toEqual([]);
    }
  });
});

describe('saving to a folder', () => {
  let folder;
  beforeEach(async () => {
    await captureTitled('Tides');
    await archive.catchUp();
    folder = join(phone.root, 'card');
    mkdirSync(folder);
    phone.pickedFolder = `content://provider${encodeURI(folder)}`;
  });

  test('makes no second copy, and is recorded', async () => {
    const { fileNames } = await saveBackup(archive, UNWATCHED);
    expect(fileNames).toEqual([expect.stringMatching(/^backup-\d{8}-\d{6}\.zip$/)]);
    expect((await check(archive, readFileSync(join(folder, fileNames[0])))).faults).toEqual([]);
    expect(cachedFiles()).toEqual([]);
    expect(await loadBackupStatus(archive)).toMatchObject({ changedCount: 0 });
  });

  test("reads back through a cloud provider's pipe", async () => {
    phone.pickedFolder = `content://pipe${encodeURI(folder)}`;
    const { fileNames } = await saveBackup(archive, UNWATCHED);
    expect([readdirSync(folder), cachedFiles()]).toEqual([fileNames, []]);
  });

  test('does nothing if the user picks no folder', async () => {
    phone.pickedFolder = undefined;
    expect(await saveBackup(archive, UNWATCHED)).toBeNull();
    expect((await loadBackupStatus(archive)).lastBackupAt).toBeNull();
  });

  test.each([
    ['Cancel', 'write', (_, controller) => controller.abort(), /Cancelled/],
    [
      'a full card',
      'write',
      () => {
        throw new Error('ENOSPC');
      },
      /Not enough storage to make this backup/,
    ],
    [
      'a card that changes what it is given',
      'read',
      (path) => changeOneByte(path, 0.1),
      /did not read back/,
    ],
    ['a card that loses the end', 'read', (path) => truncateSync(path, 900), /did not read back/],
  ])('leaves no file and no record after %s', async (_, when, fault, message) => {
    const controller = new AbortController();
    phone.beforeStep = (step, path) => {
      if (step !== when || !path.startsWith(folder)) return;
      phone.beforeStep = () => {};
      fault(path, controller);
    };
    const controls = { ...UNWATCHED, signal: controller.signal };
    await expect(saveBackup(archive, controls)).rejects.toThrow(message);
    expect(readdirSync(folder)).toEqual([]);
    expect((await loadBackupStatus(archive)).lastBackupAt).toBeNull();
  });
});

test('a page that cannot be read is named, and the rest is backed up', async () => {
  const id = await captureTitled('Tides');
  await captureTitled('Weirs');
  rmSync(pagePath(id));
  mkdirSync(pagePath(id));
  expect((await shareBackup(archive, UNWATCHED, async () => true)).findings).toEqual([
    { id, title: 'Tides', faults: ['Its page could not be read, and is left out.'] },
  ]);
  const { captures } = await check(archive, readFileSync(phone.shareSheets[0][0]));
  expect(captures.map(({ integrity }) => integrity)).toEqual(['missing', 'intact']);
});

test('a note that imports have made enormous is named, and does not stop the backup', async () => {
  const id = await captureTitled('Tides');
  await editDetails(archive, [id], (details) => ({
    ...details,
    notes: '\u0001'.repeat(1_500_000),
  }));
  expect((await shareBackup(archive, UNWATCHED, async () => true)).findings).toEqual([
    { id, title: 'Tides', faults: [expect.stringMatching(/^Its notes.* are too long/)] },
  ]);
  expect((await check(archive, readFileSync(phone.shareSheets[0][0]))).captures).toHaveLength(1);
});
