import { appendFileSync, readFileSync, rmSync } from 'node:fs';

import { fingerprintMessage } from '../../../domain/formats/fingerprintMessage';
import { makePackage } from '../../../test-utils/exports';
import {
  allDetails,
  backUp,
  check,
  editJson,
  everyFile,
  everything,
  filesOf,
  fixture,
  importZip,
  newPhone,
  NOTHING,
  pathEnding,
  reseal,
  zipOf,
} from '../../../test-utils/imports';
import { idsFound } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import {
  capture,
  documentsPath,
  filesUnder,
  pagePath,
  receiptPath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { loadRecord } from '../../library/loadRecords';
import { verifyCapture } from '../../verify/verify';

const server = withPhoneAndServer();

let archive;
beforeEach(async () => {
  archive = await newPhone();
});

const captureTitled = (title) => capture(archive, server.serve(`/${title}`, article(title)));
const packageOf = async () => readFileSync((await makePackage(archive)).zip);
const kindsOf = ({ events }) => events.map(({ kind }) => kind);

describe('a package', () => {
  test('of 0.1.0 comes in as received, with true states, notes, tags and text', async () => {
    const zip = fixture('package-0.1.0.zip');
    expect(await importZip(archive, zip)).toEqual({ tally: { ...NOTHING, add: 5 }, stopped: null });
    const all = await allDetails(archive);
    expect(all.map(({ title, integrity }) => [title, integrity])).toEqual([
      ['Weirs of the Łódź plain', 'intact'],
      ['Ferry timetable', 'altered'],
      ['Bridge tolls', 'missing'],
      ['Lock keepers', 'intact'],
      ['Marée – “haute”', 'intact'],
    ]);
    expect(all[0]).toMatchObject({
      fingerprint: '6b02726b604eefc5197ae3691726c2266da3d0a9b4c6b14bd02c217a1576e915',
      notes: 'Quote in draft ch2.\nÜberprüfen.',
      tags: ['Rivers', 'водное право'],
      receivedAt: expect.any(Number),
      events: [{ kind: 'received' }],
    });
    expect(all[0].checks.map(({ bySender }) => bySender)).toEqual([true, undefined]);
    const words = filesOf(zip).get('data/003/text.txt').toString().split('\n')[0];
    expect(await idsFound(archive, `"${words}"`)).toContain(all[2].id);

    const before = await everything(archive);
    expect((await importZip(archive, zip)).tally).toEqual({ ...NOTHING, skip: 5 });
    expect(await everything(archive)).toEqual(before);
    expect(server.requests).toEqual([]);
  });

  test('is marked as received in every later report, also after a backup', async () => {
    await captureTitled('Tides');
    const zip = await packageOf();
    archive = await newPhone(archive);
    await importZip(archive, zip);
    const [backup] = await backUp(archive);
    archive = await newPhone(archive);
    await importZip(archive, backup);

    const [{ id }] = await allDetails(archive);
    expect(fingerprintMessage(await loadRecord(archive, id))).toMatch(/^Received: \d{4}-/m);
    const { report } = await makePackage(archive);
    expect(report.text('verdict')).toMatch(/Received, capture 001\..*did not see the server/);
    expect(report.index[0][3]).toBe('IntactReceived');
    expect(report.facts()).toMatchObject({
      Captured: expect.stringContaining("by the sender's clock"),
      'Other events': expect.stringMatching(/Received\..*Restored\./),
      'Earlier checks': expect.stringMatching(/^[^,]*Intact, as claimed by the sender[^,]*Intact$/),
    });
  });

  test('that is imported twice at once comes in once', async () => {
    const zip = fixture('package-0.1.0.zip');
    await Promise.all([importZip(archive, zip), importZip(archive, zip)]);
    expect(await allDetails(archive)).toHaveLength(5);
  });

  test("does not make the user's own capture a received one", async () => {
    await captureTitled('Tides');
    await importZip(archive, await packageOf());
    expect(await allDetails(archive)).toMatchObject([{ receivedAt: null, events: [] }]);
  });

  test("cannot give an intact page a title or text that is not the page's", async () => {
    await captureTitled('Tides');
    const files = filesOf(await packageOf());
    editJson(files, pathEnding(files, /provenance/), () => ({
      title: 'Planted',
      tags: ['<b>x</b>', 'x'.repeat(41), "'; DROP TABLE tags"],
      notes: '<script>\0</script>',
    }));
    files.set('data/001/text.txt', Buffer.from('Planted '.repeat(500)));
    archive = await newPhone(archive);
    await importZip(archive, zipOf(reseal(files)));
    const [details] = await allDetails(archive);
    expect(details).toMatchObject({ title: 'Tides', notes: '<script>\ufffd</script>' });
    expect(details.tags.toSorted()).toEqual(["'; DROP TABLE tags", '<b>x</b>']);
    expect(await idsFound(archive, 'planted')).toEqual([]);
  });

  test('never overwrites another capture that has its id', async () => {
    const id = await captureTitled('Tides');
    const files = filesOf(await packageOf());
    editJson(files, 'data/001/receipt.json', () => ({ acceptedWarnings: ['Another capture'] }));
    const zip = zipOf(reseal(files, { recorded: true }));
    const [own] = await allDetails(archive);
    await importZip(archive, zip);
    const [first, second] = await allDetails(archive);
    expect(first).toEqual(own);
    expect(second.id).not.toBe(id);
    expect(await verifyCapture(archive, second.id)).toBe('intact');
    expect((await importZip(archive, zip)).tally).toEqual({ ...NOTHING, skip: 1 });
  });
});

describe('a capture that is already here', () => {
  test.each([
    ['altered page', (id) => appendFileSync(pagePath(id), 'Graffiti'), 1],
    ['missing page', (id) => rmSync(pagePath(id)), 0],
    ['altered receipt', (id) => appendFileSync(receiptPath(id), 'Graffiti'), 1],
  ])('has its %s repaired, though no check had found it', async (_, spoil, looseCount) => {
    const id = await captureTitled('Tides');
    const [zip] = await backUp(archive);
    spoil(id);
    expect((await importZip(archive, zip)).tally).toEqual({ ...NOTHING, repair: 1 });
    expect(kindsOf((await allDetails(archive))[0])).toEqual(['repaired']);
    expect(await verifyCapture(archive, id)).toBe('intact');
    const loose = filesUnder(documentsPath('loose')).map((path) => readFileSync(path, 'utf8'));
    expect(loose).toEqual(Array(looseCount).fill(expect.stringMatching(/Graffiti$/)));
  });

  test('is not harmed by an altered copy', async () => {
    await captureTitled('Tides');
    const files = filesOf((await backUp(archive))[0]);
    files.set(pathEnding(files, /\.html$/), Buffer.from('Forged'));
    const before = await everything(archive);
    await importZip(archive, zipOf(reseal(files)));
    expect(await everything(archive)).toEqual(before);
  });

  test('keeps both notes, even past the limit, and all tags', async () => {
    const id = await captureTitled('Tides');
    await saveNotes(archive, id, 'a'.repeat(20_000));
    await addTag(archive, [id], 'Old');
    const [zip] = await backUp(archive);
    await saveNotes(archive, id, 'New');
    await addTag(archive, [id], 'New');
    expect((await importZip(archive, zip)).tally).toEqual({ ...NOTHING, join: 1 });
    expect(await allDetails(archive)).toMatchObject([
      { notes: `New\n\n${'a'.repeat(20_000)}`, tags: ['New', 'Old'] },
    ]);
  });
});

describe('a forged backup', () => {
  async function restoreForged(edit, spoil = () => {}) {
    const files = filesOf((await backUp(archive))[0]);
    editJson(files, 'data/001/details.json', edit);
    spoil(files);
    archive = await newPhone(archive);
    await importZip(archive, zipOf(reseal(files)));
    return (await allDetails(archive))[0];
  }

  test('cannot call an altered page intact, or date a check ahead', async () => {
    await captureTitled('Tides');
    const details = await restoreForged(
      ({ checks }) => ({ checks: [{ ...checks[0], verifiedAt: Date.parse('2100-01-01') }] }),
      (files) => files.set(pathEnding(files, /\.html$/), Buffer.from('Forged'))
    );
    expect(details.integrity).toBe('altered');
    expect(details.checks).toMatchObject([{ bySender: true }, { result: 'altered' }]);
    expect(kindsOf(details)).toEqual(['restored']);
    expect((await makePackage(archive)).report.text('verdict')).toMatch(/Restored, capture 001/);
  });

  test('cannot spoil later ZIPs with a wrong CRC', async () => {
    await captureTitled('Tides');
    const [{ crc32 }] = await allDetails(archive);
    expect((await restoreForged(() => ({ crc32: 1 }))).crc32).toBe(crc32);
  });

  test('with unreadable details gives a received capture, and does not stop the rest', async () => {
    await captureTitled('Tides');
    await captureTitled('Weirs');
    await restoreForged(() => ({ id: '../../escape' }));
    expect((await allDetails(archive)).map((d) => [d.title, ...kindsOf(d)])).toEqual([
      ['Tides', 'received'],
      ['Weirs', 'restored'],
    ]);
  });
});

describe('an import that cannot finish', () => {
  /** A package of 70 captures, which is more than are stored at once. */
  async function largePackage() {
    await captureTitled('Tides');
    const files = filesOf(await packageOf());
    const first = [...files].filter(([path]) => path.startsWith('data/001/'));
    for (let n = 100; n < 169; n++) {
      for (const [path, bytes] of first) files.set(path.replace('001', n), bytes);
      editJson(files, `data/${n}/receipt.json`, () => ({ captureId: `${n}`.repeat(7) }));
    }
    archive = await newPhone(archive);
    return zipOf(reseal(files, { recorded: true }));
  }

  test('is refused at once if the space is plainly too small', async () => {
    await archive.catchUp();
    const before = everyFile();
    phone.freeBytes = 10_000;
    await expect(importZip(archive, fixture('package-0.1.0.zip'))).rejects.toThrow(
      /^Not enough storage to import this file\. It needs about \d/
    );
    expect(everyFile()).toEqual(before);
  });

  test.each([
    ['Cancel', (controller) => controller.abort(), /cancelled/],
    [
      'a full disk',
      () =>
        (phone.beforeStep = (step, path) => {
          if (step === 'write' && path.endsWith('receipt.json')) throw new Error('ENOSPC');
        }),
      /^Not enough storage/,
    ],
  ])('after %s, says how far it came, and finishes when run again', async (_, stop, message) => {
    const zip = await largePackage();
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => stop(controller) };
    expect(await importZip(archive, zip, controls)).toEqual({
      tally: { ...NOTHING, add: 64 },
      stopped: expect.stringMatching(message),
    });
    expect(filesUnder(documentsPath('captures'))).toHaveLength(64);
    phone.beforeStep = () => {};
    expect((await importZip(archive, zip)).tally).toEqual({ ...NOTHING, add: 6, skip: 64 });
    expect((await check(archive, zip)).tally).toEqual({ ...NOTHING, skip: 70 });
  });
});
