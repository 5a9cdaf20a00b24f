import { DATABASES } from './databaseFiles';
import { RESERVE } from './reserve';
import { STATE } from './stateFiles';
import { files } from '../../device/files';
import { CAPTURES, RECORDS, SET_ASIDE } from '../../records/paths';
import type { AppPath } from '../../support/files';

const USES = {
  pages: [CAPTURES],
  records: [RECORDS],
  databases: [DATABASES],
  reserve: [RESERVE],
  other: [SET_ASIDE, STATE, 'cache/exports'],
} as const satisfies Record<string, readonly AppPath[]>;

export type SpaceUse = keyof typeof USES;

/** The bytes in the app's files, by what they are for. */
export async function measureSpace(): Promise<Record<SpaceUse, number>> {
  const used = { pages: 0, records: 0, databases: 0, reserve: 0, other: 0 };
  for (const use of Object.keys(USES) as SpaceUse[]) {
    for (const path of USES[use]) used[use] += await files.size(path);
  }
  return used;
}
