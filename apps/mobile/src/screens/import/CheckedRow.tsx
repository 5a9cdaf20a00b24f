import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckedCapture } from '../../application/imports/checkFile';
import { AppText } from '../../components/AppText';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { readableTitle } from '../../domain/capture/capture';
import { localTime } from '../../support/display';
import { readableAddress } from '../../support/urls';
import { layout } from '../../theme/metrics';

const ACTIONS: Readonly<Record<CheckedCapture['action'], string>> = {
  add: 'New',
  repair: 'Repairs your copy',
  join: 'Already here',
  skip: 'Already here',
};

export function CheckedRow({ capture }: Readonly<{ capture: CheckedCapture }>): ReactElement {
  return (
    <Panel style={styles.row} testID="import-row">
      <AppText kind="heading" numberOfLines={2}>
        {readableTitle(capture)}
      </AppText>
      <AppText kind="detail" colour="muted" numberOfLines={2}>
        {readableAddress(capture.finalUrl)}
      </AppText>
      {capture.cautions.map((text) => (
        <Notice key={text} tone="caution" text={text} />
      ))}
      <View style={[layout.wrap, styles.foot]}>
        <AppText kind="detail" colour="muted" style={layout.shrink}>
          {localTime(capture.capturedAt)} · {ACTIONS[capture.action]}
        </AppText>
        <IntegrityBadge integrity={capture.integrity} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: 10 },
  foot: { justifyContent: 'space-between' },
});
