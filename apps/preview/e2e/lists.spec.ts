import { expect, test } from './support/fixtures';
import { serveFootnotes } from '../../mobile/src/test-utils/footnotes';

test('forty footnotes are captured with one request each, across a restart', async ({
  page,
  user,
  site,
}) => {
  const notes = serveFootnotes(site);
  const paths = () => site.requests.map((request) => request.path).sort();
  await user.tap('new-capture');
  await user.id('url-input').fill(notes.text);
  await expect(user.id('list-row')).toHaveCount(notes.addressCount);
  expect(paths()).toEqual([]);

  await user.tap('list-submit');
  await expect(user.text('36 of 37 done')).toBeVisible({ timeout: 60_000 });
  notes.release();
  await expect(user.id('list-summary')).toHaveText(notes.summary);

  await page.reload();
  await user.tap('list-banner', 'list-save-anyway');
  await expect(user.id('row-caution')).toHaveCount(2);
  expect(paths()).toEqual(notes.paths);

  const [csv] = Object.values(await user.download(1, 'list-csv'));
  const labels = String(csv).match(/(?<=^")[\d, ]+(?=")/gm);
  expect(new Set(labels.flatMap((each) => each.split(', '))).size).toBe(40);
  await user.tap('list-package');
  await expect(user.id('package-share')).toBeEnabled();
});

test('Enter captures the one address in a sentence, and Paste reads the clipboard', async ({
  page,
  context,
  user,
  site,
}) => {
  const url = site.serve('/a', '<title>Tides</title>');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `I found it at ${url}.`);
  await user.tap('new-capture', 'paste');
  await expect(user.id('resolved-url')).toHaveText(url);
  await user.id('url-input').press('Enter');
  await expect(user.id('detail-title')).toHaveText('Tides');
});
