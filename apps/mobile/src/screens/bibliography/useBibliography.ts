import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  type CitationProgress,
  type Citations,
  loadCitations,
} from '../../application/exports/exportBibliography';
import type { ExportScope } from '../../application/exports/exportScope';
import { formatList, type ListEntry, listHtml } from '../../domain/citation/referenceList';
import type { CitationStyle } from '../../domain/citation/styles';
import { createPause } from '../../support/pacing';
import { FIXED, LIVE, useRead } from '../shared/reads';

type List = Readonly<{ entries: readonly ListEntry[]; html: string }>;

export type Bibliography = Readonly<{
  citations: UseQueryResult<Citations>;
  list: List | undefined;
  /** Of the first reading of a long list. */
  progress: CitationProgress | null;
}>;

const REPORT_EVERY = 100;

/** The captures are read once, and only the formatting is done again for another style. */
export function useBibliography(scope: ExportScope, style: CitationStyle): Bibliography {
  const [progress, setProgress] = useState<CitationProgress | null>(null);
  const citations = useRead([LIVE, 'citations', scope], (archive, signal) =>
    loadCitations(archive, scope, {
      signal,
      onProgress: (made) => made.done % REPORT_EVERY === 0 && setProgress(made),
    })
  );
  const { data, dataUpdatedAt } = citations;
  const list = useRead([FIXED, 'bibliography', scope, style, dataUpdatedAt], async (_, signal) => {
    if (!data) return null;
    const entries = await formatList(data.items, style, createPause(signal));
    return { entries, html: listHtml(entries) };
  });
  return { citations, list: list.data ?? undefined, progress: data ? null : progress };
}
