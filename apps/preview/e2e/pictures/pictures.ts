import { join } from 'node:path';

import { floodReport, OTHER_PAGES } from './pages';
import { expect, root, test } from '../support/fixtures';

test("the README's screenshots", async ({ page, user, site }) => {
  const serve = (host, path, html) => site.serve(path, html).replace('//', `//${host}.`);
  async function shoot(name, testID) {
    await expect(user.id(testID).first()).toBeVisible();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(root, 'docs/pictures', `${name}.png`) });
  }
  async function capture(url, tag) {
    await user.capture(url);
    await user.annotate('', tag);
    await user.tap('back');
  }
  const report = (facts) => serve('news', '/2026/sea-wall', floodReport(facts));

  await capture(report({ homes: '1,900', promise: 'will' }), 'chapter 2');
  for (const { host, html, tag } of OTHER_PAGES) await capture(serve(host, `/${host}`, html), tag);
  await capture(report({ homes: '1,200', promise: 'hopes to' }), 'chapter 2');

  await shoot('library', 'capture-row');
  await user.tap('capture-row');
  await shoot('capture', 'text-part');
  await page.emulateMedia({ colorScheme: 'dark' });
  await user.tap('detail-menu', 'compare');
  await shoot('compare', 'change-added');
});
