import { pageFileName } from './fileNames';
import { isoTime } from '../../support/display';
import type { Description } from '../capture/description';

/** The provenance record. The order of its fields is part of the format. */
export function writeRecord({ capture, check, fileStem, tags, notes }: Description): string {
  const record = {
    format: 'page-capture-provenance/1',
    sourceUrl: capture.requestedUrl,
    finalUrl: capture.finalUrl,
    capturedAt: isoTime(capture.capturedAt),
    httpStatus: capture.httpStatus,
    contentType: capture.contentType,
    byteCount: capture.byteCount,
    sha256: capture.sha256,
    fileName: pageFileName(fileStem),
    verifiedAt: isoTime(check.verifiedAt),
    integrity: check.result,
    title: capture.title,
    tags,
    notes,
  };
  return `${JSON.stringify(record, null, 2)}\n`;
}
