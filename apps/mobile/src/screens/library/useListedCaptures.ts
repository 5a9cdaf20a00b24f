import { listCaptures } from '../../application/library/browse';
import type { RowSource } from '../../components/Rows';
import type { ListedCapture, Listing, ListPosition } from '../../domain/search/listing';
import { LIVE, usePagedRead } from '../shared/reads';

export function useListedCaptures(listing: Listing): RowSource<ListedCapture> {
  return usePagedRead<ListedCapture, ListPosition>([LIVE, 'captures', listing], (archive, after) =>
    listCaptures(archive, listing, after)
  );
}
