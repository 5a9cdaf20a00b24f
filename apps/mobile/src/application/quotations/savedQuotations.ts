import { newId } from '../../device/hashing';
import type { Quotation } from '../../domain/capture/details';
import { type Anchor, placeQuotations } from '../../domain/quotation/savedQuotations';
import { type Quotable, quotableOf } from '../../domain/quotation/selection';
import type { Passage } from '../../domain/search/passage';
import { createPause } from '../../support/pacing';
import { accepted, checkNote } from '../../validation/annotations';
import type { Archive } from '../archive';
import { readAllBlocks } from '../library/readAllBlocks';
import { readBlocks } from '../library/readText';
import { editDetails } from '../storage/editDetails';

export const newQuotationId = newId;

/** The paragraph at a position among a capture's blocks, ready for its words to be chosen. */
export async function loadQuotable(
  archive: Archive,
  id: string,
  position: number
): Promise<Quotable> {
  const { rows } = await readBlocks(archive, id, 'whole', { from: Math.max(0, position - 1) });
  const [previous, block, next] = [-1, 0, 1].map((step) =>
    rows.find((row) => row.position === position + step)
  );
  if (!block) throw new Error('This paragraph is no longer in the text. Go back and try again.');
  return quotableOf(block, previous, next);
}

/** Adds a quotation, or replaces the one that has its id. They are kept in the order of saving. */
export async function saveQuotation(
  archive: Archive,
  id: string,
  quotation: Quotation
): Promise<void> {
  const saved = { ...quotation, comment: accepted(checkNote(quotation.comment)) };
  await editDetails(archive, [id], (details) => {
    const others = details.quotations.filter((other) => other.id !== saved.id);
    return { ...details, quotations: [...others, saved].sort((a, b) => a.savedAt - b.savedAt) };
  });
}

export function removeQuotation(archive: Archive, id: string, quotationId: string): Promise<void> {
  return editDetails(archive, [id], (details) => ({
    ...details,
    quotations: details.quotations.filter((other) => other.id !== quotationId),
  }));
}

/** Where each passage is in the capture's present text, or null if it is no longer there. */
export async function locateQuotations(
  archive: Archive,
  id: string,
  anchors: readonly Anchor[],
  signal: AbortSignal
): Promise<(Passage | null)[]> {
  if (anchors.length === 0) return [];
  const pause = createPause(signal);
  return placeQuotations(anchors, await readAllBlocks(archive, id, pause), pause);
}
