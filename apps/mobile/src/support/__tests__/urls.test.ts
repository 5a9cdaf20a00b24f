import { URL as ExpoURL } from 'whatwg-url-minimum';

import { hostOf, isHttps, resolveUrl, withoutFragment } from '../urls';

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
