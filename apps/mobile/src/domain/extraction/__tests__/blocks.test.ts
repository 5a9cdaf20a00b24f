import { extractedHtml } from '../../../test-utils/extraction';
import { describeWith, readTestJson } from '../../../test-utils/outside';
import { MAX_BLOCK_LENGTH, plainText } from '../blocks';
import { MAX_SEPARATE_BLOCKS } from '../text/blockList';

const textOf = async (html) => (await extractedHtml(html)).text;
const blocksOf = async (html) =>
  (await extractedHtml(html)).blocks.map(({ inArticle: _, ...block }) => block);

test('each block has its kind', async () => {
  const html = `<h2>Head</h2><p>One<br>two<br> <br>three<blockquote><p>Said</blockquote>
    <ol start=3><li><p>Third<p>more<ul><li>inner</ul><li value=9>Ninth<li></ol>after`;
  expect(await blocksOf(html)).toEqual([
    { kind: 'heading', text: 'Head', level: 2 },
    { kind: 'paragraph', text: 'One\ntwo' },
    { kind: 'paragraph', text: 'three' },
    { kind: 'quotation', text: 'Said' },
    { kind: 'item', text: 'Third', level: 1, marker: '3.' },
    { kind: 'item', text: 'more', level: 1 },
    { kind: 'item', text: 'inner', level: 2, marker: '•' },
    { kind: 'item', text: 'Ninth', level: 1, marker: '9.' },
    { kind: 'paragraph', text: 'after' },
  ]);
});

test.each([
  ['type=a', ['a.', 'b.']],
  ['type=I start=14', ['XIV.', 'XV.']],
  ['type=a start=26', ['z.', '27.']],
  ['reversed start=2', ['2.', '1.']],
  ['reversed', ['•', '•']],
])('a list with %s is numbered as a browser would, or not at all', async (attributes, markers) => {
  const blocks = await blocksOf(`<ol ${attributes}><li>x<li>y</ol>`);
  expect(blocks.map(({ marker }) => marker)).toEqual(markers);
});

describe('the text keeps its meaning', () => {
  test.each([
    ['10<sup>6</sup> m<sup>−2</sup> H<sub>2</sub>O x<sub>i+1</sub>', '10⁶ m⁻² H₂O xᵢ₊₁'],
    ['2<sup>0.5</sup> v<sub>max</sub> e<sup>x<sup>2</sup></sup>', '2^(0.5) v_(max) e^(x²)'],
    ['1<sup>st</sup> Acme<sup>®</sup> 10<sup> 6 </sup>m', '1st Acme® 10 ⁶ m'],
    [
      '<sup>Prices may change without any notice at all.</sup>',
      'Prices may change without any notice at all.',
    ],
    ['<p>a<sup>b<p>c', 'aᵇ\nc'],
    ['<a href="/c#d"><sup>14</sup>C dating</a>, see <a href="#t">2</a>', '¹⁴C dating, see 2'],
    [
      'was<del>$40</del><ins>$50</ins>, <s> x </s>y<ins></ins>',
      'was[deleted: $40] [inserted: $50], [deleted: x] y',
    ],
    ['<del><p>a<p>b</del></p>c', '[deleted: a]\n[deleted: b]\nc'],
    [
      '港の\n  水位<b>が</b>\n上がり。\nまた 東 京\nA 한\n국',
      '港の水位が上がり。また 東 京 A 한 국',
    ],
    ['a\x01b \x02 c&#8;', 'ab c'],
  ])('%s', async (html, expected) => {
    expect(await textOf(html)).toBe(expected);
  });

  test.each([
    ['<mfrac>\n<mn>1</mn>\n<mn>3</mn>\n</mfrac>', '1/3'],
    ['<mn>2</mn><mfrac><mn>1</mn><mn>3</mn></mfrac>', '2 1/3'],
    ['<mfrac><mn>1</mn><mn>2</mn></mfrac><mi>x</mi>', '(1/2)x'],
    [
      '<mfrac><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow><mrow><mn>2</mn><mi>c</mi></mrow></mfrac>',
      '(a+b)/(2c)',
    ],
    ['<mfrac><mn>1</mn><mrow><mi>a</mi><mi>b</mi></mrow></mfrac>', '1/(ab)'],
    ['<mn>2</mn><mo>&InvisibleTimes;</mo><msup><mn>10</mn><mn>6</mn></msup>', '2×10⁶'],
    ['<msubsup><mi>x</mi><mn>1</mn><mn>2</mn></msubsup>', 'x₁²'],
    ['<msqrt><mn>2</mn></msqrt><mo>+</mo><mroot><mi>x</mi><mn>3</mn></mroot>', '√(2)+³√(x)'],
    ['<mi>sin</mi><mo>&af;</mo><mover><mi>x</mi><mo>¯</mo></mover>', 'sin x̄'],
    ['<mmultiscripts><mi>C</mi><mprescripts/><none/><mn>14</mn></mmultiscripts>', '¹⁴C'],
    [
      '<mfenced><mtable><mtr><mtd>1</mtd><mtd>2</mtd></mtr><mtr><mtd>3</mtd><mtd>4</mtd></mtr></mtable></mfenced>',
      '(1 2; 3 4)',
    ],
    ['<mi>x</mi><mtext> if </mtext><mi>y</mi>', 'x if y'],
  ])('MathML %s', async (formula, expected) => {
    expect(await textOf(`<math>${formula}</math>`)).toBe(expected);
  });

  test.each([
    '<span style="display:none">MATH</span><img alt="10^6">',
    '<span>MATH</span><span aria-hidden="true">10<span>6</span></span>',
  ])('a formula that is given twice is read from its MathML: %s', async (html) => {
    const math = '<math><msup><mn>10</mn><mn>6</mn></msup></math>';
    const [sentence] = await blocksOf(`<p>It holds ${html.replace('MATH', math)} tonnes.`);
    expect(sentence.text).toBe('It holds 10⁶ tonnes.');
  });

  test.each([
    '<sup><a href="#n">3</a></sup>',
    '<a href="#n"><sup>3</sup></a>',
    '<sup class="reference"><a href="#n"><span>[</span>3<span>]</span></a></sup>',
    '<sup class="footnote">3</sup>',
    '<a href="#fn3">3</a>',
  ])('a footnote is set apart and marked: %s', async (note) => {
    expect(await blocksOf(`25${note} boats`)).toEqual([
      { kind: 'paragraph', text: '25[3] boats', marks: [[2, 5, 'footnote']] },
    ]);
  });

  test('a revision is marked with its label', async () => {
    const [{ text, marks }] = await blocksOf('Now <del>4</del><ins>5</ins>.');
    expect(marks.map(([start, end, kind]) => [text.slice(start, end), kind])).toEqual([
      ['[deleted: 4]', 'deleted'],
      ['[inserted: 5]', 'inserted'],
    ]);
  });

  test('preformatted text keeps its lines and indentation', async () => {
    expect(
      await blocksOf('<pre>\n\n  a:\r\n\t<b>b</b>  c<br><div>d</div><div>e</div>\n</pre>f')
    ).toEqual([
      { kind: 'preformatted', text: '  a:\n\tb  c\nd\ne' },
      { kind: 'paragraph', text: 'f' },
    ]);
  });
});

