import { extractedHtml } from '../../../test-utils/extraction';
import { MAX_CLUES } from '../clues';
import { MAX_SOURCES } from '../machinery';

test.each([
  ['<html lang=" pt-BR "><body lang=en>', 'pt-BR'],
  ['<meta http-equiv=Content-Language content=ar><html>', 'ar'],
  ['<p lang=fr>a', ''],
])('the language of %s', async (html, language) => {
  expect((await extractedHtml(html)).language).toBe(language);
});

test('clues have their text, attributes and block', async () => {
  const { clues } = await extractedHtml(`<p>Menu<h1>The\n<i>pier</i></h1>
    <p class=byline>By <a rel=author href=/ann>Ann</a><meta itemprop=datePublished content=2020>
    <aside><time hidden datetime=2021>Later</time></aside>`);
  expect(clues).toMatchObject([
    { element: 'h1', text: 'The pier', block: 1, hidden: false, isAside: false },
    { element: 'p', text: 'By Ann', block: 2, attributes: { class: 'byline' } },
    { element: 'a', text: 'Ann', block: 2, attributes: { rel: 'author', href: '/ann' } },
    { element: 'meta', text: '', block: 2, attributes: { content: '2020' } },
    { element: 'time', text: 'Later', block: 3, hidden: true, isAside: true },
  ]);
});

test('machinery is read inside noscript too', async () => {
  const { machinery } = await extractedHtml(`<script src=/a.js></script><script></script>
    <noscript><meta http-equiv=Refresh content="0;url=/b"><style>p{}</style><p>Turn on<p>scripts</noscript>
    <form action=/in><input type=PASSWORD><input></form><iframe src=/c></iframe>`);
  expect(machinery).toEqual({
    refresh: '0;url=/b',
    noscriptText: 'Turn on scripts',
    scriptCount: 2,
    formCount: 1,
    passwordCount: 1,
    sources: ['/a.js', '/in', '/c'],
  });
});

test('both are bounded, and a late heading is still the title', async () => {
  const page = await extractedHtml(
    `${'<time>a</time><script src=a></script>'.repeat(1000)}<h1>Late</h1>`
  );
  expect(page.clues).toHaveLength(MAX_CLUES + 1);
  expect(page.machinery.sources).toHaveLength(MAX_SOURCES);
  expect(page.title).toBe('Late');
});
