import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBackupStatus } from './useBackupStatus';
import { capturesAre } from './wording';
import { postponeReminder } from '../../application/backups/backupStatus';
import { Banner } from '../../components/Banner';
import type { StackNavigation } from '../../navigation/routes';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

export function BackupReminder(): ReactElement | null {
  const archive = useArchive();
  const navigation = useNavigation<StackNavigation>();
  const status = useBackupStatus();
  const job = useJob('The reminder was not put off');
  if (!status?.isDue) return null;
  return (
    <Banner
      icon="content-save-outline"
      text={`${capturesAre(status.changedCount)} not backed up.`}
      onPress={() => navigation.navigate('Backup')}
      onDismiss={() => job.start(() => postponeReminder(archive))}
      testID="backup-reminder"
    />
  );
}
