import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { verifyCapture } from '../../application/verify/verify';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { type Capture, INTEGRITY_LABELS } from '../../domain/capture/capture';
import { describeLastCheck } from '../../domain/capture/history';
import { localTime } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';
import { useRecord } from '../shared/useRecord';

/** Stays above all three tabs. */
export function IntegrityBar({ capture }: Readonly<{ capture: Capture }>): ReactElement {
  const archive = useArchive();
  const job = useJob('The capture could not be verified');
  const checks = useRecord(capture.id).data?.history;

  async function verify(): Promise<void> {
    const result = await verifyCapture(archive, capture.id);
    AccessibilityInfo.announceForAccessibility(INTEGRITY_LABELS[result]);
    const { Success, Error: Failure } = NotificationFeedbackType;
    await notificationAsync(result === 'intact' ? Success : Failure).catch(() => undefined);
  }

  return (
    <View style={[layout.wrap, layout.inset, styles.bar, { borderBottomColor: usePalette().rule }]}>
      <View>
        <IntegrityBadge integrity={capture.integrity} testID="detail-integrity" />
      </View>
      <View style={styles.times}>
        {capture.receivedAt !== null && (
          <AppText kind="label" style={styles.small} testID="detail-received">
            {`Received ${localTime(capture.receivedAt)}`}
          </AppText>
        )}
        <AppText kind="detail" colour="muted" style={styles.small} testID="detail-verified-at">
          {checks && describeLastCheck(capture, checks)}
        </AppText>
      </View>
      <Button
        label="Verify now"
        disabled={job.running}
        onPress={() => job.start(verify)}
        testID="verify-now"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  // On a narrow phone the date wraps first, since the button would take a whole row.
  times: { flexGrow: 1, flexBasis: 80, paddingVertical: 4 },
  small: { fontSize: 12, lineHeight: 15 },
});
