import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { expect, root, test, userOn } from './support/fixtures';

test('an older library shows its update, which goes on after a reload', async ({
  page,
  preview,
}) => {
  cpSync(join(root, 'apps/mobile/fixtures/library-v1'), preview.archiveDir, { recursive: true });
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
  await page.reload();
  await expect(user.id('capture-row')).toHaveCount(5);
  await user.id('search-input').fill('twopence');
  await expect(user.id('capture-row')).toHaveText([/Bridge tolls/]);
  expect(moves).toBe(6);
});
