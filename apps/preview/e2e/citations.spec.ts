import { expect, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

test.use({
  viewport: { width: 320, height: 640 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

const paper = (title) =>
  article(
    title,
    '<meta name="author" content="Jane Doe, John Smith and Ann Lee"><meta name="date" content="2020">'
  );

test('two citations are corrected and become a bibliography', async ({ page, user, site }) => {
  for (const title of ['Zebras', 'Eels']) {
    await user.capture(site.serve(`/${title}`, paper(title)));
    await user.tap('detail-menu', 'cite', 'author-switch');
    await user.button('Remove author 2').dblclick();
    await expect(user.id('reference')).toHaveText(/^Doe, J\., & Lee, A\./);
    await expect(user.id('reference')).toBeInViewport();
    await user.tap('back');
    await expect(user.id('detail-menu')).toBeVisible();
    await user.tap('back');
  }

  await user.tap('export-listed', 'export-bibliography');
  await expect(user.id('bibliography-entry')).toHaveText([
    /\(2020a\)\. Eels/,
    /\(2020b\)\. Zebras/,
  ]);
  await user.tap('bibliography-copy');
  await expect(user.text('Copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.split('\n')).toEqual(await user.id('bibliography-entry').allTextContents());
  expect(Object.keys(await user.download(1, 'bibliography-share'))).toEqual([
    expect.stringMatching(/\.docx$/),
  ]);

  // A correction keeps the place in a list that is longer than the screen.
  await page.setViewportSize({ width: 320, height: 360 });
  const last = user.id('bibliography-entry').last();
  await last.click();
  await page.getByLabel('Title', { exact: true }).fill('Yaks');
  await user.tap('back');
  await expect(last).toHaveText(/Yaks/);
  await expect(last).toBeInViewport();
});
