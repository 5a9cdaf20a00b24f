import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, launchPreview, root, test, userOn } from './support/fixtures';
import { version } from '../../../package.json';
import { article } from '../../mobile/src/test-utils/server';

test('the packed command, installed outside the checkout, captures a page', async ({
  page,
  site,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'installed-'));
  const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe' });
  npm(root, 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--offline', '--prefix', folder, `./${tarball}`);

  const command = join(folder, 'node_modules/.bin/offline-web-page-archive');
  const preview = await launchPreview(site, [command], folder);
  try {
    await page.goto(preview.address);
    await userOn(page).capture(site.serve('/a', article('Installed')));
    expect(preview.pageFiles()).toHaveLength(1);
    await userOn(page).tap('back', 'tab-settings');
    await expect(userOn(page).text(`Page Archive ${version}`)).toBeVisible();
  } finally {
    await preview.stop();
    rmSync(folder, { recursive: true });
  }
});

test('the preview ends when npm alone is told to stop', async ({ site }) => {
  const preview = await launchPreview(site, ['npm', 'start']);
  const answers = () => fetch(preview.address).then(Boolean, () => false);
  expect(await answers()).toBe(true);
  await preview.stop();
  await expect.poll(answers).toBe(false);
});
