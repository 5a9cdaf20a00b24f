import { listCaptures } from '../../application/library/browse';
import { localTime } from '../../support/display';
import type { AddressCheck } from '../../validation/address';
import { LIVE, useRead } from '../shared/reads';

/** Says when an address was last captured, or is null if it never was. */
export function useEarlierCapture(check: AddressCheck): string | null {
  const url = check.ok ? check.urlToFetch : null;
  const { data } = useRead([LIVE, 'earlier', url], async (archive) => {
    const [latest] =
      url === null ? [] : (await listCaptures(archive, { sort: 'newest', url })).rows;
    return latest ? `Already captured on ${localTime(latest.capturedAt)}` : null;
  });
  return data ?? null;
}
