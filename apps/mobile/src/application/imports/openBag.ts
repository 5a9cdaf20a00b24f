import { sha256 } from '../../device/hashing';
import { type BackupLabel, readBackupLabel } from '../../domain/formats/backup';
import {
  BACKUP_LABEL,
  CAPTURED_LIST,
  DECLARATION_FILE,
  MANIFEST,
  readHashList,
  TAG_MANIFEST,
} from '../../domain/formats/bag';
import { type BagFile, type BagLayout, findBag, TAG_FILES } from '../../domain/formats/bagLayout';
import { refuseLaterFormat } from '../../domain/formats/laterFormat';
import { listZip, unpackEach } from '../../domain/formats/zip/zipReader';
import { Faults } from '../../domain/imports/faults';
import type { Bytes } from '../../support/bytes';
import type { Pause } from '../../support/pacing';
import type { RangeReader } from '../../support/ranges';

type Hashes = ReadonlyMap<string, string>;

/** A file as it was found. `isAsPacked` is false unless its manifest vouches for it. */
export type FoundFile = Readonly<{
  path: string;
  bytes: Bytes;
  sha256: string;
  isAsPacked: boolean;
}>;

/** A bag whose lists have been read and compared with its files' names. `faults` grows on reading. */
export type Bag = BagLayout &
  Readonly<{
    /** The hashes of pages and receipts that were recorded at capture. */
    recorded: Hashes;
    label: BackupLabel | null;
    faults: Faults;
    /** Reads and hashes those of the files that are there and can be unpacked, in the order given. */
    read(paths: readonly string[]): AsyncGenerator<FoundFile>;
  }>;

const isPayload = (path: string): boolean => path.startsWith('data/');
const listFor = (path: string): string => (isPayload(path) ? MANIFEST : TAG_MANIFEST);

/** A list that is lost is one fault, and not one for each file that it would have named. */
function compareNames(
  { files, outside }: BagLayout,
  lists: ReadonlyMap<string, Hashes>,
  faults: Faults
): void {
  for (const name of [MANIFEST, TAG_MANIFEST]) {
    for (const path of lists.get(name)?.keys() ?? []) {
      if (!files.has(path)) faults.add(path, `is listed in ${name}, but is missing`);
    }
  }
  for (const path of files.keys()) {
    if (path !== TAG_MANIFEST && lists.get(listFor(path))?.has(path) === false) {
      faults.add(path, `was added: ${listFor(path)} does not list it`);
    }
  }
  for (const name of outside) faults.add(name, 'was added: it lies outside the bag');
}

/** Throws if the ZIP is unsafe, or holds no bag that this version can read. */
export async function openBag(zip: RangeReader, pause: Pause): Promise<Bag> {
  const layout = findBag(await listZip(zip, pause));
  const faults = new Faults();
  const lists = new Map<string, Hashes>();

  async function* read(paths: readonly string[]): AsyncGenerator<FoundFile> {
    const files = paths.flatMap((path): BagFile | [] => layout.files.get(path) ?? []);
    for await (const [{ path }, bytes] of unpackEach(zip, files, pause)) {
      if (!bytes) {
        faults.add(path, 'is damaged, and cannot be unpacked');
        continue;
      }
      const [found, listed] = [await sha256(bytes), lists.get(listFor(path))?.get(path)];
      if (listed !== undefined && found !== listed) {
        faults.add(path, `was changed: it does not match ${listFor(path)}`);
      }
      yield { path, bytes, sha256: found, isAsPacked: found === listed };
    }
  }

  // Each list comes before the files that it vouches for.
  const tagFiles = [TAG_MANIFEST, ...TAG_FILES];
  let label: BackupLabel | null = null;
  for await (const { path, bytes, isAsPacked } of read([...tagFiles, BACKUP_LABEL])) {
    if (path === TAG_MANIFEST || path === MANIFEST || path === CAPTURED_LIST) {
      const { hashes, isSound } = readHashList(bytes);
      const isWhole = path !== TAG_MANIFEST || TAG_FILES.every((name) => hashes.has(name));
      if (isWhole) lists.set(path, hashes);
      if (!isSound || !isWhole) faults.add(path, 'was changed: it is not a sound list of hashes');
    }
    if (isAsPacked && (path === DECLARATION_FILE || path === BACKUP_LABEL))
      refuseLaterFormat(bytes);
    if (path === BACKUP_LABEL && layout.kind === 'backup') {
      label = readBackupLabel(bytes);
      if (!label) faults.add(path, 'is not in the form that the app writes');
    }
  }
  for (const path of tagFiles) if (!layout.files.has(path)) faults.add(path, 'is missing');
  compareNames(layout, lists, faults);
  return { ...layout, recorded: lists.get(CAPTURED_LIST) ?? new Map(), label, faults, read };
}

/** Reads files only to compare them with their manifest. */
export async function hashFiles(
  bag: Bag,
  paths: readonly string[],
  onFile?: (file: FoundFile) => void
): Promise<void> {
  for await (const file of bag.read(paths)) onFile?.(file);
}
