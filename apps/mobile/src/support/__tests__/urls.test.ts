import { URL as ExpoURL } from 'whatwg-url-minimum';

import {
  readableAddress,
  readableHost,
  hostOf,
  isHttps,
  resolveUrl,
  withoutFragment,
} from '../urls';

test('the tests run on the URL class that a phone has', () => {
  expect(resolveUrl('https://pages.test/')).toBeInstanceOf(ExpoURL);
});

test('resolveUrl resolves against a base, and gives null for what is not a URL', () => {
  expect(resolveUrl('../река/?q=1#a', 'https://pages.test/r/old/x').href).toBe(
    'https://pages.test/r/%D1%80%D0%B5%D0%BA%D0%B0/?q=1#a'
  );
  expect(resolveUrl('https://[', 'https://pages.test/')).toBeNull();
  expect(resolveUrl('/a', 'no base')).toBeNull();
  expect(resolveUrl('/a')).toBeNull();
});

test.each([
  ['https://pages.test/a?b#c#d', 'https://pages.test/a?b'],
  ['https://pages.test/a#', 'https://pages.test/a'],
  ['https://pages.test/a%23b', 'https://pages.test/a%23b'],
])('withoutFragment(%s)', (url, expected) => {
  expect(withoutFragment(url)).toBe(expected);
});

test.each([
  ['https://Pages.Test:8443/a', 'pages.test'],
  ['https://bücher.test/', 'xn--bcher-kva.test'],
  ['https://[::1]:8443/', '[::1]'],
  ['not a URL', ''],
])('hostOf(%s)', (url, expected) => {
  expect(hostOf(url)).toBe(expected);
});

test.each([
  ['https://pages.test/', true],
  ['HTTPS://pages.test/', true],
  ['http://pages.test/?to=https://pages.test/', false],
  ['httpsx://pages.test/', false],
])('isHttps(%s)', (url, expected) => {
  expect(isHttps(url)).toBe(expected);
});

describe('addresses on the screen', () => {
  const punycode = (host) => hostOf(`https://${host}/`);

  test.each([
    'example.org',
    'bücher.example',
    'www.пример.рф',
    'сахар.рф',
    'новости.example',
    '日本語ドメインabc.jp',
    '한국.kr',
    'مثال.example',
    'ελλάδα.gr',
  ])('%s is shown as it is written', (host) => {
    expect(readableHost(punycode(host))).toBe(host);
  });

  test.each([
    'pаypal.com',
    'аррӏе.com',
    'gοogle.com',
    'ɡoogle.com',
    'bank.comノa.example',
    '☃.net',
  ])('%s could be mistaken, and stays in Punycode', (host) => {
    expect(readableHost(punycode(host))).toMatch(/xn--/);
  });

  test.each(['xn--.example', 'xn--apple-.com', 'xn--99999999999.example'])(
    '%s is left alone',
    (host) => {
      expect(readableHost(host)).toBe(host);
    }
  );

  test('letters in a path and a query are unescaped', () => {
    const written = 'https://bücher.example:8443/wiki/Москва–東京?q=é#ü';
    expect(readableAddress(new URL(written).href)).toBe(written);
  });

  test.each([
    'a%2Fb%20c%25',
    '%E2%80%AEfdp.exe',
    '%E2%80%8B',
    '%E3%85%A4',
    '%C2%A0',
    '%E9t%E9',
    '%C3',
  ])('the escapes in /%s stay', (path) => {
    expect(readableAddress(`https://example.org/${path}`)).toBe(`https://example.org/${path}`);
  });
});
