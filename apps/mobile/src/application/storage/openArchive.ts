import type { Store } from '../../db/store';
import { createQueue, createRerunner } from '../../support/queue';
import type { Archive, ArchiveListener } from '../archive';
import { keepDatabases } from './databases';
import { markers } from './pageFiles';
import { reconcile, syncWithFiles } from './reconcile';
import { explainingFullDisk } from './storageSpace';
import { updateEarlierLibrary } from './update';
import { doUpkeep } from './upkeep';
import { clearExports } from '../exports/exportFolders';
import { keepingAwake } from '../keepAwake';

const ignore = (): void => undefined;

/** Opens the library, after updating or rebuilding it if need be. Call `catchUp` once it shows. */
export async function openArchive(listener: Partial<ArchiveListener> = {}): Promise<Archive> {
  const queue = createQueue();
  let isUpdating = true;
  let isOpen = false;
  let isReconciled = false;

  /** The first screen need not wait for the catalogue to be checked, but a change to it must. */
  async function reconcileOnce(): Promise<void> {
    if (!isReconciled) await reconcile(archive);
    isReconciled = true;
  }

  async function fill(store: Store, earlierFaults: readonly string[]): Promise<void> {
    const found = await keepingAwake(() => syncWithFiles(archive, store));
    const recovery = { ...found, faults: [...earlierFaults, ...found.faults] };
    const isNews = recovery.faults.length + (store.isNew ? found.loosePageCount : 0) > 0;
    if (isNews || (found.captureCount > 0 && !isUpdating)) archive.onRecovered(recovery);
    if (!isOpen) return;
    archive.onChange();
    void archive.catchUp();
  }

  const archive: Archive = {
    onChange: ignore,
    onRepairing: ignore,
    onRecovered: ignore,
    ...listener,
    withStore: keepDatabases(fill),
    // On a full disk reconciling can fail, and Delete must still run. The next job tries again.
    exclusively: (job) => queue(() => reconcileOnce().catch(ignore).then(job)),
    unread: new Set(),
    looseIds: new Set(),
    reading: new Map(),
    catchUp: createRerunner(() => doUpkeep(archive).catch(ignore)),
    exports: new Map(),
  };

  await updateEarlierLibrary(archive);
  isUpdating = false;
  await explainingFullDisk('open the archive', () => archive.withStore(async () => undefined));
  // Tidying can fail on a full disk, when the user most needs to get in. The next launch retries.
  await clearExports(archive).catch(ignore);
  // A Delete that was cut short must not show its captures again.
  if ((await markers.unfinishedIds()).length > 0) await archive.exclusively(async () => undefined);
  isOpen = true;
  return archive;
}
