import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { asBrowserTab, withPreview } from '../../test-utils/preview';
import { withPhoneAndServer } from '../../test-utils/testPhone';
import { ask, routeAddress } from '../previewCalls';

const server = withPhoneAndServer();
const preview = withPreview(server);
asBrowserTab(preview);

const PAGE = '<script>document.title = "captured"</script>';
const outside = () => join(preview.folder, 'outside.txt');
const token = () => preview.address.searchParams.get('token');

beforeAll(() => {
  writeFileSync(outside(), 'Not for the app');
  mkdirSync(join(preview.archiveDir, 'captures'));
  writeFileSync(join(preview.archiveDir, 'captures/page.html'), PAGE);
});

/** Sends a path exactly as given, which `fetch` would tidy. */
async function send(path, { body, headers } = {}) {
  const method = body === undefined ? 'GET' : 'POST';
  const sent = request({
    host: '127.0.0.1',
    port: preview.address.port,
    path,
    method,
    headers,
    agent: false,
  });
  const [response] = await once(sent.end(body), 'response');
  const text = Buffer.concat(await response.toArray()).toString();
  return { status: response.statusCode, headers: response.headers, text };
}

const ofThisTab = () => Object.fromEntries(new URL(routeAddress('')).searchParams);

const call = (name, args, options) =>
  send(`/device/${name}?${new URLSearchParams({ ...ofThisTab(), ...args })}`, {
    body: '',
    ...options,
  });

/** Asks for a socket as a browser does, and says whether it was given. */
async function getsSocket(path, args, headers) {
  const asked = request({
    host: '127.0.0.1',
    port: preview.address.port,
    path: `${path}?${new URLSearchParams({ token: token(), ...args })}`,
    headers: {
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Version': 13,
      'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
      ...headers,
    },
  });
  const [, socket] = await once(asked.end(), 'upgrade').catch(() => []);
  socket?.destroy();
  return Boolean(socket);
}

test('the printed address is on loopback and opens the app, and assets need no token', async () => {
  expect(preview.address.href).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/\?token=[\da-f]{48}$/);
  expect(await send(`/?token=${token()}`)).toMatchObject({
    status: 200,
    text: '<title>The app</title>',
  });
  expect(await send('/assets/font.ttf')).toMatchObject({ status: 200, text: 'A font' });
  expect((await send('/')).status).toBe(403);
});

test('the socket takes the token, and an address that needs none does not lead to it', async () => {
  expect(await getsSocket('/device/calls')).toBe(true);
  expect(await getsSocket('/assets/font.ttf', { token: '' })).toBe(false);
});

test.each([
  ['no token', () => [{ token: '' }]],
  ['a wrong token', () => [{ token: '0'.repeat(48) }]],
  ['part of the token', () => [{ token: token().slice(0, -1) }]],
  ['a foreign Origin', () => [{}, { Origin: 'https://pages.test' }]],
  ['the Origin of another local port', () => [{}, { Origin: `http://127.0.0.1:${server.port}` }]],
  ['an opaque Origin', () => [{}, { Origin: 'null' }]],
  ['a foreign Host', () => [{}, { Host: `pages.test:${preview.address.port}` }]],
])('a call with %s is refused, and does nothing', async (_, make) => {
  const [args, headers] = make();
  const hop = JSON.stringify({ url: `https://localhost:${server.port}/`, headers: {} });
  const answers = [
    await call('download', { ...args, path: 'documents/captures/page.html' }, { headers }),
    await call('hop', args, { headers, body: hop }),
  ];

  expect(answers.map((answer) => answer.status)).toEqual([403, 403]);
  expect(await getsSocket('/device/calls', args, headers)).toBe(false);
  expect(server.requests).toEqual([]);
});

test.each([
  'documents/../outside.txt',
  'cache/../../outside.txt',
  'documents/captures\\..\\..\\outside.txt',
  'documents/..%2Foutside.txt',
  '../outside.txt',
  'documents/.',
  'documents/',
  'documents',
  '',
])('the path %j is refused by every file call', async (path) => {
  const own = 'documents/captures/page.html';
  const names = [
    'create',
    'append',
    'read',
    'readRange',
    'size',
    'digest',
    'exists',
    'remove',
    'list',
  ];
  const calls = [
    ...names.map((name) => [name, path]),
    ...['move', 'copy'].flatMap((name) => [
      [name, path, 'documents/taken'],
      [name, own, path],
    ]),
  ];

  for (const made of calls) await expect(ask(...made)).rejects.toThrow('outside the archive');
  expect((await call('download', { path })).status).toBe(403);
  expect(readFileSync(outside(), 'utf8')).toBe('Not for the app');
});

test.each(['../outside.db', '/outside.db', ''])(
  'a database named "%s" is refused',
  async (name) => {
    await expect(ask('openDatabase', name)).rejects.toThrow('outside the archive');
  }
);

test.each(["ATTACH 'FILE' AS other", "/**/attach'FILE'as other", "VACUUM INTO 'FILE'"])(
  '%s is refused, alone and in a transaction',
  async (template) => {
    const file = join(preview.folder, 'outside.db');
    const statement = { sql: template.replace('FILE', file) };
    const db = await ask('openDatabase', 'guarded.db');

    await expect(ask('query', db, statement)).rejects.toThrow('outside the archive');
    await expect(ask('transact', db, [statement])).rejects.toThrow('outside the archive');
    expect(existsSync(file)).toBe(false);
  }
);

test.each([
  '/assets/../../outside.txt',
  '/assets/..%2f..%2foutside.txt',
  '/assets/%2e%2e/%2e%2e/archive/captures/page.html',
  '/captures/page.html',
])('%s is not served, with or without the token', async (path) => {
  expect([403, 404]).toContain((await send(path)).status);
  expect((await send(`${path}?token=${token()}`)).status).toBe(404);
});

test('a page is only ever a download, stored or straight from its site', async () => {
  server.serve('/a', PAGE, { 'Set-Cookie': 'a=1' });
  const body = JSON.stringify({ url: `https://localhost:${server.port}/a`, headers: {} });
  const stored = await call(
    'download',
    { path: 'documents/captures/page.html' },
    { body: undefined }
  );

  for (const { text, headers } of [stored, await call('hop', {}, { body })]) {
    expect(text).toBe(PAGE);
    expect(headers).not.toHaveProperty('set-cookie');
    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  }
});

test('a hop is HTTPS only, and a malformed call does not stop the preview', async () => {
  const plain = JSON.stringify({ url: `http://127.0.0.1:${server.port}/`, headers: {} });
  expect((await call('hop', {}, { body: plain })).text).toMatch(/ERR_INVALID_PROTOCOL/);
  expect((await call('hop', {}, { body: '{\n' })).status).toBe(500);
  await expect(ask('toString')).rejects.toThrow('no such call');
  await expect(ask('query')).rejects.toThrow();
  const socket = new WebSocket(routeAddress('calls'));
  socket.onopen = () => socket.send('not a call');
  await new Promise((closed) => (socket.onclose = closed));

  const db = await ask('openDatabase', 'guarded.db');
  expect(await ask('query', db, { sql: 'SELECT 1 AS one' })).toEqual([{ one: 1 }]);
});

test('a call of more than 100 MB is answered', async () => {
  const db = await ask('openDatabase', 'guarded.db');
  const bytes = new Uint8Array(101 * 1024 * 1024);
  const rows = await ask('query', db, { sql: 'SELECT length(?) AS size', params: [bytes] });
  expect(rows).toEqual([{ size: bytes.length }]);
});
