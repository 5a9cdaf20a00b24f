import * as v from 'valibot';

import { JSON_VALUES, readJson, writeJson } from './json';
import type { Bytes } from '../../support/bytes';
import { CHECK_RESULTS, INTEGRITIES } from '../capture/capture';
import { type Details, EVENT_KINDS } from '../capture/details';
import { CITATION_FIELDS } from '../citation/fields';

const FORMAT = 'page-capture-details/1';
const { id, sha256, httpsUrl, name, status, byteCount, count, milliseconds } = JSON_VALUES;

const DETAILS = v.pipe(
  v.object({
    format: v.literal(FORMAT),
    id,
    requestedUrl: httpsUrl,
    finalUrl: httpsUrl,
    capturedAt: milliseconds,
    httpStatus: status,
    contentType: v.nullable(v.string()),
    byteCount,
    sha256,
    fingerprint: sha256,
    title: v.nullable(v.string()),
    utcOffsetMinutes: JSON_VALUES.utcOffsetMinutes,
    crc32: v.nullable(count),
    textByteCount: count,
    caution: v.nullable(name),
    cautionDismissed: v.boolean(),
    receivedAt: v.nullable(milliseconds),
    integrity: v.picklist(INTEGRITIES),
    checks: v.array(
      v.object({
        verifiedAt: milliseconds,
        result: v.picklist(CHECK_RESULTS),
        foundSha256: v.nullable(sha256),
        bySender: v.optional(v.literal(true)),
      })
    ),
    events: v.array(v.object({ at: milliseconds, kind: v.picklist(EVENT_KINDS) })),
    notes: v.string(),
    tags: v.array(name),
    citation: v.nullable(CITATION_FIELDS),
    quotations: v.array(
      v.object({
        id: name,
        text: name,
        before: v.string(),
        after: v.string(),
        comment: v.string(),
        savedAt: milliseconds,
      })
    ),
    createdAt: milliseconds,
    updatedAt: milliseconds,
  }),
  v.transform(({ format: _format, ...details }) => details)
);

export const writeDetails = (details: Details): Bytes => writeJson({ format: FORMAT, ...details });

/** Null if the file is damaged, or of another format. */
export const readDetails = (bytes: Bytes): Details | null => readJson<Details>(DETAILS, bytes);
