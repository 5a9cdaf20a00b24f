import { DomUtils, parseDocument } from 'htmlparser2';

import {
  articleFields,
  AWKWARD_TEXT,
  chapterFields,
  itemOf,
  pageFields,
  people,
  person,
  starred,
  wikiFields,
} from '../../../test-utils/citations';
import { formatReference, referenceHtml, STYLE_NAMES } from '../styles';

const cite = (fields, style) => starred(formatReference(itemOf(fields), style));
const URL = 'https://pages.test/tides';
const DOI = 'https://doi.org/10.1000/tides.1';

test.each([
  [
    'a web page',
    pageFields(),
    `Doe, J. Q. (2020, September 1). *Tides of the north*. Coast Notes. ${URL}`,
    `Doe, Jane Q. “Tides of the North.” *Coast Notes*, 1 Sept. 2020, ${URL}.`,
    `Doe, Jane Q. “Tides of the North.” Coast Notes, September 1, 2020. ${URL}.`,
  ],
  [
    'a page with no author or date',
    pageFields({ authors: [], published: '' }),
    `*Tides of the north*. (n.d.). Coast Notes. Retrieved January 6, 2027, from ${URL}`,
    `“Tides of the North.” *Coast Notes*, ${URL}. Accessed 6 Jan. 2027.`,
    `Coast Notes. “Tides of the North.” Accessed January 6, 2027. ${URL}.`,
  ],
  [
    'a question by two authors, with no site',
    pageFields({ authors: people('Li', 2), title: 'Why?', container: '', published: '2020-06' }),
    `Li, A. B., & Lix, A. B. (2020, June). *Why?* ${URL}`,
    `Li, Ann Beth, and Ann Beth Lix. *Why?* June 2020, ${URL}.`,
    `Li, Ann Beth, and Ann Beth Lix. “Why?” June 2020. ${URL}.`,
  ],
  [
    'a journal article',
    articleFields(),
    `Doe, J. Q. (2020). Tides of the north. *Journal of Tides*, *12*(3), 101–109. ${DOI}`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides*, vol. 12, no. 3, Sept. 2020, pp. 101–09, ${DOI}.`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides* 12, no. 3 (2020): 101–9. ${DOI}.`,
  ],
  [
    'an article that is not yet in an issue',
    articleFields({ volume: '', issue: '', pages: '' }),
    `Doe, J. Q. (2020). Tides of the north. *Journal of Tides*. ${DOI}`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides*, Sept. 2020, ${DOI}.`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides*, ahead of print, September 1, 2020. ${DOI}.`,
  ],
  [
    'an undated article in a double issue',
    articleFields({ published: '', volume: '', issue: '3-4', pages: 'e7' }),
    `Doe, J. Q. (n.d.). Tides of the north. *Journal of Tides*, (3-4), e7. ${DOI}`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides*, nos. 3-4, p. e7, ${DOI}. Accessed 6 Jan. 2027.`,
    `Doe, Jane Q. “Tides of the North.” *Journal of Tides*, nos. 3-4 (n.d.): e7. ${DOI}.`,
  ],
  [
    'a chapter',
    chapterFields(),
    `Doe, J. Q. (2020). Tides of the north. In B. Berg & A. M. Cruz (Eds.), *A book of the sea* (pp. 101–109). Harbour Press. ${DOI}`,
    `Doe, Jane Q. “Tides of the North.” *A Book of the Sea*, edited by Bo Berg and Ana M. Cruz, Harbour Press, 2020, pp. 101–09, ${DOI}.`,
    `Doe, Jane Q. “Tides of the North.” In *A Book of the Sea*, edited by Bo Berg and Ana M. Cruz. Harbour Press, 2020. ${DOI}.`,
  ],
  [
    'a paper in proceedings with no editor',
    chapterFields({
      kind: 'paper-conference',
      container: 'Proceedings',
      editors: [],
      publisher: '',
    }),
    `Doe, J. Q. (2020). Tides of the north. In *Proceedings* (pp. 101–109). ${DOI}`,
    `Doe, Jane Q. “Tides of the North.” *Proceedings*, 2020, pp. 101–09, ${DOI}.`,
    `Doe, Jane Q. “Tides of the North.” In *Proceedings*. 2020. ${DOI}.`,
  ],
  [
    "a wiki's revision",
    wikiFields(),
    `Tides of the north. (2020, September 1). In *Coastwiki*. Retrieved January 6, 2027, from ${URL}`,
    `“Tides of the North.” *Coastwiki*, 1 Sept. 2020, ${URL}. Accessed 6 Jan. 2027.`,
    `Coastwiki. “Tides of the North.” Last modified September 1, 2020. Accessed January 6, 2027. ${URL}.`,
  ],
])('%s', (_, fields, ...expected) => {
  expect(Object.keys(STYLE_NAMES).map((style) => cite(fields, style))).toEqual(expected);
});

test.each([
  ['Fall 2020', '(2020, Fall)', 'fall 2020', 'Fall 2020'],
  ['2020-01/2020-02', '(2020, January–February)', 'Jan.–Feb. 2020', 'January–February 2020'],
  [
    '2019-12/2020-01',
    '(2019, December–2020, January)',
    'Dec. 2019–Jan. 2020',
    'December 2019–January 2020',
  ],
])('the date %s', (published, ...expected) => {
  expect(Object.keys(STYLE_NAMES).map((style) => cite(pageFields({ published }), style))).toEqual(
    expected.map((date) => expect.stringContaining(date))
  );
});

test('each style cuts a long list of authors at its own length', () => {
  const authors = Array.from({ length: 22 }, (_, index) => person(`N${index + 1}`, 'Al'));
  const fields = pageFields({ authors });
  expect(cite(fields, 'apa')).toContain('N18, A., N19, A., … N22, A. (2020');
  expect(cite(fields, 'mla')).toMatch(/^N1, Al, et al\. “/);
  expect(cite(fields, 'chicago')).toMatch(/^N1, Al, Al N2, Al N3, et al\. “/);
});

test.each([
  [person('Sartre', 'Jean-Paul'), 'Sartre, J.-P. ('],
  [person('Jong', 'Michiel de'), 'Jong, M. de. ('],
  [person('King', 'Martin Luther, Jr.'), 'King, M. L., Jr. ('],
  [person('山田', '太郎'), '山田太郎. ('],
  [person('Plato', ''), 'Plato. ('],
])('APA writes %j as %s', (author, start) => {
  expect(cite(pageFields({ authors: [author] }), 'apa').slice(0, start.length)).toBe(start);
});

test('APA leaves out a site that is the author', () => {
  const fields = pageFields({ authors: [{ literal: 'Coast Notes' }], container: 'coast notes' });
  expect(cite(fields, 'apa')).toBe(
    `Coast Notes. (2020, September 1). *Tides of the north*. ${URL}`
  );
});

test.each([
  ['71-72', '71–72', '71–72', '71–72'],
  ['100-104', '100–104', '100–04', '100–104'],
  ['321-8', '321–328', '321–28', '321–28'],
  ['96 – 117', '96–117', '96–117', '96–117'],
  ['1496--1504', '1496–1504', '1496–504', '1496–504'],
  ['A1-B2', 'A1–B2', 'A1–B2', 'A1–B2'],
])('pages %s', (pages, apa, mla, chicago) => {
  expect(cite(articleFields({ pages }), 'apa')).toContain(`, ${apa}. `);
  expect(cite(articleFields({ pages }), 'mla')).toContain(`pp. ${mla}, `);
  expect(cite(articleFields({ pages }), 'chicago')).toContain(`: ${chicago}. `);
});

test.each([
  ['the iPhone at work: a study to build on', '“The iPhone at Work: A Study to Build On.”'],
  ['Los Angeles and Gödel in brief', '“Los Angeles and Gödel in Brief.”'],
  ['Una solución para la cuestión', '“Una solución para la cuestión.”'],
  ['They call it "home"', '“They Call It ‘Home.’”'],
  [`"Back to the '90s" isn't 'it' yet`, '“‘Back to the ’90s’ Isn’t ‘It’ Yet.”'],
  ["Up with the Joneses'", '“Up with the Joneses’.”'],
  ['A 12" single', '“A 12" Single.”'],
])('MLA sets the title %s', (title, expected) => {
  expect(cite(pageFields({ title }), 'mla')).toContain(` ${expected} `);
});

test('a DOI with a # still makes a working address', () => {
  expect(cite(articleFields({ doi: '10.1002/x;2-#' }), 'apa')).toMatch(/10\.1002\/x;2-%23$/);
});

test.each(AWKWARD_TEXT)('%j stays text, on one line', (text) => {
  const item = itemOf(
    pageFields({ title: text, container: text, url: text, authors: [{ literal: text }] })
  );
  for (const style of Object.keys(STYLE_NAMES)) {
    const runs = formatReference(item, style);
    const document = parseDocument(referenceHtml(runs));
    const elements = DomUtils.findAll(() => true, document.children);
    const text = runs.map((run) => run.text).join('');
    expect(DomUtils.textContent(document)).toBe(text);
    expect(elements.map((element) => [element.name, DomUtils.textContent(element)])).toEqual(
      runs.filter((run) => run.italic).map((run) => ['i', run.text])
    );
    expect(text).not.toMatch(/[\r\n\u0085\u2028\u202e]/);
  }
});
