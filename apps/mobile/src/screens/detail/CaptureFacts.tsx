import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/Panel';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { wasRedirected } from '../../domain/capture/cautions';
import type { StackNavigation } from '../../navigation/routes';
import { countOf, exactLocalTime, localTime, utcTime } from '../../support/display';
import { readableAddress } from '../../support/urls';
import { layout } from '../../theme/metrics';
import { CopyFingerprint } from '../receipt/CopyFingerprint';

/** The open header. Like every export, it takes its facts from the receipt. */
export function CaptureFacts({ record }: Readonly<{ record: CaptureRecord }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { capture, receipt } = record;
  const { capturedAt, receivedAt, httpStatus, contentType, byteCount } = capture;
  return (
    <Panel style={styles.facts}>
      <Fact label="Address" text={readableAddress(capture.requestedUrl)} />
      {wasRedirected(capture) && (
        <Fact label="Final address (redirected)" text={readableAddress(capture.finalUrl)} />
      )}
      <Fact label="Captured" text={`${exactLocalTime(capturedAt)}\n${utcTime(capturedAt)}`} />
      {receivedAt !== null && (
        <Fact
          label="Origin"
          text={`Someone's evidence package, imported ${localTime(receivedAt)}. This device did not see the server.`}
        />
      )}
      <View style={[layout.wrap, styles.response]}>
        <Fact label="Status" text={String(httpStatus)} />
        <Fact label="Size" text={countOf(byteCount, 'byte')} testID="detail-bytes" />
        <Fact label="Content type" text={contentType ?? 'Not given'} />
      </View>
      <Fact label="SHA-256" text={capture.sha256} mono testID="detail-sha256" />
      <Fact label="Fingerprint" text={receipt.fingerprint} mono testID="detail-fingerprint" />
      <View style={[layout.wrap, styles.actions]}>
        <CopyButton label="Copy hash" text={capture.sha256} testID="copy-hash" />
        <CopyFingerprint record={record} />
        <Button
          label="Receipt and history"
          icon="receipt-text-outline"
          onPress={() => navigation.navigate('Receipt', { id: capture.id })}
          testID="view-receipt"
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { paddingBottom: 6 },
  response: { alignItems: 'flex-start', columnGap: 24, rowGap: 10 },
  actions: { columnGap: 20, rowGap: 0 },
});
