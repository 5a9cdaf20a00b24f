import * as fc from 'fast-check';

import { AWKWARD_TEXT, person } from '../../../test-utils/citations';
import { seeded } from '../../../test-utils/outside';
import { checkCitation } from '../../../validation/citationForm';
import { CITATION_LIMITS } from '../fields';
import { prefillCitation } from '../prefill';

function prefill({
  title = null,
  tags = {},
  ld = [],
  url = 'https://www.coast.test/a',
  finalUrl = url,
}) {
  const pairs = Object.entries(tags).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, value])
  );
  const jsonLd = ld.map((data) => (typeof data === 'string' ? data : JSON.stringify(data)));
  return prefillCitation(
    { title, metadata: { tags: pairs, jsonLd }, language: '', blocks: [], clues: [], links: [] },
    url,
    finalUrl
  );
}
const article = (properties) => ({ '@type': 'NewsArticle', headline: 'Tides', ...properties });

test('a page that says nothing gives only its address', () => {
  const { kind, url, authors, ...rest } = prefill({});
  expect([kind, url, authors]).toEqual(['webpage', 'https://www.coast.test/a', []]);
  expect(new Set(Object.values(rest))).toEqual(new Set(['']));
});

test('each source gives way to the one above it', () => {
  const scholarly = { citation_title: 'A', citation_author: 'Ann Abel', citation_date: '2001/2/3' };
  const dublin = { 'dcterms.title': 'B', 'dc.creator': 'Bo B', 'dc.date': '2002' };
  const ld = [article({ headline: 'C', author: 'Cy C', datePublished: '2003-04-05T23:00-08:00' })];
  const social = { 'og:title': 'D', author: 'Di D', 'article:published_time': '2004-05-06' };
  const found = [
    { tags: { ...social, ...dublin, ...scholarly }, ld },
    { tags: { ...social, ...dublin, citation_title: ' ', citation_date: 'soon' }, ld },
    { tags: social, ld },
    { tags: social },
    {},
  ].map((page) => prefill({ title: 'E', ...page }));
  expect(found.map(({ title, authors, published }) => [title, authors, published])).toEqual([
    ['A', [person('Abel', 'Ann')], '2001-02-03'],
    ['B', [{ literal: 'Bo B' }], '2002'],
    ['C', [{ literal: 'Cy C' }], '2003-04-05'],
    ['D', [{ literal: 'Di D' }], '2004-05-06'],
    ['E', [], ''],
  ]);
});

const JOURNAL = {
  kind: 'article-journal',
  container: 'Tides',
  volume: '12',
  issue: '3',
  pages: '5-9',
  doi: '10.1000/x',
};

test('a journal article from citation tags', () => {
  const tags = {
    citation_journal_title: 'Tides',
    citation_authors: 'Smith JK;van Dam, Eva;The Tide Consortium;',
    citation_volume: '12',
    citation_issue: '3',
    citation_firstpage: '5',
    citation_lastpage: '9',
    citation_doi: 'doi:10.1000/x',
  };
  expect(prefill({ tags })).toMatchObject({
    ...JOURNAL,
    authors: [
      person('Smith', 'J. K.'),
      person('van Dam', 'Eva'),
      { literal: 'The Tide Consortium' },
    ],
  });
});

test('a journal article from JSON-LD', () => {
  const periodical = { '@type': 'Periodical', name: 'Tides' };
  const work = article({
    isPartOf: { issueNumber: 3, isPartOf: { volumeNumber: '12', isPartOf: periodical } },
    pageStart: 5,
    pageEnd: 9,
    identifier: { '@type': 'PropertyValue', value: '10.1000/x' },
  });
  expect(prefill({ ld: [{ '@type': 'WebPage', mainEntity: work }] })).toMatchObject(JOURNAL);
});

