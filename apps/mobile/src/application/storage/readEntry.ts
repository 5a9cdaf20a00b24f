import { records } from './pageFiles';
import type { Entry } from '../../db/catalogue/entries';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { displayTitle, type Integrity } from '../../domain/capture/capture';
import { type Details, detailsFromReceipt } from '../../domain/capture/details';
import { readReceipt } from '../../domain/formats/receipt';
import { detailsPath, receiptPath } from '../../records/paths';
import type { Found } from '../../records/scan';
import type { Bytes } from '../../support/bytes';

/** `entry` is null where the files have nothing to add to the catalogue. */
export type Reading = Readonly<{ entry: Entry | null; faults: readonly string[] }>;

/** The newest of the revisions that is sound. Newer ones are damaged, and are set aside. */
async function newestSound(id: string, revisions: readonly number[]): Promise<Entry | null> {
  for (const revision of revisions) {
    const details = await records.readDetails(id, revision);
    if (details) return { details, revision, mirrored: revision };
    const path = detailsPath(id, revision);
    await ((await files.size(path)) > 0 ? records.setAside(path) : files.remove(path));
  }
  return null;
}

const named = (details: Details): string => `“${displayTitle(details)}”`;

const withState = (entry: Entry, integrity: Integrity): Entry => ({
  ...entry,
  details: { ...entry.details, integrity },
  revision: entry.revision + 1,
});

/** A failure to read may pass, so no file is set aside for it. */
async function withUnreadableReceipt(id: string, revision: number): Promise<Reading> {
  const details = await records.readDetails(id, revision);
  return {
    entry: details && withState({ details, revision, mirrored: revision }, 'unreadable'),
    faults: [`The receipt of ${details ? named(details) : `${id}.html`} could not be read.`],
  };
}

async function fromReceiptAlone(id: string, receipt: Bytes, revision: number): Promise<Reading> {
  const parsed = readReceipt(receipt);
  if (!parsed) {
    await records.setAside(receiptPath(id));
    return { entry: null, faults: [`The receipt and the details of ${id}.html are damaged.`] };
  }
  const details: Details = {
    ...detailsFromReceipt(parsed, await sha256(receipt)),
    id,
    events: [{ at: Date.now(), kind: 'recovered' }],
  };
  return {
    entry: { details, revision, mirrored: 0 },
    faults: [`The details of ${named(details)} are damaged or lost, with any note, tag and check.`],
  };
}

/** Reads a capture from its files. `known` is the revision in the catalogue, or 0 if it has none. */
export async function readEntry({ id, revisions }: Found, known: number): Promise<Reading> {
  const ahead = revisions.filter((revision) => revision > known).sort((a, b) => b - a);
  const [newest = 0] = ahead;
  const receipt = await files.read(receiptPath(id)).catch(() => null);
  if (!receipt) return withUnreadableReceipt(id, newest);

  const sound = await newestSound(id, ahead);
  if (!sound && known === 0) return fromReceiptAlone(id, receipt, newest + 1);
  if (!sound) return { entry: null, faults: [`The last edit of capture ${id} is damaged.`] };

  const { details, revision } = sound;
  const faults = revision === newest ? [] : [`The last edit of ${named(details)} is damaged.`];
  if ((await sha256(receipt)) === details.fingerprint) return { entry: sound, faults };
  return {
    entry: withState(sound, 'altered'),
    faults: [...faults, `The receipt of ${named(details)} is damaged.`],
  };
}
