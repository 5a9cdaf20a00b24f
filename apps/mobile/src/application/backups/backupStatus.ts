import * as v from 'valibot';

import type { BackupLabel } from '../../domain/formats/backup';
import { JSON_VALUES } from '../../domain/formats/json';
import type { Archive } from '../archive';
import { readState, writeState } from '../storage/stateFiles';

export type BackupStatus = Readonly<{
  lastBackupAt: number | null;
  /** How many captures are new or edited since then. */
  changedCount: number;
  /** Losing the phone now would cost real work, and the user has not put the reminder off. */
  isDue: boolean;
}>;

const DAY_MS = 24 * 60 * 60_000;
const DUE_AFTER_CAPTURES = 50;
const DUE_AFTER_MS = 14 * DAY_MS;
const POSTPONE_MS = 30 * DAY_MS;

const [LAST_BACKUP, POSTPONED] = ['last-backup', 'backup-postponed'];
const MOMENT = v.object({ at: JSON_VALUES.milliseconds });

async function readMoment(name: string): Promise<number | null> {
  const state = await readState(name);
  return v.is(MOMENT, state) ? state.at : null;
}

async function writeMoment(archive: Archive, name: string, at: number): Promise<void> {
  await writeState(name, { at });
  archive.onChange();
}

/** `at` is when the backup was begun, so that an edit made during it counts as later. */
export const recordBackup = (archive: Archive, at: number): Promise<void> =>
  writeMoment(archive, LAST_BACKUP, at);

/**
 * A backup that fills an empty library becomes its last backup. `needsBackup` says that the library
 * has another last backup, which does not hold what this file adds.
 */
export async function beginRestore(
  archive: Archive,
  label: BackupLabel | null
): Promise<Readonly<{ needsBackup: boolean }>> {
  const madeAt = label && Date.parse(label.madeAt);
  const { captureCount } = await archive.withStore(({ catalogue }) => catalogue.totals());
  if (madeAt !== null && captureCount === 0) {
    await recordBackup(archive, Math.min(madeAt, Date.now()));
    return { needsBackup: false };
  }
  const lastBackupAt = await readMoment(LAST_BACKUP);
  return { needsBackup: lastBackupAt !== null && lastBackupAt !== madeAt };
}

export const postponeReminder = (archive: Archive): Promise<void> =>
  writeMoment(archive, POSTPONED, Date.now());

export async function loadBackupStatus(archive: Archive): Promise<BackupStatus> {
  const [lastBackupAt, postponedAt] = await Promise.all([
    readMoment(LAST_BACKUP),
    readMoment(POSTPONED),
  ]);
  const { count, earliest } = await archive.withStore(({ catalogue }) =>
    catalogue.changedSince(lastBackupAt ?? -1)
  );
  const now = Date.now();
  const isAtRisk = count >= DUE_AFTER_CAPTURES || now - (earliest ?? now) >= DUE_AFTER_MS;
  const isPostponed = postponedAt !== null && now - postponedAt < POSTPONE_MS;
  return { lastBackupAt, changedCount: count, isDue: isAtRisk && !isPostponed };
}
