import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { Archive } from '../../application/archive';
import { type BlockCursor, type BlockPage, readBlocks } from '../../application/library/readText';
import type { Read } from '../../components/States';
import type { TextView } from '../../domain/extraction/blocks';
import type { PlacedBlock } from '../../domain/search/passage';
import { useArchive } from '../shared/archiveContext';
import { FIXED } from '../shared/reads';

type Edge = 'start' | 'end';

/** A stretch of a page's blocks, which grows at either edge as it is scrolled. */
export type Blocks = Read &
  Readonly<{
    /** Changes when a jump leaves the stretch for another. */
    key: string;
    rows: readonly PlacedBlock[] | undefined;
    isAtStart: boolean;
    extend(edge: Edge): void;
  }>;

async function readAround(
  archive: Archive,
  id: string,
  view: TextView,
  block: number
): Promise<BlockPage> {
  const [before, from] = await Promise.all([
    readBlocks(archive, id, view, { before: block }),
    readBlocks(archive, id, view, { from: block }),
  ]);
  return { rows: [...before.rows, ...from.rows], previous: before.previous, next: from.next };
}

/** Reads only around the `wanted` block, so a jump costs the same in a page of any length. */
export function useBlocks(id: string, view: TextView, wanted: number): Blocks {
  const archive = useArchive();
  const [origin, setOrigin] = useState({ view, block: wanted });
  const query = useInfiniteQuery({
    queryKey: [FIXED, 'blocks', id, origin],
    queryFn: ({ pageParam }) =>
      pageParam
        ? readBlocks(archive, id, origin.view, pageParam)
        : readAround(archive, id, origin.view, origin.block),
    initialPageParam: null as BlockCursor | null,
    getPreviousPageParam: (page) => page.previous,
    getNextPageParam: (page) => page.next,
  });
  const { data, error, refetch, hasPreviousPage, hasNextPage, fetchPreviousPage, fetchNextPage } =
    query;
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);

  const isBefore = hasPreviousPage && wanted < (rows?.[0]?.position ?? 0);
  const isAfter = hasNextPage && wanted > (rows?.at(-1)?.position ?? 0);
  const isElsewhere = wanted !== origin.block && (!rows || isBefore || isAfter);
  if (view !== origin.view || isElsewhere) setOrigin({ view, block: wanted });

  // A list asks only once at each edge, so the wish stands until that edge has moved.
  const key = `${origin.view} ${origin.block}`;
  const edges = { start: `${key} ${rows?.[0]?.position}`, end: `${key} ${rows?.at(-1)?.position}` };
  const [reached, setReached] = useState({ start: '', end: '' });
  const isIdle = !query.isFetching && !error;
  const owesPrevious = isIdle && hasPreviousPage && reached.start === edges.start;
  const owesNext = isIdle && hasNextPage && reached.end === edges.end;
  useEffect(() => {
    if (owesNext) void fetchNextPage();
    else if (owesPrevious) void fetchPreviousPage();
  }, [owesNext, owesPrevious, data, fetchNextPage, fetchPreviousPage]);

  return {
    key,
    rows,
    isAtStart: rows ? !hasPreviousPage : origin.block === 0,
    error,
    refetch,
    extend: (edge) =>
      setReached((now) => (now[edge] === edges[edge] ? now : { ...now, [edge]: edges[edge] })),
  };
}
