import { records } from './pageFiles';
import type { Entry } from '../../db/catalogue/entries';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { displayTitle } from '../../domain/capture/capture';
import { type Details, detailsFromReceipt } from '../../domain/capture/details';
import { readReceipt } from '../../domain/formats/receipt';
import { detailsPath, receiptPath } from '../../records/paths';
import type { Found } from '../../records/scan';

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

/** Reads a capture from its files, where they are ahead of the catalogue's revision, or 0. */
export async function readEntry({ id, revisions }: Found, known: number): Promise<Reading> {
  const ahead = revisions.filter((revision) => revision > known).sort((a, b) => b - a);
  const [sound, receipt] = await Promise.all([
    newestSound(id, ahead),
    files.read(receiptPath(id)).catch(() => null),
  ]);
  const fingerprint = receipt && (await sha256(receipt));

  if (sound) {
    const { details, revision } = sound;
    const faults = revision === ahead[0] ? [] : [`The last edit of ${named(details)} is damaged.`];
    if (fingerprint === details.fingerprint) return { entry: sound, faults };
    return {
      entry: { ...sound, details: { ...details, integrity: 'altered' }, revision: revision + 1 },
      faults: [...faults, `The receipt of ${named(details)} is damaged.`],
    };
  }
  if (known > 0) return { entry: null, faults: [`The last edit of capture ${id} is damaged.`] };

  const parsed = receipt && readReceipt(receipt);
  if (!parsed || !fingerprint) {
    await records.setAside(receiptPath(id));
    return { entry: null, faults: [`The receipt and the details of ${id}.html are damaged.`] };
  }
  const details: Details = {
    ...detailsFromReceipt(parsed, fingerprint),
    id,
    events: [{ at: Date.now(), kind: 'recovered' }],
  };
  return {
    entry: { details, revision: (ahead[0] ?? 0) + 1, mirrored: 0 },
    faults: [`The details of ${named(details)} are damaged or lost, with any note, tag and check.`],
  };
}
