import type { Download } from './download';
import type { NewCapture } from '../../db/repositories/newCapture';
import { files } from '../../device/files';
import { newId, sha256 } from '../../device/hashing';
import { appIdentity, operatingSystem } from '../../device/system';
import type { CaptureFacts } from '../../domain/capture/capture';
import { prefillCitation } from '../../domain/citation/prefill';
import { EXTRACTOR_VERSION, extractPage, NO_CONTENT } from '../../domain/extraction/extractPage';
import type { PageContent } from '../../domain/extraction/page';
import { writeReceipt } from '../../domain/formats/receipt';
import { type Bytes, utf8 } from '../../support/bytes';
import { Cancelled, createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { filePathFor, incomingPath, storedPath, writeAndReadBack } from '../storage/pageFiles';
import { explainingFullDisk } from '../storage/storageSpace';

export type AcceptedPage = Download &
  Readonly<{ requestedUrl: string; acceptedWarnings: readonly string[] }>;

/** A page that extraction cannot read is still saved. Cancel is noticed again at the commit. */
function readContent(body: Bytes, facts: CaptureFacts, signal: AbortSignal): Promise<PageContent> {
  return extractPage(body, facts.contentType, facts.finalUrl, createPause(signal)).catch(
    () => NO_CONTENT
  );
}

async function prepare(id: string, page: AcceptedPage, signal: AbortSignal): Promise<NewCapture> {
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
  const [, content] = await Promise.all([
    writeAndReadBack(incomingPath(id), body, facts.sha256),
    readContent(body, facts, signal),
  ]);
  const circumstances = {
    app: appIdentity(),
    operatingSystem: operatingSystem(),
    acceptedWarnings,
  };
  const text = writeReceipt(facts, exchange, circumstances);
  return {
    facts,
    content,
    filePath: filePathFor(id),
    utcOffsetMinutes: -new Date(facts.capturedAt).getTimezoneOffset(),
    verifiedAt: Date.now(),
    receipt: { text, fingerprint: await sha256(utf8(text)) },
    extractorVersion: EXTRACTOR_VERSION,
    citation: prefillCitation(content, requestedUrl),
  };
}

/** Commits the rows, then renames the file into place. If the rename fails, the rows go again. */
async function commit({ store }: Archive, capture: NewCapture, signal: AbortSignal): Promise<void> {
  const { id } = capture.facts;
  await store.captures.insert(capture, signal).catch(async (error: unknown) => {
    // Cancel can arrive just after the commit, and then the capture stands.
    if (!(await store.captures.get(id))) throw signal.aborted ? new Cancelled() : error;
  });
  await files.move(incomingPath(id), storedPath(capture)).catch(async (error: unknown) => {
    if (await files.exists(storedPath(capture))) return;
    await store.captures.delete(id);
    throw error;
  });
}

async function clearUp({ store }: Archive, id: string): Promise<void> {
  // A file whose rows could not be taken back stays, for the next launch to put in place.
  if (await store.captures.get(id)) return;
  await files.remove(incomingPath(id));
  // Rows that were rolled back can still lie in the log, and take up space there.
  await store.captures.emptyLog();
}

/** Stores a page whole or not at all, and gives its id. */
export async function savePage(
  archive: Archive,
  page: AcceptedPage,
  signal: AbortSignal
): Promise<string> {
  const id = newId();
  try {
    // A full disk has to be recognised before the partial file gives its space back.
    await explainingFullDisk('save this capture', async () => {
      const capture = await prepare(id, page, signal);
      await archive.exclusively(() => commit(archive, capture, signal));
    });
    return id;
  } catch (error) {
    // The next launch clears up whatever cannot be cleared now.
    await clearUp(archive, id).catch(() => undefined);
    throw error;
  }
}
