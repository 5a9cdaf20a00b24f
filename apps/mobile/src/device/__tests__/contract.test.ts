import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { zstdCompressSync } from 'node:zlib';

import { download } from '../../application/capture/download';
import { failureOf } from '../../test-utils/library';
import { asBrowserTab, withPreview } from '../../test-utils/preview';
import {
  AWKWARD_RESPONSES,
  RESET_RESPONSES,
  sendAndReset,
  sendEndlessly,
  sendRaw,
  STILL_PACKED,
  TOO_LARGE,
} from '../../test-utils/responses';
import { article, startServer } from '../../test-utils/server';
import { documentsPath, sha256Of, withPhoneAndServer } from '../../test-utils/testPhone';
import * as phoneDatabase from '../database.ts';
import * as browserDatabase from '../database.web';
import * as phoneFiles from '../files.ts';
import * as browserFiles from '../files.web';
import * as phoneHttp from '../http.ts';
import * as browserHttp from '../http.web';

const server = withPhoneAndServer();
const preview = withPreview(server);

const phoneDevice = { ...phoneDatabase, ...phoneFiles, ...phoneHttp, onDisk: documentsPath };
const browserDevice = {
  ...browserDatabase,
  ...browserFiles,
  ...browserHttp,
  onDisk: (name) => join(preview.archiveDir, name),
};
const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

