import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useArchive } from './archiveContext';
import type { Archive, Change } from '../../application/archive';
import type { Page } from '../../application/library/browse';
import type { RowSource } from '../../components/Rows';

/**
 * A read's key starts with when it is made again: after every change to the archive, after every
 * change but an edit, or never. A covered screen waits until it comes back into view.
 */
export const LIVE = 'live';
export const LIVE_BUT_FOR_EDITS = 'live but for edits';
export const FIXED = 'fixed';

type ReadKey = readonly [typeof LIVE | typeof LIVE_BUT_FOR_EDITS | typeof FIXED, ...unknown[]];

/** Every read is local, so none waits for a network, retries, or outlives its screen. */
export function createReadCache(): QueryClient {
  // By default the screens hear of a change on a timer, and a quick tap can act on the old value.
  notifyManager.setScheduler(queueMicrotask);
  const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

/** A read that is under way starts over, so that an editor never opens on the old value. */
async function refreshAfterEdit(cache: QueryClient): Promise<void> {
  await cache.cancelQueries({ queryKey: [LIVE] });
  await cache.invalidateQueries({ queryKey: [LIVE] });
}

/** A read that is under way ends first, or a stream of new captures would never let it end. */
async function refreshInTurn(cache: QueryClient): Promise<void> {
  const live = [LIVE, LIVE_BUT_FOR_EDITS].flatMap((when) =>
    cache.getQueryCache().findAll({ queryKey: [when] })
  );
  await Promise.all(
    live.map(async ({ promise, queryKey }) => {
      await promise?.catch(() => undefined);
      await cache.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    })
  );
}

export const refreshLiveReads = (cache: QueryClient, change?: Change): Promise<void> =>
  change?.isEdit ? refreshAfterEdit(cache) : refreshInTurn(cache);

export function useRead<Result>(
  queryKey: ReadKey,
  read: (archive: Archive, signal: AbortSignal) => Promise<Result>
): UseQueryResult<Result> {
  const archive = useArchive();
  const enabled = useIsFocused();
  return useQuery({ queryKey, queryFn: ({ signal }) => read(archive, signal), enabled });
}

/** A long list, a page at a time. When the key changes, the old rows stay until the new ones come. */
export function usePagedRead<Row, Cursor>(
  queryKey: ReadKey,
  read: (archive: Archive, cursor?: Cursor) => Promise<Page<Row, Cursor>>
): RowSource<Row> {
  const archive = useArchive();
  const enabled = useIsFocused();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(archive, pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled,
  });
  const { data, error, refetch, fetchNextPage } = query;
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const resultOf = query.isPlaceholderData ? undefined : JSON.stringify(queryKey);

  // A list asks for more only once at its end, so the wish stands until a page has been added.
  const end = `${resultOf} ${data?.pages.length}`;
  const [reachedEnd, setReachedEnd] = useState<string>();
  // Adding a page to outdated ones would mark them as fresh.
  const isSettled = enabled && !query.isStale && !query.isFetching && !error;
  const owesPage = reachedEnd === end && query.hasNextPage && isSettled;
  useEffect(() => {
    if (owesPage) void fetchNextPage({ cancelRefetch: false });
  }, [owesPage, end, fetchNextPage]);

  return { rows, error, refetch, resultOf, loadMore: () => setReachedEnd(end) };
}
