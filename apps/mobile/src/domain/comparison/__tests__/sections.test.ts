import { compared } from '../../../test-utils/alignment';
import { MAX_BLOCK_LENGTH } from '../../extraction/blocks';
import { shownPieces } from '../changes';
import { foldingOf, sectionsOf } from '../sections';

const textOf = ({ pieces }) => pieces.map(({ text }) => text).join('');

test('puts the article first, and counts neighbouring changes as one place', async () => {
  const sections = sectionsOf(
    await compared(
      ['~Home', 'One', 'Two', '#a'],
      ['~Shop', 'One', 'New', 'Newer', 'Two', 'End', '#b']
    )
  );
  expect(sections.map(({ name, places }) => [name, places])).toEqual([
    ['article', 2],
    ['rest', 1],
    ['hidden', 1],
  ]);
});

test('folds what is unchanged, but for a short line just before a change', async () => {
  const page = (fee) => ['Intro', 'Fees', `It is ${fee}.`, 'Outro'];
  const [section] = sectionsOf(await compared(page(5), page(6)));
  const folding = (index) => Object.values(foldingOf(section, index)).map((l) => l.map(textOf));
  expect(folding(0)).toEqual([['Intro'], ['Fees']]);
  expect(folding(2)).toEqual([['Outro'], []]);
});

test('cuts a very long paragraph between characters, so that most of it folds away', async () => {
  const half = '😀 word '.repeat(3000);
  const [{ groups }] = sectionsOf(await compared([`${half}${half}`], [`${half}not ${half}`]));
  expect(groups.map(({ isChanged }) => isChanged)).toEqual([false, true, false]);
  const texts = groups.flatMap(({ lines }) => lines.map(textOf));
  expect(texts.join('')).toBe(`${half}not ${half}`);
  expect(texts.filter((text) => text.length > MAX_BLOCK_LENGTH || !text.isWellFormed())).toEqual(
    []
  );
});

test('gives a sign to a change that could not be seen', () => {
  const pieces = [
    { kind: 'removed', text: '\n\t \u200b' },
    { kind: 'added', text: 'not ' },
  ];
  expect(shownPieces({ pieces }).map(({ text }) => text)).toEqual(['¶⇥␣␣', '\u2009', 'not ']);
});
