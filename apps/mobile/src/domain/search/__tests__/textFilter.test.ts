import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { TextFilter } from '../textFilter';

const mayHold = (filter, term) =>
  new TextFilter()
    .add(term)
    .list()
    .every((bit) => filter.bits[bit]);

test('fuzz: a filter never rules out a piece of its own text', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aabc  я日本'),
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(text, fc.nat(), fc.integer({ min: 1, max: 20 }), (whole, start, length) => {
      const piece = whole.slice(start % whole.length).slice(0, length);
      expect(mayHold(new TextFilter().add(whole), piece)).toBe(true);
    }),
    seeded(500)
  );
});

test('a filter rules out a phrase whose words stand apart, though their edges meet elsewhere', () => {
  expect(mayHold(new TextFilter().add('both hands have done with it'), 'with have')).toBe(false);
});

test('the filter of a long Chinese text rules out most pairs of characters that it lacks', () => {
  const han = (n) => 0x4e00 + (createHash('sha256').update(`${n}`).digest().readUInt16BE() % 1500);
  const drawn = String.fromCharCode(...Array.from({ length: 7000 }, (_, n) => han(n)));
  const text = drawn.slice(0, 6000);
  const filter = new TextFilter().add(text);
  const absent = drawn
    .slice(6000)
    .match(/../g)
    .filter((pair) => !text.includes(pair));
  expect(absent.filter((pair) => mayHold(filter, pair)).length / absent.length).toBeLessThan(0.05);
});
