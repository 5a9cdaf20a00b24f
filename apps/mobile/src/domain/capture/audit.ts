import type { Capture, CaptureFacts } from './capture';
import type { StoredRecord } from './storedRecord';
import { hostOf } from '../../support/urls';
import { factsInReceipt, type Receipt } from '../formats/receipt';

/** A record whose row has been checked against its receipt, and the receipt against its hash. */
export type CaptureRecord = StoredRecord &
  Readonly<{
    /** Null where the receipt cannot be trusted. Otherwise `capture` holds the receipt's facts. */
    trustedReceipt: Receipt | null;
    foundFingerprint: string;
    discrepancies: readonly string[];
  }>;

const FACT_NAMES: Readonly<Record<keyof CaptureFacts, string>> = {
  id: 'capture id',
  requestedUrl: 'requested address',
  finalUrl: 'final address',
  capturedAt: 'capture time',
  httpStatus: 'HTTP status',
  contentType: 'content type',
  byteCount: 'byte count',
  sha256: 'page hash',
};

function readReceipt(text: string): Readonly<{ receipt: Receipt; facts: CaptureFacts }> | null {
  try {
    const receipt = JSON.parse(text) as Receipt;
    return { receipt, facts: factsInReceipt(receipt) };
  } catch {
    return null;
  }
}

export function auditRecord(record: StoredRecord, foundFingerprint: string): CaptureRecord {
  const { capture: row, receipt } = record;
  const read = foundFingerprint === receipt.fingerprint ? readReceipt(receipt.text) : null;
  if (!read) {
    const discrepancies = ['The stored receipt does not match the fingerprint made at capture.'];
    return { ...record, trustedReceipt: null, foundFingerprint, discrepancies };
  }
  const { facts } = read;
  const discrepancies = (Object.keys(FACT_NAMES) as (keyof CaptureFacts)[])
    .filter((key) => row[key] !== facts[key])
    .map(
      (key) =>
        `The ${FACT_NAMES[key]} in the app's database does not match the receipt. The receipt's is used.`
    );
  const capture: Capture = { ...row, ...facts, id: row.id, domain: hostOf(facts.finalUrl) };
  return { ...record, capture, trustedReceipt: read.receipt, foundFingerprint, discrepancies };
}
