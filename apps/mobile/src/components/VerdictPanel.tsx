import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { layout } from '../theme/metrics';
import type { Colour } from '../theme/palette';

type Props = Readonly<{
  icon: IconName;
  colour: Colour;
  label: string;
  detail: string;
  testID: string;
}>;

/** The answer that a screen exists to give: a word or two, and then a sentence. */
export function VerdictPanel({ icon, colour, label, detail, testID }: Props): ReactElement {
  return (
    <Panel role="status" style={styles.panel}>
      <Icon name={icon} size={24} colour={colour} />
      <View style={layout.fill}>
        <AppText testID={testID}>
          <AppText kind="heading" colour={colour}>
            {label}
          </AppText>
          {`\n${detail}`}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexDirection: 'row', alignItems: 'flex-start' } });
