import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import type { AppPath } from '../../device/types';
import type { Capture } from '../../domain/capture/capture';
import { CaptureFailure } from '../../domain/http/failures';
import { type Bytes, slices, utf8 } from '../../support/bytes';
import { messageOf } from '../../support/errors';

export const CAPTURES: AppPath = 'documents/captures';
export const INCOMING: AppPath = 'documents/incoming';

export const filePathFor = (id: string): string => `captures/${id}.html`;
export const incomingPath = (id: string): AppPath => `${INCOMING}/${id}.html`;
export const storedPath = ({ filePath }: Pick<Capture, 'filePath'>): AppPath =>
  `documents/${filePath}`;

const WRITE_BYTES = 1024 * 1024;

async function writeFile(path: AppPath, bytes: Bytes): Promise<void> {
  const writer = await files.create(path);
  try {
    for (const slice of slices(bytes, WRITE_BYTES)) await writer.write(slice);
  } finally {
    await writer.close();
  }
}

/** Writes a file, then hashes it where it lies. */
export async function writeAndReadBack(
  path: AppPath,
  bytes: Bytes,
  expected: string
): Promise<void> {
  await writeFile(path, bytes);
  if ((await files.digest(path)) !== expected) throw new CaptureFailure('readBack');
}

export async function writeText(path: AppPath, text: string): Promise<void> {
  const bytes = utf8(text);
  await writeAndReadBack(path, bytes, await sha256(bytes));
}

export function unreadable(error: unknown): never {
  throw new Error(`The stored file exists but could not be read: ${messageOf(error)}`);
}
