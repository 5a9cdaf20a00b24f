import {
  damagedZip,
  LOCAL_HEADER,
  nameOf,
  readDirectory,
  readExactly,
  viewOf,
  type ZipEntry,
} from './directory';
import { pastItsSize, unpack } from './unpack';
import type { Bytes } from '../../../support/bytes';
import type { Pause } from '../../../support/pacing';
import type { RangeReader } from '../../../support/ranges';
import { clip } from '../../extraction/strings';

/** A file in a ZIP. Its local header and its data lie between `start` and `end`. */
export type ZipFile = ZipEntry & Readonly<{ end: number }>;

/** Files that lie close together, and are fetched in one read. */
type Run<File> = { start: number; end: number; files: File[] };

const RUN_BYTES = 2 * 1024 * 1024;
const MAX_GAP_BYTES = 16 * 1024;

/** With the longest name and extra field. */
const MAX_HEADER_BYTES = LOCAL_HEADER.length + 2 * 0xffff;

/** The files of a ZIP, in the order in which they lie. Throws if it is unsound or unsafe. */
export async function listZip(zip: RangeReader, pause: Pause): Promise<ZipFile[]> {
  const { entries, dataEnd } = await readDirectory(zip, pause);
  const files = entries.filter(({ name }) => name !== '' && !name.endsWith('/'));
  const names = new Set<string>();
  for (const file of files) {
    const { name, size, packedSize } = file;
    // No way of packing makes a file this much larger, and it must not be read to find out.
    if (packedSize > size * 1.25 + 1024) throw pastItsSize(file);
    // On Windows and macOS, names that differ only in case are one file.
    const caseless = name.toLowerCase();
    if (names.has(caseless)) {
      throw new Error(`This ZIP file is unsafe: it holds the name “${clip(name, 100)}” twice.`);
    }
    names.add(caseless);
  }
  return files
    .sort((a, b) => a.start - b.start)
    .map((file, index) => {
      // Files that share their data are how a small ZIP is made to unpack without end.
      const room = (files[index + 1]?.start ?? dataEnd) - file.start;
      if (room < LOCAL_HEADER.length + file.packedSize) throw damagedZip();
      return { ...file, end: file.start + Math.min(room, MAX_HEADER_BYTES + file.packedSize) };
    });
}

function runsOf<File extends ZipFile>(files: readonly File[]): Run<File>[] {
  const runs: Run<File>[] = [];
  for (const file of files) {
    const run = runs[runs.length - 1];
    const follows = run && file.start >= run.end && file.start - run.end <= MAX_GAP_BYTES;
    if (follows && file.end - run.start <= RUN_BYTES) {
      run.files.push(file);
      run.end = file.end;
    } else runs.push({ start: file.start, end: file.end, files: [file] });
  }
  return runs;
}

/** Null if the local header is damaged, or gives another name, as some programs would then use. */
function packedData(file: ZipFile, bytes: Bytes): Bytes | null {
  const header = viewOf(bytes);
  const nameEnd = LOCAL_HEADER.length + header.getUint16(26, true);
  const start = nameEnd + header.getUint16(28, true);
  const isSound =
    header.getUint32(0, true) === LOCAL_HEADER.signature &&
    start + file.packedSize <= bytes.length &&
    nameOf(bytes.subarray(LOCAL_HEADER.length, nameEnd)) === file.name;
  return isSound ? bytes.subarray(start, start + file.packedSize) : null;
}

/**
 * Gives each file in turn with its bytes, or null where they are damaged. The caller has judged
 * their stated sizes, which are never exceeded. The next few are read while these are in use.
 */
export async function* unpackEach<File extends ZipFile>(
  zip: RangeReader,
  files: readonly File[],
  pause: Pause
): AsyncGenerator<readonly [File, Bytes | null]> {
  const runs = runsOf(files);
  function fetchRun({ start, end }: Run<File>): Promise<Bytes> {
    const reading = readExactly(zip, start, end - start);
    // A failure is thrown when its turn comes.
    reading.catch(() => undefined);
    return reading;
  }
  let ahead: Promise<Bytes> | undefined;
  for (const [index, run] of runs.entries()) {
    const bytes = await (ahead ?? fetchRun(run));
    const next = runs[index + 1];
    ahead = next && fetchRun(next);
    for (const file of run.files) {
      const packed = packedData(file, bytes.subarray(file.start - run.start, file.end - run.start));
      yield [file, packed && (await unpack(file, packed, pause))];
    }
    await pause();
  }
}
