import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { tokenOf, tokensToFind, visitGrams } from '../grams';

function tokensOf(text) {
  const tokens = new Set();
  visitGrams(text, (gram) => tokens.add(tokenOf(gram)));
  return [...tokens];
}

const mayHold = (text, term) =>
  tokensToFind(term).every((wanted) =>
    tokensOf(text).some((token) => token.startsWith(wanted.replace('*', '')))
  );

test('fuzz: text has every token that any piece of it asks for', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'abcж1.  日本한😀'), maxLength: 12 });
  await fc.assert(
    fc.property(text, text, text, (before, term, after) => mayHold(before + term + after, term)),
    seeded(2000)
  );
});

test.each([
  ['nation senator', 'nato', true],
  ['nation atom', 'nato', false],
  ['heroic baron eron', 'heron', false],
  ['teess eesse esser', 'teesser', false],
  ['本日', '日本', false],
  ['water under', 'under water', false],
])('"%s" may hold "%s": %s', (text, term, expected) => {
  expect(mayHold(text, term)).toBe(expected);
});

test('tokens stay as stored libraries hold them', () => {
  expect(tokensToFind('the weir sluice 日本').join(' ')).toBe(
    '726o500 v2geb* uhove79 9fpqq00 fs74g00 0knia00'
  );
});
