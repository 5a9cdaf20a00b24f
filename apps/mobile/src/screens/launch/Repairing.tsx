import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Repair } from '../../application/archive';
import { Progress } from '../../components/Progress';
import { Empty } from '../../components/States';
import { outOf } from '../../support/display';

const WORDS = {
  update: [
    'Updating your archive',
    'This happens once. If you close the app, it goes on from there at the next launch.',
  ],
  rebuild: [
    'Rebuilding your archive',
    'Its catalogue was lost, damaged or out of date. It is being made again from your saved pages and their records.',
  ],
} as const;

export function Repairing({ task, done, total }: Repair): ReactElement {
  const [title, text] = WORDS[task];
  return (
    <Empty icon="database-sync-outline" title={title} text={text}>
      <View style={styles.progress}>
        <Progress label={outOf(done, total)} fraction={done / total} />
      </View>
    </Empty>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%', maxWidth: 280 } });
