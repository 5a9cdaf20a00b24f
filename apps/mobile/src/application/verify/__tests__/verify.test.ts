import { appendFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { allCaptures, inspect, relaunch } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import {
  capture,
  pagePath,
  receiptPath,
  sha256Of,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { NEVER } from '../../../test-utils/unwatched';
import { addTag } from '../../annotations/annotate';
import { exportCapture } from '../../exports/exportCapture';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadRecord } from '../../library/loadRecords';
import { openCapture } from '../../library/openCapture';
import { openArchive } from '../../storage/openArchive';
import { loadStates, verifyAll, verifyCapture } from '../verify';

const server = withPhoneAndServer();
const PAGE = article('Ford');

let archive, id, url;
beforeEach(async () => {
  archive = await openArchive();
  url = server.serve('/ford', PAGE);
  id = await capture(archive, url);
});
afterEach(() => jest.restoreAllMocks());

const record = () => loadRecord(archive, id);

function makeUnreadable(which) {
  rmSync(pagePath(which));
  mkdirSync(pagePath(which));
}

test('each result sets the state and the time, is logged, and changes no fact', async () => {
  const original = await record();
  const flipped = PAGE.replace('Ford', 'Fork');
  const changes = [
    ['intact', PAGE],
    ['altered', `${PAGE}\n`],
    ['altered', flipped],
    ['altered', ''],
    ['missing', null],
    ['intact', PAGE],
  ];
  const history = [...original.history];
  for (const [result, content] of changes) {
    const verifiedAt = history.at(-1).verifiedAt + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(verifiedAt);
    if (content === null) rmSync(pagePath(id));
    else writeFileSync(pagePath(id), content);

    expect(await verifyCapture(archive, id)).toBe(result);
    history.push({ verifiedAt, result, foundSha256: content === null ? null : sha256Of(content) });
    const row = { ...original.capture, integrity: result, lastVerifiedAt: verifiedAt };
    expect(await record()).toEqual({ ...original, capture: row, history });
  }
  expect(server.requests).toHaveLength(1);
});

test('a file that cannot be read is an error, and neither missing nor altered', async () => {
  const original = await record();
  makeUnreadable(id);

  await expect(verifyCapture(archive, id)).rejects.toThrow('exists but could not be read');
  await openCapture(archive, id);
  expect(await record()).toEqual({
    ...original,
    capture: { ...original.capture, integrity: 'unreadable' },
  });
});

describe('Intact is by the receipt, not by the row', () => {
  const FORGED = article('Forged');
  const exported = async () => {
    const { files } = await exportCapture(archive, id, 'provenance', true);
    return JSON.parse(readFileSync(join(phone.root, files[0].path)));
  };

  test('a page that was changed along with its row is altered, everywhere', async () => {
    writeFileSync(pagePath(id), FORGED);
    inspect('UPDATE captures SET sha256 = ?', sha256Of(FORGED));

    expect(await exported()).toMatchObject({ integrity: 'altered', sha256: sha256Of(PAGE) });
    expect(await verifyCapture(archive, id)).toBe('altered');
    expect(await allCaptures(archive)).toMatchObject([{ sha256: sha256Of(PAGE) }]);
    expect(await record()).toMatchObject({
      discrepancies: [],
      history: [{ foundSha256: sha256Of(PAGE) }, { foundSha256: sha256Of(FORGED) }],
    });
  });

  test('and so it is with the receipt and the fingerprint in the row changed to match', async () => {
    const receipt = readFileSync(receiptPath(id), 'utf8').replace(sha256Of(PAGE), sha256Of(FORGED));
    writeFileSync(pagePath(id), FORGED);
    writeFileSync(receiptPath(id), receipt);
    inspect('UPDATE captures SET sha256 = ?, fingerprint = ?', sha256Of(FORGED), sha256Of(receipt));
    // An edit writes the details file again, which must not take the row's hashes.
    await addTag(archive, [id], 'law');

    expect(await exported()).toMatchObject({ integrity: 'altered', sha256: sha256Of(PAGE) });
    expect(await verifyCapture(archive, id)).toBe('altered');
  });

  test('a damaged receipt makes an unchanged page altered', async () => {
    appendFileSync(receiptPath(id), ' ');

    expect(await exported()).toMatchObject({ integrity: 'altered' });
    expect(await verifyCapture(archive, id)).toBe('altered');
  });

  test.each([
    ['a damaged receipt', () => appendFileSync(receiptPath(id), ' ')],
    [
      'a page that was changed along with its row',
      () => {
        writeFileSync(pagePath(id), FORGED);
        inspect('UPDATE captures SET sha256 = ?', sha256Of(FORGED));
      },
    ],
  ])('opening shows %s as altered, without counting as a verification', async (_, spoil) => {
    spoil();

    expect((await openCapture(archive, id)).integrity).toBe('altered');
    await archive.catchUp();
    expect(await record()).toMatchObject({ capture: { integrity: 'altered' }, history: [{}] });
  });

  test('a damaged row does not, and is mended', async () => {
    const { fingerprint } = await openCapture(archive, id);
    inspect("UPDATE captures SET fingerprint = 'x', sha256 = 'y'");
    await addTag(archive, [id], 'law');

    expect(await verifyCapture(archive, id)).toBe('intact');
    expect(await openCapture(archive, id)).toMatchObject({ fingerprint, sha256: sha256Of(PAGE) });
  });
});

test('opening shows an absent file as missing, without counting as a verification', async () => {
  const original = await record();
  rmSync(pagePath(id));
  archive = await relaunch();
  expect(await allCaptures(archive)).toMatchObject([{ integrity: 'intact' }]);

  const missing = { ...original.capture, integrity: 'missing' };
  expect(await openCapture(archive, id)).toEqual(missing);
  expect(await record()).toEqual({ ...original, capture: missing });
});

test('opening does not hash, so an altered file waits for Verify', async () => {
  appendFileSync(pagePath(id), ' ');
  expect((await openCapture(archive, id)).integrity).toBe('intact');
});

test('a deleted capture cannot be opened or verified', async () => {
  await deleteCaptures(archive, [id]);

  expect(await openCapture(archive, id)).toBeNull();
  await expect(verifyCapture(archive, id)).rejects.toThrow('This capture has been deleted.');
});

describe('Verify all', () => {
  let ids;
  beforeEach(async () => {
    ids = [id];
    while (ids.length < 40) ids.push(await capture(archive, url));
  });

  test('counts each result, goes on past an unreadable file, and repairs nothing', async () => {
    makeUnreadable(ids[0]);
    rmSync(pagePath(ids[5]));
    for (const index of [31, 39]) appendFileSync(pagePath(ids[index]), '!');
    const progress = [];

    const tally = await verifyAll(archive, NEVER, (p) => progress.push(p));
    expect(tally).toEqual({ intact: 36, altered: 2, missing: 1, unreadable: 1 });
    expect(progress[0]).toEqual({ done: 0, total: 40 });
    const faulty = (await allCaptures(archive)).filter((row) => row.integrity !== 'intact');
    expect(faulty.map((row) => row.id)).toEqual([ids[0], ids[5], ids[31], ids[39]]);
    expect((await loadStates(archive)).counts).toEqual(tally);
    expect(readFileSync(pagePath(ids[39]), 'utf8')).toBe(`${PAGE}!`);
  });

  test('when cancelled, gives the count of what it has recorded', async () => {
    for (const each of ids) appendFileSync(pagePath(each), '!');
    const cancel = new AbortController();
    phone.beforeStep = (step) => step === 'digest' && cancel.abort();

    const { altered } = await verifyAll(archive, cancel.signal, () => {});
    expect(altered).toBeLessThan(40);
    const rows = await allCaptures(archive);
    expect(rows.filter((row) => row.integrity === 'altered')).toHaveLength(altered);
  });
});
