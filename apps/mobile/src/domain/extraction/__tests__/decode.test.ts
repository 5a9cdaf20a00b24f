import { readFileSync } from 'node:fs';

import { describeWith, testDataPath } from '../../../test-utils/outside';
import { decodeInSlices, detectEncoding } from '../decode';
import { isHtml } from '../mediaType';

const latin1 = (text) => Buffer.from(text, 'latin1');
const decode = (bytes, type) => [...decodeInSlices(bytes, type)].join('');

test.each([
  ['Text/HTML; charset=utf-8', true],
  ['application/xhtml+xml', true],
  ['text/html, text/html', true],
  ['text/plain, text/html; charset=utf-8, */*', true],
  ['text/html, application/pdf', false],
  ['text/plain; note="a, text/html"', false],
  ['html', false],
  ['', false],
  [null, false],
])('isHtml(%j)', (type, expected) => {
  expect(isHtml(type)).toBe(expected);
});

test.each([
  ['\xef\xbb\xbf<meta charset=big5>', 'text/html; charset=gbk', 'UTF-8'],
  ['<meta charset=big5>', 'text/html; Charset="gbk"', 'GBK'],
  ['', 'text/html; charset=gbk, text/html', 'GBK'],
  ['', 'text/plain; charset=gbk, text/html', 'UTF-8'],
  ['<meta charset=big5>', 'text/html; charset=nonsense', 'Big5'],
  [`<!--${' '.repeat(5000)}--><meta charset=latin1>`, null, 'windows-1252'],
  ['<meta charset=big5>', 'text/plain', 'UTF-8'],
  ['<meta charset=iso-2022-kr>', 'text/html', 'UTF-8'],
])('detectEncoding, case %#', (bytes, type, expected) => {
  expect(detectEncoding(latin1(bytes), type)).toBe(expected);
});

test.each([
  ['utf-8', 'f09f9880', '😀'],
  ['shift_jis', '93fa', '日'],
  ['euc-jp', 'c6fc', '日'],
  ['gbk', 'd6d0', '中'],
  ['big5', 'a4a4', '中'],
  ['euc-kr', 'c7d1', '한'],
  ['iso-8859-1', '80', '€'],
])('decodes %s across slices', (charset, hex, character) => {
  const bytes = Buffer.from(`78${hex.repeat(20_000)}`, 'hex');
  const slices = [...decodeInSlices(bytes, `text/html; charset=${charset}`)];
  expect(slices.length).toBeGreaterThan(1);
  expect(slices.join('')).toBe(`x${character.repeat(20_000)}`);
});

test('drops a byte order mark, and replaces bad bytes', () => {
  expect(decode(Buffer.from('\ufeffé\ud800x', 'utf16le'), 'text/html')).toBe('é\ufffdx');
  expect(decode(latin1('a\xffb\xe2\x82'), null)).toBe('a\ufffdb\ufffd');
  expect([...decodeInSlices(latin1('\xef\xbb\xbf'), null)]).toEqual([]);
});

describeWith(['testdata'], 'html5lib encoding tests', () => {
  const range = (first, last) => Array.from({ length: last - first + 1 }, (_, n) => first + n);

  // The listed cases declare nothing usable. They expect a browser's default, and ours is UTF-8.
  test.each([
    ['tests1.dat', 59, [0, 6, ...range(10, 20), 24, 25, 28, 29, 30, 33, 34, 35]],
    ['tests2.dat', 22, [...range(0, 4), 8, 9, 11, 12, 13, 15]],
    ['test-yahoo-jp.dat', 1, []],
  ])('%s', (file, count, undeclared) => {
    const data = readFileSync(testDataPath(`standards/html5lib-encoding/${file}`), 'latin1');
    const cases = [...data.matchAll(/#data\n([^]*?)\n#encoding\n(.*)/g)];
    expect(cases).toHaveLength(count);
    expect(cases.map(([, html]) => detectEncoding(latin1(html), null).toLowerCase())).toEqual(
      cases.map(([, , label], index) =>
        undeclared.includes(index) ? 'utf-8' : label.toLowerCase()
      )
    );
  });
});
