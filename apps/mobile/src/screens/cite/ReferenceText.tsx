import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Runs } from '../../domain/citation/templates/runs';

type Props = Readonly<{ runs: Runs; selectable?: boolean; testID: string }>;

export function ReferenceText({ runs, ...rest }: Props): ReactElement {
  return (
    <AppText style={styles.reference} {...rest}>
      {runs.map(({ text, italic }, index) => (
        <Text key={index} style={italic && styles.italic}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  reference: { fontSize: 16, lineHeight: 24 },
  italic: { fontStyle: 'italic' },
});
