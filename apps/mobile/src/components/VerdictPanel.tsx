import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { layout } from '../theme/metrics';
import { type Tone, usePalette } from '../theme/palette';

type Props = Readonly<{
  icon: IconName;
  colour: Tone;
  label: string;
  detail: string;
  testID: string;
  /** The particulars, below the sentence. */
  children?: ReactNode;
}>;

/** The answer that a screen exists to give: a word or two, and then a sentence. */
export function VerdictPanel(props: Props): ReactElement {
  const { icon, colour, label, detail, testID, children } = props;
  const backgroundColor = usePalette()[`${colour}Wash`];
  return (
    <Panel role="status" style={[styles.panel, { backgroundColor }]}>
      <Icon name={icon} size={24} colour={colour} />
      <View style={[layout.fill, styles.text]} testID={testID}>
        <AppText>
          <AppText kind="heading" colour={colour}>
            {label}
          </AppText>
          {`\n${detail}`}
        </AppText>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { gap: 8 },
});
