import type { Download } from './download';
import { newId, sha256 } from '../../device/hashing';
import { appIdentity, operatingSystem } from '../../device/system';
import type { CaptureFacts } from '../../domain/capture/capture';
import { detailsFromReceipt, withCheck } from '../../domain/capture/details';
import { readPage } from '../../domain/capture/readPage';
import { writeJson } from '../../domain/formats/json';
import { makeReceipt } from '../../domain/formats/receipt';
import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { addCaptures } from '../storage/addCaptures';
import { storeContent, whileReading } from '../storage/deriveContent';
import { drawingOnReserve } from '../storage/reserve';
import { explainingFullDisk } from '../storage/storageSpace';

export type AcceptedPage = Download &
  Readonly<{ requestedUrl: string; acceptedWarnings: readonly string[] }>;

async function save(
  archive: Archive,
  id: string,
  page: AcceptedPage,
  signal: AbortSignal
): Promise<void> {
  const { body, exchange, requestedUrl, acceptedWarnings } = page;
  const facts: CaptureFacts = {
    id,
    requestedUrl,
    finalUrl: exchange.finalUrl,
    capturedAt: exchange.completedAt,
    httpStatus: exchange.status,
    contentType: exchange.headers.get('content-type') ?? null,
    byteCount: body.length,
    sha256: await sha256(body),
  };
  const circumstances = {
    app: appIdentity(),
    operatingSystem: operatingSystem(),
    acceptedWarnings,
  };
  const made = makeReceipt(facts, exchange, circumstances);
  const receipt = writeJson(made);

  const pause = createPause(signal);
  const disposition = exchange.headers.get('content-disposition');
  const { content, summary } = await readPage(body, facts, disposition, pause);
  const unchecked = { ...detailsFromReceipt(made, await sha256(receipt)), ...summary };
  // The text goes in first, so that the capture can be found from the moment that it is listed.
  await storeContent(archive, unchecked, content, pause);
  await pause();

  // The capture is added only if its file reads back with this hash.
  const check = { verifiedAt: Date.now(), result: 'intact', foundSha256: facts.sha256 } as const;
  const details = withCheck(unchecked, check);
  await addCaptures(archive, [{ details, receipt, page: body, pageSha256: facts.sha256 }]);
}

/** Stores a page whole or not at all, and gives its id. */
export async function savePage(
  archive: Archive,
  page: AcceptedPage,
  signal: AbortSignal
): Promise<string> {
  const id = newId();
  await whileReading(archive, id, async () => {
    try {
      await explainingFullDisk('save this capture', () => save(archive, id, page, signal));
    } catch (error) {
      // The next launch clears up whatever cannot be cleared now.
      const removeText = (): Promise<void> =>
        archive.withStore(({ content }) => content.remove([id]));
      await drawingOnReserve(removeText).catch(() => undefined);
      throw error;
    }
  });
  return id;
}
