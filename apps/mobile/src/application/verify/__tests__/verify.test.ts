import { appendFileSync, mkdirSync, promises, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { allCaptures, relaunch } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, pagePath, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { deleteCapture } from '../../library/deleteCaptures';
import { openArchive } from '../../storage/openArchive';
import { openCapture, verifyAll, verifyCapture } from '../verify';

const server = withPhoneAndServer();
const PAGE = article('Ford');

let archive, id, url;
beforeEach(async () => {
  archive = await openArchive();
  url = server.serve('/ford', PAGE);
  id = await capture(archive, url);
});
afterEach(() => jest.restoreAllMocks());

const record = async () => (await archive.store.dossiers.load([id]))[0];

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
  expect(await record()).toEqual(original);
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

test('a capture opened between its commit and its rename is not taken for missing', async () => {
  const { promise: opened, resolve } = Promise.withResolvers();
  const move = jest.spyOn(promises, 'rename');
  move.mockImplementationOnce(async (from, to) => {
    const [, newest] = await allCaptures(archive);
    resolve(Promise.all([openCapture(archive, newest.id), verifyCapture(archive, newest.id)]));
    await allCaptures(archive);
    await move(from, to);
  });
  await capture(archive, url);

  expect(await opened).toMatchObject([{ integrity: 'intact' }, 'intact']);
});

test('a deleted capture cannot be opened or verified', async () => {
  await deleteCapture(archive, id);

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

    const tally = await verifyAll(archive, new AbortController().signal, (p) => progress.push(p));
    expect(tally).toEqual({ intact: 36, altered: 2, missing: 1, unreadable: 1 });
    expect(progress[0]).toEqual({ done: 0, total: 40 });
    const faulty = (await allCaptures(archive)).filter((row) => row.integrity !== 'intact');
    expect(faulty.map((row) => row.id)).toEqual([ids[5], ids[31], ids[39]]);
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
