import { findAddresses } from '../findAddresses';

const addressesIn = (text) => [...findAddresses(text)].map(({ address }) => address);
const labelsIn = (text) => [...findAddresses(text)].map(({ label }) => label);

const A = 'https://pages.test/a';

test.each([
  'https://pages.test/the-state-of-\nthe-estuary',
  'https://\nwww.pages.test/a',
  'https:\n//pages.test/a',
  'https://www\n.pages.test/a',
  'https://www.pages.\ntest/a',
  'https://tide-\ntables.test/a',
  'https://pages.test/files/\nreport.pdf',
  'https://pages.test/files/report.\npdf',
  'https://pages.test/news/\ntide-tables',
  'https://pages.test/2020\n/05/\n12/story',
  'https://pages.test/a?id=\n77&x=1',
  'https://pages.test/a\n?id=77',
  'https://pages.test/environment/estua\nries/tides.html',
  'https://doi.org/\n10.1000/xyz123',
  'https://doi.org/10.1000/\nxyz123',
  'https://doi.org/10.1016/j.cell.\n2020.01.001',
])('%j is joined again in a footnote and in a quoted e-mail', (broken) => {
  const whole = broken.replaceAll('\n', '');
  const notes = `12. Smith, Tides (2020), ${broken}.\n13. ${broken} (last visited May 1).`;
  expect([...findAddresses(notes)]).toEqual([
    { address: whole, label: '12' },
    { address: whole, label: '13' },
  ]);
  expect(addressesIn(`> See <${broken.replaceAll('\n', ' \r\n> ')}> today`)).toEqual([whole]);
});

test.each([
  'van Dijk, T. (2001). Weirs.',
  'al-Farabi, On Tides.',
  'Smith/Jones, Weirs',
  '13. Id. at 4.',
  '13See above.',
  '47',
  '5/1/2020',
  '2020-05-01',
  'and/or the next',
  'thanks.',
  'e-mail me',
  'ann_lee@other.test',
  '(last visited May 1)',
  '- next point',
  'J.Smith',
])('the line %j is no part of the address above it', (next) => {
  for (const end of ['', '.', '/']) {
    const text = `Smith and Jones, Tides of the Estuary (2020), ${A}${end}\n${next}`;
    expect(addressesIn(text)).toEqual([end === '/' ? `${A}/` : A]);
  }
});

test('addresses on lines of their own stay apart', () => {
  const lines = [
    `${A}/`,
    'other.test/b/',
    'localhost:8443/c/',
    `${A}?k=x_`,
    '10.1000/x',
    `${A}-`,
    A,
  ];
  expect(addressesIn(lines.join('\n'))).toHaveLength(lines.length);
});

test.each([
  [`<a href="${A}?b=1&amp;c=2">example.org/a</a>`, [`${A}?b=1&c=2`]],
  [`[Tides](${A}\\_b\\(c\\))`, [`${A}_b(c)`]],
  ['doi = {10.1000/a\\_b},', ['https://doi.org/10.1000/a_b']],
  [`"Tides\\n${A}\\nWeirs"`, [A]],
  [`{{cite web|url=${A}|title=Tides}}`, [A]],
  [`Tides,${A},2020`, [A]],
  ['At https://pages.test/∼ann/ofﬁce‐hours today', ['https://pages.test/~ann/office-hours']],
  [`At ${A}† and ${A}❤️`, [A, A]],
  [`At ${A}/wiki/Washington,_D.C. today`, [`${A}/wiki/Washington,_D.C.`]],
  [`At ${A}/wiki/Vitamin_C. Then`, [`${A}/wiki/Vitamin_C`]],
  [`李四．水坝［EB/OL］．${A}．`, [A]],
  [`见${A}/2020年报告.pdf了解`, [`${A}/2020年报告.pdf`]],
  [`见 ${A}?q=5G网络 了解`, [`${A}?q=5G网络`]],
  [`詳しくは${A}/をご覧ください`, [`${A}/`]],
  [`내용은 ${A}에서 확인`, [A]],
  ['请看example.org/a', ['https://example.org/a']],
  ['See example.org/doi/10.1000/xyz/full.', ['https://example.org/doi/10.1000/xyz/full']],
  [`See example.org/b; ${A} (www.example.org)`, ['https://example.org/b', A]],
  [`${A}/tides-at-dawn The Courier`, [`${A}/tides-at-dawn`]],
  [`${A}?id=7 worth reading`, [`${A}?id=7`]],
  ['Attached:\nreport.pdf', []],
])('%j holds %j', (text, addresses) => {
  expect(addressesIn(text)).toEqual(addresses);
});

test('a wrapped note keeps its number, however notes are numbered', () => {
  const lines = [
    `5. Smith, Tides,\n12 Harv. L. Rev. 3, ${A}\n[${A}]`,
    `6See ${A}`,
    `7.Lee ${A}`,
    `［8］王五 ${A}`,
    `⑨ 参见${A}`,
    `１０．${A}`,
    `> 47 Jones ${A}`,
  ];
  expect(labelsIn(lines.join('\n'))).toEqual(['5', '5', '6', '7', '8', '9', '10', '47']);
});
