import { expect, test } from './support/fixtures';
import { holdCalls } from './support/heldCalls';
import { article } from '../../mobile/src/test-utils/server';

test('a swipe asks before it deletes, and does not open the row', async ({ page, user, site }) => {
  await user.capture(site.serve('/a', article('Swiped')));
  await user.tap('back');
  async function swipe() {
    await expect.poll(async () => (await user.id('capture-row').boundingBox()).x).toBe(16);
    const { x, y, width } = await user.id('capture-row').boundingBox();
    await page.mouse.move(x + width - 20, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 60, y + 30, { steps: 12 });
    await page.mouse.up();
  }
  await swipe();
  await user.tap('dialog-cancel');
  await expect(user.id('detail-title')).toHaveCount(0);
  await swipe();
  await user.tap('dialog-confirm');
  await expect(user.text('No captures yet')).toBeVisible();
});

test('a row opens from the keyboard', async ({ page, user, site }) => {
  await user.capture(site.serve('/a', article('By keyboard')));
  await user.tap('back');
  await user.id('capture-row').focus();
  await page.keyboard.press('Enter');
  await expect(user.id('detail-title')).toHaveText('By keyboard');
});

test('a slow answer never replaces a newer one', async ({ page, user, site }) => {
  for (const title of ['Alder', 'Birch']) {
    await user.capture(site.serve(`/${title}`, article(title)));
    await user.tap('back');
  }
  const held = Promise.withResolvers();
  const release = Promise.withResolvers();
  await holdCalls(page, (call) => {
    if (!call.includes('alder')) return undefined;
    held.resolve();
    return release.promise;
  });
  await page.reload();
  await user.id('search-input').fill('alder');
  await held.promise;
  await user.id('search-input').fill('birch');
  await expect(user.id('capture-row')).toHaveText([/^Birch/]);
  release.resolve();
  await page.waitForTimeout(1000);
  await expect(user.id('capture-row')).toHaveText([/^Birch/]);
});

test('a link from outside only prefills the address', async ({ page, user, site, preview }) => {
  const url = site.serve('/a?x=1&y=2', article('Linked'));
  await page.goto(`${preview.address}&url=${encodeURIComponent(url)}`);
  await expect(user.id('url-input')).toHaveValue(url);
  await expect(user.id('capture-submit')).toBeEnabled();
  expect(site.requests).toEqual([]);
});

test('a reference is copied with its italics, and a package downloads', async ({
  page,
  user,
  site,
}) => {
  await user.capture(site.serve('/a', article('Tides &amp; “streams” at sea')));
  await user.tap('detail-menu', 'cite', 'copy-reference');
  await expect(user.text('Copied')).toBeVisible();
  const [html, plain] = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return Promise.all(
      ['text/html', 'text/plain'].map(async (t) => (await item.getType(t)).text())
    );
  });
  expect(html).toContain('<i>Tides &amp; “streams” at sea</i>');
  expect(plain).toBe(await user.id('reference').textContent());

  const files = await user.download(1, 'back', 'detail-menu', 'export-package', 'package-share');
  const [[name, zip]] = Object.entries(files);
  expect(name).toMatch(/^evidence-\d{8}-\d{6}\.zip$/);
  expect(zip.includes('data/report.html')).toBe(true);
});

test('a double tap on Share does not cancel the package', async ({ page, user, site }) => {
  let release;
  await holdCalls(page, () => release?.promise);
  await page.reload();
  await user.capture(site.serve('/a', article('Tapped twice')));
  await user.tap('detail-menu', 'export-package');
  await expect(user.id('package-share')).toBeVisible();
  release = Promise.withResolvers();
  const { x, y, width, height } = await user.id('package-share').boundingBox();
  const tapThere = () => page.mouse.click(x + width / 2, y + height / 2);

  await user.tap('package-share');
  await expect(user.id('package-cancel')).toBeVisible();
  await tapThere();
  const download = page.waitForEvent('download', { timeout: 20_000 });
  release.resolve();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

test('a list keeps its place under another screen', async ({ page, user, site }) => {
  const links = Array.from({ length: 3000 }, (_, n) => `<p><a href="/${n}">Link ${n}</a>`);
  await user.capture(site.serve('/', links.join('')));
  await user.tap('tab-links');
  const scrollTo = (text) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 1_000_000);
      await expect(user.text(text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  await scrollTo('Link 2999');

  site.serve('/2999', article('Last'));
  await user.button('Capture Link 2999').click();
  await expect(user.id('detail-title')).toHaveText('Last');
  await user.tap('back');
  await expect(user.button('Capture Link 2999')).toBeInViewport();
});
