import type { CaptureFacts, Verification } from './capture';
import { type Details, withSealedFacts } from './details';
import { type Bytes, fromUtf8 } from '../../support/bytes';
import { factsInReceipt, type Receipt } from '../formats/receipt';

/** A receipt's file as it was found. An absent one has no bytes. */
export type FoundReceipt = Readonly<{
  bytes: Bytes;
  foundFingerprint: string;
  isReadable: boolean;
}>;

/** Details that have been checked against their receipt, and the receipt against its fingerprint. */
export type Audited = Readonly<{
  /** With the receipt's facts, where that can be trusted. */
  details: Details;
  receipt: FoundReceipt;
  trustedReceipt: Receipt | null;
  discrepancies: readonly string[];
}>;

/** Not the id, since an imported capture takes a new one if its own is in use. */
const FACT_NAMES: Readonly<Record<Exclude<keyof CaptureFacts, 'id'>, string>> = {
  requestedUrl: 'requested address',
  finalUrl: 'final address',
  capturedAt: 'capture time',
  httpStatus: 'HTTP status',
  contentType: 'content type',
  byteCount: 'byte count',
  sha256: 'page hash',
};

/** Bytes that match their fingerprint are those that came in, and were validated then. */
function parseSealed(bytes: Bytes): readonly [Receipt, CaptureFacts] | null {
  try {
    const receipt = JSON.parse(fromUtf8(bytes)) as Receipt;
    return [receipt, factsInReceipt(receipt)];
  } catch {
    return null;
  }
}

export function audit(details: Details, receipt: FoundReceipt): Audited {
  const parsed = receipt.foundFingerprint === details.fingerprint && parseSealed(receipt.bytes);
  if (!parsed) {
    const fault = receipt.isReadable
      ? 'The stored receipt does not match the fingerprint made at capture.'
      : 'The stored receipt exists but could not be read.';
    return { details, receipt, trustedReceipt: null, discrepancies: [fault] };
  }
  const [trustedReceipt, facts] = parsed;
  const discrepancies = (Object.keys(FACT_NAMES) as (keyof typeof FACT_NAMES)[])
    .filter((key) => details[key] !== facts[key])
    .map(
      (key) =>
        `The ${FACT_NAMES[key]} in the app's database does not match the receipt. The receipt's is used.`
    );
  return {
    details: withSealedFacts(details, { ...facts, fingerprint: details.fingerprint }),
    receipt,
    trustedReceipt,
    discrepancies,
  };
}

/**
 * Judges the hash that a page has now, or null for an absent one. Intact means that the page matches
 * the receipt, and the receipt its fingerprint.
 */
export function judge(
  { details, trustedReceipt }: Readonly<{ details: CaptureFacts; trustedReceipt: Receipt | null }>,
  foundSha256: string | null
): Verification {
  const matches = trustedReceipt !== null && foundSha256 === details.sha256;
  const result = foundSha256 === null ? 'missing' : matches ? 'intact' : 'altered';
  return { verifiedAt: Date.now(), result, foundSha256 };
}
