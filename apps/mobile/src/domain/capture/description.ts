import type { CaptureRecord } from './audit';
import { judgeHash, type Verification } from './capture';
import { fileStem } from '../formats/fileNames';

export type Disclosure = Readonly<{ notes: boolean; tags: boolean }>;

/** The one description of a capture from which every exported file is derived. */
export type Description = CaptureRecord &
  Readonly<{
    /** The export's own check of the page. It is not stored. */
    check: Verification;
    fileStem: string;
    /** True where there is something that the user chose to leave out. */
    withheld: Disclosure;
  }>;

export function describeCapture(
  record: CaptureRecord,
  foundSha256: string | null,
  disclose: Disclosure
): Description {
  const { capture, notes, tags } = record;
  return {
    ...record,
    check: judgeHash(capture.sha256, foundSha256),
    fileStem: fileStem(capture.domain, capture.capturedAt),
    notes: disclose.notes ? notes : '',
    tags: disclose.tags ? tags : [],
    withheld: { notes: !disclose.notes && notes !== '', tags: !disclose.tags && tags.length > 0 },
  };
}

const FILE_FAULTS = {
  intact: [],
  altered: ['The stored page is altered: it no longer matches the SHA-256 recorded at capture.'],
  missing: ['The stored page is missing, so this export holds its record but not the page.'],
} as const;

/** What the user and the reader must be told before they rely on an export. */
export function faultsOf({ check, discrepancies }: Description): string[] {
  return [...FILE_FAULTS[check.result], ...discrepancies];
}
