import * as fc from 'fast-check';

import { block, compared, versionOf } from '../../../test-utils/alignment';
import { seeded } from '../../../test-utils/outside';
import { isChange } from '../changes';
import { TooLargeToCompare } from '../limits';

const SIGNS = { same: ['', ''], added: ['{+', '+}'], removed: ['[-', '-]'] };
const written = ({ pieces }) => pieces.map(({ kind, text }) => SIGNS[kind].join(text)).join('');
const changesOf = async (earlier, later) =>
  (await compared(earlier, later)).visible.filter(isChange);

const TIDES = 'Volunteers walked the shore at low water through two winters.';
const NOTES = 'Their notebooks were copied out in spring and lodged with the county.';
const GAUGE = 'The gauge at the pier was read each morning by the harbour master.';

test.each([
  [
    'The fee is $1,500 a year.',
    'The fee is $1,600 a year.',
    'The fee is $[-1,500-]{+1,600+} a year.',
  ],
  ['We do not sell your data.', 'We do sell your data.', 'We do [-not -]sell your data.'],
  ['Let us eat, Grandma', 'Let us eat Grandma', 'Let us eat[-,-] Grandma'],
  ['It was sent to us today', 'It was sent to US today', 'It was sent to [-us-]{+US+} today'],
  ['name\tsize of it', 'name size of it', 'name[-\t-]{+ +}size of it'],
  ['Made in 🇩🇪 today 👍🏻', 'Made in 🇩🇰 today 👍🏿', 'Made in [-🇩🇪-]{+🇩🇰+} today [-👍🏻-]{+👍🏿+}'],
  ['今日の気温は高いです。', '今日の気温は低いです。', '今日の気温は[-高-]{+低+}いです。'],
  [
    'As stated before, we keep all records of the first kind for a year.',
    'As stated before, we erase each file of the last sort at once for a year.',
    'As stated before, we [-keep all records of the first kind-]{+erase each file of the last sort at once+} for a year.',
  ],
])('marks what changed in "%s"', async (earlier, later, expected) => {
  expect((await changesOf([earlier], [later])).map(written)).toEqual([expected]);
});

test('pairs an edited paragraph with its own earlier version, past a new one', async () => {
  const changes = await changesOf([TIDES], [GAUGE, TIDES.replace('two', 'three')]);
  expect(changes.map(({ kind }) => kind)).toEqual(['added', 'edited']);
});

test('shows a moved paragraph at both of its places, with any edit marked', async () => {
  const moved = await changesOf([TIDES, NOTES, GAUGE], [NOTES, GAUGE, TIDES]);
  expect(moved.map((line) => [line.kind, written(line)])).toEqual([
    ['movedAway', TIDES],
    ['movedHere', TIDES],
  ]);
  const edited = await changesOf([TIDES, NOTES, GAUGE], [NOTES, GAUGE, TIDES.replace('two', '3')]);
  expect(edited.map(({ kind }) => kind)).toEqual(['movedAway', 'movedHere']);
  expect(written(edited[1])).toContain('[-two-]{+3+}');
});

test('marks only the break when a paragraph is split', async () => {
  const changes = await changesOf([`${TIDES} ${NOTES}`], [TIDES, NOTES]);
  expect(changes.map(written)).toEqual([`${TIDES}[- -]{+\n+}${NOTES}`]);
});

test('takes no notice of where a long block was cut', async () => {
  const cutAt = (at) => [TIDES.slice(0, at), { ...block(TIDES.slice(at)), continues: true }];
  expect(await changesOf(cutAt(5), cutAt(22))).toEqual([]);
});

test('shows a renumbered clause', async () => {
  const clause = (marker) => [{ ...block(TIDES), kind: 'item', marker }];
  expect((await changesOf(clause('3.'), clause('4.'))).map(written)).toEqual([
    `[-3-]{+4+}. ${TIDES}`,
  ]);
});

test('shows the columns of a changed row', async () => {
  const table = (row) => [{ ...block(`Plan\tSeats\tPrice\n${row}`), kind: 'table' }];
  const changes = await changesOf(table('Pro\t5\t10'), table('Pro\t5\t12'));
  expect(changes.map(written)).toEqual(['Pro | 5 | [-10-]{+12+}']);
});

test('keeps changes of hidden text apart', async () => {
  const { visible, hidden } = await compared([TIDES, '#token 1'], [TIDES, '#token 2']);
  expect(visible.filter(isChange)).toEqual([]);
  expect(hidden.map(written)).toEqual(['token [-1-]{+2+}']);
});

const headline = (text) => ({ ...block(`~${text}`), kind: 'heading', level: 1 });

/** A paragraph that the article finder left out. */
const prose = (n) => `~${TIDES} There were ${n}. ${NOTES}`;

