import { type BackupStatus, loadBackupStatus } from '../../application/backups/backupStatus';
import { LIVE, useRead } from '../shared/reads';

export const useBackupStatus = (): BackupStatus | undefined =>
  useRead([LIVE, 'backup status'], loadBackupStatus).data;
