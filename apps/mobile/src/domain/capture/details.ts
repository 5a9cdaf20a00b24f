import type { CaptureFacts, Integrity, Verification } from './capture';
import type { CitationFields } from '../citation/fields';
import { factsInReceipt, type Receipt } from '../formats/receipt';

export const EVENT_KINDS = ['restored', 'received', 'repaired', 'recovered'] as const;

/**
 * Something other than a check that happened to a capture: it came from a backup or from someone's
 * package, its page or receipt was replaced by an intact copy, or its details were lost and made
 * again from its receipt.
 */
export type CaptureEvent = Readonly<{ at: number; kind: (typeof EVENT_KINDS)[number] }>;

/** A saved passage. It is placed by its text and context, so that it outlives an extractor. */
export type Quotation = Readonly<{
  id: string;
  text: string;
  before: string;
  after: string;
  comment: string;
  savedAt: number;
}>;

/** All that is known of a capture beside its page, its receipt and what is derived from the page. */
export type Details = CaptureFacts &
  Readonly<{
    /** The SHA-256 that the receipt had when it was written. */
    fingerprint: string;
    title: string | null;
    /** Where the user was at capture, in minutes east of UTC. */
    utcOffsetMinutes: number;
    /** Of the page as captured, for ZIP files. Null until it has been worked out. */
    crc32: number | null;
    textByteCount: number;
    /** Names the reason why this may not be the page that the user meant to keep. */
    caution: string | null;
    cautionDismissed: boolean;
    /** When it came in someone's evidence package. Null if the user captured it. */
    receivedAt: number | null;
    integrity: Integrity;
    /** Oldest first. */
    checks: readonly Verification[];
    events: readonly CaptureEvent[];
    notes: string;
    tags: readonly string[];
    /** The user's version of the citation. Null until it is edited. */
    citation: CitationFields | null;
    quotations: readonly Quotation[];
    createdAt: number;
    /** When the user last edited it. */
    updatedAt: number;
  }>;

/** A capture as its receipt alone describes it: not yet read, checked or edited. */
export function detailsFromReceipt(receipt: Receipt, fingerprint: string): Details {
  const facts = factsInReceipt(receipt);
  return {
    ...facts,
    fingerprint,
    title: null,
    // A receipt does not say where the user was, so this is where the device is.
    utcOffsetMinutes: 0 - new Date(facts.capturedAt).getTimezoneOffset(),
    crc32: null,
    textByteCount: 0,
    caution: null,
    cautionDismissed: false,
    receivedAt: null,
    integrity: 'unverified',
    checks: [],
    events: [],
    notes: '',
    tags: [],
    citation: null,
    quotations: [],
    createdAt: facts.capturedAt,
    updatedAt: facts.capturedAt,
  };
}

/** Takes what no edit may change from a source that is more to be trusted. */
export function withSealedFacts(
  details: Details,
  source: CaptureFacts & Pick<Details, 'fingerprint'>
): Details {
  const { requestedUrl, finalUrl, capturedAt, httpStatus, contentType } = source;
  const { byteCount, sha256, fingerprint } = source;
  // The catalogue keeps no hash for a check that passed, and fills in the row's.
  const checks = details.checks.map((check) =>
    check.result === 'intact' && check.foundSha256 === details.sha256
      ? { ...check, foundSha256: sha256 }
      : check
  );
  const response = { finalUrl, capturedAt, httpStatus, contentType, byteCount };
  return { ...details, ...response, requestedUrl, sha256, fingerprint, checks };
}

/** Logs a check that this device made, whose result becomes the capture's state. */
export const withCheck = (details: Details, check: Verification): Details => ({
  ...details,
  integrity: check.result,
  checks: [...details.checks, check],
});

const USER_EDITS = ['notes', 'tags', 'citation', 'quotations', 'cautionDismissed'] as const;

/** Sets `updatedAt` if the user's own part has changed, unless the edit has set it. */
export function stampUserEdit(before: Details, after: Details): Details {
  const isEdited = USER_EDITS.some((name) => before[name] !== after[name]);
  return isEdited && before.updatedAt === after.updatedAt
    ? { ...after, updatedAt: Date.now() }
    : after;
}
