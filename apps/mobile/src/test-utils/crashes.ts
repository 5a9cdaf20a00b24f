import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { repoRoot } from './outside';
import { bundleOnDoubles } from './phone/bundle.mts';
import { phone } from './phone/state';

/** Stops a process wherever it is, also within a commit. A signal takes a moment to act. */
async function freeze(child) {
  child.kill('SIGSTOP');
  const state = () => promisify(execFile)('ps', ['-o', 'state=', '-p', String(child.pid)]);
  while (!(await state()).stdout.includes('T'));
}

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
   * The worker kills itself before step `dieAt`, or is killed after step `announceAt` and all the
   * `delays`, in milliseconds.
   *
   * A kill leaves the files just as they are, journals included, so a copy of the phone stands for
   * one, at far less cost. A copy is made between the `delays`, or with `copiesEveryStep` before each
   * step. It goes into the folder `copiesIn`, and is reported as "copied <name>".
   */
  async function run({ delays = [], ...orders }) {
    const { trustedCertificate, testServerPort } = phone;
    const argument = JSON.stringify({ trustedCertificate, testServerPort, ...orders });
    const child = spawn(process.execPath, ['--no-warnings', bundle(), argument], {
      env: { NODE_COMPILE_CACHE: join(worker.folder, 'compiled') },
    });
    const reports = [];
    async function copyBetween([first, ...others]) {
      await sleep(first);
      for (const [name, delay] of others.entries()) {
        await freeze(child);
        cpSync(orders.root, join(orders.copiesIn, String(name)), { recursive: true });
        reports.push(`copied ${name}`);
        child.kill('SIGCONT');
        await sleep(delay);
      }
    }
    let killing;
    createInterface(child.stdout).on('line', (line) => {
      if (line === 'now') killing = copyBetween(delays).finally(() => child.kill('SIGKILL'));
      else reports.push(line);
    });
    const [[code, signal], errors] = await Promise.all([
      once(child, 'close'),
      child.stderr.toArray(),
    ]);
    if (code !== 0 && signal !== 'SIGKILL')
      throw new Error(`The worker failed: ${errors.join('')}`);
    await killing;
    return { killed: signal === 'SIGKILL', reports };
  }
  return worker;
}
