// Runs on whatever Node the machine has, so it is plain JavaScript with no dependencies.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = join(dirname(fileURLToPath(import.meta.url)), '..');

/**
 * Installs conda-forge packages under `.tools`, unless `program` is already there.
 * @param {string} folder
 * @param {string} program
 * @param {string[]} packages
 * @returns {string | null} The program's path, or null if it cannot be had.
 */
export function fromCondaForge(folder, program, packages) {
  const prefix = join(root, '.tools', folder);
  const path = join(prefix, 'bin', program);
  if (!existsSync(path)) {
    console.error(`Installing ${packages.join(' ')} into ${prefix}`);
    const args = ['create', '-q', '-y', '-p', prefix, '--override-channels', '-c', 'conda-forge'];
    spawnSync('micromamba', [...args, ...packages], { stdio: ['ignore', 'ignore', 'inherit'] });
  }
  return existsSync(path) ? path : null;
}

/** @returns {string} A Node that has SQLite and runs TypeScript. */
function findNode() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major > 24 || (major === 24 && minor >= 3) || (major === 22 && minor >= 18)) {
    return process.execPath;
  }
  const installed = fromCondaForge('node', 'node', ['nodejs=24.16.0']);
  if (installed) return installed;
  console.error(`This needs Node 22.18 or 24.3, or later, and found ${process.version}.`);
  console.error('Install Node 24, or install micromamba and it will be fetched for you.');
  return process.exit(1);
}

/**
 * Runs a script on a new enough Node, and ends this process as that one ends.
 * @param {string} script Relative to the package's root.
 * @returns {void}
 */
export function runOnNode(script) {
  const node = findNode();
  const args = [
    '--disable-warning=ExperimentalWarning',
    join(root, script),
    ...process.argv.slice(2),
  ];
  const env = { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH };
  const child = spawn(node, args, { stdio: 'inherit', env });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code) => process.exit(code ?? 1));
}
