import './require';

import { join, resolve } from 'node:path';

import envPaths from 'env-paths';
import open from 'open';

import { startPreview } from './server';
import { messageOf } from '../../mobile/src/support/errors';

const DEFAULT_PORT = 8347;

function portSetting(): number {
  const typed = process.env.PORT?.trim();
  if (!typed) return DEFAULT_PORT;
  if (!/^\d+$/.test(typed) || Number(typed) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${typed}".`);
  }
  return Number(typed);
}

const USAGE = `Offline Web Page Archive takes no arguments. Its settings are in the environment:
PORT, ARCHIVE_DIR, BROWSER and NODE_EXTRA_CA_CERTS. The README describes them.`;

try {
  if (process.argv.some((word) => word.startsWith('-'))) throw new Error(USAGE);
  const archiveDir = resolve(
    process.env.ARCHIVE_DIR || envPaths('offline-web-page-archive', { suffix: '' }).data
  );
  const webDir = join(import.meta.dirname, 'web');
  const address = await startPreview({ archiveDir, webDir, port: portSetting() });
  console.log(`Offline Web Page Archive is running at ${address}`);
  console.log(`Captures are kept in ${archiveDir}. Press Ctrl+C to stop.`);
  if (process.env.BROWSER?.toLowerCase() !== 'none') {
    await open(address).catch(() => console.log('Open that address in your browser.'));
  }
} catch (error) {
  const inUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  console.error(inUse ? 'That port is in use. Set PORT=0 to pick a free one.' : messageOf(error));
  process.exit(1);
}
