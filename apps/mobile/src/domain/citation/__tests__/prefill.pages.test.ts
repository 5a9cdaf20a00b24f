import { prefillRealPages } from '../../../test-utils/citations';
import { percentage, prefilled } from '../../../test-utils/citationScores';
import { extracted } from '../../../test-utils/extraction';
import { labelledPages } from '../../../test-utils/labelledPages';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { checkCitation } from '../../../validation/citationForm';
import { wholeName } from '../names';
import { prefillCitation } from '../prefill';

/** Readability finds a byline in the page's body, where the app is not sure enough of it. */
const BYLINE_LEFT_EMPTY = ['readability-yahoo-4.html'];
/** The names as they are spoken, where the source inverts them or keeps the words around them. */
const NAMES = {
  'readability-cnet-svg-classes.html': ['César Salza'],
  'readability-google-sre-book-1.html': ['Rob Ewaschuk'],
  'readability-ietf-1.html': ['F. Kooman', 'Michiel de Jong'],
  'readability-lemonde-1.html': ['Martin Untersinger'],
  'readability-yahoo-2.html': ['Nataliya Vasilyeva'],
};

/** What the test data's highest-ranked source says of each field. */
function expectedFields({ file, scholarlyMeta, metadata }) {
  const tag = (...names) => names.map((name) => scholarlyMeta?.[name]).find(Boolean);
  const date = tag('citation_date', 'dc.date.issued', 'dc.date')?.[0] ?? metadata?.publishedTime;
  const byline = metadata?.byline && [metadata.byline.replace(/ \(http.*\)/, '')];
  const fields = {
    title: tag('citation_title', 'dc.title')?.[0],
    authors: BYLINE_LEFT_EMPTY.includes(file)
      ? []
      : (NAMES[file] ?? tag('citation_author', 'dc.creator') ?? byline),
    container: (tag('citation_journal_title')?.[0] ?? metadata?.siteName)?.toLowerCase(),
    published: date?.slice(0, 10).replaceAll('/', '-'),
    doi: tag('citation_doi', 'dc.identifier')?.[0].match(/10\.\d+\/.+/)?.[0],
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

describeWith(['testdata'], 'prefill on real pages', () => {
  let pages;
  beforeAll(async () => {
    pages = await prefillRealPages();
  });

  test('agrees with the highest-ranked source', () => {
    const described = pages.filter((page) => page.scholarlyMeta || page.metadata);
    expect(described).toHaveLength(17);
    const found = described.map(({ file, fields }) => ({
      ...fields,
      file,
      authors: fields.authors.map(wholeName),
      container: fields.container.toLowerCase(),
    }));
    expect(found).toMatchObject(
      described.map((page) => ({ file: page.file, ...expectedFields(page) }))
    );
  });

  test('gives every page a title, and fields that the form accepts unchanged', () => {
    for (const { fields } of pages) {
      expect(fields.title).not.toBe('');
      expect(checkCitation(fields)).toEqual({ ok: true, fields });
    }
  });
});

describeWith(['testdata'], 'prefill on labelled pages', () => {
  test('keeps its scores', async () => {
    const answers = [];
    for await (const page of labelledPages(testDataPath('articles'))) answers.push(prefilled(page));
    expect(percentage(answers, 'title', 'right')).toBeGreaterThan(88);
    expect(percentage(answers, 'byline', 'right')).toBeGreaterThan(73);
    expect(percentage(answers, 'byline', 'wrong')).toBeLessThan(13);
    expect(percentage(answers, 'published', 'right')).toBeGreaterThan(87);
    expect(percentage(answers, 'published', 'wrong')).toBeLessThan(6);
  }, 180_000);

  test('passes the reported cases', async () => {
    const cases = readTestJson('cases-2.json').filter(({ kind }) => kind === 'cite');
    expect(cases).not.toHaveLength(0);
    for (const { input, expected } of cases) {
      const [{ bodyText, headers }] = input.responses;
      const page = await extracted(Buffer.from(bodyText), headers['Content-Type'], input.url);
      const fields = prefillCitation(page, input.url);
      expect({
        ...fields,
        year: Number.parseInt(fields.published),
        families: fields.authors.map(({ family }) => family),
      }).toMatchObject(expected);
    }
  });
});
