import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureFacts } from './CaptureFacts';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import type { Capture, Integrity } from '../../domain/capture/capture';
import type { CaptureRecord } from '../../domain/capture/captureRecord';
import { layout, MARGIN } from '../../theme/metrics';
import { PAGE_MARGIN } from '../../theme/reading';
import { useRecord } from '../shared/useRecord';

type Props = Readonly<{ capture: Capture; open: boolean }>;

const FAULTS: Readonly<Partial<Record<Integrity, string>>> = {
  altered: 'The stored file no longer matches the SHA-256 recorded at capture.',
  missing: 'The stored file is gone. Its text, notes and provenance are still here.',
  unreadable:
    'The stored file could not be read. Restart the device and verify it again, or restore it from a backup.',
};

function faultsToShow(integrity: Integrity, record: CaptureRecord | undefined): string[] {
  const { capture, trustedReceipt, history = [], discrepancies = [] } = record ?? {};
  // A damaged receipt makes a capture altered too, and its page may then be as it was.
  const isReceiptAlone =
    integrity === 'altered' &&
    trustedReceipt === null &&
    history.at(-1)?.foundSha256 === capture?.sha256;
  return [isReceiptAlone ? [] : (FAULTS[integrity] ?? []), discrepancies].flat();
}

/** What stands above the text and scrolls away with it: any fault, and the facts while open. */
export function CaptureHeader({ capture, open }: Props): ReactElement | null {
  const read = useRecord(capture.id);
  const faults = faultsToShow(capture.integrity, read.data);
  if (!open && faults.length === 0) return null;
  return (
    <View style={[layout.stack, styles.header]}>
      {faults.map((text) => (
        <Notice key={text} tone="alarm" text={text} />
      ))}
      {open && (read.data ? <CaptureFacts record={read.data} /> : <Loading read={read} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cards keep the margin that they have on every screen, though the text stands further in.
  header: { paddingTop: 12, marginHorizontal: MARGIN - PAGE_MARGIN },
});
