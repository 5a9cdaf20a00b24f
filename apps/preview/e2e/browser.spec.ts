import { spawnSync } from 'node:child_process';

import { expect, root, test, userOn } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

test('Escape answers a dialog with Cancel', async ({ page, user, site, preview }) => {
  await user.capture(site.serve('/a', article('Kept')));
  await user.tap('detail-menu', 'delete-capture');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(user.id('detail-title')).toHaveText('Kept');
  expect(preview.pageFiles()).toHaveLength(1);
});

test('leaving the page asks only while an edit is unsaved', async ({ page, user, site }) => {
  const asked = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => asked.push(dialog.type())));
  await user.capture(site.serve('/a', article('Annotated')));
  await user.tap('tab-notes');
  await user.id('notes-input').fill('x'.repeat(20_001));
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await expect.poll(() => asked).toEqual(['beforeunload']);

  await user.annotate('Short enough');
  await page.reload();
  await expect(user.id('capture-row')).toBeVisible();
  expect(asked).toHaveLength(1);
});

test('a second tab takes over, and the first cannot overwrite its note', async ({
  context,
  user,
  site,
  preview,
}) => {
  await user.capture(site.serve('/a', article('Shared')));
  await user.annotate('First');
  const page = await context.newPage();
  const second = userOn(page);
  await page.goto(preview.address);
  await second.tap('capture-row');
  await second.annotate('First, then second');

  await user.id('notes-input').fill('Stale');
  await expect(user.text(/open in another tab/).first()).toBeVisible();
  await page.reload();
  await second.tap('capture-row', 'tab-notes');
  await expect(second.id('notes-input')).toHaveValue('First, then second');
});

test('a folder that is in use, or is a file, is refused at the start', async ({ preview }) => {
  const start = (ARCHIVE_DIR) =>
    spawnSync('node', ['scripts/command.mjs'], {
      cwd: root,
      env: { ...process.env, PORT: '0', BROWSER: 'none', ARCHIVE_DIR },
      encoding: 'utf8',
      timeout: 20_000,
    });
  const refusal = (reason) => ({ status: 1, stderr: expect.stringMatching(reason) });

  expect(start(preview.archiveDir)).toMatchObject(refusal(/ARCHIVE_DIR .* another preview/));
  expect(start(__filename)).toMatchObject(refusal(/ARCHIVE_DIR .* cannot be used/));
});
