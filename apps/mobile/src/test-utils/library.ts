import { readFileSync } from 'node:fs';
import { basename, relative } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Platform } from 'react-native';

import { phone } from './phone/state';
import { closeDatabases, documentsPath, filesUnder, sha256Of } from './testPhone';
import { listCaptures, readLinks, readText } from '../application/library/browse';
import { openArchive } from '../application/storage/openArchive';

export const databasePath = () => documentsPath('SQLite', 'archive.db');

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
export function inspect(sql, ...params) {
  const database = new DatabaseSync(databasePath());
  try {
    return Array.from(database.prepare(sql).all(...params), (row) => ({ ...row }));
  } finally {
    database.close();
  }
}

/** The hash of every file but the database's, by its path on the phone. */
export const filesOnPhone = () =>
  Object.fromEntries(
    filesUnder(phone.root)
      .filter((path) => !basename(path).startsWith('archive.db'))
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
export const allLinks = (archive, id) => everyRow((start) => readLinks(archive, id, start));
export const allText = async (archive, id) =>
  (await everyRow((start) => readText(archive, id, start))).join('');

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

/** Every `seq` that has an entry in the index or a block. */
export function capturesWithContent() {
  const database = new DatabaseSync(databasePath());
  database.exec("CREATE VIRTUAL TABLE temp.entries USING fts5vocab (main, gram_index, 'instance')");
  const sql = `SELECT doc AS seq FROM entries UNION SELECT id >> 14 FROM text_blocks
    UNION SELECT id >> 14 FROM link_blocks ORDER BY seq`;
  const rows = Array.from(database.prepare(sql).all(), (row) => ({ ...row }));
  database.close();
  return rows;
}

export function expectSoundDatabase() {
  expect(inspect('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(inspect('PRAGMA foreign_key_check')).toEqual([]);
  inspect("INSERT INTO gram_index (gram_index) VALUES ('integrity-check')");
  expect(capturesWithContent()).toEqual(inspect('SELECT seq FROM captures ORDER BY seq'));
}

/** Checks the database, its index and the files against each other, and gives the captures. */
export async function expectConsistent(archive) {
  expectSoundDatabase();
  const captures = await allCaptures(archive);
  const found = filesOnPhone();
  const pages = captures.map((row) => [`documents/${row.filePath}`, row.sha256]);
  // A row may lack its file, which the caller judges. No file may lack its row.
  expect(Object.fromEntries(pages)).toMatchObject(found);
  const dossiers = await archive.store.dossiers.load(captures.map((row) => row.id));
  expect(dossiers.map(({ receipt }) => JSON.parse(receipt.text).sha256)).toEqual(
    captures.map((row) => row.sha256)
  );
  return captures.map((row) => ({ ...row, hasFile: `documents/${row.filePath}` in found }));
}
