import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { findAddresses } from '../findAddresses';

const addressesIn = (text) => [...findAddresses(text)].map(({ address }) => address);
const labelsIn = (text) => [...findAddresses(text)].map(({ label }) => label);

const A = 'https://pages.test/a';
const B = 'https://other.test/b';

const SURROUNDINGS = [
  'I found it at #.',
  'Is it #?!',
  'At #: the table',
  '(#)',
  '(see #).',
  '<#>',
  '[#]',
  '[Tides](#)',
  '[Tides](# "A guide")',
  '[#](#)',
  'Source:#',
  '"#"',
  "'#', he wrote",
  '“#”',
  '‘#’',
  '«#»',
  '**#**',
  '_#_',
  '`#`',
  '|Tides|#|2020|',
  '<#|Tides>',
  '<a href="#">Tides</a>',
  'Tides, #—a guide',
  'It is at #.[3] Others differ',
  'It is at #.¹²',
  'It is at #...',
  '请看#。',
  'انظر #، ثم',
  'देखें #।',
  'Look #👍',
  'It is #’s table',
  '（#）、以上',
  '\u202a#\u202c',
  '#, which is new',
  '# is the source.',
  '# - Tides',
  '# (accessed 1 May)',
  '#\nTides',
];

test.each([
  A,
  'https://pages.test',
  'https://pages.test:8443/?id=7',
  'https://pages.test/wiki/Mercury_(planet)',
  'https://pages.test/wiki/Michelson–Morley_experiment',
  "https://pages.test/wiki/Ohm's_law#Circuits",
  'https://pages.test/?ids[]=1&to=https://other.test/b',
  'https://pages.test/web/2020/http://other.test/',
  'https://bücher.test/wiki/河流',
  'http://my_site.test/a,b;c',
])('%s is found whole in any surroundings', (address) => {
  const found = SURROUNDINGS.map((text) => [
    text,
    ...new Set(addressesIn(text.replaceAll('#', address))),
  ]);
  expect(found).toEqual(SURROUNDINGS.map((text) => [text, address]));
});

test.each([
  'https://pages.test/wiki/Acme_Inc.',
  'https://pages.test/a)',
  'https://pages.test/files/annual report 2020.pdf',
  'https://pages.test/files/Smith and Jones (2020) final draft.pdf',
  'https://pages.test/wiki/New York',
  'https://localhost:8443/a b',
  'https://pages.test/?all=https://other.test/a,https://other.test/b',
  'https://pages.test/?q=tide tables',
  'view-source:https://pages.test/',
  "javascript:open('https://pages.test/')",
])('the lone address %j is taken as typed', (address) => {
  expect(addressesIn(` ${address}\n`)).toEqual([address]);
});

test.each([
  ['10.1000/xyz123', ['https://doi.org/10.1000/xyz123']],
  ['Tides, 12(3). doi:10.1000/xyz(12)3.', ['https://doi.org/10.1000/xyz(12)3']],
  [
    'DOI 10.1002/(SICI)49:8<693::AID>3.0.CO;2-#',
    ['https://doi.org/10.1002/(SICI)49:8<693::AID>3.0.CO;2-%23'],
  ],
  ['See https://pages.test/doi/10.1000/xyz.', ['https://pages.test/doi/10.1000/xyz']],
  [`请看${A}了解详情和${B}。`, [A, B]],
  ['请看https://pages.test的文章', ['https://pages.test']],
  ['请看https://pages.test/wiki/2008年。', ['https://pages.test/wiki/2008年']],
  [`${A}，请看`, [A]],
  [`${A} ${B}`, [A, B]],
  [`['${A}','${B}']`, [A, B]],
  [`At ${A}(or elsewhere)`, [A]],
  ['At https://pages.test/tide\u200b/ta\u00adbles today', ['https://pages.test/tide/tables']],
  ['pages.test/a\n"other.test"\n', [A, 'https://other.test']],
  ['See example.org/a, or www.example.com.', ['https://example.org/a', 'https://www.example.com']],
  [`See archive.test/web/2020/${A} too`, [`https://archive.test/web/2020/${A}`]],
  [`[example.org/a](${A})`, [A]],
  ['Amazon.com runs on Node.js/Deno, says ann@www.example.org', []],
  ['Type https:// first', []],
  [`${A},${B};${A}`, [A, B, A]],
  ['URL:example.org/a:b', ['https://example.org/a:b']],
  ['localhost:8443/a\n12:30', ['https://localhost:8443/a']],
  ['12.5', []],
  ['2020/05', []],
])('%j holds %j', (text, addresses) => {
  expect(addressesIn(text)).toEqual(addresses);
});

test("a label is the note's number, or the words before the address, or the line", () => {
  const text = [
    `1. Smith, Tides, ${A}`,
    `[2] ${A} and ${B}`,
    `[^3]: ${A}`,
    `(d) pages.test/a`,
    `¹² ${A}`,
    'fn 13. Jones, Weirs',
    `  (2020), ${A}`,
    `- Lee (2020): ${A}`,
    '14 Ibid.',
    '',
    A,
    `[Tides](${A})`,
    `${'Long '.repeat(20)}${A}`,
  ].join('\r\n');
  const long = `${'Long '.repeat(12).trim()}…`;
  expect(labelsIn(text)).toEqual([
    '1',
    '2',
    '2',
    '3',
    'd',
    '12',
    '13',
    'Lee (2020)',
    'Line 11',
    'Tides',
    long,
  ]);
});

test('fuzz: every address that is put into a text is found again, whole and in order', () => {
  const segment = fc.stringMatching(/^[a-z0-9é][\w%.,;:=&+~-]{0,6}[a-z0-9]$/);
  const part = fc.oneof(
    segment,
    segment.map((each) => `x_(${each})`)
  );
  const address = fc
    .array(part, { maxLength: 3 })
    .map((parts) => `https://pages.test/${parts.join('/')}`);
  const placed = fc.tuple(
    fc.constantFrom(...SURROUNDINGS.filter((text) => text !== '[#](#)')),
    address
  );
  fc.assert(
    fc.property(
      fc.array(placed, { minLength: 2 }),
      fc.constantFrom(' ', '\n', '\t'),
      (pairs, gap) => {
        const text = pairs.map(([around, each]) => around.replace('#', each)).join(gap);
        expect(addressesIn(text)).toEqual(pairs.map(([, each]) => each));
      }
    ),
    seeded(500)
  );
});

test('fuzz: whatever is found in any text stands in that text, typesetting aside', () => {
  const unbroken = (text) =>
    text.replace(/[\s>\\‐‑~∼˜-]/g, '').replace(/[ﬀ-ﬄ]/g, (sign) => sign.normalize('NFKC'));
  const piece = fc.oneof(
    fc.constantFrom(
      'https://',
      'http://',
      'example.org',
      'www.',
      '请',
      '1. ',
      ...'/.,:@?()[]<>"\' \n。'
    ),
    fc.string({ unit: 'grapheme', maxLength: 2 })
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      const text = pieces.join('');
      for (const { address, label } of findAddresses(text)) {
        expect(unbroken(text)).toContain(unbroken(address.replace(/^https:\/\//, '')));
        expect(label).toMatch(/^.{1,61}$/u);
      }
    }),
    seeded(2000)
  );
});
