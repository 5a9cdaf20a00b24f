import type { Store } from '../../db/store';
import { files } from '../../device/files';
import { isFaulty } from '../../domain/capture/capture';
import { CONTENT_VERSION } from '../../domain/capture/readPage';
import { STAGING } from '../../records/paths';
import { type Found, scanFolders } from '../../records/scan';
import type { Archive, Recovery } from '../archive';
import { erase } from './erase';
import { markers } from './pageFiles';
import { syncCatalogue } from './syncCatalogue';

/** Notes which captures' text is absent or outdated, and removes text that has no capture. */
async function syncContent(
  { unread, reading }: Archive,
  { catalogue, content }: Store,
  scan: ReadonlyMap<string, Found>
): Promise<void> {
  const versions = new Map(content.versions());
  for (const { id, integrity } of await catalogue.standings()) {
    const hasKeptText = scan.get(id)?.hasKeptText ?? false;
    if (versions.get(id) !== CONTENT_VERSION || hasKeptText !== isFaulty(integrity)) unread.add(id);
    versions.delete(id);
  }
  const orphans = [...versions.keys()].filter((id) => !reading.has(id));
  if (orphans.length > 0) await content.remove(orphans);
}

/** Fills both databases from the files, or mends where they differ, and says what it found. */
export async function syncWithFiles(archive: Archive, store: Store): Promise<Recovery> {
  try {
    const scan = await scanFolders(files);
    for (const { id, hasReceipt } of scan.values()) if (!hasReceipt) archive.looseIds.add(id);
    const recovery = await syncCatalogue(store, scan, archive);
    await syncContent(archive, store, scan);
    return recovery;
  } finally {
    archive.onRepairing(null);
  }
}

/**
 * The files and the two databases do not commit together, so a kill or damage can leave them apart.
 * This brings them together again. Its caller holds `exclusively`.
 */
export async function reconcile(archive: Archive): Promise<void> {
  await files.remove(STAGING);
  const unfinished = await markers.unfinishedIds();
  if (unfinished.length > 0) await erase(archive, unfinished);
  const recovery = await archive.withStore(async (store) => {
    await store.catalogue.check();
    return syncWithFiles(archive, store);
  });
  const hasNews = recovery.captureCount + recovery.faults.length > 0;
  if (hasNews) archive.onRecovered(recovery);
  if (hasNews || archive.unread.size > 0) archive.onChange();
}
