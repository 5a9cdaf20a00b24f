import { useMemo } from 'react';

import { locateQuotations } from '../../application/quotations/savedQuotations';
import type { Quotation } from '../../domain/capture/details';
import type { Passage } from '../../domain/search/passage';
import { FIXED, useRead } from '../shared/reads';
import { useRecord } from '../shared/useRecord';

/** `passage` is null if the words are no longer in the text, and undefined until that is known. */
export type PlacedQuotation = Readonly<{
  quotation: Quotation;
  passage: Passage | null | undefined;
}>;

export function useSavedQuotations(id: string): readonly PlacedQuotation[] {
  const { capture, quotations } = useRecord(id).data ?? {};
  // Placing reads the whole text, so it is not done again for an edit to a comment or a note.
  const key = [id, capture?.integrity, quotations?.map((quotation) => quotation.id)];
  const { data: passages } = useRead([FIXED, 'passages', ...key], (archive, signal) =>
    locateQuotations(archive, id, quotations ?? [], signal)
  );
  return useMemo(
    () => quotations?.map((quotation, index) => ({ quotation, passage: passages?.[index] })) ?? [],
    [quotations, passages]
  );
}

/** The passages to highlight in a capture's text. */
export function useSavedPassages(id: string): readonly Passage[] {
  const placed = useSavedQuotations(id);
  return useMemo(() => placed.flatMap(({ passage }) => passage ?? []), [placed]);
}
