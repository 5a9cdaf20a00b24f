import { cpSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { expectAccessible } from './support/accessibility';
import { expect, root, test, userOn } from './support/fixtures';

const storeLibrary = (preview, name) =>
  cpSync(join(root, 'apps/mobile/fixtures', name), preview.archiveDir, { recursive: true });

async function expectAccessibleInBothSchemes(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, colorScheme);
  }
}

test('an older library shows its update, which goes on after a reload', async ({
  page,
  preview,
}) => {
  storeLibrary(preview, 'library-v1');
  const user = userOn(page);
  // The third capture to be moved never gets an answer.
  let moves = 0;
  await page.route(/transact/, async (route) => {
    if (route.request().postData()?.includes('INSERT INTO text_blocks') && ++moves === 3) return;
    await route.continue();
  });

  await page.goto(preview.address);
  await expect(user.text('Updating your archive')).toBeVisible();
  await expect(user.text('2 of 5')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.reload();
  await expect(user.id('capture-row')).toHaveCount(5);
  await user.id('search-input').fill('twopence');
  await expect(user.id('capture-row')).toHaveText([/Bridge tolls/]);
  expect(moves).toBe(6);
});

test('a damaged database gives a clear screen, and its pages stay', async ({ page, preview }) => {
  storeLibrary(preview, 'library-v2');
  const pages = preview.pageFiles();
  truncateSync(join(preview.archiveDir, 'SQLite/archive.db'), 5000);

  await page.goto(preview.address);
  await expect(userOn(page).text('Your archive could not be opened')).toBeVisible();
  await expect(userOn(page).text(/damaged/)).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  expect(preview.pageFiles()).toEqual(pages);
});
