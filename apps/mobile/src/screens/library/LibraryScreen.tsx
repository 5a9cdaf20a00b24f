import type { ReactElement } from 'react';

import { CaptureRow } from './CaptureRow';
import { FilterBar } from './FilterBar';
import { LibraryActions } from './LibraryActions';
import { LibraryNotices } from './LibraryNotices';
import { NoCaptures } from './NoCaptures';
import { type Filter, useFilter } from './useFilter';
import { useListedCaptures } from './useListedCaptures';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import type { HomeProps } from '../../navigation/routes';

function Library({ filter }: Readonly<{ filter: Filter }>): ReactElement {
  const source = useListedCaptures(filter.listing);
  return (
    <Frame title="Library" main actions={<LibraryActions filter={filter} />}>
      <FilterBar filter={filter} />
      <Rows
        testID="capture-list"
        source={source}
        keyExtractor={(capture) => capture.id}
        renderRow={(capture) => <CaptureRow capture={capture} />}
        header={<LibraryNotices />}
        empty={<NoCaptures filter={filter} />}
      />
    </Frame>
  );
}

export function LibraryScreen(props: HomeProps<'Library'>): ReactElement | null {
  const filter = useFilter(props);
  return filter && <Library filter={filter} />;
}
