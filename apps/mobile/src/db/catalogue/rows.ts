import type { Capture, Integrity } from '../../domain/capture/capture';

/** A row of the view `capture_rows`. */
export type CaptureRow = Readonly<{
  seq: number;
  id: string;
  address: string;
  fragment: string;
  redirected_to: string | null;
  domain: string;
  title: string | null;
  sort_title: string;
  sort_domain: string;
  captured_at: number;
  utc_offset_minutes: number;
  http_status: number;
  content_type: string | null;
  byte_count: number;
  sha256: string;
  fingerprint: string;
  text_byte_count: number;
  caution: string | null;
  caution_dismissed: number;
  received_at: number | null;
  integrity: Integrity;
  last_verified_at: number | null;
  created_at: number;
  updated_at: number;
  tags: string;
}>;

export function toCapture(row: CaptureRow): Capture {
  return {
    id: row.id,
    requestedUrl: row.address + row.fragment,
    finalUrl: row.redirected_to ?? row.address,
    capturedAt: row.captured_at,
    httpStatus: row.http_status,
    contentType: row.content_type,
    byteCount: row.byte_count,
    sha256: row.sha256,
    fingerprint: row.fingerprint,
    title: row.title,
    utcOffsetMinutes: row.utc_offset_minutes,
    textByteCount: row.text_byte_count,
    caution: row.caution,
    cautionDismissed: row.caution_dismissed === 1,
    receivedAt: row.received_at,
    integrity: row.integrity,
    tags: JSON.parse(row.tags) as string[],
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    domain: row.domain,
    lastVerifiedAt: row.last_verified_at,
  };
}
