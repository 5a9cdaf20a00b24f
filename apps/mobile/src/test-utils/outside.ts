import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const repoRoot = resolve(__dirname, '../../../..');
const testData = resolve(repoRoot, '../shared/testdata');

export const testDataPath = (name) => join(testData, name);
export const readTestJson = (name) => JSON.parse(readFileSync(testDataPath(name), 'utf8'));

/** The path of a checking program that `npm test` installed, or that is on the PATH. */
export function programPath(name) {
  return [join(repoRoot, '.tools/checkers/bin'), ...process.env.PATH.split(delimiter)]
    .map((folder) => join(folder, name))
    .find(existsSync);
}

/**
 * A `describe` for tests that need things from outside the project: 'testdata', 'root', or
 * programs by name. Without them the tests skip and say why, and under CI they fail.
 */
export function describeWith(needs, title, body) {
  const present = { testdata: existsSync(testData), root: process.getuid?.() === 0 };
  const absent = needs.filter((need) => !(present[need] ?? programPath(need)));
  if (absent.length === 0) return describe(title, body);
  const reason = `${title}: not found on this machine: ${absent.join(', ')}`;
  if (process.env.CI === 'true') {
    return test(title, () => {
      throw new Error(reason);
    });
  }
  process.stderr.write(`Skipped ${reason}\n`);
  return test.skip(reason, () => {});
}

/** Settings for fast-check: seeded and quick, unless FUZZ_SCALE and FUZZ_SEED ask for more. */
export const seeded = (runs) => ({
  seed: Number(process.env.FUZZ_SEED ?? 20270106),
  numRuns: runs * Number(process.env.FUZZ_SCALE ?? 1),
});
