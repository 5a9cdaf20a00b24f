import { existsSync, readFileSync } from 'node:fs';

import { allCaptures, failureOf, filesHolding, idsFound } from '../../../test-utils/library';
import { ended, listOf, listWhen, paste, verdicts } from '../../../test-utils/lists';
import { awakeTags } from '../../../test-utils/phone/smallModules';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import {
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openArchive } from '../../storage/openArchive';
import {
  answerRow,
  cancelList,
  dismissList,
  resumeList,
  retryFailures,
  tryHttps,
} from '../captureLists';
import { exportList } from '../exportList';

const server = withPhoneAndServer();
const paths = () => server.requests.map((request) => request.path).sort();

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

/** Serves pages that are held back until `release`, and gives their addresses as a text. */
function serveHeld(...hosts) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  const lines = hosts.map((host, n) => {
    server.handle(`/${n}`, async (response) => {
      await released;
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(article(`Page ${n}`));
    });
    return `https://${host}.pages.test/${n}`;
  });
  return { text: lines.join('\n'), release };
}

test('four are requested at a time, one for each host, across all lists and with the screen awake', async () => {
  const { text, release } = serveHeld(...'aabbcdee');
  const lines = text.split('\n');
  const first = await paste(archive, lines.slice(0, 3).join('\n'));
  const second = await paste(archive, lines.slice(3).join('\n'));
  await listWhen(archive, second, () => server.requests.length === 4);

  expect(verdicts(await listOf(archive, first))).toEqual(['Capturing', 'Queued', 'Capturing']);
  expect(verdicts(await listOf(archive, second))).toEqual([
    'Queued',
    'Capturing',
    'Capturing',
    'Queued',
    'Queued',
  ]);
  expect(paths()).toEqual(['/0', '/2', '/4', '/5']);
  expect(awakeTags.size).toBeGreaterThan(0);

  release();
  await ended(archive, first);
  await ended(archive, second);
  expect(await allCaptures(archive)).toHaveLength(8);
  expect(paths()).toHaveLength(8);
  await listWhen(archive, first, () => awakeTags.size === 0);
});

test('"save anyway?" holds up nothing, and an answer makes no request', async () => {
  const body = article('Gone');
  server.serve('/a', body, {}, 404);
  server.serve('/b', 'Oxbow lake', { 'Content-Type': 'text/plain' }, 410);
  server.serve('/c', article('Here'));
  const id = await paste(archive, 'pages.test/a\npages.test/b\npages.test/c', 'Chapter 2');
  const { rows } = await ended(archive, id);
  expect(rows.map(({ outcome }) => outcome.question)).toEqual([
    'Server returned 404 — save anyway?',
    'This is not an HTML page (text/plain). Server returned 410 — save anyway?',
    undefined,
  ]);
  expect(await allCaptures(archive)).toHaveLength(1);

  await Promise.all([true, true, false].map((save) => answerRow(archive, id, rows[0].key, save)));
  await answerRow(archive, id, rows[1].key, false);
  const list = await listOf(archive, id);
  expect(verdicts(list)).toEqual(['Saved with a caution', 'Not saved', 'Saved']);
  expect(readFileSync(pagePath(list.rows[0].outcome.capture.id), 'utf8')).toBe(body);
  expect(await idsFound(archive, 'tag:"chapter 2"')).toHaveLength(2);
  expect(filesHolding('Oxbow')).toEqual([]);
  expect(paths()).toEqual(['/a', '/b', '/c']);
});

test('a large page waits its turn on disk, and is saved byte for byte', async () => {
  const body = Buffer.alloc(3_000_000, '<!-- \xff padding -->', 'latin1');
  const created = [];
  phone.beforeStep = (step, path) => step === 'create' && created.push(path);
  const { rows } = await ended(
    archive,
    await paste(archive, `${server.serve('/a', body)}\nhttp://pages.test/`)
  );

  expect(readFileSync(pagePath(rows[0].outcome.capture.id)).equals(body)).toBe(true);
  expect(created).toContain(documentsPath('waiting', rows[0].key, 'body'));
  expect(filesUnder(documentsPath('waiting'))).toEqual([]);
});

test('Cancel stops the rest, Retry takes only the failures, and Resume only what was stopped', async () => {
  const { text, release } = serveHeld('a', 'a');
  const flaky = server.handle('/flaky', (response) => response.socket.destroy());
  const id = await paste(
    archive,
    `${server.serve('/ok', article('A'))}\n${flaky}\nhttp://pages.test/x\n${text}`
  );
  await listWhen(archive, id, (list) => verdicts(list)[1] === 'Failed' && paths().includes('/0'));
  await cancelList(archive, id);
  release();
  expect(verdicts(await ended(archive, id))).toEqual([
    'Saved',
    'Failed',
    'Failed',
    'Cancelled',
    'Cancelled',
  ]);
  expect(paths()).toEqual(['/0', '/flaky', '/ok']);

  server.serve('/flaky', article('Back'));
  await retryFailures(archive, id);
  expect(verdicts(await ended(archive, id))).toEqual([
    'Saved',
    'Saved',
    'Failed',
    'Cancelled',
    'Cancelled',
  ]);
  await resumeList(archive, id);
  expect(verdicts(await ended(archive, id))).toEqual([
    'Saved',
    'Saved',
    'Failed',
    'Saved',
    'Saved',
  ]);
  expect(paths()).toEqual(['/0', '/0', '/1', '/flaky', '/flaky', '/ok']);
});

