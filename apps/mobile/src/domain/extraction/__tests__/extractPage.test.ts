import * as fc from 'fast-check';

import { extractedHtml as extract } from '../../../test-utils/extraction';
import { scanWhole } from '../../../test-utils/markup';
import { seeded } from '../../../test-utils/outside';
import { MAX_BLOCK_LENGTH, plainText } from '../blocks';
import { extractPage } from '../extractPage';
import { MAX_METADATA_LENGTH, MAX_TAG_LENGTH, MAX_TAGS } from '../metadata';

const textOf = async (...response) => (await extract(...response)).text;

describe('text', () => {
  test.each([
    ['blocks', ' <div><p>a </p>\n<p> b<br><br>c</div><h2>d</h2>e ', 'a\nb\nc\nd\ne'],
    ['inline elements', 'un<b class="x">der</b><my-tag>way</my-tag> <i> now</i>', 'underway now'],
    ['whitespace', 'a \t\r\n b&nbsp;\u3000c\nd', 'a b c d'],
    ['cells', '<table><tr><th>a<td>b</td><td>c<tr><td>d</table>', 'a\tb\tc\nd'],
    ['controls', '<button>a</button><button>b</button><select><option>c<option>d', 'a b\nc\nd'],
    ['entities', '&lt;p&gt; &amp;lt; &copy &#x1F600; &#150; &am<b>p;', '<p> &lt; © 😀 – &amp;'],
    ['bad characters', 'a\0b&#0;&#xD800;', 'ab\ufffd\ufffd'],
    ['scripts and styles', 'a<SCRIPT src="x">"<p>x"</SCRIPT><style>p{}</style>b', 'ab'],
    ['noscript and frames', 'a<noscript><p>x</noscript><iframe><p>x</iframe>b', 'ab'],
    ['nested templates', 'a<template><template>x</template>x</template>b', 'ab'],
    ['comments', '<!doctype html><?xml x?>a<!-- <p>x -->b', 'ab'],
    ['the title', '<title>x</title>a<title>y</title>', 'a'],
    ['raw text', '<textarea><b>&amp;</textarea><xmp><b>&amp;</xmp>', '<b>&\n<b>&amp;'],
    ['a stray bracket', '1 < 2 <3 <', '1 < 2 <3 <'],
    ['a bracket in an attribute', '<p title="a>b" id="c">d<p title=\'a>b\' id=c>e', 'd\ne'],
    ['SVG', '<svg><style/><desc>x</desc><text>a</text><text><![CDATA[<b]]></svg>', 'a <b'],
    ['an unclosed SVG title', '<svg><title>x</svg>a', 'a'],
    ['SVG names in HTML', '<desc>a</desc>', 'a'],
    ['MathML', '<math><mi>x</mi><annotation>\\x</annotation></math>', 'x'],
    ['a slash that HTML ignores', '<script src="x"/>x</script>a', 'a'],
  ])('%s', async (_name, html, expected) => {
    expect(await textOf(html)).toBe(expected);
  });

  test('XHTML closes its own tags and has CDATA', async () => {
    const xhtml = '<title/><script src="x"/><p>a <![CDATA[<b>]]></p>';
    expect(await textOf(xhtml, 'application/xhtml+xml')).toBe('a <b>');
  });
});

test.each([
  ['<title> A &amp;\n<b> </title><title>x</title><h1>x</h1>', 'A & <b>'],
  ['<title> </title><h2>x</h2><h1>A<br><em>b</em></h1><h1>x</h1>', 'A b'],
  ['<h1>A</h1><title>B</title>', 'B'],
  ['<h1>A<h2>x', 'A'],
  ['<template><title>x</title><h1>x</h1></template>', null],
  ['<svg><title>x</title></svg><svg class="icon"/><title>A</title>', 'A'],
  ['<svg><foreignObject><p>x</foreignObject><foreignObject/><title>x</title></svg>', null],
  ['<svg><p><title>A</title>', 'A'],
  [`<title>${'x'.repeat(999)}😀${'x'.repeat(40_000)}`, 'x'.repeat(999)],
  [`<h1>${'<b>x</b>'.repeat(2000)}`, 'x'.repeat(1000)],
  ['', null],
])('title, case %#', async (html, expected) => {
  expect((await extract(html)).title).toBe(expected);
});

