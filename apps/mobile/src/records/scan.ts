import { CAPTURES, detailsPath, keptTextPath, pagePath, receiptPath, RECORDS } from './paths';
import type { AppPath, FileStore } from '../support/files';

/** Which of a capture's files exist. */
export type Found = {
  id: string;
  hasPage: boolean;
  hasReceipt: boolean;
  hasKeptText: boolean;
  /** Of its details files. There is more than one only after a write was cut short. */
  revisions: number[];
};

const PAGE = /^([\w-]{21})\.html$/;
const RECORD = /^([\w-]{21})\.(receipt|text|details-([1-9]\d{0,14}))\.json$/;

export const nothingOf = (id: string): Found => ({
  id,
  hasPage: false,
  hasReceipt: false,
  hasKeptText: false,
  revisions: [],
});

/** Lists both folders and reads no file. A name that is not the app's is passed over. */
export async function scanFolders(files: FileStore): Promise<Map<string, Found>> {
  const found = new Map<string, Found>();
  function entryOf(id: string): Found {
    const entry = found.get(id) ?? nothingOf(id);
    found.set(id, entry);
    return entry;
  }
  for (const name of await files.list(CAPTURES)) {
    const id = PAGE.exec(name)?.[1];
    if (id) entryOf(id).hasPage = true;
  }
  for (const name of await files.list(RECORDS)) {
    const [, id, kind, revision] = RECORD.exec(name) ?? [];
    if (!id) continue;
    if (revision) entryOf(id).revisions.push(Number(revision));
    else entryOf(id)[kind === 'receipt' ? 'hasReceipt' : 'hasKeptText'] = true;
  }
  return found;
}

/** The page comes first, as its space is the most use to a full phone. */
export function pathsOf({ id, hasPage, hasReceipt, hasKeptText, revisions }: Found): AppPath[] {
  return [
    ...(hasPage ? [pagePath(id)] : []),
    ...(hasKeptText ? [keptTextPath(id)] : []),
    ...revisions.map((revision) => detailsPath(id, revision)),
    ...(hasReceipt ? [receiptPath(id)] : []),
  ];
}
