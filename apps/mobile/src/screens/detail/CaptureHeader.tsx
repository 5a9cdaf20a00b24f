import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureFacts } from './CaptureFacts';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import type { Capture, Integrity } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';
import { useRecord } from '../shared/useRecord';

type Props = Readonly<{ capture: Capture; open: boolean }>;

const FAULTS: Readonly<Partial<Record<Integrity, string>>> = {
  altered: 'The stored file no longer matches the SHA-256 recorded at capture.',
  missing: 'The stored file is gone. Its text, notes and provenance are still here.',
  unreadable:
    'The stored file could not be read. Restart the device and verify it again, or restore it from a backup.',
};

/** What stands above the text and scrolls away with it: any fault, and the facts while open. */
export function CaptureHeader({ capture, open }: Props): ReactElement | null {
  const read = useRecord(capture.id);
  const faults = [FAULTS[capture.integrity] ?? [], read.data?.discrepancies ?? []].flat();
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

const styles = StyleSheet.create({ header: { paddingTop: 12 } });
