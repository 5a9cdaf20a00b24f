import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { Cancelled } from '../../../support/pacing';
import {
  cachedFiles,
  EVERYTHING,
  makePackage,
  onDisk,
  startPackage,
} from '../../../test-utils/exports';
import { inspect } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, closeDatabases, withPhoneAndServer } from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openArchive } from '../../storage/openArchive';
import { exportBibliography } from '../exportBibliography';
import { exportCapture } from '../exportCapture';
import { discardExport, shareExport } from '../exportFolders';
import { exportPackage, planPackage } from '../exportPackage';

const server = withPhoneAndServer();
const LARGE = `<!--${'x'.repeat(1_500_000)}-->`;

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

async function captureMany(count, body = () => '') {
  const ids = [];
  for (let n = 0; n < count; n++) {
    ids.push(await capture(archive, server.serve(`/${n}`, article(`Page ${n}`, body(n)))));
  }
  return ids;
}

describe('what is exported', () => {
  test('is every match of a listing, in its order, past the first page of rows', async () => {
    await captureMany(110, (n) => (n % 20 === 0 ? '' : '<p>heron</p>'));
    const scope = { listing: { sort: 'newest', search: 'heron' } };
    const titles = [...Array(110).keys()].filter((n) => n % 20).map((n) => `Page ${n}`);
    titles.reverse();

    const progress = [];
    const made = await makePackage(archive, scope, {}, { onProgress: (n) => progress.push(n) });
    expect(made.report.index.map((row) => row[1].split('https')[0])).toEqual(titles);
    expect(made.text('104/text.txt')).toContain('heron');
    expect(made.json('104/receipt.json').requestedUrl).toBe('https://pages.test/1');
    expect(progress).toEqual(titles.map((_, index) => index + 1));

    const [file] = (await exportBibliography(archive, scope, 'csl-json')).files;
    expect(basename(file.path)).toMatch(/^references-\d{8}-\d{6}\.json$/);
    expect(JSON.parse(readFileSync(onDisk(file))).map(({ title }) => title)).toEqual(titles);
  });

  test('includes the whole of a long text', async () => {
    const lines = [...Array(30_000).keys()].map((n) => `Line ${n} 😀`);
    await capture(archive, server.serve('/long', `<meta charset=utf-8><p>${lines.join('<p>')}`));
    const text = (await makePackage(archive)).text('text.txt');
    expect(text.split(/\n+/).filter(Boolean).join()).toBe(lines.join());
  });

  test('is refused when nothing matches', async () => {
    await expect(planPackage(archive, EVERYTHING)).rejects.toThrow(/nothing to export/);
    await expect(exportBibliography(archive, EVERYTHING, 'ris')).rejects.toThrow(/nothing to/);
  });
});

describe('the limits refuse a package before any file is touched', () => {
  async function expectRefusal(message) {
    const steps = new Set();
    phone.beforeStep = (step) => steps.add(step);
    await expect(startPackage(archive, EVERYTHING)).rejects.toThrow(message);
    expect([...steps]).toEqual(['sql']);
  }

  test('past 5,000 captures', async () => {
    await captureMany(1);
    const columns = inspect(
      "SELECT name FROM pragma_table_info('captures') WHERE name NOT IN ('seq', 'id')"
    ).map(({ name }) => name);
    const addRows = (count) =>
      inspect(`INSERT INTO captures (id, ${columns})
        WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
        SELECT '${count}-' || i, ${columns} FROM n, captures WHERE seq = 1`);
    addRows(4999);
    expect((await planPackage(archive, EVERYTHING)).length).toBe(5000);
    addRows(1);
    await expectRefusal(/at most 5,000 captures\. Narrow the list/);
  });

  test('past 2 GB', async () => {
    await captureMany(2);
    inspect(`UPDATE captures SET byte_count = ${2 ** 30 - 2 ** 20}`);
    expect(await planPackage(archive, EVERYTHING)).toHaveLength(2);
    inspect(`UPDATE captures SET text_byte_count = ${2 ** 20}`);
    await expectRefusal(/at most 2 GB\. Narrow the list/);
  });
});

