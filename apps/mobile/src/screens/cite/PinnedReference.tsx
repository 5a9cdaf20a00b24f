import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ReferenceText } from './ReferenceText';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import type { Runs } from '../../domain/citation/templates/runs';
import { MARGIN } from '../../theme/metrics';

type Props = Readonly<{ runs: Runs | null }>;

/** Of the window's height. A longer reference scrolls, so that the form keeps its room. */
const SHARE = { alone: 0.25, withKeyboard: 0.12 };

/** The reference, which stays in view above the form while that scrolls. */
export function PinnedReference({ runs }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const maxHeight = height * (isTyping ? SHARE.withKeyboard : SHARE.alone);
  return (
    <Panel style={styles.panel}>
      <ScrollView style={{ maxHeight }} tabIndex={0}>
        {runs ? (
          <ReferenceText runs={runs} selectable testID="reference" />
        ) : (
          <AppText colour="muted" testID="reference-empty">
            There is nothing to cite yet. Enter a title, an author or an address below.
          </AppText>
        )}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: MARGIN, marginBottom: 4, paddingVertical: 12 },
});