describe('hidden text', () => {
  test.each([
    ['It is <span style="color:red; DISPLAY : none">000412</span>412 m.', 'It is 412 m.', '000412'],
    ['<div>Split <div hidden>never</div>not.</div>', 'Split not.', 'never'],
    [
      '<ruby>港<rp>(<rt>みなと<rp>)</ruby>の<ruby>水位<rt>すいい</ruby>',
      '港の水位',
      'みなと すいい',
    ],
    ['a<video>No video.</video>b', 'ab', 'No video.'],
    ['<p><b hidden>x<b>y</b>z</b>a', 'a', 'xyz'],
  ])('comes after the block that it stood in: %s', async (html, visible, hidden) => {
    expect(await blocksOf(`${html}<p>Next`)).toEqual([
      { kind: 'paragraph', text: visible },
      { kind: 'paragraph', text: hidden, hidden: true },
      { kind: 'paragraph', text: 'Next' },
    ]);
  });

  test.each([
    '<p hidden>x<p>a',
    '<ul><li hidden>x<li>a</ul>',
    '<div><x-y hidden><x-z>x</x-y>a</div>',
    '<div><span hidden>x</div>a',
    '<span hidden><p>x</span></p>a',
    '<table><td><div hidden>x<td>a</table>',
  ])('ends where its element does: %s', async (html) => {
    const blocks = await blocksOf(html);
    expect(blocks.filter(({ hidden }) => !hidden).map(({ text }) => text)).toEqual(['a']);
  });
});

