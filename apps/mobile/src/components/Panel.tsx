import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { MARGIN, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = ViewProps & Readonly<{ heading?: string }>;

export function Panel({ heading, style, children, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: usePalette().panel }, style]} {...rest}>
      {heading !== undefined && (
        <AppText kind="heading" role="heading">
          {heading}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS, padding: MARGIN, gap: 10 },
});
