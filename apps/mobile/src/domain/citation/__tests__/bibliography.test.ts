import * as fc from 'fast-check';

import {
  articleFields,
  AWKWARD_TEXT,
  citedCapture,
  itemsOf,
  pageFields,
  person,
} from '../../../test-utils/citations';
import { seeded } from '../../../test-utils/outside';
import { BIBLIOGRAPHY_FORMATS } from '../bibliography';
import { formatReference, referenceHtml, STYLE_NAMES } from '../styles';

const write = (format, ...list) => BIBLIOGRAPHY_FORMATS[format].write(itemsOf(list));
const keysOf = (bib) => [...bib.matchAll(/^@\w+\{(.*),$/gm)].map((match) => match[1]);
const authors = [person('King', 'Martin, Jr.'), { literal: 'Tides, Inc.' }, person('Plato', '')];

test('RIS for a web page', () => {
  expect(write('ris', pageFields({ authors, published: '2020-09' })).split('\r\n')).toEqual([
    'TY  - ELEC',
    'ID  - item-0',
    'TI  - Tides of the north',
    'AU  - King, Martin, Jr.',
    'AU  - Tides Inc.',
    'AU  - Plato',
    'T2  - Coast Notes',
    'PY  - 2020',
    'DA  - 2020/09//',
    'UR  - https://pages.test/tides',
    'Y2  - 2027/01/06/',
    `M2  - SHA-256: ${citedCapture.sha256}`,
    'ER  - ',
    '',
  ]);
});

test('RIS for an article has its day and both ends of its pages', () => {
  const ris = write('ris', articleFields());
  expect(ris).toMatch(/^TY {2}- JOUR/);
  expect(ris).toContain('DA  - 2020/09/01/\r\nVL  - 12\r\nIS  - 3\r\nSP  - 101\r\nEP  - 109\r\n');
});

test('BibLaTeX for an article', () => {
  expect(write('biblatex', articleFields({ authors }))).toBe(
    `% SHA-256: ${citedCapture.sha256}
@article{king2020tides,
  author = {King, Jr., Martin and {Tides, Inc.} and {Plato}},
  title = {{Tides of the north}},
  journaltitle = {{Journal of Tides}},
  date = {2020-09-01},
  volume = {12},
  number = {3},
  pages = {101--109},
  doi = {10.1000/tides.1},
  url = {https://pages.test/tides},
  urldate = {2027-01-06},
}
`
  );
});

test('BibLaTeX keys are unique and plain, whatever the script', () => {
  const unnamed = pageFields({ authors: [], title: '海', container: '', published: '' });
  const accented = pageFields({ authors: [person('Éluard', 'Paul')], title: 'The été' });
  const list = [pageFields(), pageFields(), unnamed, pageFields(), unnamed, accented];
  expect(keysOf(write('biblatex', ...list))).toEqual([
    'doe2020tides',
    'doe2020tides-2',
    'page2027',
    'doe2020tides-3',
    'page2027-2',
    'eluard2020ete',
  ]);
});

test('CSL-JSON changes text only to break a pair of formatting tags', () => {
  const titles = ['<script>a < b</script> <b>', '<i>x</i>'];
  const written = JSON.parse(write('csl-json', ...titles.map((title) => pageFields({ title }))));
  expect(written.map((item) => item.title)).toEqual([titles[0], '<i>x<\u2060/i>']);
});

const piece = fc.constantFrom(...AWKWARD_TEXT, ...'{}\\%"\'\n ,-', ' and ', '1-2');
const text = fc
  .array(fc.oneof(piece, fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 5 })
  .map((pieces) => pieces.join(''));
const anyFields = fc.record({
  kind: fc.constantFrom('webpage', 'article-journal'),
  authors: fc.array(
    fc.oneof(fc.record({ literal: text }), fc.record({ family: text, given: text })),
    { maxLength: 3 }
  ),
  published: fc.constantFrom('', '1999', '2020-02', '2020-02-29'),
  ...Object.fromEntries(
    ['title', 'container', 'doi', 'url', 'volume', 'issue', 'pages'].map((key) => [key, text])
  ),
});

/** The least and the last depth of braces, counted as BibTeX does, without regard to escapes. */
function braceDepths(value) {
  let [least, depth] = [0, 0];
  for (const character of value) {
    depth += { '{': 1, '}': -1 }[character] ?? 0;
    least = Math.min(least, depth);
  }
  return [least, depth];
}

test('fuzz: no text leaves its field in any format or style', () => {
  fc.assert(
    fc.property(fc.array(anyFields, { minLength: 1, maxLength: 3 }), (list) => {
      expect(JSON.parse(write('csl-json', ...list))).toHaveLength(list.length);

      const ris = write('ris', ...list);
      expect(ris).toMatch(
        /^(?:TY {2}- .+\r\n(?:(?!TY|ER)\w\w {2}- .+\r\n)+ER {2}- \r\n(?:\r\n)?)+$/
      );
      expect(ris.match(/^TY/gm)).toHaveLength(list.length);

      const bib = write('biblatex', ...list);
      expect(new Set(keysOf(bib)).size).toBe(list.length);
      for (const line of bib.split('\n').filter((line) => !/^(?:% SHA|@|\}$|$)/.test(line))) {
        const [, field, value] = /^ {2}(\w+) = \{(.*)\},$/.exec(line);
        expect(braceDepths(value)).toEqual([0, 0]);
        if (field === 'url' || field === 'doi') continue;
        expect(value.replace(/\\[&%$#_{}]|\\text[a-z]+|\\vphantom/g, '')).not.toMatch(
          /[&%$#_\\~^]/
        );
      }

      for (const style of Object.keys(STYLE_NAMES)) {
        const html = referenceHtml(formatReference(itemsOf(list)[0], style));
        expect(html.replace(/<\/?i>/g, '')).not.toMatch(/[<>\n]|undefined|NaN/);
      }
    }),
    seeded(200)
  );
});
