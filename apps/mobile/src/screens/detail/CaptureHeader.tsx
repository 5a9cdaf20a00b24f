import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { type Capture, displayTitle, type Integrity } from '../../domain/capture/capture';
import { wasRedirected } from '../../domain/capture/cautions';
import { fingerprintMessage } from '../../domain/formats/fingerprintMessage';
import type { StackNavigation } from '../../navigation/routes';
import { countOf, exactLocalTime, utcTime } from '../../support/display';
import { layout } from '../../theme/metrics';
import { Cautions } from '../shared/Cautions';
import { useRecord } from '../shared/useRecord';

const FAULTS: Readonly<Partial<Record<Integrity, string>>> = {
  altered: 'The stored file no longer matches the SHA-256 recorded at capture.',
  missing: 'The stored file is gone. Its text, notes and provenance are still here.',
};

export function CaptureHeader({ capture }: Readonly<{ capture: Capture }>): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const record = useRecord(capture.id).data;
  const faults = [FAULTS[capture.integrity] ?? [], record?.discrepancies ?? []].flat();
  const { capturedAt, httpStatus, contentType, byteCount } = capture;
  return (
    <View style={layout.stack}>
      <AppText kind="title" role="heading" selectable style={styles.title} testID="detail-title">
        {displayTitle(capture)}
      </AppText>
      {faults.map((text) => (
        <Notice key={text} tone="alarm" text={text} />
      ))}
      <Cautions capture={capture} />
      <Panel style={styles.facts}>
        <Fact label="Address" text={capture.requestedUrl} />
        {wasRedirected(capture) && (
          <Fact label="Final address (redirected)" text={capture.finalUrl} />
        )}
        <Fact label="Captured" text={`${exactLocalTime(capturedAt)}\n${utcTime(capturedAt)}`} />
        <View style={[layout.wrap, styles.response]}>
          <Fact label="Status" text={String(httpStatus)} />
          <Fact label="Size" text={countOf(byteCount, 'byte')} testID="detail-bytes" />
          <Fact label="Content type" text={contentType ?? 'Not given'} />
        </View>
        <Fact label="SHA-256" text={capture.sha256} mono testID="detail-sha256" />
        <Fact
          label="Fingerprint"
          text={record?.receipt.fingerprint ?? '…'}
          mono
          testID="detail-fingerprint"
        />
        <View style={[layout.wrap, styles.actions]}>
          <CopyButton label="Copy hash" text={capture.sha256} testID="copy-hash" />
          <CopyButton
            label="Copy fingerprint"
            text={record ? fingerprintMessage(record) : ''}
            disabled={!record}
            testID="copy-fingerprint"
          />
          <Button
            label="Receipt and history"
            icon="receipt-text-outline"
            onPress={() => navigation.navigate('Receipt', { id: capture.id })}
            testID="view-receipt"
          />
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, marginTop: 14 },
  facts: { paddingBottom: 6 },
  response: { alignItems: 'flex-start', columnGap: 24, rowGap: 10 },
  actions: { columnGap: 20, rowGap: 0 },
});
