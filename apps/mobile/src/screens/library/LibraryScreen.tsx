import type { ReactElement } from 'react';

import { CaptureRow } from './CaptureRow';
import { FilterBar } from './FilterBar';
import { LibraryActions } from './LibraryActions';
import { LibraryNotices } from './LibraryNotices';
import { NoCaptures } from './NoCaptures';
import { SelectAll } from './selection/SelectAll';
import { SelectionBar } from './selection/SelectionBar';
import { useSelection } from './selection/useSelection';
import { type Filter, useFilter } from './useFilter';
import { useListedCaptures } from './useListedCaptures';
import { Frame } from '../../components/Frame';
import { Rows } from '../../components/Rows';
import { useHiddenTabBar } from '../../components/tabBar';
import type { HomeProps } from '../../navigation/routes';
import { groupDigits } from '../../support/display';

function Library({ filter }: Readonly<{ filter: Filter }>): ReactElement {
  const { listing } = filter;
  const source = useListedCaptures(listing);
  const selection = useSelection(listing);
  useHiddenTabBar(selection.isActive);

  const bar = selection.isActive
    ? {
        title: `${groupDigits(selection.ids.size)} selected`,
        onClose: () => selection.replace([]),
        hasTabBar: false,
        actions: <SelectAll listing={listing} selection={selection} />,
      }
    : { title: 'Library', actions: <LibraryActions filter={filter} /> };
  return (
    <Frame main {...bar}>
      <FilterBar filter={filter} />
      <Rows
        testID="capture-list"
        source={source}
        keyExtractor={(capture) => capture.id}
        renderRow={(capture) => (
          <CaptureRow
            capture={capture}
            search={listing.search}
            selected={selection.isActive ? selection.ids.has(capture.id) : undefined}
            onSelect={selection.toggle}
          />
        )}
        header={<LibraryNotices />}
        empty={<NoCaptures filter={filter} />}
      />
      {selection.isActive && <SelectionBar selection={selection} sort={listing.sort} />}
    </Frame>
  );
}

export function LibraryScreen(props: HomeProps<'Library'>): ReactElement | null {
  const filter = useFilter(props);
  return filter && <Library filter={filter} />;
}
