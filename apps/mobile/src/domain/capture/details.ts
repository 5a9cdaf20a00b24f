import type { CaptureFacts, Integrity, Verification } from './capture';
import type { CitationFields } from '../citation/fields';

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
