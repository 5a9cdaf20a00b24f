import type { ReactElement } from 'react';

import { readSource } from '../../application/browse';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import { Words } from '../../components/Words';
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
          <Words kind="mono" selectable testID="source-part">
            {part.replace(/\r?\n$/, '')}
          </Words>
        )}
        empty={<Empty icon="file-outline" title="The file is empty" text="It holds 0 bytes." />}
      />
    </Frame>
  );
}
