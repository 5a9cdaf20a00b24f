import { sha256 } from '../../device/hashing';
import { batches } from '../../domain/batches';
import { utf8 } from '../../domain/bytes';
import { type Capture, displayTitle } from '../../domain/capture';
import { type AuditedDossier, auditDossier } from '../../domain/provenance/audit';
import type { Dossier } from '../../domain/provenance/dossier';
import type { Listing } from '../../domain/search/listing';
import type { Archive } from '../archive';
import { deletedDuringExport, type Finding } from './exportFolders';

/** One capture, or every capture that a listing matches. */
export type ExportScope = Readonly<{ id: string } | { listing: Listing }>;

const DOSSIERS_AT_ONCE = 100;

const audit = async (dossier: Dossier): Promise<AuditedDossier> =>
  auditDossier(dossier, await sha256(utf8(dossier.receipt.text)));

export async function loadDossier({ store }: Archive, id: string): Promise<AuditedDossier> {
  const [dossier] = await store.dossiers.load([id]);
  if (!dossier) throw new Error('This capture has been deleted.');
  return audit(dossier);
}

export async function* eachDossier(
  { store }: Archive,
  ids: readonly string[]
): AsyncGenerator<AuditedDossier> {
  for (const [batch] of batches(ids, DOSSIERS_AT_ONCE)) {
    const dossiers = await store.dossiers.load(batch);
    if (dossiers.length < batch.length) throw deletedDuringExport();
    yield* await Promise.all(dossiers.map(audit));
  }
}

export async function capturesIn(
  archive: Archive,
  scope: ExportScope,
  limit: number
): Promise<readonly Capture[]> {
  if ('id' in scope) return [(await loadDossier(archive, scope.id)).capture];
  const captures = await archive.store.listings.find(scope.listing, null, limit);
  if (captures.length === 0) throw new Error('No capture matches, so there is nothing to export.');
  return captures;
}

export function findingsFor(capture: Capture, faults: readonly string[]): Finding[] {
  return faults.length > 0 ? [{ id: capture.id, title: displayTitle(capture), faults }] : [];
}
