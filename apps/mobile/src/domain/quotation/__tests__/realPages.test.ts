import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { checked, textsOf, verdictOf } from '../../../test-utils/alignment';
import { extracted } from '../../../test-utils/extraction';
import { describeWith, readTestJson, seeded, testDataPath } from '../../../test-utils/outside';
import { quotableOf } from '../selection';

const LENGTH = 14;

/** The words of a passage of a real page, each with the spacing that follows it. */
function passageOf({ text, words }, from) {
  const first = from % (words.length - LENGTH + 1);
  const starts = words.slice(first, first + LENGTH).map(([start]) => start);
  return starts.map((start, n) => text.slice(start, starts[n + 1] ?? words[first + n][1]));
}

const changed = (word) =>
  /\d/.test(word)
    ? word.replace(/\d/, (digit) => (Number(digit) + 1) % 10)
    : word.replace(/\p{L}/u, (letter) => (/\p{sc=Latin}/u.test(letter) ? 'qz' : '龘'));

describeWith(['testdata'], 'passages of real pages', () => {
  test.each(readTestJson('pages/expected.json'))('fuzz: $file', async ({ file, contentType }) => {
    const bytes = readFileSync(testDataPath(`pages/${file}`));
    const blocks = [...(await extracted(bytes, contentType, 'https://pages.test/')).blocks];
    // Words in square brackets are free to differ, so such passages prove nothing here.
    const paragraphs = blocks
      .filter(({ hidden }) => !hidden)
      .map((block) => quotableOf(block))
      .filter(({ text, words }) => words.length >= LENGTH && !/[[\]]/.test(text));
    const whole = blocks.find(({ text }) => /\p{L}/u.test(text)).text;
    expect(verdictOf(await checked(whole, blocks))).toBe('Found');
    if (paragraphs.length === 0) return;

    const draws = [fc.constantFrom(...paragraphs), fc.nat(), fc.nat(LENGTH - 1)];
    await fc.assert(
      fc.asyncProperty(...draws, async (paragraph, from, at) => {
        const words = passageOf(paragraph, from);
        const shortened = [...words.slice(0, 5), '… ', ...words.slice(9)];
        for (const typed of [words.join(''), shortened.join('')]) {
          expect([typed, verdictOf(await checked(typed, blocks))]).toEqual([typed, 'Found']);
        }

        const typed = words.with(at, changed(words[at])).join('');
        // A page may well have both "1 May" and "2 May".
        fc.pre(!blocks.some(({ text }) => text.includes(typed)));
        const finding = await checked(typed, blocks);
        expect([typed, verdictOf(finding)]).toEqual([typed, 'Differs']);
        const marks = textsOf(finding.quotation, 'differs');
        expect(marks).toHaveLength(1);
        expect(changed(words[at])).toContain(marks[0]);
      }),
      { ...seeded(4), endOnFailure: true }
    );
  });
});
