import { itemsOf, pageFields, starred } from '../../../test-utils/citations';
import { writeBiblatex } from '../formats/biblatex';
import { writeCslJson } from '../formats/cslJson';
import { writeRis } from '../formats/ris';
import { formatList } from '../referenceList';

test.each([
  {
    published: 'Spring/Summer 2020',
    styles: { apa: '(2020, Spring/Summer)', mla: 'spring/summer 2020' },
    biblatex: '{2020-21/2020-22}',
    ris: '2020///Spring/Summer',
    csl: { 'date-parts': [[2020]], season: 'Spring/Summer' },
  },
  {
    published: 'Winter 2019/2020',
    styles: { apa: '(2019–2020, Winter)', chicago: 'Winter 2019–2020' },
    biblatex: '{2019-24/2020-24}',
    ris: '2019///Winter 2019–2020',
    csl: { 'date-parts': [[2019], [2020]], season: 4 },
  },
])('$published keeps both of its ends in styles and files', async (date) => {
  const items = itemsOf([pageFields({ published: date.published })]);
  for (const [style, expected] of Object.entries(date.styles)) {
    const [{ runs }] = await formatList(items, style, async () => {});
    expect(starred(runs)).toContain(expected);
  }
  expect(writeBiblatex(items)).toContain(date.biblatex);
  expect(writeRis(items)).toContain(date.ris);
  expect(JSON.parse(writeCslJson(items))[0].issued).toEqual(date.csl);
});
