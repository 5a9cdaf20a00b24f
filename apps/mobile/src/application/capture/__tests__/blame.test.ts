import { failureOf, onBothPlatforms } from '../../../test-utils/library';
import { withLifecycle } from '../../../test-utils/lifecycle';
import { phone } from '../../../test-utils/phone/state';
import { CUT_SHORT, sendAndReset } from '../../../test-utils/responses';
import { article } from '../../../test-utils/server';
import { withPhoneAndServer } from '../../../test-utils/testPhone';
import { NEVER } from '../../../test-utils/unwatched';
import { requestPage } from '../capturePage';

const server = withPhoneAndServer();
const system = withLifecycle();

const request = (url, controls) => requestPage(url, { signal: NEVER, ...controls });
const redirectTo = (Location) => server.serve('/start', '', { Location }, 302);

/** Serves the start of a page, lets `happen` happen, and then resets the connection. */
const breakOffAfter = (happen) =>
  server.handle('/a', (response) => {
    happen();
    sendAndReset('HTTP/1.1 200 OK\r\n\r\n<p>Half')(response);
  });

onBothPlatforms(() => {
  test.each([
    ['https://unlisted.test/b', "That site's security certificate is not trusted."],
    ['https://gone.invalid/b', 'No site was found at that address.'],
    ['http://pages.test/b', 'That address is not HTTPS. Only HTTPS pages can be captured.'],
    ['https://other.test/a', CUT_SHORT],
  ])('a failure after a redirect to %s names that hop', async (target, reason) => {
    breakOffAfter(() => {});
    expect(await failureOf(request(redirectTo(target)))).toBe(
      `The site redirected to ${target}\n${reason}`
    );
  });

  test("a refused redirect's password is not repeated", async () => {
    const message = await failureOf(request(redirectTo('https://ann:secret@other.test/b')));
    expect(message).toMatch(/^The site redirected to https:\/\/other\.test\/b\n.*password/);
  });

  test('a download that breaks off in the background is called interrupted', async () => {
    const url = breakOffAfter(() => system.moveTo('inactive', 'background', 'active'));
    expect(await failureOf(request(url))).toMatch(/^The download was interrupted/);
    expect(server.requests).toHaveLength(1);
  });

  test('a glance at the notifications is no interruption', async () => {
    const url = breakOffAfter(() => system.moveTo('inactive', 'active'));
    expect(await failureOf(request(url))).toBe(CUT_SHORT);
  });

  test("the site's own refusal stands, whatever the device did meanwhile", async () => {
    const url = server.handle('/a', (response) => {
      system.moveTo('background');
      phone.online = false;
      response.writeHead(302, { Location: 'http://pages.test/b' }).end();
    });
    expect(await failureOf(request(url))).toMatch(/not HTTPS/);
  });

  test('an unusual network is not offline, and is told only the language', async () => {
    const { exchange } = await request(server.serve('/a', article('A')));
    expect(server.requests[0].headers['accept-language']).toBe('en-GB');
    expect(exchange.requestHeaders['Accept-Language']).toBe('en-GB');
  });

  test('where the device was right to say offline, the address is not blamed', async () => {
    phone.online = false;
    const attempt = request('https://gone.invalid/', { evenIfOffline: true });
    expect(await failureOf(attempt)).toMatch(/^You're offline/);
  });

  test('a device that says it is offline requests nothing, unless the user overrules it', async () => {
    const url = server.serve('/a', article('A'));
    phone.online = false;
    expect(await failureOf(request(url))).toMatch(/^You're offline/);
    expect(server.requests).toEqual([]);

    expect((await request(url, { evenIfOffline: true })).exchange.status).toBe(200);
    expect(server.requests).toHaveLength(1);
  });
});
