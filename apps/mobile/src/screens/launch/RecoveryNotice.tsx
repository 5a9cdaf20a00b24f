import { createContext, type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recovery } from '../../application/archive';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { countOf } from '../../support/display';

type Recoveries = Readonly<{
  /** All that rebuilds have found since the user last dismissed it. */
  found: Recovery | null;
  add(recovery: Recovery): void;
  dismiss(): void;
}>;

const FAULTS_SHOWN = 10;

export const RecoveryContext = createContext<Recoveries | null>(null);

export function useRecoveries(): Recoveries {
  const [found, setFound] = useState<Recovery | null>(null);
  return {
    found,
    add: (recovery) =>
      setFound((earlier) => ({
        captureCount: Math.max(earlier?.captureCount ?? 0, recovery.captureCount),
        faults: [...new Set([...(earlier?.faults ?? []), ...recovery.faults])],
        loosePageCount: Math.max(earlier?.loosePageCount ?? 0, recovery.loosePageCount),
      })),
    dismiss: () => setFound(null),
  };
}

function describe({ captureCount, faults, loosePageCount }: Recovery): string {
  const unshown = faults.length - FAULTS_SHOWN;
  return [
    captureCount > 0 &&
      `The Library was rebuilt from its files: ${countOf(captureCount, 'capture')} recovered.`,
    ...faults.slice(0, FAULTS_SHOWN),
    unshown > 0 && `And ${countOf(unshown, 'more damaged item')}.`,
    loosePageCount > 0 &&
      `Settings lists ${countOf(loosePageCount, 'page')} with no receipt as loose files.`,
    faults.length + loosePageCount === 0 && 'No damaged record was found.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Says what a rebuild found, until the user dismisses it. */
export function RecoveryNotice(): ReactElement | null {
  const recoveries = useContext(RecoveryContext);
  if (!recoveries?.found) return null;
  return (
    <View style={styles.notice} testID="recovery">
      <Notice tone="caution" text={describe(recoveries.found)}>
        <Button label="Dismiss" onPress={recoveries.dismiss} testID="recovery-dismiss" />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 10 } });
