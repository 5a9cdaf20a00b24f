import * as v from 'valibot';

import { CITATION_FIELDS, CITATION_LIMITS } from '../../domain/citation/fields';
import { articleFields, pageFields, people, person } from '../../test-utils/citations';
import { checkCitation, citationToSave } from '../citationForm';

const check = (changes) => checkCitation(articleFields(changes));

test('stray spaces go, and so do blank authors', () => {
  const authors = [
    person(' ', ''),
    person(' Doe', 'Jane  Q. '),
    { literal: '' },
    person('', 'Cher'),
  ];
  expect(check({ title: ' Tides of\nthe  north ', volume: '12 ', authors })).toEqual({
    ok: true,
    fields: articleFields({ authors: [person('Doe', 'Jane Q.'), person('Cher', '')] }),
  });
});

test('every field may be empty', () => {
  const fields = pageFields({ title: '', authors: [], container: '', published: '', url: '' });
  expect(checkCitation(fields)).toEqual({ ok: true, fields });
});

test.each([
  ['2020', '2020'],
  ['2020/9/1', '2020-09-01'],
  ['2020.9', '2020-09'],
  ['9/2020', '2020-09'],
  ['20200901', '2020-09-01'],
  ['1 September 2020', '2020-09-01'],
  ['1st of Sept. 2020', '2020-09-01'],
  ['September 1, 2020', '2020-09-01'],
  ['2020 Sep 1', '2020-09-01'],
  ['may 2020', '2020-05'],
  ['Tue, 01 Sep 2020 23:10:00 -0800', '2020-09-01'],
  ['2020年9月1日', '2020-09-01'],
  ['25.12.2020', '2020-12-25'],
  ['12/25/2020', '2020-12-25'],
  ['5/5/2020', '2020-05-05'],
  ['2020-02-29', '2020-02-29'],
  ['3. März 2020', '2020-03-03'],
  ['1er août 2020', '2020-08-01'],
  ['3 de mayo de 2020', '2020-05-03'],
  ['2020년 9월 1일', '2020-09-01'],
  ['Spring 2020', 'Spring 2020'],
  ['2020 fall', 'Fall 2020'],
  ['Spring/Summer 2020', 'Spring/Summer 2020'],
  ['Winter 2019-2020', 'Winter 2019/2020'],
  ['fall–winter 1999/00', 'Fall/Winter 1999/2000'],
  ['Jan-Feb 2020', '2020-01/2020-02'],
  ['January/February 2020', '2020-01/2020-02'],
  ['2020 Jan–Mar', '2020-01/2020-03'],
  ['Dec. 2019 - Jan. 2020', '2019-12/2020-01'],
])('the date %j is read as %s', (published, expected) => {
  const { fields } = check({ published });
  expect(fields.published).toBe(expected);
  expect(checkCitation(fields)).toEqual({ ok: true, fields });
  expect(v.parse(CITATION_FIELDS, fields)).toEqual(fields);
});

test.each([
  ['1/9/2020', /either way round/],
  ['1/9/20', /year in four digits/],
  ['1 September 20', /year in four digits/],
  ['0020', /year in four digits/],
  ['2020-13-01', /no such month/],
  ['2021-02-29', /no such day/],
  ['31 April 2020', /no such day/],
  ['Winter 2019-2021', /Write the date like/],
  ['last spring', /Write the date like/],
  ['2020-21', /no such month/],
  ['Spring 0020', /year in four digits/],
  ['2020-13/2021-01', /no such month/],
  ['June-May 2020', /Write the date like/],
  ['2019-2020', /Write the date like/],
])('the date %j is refused with its cause', (published, message) => {
  expect(check({ published })).toEqual({
    ok: false,
    errors: { published: expect.stringMatching(message) },
  });
});

test.each([
  '10.1000/a(b)',
  'doi:10.1000/a(b)',
  'DOI: 10.1000/a(b)',
  'doi.org/10.1000/a(b)',
  'doi: https://doi.org/10.1000/a(b)',
  'http://dx.doi.org/10.1000%2Fa%28b%29?via=x#top',
])('the DOI %j is made bare', (doi) => {
  expect(check({ doi }).fields.doi).toBe('10.1000/a(b)');
});

test.each([
  ['doi', '10.1000'],
  ['doi', 'https://doi.org/10.1000/%zz'],
  ['doi', 'https://pages.test/10.1000/x'],
  ['url', 'pages.test/a'],
  ['url', 'javascript:alert(1)'],
  ['url', 'https://'],
  ['authors', people('N', CITATION_LIMITS.authors + 1)],
  ['authors', [{ literal: 'x'.repeat(CITATION_LIMITS.name + 1) }]],
])('a bad %s is refused (%#)', (field, value) => {
  expect(Object.keys(check({ [field]: value }).errors)).toEqual([field]);
});

test('a length limit is stated, and every error is reported at once', () => {
  expect(check({ title: 'x'.repeat(1000) }).ok).toBe(true);
  expect(check({ title: 'x'.repeat(1001), pages: 'x'.repeat(41) }).errors).toEqual({
    title: 'Use at most 1,000 characters.',
    pages: 'Use at most 40 characters.',
  });
});

test('the journal fields never hold up a web page', () => {
  expect(check({ kind: 'webpage', pages: 'x'.repeat(41) }).ok).toBe(true);
});

test('a field in error keeps its earlier value, and the other edits are saved tidied', () => {
  const typed = articleFields({ title: ' New  title', published: '2020-02-31', doi: '' });
  expect(citationToSave(typed, articleFields({ published: '1999' }))).toEqual({
    fields: articleFields({ title: 'New title', published: '1999', doi: '' }),
    problem: 'That month has no such day.',
  });
  expect(citationToSave(articleFields(), pageFields())).toEqual({
    fields: articleFields(),
    problem: null,
  });
});
