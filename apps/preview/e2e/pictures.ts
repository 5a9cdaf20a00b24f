import { join } from 'node:path';

import { expect, root, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

const PAGES = [
  ['rights', 'Water rights along the lower river'],
  ['ferry', 'Winter ferry timetable'],
  ['tides', 'Tide tables for the northern estuary'],
];
const METADATA = `<meta name="author" content="Harbour Survey Office">
  <meta property="og:site_name" content="Harbour Notes">
  <meta property="article:published_time" content="2026-11-03">`;

test("the README's screenshots", async ({ page, user, site }) => {
  async function shoot(name, testID) {
    await expect(user.id(testID).first()).toBeVisible();
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(root, 'docs/pictures', `${name}.png`) });
  }
  for (const [path, title] of PAGES) {
    await user.capture(site.serve(`/${path}`, article(title, METADATA)));
    await user.annotate('', path === 'rights' ? 'law' : 'harbour');
    await user.tap('back');
  }
  await shoot('library', 'capture-row');
  await user.tap('capture-row');
  await shoot('capture', 'text-part');
  await page.emulateMedia({ colorScheme: 'dark' });
  await user.tap('detail-menu', 'cite');
  await shoot('cite', 'reference');
});
