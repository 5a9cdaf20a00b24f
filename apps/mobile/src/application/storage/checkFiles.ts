import { files } from '../../device/files';
import { type Audited, judge } from '../../domain/capture/audit';
import type { CheckResult, Verification } from '../../domain/capture/capture';
import { pagePath } from '../../records/paths';
import type { Archive } from '../archive';
import { commitEdits } from './editDetails';
import { loadStored } from './loadStored';

/** Hashes the page. Null where a file could not be read, which is neither missing nor altered. */
export async function checkFiles(stored: Audited): Promise<Verification | null> {
  const found = await files.digest(pagePath(stored.details.id)).catch(() => undefined);
  return found === undefined || !stored.receipt.isReadable ? null : judge(stored, found);
}

/**
 * For a fault that the app comes upon by itself. It sets the state and logs no check, since those are
 * the user's. Gives the state if it is a new one. Its caller holds `exclusively`.
 */
export async function noticeFault(archive: Archive, id: string): Promise<CheckResult | null> {
  const [stored] = await loadStored(archive, [id]);
  const integrity = stored && (await checkFiles(stored))?.result;
  if (!integrity || integrity === 'intact' || integrity === stored.details.integrity) return null;
  // On a full disk the state cannot be stored, but it can still be shown.
  await commitEdits(archive, [id], (details) => ({ ...details, integrity })).catch(() => undefined);
  return integrity;
}
