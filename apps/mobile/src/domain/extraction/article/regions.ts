import type { Hints } from './hints';

/** An element that may hold the article, or a part of the page to leave out of it. */
export type Region = Readonly<{
  parent: Region | null;
  name: string;
  hints: Hints;
  /** Its own and those of all the regions around it. */
  allHints: Hints;
}>;

export const PAGE: Region = { parent: null, name: 'body', hints: 0, allHints: 0 };

/** Past this many in a page, an element counts as part of the region around it. */
export const MAX_REGIONS = 100_000;

export function regionIn(parent: Region, name: string, hints: Hints): Region {
  return { parent, name, hints, allHints: parent.allHints | hints };
}
