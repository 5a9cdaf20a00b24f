import { block, checked, textsOf, verdictOf } from '../../../test-utils/alignment';
import { seek } from '../findQuotation';
import { indexTermsOf } from '../indexTerms';
import { quotableOf } from '../selection';

const PAGE = [
  '~Home',
  'The committee said that it would not approve the plan — “at any price” — before spring.[3] Costs rose by 1.5 per cent, to $4,200, while the mean fell to -5 degrees.',
  'She walks to the café each day and sends an e-mail to the US office of a non-profit trust.',
  'A ticket now costs [deleted: $40] [inserted: $50] at the gate, and 10⁶ were sold.',
  '政府は来年の予算を増やさないと発表した。議会はこれに反対している。',
  '#Subscribers may cancel within thirty days of any renewal.',
  `Opening words stand here. ${'Filler goes on. '.repeat(200)}Closing words stand there.`,
];

test.each([
  'the committee said that it would not approve the plan',
  '"It would not approve the plan - \'at any price\' -- before spring."',
  'before spring. Costs rose',
  'before spring.[3] Costs rose',
  'before spring.3 Costs rose',
  'before spring.³ Costs rose',
  'the com-\nmittee  said that',
  'Costs rose by 1.5 percent',
  'the mean fell to −5 degrees. She walks to the cafe\u0301',
  'sends an email to the US office',
  'The committee … would not approve . . . before spring',
  'The committee said [...] Costs rose by 1.5 per cent',
  '[T]he mean fell to -5 degrees',
  'She walk[ed] to the café',
  '[The board] said that [the board] would not approve',
  'the committee [sic] said that',
  'A ticket now costs $50 at the gate',
  '「来年の予算を増やさない」',
  '政府は……増やさないと発表した',
])('Found: %s', async (typed) => {
  expect(verdictOf(await checked(typed, PAGE))).toBe('Found');
});

test.each([
  ['it would approve the plan', [], ['not']],
  ['it would … approve the plan', ['…'], ['not']],
  ['it would [now] approve the plan', ['[now]'], ['not']],
  ['She [never] walks to the café', ['[never]'], []],
  ['Costs rose by [15] per cent', ['[15]'], ['1.5']],
  ['would approve the plan at any price', [], ['not']],
  ['the committee never said that it would', ['never'], []],
  ['Costs rose by 15 per cent', ['15'], ['1.5']],
  ['5 per cent, to $4,200, while', ['5'], ['1.5']],
  ['the mean fell to 5 degrees', ['5'], ['-5']],
  ['1.5 per cent, to $4,20', ['4,20'], ['4,200']],
  ['at the gate, and 106 were sold', ['106'], ['10⁶']],
  ['She walks to the cafe each day', ['cafe'], ['café']],
  ['he walks to the café each day', ['he'], ['She']],
  ['that it would not approve the pla', ['pla'], ['plan']],
  ['sends an email to the us office', ['us'], ['US']],
  ['the US office of a profit trust', ['profit'], ['non-profit']],
  ['Costs rose by 1.5 per cent to $4,200', [], [',']],
  ['The committee said … approve the scheme', ['scheme'], ['plan']],
  ['[T]he committee claimed that it would not', ['claimed'], ['said']],
  ['政府は今年の予算を増やさないと発表した', ['今'], ['来']],
])('Differs: %s', async (typed, inQuotation, inSource) => {
  const finding = await checked(typed, PAGE);
  expect(verdictOf(finding)).toBe('Differs');
  expect(textsOf(finding.quotation, 'differs')).toEqual(inQuotation);
  expect(textsOf(finding.source, 'differs')).toEqual(inSource);
});

test.each([
  'committee price spring degrees office',
  'plan the approve not would it that said',
  'the harbour froze over in the winter of that year',
  'mitt',
  '… [all of it] …',
])('Not found: %s', async (typed) => {
  expect(await checked(typed, PAGE)).toBeNull();
});

