/** Small JSON files that belong to no one capture, such as a list that is being captured. */
import { files } from '../../device/files';
import { fromUtf8, utf8 } from '../../support/bytes';
import { type AppPath, writeFile } from '../../support/files';
import { createQueue } from '../../support/queue';

export const STATE: AppPath = 'documents/state';

const inTurn = createQueue();

const folderOf = (name: string): AppPath => `${STATE}/${name}`;
const pathOf = (name: string, revision: number): AppPath => `${folderOf(name)}/${revision}.json`;

async function newestFirst(name: string): Promise<number[]> {
  const revisions = (await files.list(folderOf(name))).map((file) => Number.parseInt(file, 10));
  return revisions.filter(Number.isInteger).sort((a, b) => b - a);
}

/** The last value that was written whole, or null. The caller checks its shape. */
export function readState(name: string): Promise<unknown> {
  return inTurn(async () => {
    for (const revision of await newestFirst(name)) {
      const bytes = await files.read(pathOf(name, revision));
      try {
        if (bytes) return JSON.parse(fromUtf8(bytes)) as unknown;
      } catch {
        // A write that was cut short leaves the revision before it.
      }
    }
    return null;
  });
}

/** A phone cannot replace a file atomically, so the old one goes only once the new one is whole. */
export function writeState(name: string, value: object): Promise<void> {
  return inTurn(async () => {
    const earlier = await newestFirst(name);
    await writeFile(files, pathOf(name, (earlier[0] ?? 0) + 1), utf8(JSON.stringify(value)));
    for (const revision of earlier) await files.remove(pathOf(name, revision));
  });
}

export const removeState = (name: string): Promise<void> =>
  inTurn(() => files.remove(folderOf(name)));