test('references within a JSON-LD graph are followed', () => {
  const graph = [
    article({ headline: 'Salt &amp; sand', author: [{ '@id': '#a' }, '#b', { '@id': '#gone' }] }),
    { '@id': '#a', '@type': 'Person', name: 'Ann Abel' },
    { '@id': '#b', '@type': ['Person'], familyName: 'García Lorca', givenName: 'Federico' },
    { '@type': 'WebSite', name: 'Coast Notes' },
  ];
  expect(
    prefill({ ld: [`//<![CDATA[\n${JSON.stringify({ '@graph': graph })}\n//]]>`] })
  ).toMatchObject({
    title: 'Salt & sand',
    authors: [person('Abel', 'Ann'), person('García Lorca', 'Federico')],
    container: 'Coast Notes',
  });
});

test('an encyclopedia gives its own name and the entry, not its owner and a summary', () => {
  const entry = article({
    name: 'Tide',
    headline: 'rise of the sea',
    publisher: { name: 'Owner, Inc.' },
  });
  expect(prefill({ title: 'Tide - Coast', ld: [entry] })).toMatchObject({
    title: 'Tide',
    container: 'Coast',
  });
});

test('a list of other articles is not taken for the page', () => {
  const ld = [[article({ author: 'Ann' }), article({ headline: 'Waves', author: 'Bo' })]];
  expect(prefill({ title: 'Latest', ld })).toMatchObject({ title: 'Latest', authors: [] });
});

test.each([
  ['By Ann Abel', [person('Abel', 'Ann')]],
  ['Written by: Ann Abel (https://coast.test/ann)', [person('Abel', 'Ann')]],
  ['Ann Abel - ann@coast.test', [person('Abel', 'Ann')]],
  ['Byron Abel', [person('Abel', 'Byron')]],
  ['Ann Abel, Senior Writer', [person('Abel', 'Ann')]],
  ['Ann Abel and Bo Berg', [person('Abel', 'Ann'), person('Berg', 'Bo')]],
  ['ANN ABEL, AP', [person('Abel', 'Ann')]],
  ['Dr. Ann Abel', [person('Abel', 'Ann')]],
  ['Ann Abel PhD', [person('Abel', 'Ann')]],
  ['Wei LI', [person('Li', 'Wei')]],
  ['Coast Notes - Ann Abel', [person('Abel', 'Ann')]],
  ['Food and Drug Administration', [{ literal: 'Food and Drug Administration' }]],
  ['Coast Notes', [{ literal: 'Coast Notes' }]],
  ['https://social.test/ann', []],
  ['admin', []],
])('the byline %j', (name, authors) => {
  const ld = [article({ author: { '@type': 'Person', name }, publisher: 'Coast Notes' })];
  expect(prefill({ ld }).authors).toEqual(authors);
});

test.each([
  [{ citation_author: 'García Márquez, Gabriel José' }, [person('García Márquez', 'Gabriel José')]],
  [{ citation_author: 'Santos Silva, J.D.' }, [person('Santos Silva', 'J.D.')]],
  [{ citation_author: 'Ann Abel, MD' }, [person('Abel', 'Ann')]],
  [{ citation_authors: 'Ann Abel, Bo Berg' }, [person('Abel', 'Ann'), person('Berg', 'Bo')]],
  [{ 'dc.creator': 'Abel, Ann' }, [person('Abel', 'Ann')]],
  [{ 'dc.creator': 'Ann Abel', 'dc.identifier': 'doi:10.1000/x' }, [person('Abel', 'Ann')]],
])('the authors of %j', (tags, authors) => {
  expect(prefill({ tags }).authors).toEqual(authors);
});

test('a short link is cited, but the site and date are those of the address that it led to', () => {
  const [url, finalUrl] = ['https://short.test/x', 'https://coast.test/2021/03/04/tides'];
  expect(prefill({ title: 'Tides - Coast', url, finalUrl })).toMatchObject({
    title: 'Tides',
    container: 'Coast',
    published: '2021-03-04',
    url,
  });
});

