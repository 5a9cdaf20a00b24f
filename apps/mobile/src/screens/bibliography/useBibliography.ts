import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Progress } from '../../application/archive';
import { previewBibliography } from '../../application/exports/exportBibliography';
import type { ExportScope } from '../../application/exports/exportScope';
import type { Citations } from '../../application/library/loadCitations';
import { formatList, type ListEntry, listHtml } from '../../domain/citation/referenceList';
import type { CitationStyle } from '../../domain/citation/styles';
import { createPause } from '../../support/pacing';
import { FIXED, LIVE, useRead } from '../shared/reads';

type List = Readonly<{ entries: readonly ListEntry[]; html: string }>;

export type Bibliography = Readonly<{
  citations: UseQueryResult<Citations>;
  list: List | undefined;
  /** After a correction or a change of style, the old list stays until the new one is made. */
  isCurrent: boolean;
  /** Of the first reading of a long list. */
  progress: Progress | null;
}>;

/** The captures are read once, and only the formatting is done again for another style. */
export function useBibliography(scope: ExportScope, style: CitationStyle): Bibliography {
  const [progress, setProgress] = useState<Progress | null>(null);
  const citations = useRead([LIVE, 'citations', scope], (archive, signal) =>
    previewBibliography(archive, scope, {
      signal,
      onProgress: setProgress,
    })
  );
  const { data, dataUpdatedAt } = citations;
  const list = useRead([FIXED, 'bibliography', scope, style, dataUpdatedAt], async (_, signal) => {
    if (!data) return null;
    const entries = await formatList(data.items, style, createPause(signal));
    return { entries, html: listHtml(entries) };
  });
  // Emptying the list after each correction would lose the user's place in it.
  const [shown, setShown] = useState<List>();
  if (list.data && list.data !== shown) setShown(list.data);
  const isCurrent = Boolean(list.data) && !citations.isFetching;
  return { citations, list: shown, isCurrent, progress: data ? null : progress };
}
