import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles a script that calls the app's use cases, on the doubles, for plain Node. */
export function bundleOnDoubles(
  mobileRoot: string,
  entry: string,
  outfile: string,
  overrides: Readonly<Record<string, string>> = {}
): void {
  const folder = join(mobileRoot, 'src/test-utils/phone');
  const modules: Record<string, string> = {
    ...JSON.parse(readFileSync(join(folder, 'modules.json'), 'utf8')),
    'react-native': 'reactNative.ts',
    ...overrides,
  };
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    logLevel: 'error',
    alias: Object.fromEntries(
      Object.entries(modules).map(([n, file]) => [n, resolve(folder, file)])
    ),
  });
}
