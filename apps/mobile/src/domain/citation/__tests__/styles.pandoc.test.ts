import { Parser } from 'htmlparser2';

import {
  itemsOf,
  pandoc,
  prefillRealPages,
  starred,
  VARIED_REFERENCES,
} from '../../../test-utils/citations';
import { describeWith, testDataPath } from '../../../test-utils/outside';
import { BIBLIOGRAPHY_FORMATS } from '../bibliography';
import { formatReference } from '../styles';

const STYLE_FILES = {
  apa: 'apa.csl',
  mla: 'modern-language-association.csl',
  chicago: 'chicago-notes-bibliography.csl',
};

/** pandoc's entry for each item, in the items' order, with italics between asterisks. */
function pandocReferences(items, style) {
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
  return items.map((item) => entries[`ref-${item.id}`].trim());
}

/** What pandoc prints and what the app prints instead. docs/citations.md gives the reasons. */
const KEPT_DIFFERENCES = [
  ['народу”*.', 'народу.”*'],
  ['народу’.”', 'народу.’”'],
  ['Tannhäuser”*.', 'Tannhäuser.”*'],
  ['Tannhäuser’.”', 'Tannhäuser.’”'],
  ['dziesiątej.” Jak', 'dziesiątej”. Jak'],
  ['dziesiątej.’ Jak', 'dziesiątej’. Jak'],
  ['peu\u202f?', 'peu ?'],
  ['山田太郎.,', '山田太郎,'],
  ['B. (Henrique. Z.', 'B. H. Z.'],
  ['*. Tide Trust. ', '*. '],
  ['x;2-#', 'x;2-%23'],
];

const withKeptDifferences = (references) =>
  references.map((reference) =>
    KEPT_DIFFERENCES.reduce((text, [theirs, kept]) => text.replace(theirs, kept), reference)
  );

const ours = (items, style) => items.map((item) => starred(formatReference(item, style)));

describeWith(['testdata', 'pandoc'], 'references beside pandoc', () => {
  describe.each(Object.keys(STYLE_FILES))('%s', (style) => {
    test('varied references are equal, italics included', () => {
      const items = itemsOf(VARIED_REFERENCES);
      expect(items.length).toBeGreaterThan(50);
      expect(ours(items, style)).toEqual(withKeptDifferences(pandocReferences(items, style)));
    });

    test('the references of real pages are equal', async () => {
      const items = itemsOf((await prefillRealPages()).map((page) => page.fields));
      expect(items).toHaveLength(49);
      expect(ours(items, style)).toEqual(withKeptDifferences(pandocReferences(items, style)));
    });
  });
});
