import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { fold } from '../fold';
import { PassageFinder } from '../passage';
import { foldTerm } from '../query';
import { BlockFolder } from '../searchedText';

const blockOf = (given) => ({
  kind: 'paragraph',
  inArticle: true,
  ...(typeof given === 'string' ? { text: given } : given),
});

function matchesIn(blocks, typed) {
  const finder = new PassageFinder(foldTerm(typed));
  return blocks.flatMap((block, position) => [...finder.take({ ...block, position })]);
}

function written(blocks, { block, start, end, endBlock = block }) {
  const texts = blocks.slice(block, endBlock + 1).map(({ text }) => text);
  texts.push(texts.pop().slice(0, end));
  return texts.join('¶').slice(start);
}

test.each([
  [['Navier–Stokes, −5, a—b'], '-', ['–', '−', '—']],
  [['کتاب فارسی'], '\u0643تاب فارس\u064a', ['کتاب فارسی']],
  [['سال ۱۴۰۲ و ١٤٠٢'], '1402', ['۱۴۰۲', '١٤٠٢']],
  [['ٱلمدرسة'], 'المدرسه', ['ٱلمدرسة']],
  [['Hawaiʻi doesn´t'], "hawai'i doesn't", ['Hawaiʻi doesn´t']],
  [['a 5′ 6″ plank'], `5' 6"`, ['5′ 6″']],
  [['צה״ל'], 'צה"ל', ['צה״ל']],
  [['9〜10時'], '9～10', ['9〜10']],
  [['10⁶ and 106'], '106', ['106']],
  [['10⁻⁶ and 10⁶'], '10^6', ['10⁶']],
  [['10⁶ and 106'], '10⁶', ['10⁶']],
  [['CO₂ and 5 m²'], 'co2 and 5 m2', ['CO₂ and 5 m²']],
  [['1½ cups'], '11', []],
  [['1½ cups'], '1 1/2', ['1½']],
  [['il dit « non »'], '" non "', ['« non »']],
  [['Maße, Maße'], 'masse', ['Maße', 'Maße']],
  [['aaaa'], 'aa', ['aa', 'aa']],
  [['if x:\n    y\t\tz'], 'x: y z', ['x:\n    y\t\tz']],
  [['the end', 'A', 'start'], 'end a st', ['end¶A¶st']],
  [['half', { text: 'way', continues: true }], 'halfway', ['half¶way']],
  [['港の水\n位が'], '水位', ['水\n位']],
  [[{ kind: 'table', text: '港の水\n位が' }], '水位', []],
  [[{ text: '25[3] ships', marks: [[2, 5, 'footnote']] }], '25 ships', ['25[3] ships']],
  [[{ text: '25[3] ships', marks: [[2, 5, 'footnote']] }], '25', ['25']],
  [[{ text: 'a [1] b', marks: [[2, 5, 'footnote']] }], 'a b', ['a [1] b']],
])('in %j, %s finds %j', (given, typed, expected) => {
  const blocks = given.map(blockOf);
  expect(matchesIn(blocks, typed).map((match) => written(blocks, match))).toEqual(expected);
});

test('piled marks and signs that stand for phrases do not swell', () => {
  expect(fold('\ufdfa'.repeat(1000))).toHaveLength(1000);
  expect(fold(`a${'\u0f71\u0f72\u200b'.repeat(1000)}b`)).toHaveLength(10);
  expect(fold('a\0\u0001 \n\u00a0b')).toBe('a b');
});

test('fuzz: each match in the folded text is found, at written text that folds to it', () => {
  const piece = fc.constantFrom(...'ab1ßΣİ日ﬁ²½ \n\u00a0\u00ad', 'e\u0301', '😀', 'ｶﾞ', '한', '𝐁');
  const text = fc.array(piece, { minLength: 1, maxLength: 30 }).map((pieces) => pieces.join(''));
  const blocks = fc.array(
    text.map((each) => blockOf({ kind: 'table', text: each })),
    { minLength: 1, maxLength: 5 }
  );
  fc.assert(
    fc.property(blocks, fc.nat(), fc.integer({ min: 1, max: 12 }), (page, start, length) => {
      const folder = new BlockFolder();
      const folded = [...page.map((block) => folder.fold(block)).join('')];
      const term = folded
        .slice(start % (folded.length + 1))
        .slice(0, length)
        .join('')
        .trim();
      fc.pre(term !== '');
      const matches = matchesIn(page, term);
      expect(matches).toHaveLength(folded.join('').split(term).length - 1);
      for (const match of matches) {
        expect(fold(written(page, match).replaceAll('¶', ' '))).toContain(term);
      }
    }),
    seeded(500)
  );
});
