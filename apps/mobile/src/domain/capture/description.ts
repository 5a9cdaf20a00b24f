import { judge } from './audit';
import type { Verification } from './capture';
import type { CaptureRecord } from './captureRecord';
import type { Bytes } from '../../support/bytes';
import { fileStem, type PageFile, pageFileOf, recordFileName } from '../formats/fileNames';

/** Saved quotations go with the notes. */
export type Disclosure = Readonly<{ notes: boolean; tags: boolean }>;

/** The one description of a capture from which every exported file is derived. */
export type Description = CaptureRecord &
  Readonly<{
    /** The export's own check of the page. It is not stored. */
    check: Verification;
    pageFile: PageFile;
    recordName: string;
    /** True where there is something that the user chose to leave out. */
    withheld: Disclosure & Readonly<{ quotations: boolean }>;
  }>;

/** `page` is null where it is missing. */
export function describeCapture(
  record: CaptureRecord,
  page: Readonly<{ bytes: Bytes; sha256: string }> | null,
  disclose: Disclosure
): Description {
  const { capture, notes, tags, quotations, trustedReceipt } = record;
  const stem = fileStem(capture.domain, capture.capturedAt);
  return {
    ...record,
    check: judge({ details: capture, trustedReceipt }, page?.sha256 ?? null),
    pageFile: pageFileOf(stem, capture.contentType, page?.bytes ?? null),
    recordName: recordFileName(stem),
    capture: disclose.tags ? capture : { ...capture, tags: [] },
    notes: disclose.notes ? notes : '',
    quotations: disclose.notes ? quotations : [],
    tags: disclose.tags ? tags : [],
    withheld: {
      notes: !disclose.notes && notes !== '',
      quotations: !disclose.notes && quotations.length > 0,
      tags: !disclose.tags && tags.length > 0,
    },
  };
}

const FILE_FAULTS = {
  intact: [],
  altered: ['The stored page is altered: it no longer matches the SHA-256 recorded at capture.'],
  missing: ['The stored page is missing, so this export holds its record but not the page.'],
} as const;

/** What the user and the reader must be told before they rely on an export. */
export function faultsOf({ capture, check, discrepancies }: Description): string[] {
  // A capture is also altered when only its receipt is, which is among the discrepancies.
  const page = check.foundSha256 === capture.sha256 ? 'intact' : check.result;
  return [...FILE_FAULTS[page], ...discrepancies];
}
