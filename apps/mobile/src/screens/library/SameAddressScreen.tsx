import type { ReactElement } from 'react';

import { CaptureList } from './CaptureList';
import { Frame } from '../../components/Frame';
import { Empty } from '../../components/States';
import type { StackProps } from '../../navigation/routes';

export function SameAddressScreen({ route }: StackProps<'SameAddress'>): ReactElement {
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
