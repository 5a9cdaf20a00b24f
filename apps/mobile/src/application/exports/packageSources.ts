import { files } from '../../device/files';
import { displayTitle } from '../../domain/capture/capture';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { plainText } from '../../domain/extraction/blocks';
import { batches } from '../../support/batches';
import { type Bytes, joinBytes, utf8 } from '../../support/bytes';
import { messageOf } from '../../support/errors';
import type { Archive } from '../archive';
import { eachRecord } from '../library/loadRecords';
import { withContent } from '../storage/deriveContent';
import { storedPath } from '../storage/pageFiles';

/** All that a package takes from storage for one capture. `page` is null where it is missing. */
export type PackageSource = Readonly<{ record: CaptureRecord; page: Bytes | null; text: Bytes }>;

const AHEAD_CAPTURES = 8;
const AHEAD_BYTES = 4 * 1024 * 1024;

async function wholeText(archive: Archive, id: string): Promise<Bytes> {
  const stored = await withContent(archive, id, ({ content }) => content.read(id));
  return joinBytes(
    Array.from(batches(plainText(stored?.blocks ?? []), 100), ([lines]) => utf8(lines.join('')))
  );
}

async function readSource(archive: Archive, record: CaptureRecord): Promise<PackageSource> {
  const { capture } = record;
  const [page, text] = await Promise.all([
    files.read(storedPath(capture)).catch((error: unknown) => {
      const title = displayTitle(capture);
      throw new Error(`The stored file of “${title}” could not be read: ${messageOf(error)}`);
    }),
    wholeText(archive, capture.id),
  ]);
  return { record, page, text };
}

/** Gives the captures in order. A few small ones are read ahead, so that packing seldom waits. */
export async function* eachSource(
  archive: Archive,
  ids: readonly string[]
): AsyncGenerator<PackageSource> {
  const ahead: Readonly<{ source: Promise<PackageSource>; byteCount: number }>[] = [];
  const isFull = (): boolean =>
    ahead.length >= AHEAD_CAPTURES ||
    ahead.reduce((sum, { byteCount }) => sum + byteCount, 0) >= AHEAD_BYTES;

  for await (const record of eachRecord(archive, ids)) {
    const source = readSource(archive, record);
    // A failure is thrown when its turn comes.
    source.catch(() => undefined);
    ahead.push({ source, byteCount: record.capture.byteCount });
    while (isFull()) for (const oldest of ahead.splice(0, 1)) yield oldest.source;
  }
  for (const { source } of ahead) yield source;
}
