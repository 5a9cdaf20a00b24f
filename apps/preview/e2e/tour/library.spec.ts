import { join } from 'node:path';

import { article } from '../../../mobile/src/test-utils/server';
import { tour } from '../support/accessibility';
import { root } from '../support/fixtures';

tour('the screens of a list, a selection and the tags', async ({ user, site, visit }) => {
  const addresses = [
    site.serve('/a', article('Alder')),
    site.serve('/empty', '<title>Birch</title>'),
    'https://pages.test/gone',
    'http://pages.test/plain',
    site.handle('/silent', () => {}),
  ];
  await user.tap('new-capture');
  await user.id('url-input').fill(addresses.join('\n'));
  await user.id('list-tag').fill('trees');
  await visit('list-row');
  await visit('list-submit', 'list-save-anyway');
  await visit('list-cancel', 'list-resume');
  await visit('back', 'list-banner');
  await visit('sort', 'menu-cancel');
  await visit('menu-cancel', 'export-listed', 'export-bibliography');
  await visit('export-bibliography', 'bibliography-entry');
  await user.tap('back');
  await user.id('capture-row').first().click({ delay: 900 });
  await visit('selection-tag');
  await visit('selection-tag', 'tag-input');
  await visit('back', 'close', 'tab-tags', 'tag-row');
  await visit('tag-menu', 'rename-tag', 'tag-name');
});

tour('the screens of a package, a backup and Settings', async ({ user, visit }) => {
  await user.choose('library-import', {
    name: 'page.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('<p>Hello'),
  });
  await visit('import-error');
  await user.choose('import-another', join(root, 'apps/mobile/fixtures/package-0.1.0.zip'));
  await visit('import-verdict');
  await user.id('fingerprint-input').fill('0'.repeat(64));
  await visit('fingerprint-result');
  await visit('import-confirm', 'import-done');
  await visit('done', 'capture-row');
  await visit('tab-settings', 'verify-all', 'verify-summary');
  await visit('backup', 'backup-summary');
  await visit('backup-save', 'backup-done');
});
