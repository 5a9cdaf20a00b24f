import type { UseQueryResult } from '@tanstack/react-query';

import { LIVE, useRead } from './reads';
import { loadRecord } from '../../application/library/loadRecords';
import type { CaptureRecord } from '../../domain/capture/captureRecord';

export function useRecord(id: string): UseQueryResult<CaptureRecord> {
  return useRead([LIVE, 'record', id], (archive) => loadRecord(archive, id));
}
