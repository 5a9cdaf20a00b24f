import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import * as fc from 'fast-check';

import { version } from '../../../../../../package.json';
import { allCaptures, allText, filesOnPhone, onBothPlatforms } from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { article } from '../../../test-utils/server';
import { capture, pagePath, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { openCapture } from '../../library/openCapture';
import { openArchive } from '../../storage/openArchive';
import { verifyCapture } from '../../verify/verify';

const server = withPhoneAndServer();
const paths = () => server.requests.map((request) => request.path);

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

test('a capture records its facts, and its files are the page, the receipt and the details', async () => {
  const page = article('Weir survey');
  server.serve('/weir?year=1911', page, { 'Content-Type': 'text/html; charset=utf-8' });
  const before = Date.now();
  const id = await capture(archive, '  WWW.Pages.test/weir?year=1911#sluice ');

  const stored = await openCapture(archive, id);
  expect(id).toMatch(/^[\w-]{21}$/);
  expect(stored).toMatchObject({
    requestedUrl: 'https://www.pages.test/weir?year=1911#sluice',
    finalUrl: 'https://www.pages.test/weir?year=1911',
    domain: 'www.pages.test',
    title: 'Weir survey',
    httpStatus: 200,
    contentType: 'text/html; charset=utf-8',
    byteCount: page.length,
    sha256: sha256Of(page),
    integrity: 'intact',
  });
  expect(stored.capturedAt).toBeGreaterThanOrEqual(before);
  expect(stored.lastVerifiedAt).toBeGreaterThanOrEqual(stored.capturedAt);
  expect(filesOnPhone()).toEqual({
    [`documents/captures/${id}.html`]: sha256Of(page),
    [`documents/records/${id}.details-1.json`]: expect.any(String),
    [`documents/records/${id}.receipt.json`]: expect.any(String),
  });
});

test('one GET is sent, with the stated headers, whatever the page refers to', async () => {
  const references = `<script src="/a.js"></script><link rel="stylesheet" href="/a.css">
    <link rel="prefetch" href="/next"><img src="/a.png"><iframe src="/frame"></iframe>
    <meta http-equiv="refresh" content="0; url=/elsewhere"><a href="/b">B</a>`;
  await capture(
    archive,
    server.serve('/a', article('A', references), { Link: '</c>; rel=preload' })
  );

  expect(server.requests).toEqual([
    {
      method: 'GET',
      path: '/a',
      headers: {
        host: 'pages.test',
        connection: expect.any(String),
        accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
        'accept-encoding': 'identity',
        'accept-language': 'en-GB',
        'cache-control': 'no-cache, no-store',
        'user-agent': `Mozilla/5.0 (compatible; PageArchive/${version})`,
      },
    },
  ]);
});

test('capturing an address again makes an independent capture', async () => {
  const first = await capture(archive, server.serve('/a', 'Monday'));
  const second = await capture(archive, server.serve('/a', 'Tuesday'));

  expect([first, second].map((id) => readFileSync(pagePath(id), 'utf8'))).toEqual([
    'Monday',
    'Tuesday',
  ]);
  expect((await allCaptures(archive)).map((row) => row.sameUrlCount)).toEqual([2, 2]);
});

test('progress runs from connecting through the bytes received to saving', async () => {
  const reports = [];
  const url = server.serve('/a', ' '.repeat(300_000));
  await capture(archive, url, { onProgress: (report) => reports.push(report) });

  expect(reports[0]).toEqual({ step: 'connecting' });
  expect(reports.slice(-2)).toEqual([
    { step: 'receiving', received: 300_000, total: 300_000 },
    { step: 'saving' },
  ]);
});

test('an accepted error page or PDF is saved without a second request', async () => {
  const acceptWarnings = jest.fn(async () => true);
  const url = server.serve('/a', '%PDF-1.7 words', { 'Content-Type': 'application/pdf' }, 404);
  const id = await capture(archive, url, { acceptWarnings });

  expect(acceptWarnings.mock.calls).toEqual([
    [
      [
        'Server returned 404 — save anyway?',
        'This is not an HTML page (application/pdf) — save anyway?',
      ],
    ],
  ]);
  expect(paths()).toEqual(['/a']);
  expect(await openCapture(archive, id)).toMatchObject({ httpStatus: 404, title: 'a' });
  expect(await allText(archive, id)).toBe('');
});

test.each([
  ['with', { 'Content-Length': 26_214_400 }],
  ['without', {}],
])('exactly 25 MB is saved, %s a declared length', async (_, headers) => {
  const body = Buffer.alloc(26_214_400, '<!-- padding of 29 bytes -->\n');
  const url = server.handle('/full', (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html', ...headers }).end(body)
  );
  const id = await capture(archive, url);

  expect(readFileSync(pagePath(id)).equals(body)).toBe(true);
  expect(await openCapture(archive, id)).toMatchObject({
    byteCount: body.length,
    sha256: sha256Of(body),
  });
});

onBothPlatforms((os) => {
  test('any bytes survive, however they are cut into chunks', async () => {
    const awkward =
      'efbbbf fffe feff 00 0000 0d 0a 0d0a c0af eda080 f09f ff 1a 3c7469746c653e'.split(' ');
    const piece = fc.oneof(
      fc.constantFrom(...awkward).map((hex) => Buffer.from(hex, 'hex')),
      fc.uint8Array({ maxLength: 300, size: 'max' })
    );
    const charset = fc.constantFrom('', '; charset=utf-16', '; charset=shift_jis', '; charset=x');
    const property = fc.asyncProperty(
      fc.array(piece, { maxLength: 12 }),
      charset,
      fc.boolean(),
      async (pieces, parameter, declared) => {
        const body = Buffer.concat(pieces);
        const url = server.handle('/bytes', async (response) => {
          const length = declared ? { 'Content-Length': body.length } : {};
          response.writeHead(200, { 'Content-Type': `text/html${parameter}`, ...length });
          for (const each of pieces) await setImmediate(response.write(each));
          response.end();
        });
        const id = await capture(archive, url);

        expect(readFileSync(pagePath(id)).toString('hex')).toBe(body.toString('hex'));
        expect(await openCapture(archive, id)).toMatchObject({
          byteCount: body.length,
          sha256: sha256Of(body),
        });
        expect(await verifyCapture(archive, id)).toBe('intact');
      }
    );
    await fc.assert(property, {
      ...seeded(50),
      examples: [
        [[], '', true],
        [[], '', false],
      ],
    });
  });

  test('no cookie is sent, after a redirect or in a later capture', async () => {
    const cookie = { 'Set-Cookie': 'visitor=1; Path=/; Secure' };
    server.serve('/b', article('B'), cookie);
    const url = server.serve('/a', '', { Location: '/b', ...cookie }, 302);
    await capture(archive, url);
    await capture(archive, url);

    expect(paths()).toEqual(['/a', '/b', '/a', '/b']);
    expect(server.requests.filter(({ headers }) => headers.cookie || headers.referer)).toEqual([]);
  });

  test('twenty redirects are followed, of every kind', async () => {
    for (let hop = 0; hop < 20; hop++) {
      server.serve(`/${hop}`, '', { Location: `${hop + 1}` }, [301, 302, 303, 307, 308][hop % 5]);
    }
    const finalUrl = server.serve('/20', article('End'));

    const id = await capture(archive, 'pages.test/0');
    expect(await openCapture(archive, id)).toMatchObject({ finalUrl, title: 'End' });
  });

  test("a redirect's own body is not waited for, and its connection is closed", async () => {
    const closed = Promise.withResolvers();
    server.serve('/b', article('B'));
    const url = server.handle('/a', (response) => {
      response.on('close', closed.resolve);
      response.writeHead(302, { Location: 'https://b%C3%BCcher.test/b' }).write('Moved');
    });

    const id = await capture(archive, url);
    await closed.promise;
    expect((await openCapture(archive, id)).domain).toBe('xn--bcher-kva.test');
  });

  test('a Location that is sent twice is followed', async () => {
    const finalUrl = server.serve('/b', article('B'));
    const id = await capture(archive, server.serve('/a', '', { Location: ['/b', '/b'] }, 301));

    expect((await openCapture(archive, id)).finalUrl).toBe(finalUrl);
  });

  test('a 3xx with nowhere to go is offered for saving', async () => {
    const acceptWarnings = jest.fn(async () => true);
    await capture(archive, server.serve('/a', article('Moved'), {}, 302), { acceptWarnings });

    expect(acceptWarnings).toHaveBeenCalledWith(['Server returned 302 — save anyway?']);
  });

  test('escapes in an address are not doubled', async () => {
    const url = 'https://pages.test/a%20b?ids[]=%C3%A9|{x}&rate=5%';
    const id = await capture(archive, url);

    expect(paths()).toEqual([
      os === 'ios'
        ? '/a%20b?ids%5B%5D=%C3%A9%7C%7Bx%7D&rate=5%25'
        : '/a%20b?ids[]=%C3%A9|{x}&rate=5%',
    ]);
    expect((await openCapture(archive, id)).finalUrl).toBe(url);
  });
});
