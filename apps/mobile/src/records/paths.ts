import type { AppPath } from '../support/files';

export const CAPTURES: AppPath = 'documents/captures';
export const RECORDS: AppPath = 'documents/records';
/** Files that were damaged or replaced, and that only the user removes. */
export const SET_ASIDE: AppPath = 'documents/loose';
/** Empty files that say what is under way, and so what a launch has to finish. */
export const MARKERS: AppPath = 'documents/pending';
/** Where a repair writes a copy, before it moves that into place. */
export const STAGING: AppPath = `${MARKERS}/repair`;

export const pagePath = (id: string): AppPath => `${CAPTURES}/${id}.html`;
export const receiptPath = (id: string): AppPath => `${RECORDS}/${id}.receipt.json`;
export const keptTextPath = (id: string): AppPath => `${RECORDS}/${id}.text.json`;

/** A phone cannot replace a file atomically, so each revision has a name of its own. */
export const detailsPath = (id: string, revision: number): AppPath =>
  `${RECORDS}/${id}.details-${revision}.json`;

export const FIRST_REVISION = 1;

export const nameIn = (path: AppPath): string => path.slice(path.lastIndexOf('/') + 1);

/** A capture's files begin with its id, also once they have been set aside. */
export const ownerOf = (name: string): string => name.slice(0, name.indexOf('.'));
