import type { ReactElement } from 'react';

import { readSource } from '../../application/library/browse';
import { AppText } from '../../components/AppText';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import type { StackProps } from '../../navigation/routes';
import { FIXED, useRead } from '../shared/reads';

export function SourceScreen({ route }: StackProps<'Source'>): ReactElement {
  const { id } = route.params;
  const { data, error, refetch } = useRead([FIXED, 'source', id], (archive, signal) =>
    readSource(archive, id, signal)
  );
  return (
    <Frame title="Source">
      <Rows
        testID="source-list"
        source={{ rows: data, error, refetch }}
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
