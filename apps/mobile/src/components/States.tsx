import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { messageOf } from '../support/errors';
import { layout } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type EmptyProps = Readonly<{ icon: IconName; title: string; text: string; children?: ReactNode }>;

/** Stands where there is nothing to show, and says what to do next. */
export function Empty({ icon, title, text, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} colour="muted" />
      <AppText kind="heading" style={layout.centred}>
        {title}
      </AppText>
      <AppText colour="muted" style={[layout.centred, styles.text]}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

export type Read = Readonly<{ error: unknown; refetch: () => unknown }>;

/** Stands for a read that has no result yet: it is loading, or it failed. */
export function Loading({ read }: Readonly<{ read: Read }>): ReactElement {
  const { brand } = usePalette();
  if (!read.error)
    return <ActivityIndicator aria-label="Loading" color={brand} style={styles.state} />;
  return (
    <Empty
      icon="alert-circle-outline"
      title="This could not be loaded"
      text={messageOf(read.error)}
    >
      <Button label="Retry" look="outline" onPress={() => read.refetch()} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 10, paddingHorizontal: 24, paddingVertical: 56 },
  text: { maxWidth: '100%', marginBottom: 6 },
});
