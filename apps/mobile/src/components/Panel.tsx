import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MARGIN, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { Words } from './Words';

type Props = ViewProps & Readonly<{ heading?: string }>;

export function Panel({ heading, style, children, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: usePalette().panel }, style]} {...rest}>
      {heading !== undefined && (
        <Words kind="heading" role="heading">
          {heading}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS, padding: MARGIN, gap: 10 },
});
