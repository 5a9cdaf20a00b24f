import { files } from '../../device/files';
import { shortSize } from '../../support/display';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';

const DISK_FULL = /ENOSPC|EDQUOT|no space left|disk is full|enough space|out of space/i;

/** Phones have no error code for a full disk, so a failed write with this little left is one. */
const NEARLY_FULL_BYTES = 2 * 1024 * 1024;

export class NotEnoughStorage extends Error {}

export async function isFullDisk(error: unknown): Promise<boolean> {
  if (error instanceof Cancelled) return false;
  if (error instanceof NotEnoughStorage || DISK_FULL.test(messageOf(error))) return true;
  return (await files.freeBytes()) < NEARLY_FULL_BYTES;
}

/** Runs a write. If the disk is full, the error is "Not enough storage to <purpose>." */
export async function explainingFullDisk<Result>(
  purpose: string,
  write: () => Promise<Result>
): Promise<Result> {
  try {
    return await write();
  } catch (cause) {
    if (!(await isFullDisk(cause))) throw cause;
    throw new NotEnoughStorage(`Not enough storage to ${purpose}.`, { cause });
  }
}

/** Refuses at once what plainly cannot fit. */
export async function requireSpace(bytes: number, purpose: string): Promise<void> {
  const free = await files.freeBytes();
  if (bytes <= free) return;
  throw new NotEnoughStorage(
    `Not enough storage to ${purpose}. It needs about ${shortSize(bytes)}, and ${shortSize(free)} is free.`
  );
}
