import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name))
    )
    .find(existsSync);

if (!executablePath) {
  console.error(
    'The browser tests did not run: put Chromium on the PATH, or its path in CHROMIUM.'
  );
  process.exit(process.env.CI === 'true' ? 1 : 0);
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'timings', testMatch: 'timings.ts', workers: 1, use: { actionTimeout: 60_000 } },
    { name: 'pictures', testMatch: 'pictures.ts', use: { deviceScaleFactor: 2 } },
  ],
});
