import type { UseQueryResult } from '@tanstack/react-query';

import { listVersions } from '../../application/versions/listVersions';
import type { ListedCapture } from '../../domain/search/listing';
import { LIVE, useRead } from '../shared/reads';

/** Every capture of these addresses, the newest first. */
export function useVersions(...urls: string[]): UseQueryResult<ListedCapture[]> {
  return useRead([LIVE, 'versions', urls], (archive) => listVersions(archive, urls));
}

/** What a comparison depends on and the user can change: a caution can be dismissed. */
export const comparisonKey = (...pair: ListedCapture[]): unknown[] =>
  pair.map(({ id, cautionDismissed }) => [id, cautionDismissed]);