describe('tables', () => {
  test.each([
    ['empty cells', '<tr><td><td>a<td>b<tr><td>c<td>&nbsp;<td>d', '\ta\tb\nc\t\td'],
    ['column spans', '<tr><td colspan=2>a<td>b<tr><td>c<td>d<td>e', 'a\t\tb\nc\td\te'],
    ['row spans', '<tr><td rowspan=2>a<td>b<tr><td>c<tr><td>d<td>e', 'a\tb\n\tc\nd\te'],
    ['hidden cells', '<tr><td hidden>x<td>a<td>b<tr><td>c<td>d', 'a\tb\nc\td'],
    ['lines in a cell', '<tr><td>a<br>b<p>c<td>d<tr><td>e<td>f', 'a b c\td\ne\tf'],
    ['a table in a cell', '<tr><th>a<td><table><td>b<td>c</table><td>d', 'a\tb c\td'],
  ])('keep their columns with %s', async (_name, rows, text) => {
    expect((await blocksOf(`<table>${rows}</table>`))[0]).toMatchObject({ kind: 'table', text });
  });

  test('have a caption, heading rows and marks', async () => {
    const html = '<table><caption>Tides<tr><td><th>Low<tr><th>May<td>2<sup><a href=#n>1</a></sup>';
    expect(await blocksOf(html)).toEqual([
      { kind: 'paragraph', text: 'Tides' },
      { kind: 'table', text: '\tLow\nMay\t2[1]', headerRows: 1, marks: [[10, 13, 'footnote']] },
    ]);
  });

  test.each([
    ['one column', '<table><tr><td>a<tr><td>b</table>'],
    ['a heading', '<table><tr><td>a<td><h1>b</h1><tr><td>c<td>d</table>'],
    ['long text', `<table><tr><td>a<td>${'word '.repeat(200)}<tr><td>c<td>d</table>`],
    ['the role for it', '<table role=presentation><tr><td>a<td>b<tr><td>c<td>d</table>'],
  ])('one with %s only lays out the page', async (_name, html) => {
    expect((await blocksOf(html)).map(({ kind }) => kind)).not.toContain('table');
  });

  test('a long one is cut between rows', async () => {
    const rows = Array.from({ length: 1000 }, (_, n) => [`row ${n}`, '', `${n}`]);
    const blocks = await blocksOf(
      `<table>${rows.map((row) => `<tr><td>${row.join('<td>')}`).join('')}`
    );
    expect(blocks.length).toBeGreaterThan(2);
    expect(
      blocks.filter(({ kind, text }) => kind !== 'table' || text.length > MAX_BLOCK_LENGTH)
    ).toEqual([]);
    expect(blocks.flatMap(({ text }) => text.split('\n'))).toEqual(
      rows.map((row) => row.join('\t'))
    );
  });

  test('one very long row does not cost the others their columns', async () => {
    const row = '<tr><td>a<td><td>b';
    const blocks = await blocksOf(
      `<table><tr><th>x<th>y${row}<tr><td>${'word '.repeat(900)}<td>z${row}`
    );
    expect([blocks[0].text, blocks.at(-1).text]).toEqual(['x\ty\na\t\tb', 'a\t\tb']);
  });
});

describe('limits', () => {
  test('a long block goes on in the next, with its marks', async () => {
    const words = 'word '.repeat(1000).trim();
    const blocks = await blocksOf(`<li><del>${words}</del>`);
    expect([...plainText(blocks)].join('')).toBe(`[deleted: ${words}]`);
    expect(blocks).toMatchObject([
      { marker: '•', marks: [[0, blocks[0].text.length, 'deleted']] },
      { continues: true, marks: [[0, blocks[1].text.length, 'deleted']] },
    ]);
  });

  test('very many blocks are joined, and lose no text', async () => {
    const count = MAX_SEPARATE_BLOCKS + 10_000;
    const { blocks, text } = await extractedHtml('a\n'.repeat(count), 'text/plain');
    expect(blocks.length).toBeLessThan(MAX_SEPARATE_BLOCKS + 10);
    expect(text === 'a\n'.repeat(count).trim()).toBe(true);
  });

  test('text at any depth is read', async () => {
    expect(await textOf(`${'<div><b>'.repeat(5000)}a<p>b<script>x</script>`)).toBe('a\nb');
  });
});

describeWith(['testdata'], 'reported cases', () => {
  const caseNamed = (id) => readTestJson('cases-2.json').find((each) => each.id === id);

  test.each(['hidden-text', 'pre-lines', 'exponents'])('%s', async (id) => {
    const { input, expected } = caseNamed(id);
    const { phrases = [], patterns = [], lines = [], absent = [] } = expected;
    const { blocks } = await extractedHtml(input.responses[0].bodyText);
    const shown = [...plainText(blocks.filter(({ inArticle }) => inArticle))].join('');

    phrases.forEach((phrase) => expect(shown).toContain(phrase));
    patterns.forEach((pattern) => expect(shown).toMatch(new RegExp(pattern)));
    absent.forEach((phrase) => expect(shown).not.toContain(phrase));
    expect(shown.split('\n').map((line) => line.trim())).toEqual(expect.arrayContaining(lines));
  });

  test('ruby', async () => {
    const { pageHtml, queries } = caseNamed('ruby').input;
    const [{ text }] = await blocksOf(pageHtml);
    expect(queries.filter((query) => !text.includes(query))).toEqual([]);
  });
});
