import type { FoundFolder } from './captureFolders';
import type { Bag, FoundFile } from './openBag';
import { judge } from '../../domain/capture/audit';
import { type CaptureFacts, type Verification } from '../../domain/capture/capture';
import type { Details } from '../../domain/capture/details';
import { CAPTURE_FILES, CAPTURED_LIST } from '../../domain/formats/bag';
import { readDetails } from '../../domain/formats/details';
import { refuseLaterFormat } from '../../domain/formats/laterFormat';
import { factsInRecord, type ProvenanceRecord, readRecord } from '../../domain/formats/provenance';
import { factsInReceipt, readReceipt, type Receipt } from '../../domain/formats/receipt';
import type { Faults } from '../../domain/imports/faults';
import type { Bytes } from '../../support/bytes';

/** A capture with a sound receipt, and what the other files in its folder say of it. */
export type Judged = Readonly<{
  files: FoundFolder['found'] & Readonly<{ receipt: FoundFile }>;
  receipt: Receipt;
  /** This device's own check of the page. */
  check: Verification;
  details: Details | null;
  record: ProvenanceRecord | null;
}>;

/** Null, and a fault, for a file that breaks its contract. */
export function parse<Value>(
  file: FoundFile | undefined,
  read: (bytes: Bytes) => Value | null,
  faults: Faults
): Value | null {
  if (!file) return null;
  const value = read(file.bytes);
  if (value) return value;
  if (file.isAsPacked) refuseLaterFormat(file.bytes);
  faults.add(file.path, 'is not in the form that the app writes');
  return null;
}

const agrees = (stated: Omit<CaptureFacts, 'id'>, { id: _id, ...facts }: CaptureFacts): boolean =>
  (Object.keys(facts) as (keyof typeof facts)[]).every((name) => stated[name] === facts[name]);

function judgePage(
  bag: Bag,
  { folder, paths, found }: FoundFolder,
  receipt: Receipt
): Verification {
  const { sha256 } = receipt;
  const details = factsInReceipt(receipt);
  const check = judge({ details, trustedReceipt: receipt }, found.page?.sha256 ?? null);
  const path = paths.page ?? `The page in ${folder}`;
  if (check.result === 'missing') bag.faults.add(path, 'is missing');
  if (check.result === 'altered') {
    bag.faults.add(path, 'is altered: it does not match the SHA-256 in its receipt');
  }
  if (found.page && found.page.bytes.length !== receipt.byteCount) {
    bag.faults.add(path, 'is not of the size that its receipt states');
  }
  if (!bag.faults.has(CAPTURED_LIST) && bag.recorded.get(path) !== sha256) {
    bag.faults.add(path, `has a different hash in its receipt than in ${CAPTURED_LIST}`);
  }
  return check;
}

function requireFiles({ kind, faults }: Bag, { folder, found }: FoundFolder): void {
  const required =
    kind === 'backup' ? (['receipt', 'details'] as const) : (['receipt', 'text'] as const);
  for (const role of required) {
    if (!found[role]) faults.add(`${folder}/${CAPTURE_FILES[role]}`, 'is missing');
  }
  if (kind === 'package' && !found.record) faults.add(`The record in ${folder}`, 'is missing');
}

/**
 * Whether a receipt matches its fingerprint. A backup has that twice, so damage to the list alone
 * does not cost a capture.
 */
function judgeReceipt(
  { recorded, faults }: Bag,
  { path, sha256, isAsPacked }: FoundFile,
  inDetails: string | undefined
): boolean {
  if (faults.has(CAPTURED_LIST) && inDetails === sha256) return true;
  const inList = recorded.get(path);
  if (inList === undefined && !faults.has(CAPTURED_LIST)) {
    faults.add(path, `has no fingerprint in ${CAPTURED_LIST}`);
  }
  const isListed = inList === undefined ? isAsPacked : inList === sha256;
  const isSound = isListed && (inDetails ?? sha256) === sha256;
  if (!isSound) faults.add(path, 'does not match the fingerprint made at capture');
  return isSound;
}

/** Checks a receipt against its fingerprint, and all else against the receipt. Null if it fails. */
export function judgeFolder(bag: Bag, folder: FoundFolder): Judged | null {
  const { faults } = bag;
  const { found } = folder;
  requireFiles(bag, folder);
  const receipt = parse(found.receipt, readReceipt, faults);
  const details = parse(found.details, readDetails, faults);
  const record = parse(found.record, readRecord, faults);
  if (!found.receipt || !receipt) return null;
  const inDetails = found.details?.isAsPacked ? details?.fingerprint : undefined;
  if (!judgeReceipt(bag, found.receipt, inDetails)) return null;

  const facts = factsInReceipt(receipt);
  const [stated, file] = details
    ? [details, found.details]
    : [record && factsInRecord(record), found.record];
  if (stated && file && !agrees(stated, facts)) faults.add(file.path, 'disagrees with its receipt');
  const check = judgePage(bag, folder, receipt);
  return { files: { ...found, receipt: found.receipt }, receipt, check, details, record };
}