describe('media types', () => {
  const png = Buffer.from('89504e470d0a1a0a41414141', 'hex');

  test.each([
    ['%PDF-1.7 <h1>a</h1>', 'application/pdf'],
    ['%PDF-1.7 <h1>a</h1>', null],
    ['%PDF-1.7 <h1>a</h1>', 'text/html'],
    [png, null],
    ['<svg><text>a</text></svg>', 'image/svg+xml'],
    ['<h1>a</h1>', 'application/zip'],
  ])('what is not text has no content, case %#', async (body, type) => {
    expect(await extract(body, type)).toMatchObject({ title: null, blocks: [], links: [] });
  });

  test.each(['text/plain', 'text/csv', 'application/ld+json', 'application/xml'])(
    '%s is not markup',
    async (type) => {
      expect(await extract('BM <a href=x>  &amp;\0\r\n\r\n b\n', type)).toMatchObject({
        text: 'BM <a href=x> &amp;\nb',
        links: [],
      });
    }
  );

  test('text with no type is HTML', async () => {
    expect(await textOf('<main>a<p>b', null)).toBe('a\nb');
  });
});

describe('metadata', () => {
  const metadataOf = async (html) => (await extract(html)).metadata;
  const meta = (name, content) => `<meta name="${name}" content="${content}">`;

  test('keeps what citations read, in order', async () => {
    const html = `${meta('DC.Title', ' A &amp;\n B ')}${meta('viewport', 'x')}${meta('date', '')}
      <meta content=C name=author property="article:author author">${meta('citation_reference', 'x')}
      <script type="Application/LD+JSON">{"a":"<b>&amp;"}</script><script>{}</script>`;
    expect(await metadataOf(html)).toEqual({
      tags: [
        ['dc.title', 'A & B'],
        ['author', 'C'],
        ['article:author', 'C'],
      ],
      jsonLd: ['{"a":"<b>&amp;"}'],
    });
  });

  test('has room for a paper with thousands of authors', async () => {
    const author =
      meta('citation_author', 'Family, Given') +
      meta('citation_author_institution', 'x'.repeat(400));
    const { tags } = await metadataOf(author.repeat(3000) + meta('citation_doi', '10.1/a'));
    expect(tags).toHaveLength(3001);
  });

  test('is bounded', async () => {
    expect((await metadataOf(meta('author', 'x').repeat(MAX_TAGS + 1))).tags).toHaveLength(
      MAX_TAGS
    );
    const { tags } = await metadataOf(meta('author', 'x'.repeat(3000)).repeat(600));
    expect(tags[0][1]).toHaveLength(MAX_TAG_LENGTH);
    expect(tags.flat().join('').length).toBeLessThanOrEqual(MAX_METADATA_LENGTH);
    const script = (body) => `<script type=application/ld+json>${body}</script>`;
    const { jsonLd } = await metadataOf(script('x'.repeat(MAX_METADATA_LENGTH + 1)) + script('{}'));
    expect(jsonLd).toEqual(['{}']);
  });
});

test.each([
  ['reading markup', '<p>word'.repeat(20_000), 'text/html'],
  ['reading plain text', 'word '.repeat(30_000), 'text/plain'],
  ['resolving links', '<a href=a>'.repeat(1000), 'text/html'],
])('can be stopped while %s', async (_name, body, type) => {
  let pauses = 0;
  const stopping = async () => {
    if (++pauses === 5) throw new Error('stopped');
  };
  await expect(
    extractPage(Buffer.from(body), type, 'https://pages.test/', stopping)
  ).rejects.toThrow('stopped');
});

