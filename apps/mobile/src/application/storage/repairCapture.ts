import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { judge } from '../../domain/capture/audit';
import { isFaulty } from '../../domain/capture/capture';
import { withCheck, withSealedFacts } from '../../domain/capture/details';
import { nameIn, pagePath, receiptPath, STAGING } from '../../records/paths';
import type { Bytes } from '../../support/bytes';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { markUnread } from './deriveContent';
import { commitEdits, publishEdits } from './editDetails';
import { loadStored } from './loadStored';
import { records, writeAndReadBack } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

export type Copies = Readonly<{ page: Bytes | null; receipt: Bytes }>;

/** Puts a copy in a file's place, if only the copy has the right hash. The bad file is kept. */
async function replace(path: AppPath, copy: Bytes | null, expected: string): Promise<boolean> {
  if (!copy || (await files.digest(path).catch(() => null)) === expected) return false;
  if ((await sha256(copy)) !== expected) return false;
  const staged: AppPath = `${STAGING}/${nameIn(path)}`;
  try {
    await writeAndReadBack(staged, copy, expected);
    if (await files.exists(path)) await records.setAside(path);
    await files.move(staged, path);
  } finally {
    await files.remove(STAGING);
  }
  return true;
}

async function repair(archive: Archive, id: string, copies: Copies): Promise<boolean> {
  const [before] = await loadStored(archive, [id]);
  if (!before) return false;
  const newReceipt = await replace(receiptPath(id), copies.receipt, before.details.fingerprint);
  const [stored = before] = newReceipt ? await loadStored(archive, [id]) : [];
  const newPage = await replace(pagePath(id), copies.page, stored.details.sha256);
  const check = judge(stored, await files.digest(pagePath(id)));
  // After a kill the files may be mended already, and only the state be behind.
  const isMended = check.result === 'intact' && isFaulty(stored.details.integrity);
  if (!newReceipt && !newPage && !isMended) return false;
  await commitEdits(archive, [id], (details) => ({
    ...withCheck(withSealedFacts(details, stored.details), check),
    events: [...details.events, { at: check.verifiedAt, kind: 'repaired' }],
  }));
  return true;
}

/** Replaces a capture's altered or missing page or receipt by an intact copy. False if it did not. */
export async function repairCapture(
  archive: Archive,
  id: string,
  copies: Copies
): Promise<boolean> {
  const repaired = await archive.exclusively(() =>
    explainingFullDisk('repair this capture', () => repair(archive, id, copies))
  );
  if (!repaired) return false;
  await markUnread(archive, id);
  await publishEdits(archive);
  return true;
}
