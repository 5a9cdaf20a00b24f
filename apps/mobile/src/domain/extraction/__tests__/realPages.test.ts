import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { extracted } from '../../../test-utils/extraction';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { detectEncoding } from '../decode';

const collapse = (text) => text?.replace(/\s+/g, ' ').trim() ?? null;

/** The expected anchors are `textContent`, which pastes ruby readings into the words. */
const WITHOUT_READINGS = { 普通ふつうのニュースを読よむ: '普通のニュースを読む' };

describeWith(['testdata'], 'real pages', () => {
  test.each(readTestJson('pages/expected.json'))('$file', async (page) => {
    const bytes = readFileSync(testDataPath(`pages/${page.file}`));
    const url = `https://pages.test/${page.file}`;
    const { title, text, links } = await extracted(bytes, page.contentType, url);

    expect(detectEncoding(bytes, page.contentType)).toBe(page.encoding);
    expect(title).toBe(collapse(page.title));
    expect(links).toHaveLength(page.linkCount);
    for (const link of page.links) {
      const { url: listed, anchorText } = links[link.position];
      expect(listed).toBe(link.url);
      // A link that has no text where it first stands may have gained some elsewhere.
      const expected = collapse(link.anchorText);
      if (expected) expect(anchorText).toBe(WITHOUT_READINGS[expected] ?? expected);
    }
    if (page.allLinksSha256) {
      const urls = links.map((link) => link.url).join('\n');
      expect(createHash('sha256').update(urls).digest('hex')).toBe(page.allLinksSha256);
    }
    // Preformatted text keeps its own spacing.
    const words = collapse(text);
    expect(page.phrases.filter((phrase) => !words.includes(collapse(phrase)))).toEqual([]);
    expect(page.absent.filter((phrase) => text.includes(phrase))).toEqual([]);
  });

  test.each(['title-svg', 'charset-header-sjis', 'charset-latin1-on-expo'])('%s', async (id) => {
    const { input, expected } = readTestJson('cases.json').find((each) => each.id === id);
    const [{ headers, bodyText, bodyBase64 }] = input.responses;
    const bytes = bodyText ? Buffer.from(bodyText) : Buffer.from(bodyBase64, 'base64');
    const page = await extracted(bytes, headers['Content-Type'], input.url);

    expect(page).toMatchObject({ title: expected.title, links: expected.links ?? [] });
    expected.phrases.forEach((phrase) => expect(page.text).toContain(phrase));
  });
});
