import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyFingerprint } from './CopyFingerprint';
import { History } from './History';
import { ReceiptFacts } from './ReceiptFacts';
import { AppText } from '../../components/AppText';
import { Frame, Scrolling } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Loading } from '../../components/States';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { historyOf } from '../../domain/capture/history';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { useRecord } from '../shared/useRecord';

const ADVICE = {
  own: 'Send it to someone soon after capturing, so that there is a record of it outside this device.',
  received: 'Compare it with any that the sender gave you earlier.',
};

function Fingerprint({ record }: Readonly<{ record: CaptureRecord }>): ReactElement {
  const advice = record.capture.receivedAt === null ? ADVICE.own : ADVICE.received;
  return (
    <Panel heading="Fingerprint" style={styles.fingerprint}>
      <AppText kind="mono" selectable testID="receipt-fingerprint">
        {record.receipt.fingerprint}
      </AppText>
      <AppText colour="muted">
        {`This is the SHA-256 of the receipt, which was written at capture. ${advice}`}
      </AppText>
      <View style={layout.row}>
        <CopyFingerprint record={record} />
      </View>
    </Panel>
  );
}

export function ReceiptScreen({ route }: StackProps<'Receipt'>): ReactElement {
  const read = useRecord(route.params.id);
  const record = read.data;
  return (
    <Frame title="Receipt and history">
      {record ? (
        <Scrolling>
          {record.discrepancies.map((text) => (
            <Notice key={text} tone="alarm" text={text} />
          ))}
          <Fingerprint record={record} />
          <History entries={historyOf(record.history, record.events)} />
          {record.trustedReceipt && <ReceiptFacts receipt={record.trustedReceipt} />}
        </Scrolling>
      ) : (
        <Loading read={read} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ fingerprint: { paddingBottom: 6 } });
