import { pageFileName, recordFileName } from './fileNames';
import type { Named } from './receipt';
import { isoTime } from '../../support/display';
import type { Description } from '../capture/description';

/** The layout and tag files of an evidence package, which is a BagIt bag (RFC 8493). */

export const MANIFEST = 'manifest-sha256.txt';
export const TAG_MANIFEST = 'tagmanifest-sha256.txt';
export const CAPTURED_LIST = 'captured-sha256.txt';

export const DECLARATION = 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n';

export type PackageFacts = Readonly<{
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

export const exhibitFolder = ({ number }: Exhibit): string => `data/${number}`;

export function exhibitPaths(
  exhibit: Exhibit
): Readonly<Record<'page' | 'record' | 'receipt' | 'text', string>> {
  const { fileStem } = exhibit;
  const folder = exhibitFolder(exhibit);
  return {
    page: `${folder}/${pageFileName(fileStem)}`,
    record: `${folder}/${recordFileName(fileStem)}`,
    receipt: `${folder}/receipt.json`,
    text: `${folder}/text.txt`,
  };
}

/** `sha256sum -c` passes over a line with no hash, so a lost hash becomes one that must fail. */
const listable = (sha256: string): string =>
  /^[0-9a-f]{64}$/.test(sha256) ? sha256 : '0'.repeat(64);

export function hashesAtCapture(exhibit: Exhibit): HashedFile[] {
  const { page, receipt } = exhibitPaths(exhibit);
  return [
    { path: page, sha256: listable(exhibit.capture.sha256) },
    { path: receipt, sha256: listable(exhibit.receipt.fingerprint) },
  ];
}

/** In the form that both BagIt and `sha256sum -c` read. */
export const writeHashList = (files: readonly HashedFile[]): string =>
  files.map(({ path, sha256 }) => `${sha256}  ${path}\n`).join('');

export function writeBagInfo(
  { madeAt, app, collectedBy }: PackageFacts,
  payload: Readonly<{ byteCount: number; fileCount: number }>
): string {
  return [
    `Bagging-Date: ${isoTime(madeAt).slice(0, 10)}\n`,
    `Bag-Software-Agent: ${app.name} ${app.version}\n`,
    collectedBy && `Contact-Name: ${collectedBy}\n`,
    'External-Description: Captured web pages with their provenance. Start with data/report.html.\n',
    `Payload-Oxum: ${payload.byteCount}.${payload.fileCount}\n`,
  ].join('');
}
