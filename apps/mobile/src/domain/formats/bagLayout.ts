import {
  BACKUP_LABEL,
  BAG_INFO,
  type BagKind,
  CAPTURE_FILES,
  CAPTURED_LIST,
  DECLARATION_FILE,
  MANIFEST,
  REFERENCES,
  REPORT,
  TAG_MANIFEST,
} from './bag';
import { MAX_PACKAGE_BYTES } from './packageLimits';
import type { ZipFile } from './zip/zipReader';
import { MB } from '../../support/bytes';
import { shortSize } from '../../support/display';
import { clip } from '../extraction/strings';
import { MAX_PAGE_BYTES } from '../http/body';

/** Finds one of the app's bags among the files of a ZIP, and says what each file is for. */

/** `path` is inside the bag. It is only ever compared and shown, and never used as a path. */
export type BagFile = ZipFile & Readonly<{ path: string }>;

export type BagLayout = Readonly<{
  kind: BagKind;
  files: ReadonlyMap<string, BagFile>;
  /** Of all its files, unpacked. */
  byteCount: number;
  /** The names of files that lie outside the bag's folder. */
  outside: readonly string[];
}>;

export type Role = 'page' | 'record' | keyof typeof CAPTURE_FILES;

/** What macOS and Windows leave in a folder that someone has opened or zipped. */
const LITTER = /(^|\/)(__MACOSX\/|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

export const TAG_FILES = [DECLARATION_FILE, BAG_INFO, MANIFEST, CAPTURED_LIST];

/** What a bag holds beside its tag files and its captures. */
export const OWN_FILES: Readonly<Record<BagKind, readonly string[]>> = {
  backup: [BACKUP_LABEL],
  package: [REPORT, REFERENCES],
};

const ROLES: Readonly<Record<BagKind, readonly Role[]>> = {
  backup: ['page', 'receipt', 'details', 'keptText'],
  package: ['page', 'receipt', 'record', 'text'],
};

const FIXED_NAMES = new Map(
  Object.entries(CAPTURE_FILES).map(([role, name]) => [name as string, role as Role])
);
const CAPTURE_FILE = /^(data\/\d+)\/([^/]+)$/;
const DATED_NAME = /-\d{8}-\d{6}\.(?:(provenance\.json)|[a-z0-9]+)$/;

const MAX_JSON_BYTES = 8 * MB;
const MAX_TEXT_BYTES = 64 * MB;

/** A capture's folder and the file's role in it. Null for a file that has none. */
export function placeOf(path: string, kind: BagKind): readonly [folder: string, Role] | null {
  const [, folder, name = ''] = CAPTURE_FILE.exec(path) ?? [];
  const dated = FIXED_NAMES.has(name) ? null : DATED_NAME.exec(name);
  const role = dated ? (dated[1] ? 'record' : 'page') : FIXED_NAMES.get(name);
  return folder && role && ROLES[kind].includes(role) ? [folder, role] : null;
}

/** A bag that holds a larger file is refused. */
export function sizeLimit(path: string, kind: BagKind): number {
  const role = placeOf(path, kind)?.[1];
  if (role === 'receipt' || role === 'details' || role === 'record') return MAX_JSON_BYTES;
  const isText = role === 'text' || role === 'keptText' || path === REPORT;
  return isText ? MAX_TEXT_BYTES : MAX_PAGE_BYTES;
}

function refuseOversized(files: readonly BagFile[], kind: BagKind, total: number): void {
  for (const { path, size } of files) {
    if (size <= MAX_JSON_BYTES || size <= sizeLimit(path, kind)) continue;
    const limit = shortSize(sizeLimit(path, kind)).replace('.0', '');
    throw new Error(`“${clip(path, 100)}” is too large: it unpacks past the limit of ${limit}.`);
  }
  if (total > MAX_PACKAGE_BYTES) {
    throw new Error('This ZIP file is too large: it unpacks past the limit of 2 GB.');
  }
}

const folderOf = (name: string): string => name.slice(0, name.lastIndexOf('/') + 1);

/** The folder with the most tag files, so that a bag that has lost one is still found. */
function findRoot(files: readonly ZipFile[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { name } of files) {
    const folder = folderOf(name);
    const base = name.slice(folder.length);
    if (base !== TAG_MANIFEST && !TAG_FILES.includes(base)) continue;
    counts.set(folder, (counts.get(folder) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
}

const countWithRole = (files: readonly BagFile[], kind: BagKind, role: Role): number =>
  files.filter(({ path }) => placeOf(path, kind)?.[1] === role).length;

/** By the most of its files, so that one that was added or lost does not change how all are read. */
function kindOf(files: readonly BagFile[]): BagKind {
  const signsOf = (kind: BagKind, role: Role): number =>
    countWithRole(files, kind, role) +
    files.filter(({ path }) => OWN_FILES[kind].includes(path)).length;
  return signsOf('backup', 'details') > signsOf('package', 'record') ? 'backup' : 'package';
}

/** Throws if the ZIP holds none of the app's bags, or one that is too large. */
export function findBag(zipFiles: readonly ZipFile[]): BagLayout {
  const wanted = zipFiles.filter(({ name }) => !LITTER.test(name));
  const root = findRoot(wanted);
  if (root === undefined) {
    throw new Error('This ZIP file is not a backup or an evidence package from Page Archive.');
  }
  const inside = wanted
    .filter(({ name }) => name.startsWith(root))
    .map((file) => ({ ...file, path: file.name.slice(root.length) }));
  const files = new Map(inside.map((file) => [file.path, file]));
  if (
    !files.has(CAPTURED_LIST) &&
    !files.has(BACKUP_LABEL) &&
    countWithRole(inside, 'backup', 'receipt') === 0
  ) {
    throw new Error(
      'This is a BagIt bag from another program, not a backup or an evidence package from Page Archive.'
    );
  }
  const kind = kindOf(inside);
  const byteCount = inside.reduce((sum, { size }) => sum + size, 0);
  refuseOversized(inside, kind, byteCount);
  const outside = wanted.map(({ name }) => name).filter((name) => !name.startsWith(root));
  return { kind, files, byteCount, outside };
}
