import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { deriveContent } from './deriveContent';
import { mirrorSome, MIRRORED_AT_ONCE } from './mirror';
import { keepReserve } from './reserve';
import { NotEnoughStorage } from './storageSpace';

/** Each change has the screen in view read again, so the background reports seldom. */
const REPORT_EVERY_MS = 1000;

async function mirrorAll(archive: Archive): Promise<void> {
  while (await archive.exclusively(() => mirrorSome(archive)));
}

/** A capture that cannot be read is passed over, and stays unread until it is opened. */
async function readUnread(archive: Archive): Promise<void> {
  const pause = createPause();
  let [count, reportedAt] = [0, performance.now()];
  // A set's iterator also gives what is added on the way.
  for (const id of archive.unread) {
    await deriveContent(archive, id).catch((error: unknown) => {
      if (error instanceof NotEnoughStorage) throw error;
    });
    if (++count % MIRRORED_AT_ONCE === 0) await mirrorAll(archive);
    if (performance.now() - reportedAt > REPORT_EVERY_MS) {
      archive.onChange();
      reportedAt = performance.now();
    }
    await pause();
  }
  if (count === 0) return;
  archive.onChange();
  await mirrorAll(archive);
}

/** The work that the user need not wait for. What fails is tried again the next time. */
export async function doUpkeep(archive: Archive): Promise<void> {
  await mirrorAll(archive);
  await archive.exclusively(keepReserve);
  await readUnread(archive);
}
