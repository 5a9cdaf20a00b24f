import * as v from 'valibot';

import { JSON_VALUES, readJson } from './json';
import type { Bytes } from '../../support/bytes';
import { isoTime } from '../../support/display';
import type { CaptureFacts } from '../capture/capture';
import type { Description } from '../capture/description';

const FORMAT = 'page-capture-provenance/1';

const RECORD = v.strictObject({
  format: v.literal(FORMAT),
  sourceUrl: JSON_VALUES.httpsUrl,
  finalUrl: JSON_VALUES.httpsUrl,
  capturedAt: JSON_VALUES.isoTime,
  httpStatus: JSON_VALUES.status,
  contentType: v.nullable(v.string()),
  byteCount: JSON_VALUES.byteCount,
  sha256: JSON_VALUES.sha256,
  fileName: JSON_VALUES.name,
  verifiedAt: v.nullable(JSON_VALUES.isoTime),
  integrity: v.picklist(['unverified', 'intact', 'altered', 'missing']),
  title: v.nullable(v.string()),
  tags: v.array(JSON_VALUES.name),
  notes: v.string(),
});

export type ProvenanceRecord = v.InferOutput<typeof RECORD>;

/** Null if the file is damaged, or of another format. */
export const readRecord = (bytes: Bytes): ProvenanceRecord | null => readJson(RECORD, bytes);

export function factsInRecord(record: ProvenanceRecord): Omit<CaptureFacts, 'id'> {
  const { sourceUrl, finalUrl, httpStatus, contentType, byteCount, sha256 } = record;
  const capturedAt = Date.parse(record.capturedAt);
  return {
    requestedUrl: sourceUrl,
    finalUrl,
    capturedAt,
    httpStatus,
    contentType,
    byteCount,
    sha256,
  };
}

/** The provenance record. The order of its fields is part of the format. */
export function writeRecord({ capture, check, pageFile, tags, notes }: Description): string {
  const record = {
    format: FORMAT,
    sourceUrl: capture.requestedUrl,
    finalUrl: capture.finalUrl,
    capturedAt: isoTime(capture.capturedAt),
    httpStatus: capture.httpStatus,
    contentType: capture.contentType,
    byteCount: capture.byteCount,
    sha256: capture.sha256,
    fileName: pageFile.name,
    verifiedAt: isoTime(check.verifiedAt),
    integrity: check.result,
    title: capture.title,
    tags,
    notes,
  };
  return `${JSON.stringify(record, null, 2)}\n`;
}
