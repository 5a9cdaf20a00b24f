import type { Audited } from './audit';
import { type Capture, lastCheckTime, type Verification } from './capture';
import type { Details } from './details';
import type { Bytes } from '../../support/bytes';
import { hostOf } from '../../support/urls';
import type { CitationFields } from '../citation/fields';

/** Everything about a capture that a screen or an export can draw on, but its page and text. */
export type CaptureRecord = Pick<Audited, 'trustedReceipt' | 'discrepancies'> &
  Pick<Details, 'crc32' | 'events' | 'notes' | 'tags' | 'quotations'> &
  Readonly<{
    /** With the receipt's facts, where that can be trusted. */
    capture: Capture;
    /** The receipt's file as it is now, and the SHA-256 that it had at capture. */
    receipt: Readonly<{ bytes: Bytes; fingerprint: string }>;
    foundFingerprint: string;
    /** Oldest first. */
    history: readonly Verification[];
    citation: CitationFields;
    /** The citation as the page gives it, before any edit. */
    prefilledCitation: CitationFields;
  }>;

export function captureOf(details: Details): Capture {
  const { crc32, checks, events, notes, citation, quotations, ...listed } = details;
  return { ...listed, domain: hostOf(listed.finalUrl), lastVerifiedAt: lastCheckTime(checks) };
}

export function toRecord(audited: Audited, prefilledCitation: CitationFields): CaptureRecord {
  const { details, receipt, trustedReceipt, discrepancies } = audited;
  const { crc32, checks, events, notes, citation, quotations } = details;
  return {
    capture: captureOf(details),
    receipt: { bytes: receipt.bytes, fingerprint: details.fingerprint },
    foundFingerprint: receipt.foundFingerprint,
    trustedReceipt,
    discrepancies,
    crc32,
    history: checks,
    events,
    notes,
    tags: details.tags,
    quotations,
    citation: citation ?? prefilledCitation,
    prefilledCitation,
  };
}