test.each([
  ['out of order', 'Costs rose by … The committee said'],
  ['too far apart', 'Opening words stand here … Closing words stand there'],
  ['mere words', 'committee … café … gate'],
  ['joined with no ellipsis', 'The committee said that the mean fell to -5 degrees'],
  ['far apart around a bracket', 'The committee said [that] while the mean fell'],
])('parts that are %s are not Found', async (_, typed) => {
  expect(verdictOf(await checked(typed, PAGE))).not.toBe('Found');
});

test('shows the omitted words, and names a negation that is left out or put in', async () => {
  const finding = await checked('The committee said … approve the plan', PAGE);
  expect(finding).toMatchObject({ isExact: true, negations: ['not'] });
  expect(textsOf(finding.source, 'omitted')).toEqual(['that it would not']);
  expect((await checked('[Nobody] walks to the café', PAGE)).negations).toEqual(['nobody']);
  expect((await checked('it [didn’t] approve the plan', PAGE)).negations).toEqual([]);
});

test.each([
  ['It isn’t clear to us', ['It isn´t clear', 'It isn`t clear', 'It isn‘t clear']],
  ['He is 5′10″ tall in 2019–2020', [`is 5'10" tall`, 'in 2019−2020', 'in 2019 - 2020']],
  [
    'It fell.⁴ Others agreed^(5,6) at once.† Few [12] left.',
    ['fell. Others agreed at once. Few left'],
  ],
  [
    'It was void. See Smith v. Jones. It stands.',
    ['“was void. [citation omitted] It stands.” (emphasis added)'],
  ],
  [
    `It rose fast [${'a note '.repeat(9)}] and then it slowly fell.`,
    [`It rose fast [${'a note '.repeat(9)}] and then it … fell`],
  ],
  ['They lost five ships last year.', ['They lost [5] ships [in 1805]']],
  [
    'Some 10\u202f000 came',
    ['Some 10000 came', 'Some 10 000 came', 'Some 10\n000 came', 'Some [10000] came'],
  ],
  ['From 5000–10000 came', ['From 5 000–10 000 came']],
  ['Ships\t10 000\t200', ['Ships 10 000 200', 'Ships 10000']],
  ['By 2019[3] it was 25. Few knew', ['By 2019[3] it was', 'By 2019[,] it was 25.[4] Few knew']],
  [
    `It rose [as the ${'very '.repeat(20)}long report says] and then fell`,
    ['It rose [as the … report says] and then fell'],
  ],
  ['They was [sic] here for a week in May', ['They was [sic] here … in May']],
  [
    'He paused… Then he went home. Later he slept',
    ['He paused… Later he slept', 'He paused… […] he went home'],
  ],
])('finds honest quotations of "%s"', async (source, quotations) => {
  for (const typed of quotations) {
    expect([typed, verdictOf(await checked(typed, [source]))]).toEqual([typed, 'Found']);
  }
});

test.each([
  ['It isn’t clear to us now', 'It is[] clear to us now', 'isn’t'],
  ['It is illegal to park here', '[L]egal to park here', 'illegal'],
  ['They lost $5 million in May', 'lost $5 [b]illion in May', 'million'],
  ['Rents rose twenty-five per cent in May', 'five per cent in May', 'twenty-five'],
  ['Rents rose 3–4 per cent in May', '4 per cent in May', '3–4'],
  ['The plot is 40 metres² in all', 'plot is 40 metres in all', 'metres²'],
  ['The town spent 1 000 000 on it', 'The town spent 1 000', '1 000 000'],
  ['It is 2’500’000 francs in all', '500’000 francs in all', '2’500’000'],
  ['Risk rose 1·5 times in all', '5 times in all', '1·5'],
  ['It takes 10–200 days in all', 'It takes 10200 days in all', '10–200'],
  ['It takes 1500 days in all', 'It takes 1-500 days in all', '1500'],
  ['We waited... almost all of us left', 'We waited… all of us left', 'almost'],
  ['He said [the board] rarely met in May', 'He said [the board] met in May', 'rarely'],
  ['He said [the board] rarely met in May', '[the board] met in May', 'rarely'],
  ['They voted against [the plan] in May', 'They voted [the plan].', 'against'],
  ['They hardly [ever] went to town', 'They [ever] went to town', 'hardly'],
  ['So it[3] rarely met in May', 'So it[3] met in May', 'rarely'],
  ['It rose [we do not know why] in May', 'It rose [we do … know why] in May', 'not'],
  ['物価は３．５％増えた', '５％増えた', '３．５'],
  ['Él llegó a Bogotá después', 'El llego a Bogota despues', 'llegó'],
])('"%s" is not "%s"', async (source, typed, word) => {
  const finding = await checked(typed, [source]);
  expect(verdictOf(finding)).toBe('Differs');
  expect(textsOf(finding.source, 'differs')).toContain(word);
});

