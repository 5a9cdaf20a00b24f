import { articleText, passageScore, shingleScore } from '../../../test-utils/articleScores';
import { extractedHtml } from '../../../test-utils/extraction';
import { isSetAside, labelledPages } from '../../../test-utils/labelledPages';
import { describeWith, testDataPath } from '../../../test-utils/outside';
import { MAX_ORIGINS } from '../text/blockList';

/** A paragraph that is known by its first word. */
const prose = (name) =>
  `<p>${name} walked the shore at low water through two winters and wrote down what was found at each
  of forty marked posts. The notebooks were copied out in spring, and checked against the gauge.</p>`;
const links = (name) =>
  `<ul>${`<li><a href="/${name}">${name} and other pages</a>`.repeat(4)}</ul>`;
const page = (body) =>
  `<title>Forty marked posts | The Estuary</title>${links('Menu')}${body}<footer>${prose('Footer')}</footer>`;
const HEADLINE = '<h1>Forty marked posts</h1>';
const TEXT = prose('One') + prose('Two');

async function firstWords(html) {
  const { blocks } = await extractedHtml(html);
  return blocks
    .filter(({ inArticle }) => inArticle)
    .map(({ text }) => text.split(/\s/)[0])
    .join(' ');
}

test.each([
  [
    'a byline and a date',
    `<div>${HEADLINE}<p class=byline>By Ann Lee</p><p>6 May</p>${TEXT}</div>`,
  ],
  [
    'longer comments',
    `<div>${HEADLINE}${TEXT}</div><div id=comments>${prose('Comment').repeat(9)}</div>`,
  ],
  [
    'a wrapper with a misleading name',
    `<div class="sidebar-layout">${HEADLINE}<div>${TEXT}</div></div>`,
  ],
  [
    'clutter in the text',
    `<div>${HEADLINE}${prose('One')}<div class=shareTools>Share this</div><p>Advertisement</p>${links('Related')}
      <figure><img><figcaption>The pier</figcaption></figure><div><img><span>The gauge</span></div>
      <p>Read more: <a href=/b>The other shore and its posts</a></p><p hidden>Hidden</p>${prose('Two')}
      <p><a href=/n>Sign up</a> to hear from us every week of the year.</p></div>`,
  ],
  [
    'text in two parts',
    `${HEADLINE}<div><div><div class=part>${prose('One')}</div></div><div class=ad>Buy</div>
      <div><div class=part>${prose('Two')}</div></div></div>`,
  ],
  [
    'the next article',
    `<article>${HEADLINE}${TEXT}</article><article>${prose('Next').repeat(3)}</article>`,
  ],
  ['a layout table', `<table><tr><td>${links('Side')}<td>${HEADLINE}${TEXT}</table>`],
])('the article is found despite %s', async (_name, body) => {
  expect(await firstWords(page(body))).toBe('One Two');
});

test('the article may arrive hidden', async () => {
  const html = `<p>Loading</p><div hidden>${HEADLINE}${TEXT}${prose('Three')}</div>`;
  expect(await firstWords(html + links('Menu'))).toBe('One Two Three');
});

test('it has its summary, headings, code, tables, quotations and notes', async () => {
  const body = `<header>${HEADLINE}<p class=standfirst>Summary of two winters spent at low water among the marked posts</p></header>
    <div>${prose('One')}<h2 id=sharing>Heading</h2><pre><span class=comment># Code</span></pre>
    <figure><table><tr><th>Table<th>m<tr><td>a<td>1</table></figure>
    <div class=social-embed><blockquote>Quotation</blockquote></div>${prose('Two')}
    <aside class=footnotes><ol><li><a href=/source>Source</a></ol></aside></div>`;
  expect(await firstWords(page(body))).toBe('Summary One Heading # Table Quotation Two Source');
});

test.each([
  [`<p>First, 5 pence.</p>${TEXT}<p>Last, 5%.</p>`, 'First, One Two Last,'],
  [`${prose('One')}<table><tr><td>Table<td>1<tr><td>b<td>2</table>`, 'One Table'],
  [`${prose('One')}<p>Toll: 5 pence</p>`, 'One Toll:'],
  [
    `<p><a href=/a>Ann</a> won.</p>${TEXT}<p>See also <a href=/r>rule 5</a>.</p>`,
    'Ann One Two See',
  ],
  [`${TEXT}<p>Your subscription renews unless you <a href=/c>cancel</a>.</p>`, 'One Two Your'],
  [`${TEXT}<dl><dt>Price<dd>$40</dl>`, 'One Two Price $40'],
  [
    `<ul><li>Eggs</ul><div>${TEXT}</div><div><h2>Fees</h2><p>It costs $5.</p></div><h2>More</h2>`,
    'Eggs One Two Fees It',
  ],
])('it keeps short statements at its edges, case %#', async (text, words) => {
  expect(await firstWords(page(`<main>${HEADLINE}${text}</main>`))).toBe(words);
});

