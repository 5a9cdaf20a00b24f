import type { Bag, FoundFile } from './openBag';
import { BACKUP_LABEL, TAG_MANIFEST } from '../../domain/formats/bag';
import { OWN_FILES, placeOf, type Role, TAG_FILES } from '../../domain/formats/bagLayout';

/** A capture's folder in a bag, with the path of each file that it has or should have. */
export type CaptureFolder = Readonly<{ folder: string; paths: Partial<Record<Role, string>> }>;

export type FoundFolder = CaptureFolder & Readonly<{ found: Partial<Record<Role, FoundFile>> }>;

/** Sorts a bag's files by capture. One that has no place is a fault, even if a manifest lists it. */
export function captureFolders({ kind, files, recorded, label, faults }: Bag): CaptureFolder[] {
  const others = new Set<string>([TAG_MANIFEST, ...TAG_FILES, ...OWN_FILES[kind]]);
  for (const path of OWN_FILES[kind]) if (!files.has(path)) faults.add(path, 'is missing');

  const folders = new Map<string, CaptureFolder>();
  // The recorded names come first, so that a file that was added cannot stand in for a page.
  for (const path of new Set([...recorded.keys(), ...files.keys()])) {
    if (others.has(path)) continue;
    const [folder = '', role] = placeOf(path, kind) ?? [];
    const known = folders.get(folder) ?? { folder, paths: {} };
    if (role && !known.paths[role]) {
      known.paths[role] = path;
      folders.set(folder, known);
    } else faults.add(path, `was added: a ${kind} has no such file`);
  }
  if (label && label.captureCount !== folders.size) {
    faults.add(
      BACKUP_LABEL,
      `counts ${label.captureCount} captures, but there are ${folders.size}`
    );
  }
  return [...folders.values()];
}

/** Reads the folders one after another, each in the order in which its files lie in the ZIP. */
export async function* readFolders(
  bag: Bag,
  folders: readonly CaptureFolder[]
): AsyncGenerator<FoundFolder> {
  const startOf = (path: string): number => bag.files.get(path)?.start ?? 0;
  const inOrder = folders.map(({ paths }) =>
    (Object.entries(paths) as [Role, string][]).sort(([, a], [, b]) => startOf(a) - startOf(b))
  );
  const files = bag.read(inOrder.flat().map(([, path]) => path));
  let next = await files.next();
  for (const [index, folder] of folders.entries()) {
    const found: FoundFolder['found'] = {};
    for (const [role, path] of inOrder[index] ?? []) {
      if (next.done || next.value.path !== path) continue;
      found[role] = next.value;
      next = await files.next();
    }
    yield { ...folder, found };
  }
}
