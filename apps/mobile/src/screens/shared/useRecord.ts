import type { UseQueryResult } from '@tanstack/react-query';

import { LIVE, useRead } from './reads';
import { loadRecord } from '../../application/exports/exportScope';
import type { CaptureRecord } from '../../domain/capture/audit';

export function useRecord(id: string): UseQueryResult<CaptureRecord> {
  return useRead([LIVE, 'record', id], (archive) => loadRecord(archive, id));
}
