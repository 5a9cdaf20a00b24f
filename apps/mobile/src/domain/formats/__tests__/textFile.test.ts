import * as fc from 'fast-check';

import { utf8 } from '../../../support/bytes';
import { seeded } from '../../../test-utils/outside';
import { MAX_BLOCK_LENGTH } from '../../extraction/blocks';
import { readTextFile, writeTextFile } from '../textFile';

const text = (blocks) => Buffer.from(writeTextFile(blocks)).toString();

test('hidden text is marked and apart, and stays so when the file is read', () => {
  const blocks = [
    { text: 'Tolls' },
    { text: 'Free for all', hidden: true },
    { text: 'Cars', marker: '1.' },
    { text: ' pay', continues: true },
  ];
  const written =
    'Tolls\n1. Cars pay\n\n[Hidden text, which a browser would not have shown]\nFree for all';
  expect(text(blocks)).toBe(written);
  expect(readTextFile(utf8(written))).toMatchObject([
    { text: 'Tolls', inArticle: true },
    { text: '1. Cars pay' },
    { text: 'Free for all', hidden: true, inArticle: false },
  ]);
});

test('fuzz: any text comes back whole, in blocks that are not too long', () => {
  const line = fc
    .tuple(fc.constantFrom('a', '😀', 'b😀'), fc.integer({ min: 1, max: 5000 }))
    .map(([unit, times]) => unit.repeat(times));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
      const blocks = readTextFile(utf8(lines.join('\n')));
      expect(text(blocks)).toBe(lines.join('\n'));
      return blocks.every((b) => b.text.length <= MAX_BLOCK_LENGTH && b.text.isWellFormed());
    }),
    seeded(100)
  );
});
