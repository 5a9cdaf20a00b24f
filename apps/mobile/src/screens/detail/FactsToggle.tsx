import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Capture } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';
import { CaptureName } from '../shared/CaptureName';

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
        <CaptureName capture={capture} titleTestID="detail-title" />
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({ toggle: { justifyContent: 'flex-start' } });
