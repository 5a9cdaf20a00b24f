import * as fc from 'fast-check';

import { hostOf } from '../../support/urls';
import { describeWith, readTestJson, seeded } from '../../test-utils/outside';
import { checkAddress, checkText, httpsForm, MAX_ADDRESS_LENGTH } from '../address';

test.each([
  ['  https://pages.test/a \n', 'https://pages.test/a'],
  ['HTTPS://Pages.Test:443/A', 'https://pages.test/A'],
  ['pages.test', 'https://pages.test/'],
  ['pages.test:8443/a', 'https://pages.test:8443/a'],
  ['localhost:8443', 'https://localhost:8443/'],
  ['[::1]:8443/a', 'https://[::1]:8443/a'],
  ['//pages.test/a', 'https://pages.test/a'],
  ['bücher.test/wiki/Help:Links', 'https://xn--bcher-kva.test/wiki/Help:Links'],
  ['pages.test/web/https://other.test/', 'https://pages.test/web/https://other.test/'],
  ['https://pages.test/?to=https://other.test', 'https://pages.test/?to=https://other.test'],
  ['Read this: https://pages.test/a_(b) today', 'https://pages.test/a_(b)'],
  ['\u200ehttps://pages.test/a\u200b', 'https://pages.test/a'],
])('accepts %j', (typed, url) => {
  expect(checkAddress(typed)).toEqual({ ok: true, requestedUrl: url, urlToFetch: url });
});

test('keeps the fragment out of the request only', () => {
  expect(checkAddress('pages.test/a#part')).toEqual({
    ok: true,
    requestedUrl: 'https://pages.test/a#part',
    urlToFetch: 'https://pages.test/a',
  });
});

test.each([
  'http://example.org',
  'HTTP://pages.test/?to=https://pages.test/',
  'http:8080',
  'See http://pages.test/',
  'ftp://pages.test/',
  'javascript:alert(1)',
  'mailto:someone@pages.test',
  'tel:5550100',
  'file:///notes.html',
])('refuses the scheme of %j', (typed) => {
  expect(checkAddress(typed)).toEqual({ ok: false, message: 'Only HTTPS pages can be captured.' });
});

test.each([
  [' \n', /Enter the address/],
  ['https://', /needs a host/],
  ['https://?q', /needs a host/],
  ['/path/only', /needs a host/],
  ['https://pages.test:99999/', /host or port/],
  ['pages.test:port/a', /host or port/],
  ['https://pa<ges.test/', /host or port/],
  ['https://https://pages.test/', /just once/],
  ['https//pages.test/', /just once/],
  ['https://ann:secret@pages.test/', /user name or password/],
  ['https://:secret@pages.test/', /user name or password/],
  ['ann@pages.test', /user name or password/],
  ['https://pages.test/a https://pages.test/b', /more than one/],
  ['tide tables', /no address/],
  ['10.1000', /no address/],
])('names the fault in %j', (typed, cause) => {
  expect(checkAddress(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('limits the length of the address, as typed and as encoded', () => {
  const longest = 'https://pages.test/'.padEnd(MAX_ADDRESS_LENGTH, 'a');
  expect(checkAddress(`A headline ${longest}`).urlToFetch).toBe(longest);
  expect(checkAddress(`${longest}a`).message).toMatch(/too long.*2,048/);
  expect(checkAddress(`pages.test/${'я'.repeat(400)}`).message).toMatch(/too long/);
});

describe('a list', () => {
  const summary = (...args) =>
    checkText(...args).entries.map(({ labels, check }) => [
      labels.join(),
      check.requestedUrl ?? check.message,
    ]);
  const NOTES = '1. https://pages.test/a#one\n2. http://pages.test/a\n3. HTTPS://Pages.test/a#two';

  test('merges the addresses that would make the same request', () => {
    expect(summary(NOTES)).toEqual([
      ['1,3', 'https://pages.test/a#one'],
      ['2', 'Only HTTPS pages can be captured.'],
    ]);
    expect(summary(NOTES, new Set(['http://pages.test/a']))).toEqual([
      ['1,2,3', 'https://pages.test/a#one'],
    ]);
  });

  test('holds 500 addresses, repeats aside', () => {
    const text = Array.from({ length: 500 }, (_, n) => `https://pages.test/${n}\n`).join('');
    expect(checkText(text + text).entries).toHaveLength(500);
    expect(checkText(`${text}https://other.test/`).message).toMatch(/up to 500/);
    expect(checkText('a '.repeat(500_001)).message).toMatch(/too long.*1,000,000/);
  });
});

test.each([
  ['HTTP://pages.test:80/a#b', 'https://pages.test/a#b'],
  ['http://ann:secret@pages.test/', null],
  ['ftp://pages.test/', null],
])('the HTTPS form of %s is %s', (address, expected) => {
  expect(httpsForm(address)).toBe(expected);
});

test('fuzz: what is accepted is HTTPS without credentials, and is accepted again unchanged', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'http://', 'pages.test', ':8443', 'ü', '%2e', ...'/\\@:#?.[] \n'),
    fc.string({ unit: 'binary', maxLength: 2 })
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
      const result = checkAddress(pieces.join(''));
      if (!result.ok) return;
      expect(result.urlToFetch).toMatch(/^https:\/\/[^/@]+\/[^#\s]*$/);
      expect(checkAddress(result.requestedUrl)).toEqual(result);
    }),
    seeded(2000)
  );
});

describeWith(['testdata'], 'addresses in the test data', () => {
  test('reported faults', () => {
    const cases = ['cases.json', 'cases-2.json']
      .flatMap(readTestJson)
      .filter(({ kind }) => kind === 'url');
    expect(cases).not.toHaveLength(0);
    for (const { input, expected } of cases) {
      const urls = input.typed.map((typed) => checkAddress(typed).urlToFetch);
      expect(urls.map((url) => ({ requestUrl: url, domain: hostOf(url) }))).toEqual(
        expected.results
      );
    }
  });

  test('WPT typed addresses', () => {
    const cases = readTestJson('standards/wpt-url/urltestdata.json').filter(
      ({ base, input }) => base === null && input.startsWith('https://')
    );
    const differing = cases.filter(({ input, failure, username, password, href }) => {
      const expected = failure || username || password ? undefined : href.split('#')[0];
      return checkAddress(input).urlToFetch !== expected;
    });
    expect(cases).toHaveLength(44);
    // Text with a space in it gives its one https:// word.
    expect(differing.map(({ input }) => input)).toEqual(['https://x x:12']);
  });

  test('WPT international hosts', () => {
    const cases = readTestJson('standards/wpt-url/toascii.json').filter(({ input }) => input);
    const differing = cases.filter(({ input, output }) => {
      const result = checkAddress(`https://${input}/x`);
      return (result.ok ? hostOf(result.urlToFetch) : null) !== output;
    });
    expect(cases).toHaveLength(87);
    // Expo's URL does not check existing Punycode, and the second holds a no-break space.
    expect(differing.map(({ input }) => input)).toEqual(['xn--a.ß', 'www\u00a0.lookout.net']);
  });
});
