import Ajv from 'ajv';

import { itemOf, itemsToExport, pageFields, pandoc } from '../../../test-utils/citations';
import { describeWith, readTestJson } from '../../../test-utils/outside';
import { BIBLIOGRAPHY_FORMATS } from '../bibliography';

/** pandoc's tree for a value as plain text. Anything that it read as markup shows in brackets. */
function plain(node) {
  if (Array.isArray(node)) return node.map(plain).join('');
  if (['Str', 'MetaString'].includes(node.t)) return node.c;
  if (node.t === 'Space') return ' ';
  if (node.t === 'MetaInlines') return plain(node.c);
  if (node.t === 'RawInline' && node.c[1].startsWith('\\vphantom')) return '';
  if (node.t === 'Span') return plain(node.c[1]);
  if (node.t === 'Quoted') return `"${plain(node.c[1])}"`;
  return `[${node.t}]`;
}

const NAME_PARTS = [
  'given',
  'dropping-particle',
  'non-dropping-particle',
  'family',
  'suffix',
  'literal',
];

function readBack(text, format) {
  const { meta } = JSON.parse(pandoc(text, '-f', format, '-t', 'json'));
  return meta.references.c.map(({ c: fields }) => {
    const { author, editor, ...rest } = fields;
    const read = (values) =>
      Object.fromEntries(Object.entries(values).map(([key, value]) => [key, plain(value)]));
    const names = (list) => list?.c.map((name) => read(name.c));
    return { ...read(rest), author: names(author), editor: names(editor) };
  });
}

// pandoc curls quotation marks and sets page ranges as it reads.
const straight = (text) =>
  text
    ?.replace(/['`‘’“”]/g, '"')
    .replace(/\u2060/g, '')
    .replace(/\u202f/g, ' ');
function isoDate(date) {
  if (!date?.['date-parts']) return date;
  const ends = date['date-parts'].map((parts) =>
    parts.map((part) => String(part).padStart(2, '0'))
  );
  return ends.map((parts) => parts.join('-')).join('/') + (SEASON_MONTHS[date.season] ?? '');
}
const SEASON_MONTHS = { Spring: '-21', Winter: '-24' };
const nameOf = (name) =>
  NAME_PARTS.map((part) => name[part])
    .filter(Boolean)
    .join(' ')
    .replace(/[,.]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

function facts(item) {
  return {
    type: item.type,
    title: straight(item.title),
    authors: item.author?.map((name) => straight(nameOf(name))),
    editors: item.editor?.map(nameOf),
    container: straight(item['container-title'] ?? item.publisher),
    issued: isoDate(item.issued),
    volume: item.volume,
    issue: item.issue,
    page: item.page?.replace('–', '-'),
    doi: item.DOI ?? item.doi,
    url: item.URL ?? item.url,
    accessed: isoDate(item.accessed),
  };
}

/** pandoc does not read CSL-JSON's `season`. */
const jsonFacts = (item) => ({
  ...facts(item),
  issued: facts(item).issued?.replace(/^(\d+)-2\d$/, '$1'),
});

/** pandoc's RIS reader skips DA, Y2 and A2, has no type for ELEC, and swaps a suffix and a given name. */
function risFacts(item) {
  const { type, issued, accessed, authors, editors, ...rest } = facts(item);
  return {
    ...rest,
    isArticle: type === 'article-journal',
    year: issued?.slice(0, 4),
    authors: authors?.map((name) => (/\b(Jr|III)\b/.test(name) ? name.split(' ').sort() : name)),
  };
}

describeWith(['testdata', 'pandoc'], 'pandoc reads a bibliography back', () => {
  test.each([
    ['csl-json', 'csljson', jsonFacts],
    ['ris', 'ris', risFacts],
    ['biblatex', 'biblatex', facts],
  ])('%s gives the same fields', async (format, reader, factsOf) => {
    const items = await itemsToExport();
    const read = readBack(BIBLIOGRAPHY_FORMATS[format].write(items), reader);
    const byId = new Map(read.map((item) => [item.id, item]));
    expect(byId.size).toBe(items.length);
    expect(read.map(factsOf)).toEqual(items.map(factsOf));
  });
});

describeWith(['testdata'], 'bibliographies and the test data', () => {
  test('CSL-JSON validates against the published schema', async () => {
    const validate = new Ajv({ strict: false }).compile(readTestJson('csl/csl-data.json'));
    validate(JSON.parse(BIBLIOGRAPHY_FORMATS['csl-json'].write(await itemsToExport())));
    expect(validate.errors).toBeNull();
  });

  test('BibLaTeX escapes a title and leaves the address alone', () => {
    const cases = readTestJson('cases.json').filter(({ kind }) => kind === 'citation');
    expect(cases).not.toHaveLength(0);
    for (const { input, expected } of cases) {
      const entry = BIBLIOGRAPHY_FORMATS.biblatex.write([itemOf(pageFields(input))]);
      expect(entry).toContain(`title = {{${expected.bibtexTitle}}},`);
      expect(entry).toContain(`url = {${expected.bibtexUrl}},`);
    }
  });
});
