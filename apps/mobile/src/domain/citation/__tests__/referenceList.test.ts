import * as fc from 'fast-check';

import {
  AWKWARD_TEXT,
  itemsOf,
  pageFields,
  pandoc,
  person,
  starred,
} from '../../../test-utils/citations';
import { describeWith, seeded } from '../../../test-utils/outside';
import { noPause } from '../../../test-utils/unwatched';
import { bibliographyFile } from '../bibliography';
import { formatList } from '../referenceList';

const work = (title, published, authors = [person('Doe', 'Jane')]) =>
  pageFields({ title, published, authors, container: '', url: '' });
const listed = async (works, style) =>
  (await formatList(itemsOf(works), style, noPause)).map(({ runs }) => starred(runs));

test('APA letters the works of one year by date, then by title without its article', async () => {
  const works = [
    work('Ants', '2020-05-01'),
    work('Zebras', '2020'),
    work('The mud', '2020'),
    work('Bees', '2020-02-11'),
    work('Sand', ''),
    work('A wave', ''),
    work('Reefs', '2021'),
  ];
  expect(await listed(works, 'apa')).toEqual([
    'Doe, J. (n.d.-a). *Sand*.',
    'Doe, J. (n.d.-b). *A wave*.',
    'Doe, J. (2020a). *The mud*.',
    'Doe, J. (2020b). *Zebras*.',
    'Doe, J. (2020c, February 11). *Bees*.',
    'Doe, J. (2020d, May 1). *Ants*.',
    'Doe, J. (2021). *Reefs*.',
  ]);
});

test('the letters go on past z', async () => {
  const works = Array.from({ length: 28 }, (_, index) => work(`Part ${index + 1}`, '2020'));
  expect((await listed(works, 'apa')).slice(25)).toEqual([
    'Doe, J. (2020z). *Part 26*.',
    'Doe, J. (2020aa). *Part 27*.',
    'Doe, J. (2020ab). *Part 28*.',
  ]);
});

test('a work with no author is placed by its title, and gets no dash', async () => {
  const works = [
    work('Zebras', '2020'),
    work('“The eel”', '2020', []),
    work('Cod', '2020', []),
    work('Mud', '2021'),
  ];
  expect(await listed(works, 'mla')).toEqual([
    '*Cod*. 2020.',
    'Doe, Jane. *Mud*. 2021.',
    '———. *Zebras*. 2020.',
    '*“The Eel.”* 2020.',
  ]);
});

test('a page captured twice is listed once, and an empty citation not at all', async () => {
  const works = [work('Mud', '2020'), work('', '', []), work('Mud', '2020')];
  expect(await listed(works, 'apa')).toEqual(['Doe, J. (2020). *Mud*.']);
});

test('fuzz: the list is the same in whatever order the captures come', async () => {
  const any = fc
    .tuple(
      fc.constantFrom('Mud', 'The mud', 'mud', 'Éel', ''),
      fc.constantFrom('', '2020', '2020-03', 'Spring 2020', '2021'),
      fc.subarray([person('Doe', 'Jane'), person('Doe', 'Jo'), { literal: 'Doe' }])
    )
    .map((parts) => work(...parts));
  await fc.assert(
    fc.asyncProperty(
      fc.array(any),
      fc.constantFrom('apa', 'mla', 'chicago'),
      async (works, style) => {
        expect(await listed([...works].reverse(), style)).toEqual(await listed(works, style));
      }
    ),
    seeded(150)
  );
});

describeWith(['pandoc'], 'the file for Word', () => {
  test('holds the heading and every entry, with its italics and nothing else as markup', async () => {
    const titles = [...AWKWARD_TEXT, '海 🌊 “tides”'];
    const items = itemsOf(titles.map((title) => work(title, '2020')));
    const { bytes } = await bibliographyFile(items, { style: 'apa' }, noPause);
    const [heading, ...paragraphs] = JSON.parse(pandoc(bytes, '-f', 'docx', '-t', 'json')).blocks;
    const read = (inlines) =>
      inlines
        .map(({ t, c }) => ({ Str: c, Space: ' ' })[t] ?? (t === 'Emph' ? `*${read(c)}*` : t))
        .join('');

    expect([heading.t, read(heading.c[2])]).toEqual(['Header', 'References']);
    const entries = await formatList(items, 'apa', noPause);
    expect(entries).toHaveLength(titles.length);
    expect(paragraphs.map(({ c }) => read(c))).toEqual(entries.map(({ runs }) => starred(runs)));
  });
});
