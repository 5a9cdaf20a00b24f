import { block } from '../../../test-utils/alignment';
import { noPause } from '../../../test-utils/unwatched';
import { passageLink } from '../passageLink';
import { placeQuotations } from '../savedQuotations';
import { anchorOf, brokenAtCuts, quotableOf } from '../selection';

const wordsOf = (text) => {
  const quotable = quotableOf(block(text));
  return quotable.words.map((range) => quotable.text.slice(...range)).join('|');
};

test('offers words with their punctuation, and characters in scripts without spaces', () => {
  expect(wordsOf('“Well-kept,” he said[2]—twice – [deleted: not] now.')).toBe(
    '“Well-kept,”|he|said—|twice|now.'
  );
  expect(wordsOf('彼は「東京」へ。')).toBe('彼|は|「東|京」|へ。');
});

test('places a passage by its context, in a text that is cut and spaced otherwise', async () => {
  const quotable = quotableOf(
    block('At noon the tide turned,[1] slowly. At dusk the tide turned, fast.')
  );
  const [noon, dusk] = [anchorOf(quotable, 2, 5), anchorOf(quotable, 10, 8)];
  expect([noon.text, dusk.text]).toEqual(['the tide turned, slowly.', 'the tide turned,']);
  const blocks = [
    '~Menu',
    'At noon the  tide',
    'turned, slowly.',
    'At dusk the tide turned, fast.',
  ];
  const lost = { text: 'the wind rose', before: '', after: '' };
  expect(await placeQuotations([noon, dusk, lost], blocks.map(block), noPause)).toEqual([
    { block: 1, start: 8, endBlock: 2, end: 14 },
    { block: 3, start: 8, endBlock: 3, end: 23 },
    null,
  ]);
});

test.each([
  ['a well-kept log, & more', '', 'a%20well%2Dkept%20log%2C%20%26%20more'],
  ['the tide', 'Then at dusk ', 'at%20dusk-,the%20tide'],
  ['a b c d e f g h i j k', '', 'a%20b%20c%20d%20e,g%20h%20i%20j%20k'],
  ['the tide', `${'x'.repeat(74)} dusk `, 'dusk-,the%20tide'],
  ['one row\tanother', '', 'one%20row,another'],
])('links to "%s"', (text, before, directive) => {
  expect(passageLink('https://example.org/a?b#top', { text, before, after: '' })).toBe(
    `https://example.org/a?b#:~:text=${directive}`
  );
});

test.each([
  ['It rose.[1] Then it fell[2] back.', [1, 3], 'It-,rose.,Then it'],
  ['It rose.[1] Then it fell[2] back.', [2, 4], 'Then it fell'],
  ['A plot of 40 m² in all', [3, 6], 'plot of-,40 m,in all'],
  ['昨日、政府は予算を発表した。以上', [3, 8], '昨日、政-,府は予算を発,-表した。'],
])('links to words of "%s" by terms that a browser can match', (text, ends, directive) => {
  const paragraph = quotableOf(block(text));
  const link = passageLink(
    'https://a.test/',
    brokenAtCuts(anchorOf(paragraph, ...ends), paragraph)
  );
  expect(decodeURIComponent(link)).toBe(`https://a.test/#:~:text=${directive}`);
});
