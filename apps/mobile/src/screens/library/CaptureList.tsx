import type { ReactElement } from 'react';

import { listCaptures } from '../../application/browse';
import { Rows } from '../../components/Rows';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import { LIVE, usePagedRead } from '../shared/reads';
import { CaptureRow } from './CaptureRow';

type Props = Readonly<{ listing: Listing; empty: ReactElement }>;

export function CaptureList({ listing, empty }: Props): ReactElement {
  const source = usePagedRead<ListedCapture, ListPosition>(
    [LIVE, 'captures', listing],
    (archive, after) => listCaptures(archive, listing, after)
  );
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
