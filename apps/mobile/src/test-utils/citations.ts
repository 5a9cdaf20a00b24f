import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { programPath, readTestJson, testDataPath } from './outside';
import { noPause } from './unwatched';
import { toCslItem } from '../domain/citation/cslItem';
import { prefillCitation } from '../domain/citation/prefill';
import { extractPage } from '../domain/extraction/extractPage';

export const person = (family, given) => ({ family, given });
export const people = (stem, count) =>
  Array.from({ length: count }, (_, index) => person(`${stem}${'x'.repeat(index)}`, 'Ann Beth'));

export const citedCapture = {
  id: 'capture-1',
  sha256: 'ab'.repeat(32),
  capturedAt: Date.UTC(2027, 0, 6, 12),
  utcOffsetMinutes: 0,
};

export const pageFields = (changes = {}) => ({
  kind: 'webpage',
  title: 'Tides of the north',
  authors: [person('Doe', 'Jane Q.')],
  container: 'Coast Notes',
  published: '2020-09-01',
  doi: '',
  url: 'https://pages.test/tides',
  volume: '',
  issue: '',
  pages: '',
  ...changes,
});

export const articleFields = (changes = {}) =>
  pageFields({
    kind: 'article-journal',
    container: 'Journal of Tides',
    doi: '10.1000/tides.1',
    volume: '12',
    issue: '3',
    pages: '101-109',
    ...changes,
  });

export const chapterFields = (changes = {}) =>
  articleFields({
    kind: 'chapter',
    container: 'A book of the sea',
    editors: [person('Berg', 'Bo'), person('Cruz', 'Ana M.')],
    publisher: 'Harbour Press',
    volume: '',
    ...changes,
  });

export const wikiFields = (changes = {}) =>
  pageFields({ kind: 'entry-encyclopedia', authors: [], container: 'Coastwiki', ...changes });

export const itemOf = (fields) => toCslItem(fields, citedCapture);
export const itemsOf = (list) =>
  list.map((fields, index) => toCslItem(fields, { ...citedCapture, id: `item-${index}` }));

/** A reference with its italics between asterisks. */
export const starred = (runs) =>
  runs.map(({ text, italic }) => (italic ? `*${text}*` : text)).join('');

export const pandoc = (input, ...options) =>
  execFileSync(programPath('pandoc'), options, { input, encoding: 'utf8', maxBuffer: 2 ** 28 });

/** Each real page with what is expected of it, its extracted content and its prefilled fields. */
export async function prefillRealPages() {
  const pages = [];
  for (const expected of readTestJson('pages/expected.json')) {
    const url = `https://pages.test/${expected.file}`;
    const bytes = readFileSync(testDataPath(`pages/${expected.file}`));
    const content = await extractPage(bytes, expected.contentType, url, noPause);
    pages.push({ ...expected, content, fields: prefillCitation(content, url) });
  }
  return pages;
}

/** Text that has a meaning in HTML, TeX, RIS or a bidirectional layout. */
export const AWKWARD_TEXT = [
  '<script>alert(1)</script> <img src=x onerror=y> &amp; &',
  'The <b>bold</b> and <i>slanted</i> <span class="nocase">tags</span>',
  'Open { brace',
  '} close}, title = {other',
  '\\input{secret} ends in \\',
  '100% of $5 & #1 a_b ~x ^y',
  'One\r\nER  - \r\nTY  - BOOK\u2028two\u0085three\n@misc{x,',
  'שלום עולם \u202eمرحبا بالعالم',
  'Smith and Sons, Ltd., and others',
  'flags --all, --- and << a >> ,, b',
  'say "this" or `that`',
];

const page = (family, changes) => pageFields({ authors: [person(family, 'Jane Q.')], ...changes });
const article = (family, changes) =>
  articleFields({ authors: [person(family, 'Ravi')], ...changes });

