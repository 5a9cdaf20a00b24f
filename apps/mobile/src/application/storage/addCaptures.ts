import { files } from '../../device/files';
import { newId } from '../../device/hashing';
import type { Content } from '../../domain/capture/content';
import type { Details } from '../../domain/capture/details';
import { FIRST_REVISION, pagePath, receiptPath } from '../../records/paths';
import { mapInBatches } from '../../support/batches';
import type { Bytes } from '../../support/bytes';
import type { Archive } from '../archive';
import { erase } from './erase';
import { markers, records, writeAndReadBack } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

/** A capture on its way in. */
export type Arrival = Readonly<{
  details: Details;
  receipt: Bytes;
  /** Null for a page that is missing, or that is in its place already. It may be an altered one. */
  page: Bytes | null;
  /** The SHA-256 of `page`, if the caller has it. */
  pageSha256?: string;
  /** The text of a page that is altered or missing. */
  keptText?: Content;
}>;

/** The receipt comes last, since files with no receipt are not a capture. */
export async function writeFiles(arrival: Arrival): Promise<void> {
  const { details, receipt, page, pageSha256, keptText } = arrival;
  if (page) await writeAndReadBack(pagePath(details.id), page, pageSha256);
  if (keptText) await records.writeKeptText(details.id, keptText);
  await records.writeDetails(details, FIRST_REVISION);
  await writeAndReadBack(receiptPath(details.id), receipt);
}

/** An id that another capture or a loose file has is never used again. */
async function withFreeIds(
  { looseIds }: Archive,
  arrivals: readonly Arrival[]
): Promise<Arrival[]> {
  const taken = new Set([...looseIds, ...(await markers.unfinishedIds())]);
  const result: Arrival[] = [];
  for (const arrival of arrivals) {
    const { id } = arrival.details;
    const isFree =
      !taken.has(id) &&
      !(await files.exists(pagePath(id))) &&
      !(await files.exists(receiptPath(id)));
    taken.add(id);
    result.push(isFree ? arrival : { ...arrival, details: { ...arrival.details, id: newId() } });
  }
  return result;
}

async function store(archive: Archive, arrivals: readonly Arrival[]): Promise<void> {
  await mapInBatches(arrivals, async (arrival) => {
    await markers.markUnfinished(arrival.details.id);
    await writeFiles(arrival);
  });
  await mapInBatches(arrivals, ({ details }) => markers.markFinished(details.id));
  const revisions = { revision: FIRST_REVISION, mirrored: FIRST_REVISION };
  const entries = arrivals.map(({ details }) => ({ details, ...revisions }));
  await archive.withStore(async ({ catalogue, content }) => {
    await catalogue.put(entries);
    for (const { id } of arrivals.map(({ details }) => details)) {
      // The text that a caller has stored is gone again if the store was rebuilt meanwhile.
      if (!archive.reading.has(id) || !content.has(id)) archive.unread.add(id);
    }
  });
}

/**
 * The one way in. A kill leaves each capture whole or absent, and a failure adds none. Gives their
 * ids. Their text is read in the background, unless the caller is storing it.
 */
export function addCaptures(archive: Archive, arrivals: readonly Arrival[]): Promise<string[]> {
  return archive.exclusively(async () => {
    const placed = await withFreeIds(archive, arrivals);
    const ids = placed.map(({ details }) => details.id);
    try {
      // A full disk has to be recognised before the partial files give their space back.
      await explainingFullDisk('save this capture', () => store(archive, placed));
    } catch (error) {
      // The next launch clears up whatever cannot be cleared now.
      await erase(archive, ids).catch(() => undefined);
      throw error;
    }
    archive.onChange();
    return ids;
  });
}
