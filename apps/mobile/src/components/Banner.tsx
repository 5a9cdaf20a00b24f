import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { layout, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette';

type Props = Readonly<{
  icon: IconName;
  text: string;
  onPress: () => void;
  onDismiss?: () => void;
  testID: string;
}>;

/** A quiet line above a list that leads to another screen. A fault is a Notice instead. */
export function Banner({ icon, text, onPress, onDismiss, testID }: Props): ReactElement {
  return (
    <View style={[styles.banner, { borderColor: usePalette().rule }]}>
      <Tappable onPress={onPress} style={[layout.row, layout.fill, styles.target]} testID={testID}>
        <Icon name={icon} colour="brand" />
        <AppText kind="detail" style={layout.fill}>
          {text}
        </AppText>
        {!onDismiss && <Icon name="chevron-right" colour="muted" />}
      </Tappable>
      {onDismiss && (
        <Button
          label="Dismiss"
          icon="close"
          iconOnly
          onPress={onDismiss}
          testID={`${testID}-dismiss`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    marginBottom: 10,
  },
  target: { gap: 10, paddingLeft: 14, paddingRight: 10, paddingVertical: 8 },
});
