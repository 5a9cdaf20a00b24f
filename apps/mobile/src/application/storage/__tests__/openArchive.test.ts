import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { FORMAT_VERSION } from '../../../db/migrate';
import {
  allLinks,
  allText,
  databasePath,
  failureOf,
  filesOnPhone,
  idsFound,
  inspect,
  relaunch,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import {
  capture,
  closeDatabases,
  documentsPath,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { exportCapture } from '../../exports/exportCapture';
import { deleteCapture } from '../../library/deleteCaptures';
import { verifyCapture } from '../../verify/verify';
import { openArchive } from '../openArchive';

const DAMAGED =
  "The archive's database is damaged. The saved pages are separate files, which this does not affect.";
const EMPTY = 'Its pages are there, but its database is empty or absent.';

const server = withPhoneAndServer();
const incoming = (id) => documentsPath('incoming', `${id}.html`);

let first, second, url;
beforeEach(async () => {
  const archive = await openArchive();
  url = server.serve('/a', article('Culvert', '<a href="/b">B</a>'));
  [first, second] = [await capture(archive, url), await capture(archive, url)];
  await saveNotes(archive, first, 'A note');
  await addTag(archive, first, 'law');
  closeDatabases();
});

function overwrite(start, end) {
  writeFileSync(databasePath(), readFileSync(databasePath()).fill(0xa5, start, end));
}

test('a launch makes no request, finishes a committed capture and removes an uncommitted one', async () => {
  const settled = filesOnPhone();
  renameSync(pagePath(second), incoming(second));
  writeFileSync(incoming('a'.repeat(21)), 'Half a page');
  // One that cannot be put in place must neither replace a stored page nor hold up the rest.
  writeFileSync(incoming(first), 'Another page');
  server.reset();

  await openArchive();
  rmSync(incoming(first));
  expect(filesOnPhone()).toEqual(settled);
  expect(server.requests).toEqual([]);
});

test('a page file that the database does not know is left alone', async () => {
  writeFileSync(pagePath('b'.repeat(21)), 'Unknown');
  const before = filesOnPhone();

  await openArchive();
  expect(filesOnPhone()).toEqual(before);
});

test.each([
  ['is not a database', () => overwrite(0), DAMAGED],
  ['has a ruined schema', () => overwrite(100, 4096), DAMAGED],
  ['has only its first page whole', () => overwrite(4096), DAMAGED],
  ['is cut short', () => truncateSync(databasePath(), 10_000), DAMAGED],
  ['has a ruined version', () => overwrite(60, 64), DAMAGED],
  ['has lost its main table', () => inspect('ALTER TABLE captures RENAME TO other'), DAMAGED],
  ['is empty', () => truncateSync(databasePath()), EMPTY],
  [
    'is from a newer version',
    () => inspect(`PRAGMA user_version = ${FORMAT_VERSION + 1}`),
    'It was saved by a newer version of the app. Update the app to open it.',
  ],
])('a database that %s is reported each time, and no file changes', async (_, spoil, message) => {
  renameSync(pagePath(second), incoming(second));
  spoil();
  const [files, database] = [filesOnPhone(), readFileSync(databasePath())];

  expect([await failureOf(relaunch()), await failureOf(relaunch())]).toEqual([message, message]);
  closeDatabases();
  expect(filesOnPhone()).toEqual(files);
  expect(readFileSync(databasePath()).equals(database)).toBe(true);
});

test('an absent database is not replaced by an empty library that hides the pages', async () => {
  rmSync(databasePath());
  const files = filesOnPhone();

  expect([await failureOf(relaunch()), await failureOf(relaunch())]).toEqual([EMPTY, EMPTY]);
  expect(filesOnPhone()).toEqual(files);
});

test('whichever page of the database is ruined, each use case works or says that it is damaged', async () => {
  const sound = readFileSync(databasePath());
  const [{ page_size: size }] = inspect('PRAGMA page_size');
  const files = filesOnPhone();
  const failures = new Set();
  for (let start = size; start < sound.length; start += size) {
    closeDatabases();
    writeFileSync(databasePath(), Buffer.from(sound).fill(0xa5, start, start + size));
    const archive = await openArchive().catch(
      (error) => void failures.add(`opening: ${error.message}`)
    );
    const actions = [
      () => idsFound(archive, 'culvert river'),
      () => allText(archive, first),
      () => allLinks(archive, first),
      () => verifyCapture(archive, first),
      () => saveNotes(archive, first, 'Another note'),
      () => addTag(archive, second, 'law'),
      () => exportCapture(archive, first, 'provenance', true),
      () => capture(archive, url),
    ];
    for (const action of archive ? actions : []) failures.add(await failureOf(action()));
    expect(filesOnPhone()).toMatchObject(files);
  }
  expect(failures).toEqual(new Set([null, DAMAGED, `opening: ${DAMAGED}`]));
});

test('a Delete that meets damage says what it has removed, and touches no other page', async () => {
  const [{ start }] = inspect(
    "SELECT (rootpage - 1) * 4096 AS start FROM sqlite_schema WHERE name = 'citations'"
  );
  overwrite(start, start + 4096);

  expect(await failureOf(deleteCapture(await openArchive(), first))).toBe(
    `This capture's file is removed, but its text and details are not. ${DAMAGED}`
  );
  expect(Object.keys(filesOnPhone())).toEqual([`documents/captures/${second}.html`]);
});

test('a launch removes its old exports, and nothing else that lies beside them', async () => {
  for (const name of ['a'.repeat(21), 'mine']) {
    mkdirSync(join(phone.root, 'cache/exports', name), { recursive: true });
  }
  await openArchive();
  expect(readdirSync(join(phone.root, 'cache/exports'))).toEqual(['mine']);
});
