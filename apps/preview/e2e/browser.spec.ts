import { article } from '../../mobile/src/test-utils/server';
import { expect, test } from './support/fixtures';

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
