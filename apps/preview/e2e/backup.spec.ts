import { appendFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, launchPreview, root, test, userOn } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

const upload = ([name, buffer]) => ({ name, buffer, mimeType: 'application/zip' });

test('a backup moves a library to a fresh install, and repairs it', async ({
  user,
  site,
  browser,
}) => {
  await user.capture(site.serve('/tides', article('Tides')));
  await user.annotate('<b>draft</b> ch2', 'climate');
  await user.tap('back');
  await user.text('Settings').click();
  await user.tap('backup');
  await expect(user.id('backup-summary')).toContainText('1 capture, about');
  const [backup] = Object.entries(await user.download(1, 'backup-save'));
  await expect(user.id('backup-done')).toContainText(backup[0]);
  await user.tap('done');
  await expect(user.id('backup-status')).toContainText('Nothing is new or edited since.');

  const fresh = await launchPreview(site, ['node', 'scripts/command.mjs']);
  const context = await browser.newContext();
  try {
    const tab = await context.newPage();
    const mover = userOn(tab);
    await tab.goto(fresh.address);
    await mover.choose('library-import', upload(backup));
    await expect(mover.id('import-verdict')).toHaveText(/^Intact/);
    await mover.tap('import-confirm');
    await expect(mover.id('import-done')).toContainText('Added 1 capture.');
    await mover.tap('done', 'capture-row', 'tab-notes');
    await expect(mover.id('notes-input')).toHaveValue('<b>draft</b> ch2');

    appendFileSync(fresh.pageFiles()[0], '!');
    await mover.tap('back');
    await mover.text('Settings').click();
    await mover.choose('import', upload(backup));
    await mover.tap('import-confirm');
    await expect(mover.id('import-done')).toContainText('Repaired 1 capture.');
  } finally {
    await context.close();
    await fresh.stop();
  }
  expect(site.requests).toHaveLength(1);
});

test('a package gets its verdict, after another file was refused', async ({ user }) => {
  await user.choose('library-import', upload(['page.zip', Buffer.from('<p>Hello')]));
  await expect(user.id('import-error')).toContainText('not a ZIP file');
  await user.choose('import-another', join(root, 'apps/mobile/fixtures/package-0.1.0.zip'));
  await expect(user.id('import-verdict')).toHaveText(
    /^Not intact.*002.* is altered.*003.* is missing/s
  );
  await user
    .id('fingerprint-input')
    .fill('6b02726b604eefc5197ae3691726c2266da3d0a9b4c6b14bd02c217a1576e915');
  await expect(user.id('fingerprint-result')).toHaveText(/^Match.*Weirs of the Łódź plain/s);
  await user.tap('import-confirm', 'done');
  await expect(user.id('capture-row').first()).toContainText('Received');
});
