import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { root } from './runtime.mjs';
import { buildPreview, installCheckers, installPackages } from './setUp.ts';
import { mobile, preview, run } from './shell.ts';

const [name = '', ...args] = process.argv.slice(2);

function bundleForPhones(): void {
  const output = mkdtempSync(join(tmpdir(), 'page-archive-'));
  process.on('exit', () => rmSync(output, { recursive: true, force: true }));
  // Hermes's compiler is not built for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  run(['expo', 'export', ...platforms, ...bytecode, '--output-dir', output], { cwd: mobile });
}

const fromUser = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

function inChromium(project: string, env?: NodeJS.ProcessEnv): void {
  run(['playwright', 'test', `--project=${project}`], { cwd: preview, env });
}

const tasks: Record<string, () => void | Promise<void>> = {
  prepare: buildPreview,
  async start() {
    buildPreview();
    await import(pathToFileURL(join(root, 'dist/preview.mjs')).href);
  },
  test() {
    installCheckers();
    run(['prettier', '--check', '.']);
    run(['eslint', '--max-warnings=0', '.']);
    for (const cwd of [mobile, preview]) run(['tsc'], { cwd });
    buildPreview();
    run(['jest', '--ci', '--coverage'], { cwd: mobile });
    bundleForPhones();
    inChromium('tests');
  },
  fuzz() {
    const FUZZ_SCALE = process.env.FUZZ_SCALE ?? '50';
    const FUZZ_SEED = process.env.FUZZ_SEED ?? String(Date.now() % 2 ** 31);
    console.log(`FUZZ_SEED=${FUZZ_SEED} FUZZ_SCALE=${FUZZ_SCALE}`);
    const env = { FUZZ_SCALE, FUZZ_SEED };
    run(['jest', '--testNamePattern=fuzz', '--testTimeout=3600000'], { cwd: mobile, env });
  },
  bench() {
    installCheckers();
    buildPreview();
    const paths = args.map((arg) => (arg.startsWith('-') ? arg : fromUser(arg)));
    run(['node', '--disable-warning=ExperimentalWarning', 'bench/run.mts', ...paths], {
      cwd: mobile,
    });
  },
  timings() {
    const options = { library: { type: 'string' } } as const;
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    if (!positionals[0]) {
      console.error('Usage: npm run bench:browser -- FOLDER_OF_HTML_FILES [--library=DIR]');
      process.exit(2);
    }
    installCheckers();
    buildPreview();
    const LIBRARY = values.library && fromUser(values.library);
    inChromium('timings', { PAGES: fromUser(positionals[0]), LIBRARY });
  },
  pictures() {
    installCheckers();
    buildPreview();
    inChromium('pictures');
  },
  format: () => run(['prettier', '--write', '--log-level=warn', '.']),
  ios: () => run(['expo', 'run:ios', ...args], { cwd: mobile }),
  android: () => run(['expo', 'run:android', ...args], { cwd: mobile }),
};

installPackages();
await tasks[name]?.();
