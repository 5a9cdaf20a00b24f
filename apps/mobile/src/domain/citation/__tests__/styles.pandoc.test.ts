import { Parser } from 'htmlparser2';

import {
  itemsOf,
  pageFields,
  pandoc,
  person,
  prefillRealPages,
  starred,
  VARIED_REFERENCES,
} from '../../../test-utils/citations';
import { describeWith, testDataPath } from '../../../test-utils/outside';
import { noPause } from '../../../test-utils/unwatched';
import { BIBLIOGRAPHY_FORMATS } from '../bibliography';
import { formatList } from '../referenceList';
import { formatReference } from '../styles';

const STYLE_FILES = {
  apa: 'apa.csl',
  mla: 'modern-language-association.csl',
  chicago: 'chicago-notes-bibliography.csl',
};

/** pandoc's entry for each item, by its id and in the list's order, with italics between asterisks. */
function pandocEntries(items, style) {
  const json = BIBLIOGRAPHY_FORMATS['csl-json'].write(items);
  const csl = testDataPath(`csl/${STYLE_FILES[style]}`);
  const html = pandoc(json, '-f', 'csljson', '-t', 'html', '--wrap=none', '-C', '--csl', csl);
  const entries = {};
  let id;
  new Parser({
    onopentag(name, attributes) {
      if (name === 'div') entries[(id = attributes.id)] = '';
      if (name === 'em') entries[id] += '*';
    },
    onclosetag(name) {
      if (name === 'em') entries[id] += '*';
    },
    ontext(text) {
      entries[id] += text;
    },
  }).end(html);
  delete entries.refs;
  return entries;
}

const inOrderOf = (items, entries) => items.map((item) => entries[`ref-${item.id}`].trim());

/** What pandoc prints, and what the app prints instead. */
const KEPT_DIFFERENCES = [
  // All three manuals put a period inside closing quotation marks.
  ['народу”*.', 'народу.”*'],
  ['народу’.”', 'народу.’”'],
  ['Tannhäuser”*.', 'Tannhäuser.”*'],
  ['Tannhäuser’.”', 'Tannhäuser.’”'],
  // The punctuation within a title stays as it was published.
  ['dziesiątej.” Jak', 'dziesiątej”. Jak'],
  ['dziesiątej.’ Jak', 'dziesiątej’. Jak'],
  ['peu\u202f?', 'peu ?'],
  // The period belongs to an initial, and there is none.
  ['山田太郎.,', '山田太郎,'],
  // APA gives initials only, and leaves out a site that is the author.
  ['B. (Henrique. Z.', 'B. H. Z.'],
  ['*. Tide Trust. ', '*. '],
  // A DOI is given as an address, which must work.
  ['x;2-#', 'x;2-%23'],
  // Headline capitals follow the manuals, as titleCase.test.ts shows.
  ['Example.org', 'example.org'],
  ['e-Mail', 'E-Mail'],
  ['Per Data_set', 'per data_set'],
  ['the 2nd Try Vs. The First in Node.js', 'The 2nd Try vs. the First in node.js'],
  ['An x-Ray of Self-Made, up-to', 'An X-Ray of Self-Made, Up-to'],
  ['‘a Tale', '‘A Tale'],
  ['Breaks up', 'Breaks Up'],
];

/**
 * MLA leaves a preposition of any length in lower case, and Chicago none of five letters. The
 * seasons are added because pandoc does not read CSL-JSON's `season`.
 */
const KEPT_IN_STYLE = {
  apa: [['Price, J. Q. (2020)', 'Price, J. Q. (2020, Spring)']],
  mla: [
    ['Between States, Without End and Against', 'between States, without End and against'],
    ['Archives Through', 'Archives through'],
    [/^(Price.*) 2020/, '$1 spring 2020'],
    [/^(Qin.*) 2020/, '$1 winter 2020'],
  ],
  chicago: [
    ['Notes about', 'Notes About'],
    [/^(Price.*) 2020/, '$1 Spring 2020'],
    [/^(Qin.*)\(2020/, '$1(Winter 2020'],
  ],
};

const withKeptDifferences = (references, style) =>
  references.map((reference) =>
    [...KEPT_DIFFERENCES, ...KEPT_IN_STYLE[style]].reduce(
      (text, [theirs, kept]) => text.replace(theirs, kept),
      reference
    )
  );

const OVERLAPPING_REFERENCES = [
  ['Zebras', '2020', person('Doe', 'Jane')],
  ['Waves', '2019', person('Doe', 'Jane'), person('Abel', 'Bo')],
  ['Mud', '2020', person('Doe', 'Jane')],
  ['Sand', '', person('Doe', 'Jane')],
  ['Kelp', '', person('Doe', 'Jane')],
  ['Reefs', '2018', person('Doe', 'Jane')],
  ['Salt', '2020', person('Doe', 'Al')],
  ['Foam', '2020', person('Browning', 'Al')],
  ['Fog', '2020', person('Brown', 'Zoe')],
  ['Ice', '2020', person('Éluard', 'Paul')],
  ['Gulls', '2020', { literal: 'Fish Trust' }],
].map(([title, published, ...authors]) => pageFields({ title, published, authors }));

const ours = (items, style) => items.map((item) => starred(formatReference(item, style)));

describeWith(['testdata', 'pandoc'], 'references beside pandoc', () => {
  describe.each(Object.keys(STYLE_FILES))('%s', (style) => {
    test('varied references are equal, italics included', () => {
      const items = itemsOf(VARIED_REFERENCES);
      expect(items.length).toBeGreaterThan(50);
      expect(ours(items, style)).toEqual(
        withKeptDifferences(inOrderOf(items, pandocEntries(items, style)), style)
      );
    });

    test('a finished list has the same order, letters and dashes', async () => {
      const items = itemsOf(OVERLAPPING_REFERENCES);
      const list = await formatList(items, style, noPause);
      const theirs = Object.values(pandocEntries(items, style)).map((entry) => entry.trim());
      expect(list.map(({ runs }) => starred(runs))).toEqual(theirs);
    });

    test('the references of real pages are equal', async () => {
      const items = itemsOf((await prefillRealPages()).map((page) => page.fields));
      expect(items).toHaveLength(49);
      expect(ours(items, style)).toEqual(
        withKeptDifferences(inOrderOf(items, pandocEntries(items, style)), style)
      );
    });
  });
});
