import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tally } from '../../application/verify/verify';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Tappable } from '../../components/Tappable';
import { CHECK_RESULTS } from '../../domain/capture/capture';
import type { HomeProps } from '../../navigation/routes';
import { groupDigits } from '../../support/display';
import { layout, TOUCH_SIZE } from '../../theme/metrics';

/** How many captures are in each state. A count leads to those captures in the Library. */
export function StateCounts({ counts }: Readonly<{ counts: Tally }>): ReactElement {
  const navigation = useNavigation<HomeProps<'Settings'>['navigation']>();
  const states = [...CHECK_RESULTS, ...(counts.unreadable > 0 ? ['unreadable' as const] : [])];
  return (
    <View>
      {states.map((state) => {
        const line = (
          <View style={layout.row}>
            <View style={layout.fill}>
              <IntegrityBadge integrity={state} />
            </View>
            <AppText kind="strong" testID={`count-${state}`}>
              {groupDigits(counts[state])}
            </AppText>
            <Icon name="chevron-right" colour={counts[state] > 0 ? 'muted' : 'panel'} />
          </View>
        );
        return counts[state] > 0 ? (
          <Tappable
            key={state}
            onPress={() => navigation.navigate('Library', { state, visit: Date.now() })}
            testID={`show-${state}`}
          >
            {line}
          </Tappable>
        ) : (
          <View key={state} style={styles.line}>
            {line}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_SIZE, justifyContent: 'center' } });