test.each([
  ['a question that unfolds', '<h3><button>Kept where?</button></h3>'],
  ['a dated heading', '<h2><time>Kept</time></h2>'],
  ['a warning', '<aside class=warning>Kept</aside>'],
  ['a term', '<dl><dt id=re.search>Kept</dl>'],
  ['code with a toolbar', '<div class=code-toolbar><pre>Kept</pre><button>Copy</button></div>'],
  ['a sentence about a notice', '<p>Kept copies must bear the © notice.</p>'],
  ['a linked sentence', '<p><a href=/a>Kept open by a vote of the council on Monday</a>.</p>'],
])('it does not take %s for clutter', async (_name, html) => {
  expect(
    await firstWords(page(`<div>${HEADLINE}${prose('One')}${html}${prose('Two')}</div>`))
  ).toBe('One Kept Two');
});

test('it has every section of a policy, whatever its name, and no table of contents', async () => {
  const names = ['data', 'cookies', 'rights', 'advertising', 'law'];
  const link = (name) => `<a href=#${name}>${name}</a>`;
  const contents = names.map((name) => `<li>${link(name)}`).join('');
  const sections = names.map(
    (name) => `<div id=${name}><h2>${link(name)}</h2>${prose('We')}</div>`
  );
  expect(
    await firstWords(page(`<main>${HEADLINE}<ul>${contents}</ul>${sections.join('')}</main>`))
  ).toBe(names.map((name) => `${name} We`).join(' '));
});

test('it is found inside a heading that was left open', async () => {
  expect(await firstWords(page(`<div>${HEADLINE}<h4>${TEXT}</div>`))).toBe('One Two');
});

test('it has its headline only where the title does not give it', async () => {
  expect(await firstWords(page(`<div><h1>Winter notebooks</h1>${TEXT}</div>`))).toBe(
    'Winter One Two'
  );
});

test.each([
  ['little text', '<h1>Contact</h1><p>Ring the bell.<p hidden>Secret</p><nav>Home</nav>'],
  [
    'a list of other articles',
    `<h1>News</h1><div>${`<div><h2><a href=/a>Story</a></h2>${prose('Summary')}</div>`.repeat(6)}</div>${links('Menu')}`,
  ],
])('a page with %s is all article', async (_name, html) => {
  const { blocks } = await extractedHtml(html);
  expect(blocks.filter(({ inArticle, hidden = false }) => inArticle === hidden)).toEqual([]);
});

test('in a huge page, it runs on past the blocks that are measured', async () => {
  const html = page(
    `<div>${HEADLINE}${prose('One').repeat(MAX_ORIGINS)}<p hidden>x</p>${prose('Two')}`
  );
  const words = (await firstWords(html)).split(' ');
  expect([...new Set(words)]).toEqual(['One', 'Two', 'Footer']);
});

test('a link is in the article if any mention of it is', async () => {
  const text = prose('<a href=/Menu>One</a>') + prose('<a href=/own>Two</a>');
  const { links: found } = await extractedHtml(
    page(`<div>${HEADLINE}${text}</div>${links('Other')}`)
  );
  expect(found.map(({ url, inArticle }) => [new URL(url).pathname, inArticle])).toEqual([
    ['/Menu', true],
    ['/own', true],
    ['/Other', undefined],
  ]);
});

test('scores count what is missing and what is extra', () => {
  const labels = { body: 'a b c d e', with: ['a  b', 'z'], without: ['x', 'y'] };
  expect(shingleScore([{ labels, text: 'a, b c d x' }])).toBe(0.5);
  expect(passageScore([{ labels, text: 'a\nb x' }])).toBe(0.5);
  expect([shingleScore([{ labels: {}, text: 'a' }]), passageScore([])]).toEqual([null, null]);
});

describeWith(['testdata'], 'labelled articles', () => {
  test('the scores keep their floors, on the third set aside too', async () => {
    const answers = [];
    for await (const { labels, content } of labelledPages(testDataPath('articles'))) {
      answers.push({ labels, text: articleText(content) });
    }
    const setAside = answers.filter(({ labels }) => isSetAside(labels));
    expect(shingleScore(answers)).toBeGreaterThan(0.98);
    expect(shingleScore(setAside)).toBeGreaterThan(0.975);
    expect(passageScore(answers)).toBeGreaterThan(0.93);
    expect(passageScore(setAside)).toBeGreaterThan(0.915);
  }, 180_000);
});
