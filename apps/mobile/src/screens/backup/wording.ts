import type { BackupStatus } from '../../application/backups/backupStatus';
import { countOf, localTime } from '../../support/display';

export const capturesAre = (count: number): string =>
  `${countOf(count, 'capture')} ${count === 1 ? 'is' : 'are'}`;

export function describeStatus({ lastBackupAt, changedCount }: BackupStatus): string {
  if (lastBackupAt === null) {
    return 'No backup yet. A backup is a file that brings your archive back if this device is lost.';
  }
  const since = changedCount > 0 ? capturesAre(changedCount) : 'Nothing is';
  return `Last backup: ${localTime(lastBackupAt)}. ${since} new or edited since.`;
}
