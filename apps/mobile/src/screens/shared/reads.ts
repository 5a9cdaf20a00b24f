import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Archive } from '../../application/archive';
import type { Page } from '../../application/browse';
import type { RowSource } from '../../components/Rows';
import { useArchive } from './archiveContext';

/**
 * A `LIVE` read is made again after every change to the archive, or if its screen is covered, when
 * that comes back into view. A `FIXED` one is made once.
 */
export const LIVE = 'live';
export const FIXED = 'fixed';

type ReadKey = readonly [typeof LIVE | typeof FIXED, ...unknown[]];

/** Every read is local, so none waits for a network, retries, or outlives its screen. */
export function createReadCache(): QueryClient {
  const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

export async function refreshLiveReads(cache: QueryClient): Promise<void> {
  // Invalidating alone would keep the answer of a first read that began before the change.
  await cache.cancelQueries({ queryKey: [LIVE] });
  await cache.invalidateQueries({ queryKey: [LIVE] });
}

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
  const cache = useQueryClient();
  const enabled = useIsFocused();
  const { data, error, refetch, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(archive, pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  function loadMore(): void {
    // Adding a page would mark the outdated pages before it as fresh.
    if (cache.getQueryState(queryKey)?.isInvalidated) return;
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return {
    rows,
    error,
    refetch,
    loadMore,
    resultOf: isPlaceholderData ? undefined : JSON.stringify(queryKey),
  };
}
