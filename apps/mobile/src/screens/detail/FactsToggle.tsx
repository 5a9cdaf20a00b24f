import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { type Capture, hostAndTime, readableTitle } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ capture: Capture; open: boolean; onPress: () => void }>;

/** The folded header. It is the screen's title, so that it takes no room from the page. */
export function FactsToggle({ capture, open, onPress }: Props): ReactElement {
  return (
    <Tappable
      aria-expanded={open}
      onPress={onPress}
      style={[layout.fill, layout.row, styles.toggle]}
      testID="facts-toggle"
    >
      <View style={layout.shrink}>
        <AppText kind="strong" numberOfLines={1} testID="detail-title">
          {readableTitle(capture)}
        </AppText>
        <AppText kind="detail" colour="muted" numberOfLines={1}>
          {hostAndTime(capture)}
        </AppText>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'flex-start' } });
