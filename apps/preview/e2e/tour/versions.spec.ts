import { article } from '../../../mobile/src/test-utils/server';
import { tour } from '../support/accessibility';

tour('the screens of versions and quotations', async ({ user, site, visit }) => {
  for (const toll of [5, 6]) {
    const rule = `<p>From May the toll at the ford is ${toll} pence, and dogs do not pay.</p>`;
    await user.capture(site.serve('/ford', article('Ford', rule)));
    await user.tap('back');
  }
  await visit('row-timeline');
  await visit('row-timeline', 'timeline-step');
  await visit('timeline-step', 'change-added');

  await visit('back', 'back', 'check-quotation', 'scope-one', 'scope-choice');
  await user.tap('scope-choice');
  await user.id('quotation-input').fill('the toll at the ford is 7 pence');
  await visit('quotation-submit', 'quotation-verdict');
  await user.id('quotation-input').fill('the toll … is 6 pence');
  await visit('quotation-submit', 'quotation-omitted');

  await user.tap('quotation-verdict');
  await user.id('text-part').first().click({ delay: 800 });
  for (const word of ['dogs', 'pay.']) await user.id('quote-word').getByText(word).click();
  await visit('quote-save');
  await visit('quote-save', 'saved-passage');
  await visit('tab-notes', 'saved-quotation');
});