test('of too many authors the last is kept, and a repeated author counts once', () => {
  const names = Array.from({ length: 3000 }, (_, index) => `Team ${index}`);
  const { authors } = prefill({ tags: { citation_author: names } });
  expect(authors).toHaveLength(CITATION_LIMITS.authors);
  expect(authors.at(-1)).toEqual({ literal: 'Team 2999' });
  expect(prefill({ tags: { author: ['Ann', 'Ann'] } }).authors).toHaveLength(1);
});

test.each([
  ['Tides - Coast Notes', 'Coast Notes - All about the sea', 'Tides', 'Coast Notes'],
  ['Coast Notes | Tides', 'Coast Notes', 'Tides', 'Coast Notes'],
  ['Spring tides | Science | The Notes', 'Notes', 'Spring tides', 'Notes'],
  ['Tides — Coast Magazine', '', 'Tides', 'Coast Magazine'],
  ['Tides - a primer', '', 'Tides - a primer', ''],
  ['Opinion | Tides are rising', '', 'Opinion | Tides are rising', ''],
  ['Spring tides | Part 2', '', 'Spring tides | Part 2', ''],
  ['Spring tides · SEA', '', 'Spring tides', ''],
  ['Harbour Board | Spring tides', '', 'Harbour Board | Spring tides', ''],
  ['Coast Notes', 'Coast Notes', 'Coast Notes', 'Coast Notes'],
])('the title %j on the site %j', (given, site, title, container) => {
  expect(prefill({ title: given, tags: { 'og:site_name': site } })).toMatchObject({
    title,
    container,
  });
});

test.each(['0001-01-01T00:00:00Z', '1970-01-01', '2021-02-30', '1600000000'])(
  'the date %s is left empty',
  (date) => expect(prefill({ tags: { 'dc.date': date } }).published).toBe('')
);

test('broken, deep, circular and huge JSON-LD is passed over', () => {
  const ld = [
    '{"@type": ',
    '{"a":'.repeat(40_000) + '1' + '}'.repeat(40_000),
    article({ headline: 'x'.repeat(2_000_000) }),
    { '@id': '#a', '@type': 'Article', name: 'Loop', isPartOf: { '@id': '#a' } },
  ];
  expect(prefill({ ld }).title).toBe('Loop');
});

const word = fc.oneof(
  fc.constantFrom(
    ...AWKWARD_TEXT,
    'By',
    ',',
    'A, B, Jr.',
    ', Jr.',
    '#a',
    '2020-02-30',
    '2020/2/3',
    '10.1000/x',
    'a | b',
    '|'
  ),
  fc.constantFrom('Article', 'Person', 'WebSite', 'WebPage', 'Periodical'),
  fc.string({ unit: 'binary' }),
  fc.nat(1500).map((length) => 'a '.repeat(length))
);
const property = fc.constantFrom(
  ...'@type @id @graph name headline author publisher isPartOf mainEntity datePublished familyName givenName identifier pageStart __proto__'.split(
    ' '
  )
);
const { data } = fc.letrec((tie) => ({
  data: fc.oneof(
    { maxDepth: 3 },
    word,
    fc.jsonValue({ maxDepth: 0 }),
    fc.array(tie('data'), { maxLength: 3 }),
    fc.dictionary(property, tie('data'), { maxKeys: 6 })
  ),
}));
const tagName = fc.constantFrom(
  ...'citation_title citation_author citation_journal_title citation_firstpage citation_lastpage citation_doi citation_date dc.creator og:title og:site_name author'.split(
    ' '
  )
);

test('fuzz: any metadata gives fields that the form accepts unchanged', () => {
  const work = fc.dictionary(property, data).map((node) => ({ ...node, '@type': 'Article' }));
  const page = fc.record({
    title: fc.option(word),
    tags: fc.dictionary(tagName, fc.array(word, { maxLength: 2 })),
    ld: fc.array(fc.oneof(work, data), { maxLength: 2 }),
  });
  fc.assert(
    fc.property(page, (given) => {
      const fields = prefill(given);
      expect(checkCitation(fields)).toEqual({ ok: true, fields });
    }),
    seeded(400)
  );
});
