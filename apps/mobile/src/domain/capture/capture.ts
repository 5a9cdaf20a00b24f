export type CheckResult = 'intact' | 'altered' | 'missing';
export type Integrity = CheckResult | 'unverified';

/** The facts that are fixed when a page is captured. */
export type CaptureFacts = Readonly<{
  id: string;
  requestedUrl: string;
  finalUrl: string;
  capturedAt: number;
  httpStatus: number;
  contentType: string | null;
  byteCount: number;
  sha256: string;
}>;

/** A capture's row. Its text, links, notes, tags and receipt are loaded apart. */
export type Capture = CaptureFacts &
  Readonly<{
    domain: string;
    title: string | null;
    /** Where the user was at capture, in minutes east of UTC. */
    utcOffsetMinutes: number;
    /** Relative to the documents directory. */
    filePath: string;
    textByteCount: number;
    linkCount: number;
    tags: readonly string[];
    fingerprint: string;
    caution: string | null;
    cautionDismissed: boolean;
    receivedAt: number | null;
    integrity: Integrity;
    lastVerifiedAt: number | null;
    createdAt: number;
    updatedAt: number;
  }>;

export type Verification = Readonly<{
  verifiedAt: number;
  result: CheckResult;
  foundSha256: string | null;
  /** Claimed by whoever sent the capture, and not made on this device. */
  bySender?: true;
}>;

export type Tag = Readonly<{ id: string; name: string }>;
export type CountedTag = Tag & Readonly<{ captureCount: number }>;

export type ListedLink = Readonly<{
  position: number;
  url: string;
  anchorText: string;
  timesCaptured: number;
}>;

export const INTEGRITY_LABELS: Readonly<Record<Integrity, string>> = {
  intact: 'Intact',
  altered: 'Altered',
  missing: 'Missing',
  unverified: 'Unverified',
};

/** Judges the hash found now, or null for an absent file, against the recorded one. */
export function judgeHash(recorded: string, foundSha256: string | null): Verification {
  const result = foundSha256 === null ? 'missing' : foundSha256 === recorded ? 'intact' : 'altered';
  return { verifiedAt: Date.now(), result, foundSha256 };
}

export function displayTitle(capture: Pick<Capture, 'title' | 'requestedUrl'>): string {
  return capture.title ?? capture.requestedUrl;
}
