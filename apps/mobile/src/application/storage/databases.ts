import { Catalogue } from '../../db/catalogue/catalogue';
import { DamagedCatalogue } from '../../db/catalogue/damage';
import { type Connections, openStore, type Store } from '../../db/store';
import { connectToDatabase } from '../../device/database';
import { files } from '../../device/files';
import { isDamage, type SqlConnection } from '../../support/sql';
import type { Archive } from '../archive';
import { CATALOGUE, CONTENT, databasePath, removeDatabase } from './databaseFiles';
import { fileEntry } from './mirror';
import { markers, records } from './pageFiles';
import { drawingOnReserve } from './reserve';

type Opened = Readonly<{ store: Store; connections: Connections }>;

/** Each database may prove damaged once. Damage after that is not in the files. */
const MOST_REBUILDS = 2;

const EDITS_SET_ASIDE =
  'The latest edits may be only in the damaged catalogue, which is kept as a loose file.';
const EDITS_LOST = 'The latest edits may have been lost with the catalogue.';

/** Writes out the edits that only a damaged catalogue holds. False if there may be others. */
async function rescueEdits(db: SqlConnection): Promise<boolean> {
  if (!(await markers.hasUnmirrored())) return true;
  try {
    for (const entry of await new Catalogue(db).unmirrored(-1)) {
      await fileEntry(entry);
      if (!(await records.readDetails(entry.details.id, entry.revision))) return false;
    }
    return true;
  } catch {
    return false;
  }
}

async function close({ catalogue, content }: Connections): Promise<void> {
  await Promise.allSettled([catalogue.close(), content.close()]);
}

/** Closes both databases and does away with the damaged one. Gives what the user must be told. */
async function discard(connections: Connections, damage: unknown): Promise<string[]> {
  const inCatalogue = damage instanceof DamagedCatalogue;
  const mayHoldEdits = inCatalogue && !(await rescueEdits(connections.catalogue));
  await close(connections);
  if (mayHoldEdits && (await files.exists(databasePath(CATALOGUE)))) {
    await records.setAside(databasePath(CATALOGUE));
  }
  await removeDatabase(inCatalogue ? CATALOGUE : CONTENT);
  return mayHoldEdits ? [EDITS_SET_ASIDE] : [];
}

/**
 * Keeps both databases open, and replaces one that proves damaged. Nothing uses a new database
 * until `fill` has run on it.
 */
export function keepDatabases(
  fill: (store: Store, faults: readonly string[]) => Promise<void>
): Archive['withStore'] {
  let current: Promise<Opened> | null = null;

  async function open(faults: readonly string[], rebuilds: number): Promise<Opened> {
    const connections = {
      catalogue: await connectToDatabase(CATALOGUE),
      content: await connectToDatabase(CONTENT),
    };
    try {
      const store = await openStore(connections);
      if (rebuilds > 0) await fill(store, faults);
      else if (store.isNew) await fill(store, (await markers.hasUnmirrored()) ? [EDITS_LOST] : []);
      return { store, connections };
    } catch (error) {
      if (isDamage(error) && rebuilds < MOST_REBUILDS) {
        return open([...faults, ...(await discard(connections, error))], rebuilds + 1);
      }
      await close(connections);
      throw error;
    }
  }

  /** After a failure, the next call starts afresh. */
  function start(opening: () => Promise<Opened>): Promise<Opened> {
    current = drawingOnReserve(opening);
    current.catch(() => (current = null));
    return current;
  }

  return async (work) => {
    for (let rebuilds = 0; ; rebuilds++) {
      const opening = current ?? start(() => open([], 0));
      const { store, connections } = await opening;
      try {
        return await work(store);
      } catch (error) {
        // Another call may have met the damage first, and closed the databases under this one.
        if (current !== opening) continue;
        if (!isDamage(error) || rebuilds >= MOST_REBUILDS) throw error;
        const discarding = discard(connections, error);
        void start(async () => open(await discarding, 1));
      }
    }
  };
}
