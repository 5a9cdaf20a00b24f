import { localTime } from '../../support/display';
import { readableAddress, readableHost } from '../../support/urls';

export const CHECK_RESULTS = ['intact', 'altered', 'missing'] as const;
export const INTEGRITIES = [...CHECK_RESULTS, 'unreadable', 'unverified'] as const;

export type CheckResult = (typeof CHECK_RESULTS)[number];
export type Integrity = (typeof INTEGRITIES)[number];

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

/** A capture's row. Its text, links, notes and receipt are loaded apart. */
export type Capture = CaptureFacts &
  Readonly<{
    domain: string;
    title: string | null;
    /** Where the user was at capture, in minutes east of UTC. */
    utcOffsetMinutes: number;
    textByteCount: number;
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
}>;

export const INTEGRITY_LABELS: Readonly<Record<Integrity, string>> = {
  intact: 'Intact',
  altered: 'Altered',
  missing: 'Missing',
  unreadable: 'Unreadable',
  unverified: 'Unverified',
};

export const isFaulty = (integrity: Integrity): boolean =>
  integrity !== 'intact' && integrity !== 'unverified';

/** When this device last checked a capture. */
export const lastCheckTime = (checks: readonly Verification[]): number | null =>
  checks.filter((check) => !check.bySender).pop()?.verifiedAt ?? null;

export function displayTitle(capture: Pick<Capture, 'title' | 'requestedUrl'>): string {
  return capture.title ?? capture.requestedUrl;
}

/** For the screens. An export names an untitled capture by its exact address. */
export const readableTitle = (capture: Pick<Capture, 'title' | 'requestedUrl'>): string =>
  capture.title ?? readableAddress(capture.requestedUrl);

/** The line under a title that tells one capture of a page from another. */
export const hostAndTime = (capture: Pick<Capture, 'domain' | 'capturedAt'>): string =>
  `${readableHost(capture.domain)} · ${localTime(capture.capturedAt)}`;
