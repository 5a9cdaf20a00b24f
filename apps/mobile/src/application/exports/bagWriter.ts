import { sha256 } from '../../device/hashing';
import {
  BAG_INFO,
  CAPTURED_LIST,
  DECLARATION,
  DECLARATION_FILE,
  type HashedFile,
  MANIFEST,
  type PackageFacts,
  TAG_MANIFEST,
  writeBagInfo,
  writeHashList,
} from '../../domain/formats/bag';
import { ZipWriter } from '../../domain/formats/zip/zipWriter';
import { type Bytes, utf8 } from '../../support/bytes';
import type { FileWriter } from '../../support/files';
import type { Pause } from '../../support/pacing';

/** Bytes, with the checksums of them that are known already. */
export type Packable = Readonly<{ bytes: Bytes; sha256?: string; crc32?: number | null }>;

/** Packs a bag's payload as it comes, then the tag files that describe it. */
export class BagWriter {
  private readonly payload: HashedFile[] = [];
  private readonly recorded: HashedFile[] = [];
  private payloadBytes = 0;

  constructor(
    private readonly zip: ZipWriter,
    private readonly facts: PackageFacts
  ) {}

  async add(path: string, file: Packable): Promise<void> {
    this.payload.push(await this.pack(path, file));
    this.payloadBytes += file.bytes.length;
  }

  /** Adds a page or a receipt, if it is not missing, and lists the hash that it had at capture. */
  async addCaptured(path: string, file: Packable | null, atCapture: string): Promise<void> {
    this.recorded.push({ path, sha256: atCapture });
    if (file) await this.add(path, file);
  }

  async finish(): Promise<void> {
    const size = { byteCount: this.payloadBytes, fileCount: this.payload.length };
    const packText = (path: string, text: string): Promise<HashedFile> =>
      this.pack(path, { bytes: utf8(text) });
    const tagFiles = [
      await packText(DECLARATION_FILE, DECLARATION),
      await packText(BAG_INFO, writeBagInfo(this.facts, size)),
      await packText(MANIFEST, writeHashList(this.payload)),
      await packText(CAPTURED_LIST, writeHashList(this.recorded)),
    ];
    await packText(TAG_MANIFEST, writeHashList(tagFiles));
    await this.zip.finish();
  }

  private async pack(path: string, file: Packable): Promise<HashedFile> {
    await this.zip.add(`${this.facts.name}/${path}`, file.bytes, file.crc32);
    return { path, sha256: file.sha256 ?? (await sha256(file.bytes)) };
  }
}

/** Streams a bag to a file, which it closes whether or not `fill` succeeds. */
export async function writeBag<Result>(
  file: FileWriter,
  facts: PackageFacts,
  pause: Pause,
  fill: (bag: BagWriter) => Promise<Result>
): Promise<Result> {
  const zip = new ZipWriter(file, facts.madeAt, pause);
  try {
    const bag = new BagWriter(zip, facts);
    const result = await fill(bag);
    await bag.finish();
    return result;
  } finally {
    await zip.close();
  }
}
