import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Platform } from 'react-native';

import { phone } from './phone/state';
import { closeDatabases, documentsPath, filesUnder, sha256Of } from './testPhone';
import { listCaptures } from '../application/library/browse';
import { loadRecord } from '../application/library/loadRecords';
import { readLinks } from '../application/library/readLinks';
import { readBlocks } from '../application/library/readText';
import { openArchive } from '../application/storage/openArchive';
import { plainText } from '../domain/extraction/blocks';
import { readDetails } from '../domain/formats/details';

export const databasePath = (name = 'catalogue.db') => documentsPath('SQLite', name);

/** Runs the tests in `body` once as an iPhone and once as an Android phone. */
export function onBothPlatforms(body) {
  describe.each(['ios', 'android'])('on %s', (os) => {
    const usual = Platform.OS;
    beforeEach(() => void (Platform.OS = os));
    afterEach(() => void (Platform.OS = usual));
    body(os);
  });
}

/** Closes the app and opens it again, on storage that works. */
export function relaunch() {
  phone.beforeStep = () => {};
  closeDatabases();
  return openArchive();
}

/** Asks the database directly, on a connection of the test's own. */
export function inspectIn(name, sql, ...params) {
  const database = new DatabaseSync(databasePath(name));
  try {
    return Array.from(database.prepare(sql).all(...params), (row) => ({ ...row }));
  } finally {
    database.close();
  }
}

export const inspect = (sql, ...params) => inspectIn('catalogue.db', sql, ...params);

/** The hash of every file but the databases and the reserve, by its path on the phone. */
export const filesOnPhone = () =>
  Object.fromEntries(
    filesUnder(phone.root)
      .filter((path) => !/\/documents\/(SQLite\/|reserve$)/.test(path))
      .map((path) => [relative(phone.root, path), sha256Of(readFileSync(path))])
  );

/** The files on the phone, the database's included, in which a text occurs. */
export const filesHolding = (text) =>
  filesUnder(phone.root)
    .filter((path) => readFileSync(path).includes(text))
    .map((path) => relative(phone.root, path));

async function everyRow(readPage) {
  const all = [];
  for (let next; next !== null;) {
    const page = await readPage(next);
    all.push(...page.rows);
    next = page.next;
  }
  return all;
}

export const allCaptures = (archive, search) =>
  everyRow((after) => listCaptures(archive, { sort: 'oldest', search }, after));
export const idsFound = async (archive, search) =>
  (await allCaptures(archive, search)).map((row) => row.id);
export const allLinks = (archive, id, filter) =>
  everyRow((start) => readLinks(archive, id, filter, start));
export const allBlocks = (archive, id, view = 'whole') =>
  everyRow((cursor) => readBlocks(archive, id, view, cursor));
export const allText = async (archive, id) => [...plainText(await allBlocks(archive, id))].join('');

export async function expectNothingStored(archive) {
  expect(await allCaptures(archive)).toEqual([]);
  expect(filesOnPhone()).toEqual({});
}

/** The message with which a use case fails, or null if it does not. */
export const failureOf = (work) =>
  work.then(
    () => null,
    (error) => error.message
  );

export const allRecords = async (archive) =>
  Promise.all((await idsFound(archive)).map((id) => loadRecord(archive, id)));
export const receiptText = ({ receipt }) => Buffer.from(receipt.bytes).toString();

/** A capture's details as its file has them. It must have just one such file. */
export function filedDetails(id) {
  const paths = filesUnder(documentsPath('records')).filter((path) =>
    path.includes(`${id}.details-`)
  );
  expect(paths).toHaveLength(1);
  return readDetails(readFileSync(paths[0]));
}

/** Lets the background finish, checks the databases and files against each other, and gives the captures. */
export async function expectConsistent(archive) {
  await archive.catchUp();
  for (const name of ['catalogue.db', 'content.db']) {
    expect(inspectIn(name, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  }
  expect(inspect('PRAGMA foreign_key_check')).toEqual([]);
  const captures = await allCaptures(archive);
  const ids = captures.map((row) => row.id);
  const withText = await archive.withStore(async ({ content }) => [...content.versions().keys()]);
  expect(withText.sort()).toEqual([...ids].sort());

  const found = filesOnPhone();
  const isOwned = (path) =>
    ids.some((id) => /^documents\/(captures|records)\//.test(path) && path.includes(`/${id}.`));
  expect(Object.keys(found).filter((path) => !isOwned(path))).toEqual([]);
  for (const { details } of await archive.withStore(({ catalogue }) => catalogue.load(ids))) {
    const filed = filedDetails(details.id);
    expect({ ...filed, tags: filed.tags.length }).toEqual({
      ...details,
      tags: details.tags.length,
    });
    expect(found[`documents/records/${details.id}.receipt.json`]).toBe(details.fingerprint);
  }
  return captures.map((row) => ({
    ...row,
    hasFile: found[`documents/captures/${row.id}.html`] === row.sha256,
  }));
}
