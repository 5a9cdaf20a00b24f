import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { readableAddress } from '../../support/urls';
import { layout } from '../../theme/metrics';

type Props = Readonly<{
  labels: readonly string[];
  address: string;
  /** Stands at the end of the labels' line. */
  status?: ReactNode;
  children?: ReactNode;
}>;

/** A chapter's footnotes are all drawn at once. A longer list is drawn as it comes into view. */
export const drawDistanceFor = (rows: readonly unknown[]): number | undefined =>
  rows.length <= 50 ? 6000 : undefined;

/** One address of a list, under review or being captured. */
export function AddressCard({ labels, address, status, children }: Props): ReactElement {
  return (
    <Panel style={styles.card} testID="list-row">
      <View style={layout.row}>
        <AppText kind="label" colour="muted" numberOfLines={2} style={layout.fill}>
          {labels.join(', ')}
        </AppText>
        {status}
      </View>
      {address !== '' && <AppText numberOfLines={3}>{readableAddress(address)}</AppText>}
      {children}
    </Panel>
  );
}

/** A card's buttons, whose touch targets reach into its padding. */
export function CardActions({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return <View style={[layout.wrap, styles.actions]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12, marginBottom: 8 },
  actions: { columnGap: 24, marginTop: -4, marginBottom: -10 },
});
