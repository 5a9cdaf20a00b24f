import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { expectAccessible, SMALL_PHONE } from './support/accessibility';
import { expect, root, test, userOn } from './support/fixtures';
import { holdCalls } from './support/heldCalls';
import { article } from '../../mobile/src/test-utils/server';

const storeLibrary = (preview, name) =>
  cpSync(join(root, 'apps/mobile/fixtures', name), preview.archiveDir, { recursive: true });

test.use(SMALL_PHONE);

test('a 0.1.0 library is updated, takes a capture, and comes back whole without its databases', async ({
  page,
  preview,
  site,
}) => {
  storeLibrary(preview, 'library-v2');
  const user = userOn(page);
  // The first try is left waiting for one of its receipts to be written.
  let receipts = 0;
  const forGood = new Promise(() => {});
  await holdCalls(page, (call) => /append.*receipt/s.test(call) && ++receipts === 1 && forGood);
  await page.goto(preview.address);
  await expect(user.text('Updating your archive')).toBeVisible();
  await expectAccessible(page, 'Updating');
  await expect.poll(() => receipts).toBeGreaterThan(0);
  await page.reload();
  await expect(user.id('capture-row')).toHaveCount(5);

  await user.capture(site.serve('/sluices', article('Sluices')));
  await user.annotate('Check the gates', 'Rivers');
  await user.tap('verify-now');
  await expect(user.id('detail-integrity')).toHaveText('Intact');
  await user.tap('back');
  await expect(user.id('capture-row')).toHaveCount(6);
  // A list reuses its rows, so their order in the page is not the one on the screen.
  const shownRows = async () => (await user.id('capture-row').allTextContents()).sort();
  await expect(user.text('May be an empty page')).toBeVisible();
  const rows = await shownRows();

  await page.goto('about:blank');
  rmSync(join(preview.archiveDir, 'SQLite'), { recursive: true });
  await page.goto(preview.address);
  await expect(user.id('recovery')).toContainText('6 captures recovered');
  await expect.poll(shownRows).toEqual(rows);
  await expectAccessible(page, 'Rebuilt');
  for (const [search, title] of [
    ['twopence', /Bridge tolls/],
    ['"check the gates"', /Sluices/],
  ]) {
    await user.id('search-input').fill(search);
    await expect(user.id('capture-row')).toHaveText([title]);
  }
});

test('a library from a newer version is refused, with the reason', async ({ page, preview }) => {
  storeLibrary(preview, 'library-v3');
  const catalogue = new DatabaseSync(join(preview.archiveDir, 'SQLite', 'catalogue.db'));
  catalogue.exec('PRAGMA user_version = 99');
  catalogue.close();
  await page.goto(preview.address);
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  await expectAccessible(page, 'Not opened');
});

test('Settings shows the space in use, the counts of Verify all and loose files', async ({
  page,
  preview,
}) => {
  storeLibrary(preview, 'library-v3');
  writeFileSync(join(preview.archiveDir, 'captures', `${'b'.repeat(21)}.html`), 'Unknown');
  const user = userOn(page);
  await page.goto(preview.address);

  await user.tap('tab-settings', 'verify-all');
  await expect(user.id('count-altered')).toHaveText('1');
  await expect(user.id('storage-total')).toHaveText(/^[\d.]+ [KM]B$/);
  await expectAccessible(page, 'Settings');
  await user.tap('loose-files');
  expect(Object.values(await user.download(1, 'loose-export')).map(String)).toEqual(['Unknown']);
  await expectAccessible(page, 'Loose files');
});
