import type { Entry } from '../../db/catalogue/entries';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { audit, type Audited, type FoundReceipt } from '../../domain/capture/audit';
import { withSealedFacts } from '../../domain/capture/details';
import { receiptPath } from '../../records/paths';
import { mapInBatches } from '../../support/batches';
import type { Archive } from '../archive';
import { records } from './pageFiles';

async function findReceipt(id: string): Promise<FoundReceipt> {
  const read = await files.read(receiptPath(id)).catch(() => undefined);
  const bytes = read ?? new Uint8Array();
  return { bytes, foundFingerprint: await sha256(bytes), isReadable: read !== undefined };
}

/** The fingerprint is the details file's. The row's counts only where that file is damaged. */
export async function withReceipt({ details, mirrored }: Entry): Promise<Audited> {
  const [receipt, isAgreed] = await Promise.all([
    findReceipt(details.id),
    records.hasFingerprint(details, mirrored),
  ]);
  if (isAgreed && receipt.foundFingerprint === details.fingerprint) return audit(details, receipt);
  const filed = await records.readDetails(details.id, mirrored);
  return audit(filed ? withSealedFacts(details, filed) : details, receipt);
}

/** Details and receipts, checked against each other. A deleted capture is left out. */
export async function loadStored(archive: Archive, ids: readonly string[]): Promise<Audited[]> {
  return mapInBatches(await archive.withStore(({ catalogue }) => catalogue.load(ids)), withReceipt);
}