describe('no file is left', () => {
  test.each([0, 1, 3])('by Cancel after %i of 3 captures', async (done) => {
    await captureMany(3, () => LARGE);
    const cancel = new AbortController();
    const progress = [];
    const onProgress = (n) => progress.push(n) === done && cancel.abort();
    if (done === 0) cancel.abort();
    await expect(
      startPackage(archive, EVERYTHING, {}, { signal: cancel.signal, onProgress })
    ).rejects.toThrow(Cancelled);
    expect(progress).toHaveLength(done);
    expect(cachedFiles()).toEqual([]);
  });

  test('by Cancel during the last write', async () => {
    await captureMany(1);
    const cancel = new AbortController();
    phone.beforeStep = (step) => step === 'write' && cancel.abort();
    const { signal } = cancel;
    await expect(startPackage(archive, EVERYTHING, {}, { signal })).rejects.toThrow(Cancelled);
    expect(cachedFiles()).toEqual([]);
  });

  test.each([
    ['a package', () => startPackage(archive, EVERYTHING)],
    ['Export both', (id) => exportCapture(archive, id, 'both', true)],
    ['a bibliography', (id) => exportBibliography(archive, { id }, 'ris')],
  ])('by a disk that fills at any write of %s', async (_, start) => {
    const [id] = await captureMany(2, () => LARGE);
    const isWrite = (step) => step === 'write' || step === 'create';
    let writes = 0;
    phone.beforeStep = (step) => isWrite(step) && writes++;
    await discardExport(archive, await start(id));
    expect(writes).toBeGreaterThan(1);

    phone.freeBytes = 0;
    for (let failing = 0; failing < writes; failing++) {
      let seen = 0;
      phone.beforeStep = (step) => {
        if (isWrite(step) && seen++ === failing) throw new Error('Unable to write');
      };
      await expect(start(id)).rejects.toThrow('Not enough storage to make this export.');
      expect(cachedFiles()).toEqual([]);
    }
  });

  test.each([0, 11])('by deleting capture %i of 12 while they are packed', async (index) => {
    const ids = await captureMany(12);
    let deleting;
    const onProgress = () => (deleting ??= deleteCaptures(archive, [ids[index]]));
    await expect(startPackage(archive, EVERYTHING, {}, { onProgress })).rejects.toThrow(/deleted/);
    await deleting;
    expect(cachedFiles()).toEqual([]);
  });

  test('by a capture that is deleted after the preview', async () => {
    const [id] = await captureMany(2);
    const planned = await planPackage(archive, EVERYTHING);
    await deleteCaptures(archive, [id]);
    const options = { notes: false, tags: false, collectedBy: '' };
    await expect(exportPackage(archive, planned, options, UNWATCHED)).rejects.toThrow(/deleted/);
    await expect(exportCapture(archive, id, 'both', true)).rejects.toThrow(/deleted/);
    expect(cachedFiles()).toEqual([]);
  });
});

describe('shared files', () => {
  test('go when a capture in them is deleted, and others stay', async () => {
    const [gone, kept] = await captureMany(2);
    await startPackage(archive, EVERYTHING);
    await exportBibliography(archive, EVERYTHING, 'biblatex');
    await exportCapture(archive, gone, 'both', true);
    const other = await exportCapture(archive, kept, 'html', true);
    await deleteCaptures(archive, [gone]);
    expect(cachedFiles()).toEqual(other.files.map(onDisk));
  });

  test('outlive the share sheet, and go at the next launch', async () => {
    await captureMany(1);
    const prepared = await startPackage(archive, EVERYTHING);
    await shareExport(prepared);
    expect(phone.shareSheets).toEqual([cachedFiles()]);
    closeDatabases();
    await openArchive();
    expect(cachedFiles()).toEqual([]);
  });
});