test.each([
  [
    'an overlooked lead',
    [headline('Tides'), prose(1), GAUGE],
    [headline('Tides'), prose(2), GAUGE],
    true,
  ],
  [
    'text that goes on past the border',
    [GAUGE, '~Part two', ...[1, 2, 3].map(prose)],
    [GAUGE, '~Part two', ...[1, 2, 3, 4].map(prose)],
    true,
  ],
  [
    'a last line that an edit puts outside',
    [TIDES, 'We do not sell data'],
    [TIDES, '~We do sell data'],
    true,
  ],
  ['a year in a long footer', [GAUGE, prose(2025)], [GAUGE, prose(2026)], false],
  [
    'a long teaser swapped within the article',
    [
      TIDES,
      `~Read how the storm of the century took the roof of the church and of the inn in one night.`,
      NOTES,
    ],
    [
      TIDES,
      `~See why the mayor of the town sold the keys of the hall and of the gaol in one day, for a song.`,
      NOTES,
    ],
    false,
  ],
  [
    'a top heading in the footer',
    [TIDES, headline('Sale in May')],
    [TIDES, headline('Sale in June')],
    false,
  ],
  ['a paragraph added at the end', [TIDES, '~Home'], [TIDES, NOTES, '~Home'], true],
  ['a new headline', [headline('Tides rise'), TIDES], [headline('Tides fall'), TIDES], true],
  ['a whole new article', ['~Home', TIDES], ['~Home', NOTES], true],
  [
    'an edit that only one version calls article',
    [TIDES, 'Fee: 5 a day', NOTES],
    [TIDES, '~Fee: 6 a day', NOTES],
    true,
  ],
  [
    'an advert within the article',
    [TIDES, '~Buy boots', NOTES],
    [TIDES, '~Sail away', NOTES],
    false,
  ],
  ['a menu, while the border moves', [TIDES, 'Share', '~Home'], [TIDES, '~Share', '~Shop'], false],
  [
    'a counter on the border',
    [TIDES, '~5 found this helpful', '~Home'],
    [TIDES, '6 found this helpful', '~Home'],
    false,
  ],
  [
    'a link past a moved border',
    [TIDES, '~Related', '~Home'],
    [TIDES, 'Related', 'Storm', '~Home'],
    false,
  ],
  [
    'a menu that moves past the article',
    ['~a', '~b', '~c', TIDES],
    [TIDES, '~a', '~b', '~c'],
    false,
  ],
])('whether the article changed with %s', async (_, earlier, later, expected) => {
  const changes = await changesOf(earlier, later);
  expect(changes).not.toEqual([]);
  expect(changes.some(({ inArticle }) => inArticle)).toBe(expected);
});

test.each([
  ['Fares rise by 5%', 'Fares rise by 8%', true],
  ['The sea wall will hold, say engineers', 'Town told to pack up and leave', true],
  ['1 August, 2024', '13 July 2026', true],
  ['Stand: 01.08.2024', 'Stand: 13.07.2026', true],
  ['2024年8月1日', '2026年7月13日', true],
  ['12 comments', '2019 comments', false],
  ['By Ann Lee, 3 hours ago', 'By Ann Lee, 2 days ago', false],
  ['Buy boots', 'Sail away', false],
])('whether "%s" under the headline is the article’s', async (earlier, later, expected) => {
  const page = (line) => ['~Home', headline('Tides'), `~${line}`, '~Share', TIDES];
  const changes = await changesOf(page(earlier), page(later));
  expect(new Set(changes.map(({ inArticle }) => inArticle))).toEqual(new Set([expected]));
});

test.each([
  ['Effective May 2024', [headline('Terms')], true],
  ['Monday 6 May 2024', [headline('Terms')], false],
  ['The wall stood until 2024', [], true],
  ['Updated May 2024', ['~a', '~b', '~c', '~d', headline('Terms')], false],
])('whether "%s" above the article is its own', async (line, between, expected) => {
  const page = (text) => [`~${text}`, ...between, TIDES];
  const changes = await changesOf(page(line), page(line.replace('2024', '2025')));
  expect(changes.map(({ inArticle }) => inArticle)).toEqual([expected]);
});

test('refuses texts that differ beyond the limit, and names it', async () => {
  const page = (name) => Array.from({ length: 300 }, (_, n) => `${name}${n} `.repeat(800));
  const comparing = compared(page('a'), page('b'));
  await expect(comparing).rejects.toBeInstanceOf(TooLargeToCompare);
  await expect(comparing).rejects.toThrow('limit 2,000,000 characters');
  await expect(compared(['a\n'.repeat(100_001)], ['b'])).rejects.toThrow('limit 100,000 each');
});

test('fuzz: the changes turn the earlier text into the later', async () => {
  const word = fc.constantFrom(
    ...'sea shore 15 -1.5 , 東 京 é 😀'.split(' '),
    ' ',
    '\t',
    TIDES,
    NOTES
  );
  const text = fc.array(word, { minLength: 1, maxLength: 8 }).map((words) => `x${words.join(' ')}`);
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(4), text), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(text, { maxLength: 12 }), edits, async (earlier, steps) => {
      const later = [...earlier];
      for (const [from, to, kind, fresh] of steps) {
        const [old = fresh] = later.splice(from % (later.length || 1), Number(kind > 0));
        const lines = [[fresh], [], [old], [old + fresh], old.split(/(?<=\.) (?=T)/)][kind];
        later.splice((kind === 2 ? to : from) % (later.length + 1), 0, ...lines);
      }
      const { visible } = await compared(earlier, later);
      expect(versionOf(visible, 'earlier')).toBe(earlier.join('\n'));
      expect(versionOf(visible, 'later')).toBe(later.join('\n'));
    }),
    seeded(300)
  );
});
