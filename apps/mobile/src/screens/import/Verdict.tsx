import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFile } from './wording';
import type { FileCheck } from '../../application/imports/checkFile';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { groupDigits } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const FAULTS_AT_ONCE = 20;

export function Verdict({ check }: Readonly<{ check: FileCheck }>): ReactElement {
  const [shown, setShown] = useState(FAULTS_AT_ONCE);
  const { faults } = check;
  const isIntact = faults.length === 0;
  const colour = isIntact ? 'brand' : 'alarm';
  const backgroundColor = usePalette()[`${colour}Wash`];
  return (
    <Panel style={[styles.verdict, { backgroundColor }]} aria-live="polite">
      <Icon name={isIntact ? 'shield-check' : 'shield-alert'} size={32} colour={colour} />
      <View style={[layout.fill, styles.text]} testID="import-verdict">
        <AppText kind="title" colour={colour} role="heading">
          {isIntact ? 'Intact' : 'Not intact'}
        </AppText>
        <AppText>
          {describeFile(check)}
          {isIntact && ' Every file matches its hash, and every page its receipt.'}
        </AppText>
        {faults.slice(0, shown).map((fault, index) => (
          <AppText key={index} kind="detail" selectable testID="import-fault">
            {fault}
          </AppText>
        ))}
        {faults.length > shown && (
          <Button
            label={`Show more (${groupDigits(faults.length - shown)})`}
            look="outline"
            onPress={() => setShown(shown * 5)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { gap: 8 },
});
