import type { Capture } from '../capture/capture';

export const MAX_PACKAGE_CAPTURES = 5000;
export const MAX_PACKAGE_BYTES = 2 * 1024 ** 3;

/** Roughly a capture's record, receipt, reference and share of the report. */
const PAPERWORK_BYTES = 7 * 1024;

type Sized = Pick<Capture, 'byteCount' | 'textByteCount'>;

export const estimatePackageBytes = (captures: readonly Sized[]): number =>
  captures.reduce(
    (sum, c) => sum + c.byteCount + c.textByteCount + PAPERWORK_BYTES,
    PAPERWORK_BYTES
  );

export function packageTooLarge(limit: '5,000 captures' | '2 GB'): Error {
  return new Error(`A package holds at most ${limit}. Narrow the list with a search or a tag.`);
}

export function checkPackageLimits(captures: readonly Sized[]): void {
  if (captures.length > MAX_PACKAGE_CAPTURES) throw packageTooLarge('5,000 captures');
  if (estimatePackageBytes(captures) > MAX_PACKAGE_BYTES) throw packageTooLarge('2 GB');
}
