import { expect, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

test('a long press selects captures, to tag, verify and delete', async ({ page, user, site }) => {
  for (const title of ['Alder', 'Birch', 'Cedar']) {
    await user.capture(site.serve(`/${title}`, article(title)));
    await user.tap('back');
  }
  const row = (title) => user.id('capture-row').filter({ hasText: title });
  await row('Alder').click({ delay: 900 });
  await expect(user.text('1 selected')).toBeVisible();
  await row('Birch').click();
  await expect(row('Birch')).toHaveAttribute('aria-pressed', 'true');

  await user.tap('selection-tag');
  await user.id('tag-input').fill('trees');
  await user.tap('tag-add');
  await expect(user.id('row-tags')).toHaveText(['trees', 'trees']);

  await user.tap('selection-verify');
  await expect(user.text('2 intact')).toBeVisible();
  await user.tap('dialog-cancel');

  await row('Cedar').click({ delay: 900 });
  await user.tap('select-all');
  await expect(user.text('3 selected')).toBeVisible();
  await row('Cedar').click();
  await user.tap('selection-delete', 'dialog-confirm');
  await expect(user.id('capture-row')).toHaveText([/^Cedar/]);
  await expect(user.id('tab-tags')).toBeVisible();
});

test('“captured 2×” opens the timeline, and not the row', async ({ page, user, site }) => {
  const url = site.serve('/a', article('Twice'));
  for (let time = 0; time < 2; time++) {
    await user.capture(url);
    await user.tap('back');
  }
  await user.tap('row-timeline');
  await expect(user.id('search-input')).toHaveCount(0);
  await expect(user.id('detail-title')).toHaveCount(0);
  await user.tap('back');
  await expect(user.id('search-input')).toBeVisible();
});
