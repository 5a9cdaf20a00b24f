import { once } from 'node:events';
import { appendFileSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';

import { Cancelled } from '../../../support/pacing';
import {
  expectConsistent,
  expectNothingStored,
  failureOf,
  filesHolding,
  idsFound,
  onBothPlatforms,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import {
  AWKWARD_RESPONSES,
  sendEndlessly,
  sendRaw,
  TOO_LARGE,
} from '../../../test-utils/responses';
import { article, startServer } from '../../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openArchive } from '../../storage/openArchive';

const OFFLINE = "You're offline — capture needs a connection.";
const TIMEOUT = 'The page did not arrive within 30 seconds.';

const server = withPhoneAndServer();
const paths = () => server.requests.map((request) => request.path);

let archive;
beforeEach(async () => {
  archive = await openArchive();
});
afterEach(() => jest.restoreAllMocks());

async function expectFailure(url, message, controls) {
  expect(await failureOf(capture(archive, url, controls))).toEqual(message);
  await expectNothingStored(archive);
}

/** Watches for the 30-second timer, so that a test can end the wait when it chooses. */
function watchDeadline() {
  const spy = jest.spyOn(globalThis, 'setTimeout');
  const timers = () => spy.mock.calls.filter(([, delay]) => delay === 30_000);
  return { timers, expire: () => timers()[0][0]() };
}

/** Serves a response that the server never ends. `closed` settles when the client hangs up. */
function serveUnfinished(path, start) {
  const { promise: closed, resolve } = Promise.withResolvers();
  return { closed, url: server.handle(path, (response) => start(response.on('close', resolve))) };
}

const stall = (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).write('<p>A');
const whenReceiving = (action) => ({ onProgress: ({ step }) => step === 'receiving' && action() });

onBothPlatforms((os) => {
  test.each(AWKWARD_RESPONSES)('$name', async ({ bytes, outcome, onAndroid }) => {
    const expected = os === 'android' ? onAndroid : outcome;
    const url = server.handle('/a', sendRaw(bytes));

    if (typeof expected === 'string') await expectFailure(url, expected);
    else expect(readFileSync(pagePath(await capture(archive, url)))).toEqual(expected);
    expect(paths()).toEqual(['/a']);
  });

  test.each([
    ['http://pages.test/b', /not HTTPS/],
    ['file:///b', /not HTTPS/],
    ['https://ann:secret@pages.test/b', /user name or password/],
    ['https://[/b', /not valid/],
  ])('a redirect to %s is never requested', async (Location, message) => {
    await expectFailure(server.serve('/a', '', { Location }, 302), expect.stringMatching(message));
    expect(paths()).toEqual(['/a']);
  });

  test('a redirect loop ends after twenty hops', async () => {
    const url = server.serve('/a', '', { Location: '/a' }, 302);
    await expectFailure(url, expect.stringMatching(/too many redirects.*cookies/));
    expect(paths()).toHaveLength(21);
  });

  test('a certificate that is not trusted, or is for another name', async () => {
    const stranger = await startServer();
    const message = expect.stringMatching(/certificate is not trusted/);
    await expectFailure(`https://pages.test:${stranger.port}/`, message).finally(stranger.stop);
    await expectFailure('https://unlisted.test/', message);
    expect([...stranger.requests, ...server.requests]).toEqual([]);
  });

  test('a port that does not speak TLS, and then refuses the connection', async () => {
    const plain = createServer((socket) =>
      socket
        .resume()
        .on('error', () => {})
        .end('HTTP/1.1 400 Bad\r\n\r\n')
    );
    await once(plain.listen(0, '127.0.0.1'), 'listening');
    const url = `https://pages.test:${plain.address().port}/`;
    await expectFailure(url, 'A secure connection to the site could not be made.').finally(() =>
      once(plain.close(), 'close')
    );
    await expectFailure(url, 'The server refused the connection or could not be reached.');
  });

  test('an unknown host', () =>
    expectFailure('https://ssl.certificate.invalid/', expect.stringMatching(/No site was found/)));

  test('an endless body is cut off at the limit', async () => {
    const { url, closed } = serveUnfinished('/a', sendEndlessly);
    await expectFailure(url, TOO_LARGE);
    await closed;
  });

  test('a stalled body runs into the one deadline, which covers redirects too', async () => {
    const deadline = watchDeadline();
    const { closed } = serveUnfinished('/b', stall);
    const url = server.serve('/a', '', { Location: '/b' }, 302);

    await expectFailure(
      url,
      `The site redirected to https://pages.test/b\n${TIMEOUT}`,
      whenReceiving(deadline.expire)
    );
    await closed;
    expect(deadline.timers()).toHaveLength(1);
  });

  test('a server that never answers runs into the deadline', async () => {
    const { url, closed } = serveUnfinished('/a', watchDeadline().expire);
    await expectFailure(url, TIMEOUT);
    await closed;
  });

  test('Cancel stops the transfer', async () => {
    const cancel = new AbortController();
    const { url, closed } = serveUnfinished('/a', stall);
    await expectFailure(url, 'Cancelled.', {
      signal: cancel.signal,
      ...whenReceiving(() => cancel.abort()),
    });
    await closed;
  });
});

test('nothing is requested for HTTP, when offline, or after an early Cancel', async () => {
  const url = server.serve('/a', article('A'));
  const cancel = new AbortController();
  cancel.abort();

  await expectFailure('http://pages.test/a', 'Only HTTPS pages can be captured.');
  await expectFailure(url, 'Cancelled.', { signal: cancel.signal });
  phone.online = false;
  await expectFailure(url, OFFLINE);
  expect(paths()).toEqual([]);
});

test('losing the connection part-way is reported as being offline', async () => {
  const goOffline = () => {
    phone.online = false;
    server.reset();
  };
  await expectFailure(server.handle('/a', stall), OFFLINE, whenReceiving(goOffline));
});

test('a declined "save anyway?"', async () => {
  const url = server.serve('/old', '', { Location: '/absent' }, 301);
  const message =
    'You chose not to save this page. The server returned 404 for https://pages.test/absent';
  await expectFailure(url, message, { acceptWarnings: async () => false });
  expect(paths()).toEqual(['/old', '/absent']);
});

test('the deadline has been cleared by the time "save anyway?" is asked', async () => {
  const started = jest.spyOn(globalThis, 'setTimeout');
  const cleared = jest.spyOn(globalThis, 'clearTimeout');
  const acceptWarnings = async () => {
    const index = started.mock.calls.findIndex(([, delay]) => delay === 30_000);
    return cleared.mock.calls.some(([timer]) => timer === started.mock.results[index].value);
  };
  expect(await failureOf(capture(archive, 'pages.test/absent', { acceptWarnings }))).toBeNull();
});

test('a file that does not read back as written', async () => {
  phone.beforeStep = (step, path) => step === 'digest' && appendFileSync(path, '!');
  await expectFailure(
    server.serve('/a', article('A')),
    'The file did not read back as it was written, so it was removed.'
  );
});

test('Cancel at any step of saving leaves the capture whole or absent', async () => {
  const url = server.serve('/a', article('Oxbow'));
  const outcomes = [];
  for (let at = 1, reached = Infinity; at <= reached; at++) {
    const cancel = new AbortController();
    reached = 0;
    let hasBegunFiles = false;
    phone.beforeStep = (step) => {
      if (++reached > at) return;
      hasBegunFiles ||= step === 'create';
      if (reached === at) cancel.abort();
    };
    const id = await capture(archive, url, { signal: cancel.signal }).catch((error) => {
      expect(error).toBeInstanceOf(Cancelled);
      return null;
    });
    phone.beforeStep = () => {};

    expect(id !== null).toBe(hasBegunFiles);
    outcomes.push(id ? 'saved' : 'absent');
    expect(await idsFound(archive, 'oxbow')).toEqual(id ? [id] : []);
    expect(await expectConsistent(archive)).toMatchObject(id ? [{ id, hasFile: true }] : []);
    if (id) await deleteCaptures(archive, [id]);
  }
  // Cancel works until the capture's first file is made.
  expect(outcomes.join(' ')).toMatch(/^(absent ){8,}(saved ?)+$/);
});

test('a long page that is cancelled at the last moment leaves no text in the log', async () => {
  const cancel = new AbortController();
  const url = server.serve('/a', `<p>${'Meander '.repeat(100_000)}`);
  // A small cache makes SQLite spill to its log before the commit, as a larger page would.
  phone.openDatabases[0].exec('PRAGMA cache_size = 10');
  phone.beforeStep = (step) =>
    step === 'sql' && filesHolding('meander').length > 0 && cancel.abort();

  await expectFailure(url, 'Cancelled.', { signal: cancel.signal });
  expect(filesHolding('eander')).toEqual([]);
});
