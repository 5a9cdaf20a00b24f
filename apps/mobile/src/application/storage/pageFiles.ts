import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { CaptureFailure } from '../../domain/http/failures';
import { Markers } from '../../records/markers';
import { RecordFiles } from '../../records/recordFiles';
import { type Bytes, utf8 } from '../../support/bytes';
import { type AppPath, writeFile } from '../../support/files';

export const records = new RecordFiles(files);
export const markers = new Markers(files);

/** Writes a file, then hashes it where it lies. */
export async function writeAndReadBack(
  path: AppPath,
  bytes: Bytes,
  expected?: string
): Promise<void> {
  await writeFile(files, path, bytes);
  const found = await files.digest(path);
  if (found !== (expected ?? (await sha256(bytes)))) throw new CaptureFailure('readBack');
}

export const writeText = (path: AppPath, text: string): Promise<void> =>
  writeAndReadBack(path, utf8(text));

export function unreadable(cause?: unknown): never {
  const advice = 'Restart the device and try again, or restore the capture from a backup.';
  throw new Error(`The stored file exists but could not be read. ${advice}`, { cause });
}
