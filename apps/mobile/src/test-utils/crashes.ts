import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { repoRoot } from './outside';
import { bundleOnDoubles } from './phone/bundle.mts';
import { phone } from './phone/state';

/** Gives the tests in a file a way to run `crashWorker.ts`, and a folder for its phones. */
export function withCrashWorker() {
  const worker = { folder: '', run };
  const bundle = () => join(worker.folder, 'worker.cjs');
  beforeAll(() => {
    worker.folder = mkdtempSync(join(tmpdir(), 'crashes-'));
    bundleOnDoubles(join(repoRoot, 'apps/mobile'), join(__dirname, 'crashWorker.ts'), bundle());
  });
  afterAll(() => rmSync(worker.folder, { recursive: true, force: true }));

  /**
   * The worker kills itself before step `dieAt`, or is killed `delay` ms after step `announceAt`, or
   * copies its phone into the folder `copiesIn` before every step.
   */
  async function run({ delay, ...orders }) {
    const { trustedCertificate, testServerPort } = phone;
    const argument = JSON.stringify({ trustedCertificate, testServerPort, ...orders });
    const child = spawn(process.execPath, ['--no-warnings', bundle(), argument], {
      env: { NODE_COMPILE_CACHE: join(worker.folder, 'compiled') },
    });
    const reports = [];
    createInterface(child.stdout).on('line', (line) => {
      if (line === 'now') setTimeout(() => child.kill('SIGKILL'), delay);
      else reports.push(line);
    });
    const [[code, signal], errors] = await Promise.all([
      once(child, 'close'),
      child.stderr.toArray(),
    ]);
    if (code !== 0 && signal !== 'SIGKILL')
      throw new Error(`The worker failed: ${errors.join('')}`);
    return { killed: signal === 'SIGKILL', reports };
  }
  return worker;
}
