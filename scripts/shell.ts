import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

import { root } from './runtime.mjs';

export const mobile = join(root, 'apps/mobile');
export const preview = join(root, 'apps/preview');

/** Under `npm install` or `npm pack`, these would redirect or skip the nested install. */
const INHERITED_FROM_NPM = /^npm_config_(global|prefix|dry_run|omit|include|package|call)$/i;

const env: NodeJS.ProcessEnv = {
  ...Object.fromEntries(Object.entries(process.env).filter(([n]) => !INHERITED_FROM_NPM.test(n))),
  PATH: join(root, 'node_modules/.bin') + delimiter + process.env.PATH,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  PAGE_ARCHIVE_INSTALLING: '1',
};

type Options = Readonly<{ cwd?: string; env?: NodeJS.ProcessEnv; toStderr?: boolean }>;

export function succeeds(
  [program = '', ...args]: readonly string[],
  options: Options = {}
): boolean {
  const { status } = spawnSync(program, args, {
    cwd: options.cwd ?? root,
    env: { ...env, ...options.env },
    stdio: ['inherit', options.toStderr ? process.stderr : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  return status === 0;
}

/** Runs a command, and ends the task if it fails. */
export function run(command: readonly string[], options?: Options): void {
  if (succeeds(command, options)) return;
  console.error(`Failed: ${command.join(' ')}`);
  process.exit(1);
}
