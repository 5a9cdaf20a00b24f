import type { Named } from './receipt';
import { type Bytes, fromUtf8 } from '../../support/bytes';
import { isoTime } from '../../support/display';
import type { Description } from '../capture/description';

/** The layout and tag files of an evidence package or a backup. Each is a BagIt bag (RFC 8493). */

export type BagKind = 'backup' | 'package';

export const DECLARATION_FILE = 'bagit.txt';
export const BAG_INFO = 'bag-info.txt';
export const MANIFEST = 'manifest-sha256.txt';
export const TAG_MANIFEST = 'tagmanifest-sha256.txt';
export const CAPTURED_LIST = 'captured-sha256.txt';
export const REPORT = 'data/report.html';
export const REFERENCES = 'data/references.json';
export const BACKUP_LABEL = 'data/backup.json';

/** The files in a capture's folder that have one name for all captures. */
export const CAPTURE_FILES = {
  receipt: 'receipt.json',
  text: 'text.txt',
  details: 'details.json',
  keptText: 'text.json',
} as const;

export const DECLARATION = 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n';

export type PackageFacts = Readonly<{
  kind: BagKind;
  name: string;
  madeAt: number;
  app: Named;
  /** On one line. Empty where it is left out. */
  collectedBy: string;
}>;

/** A capture in a package. `number` is padded, and names its folder. */
export type Exhibit = Description & Readonly<{ number: string }>;

export type HashedFile = Readonly<{ path: string; sha256: string }>;

export const exhibitNumber = (index: number, total: number): string =>
  String(index + 1).padStart(Math.max(3, String(total).length), '0');

export const captureFolder = (number: string): string => `data/${number}`;

export function exhibitPaths({
  number,
  pageFile,
  recordName,
}: Exhibit): Readonly<Record<'page' | 'record' | 'receipt' | 'text', string>> {
  const folder = captureFolder(number);
  return {
    page: `${folder}/${pageFile.name}`,
    record: `${folder}/${recordName}`,
    receipt: `${folder}/${CAPTURE_FILES.receipt}`,
    text: `${folder}/${CAPTURE_FILES.text}`,
  };
}

/** `sha256sum -c` passes over a line with no hash, so a lost hash becomes one that must fail. */
const listable = (sha256: string): string =>
  /^[0-9a-f]{64}$/.test(sha256) ? sha256 : '0'.repeat(64);

/** In the form that both BagIt and `sha256sum -c` read. */
export const writeHashList = (files: readonly HashedFile[]): string =>
  files.map(({ path, sha256 }) => `${listable(sha256)}  ${path}\n`).join('');

const HASH_LINE = /^([0-9a-f]{64})[ \t]+\*?(.+)\r?$/;
const MAX_BAD_LINES = 1000;

/** The hash of each path. A list is unsound if it has any other line, or names a path twice. */
export function readHashList(
  bytes: Bytes
): Readonly<{ hashes: Map<string, string>; isSound: boolean }> {
  const text = fromUtf8(bytes);
  const hashes = new Map<string, string>();
  let lineCount = 0;
  for (let start = 0; start < text.length; lineCount++) {
    const end = text.indexOf('\n', start) + 1 || text.length + 1;
    const [, sha256, path] = HASH_LINE.exec(text.slice(start, end - 1)) ?? [];
    if (sha256 && path && !hashes.has(path)) hashes.set(path, sha256);
    // A list of nothing but faults would only take long to read.
    else if (lineCount - hashes.size > MAX_BAD_LINES) return { hashes, isSound: false };
    start = end;
  }
  return { hashes, isSound: hashes.size === lineCount };
}

const DESCRIPTIONS: Readonly<Record<BagKind, string>> = {
  package: 'Captured web pages with their provenance. Start with data/report.html.',
  backup: 'A backup of captured web pages, with notes and tags. Open it in Page Archive.',
};

export function writeBagInfo(
  { kind, madeAt, app, collectedBy }: PackageFacts,
  payload: Readonly<{ byteCount: number; fileCount: number }>
): string {
  return [
    `Bagging-Date: ${isoTime(madeAt).slice(0, 10)}\n`,
    `Bag-Software-Agent: ${app.name} ${app.version}\n`,
    collectedBy && `Contact-Name: ${collectedBy}\n`,
    `External-Description: ${DESCRIPTIONS[kind]}\n`,
    `Payload-Oxum: ${payload.byteCount}.${payload.fileCount}\n`,
  ].join('');
}
