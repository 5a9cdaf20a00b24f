import { type Bytes, fromUtf8 } from '../../../support/bytes';
import { groupDigits } from '../../../support/display';
import type { Pause } from '../../../support/pacing';
import type { RangeReader } from '../../../support/ranges';
import { clip } from '../../extraction/strings';

/** Reads the list of files at the end of a ZIP (PKWARE's APPNOTE, 4.3.12 to 4.3.16). */

export type ZipEntry = Readonly<{
  /** With forward slashes. A folder's ends in one. */
  name: string;
  isDeflated: boolean;
  size: number;
  packedSize: number;
  /** Where its local header begins. */
  start: number;
}>;

/** Room for a full backup that was zipped again with folder entries and macOS's side files. */
const MAX_ENTRIES = 100_000;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const MAX_NAME_BYTES = 1024;

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
const ENCRYPTED = 1;
const [STORED, DEFLATED] = [0, 8];

const LEAVES_ITS_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

export const damagedZip = (): Error =>
  new Error('This ZIP file is cut short or damaged. Get another copy of it.');

const tooManyEntries = (): Error =>
  new Error(
    `This ZIP file lists too many files. A backup or package has under ${groupDigits(MAX_ENTRIES)}.`
  );

export const viewOf = (bytes: Bytes): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export const nameOf = (bytes: Bytes): string =>
  fromUtf8(bytes).replaceAll('\\', '/').replace(/^\.\//, '');

export async function readExactly(file: RangeReader, at: number, length: number): Promise<Bytes> {
  if (at + length > file.size) throw damagedZip();
  const bytes = length > 0 ? await file.read(at, length) : new Uint8Array(0);
  if (bytes.length !== length) throw damagedZip();
  return bytes;
}

type Extent = Readonly<{ count: number; length: number; start: number }>;

async function findDirectory(file: RangeReader): Promise<Extent> {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR.length + END.length + MAX_COMMENT_BYTES);
  const tail = viewOf(await readExactly(file, file.size - tailLength, tailLength));
  let at = tailLength - END.length;
  while (at >= 0 && tail.getUint32(at, true) !== END.signature) at--;
  if (at < 0) {
    const head = file.size >= 4 && viewOf(await readExactly(file, 0, 4)).getUint32(0, true);
    if (head === LOCAL_HEADER.signature) throw damagedZip();
    throw new Error('This is not a ZIP file. Choose a backup or an evidence package.');
  }
  const locator = at - ZIP64_LOCATOR.length;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR.signature) {
    const [length, start] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
    return { count: tail.getUint16(at + 10, true), length, start };
  }
  const end = viewOf(await readExactly(file, uint64(tail, locator + 8), ZIP64_END.length));
  if (end.getUint32(0, true) !== ZIP64_END.signature) throw damagedZip();
  return { count: uint64(end, 32), length: uint64(end, 40), start: uint64(end, 48) };
}

/** Each of the three numbers that did not fit its field is in an extra field, in this order. */
function withZip64(entry: ZipEntry, extra: DataView): ZipEntry {
  let at = 0;
  while (at + 4 <= extra.byteLength && extra.getUint16(at, true) !== ZIP64_FIELD) {
    at += 4 + extra.getUint16(at + 2, true);
  }
  at += 4;
  const widened = { ...entry };
  for (const key of ['size', 'packedSize', 'start'] as const) {
    if (entry[key] !== SEE_ZIP64) continue;
    if (at + 8 > extra.byteLength) throw damagedZip();
    widened[key] = uint64(extra, at);
    at += 8;
  }
  return widened;
}

function refuseUnreadable(name: string, flags: number, method: number): void {
  if (flags & ENCRYPTED) {
    throw new Error('This ZIP file is password-protected. Unpack it, and zip it without one.');
  }
  if (method !== STORED && method !== DEFLATED) {
    throw new Error('This ZIP file uses an unusual compression method. Zip it again with Deflate.');
  }
  if (LEAVES_ITS_FOLDER.test(name)) {
    throw new Error(
      `This ZIP file is unsafe: the name “${clip(name, 100)}” leads outside its folder.`
    );
  }
}

/** Every entry, and the position at which their data must have ended. */
export async function readDirectory(
  file: RangeReader,
  pause: Pause
): Promise<Readonly<{ entries: ZipEntry[]; dataEnd: number }>> {
  const { count, length, start } = await findDirectory(file);
  if (count > MAX_ENTRIES || length > MAX_DIRECTORY_BYTES) throw tooManyEntries();
  const bytes = await readExactly(file, start, length);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];
  // The stated count is not relied on, since it wraps at 65,536 in some writers.
  for (let at = 0; at < length;) {
    const nameStart = at + DIRECTORY_HEADER.length;
    if (nameStart > length || view.getUint32(at, true) !== DIRECTORY_HEADER.signature) {
      throw damagedZip();
    }
    const nameEnd = nameStart + view.getUint16(at + 28, true);
    const extraEnd = nameEnd + view.getUint16(at + 30, true);
    if (extraEnd > length || nameEnd - nameStart > MAX_NAME_BYTES) throw damagedZip();
    const name = nameOf(bytes.subarray(nameStart, nameEnd));
    const method = view.getUint16(at + 10, true);
    refuseUnreadable(name, view.getUint16(at + 8, true), method);
    const entry = {
      name,
      isDeflated: method === DEFLATED,
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      start: view.getUint32(at + 42, true),
    };
    const isWide = Math.max(entry.size, entry.packedSize, entry.start) === SEE_ZIP64;
    entries.push(isWide ? withZip64(entry, viewOf(bytes.subarray(nameEnd, extraEnd))) : entry);
    if (entries.length > MAX_ENTRIES) throw tooManyEntries();
    if (entries.length % 1000 === 0) await pause();
    at = extraEnd + view.getUint16(at + 32, true);
  }
  return { entries, dataEnd: start };
}