test.each([
  ['It costs $5[0] a day', '[0]'],
  ['It costs $5[0]', '[0]'],
  ['It costs $5[,000] a day', '[,000]'],
  ['It costs $5[m] a day', '[m]'],
  ['It costs $5.[5] a day', '.[5]'],
  ['It costs $[1]5 a day', '[1]'],
  ['[-]5 a day', '[-]'],
])('a bracket cannot add to a figure: %s', async (typed, mark) => {
  const finding = await checked(typed, ['It costs $5 a day']);
  expect(verdictOf(finding)).toBe('Differs');
  expect(textsOf(finding.quotation, 'differs')).toEqual([mark]);
});

test.each(['10000', '10 000'])('asks the index for %s with and without its space', (typed) => {
  expect(indexTermsOf(seek(typed))).toEqual(['10 000', '10000']);
});

test('offers a spaced figure as one word to quote', () => {
  const { text, words } = quotableOf(block('In 2019 100 paid $1 000 000.'));
  expect(words.map((word) => text.slice(...word)).join('|')).toBe('In|2019|100|paid|$1 000 000.');
});

test.each(['Shut the gate; dogs stay out', '1. Shut the gate 2. Dogs stay out'])(
  'finds a list quoted as "%s"',
  async (typed) => {
    const item = (marker, text) => ({ kind: 'item', marker, text, inArticle: true });
    expect(
      await checked(typed, ['Rules', item('1.', 'Shut the gate'), item('2.', 'Dogs stay out')])
    ).toMatchObject({ isExact: true, passage: { block: 1, start: 0, endBlock: 2, end: 13 } });
  }
);

test('places a quotation across paragraphs, and gives the words around it', async () => {
  const { passage, source } = await checked('-5 degrees. She walks', PAGE);
  expect(passage).toEqual({ block: 1, start: PAGE[1].indexOf('-5'), endBlock: 2, end: 9 });
  expect(source.map(({ text }) => text).join('')).toMatch(
    /^… .* fell to -5 degrees.\nShe walks to/
  );
});

test.each([
  ['may cancel within thirty days', 'hidden'],
  ['A ticket now costs $40 at the gate', 'deleted'],
  ['at the gate', 'visible'],
])('says what "%s" relies on', async (typed, reliesOn) => {
  expect(await checked(typed, PAGE)).toMatchObject({ isExact: true, reliesOn });
});

test('reads on past a caption within the article', async () => {
  const page = ['The tide turned at noon.', '~Photo: the pier', 'By dusk it was out.'];
  expect(verdictOf(await checked('turned at noon. By dusk it was', page))).toBe('Found');
});

test('takes an ellipsis or a bracket to be the source’s own where it is', async () => {
  const finding = await checked('wait... for a[i] to fill', ['You wait… for a[i] to fill up.']);
  expect(finding.isExact).toBe(true);
  expect(textsOf(finding.source, 'omitted')).toEqual([]);
});
