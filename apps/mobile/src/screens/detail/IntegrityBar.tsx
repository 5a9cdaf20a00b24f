import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { verifyCapture } from '../../application/verify/verify';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { type Capture, INTEGRITY_LABELS } from '../../domain/capture/capture';
import { localSecond } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

/** Stays above all three tabs, while the rest of the header scrolls away with the text. */
export function IntegrityBar({ capture }: Readonly<{ capture: Capture }>): ReactElement {
  const archive = useArchive();
  const job = useJob('The capture could not be verified');
  const { lastVerifiedAt } = capture;

  async function verify(): Promise<void> {
    const result = await verifyCapture(archive, capture.id);
    AccessibilityInfo.announceForAccessibility(INTEGRITY_LABELS[result]);
    const { Success, Error: Failure } = NotificationFeedbackType;
    await notificationAsync(result === 'intact' ? Success : Failure).catch(() => undefined);
  }

  return (
    <View style={[layout.wrap, layout.inset, styles.bar, { borderBottomColor: usePalette().rule }]}>
      <View style={[layout.tight, styles.status]}>
        <IntegrityBadge integrity={capture.integrity} testID="detail-integrity" />
        <AppText kind="detail" colour="muted" testID="detail-verified-at">
          {lastVerifiedAt === null
            ? 'Never verified'
            : `Last verified ${localSecond(lastVerifiedAt)}`}
        </AppText>
      </View>
      <Button
        label="Verify now"
        look="outline"
        disabled={job.running}
        onPress={() => job.start(verify)}
        testID="verify-now"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingBottom: 10, borderBottomWidth: 1 },
  // On a narrow phone the date wraps first, since the button would take a whole row.
  status: { flexGrow: 1, flexBasis: 150 },
});
