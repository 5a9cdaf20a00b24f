import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { createPartCutter } from '../textParts';

function cut(...pushes) {
  const cutter = createPartCutter();
  pushes.forEach((text) => cutter.push(text));
  return [...cutter.finish()];
}
const x = (count) => 'x'.repeat(count);

test.each([
  ['empty text', '', []],
  ['text that just fits', x(4096), [4096]],
  ['after a line, sooner than a later space', `${x(3000)}\n${x(500)} ${x(900)}`, [3001, 1401]],
  ['after a space, when the line ends too early', `${x(2046)}\n${x(953)} ${x(2000)}`, [3001, 2000]],
  ['after a line at the shortest length', `${x(2047)}\n${x(3000)}`, [2048, 3000]],
  ['at the limit, when the line ends too late', `${x(4096)}\nx`, [4096, 2]],
  ['before a surrogate pair', `${x(4095)}😀x`, [4095, 3]],
  ['before a letter with marks', `${x(4094)}e\u0323\u0301x`, [4094, 4]],
  ['before a letter with a mark outside the BMP', `${x(4096)}\u{e0100}`, [4095, 3]],
  ['among endless marks', '\u0301'.repeat(5000), [4096, 904]],
  ['between endless marks that are pairs', `x${'\u{e0100}'.repeat(2500)}`, [4095, 906]],
])('cuts %s', (_name, text, lengths) => {
  expect(cut(text).map((part) => part.length)).toEqual(lengths);
});

test('fuzz: parts are bounded, well formed and join back, however the text is pushed', () => {
  const run = fc
    .tuple(fc.constantFrom('x', '語', '😀', 'e\u0301', '\u{e0100}', ' ', '\n'), fc.nat(2500))
    .map(([unit, count]) => unit.repeat(count));
  fc.assert(
    fc.property(fc.array(run), fc.integer({ min: 1, max: 5000 }), (runs, size) => {
      const text = runs.join('');
      const parts = cut(text);
      expect(parts.join('')).toBe(text);
      parts.forEach((part, index) => {
        expect(part.length).toBeLessThanOrEqual(4096);
        expect(part.length).toBeGreaterThanOrEqual(index === parts.length - 1 ? 1 : 2048);
        expect(part.isWellFormed()).toBe(true);
      });
      expect(cut(...(text.match(new RegExp(`[^]{1,${size}}`, 'g')) ?? []))).toEqual(parts);
    }),
    seeded(200)
  );
});
