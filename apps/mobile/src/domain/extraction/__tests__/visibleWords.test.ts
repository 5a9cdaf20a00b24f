import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { parse } from 'parse5';

import { extracted, extractedHtml } from '../../../test-utils/extraction';
import { describeWith, readTestJson, seeded, testDataPath } from '../../../test-utils/outside';
import { plainText, REVISION_LABELS } from '../blocks';
import { decodeInSlices } from '../decode';

const DROPPED =
  'head script style noscript template iframe noembed noframes title desc metadata annotation rp';
const UNSHOWN = ['rt', 'video', 'audio', 'datalist'];

/** The page's text by parse5, which builds the tree that a browser would. */
function textByParser(html) {
  const text = { visible: '', hidden: '' };
  function visit(node, isHidden) {
    if (node.nodeName === '#text') text[isHidden ? 'hidden' : 'visible'] += node.value;
    if (DROPPED.split(' ').includes(node.nodeName)) return;
    const attributes = Object.fromEntries(
      node.attrs?.map(({ name, value }) => [name, value]) ?? []
    );
    const hides =
      !['html', 'body'].includes(node.nodeName) &&
      ('hidden' in attributes ||
        UNSHOWN.includes(node.nodeName) ||
        /(^|;)\s*(display\s*:\s*none|visibility\s*:\s*hidden)/i.test(attributes.style ?? ''));
    node.childNodes?.forEach((child) => visit(child, isHidden || hides));
  }
  visit(parse(html), false);
  return text;
}

/** Letters and digits alone, with powers and indices back on the line. */
const letters = (text) => text.normalize('NFKD').replace(/[^\p{L}\p{N}]/gu, '');

function lettersIn(blocks, hidden) {
  const text = [...plainText(blocks.filter((block) => Boolean(block.hidden) === hidden))].join('');
  return letters(
    Object.values(REVISION_LABELS).reduce((rest, label) => rest.replaceAll(label.trim(), ''), text)
  );
}

test('fuzz: every word of a page is in its blocks, once and in order', async () => {
  const attributes = fc.constantFrom(
    '',
    '',
    '',
    ' hidden',
    ' style="display:none"',
    ' class="share"'
  );
  const element = (names, content) =>
    fc
      .tuple(fc.constantFrom(...names.split(' ')), attributes, content)
      .map(([name, written, inner]) => `<${name}${written}>${inner}</${name.split('\t')[0]}>`);
  const several = (each) => fc.array(each, { maxLength: 3 }).map((all) => all.join(''));
  const { flow } = fc.letrec((tie) => ({
    inline: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(
        'WORD',
        ' WORD ',
        'WORD\n',
        '<br>',
        'WORD '.repeat(900),
        '<script>x</script>'
      ),
      element('b span sup sub del ins x-y', several(tie('inline'))),
      element('a\thref="#n" a\thref="/a" time', fc.constant('WORD'))
    ),
    flow: fc.oneof(
      { maxDepth: 4 },
      tie('inline'),
      element('p h1 h3 pre', several(tie('inline'))),
      element('div blockquote nav article', several(tie('flow'))),
      element('ul ol', several(element('li', several(tie('flow'))))),
      element(
        'table',
        several(element('tr', several(element('td th td\tcolspan=2 td\trowspan=2', tie('flow')))))
      )
    ),
  }));
  await fc.assert(
    fc.asyncProperty(fc.array(flow, { maxLength: 6 }), async (pieces) => {
      let count = 0;
      const html = `<!doctype html><body>${pieces.join('')}`.replaceAll(
        'WORD',
        () => `w${count++}`
      );
      const { blocks } = await extractedHtml(html);
      const { visible, hidden } = textByParser(html);
      expect(lettersIn(blocks, false)).toBe(letters(visible));
      // Hidden text that stands outside a hidden table's cells may come before the table.
      expect(lettersIn(blocks, true).split('w').sort()).toEqual(letters(hidden).split('w').sort());
    }),
    seeded(300)
  );
});

describeWith(['testdata'], 'every visible word of a real page is there, once and in order', () => {
  test.each(readTestJson('pages/expected.json'))('$file', async ({ file, contentType }) => {
    const bytes = readFileSync(testDataPath(`pages/${file}`));
    const { blocks } = await extracted(bytes, contentType, 'https://pages.test/');
    const { visible } = textByParser([...decodeInSlices(bytes, contentType)].join(''));
    const inLines = (text) => text.match(/.{1,60}/gu);
    expect(inLines(lettersIn(blocks, false))).toEqual(inLines(letters(visible)));
  });
});
