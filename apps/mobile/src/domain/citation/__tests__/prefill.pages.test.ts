import { prefillRealPages } from '../../../test-utils/citations';
import { describeWith } from '../../../test-utils/outside';
import { checkCitation } from '../../../validation/citationForm';
import { wholeName } from '../names';

/** Readability finds these bylines in the page's body, which is not one of the ranked sources. */
const BYLINE_NOT_IN_METADATA = [
  'readability-cnet-svg-classes.html',
  'readability-google-sre-book-1.html',
  'readability-lemonde-1.html',
  'readability-yahoo-2.html',
  'readability-yahoo-4.html',
];

/** What the test data's highest-ranked source says of each field. */
function expectedFields({ file, scholarlyMeta, metadata }) {
  const tag = (...names) => names.map((name) => scholarlyMeta?.[name]).find(Boolean);
  const date = tag('citation_date', 'dc.date.issued', 'dc.date')?.[0] ?? metadata?.publishedTime;
  const byline = metadata?.byline && [metadata.byline.replace(/ \(http.*\)/, '')];
  const fields = {
    title: tag('citation_title', 'dc.title')?.[0],
    authors: BYLINE_NOT_IN_METADATA.includes(file)
      ? []
      : (tag('citation_author', 'dc.creator') ?? byline),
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
