import { type Hashed, hashed } from './hashed';
import { files } from '../../device/files';
import { readableTitle } from '../../domain/capture/capture';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { writeTextFile } from '../../domain/formats/textFile';
import { pagePath } from '../../records/paths';
import type { Bytes } from '../../support/bytes';
import { readAhead } from '../../support/readAhead';
import type { Archive } from '../archive';
import { eachRecord } from '../library/loadRecords';
import { withContent } from '../storage/deriveContent';

/** All that a package takes from storage for one capture. `page` is null where it is missing. */
export type PackageSource = Readonly<{ record: CaptureRecord; page: Hashed | null; text: Bytes }>;

async function readSource(archive: Archive, record: CaptureRecord): Promise<PackageSource> {
  const { capture } = record;
  const [page, blocks] = await Promise.all([
    files.read(pagePath(capture.id)).then(hashed, (cause: unknown) => {
      const title = readableTitle(capture);
      throw new Error(`The stored file of “${title}” exists but could not be read.`, { cause });
    }),
    withContent(archive, capture.id, ({ content }) => content.readBlocks(capture.id)),
  ]);
  return { record, page, text: writeTextFile(blocks) };
}

export function eachSource(
  archive: Archive,
  ids: readonly string[]
): AsyncGenerator<PackageSource> {
  return readAhead(
    eachRecord(archive, ids),
    ({ capture }) => capture.byteCount,
    (record) => readSource(archive, record)
  );
}
