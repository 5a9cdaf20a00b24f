import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readSource } from '../../application/library/readSource';
import { AppText } from '../../components/AppText';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import { FIXED, useRead } from '../shared/reads';

const ALTERED = 'This file is altered. It no longer matches the SHA-256 recorded at capture.';

export function SourceScreen({ route }: StackProps<'Source'>): ReactElement {
  const { id } = route.params;
  const { data, error, refetch } = useRead([FIXED, 'source', id], (archive, signal) =>
    readSource(archive, id, signal)
  );
  return (
    <Frame title="Source">
      {data?.altered && (
        <View style={[layout.inset, styles.warning]}>
          <Notice tone="alarm" text={ALTERED} testID="source-altered" />
        </View>
      )}
      <Rows
        testID="source-list"
        source={{ rows: data?.parts, error, refetch }}
        renderRow={(part) => (
          <AppText kind="mono" selectable testID="source-part">
            {part.replace(/\r?\n$/, '')}
          </AppText>
        )}
        empty={<Empty icon="file-outline" title="The file is empty" text="It holds 0 bytes." />}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ warning: { paddingBottom: 8 } });
