import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { capturesAre } from './wording';
import type { MadeBackup } from '../../application/backups/backUp';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Footer } from '../../components/Footer';
import { Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { TapGuard } from '../../components/TapGuard';
import { VerdictPanel } from '../../components/VerdictPanel';
import { countOf } from '../../support/display';
import { describeFindings } from '../shared/findings';

export function BackupDone({ made }: Readonly<{ made: MadeBackup }>): ReactElement {
  const navigation = useNavigation();
  const { fileNames, captureCount, findings } = made;
  return (
    <>
      <Scrolling>
        <VerdictPanel
          icon="check-circle-outline"
          colour="brand"
          label={`Backed up ${countOf(captureCount, 'capture')}`}
          detail="The backup was read back and checked."
          testID="backup-done"
        >
          <Fact label={fileNames.length > 1 ? 'Files' : 'File'} text={fileNames.join('\n')} />
        </VerdictPanel>
        {findings.length > 0 && (
          <Notice
            tone="caution"
            text={`${capturesAre(findings.length)} not whole in this backup. Keep any earlier one, which may hold what it lacks.\n\n${describeFindings(findings)}`}
            testID="backup-findings"
          />
        )}
        <AppText colour="muted">
          Keep a copy somewhere other than this device. To restore it, choose “Open a backup or
          package” in Settings.
        </AppText>
      </Scrolling>
      <Footer>
        <TapGuard>
          <Button label="Done" look="brand" onPress={() => navigation.goBack()} testID="done" />
        </TapGuard>
      </Footer>
    </>
  );
}
