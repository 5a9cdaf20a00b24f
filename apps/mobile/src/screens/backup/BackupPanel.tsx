import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBackupStatus } from './useBackupStatus';
import { describeStatus } from './wording';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import type { StackNavigation } from '../../navigation/routes';
import { OpenFileButton } from '../import/OpenFileButton';

export function BackupPanel({ captureCount }: Readonly<{ captureCount: number }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const status = useBackupStatus();
  return (
    <Panel heading="Backup">
      <AppText colour="muted" testID="backup-status">
        {status ? describeStatus(status) : ' '}
      </AppText>
      <Button
        label="Back up"
        look="brand"
        disabled={captureCount === 0}
        onPress={() => navigation.navigate('Backup')}
        testID="backup"
      />
      <OpenFileButton testID="import" />
    </Panel>
  );
}
