import type { ReactElement } from 'react';

import { Frame } from '../../components/Frame';
import { Empty } from '../../components/States';
import type { StackProps } from '../../navigation/routes';
import { CaptureList } from '../library/CaptureList';

export function TimelineScreen({ route }: StackProps<'Timeline'>): ReactElement {
  const { url } = route.params;
  return (
    <Frame title="Captures of this address">
      <CaptureList
        listing={{ sort: 'newest', url }}
        empty={<Empty icon="archive-outline" title="No captures of this address" text={url} />}
      />
    </Frame>
  );
}
