import type { ZipWriter } from './zipWriter';
import { sha256 } from '../../device/hashing';
import {
  CAPTURED_LIST,
  DECLARATION,
  type HashedFile,
  MANIFEST,
  type PackageFacts,
  TAG_MANIFEST,
  writeBagInfo,
  writeHashList,
} from '../../domain/formats/bag';
import { type Bytes, utf8 } from '../../support/bytes';

/** Packs a bag's payload as it comes, then the tag files that describe it. */
export class BagWriter {
  private readonly payload: HashedFile[] = [];
  private payloadBytes = 0;

  constructor(
    private readonly zip: ZipWriter,
    private readonly facts: PackageFacts
  ) {}

  async add(path: string, bytes: Bytes, knownSha256?: string): Promise<void> {
    this.payload.push(await this.pack(path, bytes, knownSha256));
    this.payloadBytes += bytes.length;
  }

  async finish(hashesAtCapture: readonly HashedFile[]): Promise<void> {
    const size = { byteCount: this.payloadBytes, fileCount: this.payload.length };
    const tagFiles = [
      await this.pack('bagit.txt', utf8(DECLARATION)),
      await this.pack('bag-info.txt', utf8(writeBagInfo(this.facts, size))),
      await this.pack(MANIFEST, utf8(writeHashList(this.payload))),
      await this.pack(CAPTURED_LIST, utf8(writeHashList(hashesAtCapture))),
    ];
    await this.pack(TAG_MANIFEST, utf8(writeHashList(tagFiles)));
    await this.zip.finish();
  }

  private async pack(path: string, bytes: Bytes, knownSha256?: string): Promise<HashedFile> {
    await this.zip.add(`${this.facts.name}/${path}`, bytes);
    return { path, sha256: knownSha256 ?? (await sha256(bytes)) };
  }
}
