import type { UseQueryResult } from '@tanstack/react-query';

import { type Annotations, loadAnnotations } from '../../application/annotations/annotate';
import { LIVE, useRead } from '../shared/reads';

export function useAnnotations(id: string): UseQueryResult<Annotations> {
  return useRead([LIVE, 'annotations', id], (archive) => loadAnnotations(archive, id));
}