describe.each([
  ['the phone', phoneDevice],
  ['the browser', browserDevice],
])('%s', (name, { files, http, connectToDatabase, onDisk }) => {
  if (name === 'the browser') asBrowserTab(preview);

  describe('files', () => {
    afterEach(() => Promise.all(['documents/a', 'cache/a'].map(files.remove)));

    async function write(path, ...pieces) {
      const writer = await files.create(path);
      for (const piece of pieces) await writer.write(piece);
      await writer.close();
    }

    test.each([
      ['documents/a/b/page.html', [EVERY_BYTE, EVERY_BYTE.subarray(10, 20)]],
      ['cache/a/-empty_.provenance.json', []],
    ])('%s reads and hashes as it was written', async (path, pieces) => {
      await write(path, ...pieces);

      expect([...(await files.read(path))]).toEqual([...Buffer.concat(pieces)]);
      expect(await files.digest(path)).toBe(sha256Of(Buffer.concat(pieces)));
      expect(await files.exists(path)).toBe(true);
    });

    test('what is absent is no error', async () => {
      const path = 'documents/a/absent';
      await files.remove(path);
      const answers = [files.read, files.digest, files.exists, files.list].map((ask) => ask(path));
      expect(await Promise.all(answers)).toEqual([null, null, false, []]);
    });

    test('what exists but cannot be read is an error', async () => {
      mkdirSync(onDisk('a/page.html'), { recursive: true });
      await expect(files.read('documents/a/page.html')).rejects.toThrow();
      await expect(files.digest('documents/a/page.html')).rejects.toThrow();
    });

    test("move makes the target's folder, and neither it nor create replaces a file", async () => {
      await write('documents/a/one', EVERY_BYTE);
      await write('documents/a/two');
      await files.move('documents/a/one', 'documents/a/new/one');

      await expect(files.move('documents/a/two', 'documents/a/new/one')).rejects.toThrow();
      await expect(files.create('documents/a/new/one')).rejects.toThrow();
      expect((await files.list('documents/a')).sort()).toEqual(['new', 'two']);
      expect(await files.digest('documents/a/new/one')).toBe(sha256Of(EVERY_BYTE));
    });

    test('remove takes a whole folder, in its own area only', async () => {
      await write('documents/a/b/c');
      await write('cache/a/b/c');
      await files.remove('cache/a');

      expect([await files.exists('cache/a'), await files.exists('documents/a/b/c')]).toEqual([
        false,
        true,
      ]);
      expect(await files.freeBytes()).toBeGreaterThan(0);
    });

    test('a size is that of a file or of all in a folder, and 0 of what is absent', async () => {
      await write('documents/a/one', EVERY_BYTE);
      await write('documents/a/b/two', EVERY_BYTE, EVERY_BYTE);
      const paths = ['documents/a/one', 'documents/a', 'documents/none'];

      expect(await Promise.all(paths.map(files.size))).toEqual([256, 768, 0]);
    });
  });

  describe('database', () => {
    let db;
    const insert = (value) => ({ sql: 'INSERT INTO t VALUES (?)', params: [value] });
    const values = async () =>
      (await db.query('SELECT v FROM t ORDER BY rowid')).map((row) => row.v);
    beforeEach(async () => {
      db = await connectToDatabase('test.db');
      await db.transact([{ sql: 'DROP TABLE IF EXISTS t' }, { sql: 'CREATE TABLE t (v UNIQUE)' }]);
    });

    test('values come back as they went in', async () => {
      const given = [null, '', "'; ATTACH\n\u2028 河 🌊", 1_799_000_000_123, -0.5];
      await db.transact(given.map(insert));

      expect(await values()).toEqual(given);
      expect(await db.query('SELECT ?2 AS b, ?1 AS a', ['a', 'b'])).toEqual([{ a: 'a', b: 'b' }]);
    });

    test('a long text keeps a U+FEFF at its start, on the way in and out', async () => {
      const note = `\ufeff${'Pasted from a file. '.repeat(20)}`;
      await db.transact([insert(note)]);
      expect(await values()).toEqual([note]);
    });

    test('a transaction that fails leaves nothing', async () => {
      await expect(db.transact([insert(1), insert(1)])).rejects.toThrow('UNIQUE');
      await db.transact([insert(3)]);
      expect(await values()).toEqual([3]);
    });

    test('no query sees half a transaction', async () => {
      let done = false;
      const rows = Array.from({ length: 300 }, (_, index) => insert(index));
      const writing = db.transact(rows).finally(() => (done = true));
      while (!done) expect([0, 300]).toContain((await values()).length);
      await writing;
    });
  });

  describe('http', () => {
    const signal = () => new AbortController().signal;
    const at = (path, port = server.port) => `https://localhost:${port}${path}`;
    const downloadFrom = (url) => download(url, signal(), () => {});
    beforeEach(() => {
      // The use case imports the phone's client, where a browser's bundle would give it this one.
      if (http !== phoneHttp.http) jest.spyOn(phoneHttp.http, 'get').mockImplementation(http.get);
    });
    afterEach(() => jest.restoreAllMocks());

    test('one hop sends only the given headers, and follows no redirect', async () => {
      server.serve('/a', '', { Location: '/b', 'Set-Cookie': 'a=1', Via: ['one', 'two'] }, 302);
      await http.get(at('/a'), { 'User-Agent': 'test' }, signal());
      const { status, headers } = await http.get(at('/a'), { 'User-Agent': 'test' }, signal());

      expect([status, headers.get('location'), headers.get('via')]).toEqual([
        302,
        '/b',
        'one, two',
      ]);
      const sent = {
        'user-agent': 'test',
        host: `localhost:${server.port}`,
        connection: expect.any(String),
      };
      expect(server.requests).toEqual(Array(2).fill({ method: 'GET', path: '/a', headers: sent }));
    });

    function outcomeOf(handler) {
      server.handle('/a', handler);
      return downloadFrom(at('/a')).then(
        ({ body }) => Buffer.from(body),
        (error) => error.message
      );
    }

    test.each(AWKWARD_RESPONSES)('$name', async ({ bytes, outcome, inPreview }) => {
      expect(await outcomeOf(sendRaw(bytes))).toEqual(name === 'the browser' ? inPreview : outcome);
    });

    test.each(RESET_RESPONSES)('a reset after a body with %s', async (_, bytes, outcome) => {
      expect(await outcomeOf(sendAndReset(bytes))).toEqual(outcome);
    });

    if (name === 'the browser') {
      test.each([2, -20])('zstd that the server cut at byte %i is refused', async (end) => {
        const body = zstdCompressSync(article('Tide table')).subarray(0, end);
        server.serve('/a', body, { 'Content-Encoding': 'zstd' });
        expect(await failureOf(downloadFrom(at('/a')))).toBe(STILL_PACKED);
      });
    }

    test('a redirect in raw UTF-8 is followed, even with a broken body', async () => {
      const head =
        'HTTP/1.1 301 Moved\r\nLocation: /é\r\nContent-Encoding: gzip\r\nContent-Length: 99';
      server.handle('/a', sendRaw(`${head}\r\n\r\nMoved`));
      expect((await downloadFrom(at('/a'))).exchange.finalUrl).toBe(at('/%C3%A9'));
    });

    test('giving up on a body closes the connection to the site', async () => {
      const { promise: closed, resolve } = Promise.withResolvers();
      server.handle('/a', (response) => sendEndlessly(response.on('close', resolve)));

      expect(await failureOf(downloadFrom(at('/a')))).toBe(TOO_LARGE);
      await closed;
    });

    test('an untrusted certificate and a refused connection are told apart', async () => {
      const stranger = await startServer();
      const url = at('/', stranger.port);

      expect(await failureOf(downloadFrom(url)).finally(stranger.stop)).toMatch(/not trusted/);
      expect(await failureOf(downloadFrom(url))).toMatch(/refused the connection/);
    });
  });
});
