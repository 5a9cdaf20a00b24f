import * as fc from 'fast-check';
import * as v from 'valibot';

import { AWKWARD_TEXT, person } from '../../../test-utils/citations';
import { extracted } from '../../../test-utils/extraction';
import { seeded } from '../../../test-utils/outside';
import { checkCitation } from '../../../validation/citationForm';
import { CITATION_FIELDS } from '../fields';
import { prefillCitation } from '../prefill';

const PROSE =
  `<p>${'Volunteers walked the shore at low water, and wrote down what they found. '.repeat(5)}</p>`.repeat(
    4
  );

async function prefill({
  head = '',
  under = '',
  after = '',
  lang = 'en',
  url = 'https://coast.test/a',
}) {
  const html = `<html lang="${lang}"><title>Why the channel moved – Estuary Notes</title>${head}
    <article><h1>Why the channel moved</h1>${under}${PROSE}</article>${after}`;
  return prefillCitation(await extracted(Buffer.from(html), 'text/html; charset=utf-8', url), url);
}
const meta = (name, content) => `<meta name="${name}" content="${content}">`;

test('the heading shows where the title ends and the site begins', async () => {
  expect(await prefill({})).toMatchObject({
    title: 'Why the channel moved',
    container: 'Estuary Notes',
    authors: [],
    published: '',
  });
});

test.each([
  ['en', '<time datetime="2021-03-04T23:30-08:00">Thursday</time>'],
  ['en', '<meta itemprop="datePublished" content="2021-03-04">'],
  ['en', 'March 4th, 2021'],
  ['en', 'Updated 9 May 2022. Published 4 Mar. 2021'],
  ['en-GB', '04/03/2021'],
  ['de', 'Veröffentlicht am 4. März 2021'],
  ['en', '10:15 - 4 March 2021'],
  ['en', 'Mar 4 2021<span>4:29 AM</span>'],
  ['de', '04.03.21, 10:15 Uhr'],
  ['de', '04.03.2021 - 10.15 Uhr'],
  ['fr', 'Publié le jeudi 4 mars 2021 à 10h'],
  ['es', '4 de marzo de 2021'],
  ['pt', '4 de março de 2021'],
  ['it', '4 marzo 2021'],
  ['nl', '4 maart 2021'],
  ['pl', '4 marca 2021'],
  ['hu', '2021. március 4.'],
  ['ru', '4 марта 2021'],
  ['ja', '2021年3月4日 10時'],
  ['ko', '입력 2021. 03. 04.'],
])('a page in %s with %j under its heading is of 4 March 2021', async (lang, line) => {
  expect((await prefill({ lang, under: `<div>${line}</div>` })).published).toBe('2021-03-04');
});

test.each([
  ['in the address', { url: 'https://coast.test/2021/03/04/channel' }, '2021-03-04'],
  [
    'of which the address gives the month',
    { url: 'https://coast.test/2021/03/channel' },
    '2021-03',
  ],
  ['that could be either way round', { under: '<p>04/03/2021</p>' }, '2021'],
  ['that a tag gives either way round', { head: meta('dc.date', '04/03/2021') }, '2021'],
  [
    'that is the next day in UTC',
    { head: meta('article:published_time', '2021-03-05T02:00:00Z'), under: '<p>March 4, 2021</p>' },
    '2021-03-04',
  ],
  [
    'of the last change, in a plain tag',
    { head: meta('date', '2022-05-09'), under: '<p>March 4, 2021</p>' },
    '2021-03-04',
  ],
  [
    'beside a number in the address',
    { url: 'https://coast.test/2021/03/10-best-walks' },
    '2021-03',
  ],
  [
    'in the address that the page gives',
    { head: meta('og:url', 'https://coast.test/2021/03/04/a') },
    '2021-03-04',
  ],
  [
    'far from that of the address',
    { url: 'https://coast.test/2021/03/a', under: '<p>May 9, 2019</p>' },
    '2021-03',
  ],
  ['with slashes where the language has dots', { lang: 'de', under: '<p>04/03/2021</p>' }, '2021'],
  [
    'of the design, in a plain tag',
    { head: meta('dc.date', '2008-05-09'), under: '<p>March 4, 2021</p>' },
    '2021-03-04',
  ],
  [
    'of a change on the next day',
    { head: meta('article:published_time', '2021-03-04T06:00:00Z'), under: '<p>March 5, 2021</p>' },
    '2021-03-04',
  ],
  [
    'in a caption',
    { under: '<p>A ferry leaves the pier on March 4, 2021. (Coast Pictures)</p>' },
    '',
  ],
  [
    'of the next article',
    { after: '<aside><h2>Read on</h2><time class="published">March 4, 2021</time></aside>' },
    '',
  ],
  ['that ends a range', { under: '<p>2 - 4 March 2021</p>' }, ''],
  ['of an event', { under: '<p>Open until March 4, 2021</p>' }, ''],
  [
    'in a sentence',
    {
      under: '<p>The bank gave way on March 4, 2021, and the ferry has not run since that day.</p>',
    },
    '',
  ],
  [
    'of a comment',
    { after: '<div class="comments"><time datetime="2021-03-04">Thursday</time> Well put.</div>' },
    '',
  ],
])('a date %s', async (_, page, published) => {
  expect((await prefill(page)).published).toBe(published);
});

