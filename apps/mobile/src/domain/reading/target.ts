import type { Passage, ReadingPlace } from '../search/passage';

export type Place = Omit<ReadingPlace, 'view'>;

/** Where the text is to be scrolled. Each new object is a new request, even for the same spot. */
export type Target = Readonly<{ place: Place | null } | { passage: Passage }>;

/** What is stored for a capture that was left at its very top, so that it reopens on the Article. */
export const TOP: ReadingPlace = { view: 'article', block: 0, fraction: 0 };

/** A null place is the very top, above the first block. */
export function targetOf(place: Place | null): Target {
  return { place: place && place.block + place.fraction > 0 ? place : null };
}

export const blockOf = (target: Target): number =>
  'passage' in target ? target.passage.block : (target.place?.block ?? 0);