describe('fuzz', () => {
  const names = `a p h1 td table title textarea script style template noscript svg foreignObject
    base meta b br plaintext unknown pre li ol tr th sup del math mfrac rt time`.split(/\s+/);
  const attributes = [
    '',
    '/',
    ' id="x"',
    ' id="x"/',
    ' id="/" b=">" /',
    ' href="/a?b&amp;c"',
    ' hidden',
    " HREF='#a' id=b/",
    ' colspan=2',
  ];
  const piece = fc.oneof(
    fc
      .tuple(
        fc.constantFrom('', '', '/'),
        fc.constantFrom(...names),
        fc.constantFrom(...attributes)
      )
      .map((tag) => `<${tag.join('')}>`),
    fc.constantFrom(
      'word',
      '😀',
      '語',
      '\r',
      '\x01',
      '12',
      '&amp;',
      '&notin',
      '&#x1F600;',
      '&#xD800',
      ...'<>&"\'=/ \n\0'
    ),
    fc.constantFrom('<!--', '-->', '<![CDATA[', ']]>', '<a href=', '<meta name=author content='),
    fc.constantFrom('<script type="application/ld+json">', '</scr', '</titl'),
    fc.tuple(fc.constantFrom('x', '<', 'a ', '😀'), fc.nat(5000)).map(([x, n]) => x.repeat(n))
  );
  const markup = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));

  async function scan(slices, isXhtml) {
    const { blocks, rawLinks, clues, ...scanned } = await scanWhole(slices, isXhtml);
    const links = rawLinks.map(({ href, text, alt }) => [href, text, alt]);
    return { ...scanned, links, clues: clues.map(({ text }) => text), blocks: [...blocks.drafts] };
  }

  // Slices of one character also keep every tag on the tokenizer's own path.
  test('the result does not depend on where slices fall', async () => {
    const size = fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 60 }), fc.constant(4500));
    await fc.assert(
      fc.asyncProperty(markup, size, fc.boolean(), async (html, length, isXhtml) => {
        const slices = html.match(new RegExp(`[^]{1,${length}}`, 'gu')) ?? [];
        expect(await scan(slices, isXhtml)).toEqual(await scan([html], isXhtml));
      }),
      { ...seeded(300), examples: [[`<${'x'.repeat(99)}><rt></${'x'.repeat(9000)}>a`, 60, false]] }
    );
  });

  test('any body gives clean text', async () => {
    const charset = fc.constantFrom('utf-8', 'utf-16le', 'shift_jis', 'iso-2022-jp', 'gb18030');
    const type = fc.constantFrom('text/html', 'application/xhtml+xml', 'text/plain');
    const body = fc.oneof(markup, fc.uint8Array({ maxLength: 200, size: 'max' }));
    await fc.assert(
      fc.asyncProperty(body, type, charset, async (bytes, essence, label) => {
        const page = await extract(bytes, `${essence}; charset=${label}`);
        const { tags, jsonLd } = page.metadata;
        const lines = [
          page.title ?? '',
          ...page.links.map((link) => link.anchorText),
          ...tags.flat(),
        ];
        const texts = page.blocks.map(({ text }) => text);
        const prose = page.blocks.filter(({ kind }) => kind !== 'preformatted' && kind !== 'table');
        lines.forEach((line) => expect(line).not.toContain('\n'));
        lines.forEach((line) => expect(line).not.toMatch(/^\s|\s\s|[^\S ]|\s$/));
        expect([...plainText(prose)].join('')).not.toMatch(/^\s|\s\s|[^\S \n]|\s$/);
        for (const { text, marks = [] } of page.blocks) {
          expect(text.length).toBeGreaterThan(0);
          expect(text.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
          const edges = [0, ...marks.flatMap(([start, end]) => [start, end]), text.length];
          expect(edges).toEqual([...edges].sort((a, b) => a - b));
        }
        for (const each of [...texts, ...lines, ...jsonLd]) {
          expect(each.isWellFormed() && !each.includes('\0')).toBe(true);
        }
      }),
      seeded(300)
    );
  });
});