test.each([
  '<p>By Ann Abel and Bo Berg | March 4, 2021</p>',
  '<p>Von Ann Abel und Bo Berg, dpa</p>',
  '<p class="byline"><span class="author">Ann Abel and Bo Berg</span> Coastwire</p>',
  '<p class="byline">ANN ABEL and BO BERG</p>',
  '<p><a rel="author" href="/a">Ann Abel</a>, <a rel="author" href="/b">Bo Berg</a></p>',
])('the byline %j comes before a tag that names the site', async (under) => {
  const { authors } = await prefill({ head: meta('author', 'coast.test'), under });
  expect(authors).toEqual([person('Abel', 'Ann'), person('Berg', 'Bo')]);
});

test.each([
  { under: '<p>By the way, the tide is out</p>' },
  { under: '<p>Photo by Ann Abel</p>' },
  { under: '<p><a class="byline-section" href="/f">Features</a></p>' },
  { under: '<p><a href="/author/28">more</a></p>' },
  { after: '<div class="comments"><span class="author">Ann Abel</span> Well put.</div>' },
])('%j names no author', async (page) => {
  expect((await prefill(page)).authors).toEqual([]);
});

test.each([
  ['Ann Abel', 'By Ann Abel', [person('Abel', 'Ann')]],
  ['Ann Abel', 'By Ann Abel, New York', [person('Abel', 'Ann')]],
  ['Ann Abel', 'By Ann Abel and Bo Berg', [person('Abel', 'Ann'), person('Berg', 'Bo')]],
  ['Harbour Board', 'By Bo Berg', [person('Berg', 'Bo')]],
  ['Harbour Board', 'Harbour Board', [{ literal: 'Harbour Board' }]],
])('the tag %j with the line %j', async (name, line, authors) => {
  const fields = await prefill({ head: meta('author', name), under: `<p>${line}</p>` });
  expect(fields.authors).toEqual(authors);
});

test('a chapter names its book, editors and publisher', async () => {
  const head = [
    meta('citation_inbook_title', 'Shores'),
    meta('citation_editor', 'Bo Berg'),
    meta('citation_publisher', 'Harbour Press'),
    meta('citation_firstpage', '5'),
    meta('citation_date', 'Spring 2021'),
  ].join('');
  expect(await prefill({ head })).toMatchObject({
    kind: 'chapter',
    container: 'Shores',
    editors: [person('Berg', 'Bo')],
    publisher: 'Harbour Press',
    pages: '5',
    published: 'Spring 2021',
  });
});

test('a wiki is cited by its revision, with no author', async () => {
  const fields = await prefill({
    head:
      meta('generator', 'MediaWiki 1.43') +
      meta('author', 'Contributors') +
      meta('date', '2003-01-01'),
    after: `<footer><a href="/w/index.php?title=Channel&oldid=77">Permanent link</a>
      <a href="/w/index.php?title=Channel&diff=prev&oldid=76">Changes</a>
      <a href="https://other.test/w/index.php?oldid=5">Elsewhere</a>
      <p>This page was last edited on 4 March 2021, at 10:15.</p></footer>`,
  });
  expect(fields).toMatchObject({
    kind: 'entry-encyclopedia',
    authors: [],
    published: '2021-03-04',
    url: 'https://coast.test/w/index.php?title=Channel&oldid=77',
  });
});

test("a title keeps its capitals where only the page's language shows that it is foreign", async () => {
  const head = meta('citation_title', 'Neue Regeln helfen');
  expect((await prefill({ head, lang: 'de' })).keepTitle).toBe(true);
  expect((await prefill({ lang: 'de' })).keepTitle).toBeUndefined();
});

test('fuzz: whatever a page shows gives fields that can be stored, and that the form accepts', async () => {
  const text = fc
    .array(
      fc.constantFrom(
        ...AWKWARD_TEXT,
        'By',
        'Ann Abel',
        'and',
        ',',
        'MD',
        '31.02.2021',
        '4 May 2021',
        'x'.repeat(190)
      ),
      { maxLength: 6 }
    )
    .map((words) => words.join(' '));
  const element = fc
    .tuple(fc.constantFrom('h1', 'time', 'p', 'a rel=author', 'p class=byline'), text)
    .map(([tag, words]) => `<${tag}>${words}</${tag.split(' ')[0]}>`);
  await fc.assert(
    fc.asyncProperty(fc.array(element, { maxLength: 5 }), async (elements) => {
      const fields = await prefill({ under: elements.join('') });
      expect(checkCitation(fields)).toEqual({ ok: true, fields });
      expect(v.parse(CITATION_FIELDS, fields)).toEqual(fields);
    }),
    seeded(150)
  );
});
