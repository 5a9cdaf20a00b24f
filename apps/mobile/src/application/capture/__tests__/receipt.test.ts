import { gzipSync } from 'node:zlib';

import { Platform } from 'react-native';

import { version } from '../../../../../../package.json';
import { filesHolding, onBothPlatforms, receiptText } from '../../../test-utils/library';
import { article } from '../../../test-utils/server';
import { capture, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { loadRecord } from '../../library/loadRecords';
import { openArchive } from '../../storage/openArchive';

const server = withPhoneAndServer();
const PAGE = article('Lock keeper');

async function captureRecord(url) {
  const archive = await openArchive();
  const record = await loadRecord(archive, await capture(archive, url));
  return { ...record, facts: JSON.parse(receiptText(record)) };
}

afterEach(() => jest.restoreAllMocks());

onBothPlatforms((os) => {
  test('the receipt holds the whole exchange, and the fingerprint is its hash', async () => {
    jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Release: '16', osVersion: '26.1' });
    const kept = {
      date: 'Tue, 05 Jan 2027 10:00:00 GMT',
      age: '12',
      'last-modified': 'Mon, 04 Jan 2027 10:00:00 GMT',
      etag: '"v1"',
      expires: '0',
      'cache-control': 'max-age=60',
      'content-language': 'en',
      'repr-digest': 'sha-256=:AAAA:',
      link: '</about>; rel="author"',
      server: 'mill',
      vary: 'Accept',
      via: '1.1 relay',
      'memento-datetime': 'Sun, 03 Jan 2027 10:00:00 GMT',
    };
    const personal = { 'Set-Cookie': 'visitor=kestrel', 'X-Client-Address': 'kestrel' };
    server.serve('/c', PAGE, { ...kept, ...personal }, 410);
    server.serve('/b', '', { Location: 'https://other.test/c#part', ...personal }, 307);
    const url = server.serve('/a', '', { Location: '/b' }, 301);
    const before = Date.now();
    const { capture: stored, receipt, facts, history } = await captureRecord(`${url}#top`);

    expect(facts).toEqual({
      format: 'page-capture-receipt/1',
      captureId: stored.id,
      sha256: sha256Of(PAGE),
      byteCount: PAGE.length,
      requestedUrl: 'https://pages.test/a#top',
      finalUrl: 'https://other.test/c',
      redirects: [
        { url: 'https://pages.test/a', status: 301, location: '/b' },
        { url: 'https://pages.test/b', status: 307, location: 'https://other.test/c#part' },
      ],
      startedAt: expect.stringMatching(/Z$/),
      completedAt: new Date(stored.capturedAt).toISOString(),
      request: { method: 'GET', headers: expect.any(Object) },
      response: {
        status: 410,
        headers: { ...kept, 'content-type': 'text/html', 'content-length': `${PAGE.length}` },
        otherHeaderNames: ['connection', 'set-cookie', 'x-client-address'],
      },
      body: { unpacked: 'no', lengthChecked: true },
      app: { name: 'PageArchive', version },
      operatingSystem:
        os === 'ios' ? { name: 'iOS', version: '26.1' } : { name: 'Android', version: '16' },
      acceptedWarnings: ['Server returned 410 — save anyway?'],
    });
    const { host, connection, ...sent } = server.requests[0].headers;
    const recorded = Object.entries(facts.request.headers).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]);
    expect(Object.fromEntries(recorded)).toEqual(sent);
    expect(Date.parse(facts.startedAt)).toBeGreaterThanOrEqual(before);
    expect(Date.parse(facts.startedAt)).toBeLessThanOrEqual(stored.capturedAt);
    expect(receipt.fingerprint).toBe(sha256Of(receipt.bytes));
    expect(history).toEqual([
      { verifiedAt: stored.lastVerifiedAt, result: 'intact', foundSha256: sha256Of(PAGE) },
    ]);
    expect(filesHolding('kestrel')).toEqual([]);
  });

  test('it claims only what the platform shows about unpacking and length', async () => {
    const packed = server.serve('/packed', gzipSync(PAGE), { 'Content-Encoding': 'gzip' });
    const chunked = server.handle('/chunked', (response) =>
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(PAGE)
    );

    expect((await captureRecord(packed)).facts).toMatchObject({
      sha256: sha256Of(PAGE),
      body: { unpacked: os === 'ios' ? 'yes' : 'unknown', lengthChecked: false },
    });
    expect((await captureRecord(chunked)).facts.body).toEqual({
      unpacked: os === 'ios' ? 'no' : 'unknown',
      lengthChecked: false,
    });
  });
});

test("the device's offset from UTC is stored beside the receipt", async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  const { capture: stored } = await captureRecord(server.serve('/a', PAGE));

  expect(stored.utcOffsetMinutes).toBe(330);
});
