import { expect, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

const version = (toll) =>
  article('Ford', `<p>From May the toll at the ford is ${toll} pence, and dogs do not pay.</p>`);

test('compares two captures, then saves a quotation and checks it', async ({
  page,
  site,
  user,
}) => {
  await user.capture(site.serve('/ford', version(5)));
  site.serve('/ford', version(6));
  await user.tap('detail-menu', 'capture-again');
  await expect.poll(() => site.requests.length).toBe(2);
  await expect(user.id('text-part').first()).toContainText('6 pence');

  await user.tap('detail-menu', 'compare');
  await expect(user.id('compare-verdict')).toHaveText(/^Article changed/);
  await expect(user.id('change-removed')).toHaveText('5');
  await expect(user.id('change-added')).toHaveText('6');

  await user.tap('back');
  await user.id('text-part').first().click({ delay: 800 });
  await user.id('quote-word').getByText('dogs').click();
  await user.id('quote-word').getByText('pay.').click();
  await user.tap('quote-save');
  await expect(user.id('saved-passage')).toHaveText('dogs do not pay');

  await user.tap('back', 'back');
  await user.text('captured 2×').first().click();
  await expect(user.id('timeline-step')).toContainText('Article changed');

  await user.tap('back', 'check-quotation');
  await user.id('quotation-input').fill('the toll … is 6 pence');
  await user.tap('quotation-submit');
  await expect(user.id('quotation-verdict')).toHaveText(/^Found/);
  await expect(user.id('quotation-omitted')).toHaveText('at the ford');
  await user.tap('quotation-verdict');
  await expect(user.id('find-current')).toHaveText('the toll at the ford is 6 pence');
});

test('a saved quotation’s link leads Chromium to its passage', async ({
  page,
  site,
  user,
  context,
}) => {
  const rule = (day) =>
    `<p id="${day}">On ${day} dogs pay.<sup><a href="#note">1</a></sup> Well-kept cats do not.</p>`;
  const html = article('Ford', rule('Monday') + rule('Friday'));
  await user.capture(site.serve('/ford', html));
  await user.tap('back', 'check-quotation');
  await user.id('quotation-input').fill('On Friday dogs');
  await user.tap('quotation-submit', 'quotation-verdict');

  await user.id('text-part').filter({ hasText: 'Friday' }).click({ delay: 800 });
  for (const word of ['dogs', 'cats']) await user.id('quote-word').getByText(word).click();
  await user.tap('quote-save');
  await expect(user.id('saved-passage').last()).toContainText('Well-kept cats');

  await user.tap('tab-notes', 'saved-edit', 'quote-copy-reference');
  await expect(user.text('Copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  const tab = await context.newPage();
  await tab.route('**', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await tab.goto(copied.split('\n').at(-1));
  await expect(tab.locator(':target')).toHaveId('Friday');
});
