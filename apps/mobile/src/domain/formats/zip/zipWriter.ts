import { Zip, type ZipInputFile } from 'fflate';

import { type Bytes, joinBytes, slices } from '../../../support/bytes';
import { crc32 } from '../../../support/crc32';
import type { FileWriter } from '../../../support/files';
import type { Pause } from '../../../support/pacing';
import { MAX_PACKAGE_BYTES, packageTooLarge } from '../packageLimits';

export const ZIP_TYPE = 'application/zip';

const DEFLATE = 8;
const MAX_BLOCK_BYTES = 0xffff;
const FLUSH_BYTES = 1024 * 1024;

/**
 * Entries are in Deflate's uncompressed blocks (RFC 1951, 3.2.4), because Java's reader refuses a
 * streamed entry that is stored, and real compression is slow on a phone. fflate's `ZipDeflate`
 * writes the same blocks, but copies every byte three times on the way.
 */
const blockHeader = (size: number, isLast: boolean): Bytes =>
  Uint8Array.of(Number(isLast), size, size >> 8, ~size, ~size >> 8);

/**
 * fflate stamps entries in local time, which beside the UTC times in a package would give away the
 * user's time zone. This is noon, which no clock change skips, on the UTC day. ZIP has no year
 * before 1980, and fflate none after 2099.
 */
function entryTime(time: number): Date {
  const day = new Date(time);
  const year = Math.min(Math.max(day.getUTCFullYear(), 1980), 2099);
  return new Date(year, day.getUTCMonth(), day.getUTCDate(), 12);
}

/** Streams a ZIP to a file. It fills one megabyte while the one before is being written. */
export class ZipWriter {
  private pending: Uint8Array[] = [];
  private pendingBytes = 0;
  private writtenBytes = 0;
  private writing: Promise<void> = Promise.resolve();

  private readonly zip = new Zip((error, data) => {
    if (error) throw error;
    this.pending.push(data);
    this.pendingBytes += data.length;
  });

  private readonly mtime: Date;

  constructor(
    private readonly file: FileWriter,
    madeAt: number,
    private readonly pause: Pause
  ) {
    this.mtime = entryTime(madeAt);
  }

  /** Working out the CRC is the one thing that is done to each byte, so give it if it is known. */
  async add(filename: string, bytes: Bytes, knownCrc?: number | null): Promise<void> {
    const crc = knownCrc ?? (await crc32(bytes, this.pause));
    const { mtime } = this;
    const entry: ZipInputFile = { filename, size: bytes.length, crc, compression: DEFLATE, mtime };
    this.zip.add(entry);
    for (const block of slices(bytes, MAX_BLOCK_BYTES)) {
      entry.ondata?.(null, blockHeader(block.length, false), false);
      entry.ondata?.(null, block, false);
      if (this.pendingBytes >= FLUSH_BYTES) await this.flush();
    }
    entry.ondata?.(null, blockHeader(0, true), true);
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flush();
    await this.writing;
  }

  /** Closes the file, finished or not, once no write is under way. */
  async close(): Promise<void> {
    await Promise.allSettled([this.writing]);
    await this.file.close();
  }

  private async flush(): Promise<void> {
    const bytes = joinBytes(this.pending);
    this.pending = [];
    this.pendingBytes = 0;
    this.writtenBytes += bytes.length;
    if (this.writtenBytes > MAX_PACKAGE_BYTES) throw packageTooLarge('2 GB');
    await this.writing;
    this.writing = this.file.write(bytes);
    // A failure is thrown where `writing` is next awaited.
    this.writing.catch(() => undefined);
    await this.pause();
  }
}
