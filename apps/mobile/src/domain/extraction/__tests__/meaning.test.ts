import { extractedHtml } from '../../../test-utils/extraction';

const THIRD = '<mfrac><mn>1</mn><mn>3</mn></mfrac>';

async function shown(html) {
  const { blocks } = await extractedHtml(html);
  return blocks
    .filter(({ hidden }) => !hidden)
    .map(({ marker, text }) => (marker ? `${marker} ${text}` : text))
    .join('\n');
}

describe.each([
  [
    'a span that stands for another element',
    [
      ['10<span style="font-size:8px; vertical-align: super">6</span>', '10⁶'],
      ['10<sup><span class="superscript">6</span></sup>', '10⁶'],
      ['H<span style="vertical-align:sub">2</span>O', 'H₂O'],
      ['Tap <span style="vertical-align:sub">Share</span>', 'Tap Share'],
      ['<span style="text-decoration: line-through">$40</span> $50', '[deleted: $40] $50'],
      ['<span class="sortkey">000412</span>412 <span class="subtitle">m</span>', '412 m'],
    ],
  ],
  [
    'numbers side by side',
    [
      ['<span class=day>15 May 2019</span><span class=hour>5:45</span>', '15 May 2019 5:45'],
      ['<span class=hidden>0004</span>4', '0004 4'],
      ['25<a href="/notes">3</a>', '25 3'],
      ['<span class=run>20</span><span class=run>19</span>, 1<b>0</b>0', '2019, 100'],
      ['<pre>1<span class=digit>0</span></pre>', '10'],
    ],
  ],
  [
    'a formula',
    [
      [`2<math>${THIRD}</math>`, '2 1/3'],
      [`<math><mn>6</mn><mo>÷</mo>${THIRD}</math>`, '6÷(1/3)'],
      ['<math><msup><mrow><mn>2</mn><mi>a</mi></mrow><mn>2</mn></msup></math>', '(2a)²'],
      ['<math><mi>a</mi><mi>sin</mi><mi>x</mi></math>', 'a sin x'],
      [`<math>${THIRD}</math>`.replace(/<\/?/g, '$&mml:'), '1/3'],
      ['<m:title>a <b>b</b></m:title>', 'a b'],
      ['so<math display=block><mi>x</mi></math>is', 'so x is'],
    ],
  ],
  [
    'a link within the page',
    [
      ['§<a href=#s>5</a>, (<a href=#e>1</a>) and so[<a href=#n>3</a>]', '§5, (1) and so[3]'],
      ['<h2>Tides<a href=#t>¶</a></h2><h2><a href=#w>#</a> Winds</h2>', 'Tides\nWinds'],
      ['<dt>open()<a class=headerlink href=#o>§</a>', 'open()'],
      ['<h2><a href=#s>§</a> 5</h2>See <a href=#p>¶</a> 12', '§ 5\nSee ¶ 12'],
    ],
  ],
  [
    'a quotation',
    [
      ['He said<q> no</q>, not <q>"yes"</q>.', 'He said “no”, not "yes".'],
      ['<q><p>a</p></q>', 'a'],
    ],
  ],
  [
    'a list',
    [
      ['<ol><li>a<li hidden>b<li hidden=until-found>c</ol>', '1. a\n2. c'],
      ['<ol style="list-style-type: upper-roman"><li>a<li>b</ol>', 'I. a\nII. b'],
    ],
  ],
  [
    'a picture',
    [
      ['<table><td>a<td><img alt="✓"><tr><td>b<td><img alt="Red X"></table>', 'a\t✓\nb\tRed X'],
      ['Backups<img alt="Not included">', 'Backups Not included'],
      ['I <img alt="❤️"> it <img class="wp-smiley" alt=";)">', 'I ❤️ it ;)'],
      ['Let <img class=latex alt="n"> be <img alt="{\\displaystyle 2^{k}}">.', 'Let n be 2^{k}.'],
      ['So <img alt="E = mc^2">.', 'So E = mc^2.'],
      [`<span hidden><math>${THIRD}</math></span><img alt="\\frac{1}{3}"> cup`, '1/3 cup'],
      ['a <img alt="✓" style="display:none"><img alt="✗">', 'a ✗'],
      ['a <img alt="A cross on a hill"><img class=formula-1 alt=Car><img alt="»"> b', 'a b'],
      ['<table><td><img alt="Ann Lee"><td>a<td>1<tr><td>b</table>', '\ta\t1\nb'],
    ],
  ],
  [
    'a table',
    [
      [
        '<table><td>a<td>b<td>c<tr><td colspan=2 style="visibility:hidden">1<td>2</table>',
        'a\tb\tc\n\t\t2',
      ],
      ['<table><td>a<td>b<tr><td style="visibility:hidden;display:none">1<td>2</table>', 'a\tb\n2'],
      ['<table><td>a<td>1<br>2<p>3<tr><td>b<td>4</table>', 'a\t1;2;3\nb\t4'],
      ['<table><td><h3>Free</h3><td><h3>Pro</h3><tr><td><td>yes</table>', 'Free\tPro\n\tyes'],
      [
        `<table><td>a<td>b<td>c<tr><td>${'x'.repeat(600)}<td><td>yes</table>`,
        `a\tb\tc\n${'x'.repeat(600)}\t\tyes`,
      ],
    ],
  ],
])('the text keeps the meaning of %s', (_name, cases) => {
  test.each(cases)('case %#', async (html, expected) => {
    expect(await shown(html)).toBe(expected);
  });
});
