import { Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '../../device/types';
import { MAX_PACKAGE_BYTES, packageTooLarge } from '../../domain/formats/packageLimits';
import { type Bytes, joinBytes, slices } from '../../support/bytes';
import type { Pause } from '../../support/pacing';

const MAX_BLOCK_BYTES = 0xffff;
const FLUSH_BYTES = 1024 * 1024;

/**
 * An entry in Deflate at level 0, because Java's reader refuses a streamed entry that is stored,
 * and real compression is slow on a phone. Each push is one block (RFC 1951, 3.2.4). fflate's
 * `ZipDeflate` writes the same blocks, but copies every byte three times on the way.
 */
class UncompressedEntry extends ZipPassThrough {
  override compression = 8;

  protected override process(block: Bytes, final: boolean): void {
    const size = block.length;
    this.ondata(null, Uint8Array.of(Number(final), size, size >> 8, ~size, ~size >> 8), false);
    this.ondata(null, block, final);
  }
}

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

  constructor(
    private readonly file: FileWriter,
    private readonly madeAt: number,
    private readonly pause: Pause
  ) {}

  async add(path: string, bytes: Bytes): Promise<void> {
    const entry = new UncompressedEntry(path);
    entry.mtime = entryTime(this.madeAt);
    this.zip.add(entry);
    for (const slice of slices(bytes, MAX_BLOCK_BYTES)) {
      entry.push(slice);
      if (this.pendingBytes >= FLUSH_BYTES) await this.flush();
      await this.pause();
    }
    entry.push(new Uint8Array(0), true);
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flush();
    await this.writing;
    await this.pause();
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
  }
}
