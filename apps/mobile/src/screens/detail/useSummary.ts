import type { UseQueryResult } from '@tanstack/react-query';

import { loadSummary } from '../../application/library/readText';
import type { ContentSummary } from '../../domain/capture/content';
import { FIXED, useRead } from '../shared/reads';

export function useSummary(id: string): UseQueryResult<ContentSummary | null> {
  return useRead([FIXED, 'summary', id], (archive) => loadSummary(archive, id));
}
