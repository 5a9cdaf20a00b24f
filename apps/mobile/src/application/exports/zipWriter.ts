import { Zip, ZipDeflate } from 'fflate';

import type { FileWriter } from '../../device/types';
import { type Bytes, joinBytes, slices } from '../../domain/bytes';
import { MAX_PACKAGE_BYTES, packageTooLarge } from '../../domain/evidence/limits';
import type { Pause } from '../../domain/pacing';

const SLICE_BYTES = 64 * 1024;
const FLUSH_BYTES = 1024 * 1024;

/** Streams a ZIP to a file, holding about a megabyte of it at a time. */
export class ZipWriter {
  private pending: Uint8Array[] = [];
  private pendingBytes = 0;
  private writtenBytes = 0;

  private readonly zip = new Zip((error, data) => {
    if (error) throw error;
    this.pending.push(data);
    this.pendingBytes += data.length;
  });

  constructor(
    private readonly file: FileWriter,
    private readonly pause: Pause
  ) {}

  async add(path: string, bytes: Bytes): Promise<void> {
    // Java's reader refuses a streamed entry that is stored, and real compression is slow on a phone.
    const entry = new ZipDeflate(path, { level: 0 });
    this.zip.add(entry);
    for (const slice of slices(bytes, SLICE_BYTES)) {
      entry.push(slice);
      if (this.pendingBytes >= FLUSH_BYTES) await this.flush();
      await this.pause();
    }
    entry.push(new Uint8Array(0), true);
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flush();
  }

  private async flush(): Promise<void> {
    const bytes = joinBytes(this.pending);
    this.pending = [];
    this.pendingBytes = 0;
    this.writtenBytes += bytes.length;
    if (this.writtenBytes > MAX_PACKAGE_BYTES) throw packageTooLarge('2 GB');
    await this.file.write(bytes);
  }
}
