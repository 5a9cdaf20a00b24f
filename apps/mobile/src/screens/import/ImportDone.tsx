import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OpenFileButton } from './OpenFileButton';
import { describeOutcome } from './wording';
import type { FileCheck } from '../../application/imports/checkFile';
import type { ImportSummary } from '../../application/imports/importFile';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { Scrolling } from '../../components/Frame';
import { TapGuard } from '../../components/TapGuard';
import { VerdictPanel } from '../../components/VerdictPanel';
import type { StackNavigation } from '../../navigation/routes';

type Props = Readonly<{ check: FileCheck; summary: ImportSummary; onRetry: () => void }>;

export function ImportDone({ check, summary, onRetry }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { tally, stopped } = summary;
  const partCount = check.label?.partCount ?? 1;
  return (
    <>
      <Scrolling>
        <VerdictPanel
          icon={stopped ? 'alert-outline' : 'check-circle-outline'}
          colour={stopped ? 'caution' : 'brand'}
          label={stopped ? 'Import stopped' : 'Import finished'}
          detail={describeOutcome(tally)}
          testID="import-done"
        >
          {stopped !== null && <AppText>{stopped} Import again to finish.</AppText>}
          {partCount > 1 && (
            <AppText>This backup has {partCount} parts. Open each of them.</AppText>
          )}
        </VerdictPanel>
      </Scrolling>
      <Footer>
        <TapGuard>
          {stopped !== null && (
            <Button label="Import again" look="outline" onPress={onRetry} testID="import-again" />
          )}
          {stopped === null && partCount > 1 && (
            <OpenFileButton label="Open another part" replaces testID="import-another" />
          )}
          <Button
            label="Done"
            look="brand"
            onPress={() =>
              navigation.popTo('Home', { screen: 'Library', params: { visit: Date.now() } })
            }
            testID="done"
          />
        </TapGuard>
      </Footer>
    </>
  );
}
