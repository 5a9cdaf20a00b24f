import type { ReactElement } from 'react';

import { CaptureRow } from './CaptureRow';
import { useListedCaptures } from './useListedCaptures';
import { Rows } from '../../components/Rows';
import type { Listing } from '../../domain/search/listing';

type Props = Readonly<{ listing: Listing; empty: ReactElement }>;

export function CaptureList({ listing, empty }: Props): ReactElement {
  const source = useListedCaptures(listing);
  return (
    <Rows
      testID="capture-list"
      source={source}
      keyExtractor={(capture) => capture.id}
      renderRow={(capture) => <CaptureRow capture={capture} />}
      empty={empty}
    />
  );
}
