import type { UseQueryResult } from '@tanstack/react-query';

import { loadDossier } from '../../application/exports/dossiers';
import type { AuditedDossier } from '../../domain/provenance/audit';
import { LIVE, useRead } from './reads';

export function useDossier(id: string): UseQueryResult<AuditedDossier> {
  return useRead([LIVE, 'dossier', id], (archive) => loadDossier(archive, id));
}
