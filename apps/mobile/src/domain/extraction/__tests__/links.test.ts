import { extracted } from '../../../test-utils/extraction';
import { describeWith, readTestJson } from '../../../test-utils/outside';
import { noPause } from '../../../test-utils/unwatched';
import { LinkResolver, MAX_HREF_LENGTH, MAX_LINKS, MAX_LINKS_LENGTH } from '../links';

const FINAL_URL = 'https://pages.test/dir/page?q';

async function linksOf(html, finalUrl = FINAL_URL, type = 'text/html; charset=utf-8') {
  return (await extracted(Buffer.from(html), type, finalUrl)).links;
}
const urlsOf = async (...page) => (await linksOf(...page)).map(({ url }) => url);

test.each([
  [
    'relative links',
    '<a href="/b"><A HREF=c#d><a href=\' ?e \'>',
    ['/b', '/dir/c#d', '/dir/page?e'],
  ],
  ['entities', '<a href="/?a=1&amp;b=2&copy=3">', ['/?a=1&b=2&copy=3']],
  ['the first of two hrefs', '<a href=/a href=/b>', ['/a']],
  ['the first base, wherever it is', '<a href=a><base><base href=/x/><base href=/y/>', ['/x/a']],
  ['a base far below a link', `<a href=a></a>${' '.repeat(50_000)}<base href=/x/>`, ['/x/a']],
  ['a broken base', '<base href="https://["><a href=a>', ['/dir/a']],
  ['a data: base', '<base href="data:,x"><a href=a>', ['/dir/a']],
  ['an oversized base', `<base href="/${'x'.repeat(20_000)}/"><a href=a>`, ['/dir/a']],
  ['other elements', '<link href=/a><area href=/b><img src=/c><a name=d>', []],
  ['dropped content', '<noscript><a href=/a></noscript><template><a href=/b></template>', []],
  ['excluded schemes', '<a href=" Java\nScript:x"><a href=MAILTO:a@b.test><a href=tel:1>', []],
  ['the same page', '<a href="#top"><a href=" #"><a href=""><a href>', []],
  ['what is not a URL', '<a href="https://["><a href=/a>', ['/a']],
  ['a NUL', '<a href="//pa\0ges.test/"><a href="/a\0">', ['/a%EF%BF%BD']],
  ['an oversized href', `<a href="/${'x'.repeat(MAX_HREF_LENGTH)}"><a href=/a>`, ['/a']],
  ['an impossible host', `<a href="//${'語'.repeat(600)}/">`, []],
])('handles %s', async (_name, html, paths) => {
  expect(await urlsOf(html)).toEqual(paths.map((path) => `https://pages.test${path}`));
});

test('lists each URL once, at its first position, whatever its scheme', async () => {
  const html = '<a href=a>1</a><a href=http://b.test>2</a><a href=/dir/a>3</a><a href=a>4</a>';
  expect(await linksOf(html)).toEqual([
    { url: 'https://pages.test/dir/a', anchorText: '1', inArticle: true },
    { url: 'http://b.test/', anchorText: '2', inArticle: true },
  ]);
});

test.each([
  ['x<a href=1> un<b>der</b> <p>way</p><script>no</script></a>y', ['under way']],
  ['<a href=1>one<a href=2>two', ['one', 'two']],
  ['<table><td><a href=1>one<td>two</table>', ['one']],
  ['<a href=1><table><td>one<td>two</table></a>', ['one two']],
  ['<a href=1><img alt=""><img alt=" a\n picture"><img alt=other></a>', ['a picture']],
  ['<a href=1><img alt=picture>words</a>', ['words']],
  ['<a href=1></a><a href=/dir/1><img alt=picture></a><a href=1></a>', ['picture']],
  ['<a href=1><img alt=picture></a><a href=1>first</a><a href=1>second</a>', ['first']],
  ['<a href=1>10<sup>6</sup><span hidden>key</span></a><sup><a href=2>3</a></sup>', ['10⁶', '3']],
  [`<a href=1>${'x'.repeat(499)}😀<b>more`, ['x'.repeat(499)]],
])('reads anchor text, case %#', async (html, expected) => {
  expect((await linksOf(html)).map(({ anchorText }) => anchorText)).toEqual(expected);
});

test("encodes a query, and nothing else, in the page's encoding", async () => {
  const html = '<a href="/&#1103;?q=&#1103;&#35486;#&#1103;">';
  expect(await urlsOf(html, FINAL_URL, 'text/html; charset=windows-1251')).toEqual([
    'https://pages.test/%D1%8F?q=%FF%26%2335486%3B#%D1%8F',
  ]);
});

test('lists the first links up to their limit, not counting repeats', async () => {
  const anchors = Array.from({ length: MAX_LINKS + 1 }, (_, n) => `<a href=/${n}>`).join('');
  const urls = await urlsOf(`<a href=/0>${anchors}`);
  expect(urls).toHaveLength(MAX_LINKS);
  expect(urls.at(-1)).toBe(`https://pages.test/${MAX_LINKS - 1}`);
});

test('stops listing once the URLs together reach their limit', async () => {
  const anchors = Array.from({ length: 4500 }, (_, n) => `<a href=${n}>`).join('');
  const urls = await urlsOf(`<base href="/${'x'.repeat(8000)}/">${anchors}`);
  const length = urls.reduce((sum, url) => sum + url.length, 0);
  expect(length).toBeLessThanOrEqual(MAX_LINKS_LENGTH);
  expect(length).toBeGreaterThan(MAX_LINKS_LENGTH - MAX_HREF_LENGTH);
});

describeWith(['testdata'], 'WPT URLs as links', () => {
  const isWeb = (url) => /^https?:/.test(url ?? '');

  async function differing(applies, count) {
    const cases = readTestJson('standards/wpt-url/urltestdata.json').filter(applies);
    expect(cases).toHaveLength(count);
    const inputs = [];
    for (const { input, base, href, failure } of cases) {
      const unlisted = failure || /^\s*(#|$)/.test(input) || /^(javascript|mailto|tel):/.test(href);
      const resolver = new LinkResolver(null, base ?? 'about:blank', 'UTF-8', noPause);
      await resolver.add([{ href: input, text: '', alt: '', origin: null }]);
      const [link] = resolver.finish(() => false);
      if (link?.url !== (unlisted ? undefined : href)) inputs.push(input);
    }
    return inputs;
  }

  test('with a base', async () => {
    expect(await differing(({ base }) => isWeb(base), 202)).toEqual([]);
  });

  test('absolute', async () => {
    expect(await differing(({ base, input }) => base === null && isWeb(input), 278)).toEqual([]);
  });
});