test('the HTTPS form of a refused address is requested on a tap, unless the list has it', async () => {
  server.serve('/a', article('A'));
  server.serve('/b', article('B'));
  const id = await paste(
    archive,
    '1. https://pages.test/a\n2. http://pages.test/a\n3. http://pages.test/b'
  );
  for (const { key } of (await ended(archive, id)).rows) await tryHttps(archive, id, key);

  const list = await ended(archive, id);
  expect(list.rows.map(({ labels }) => labels)).toEqual([['1', '2'], ['3']]);
  expect(verdicts(list)).toEqual(['Saved', 'Saved']);
  expect(paths()).toEqual(['/a', '/b']);
});

test('a dismissed list is in no file, and its captures stay', async () => {
  server.serve('/gone-oxbow', 'Oxbow', { 'Set-Cookie': 'visitor=secret' }, 404);
  const text = `Oxbow ${server.serve('/a', article('A'))}\npages.test/gone-oxbow\nhttps://ann:secret@oxbow.test/`;
  const id = await paste(archive, text);
  await ended(archive, id);
  await exportList(archive, id);
  expect(filesHolding('xbow')).toHaveLength(4);
  expect(filesHolding('secret')).toEqual([]);

  await dismissList(archive, id);
  expect(filesHolding('xbow')).toEqual([]);
  expect(await allCaptures(archive)).toHaveLength(1);
});

test('a page that was to be saved anyway is saved, though its list is dismissed at once', async () => {
  const id = await paste(archive, 'pages.test/gone\npages.test/also-gone');
  const { rows } = await ended(archive, id);
  const answers = rows.map(({ key }) => answerRow(archive, id, key, true));
  await Promise.all([...answers, dismissList(archive, id)]);
  expect(await allCaptures(archive)).toHaveLength(2);
});

test('a deleted capture leaves neither its address nor its label in the list', async () => {
  const id = await paste(
    archive,
    `Oxbow ${server.serve('/oxbow', article('A'))}\n${server.serve('/b', article('B'))}`
  );
  const { rows } = await ended(archive, id);
  await exportList(archive, id);
  await archive.catchUp();
  // The disk is full, but for the space that the app holds in reserve.
  phone.beforeStep = (step, path) => {
    if (step === 'write' && path.includes('state') && existsSync(documentsPath('reserve')))
      throw new Error('ENOSPC');
  };

  await deleteCaptures(archive, [rows[0].outcome.capture.id]);
  expect(filesHolding('xbow')).toEqual([]);
  expect(verdicts(await listOf(archive, id))).toEqual(['Deleted', 'Saved']);
});

test('a full disk starts no list, and leaves a page waiting that could not be saved', async () => {
  const fill = () =>
    (phone.beforeStep = (step) => {
      if (step === 'write') throw new Error('ENOSPC');
    });
  const text = 'pages.test/gone\nhttp://pages.test/';
  fill();
  expect(await failureOf(paste(archive, text))).toBe('Not enough storage to keep this list.');
  expect(filesUnder(documentsPath('state'))).toEqual([]);
  expect(paths()).toEqual([]);

  phone.beforeStep = () => {};
  const id = await paste(archive, text);
  const [{ key }] = (await ended(archive, id)).rows;
  fill();
  expect(await failureOf(answerRow(archive, id, key, true))).toMatch(/^Not enough storage/);
  phone.beforeStep = () => {};
  await answerRow(archive, id, key, true);
  expect(verdicts(await listOf(archive, id))[0]).toBe('Saved with a caution');
  expect(paths()).toEqual(['/gone']);
});

test('offline, every row fails and nothing is requested', async () => {
  phone.online = false;
  const { rows } = await ended(archive, await paste(archive, 'pages.test/a\nother.test/b'));
  expect(rows.map(({ outcome }) => outcome.reason)).toEqual(
    Array(2).fill("You're offline — capture needs a connection.")
  );
  expect(paths()).toEqual([]);
});

test('Retry overrules a phone that wrongly says it is offline', async () => {
  phone.online = false;
  const id = await paste(archive, `${server.serve('/a', article('A'))}\nhttp://pages.test/b`);
  await ended(archive, id);
  await retryFailures(archive, id);
  expect(verdicts(await ended(archive, id))).toEqual(['Saved', 'Failed']);
});
