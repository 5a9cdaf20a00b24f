import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { depthOf, tableOf } from '../layout';
import { coverageOf, rangesByBlock, runsOf } from '../runs';
import { directionOf } from '../script';

test('fuzz: runs cover the text once and in order, and the later range wins', () => {
  const range = fc.tuple(fc.nat(40), fc.nat(40), fc.constantFrom('a', 'b', 'c'));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), fc.array(range), (length, ranges) => {
      const drawn = runsOf(coverageOf(length, ranges), 0, length).flatMap(([start, end, kind]) =>
        Array.from({ length: end - start }, (_, n) => [start + n, kind])
      );
      const kindAt = (at) => ranges.findLast(([start, end]) => start <= at && at < end)?.[2];
      expect(drawn).toEqual(Array.from({ length }, (_, at) => [at, kindAt(at)]));
    }),
    seeded(100)
  );
});

test('a passage over three blocks takes up all of the middle one', () => {
  const ranges = rangesByBlock([['match', [{ block: 4, start: 7, end: 2, endBlock: 6 }]]]);
  expect([...ranges]).toEqual([
    [4, [[7, Infinity, 'match']]],
    [5, [[0, Infinity, 'match']]],
    [6, [[0, 2, 'match']]],
  ]);
});

test('an empty cell keeps the others in their columns', () => {
  const { rows, columnWidths } = tableOf('\t2023\t2024\n東京都\t\t7', 20);
  expect(rows.map((cells) => cells.map(({ text }) => text))).toEqual([
    ['', '2023', '2024'],
    ['東京都', '', '7'],
  ]);
  expect(columnWidths).toEqual([9, 7, 7]);
});

test.each([
  ['are stretched to fill the line', 'ab\tabcdefg', [10, 20]],
  ['of prose wrap to fit it', `abc\t${'some words '.repeat(9)}`, [6, 24]],
  ['of Japanese wrap to fit it', `${'東京'.repeat(20)}\t${'some words '.repeat(9)}`, [15, 15]],
  ['scroll sooner than break a word', `${'a'.repeat(20)}\t${'some words '.repeat(9)}`, [23, 29]],
])('columns %s', (_, text, widths) => expect(tableOf(text, 30).columnWidths).toEqual(widths));

test('depth in a block goes by drawn lines, not by characters', () => {
  const text = `${'a\n'.repeat(10)}${'b'.repeat(400)}`;
  expect(depthOf({ kind: 'paragraph', text }, 20, 40)).toBe(0.5);
  expect(depthOf({ kind: 'preformatted', text: text.slice(0, 120) }, 20, 40)).toBe(10 / 11);
  expect(depthOf({ kind: 'preformatted', text }, 20, 40)).toBe(0.5);
});

test.each([
  ['BBC عربي هي خدمة إخبارية', 'rtl'],
  ['שלום', 'rtl'],
  ['سلام is a greeting in Arabic and Persian', 'ltr'],
  ['2024', 'ltr'],
])('%s runs %s', (text, direction) => expect(directionOf(text)).toBe(direction));
