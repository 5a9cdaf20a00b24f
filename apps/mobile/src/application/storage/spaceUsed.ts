import { DATABASES } from './databaseFiles';
import { RESERVE } from './reserve';
import { STATE } from './stateFiles';
import { files } from '../../device/files';
import { CAPTURES, RECORDS, SET_ASIDE } from '../../records/paths';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { EXPORTS } from '../exports/exportFolders';
import { WAITING } from '../lists/waitingPages';

const USES = {
  pages: [CAPTURES],
  records: [RECORDS],
  databases: [DATABASES],
  reserve: [RESERVE],
  other: [SET_ASIDE, STATE, WAITING, EXPORTS],
} as const satisfies Record<string, readonly AppPath[]>;

export type SpaceUse = keyof typeof USES;

/** A receipt and a details file are small, but each takes a whole block of the disk. */
const LEAST_RECORD_BYTES = 2 * 4096;

/** The bytes that the app's files take, by what they are for. */
export async function measureSpace(archive: Archive): Promise<Record<SpaceUse, number>> {
  const used = { pages: 0, records: 0, databases: 0, reserve: 0, other: 0 };
  for (const use of Object.keys(USES) as SpaceUse[]) {
    for (const path of USES[use]) used[use] += await files.size(path);
  }
  const { captureCount } = await archive.withStore(({ catalogue }) => catalogue.totals());
  return { ...used, records: Math.max(used.records, captureCount * LEAST_RECORD_BYTES) };
}
