import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { runInThisContext } from 'node:vm';

import { buildSync } from 'esbuild';

import { repoRoot } from './outside';

/** Node's own web classes, which jest-expo replaces with stubs inside a test. */
const webGlobals = runInThisContext('({ fetch, WebSocket, AbortController })');

/** Runs the preview's real command for the tests in a file, trusting their server. */
export function withPreview(server) {
  const preview = {};
  let child;
  beforeAll(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'preview-'));
    const archiveDir = join(folder, 'archive');
    const [command, certificate] = [join(folder, 'main.mjs'), join(folder, 'trusted.pem')];
    const entryPoints = [join(repoRoot, 'apps/preview/src/main.ts')];
    buildSync({ entryPoints, outfile: command, bundle: true, platform: 'node', format: 'esm' });
    writeFileSync(certificate, server.certificate);
    mkdirSync(join(folder, 'web/assets'), { recursive: true });
    writeFileSync(join(folder, 'web/index.html'), '<title>The app</title>');
    writeFileSync(join(folder, 'web/assets/font.ttf'), 'A font');

    child = spawn(process.execPath, ['--no-warnings', command], {
      env: {
        PORT: '0',
        BROWSER: 'none',
        ARCHIVE_DIR: archiveDir,
        NODE_EXTRA_CA_CERTS: certificate,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [greeting] = await once(createInterface(child.stdout), 'line');
    Object.assign(preview, { folder, archiveDir, address: new URL(/http:\S+/.exec(greeting)[0]) });
  });
  afterAll(async () => {
    if (child.kill()) await once(child, 'exit');
    rmSync(preview.folder, { recursive: true, force: true });
  });
  return preview;
}

/** Makes the tests in a `describe` run as if in a browser tab that has the preview open. */
export function asBrowserTab(preview) {
  const { fetch, WebSocket, AbortController, location } = globalThis;
  beforeEach(() => void Object.assign(globalThis, webGlobals, { location: preview.address }));
  afterEach(() => void Object.assign(globalThis, { fetch, WebSocket, AbortController, location }));
}