/** No two share a first author, so a CSL processor has nothing to tell apart in one list. */
export const VARIED_REFERENCES = [
  page('Abel'),
  pageFields({ authors: [], title: 'A page with no author' }),
  pageFields({ authors: [], title: 'Neither author nor date', published: '' }),
  pageFields({ authors: [], title: 'Only a title', published: '', container: '' }),
  pageFields({ authors: [], title: '', published: '1999' }),
  ...[2, 3, 6, 7, 20, 21, 30].map((count, index) =>
    pageFields({ authors: people(`Mor${'abcdefg'[index]}`, count) })
  ),
  pageFields({ authors: [{ literal: 'World Health Organization' }] }),
  pageFields({ authors: [{ literal: 'Food and Drug Administration' }, person('Okafor', 'Ngozi')] }),
  pageFields({ authors: [person('van der Berg', 'Jean-Paul'), person('Jong', 'Michiel de')] }),
  pageFields({ authors: [person("O'Neil", 'J.R.R.'), person('Smith', 'William C')] }),
  pageFields({ authors: [person('King', 'Martin Luther, Jr.'), person('Plato', '')] }),
  pageFields({ authors: [person('Li', 'Xiao-ming'), person('Ford', 'Henry, III')] }),
  pageFields({ authors: [person('Zola', 'Émile')], title: "Le projet de loi à l'Assemblée" }),
  pageFields({ authors: [person('山田', '太郎'), person('김', '철수')], title: '海水汚染の研究' }),
  pageFields({ authors: [person('Иванов', 'Иван Ильич')], title: 'Война и мир сегодня' }),
  pageFields({ authors: [person('محفوظ', 'نجيب')], title: 'كل الشروط متوفرة' }),
  page('Baker', { published: '' }),
  page('Chen', { published: '2018' }),
  page('Diaz', { published: '2018-06' }),
  page('Evans', { container: '' }),
  page('Fox', { doi: '10.1000/page.7' }),
  page('Gray', { doi: '10.1000/page.8', published: '' }),
  page('Hill', { title: 'Is the sea rising?' }),
  page('Ito', { title: 'Stop! in the name of love!', container: 'Yahoo!' }),
  page('Jain', { title: 'It ends with a period.' }),
  page('Khan', { title: 'the state of the art: a look at iPhone, NASA and well-known e-mail' }),
  page('Lund', { title: `Why "this" isn't 'that' in the '90s` }),
  page('Moss', { title: 'Who said “never again?”' }),
  page('Nagy', { title: 'R&D at 40% of $2 per data_set #3' }),
  page('Ortiz', { title: 'What we are fighting for', container: 'example.org' }),
  page('Park', { title: 'War between states, without end and against all: notes about it' }),
  page('Pike', { title: 'Input/output (a primer) — the 2nd try vs. the first in node.js' }),
  page('Poe', {
    title:
      'über-cool cafés: an x-ray of self-made, up-to-date élan. the end—a start (the sequel) is "a tale of" two',
  }),
  page('Pope', { title: '' }),
  page('Pratt', { url: '' }),
  pageFields({ authors: [{ literal: 'Tide Trust' }], container: 'Tide Trust' }),
  page('Price', { published: 'Spring 2020' }),
  page('Pryor', { published: '2020-01/2020-02' }),
  chapterFields({ authors: [person('Pugh', 'Jane Q.')] }),
  chapterFields({ authors: [person('Pyle', 'Jane Q.')], kind: 'paper-conference' }),
  article('Qin', { published: 'Winter 2020', issue: '' }),
  article('Quinn'),
  article('Quist', { doi: '10.1002/x;2-#' }),
  article('Rao', { doi: '' }),
  article('Shah', { published: '' }),
  article('Tan', { published: '', doi: '' }),
  article('Ueda', { volume: '' }),
  article('Voss', { issue: '' }),
  article('Webb', { pages: '' }),
  article('Xu', { volume: '', issue: '' }),
  article('Yang', { volume: '', issue: '', pages: '' }),
  article('Young', { volume: '', issue: '', pages: '', doi: '' }),
  article('Zane', { pages: 'e44753', title: 'Do fish sleep?' }),
  article('Zeller', { issue: '3-4', pages: 'S1-S9' }),
  article('Zhou', { container: '' }),
  articleFields({ authors: [], title: 'An unsigned editorial' }),
  ...[
    '3-10',
    '71-72',
    '96-117',
    '100-104',
    '321-8',
    '498-532',
    '1087-1089',
    '1496-1504',
    'xi-xiv',
  ].map((pages, index) => article(`Pag${'abcdefghi'[index]}`, { pages })),
];

/** Varied, awkward and real references, for the readers of the exported formats. */
export async function itemsToExport() {
  const awkward = AWKWARD_TEXT.map((text) =>
    pageFields({
      title: text,
      container: text,
      authors: [{ literal: text }, person(text, 'Ann')],
      url: 'https://pages.test/a_b/caf%C3%A9?x=1&y=~2#z',
    })
  );
  const real = (await prefillRealPages()).map((page) => page.fields);
  return itemsOf([...VARIED_REFERENCES, wikiFields(), ...awkward, ...real]);
}
