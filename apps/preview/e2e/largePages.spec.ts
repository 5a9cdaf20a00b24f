import { expect, test } from './support/fixtures';

const MB = 1024 * 1024;
const numbered = (count, each) => Array.from({ length: count }, (_, n) => each(n)).join('');

const PAGES = {
  'a 25 MB page': () =>
    numbered(
      200_000,
      (n) => `<div class="${'c'.repeat(80)}"><p>Paragraph ${n} of the record.</p></div>\n`
    ).slice(0, 25 * MB),
  'a page of 50,000 links': () => numbered(50_000, (n) => `<li><a href="/p/${n}">Link ${n}</a>\n`),
  'a page that is one line': () => `<p>${numbered(400_000, (n) => `word${n}`)}`,
};

/** Scrolls far past the first page of rows, flings back, and checks that few rows stay drawn. */
async function scrollsOn(page, user, list, row) {
  const first = await user.id(row).first().textContent();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    expect(await user.id(list).evaluate((node) => node.scrollTop)).toBeGreaterThan(100_000);
  }).toPass({ intervals: [50] });
  await expect.poll(() => user.id(row).allTextContents()).not.toContain(first);

  // The list draws ahead of a fast scroll, and must let those rows go when it comes to rest.
  await user.id(list).evaluate(async (node) => {
    for (let frame = 0; frame < 8; frame++) {
      node.scrollTop -= 10_000;
      await new Promise(requestAnimationFrame);
    }
  });
  // About 50 rows of one line fill the screen and its margins, and 20 are spare. A fling draws hundreds.
  await expect.poll(() => user.id(row).count()).toBeLessThan(90);
}

test('Find and a Library hit reach the end of a 25 MB page', async ({ user, site }) => {
  test.slow();
  await user.submit(site.serve('/large', PAGES['a 25 MB page']()));
  await user.tap('find-open');
  await user.id('find-input').fill('Paragraph 180000 of');
  await expect(user.id('find-count')).toHaveText('1 of 1');
  await expect(user.id('find-current')).toBeInViewport();
  await user.id('find-input').fill('record');
  await expect(user.id('find-count')).toHaveText('1 of 1,000+');
  await expect(user.id('find-current')).toBeInViewport();

  await user.tap('back');
  await user.id('search-input').fill('"graph 123456 of"');
  await user.tap('highlight');
  await expect(user.id('find-current')).toHaveText('graph 123456 of');
  await expect(user.id('find-current')).toBeInViewport();
});

for (const [name, build] of Object.entries(PAGES)) {
  test(`Text, Links and View source scroll on ${name}`, async ({ page, user, site }) => {
    test.slow();
    await user.submit(site.serve('/large', build()));
    await user.id('detail-title').waitFor();
    await scrollsOn(page, user, 'text-list', 'text-part');
    await user.tap('tab-links');
    if (name.includes('links')) {
      await expect(user.id('link-count')).toHaveText('50,000 links');
      await scrollsOn(page, user, 'link-list', 'link-row');
    }
    await user.tap('detail-menu', 'view-source');
    await scrollsOn(page, user, 'source-list', 'source-part');
  });
}
