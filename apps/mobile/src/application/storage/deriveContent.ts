import type { Store } from '../../db/store';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import type { Audited } from '../../domain/capture/audit';
import { isFaulty } from '../../domain/capture/capture';
import type { Content } from '../../domain/capture/content';
import type { Details } from '../../domain/capture/details';
import {
  CONTENT_VERSION,
  noContent,
  type PageReading,
  readPage,
} from '../../domain/capture/readPage';
import { keptTextPath, pagePath } from '../../records/paths';
import { createPause, type Pause } from '../../support/pacing';
import { hostOf } from '../../support/urls';
import type { Archive } from '../archive';
import { noticeFault } from './checkFiles';
import { commitEdits } from './editDetails';
import { loadStored } from './loadStored';
import { records } from './pageFiles';
import { explainingFullDisk } from './storageSpace';

/** Null for a page that is altered, missing or unreadable. Text is never derived from those. */
async function readIfIntact(stored: Audited, pause: Pause): Promise<PageReading | null> {
  const { details, trustedReceipt } = stored;
  const page = await files.read(pagePath(details.id)).catch(() => null);
  if (!page || (await sha256(page)) !== details.sha256) return null;
  return readPage(page, details, trustedReceipt?.response.headers['content-disposition'], pause);
}

async function earlierContent(archive: Archive, details: Details): Promise<Content> {
  return (
    (await records.readKeptText(details.id)) ??
    (await archive.withStore(({ content }) => content.read(details.id))) ??
    noContent(details)
  );
}

function withSummary(details: Details, { summary }: PageReading): Details {
  const names = Object.keys(summary) as (keyof typeof summary)[];
  return names.every((name) => details[name] === summary[name])
    ? details
    : { ...details, ...summary };
}

export function storeContent(
  archive: Archive,
  details: Details,
  content: Content,
  pause: Pause
): Promise<void> {
  const capture = { ...details, domain: hostOf(details.finalUrl) };
  return archive.withStore((store) => store.content.put(capture, content, CONTENT_VERSION, pause));
}

async function derive(archive: Archive, id: string): Promise<void> {
  const [stored] = await loadStored(archive, [id]);
  if (!stored) return;
  const { details } = stored;
  const pause = createPause();
  const reading = await readIfIntact(stored, pause);
  const content = reading?.content ?? (await earlierContent(archive, details));
  // First, since a capture with stored text is not read again after a kill.
  if (!reading) {
    await archive.exclusively(() => noticeFault(archive, id));
  } else if (withSummary(details, reading) !== details) {
    await archive.exclusively(() => commitEdits(archive, [id], (now) => withSummary(now, reading)));
  }
  await storeContent(archive, { ...details, ...reading?.summary }, content, pause);

  await archive.exclusively(async () => {
    const now = await archive.withStore(({ catalogue }) => catalogue.get(id));
    if (!now) return archive.withStore((store) => store.content.remove([id]));
    // The content store can be lost, so text that cannot be read again is kept in a file.
    if (reading && !isFaulty(now.integrity)) await files.remove(keptTextPath(id));
    else if (!(await records.readKeptText(id))) await records.writeKeptText(id, content);
  });
}

/** Runs work that stores a capture's text, during which nothing else starts to. */
export function whileReading<Result>(
  { reading }: Archive,
  id: string,
  work: () => Promise<Result>
): Promise<Result> {
  const working = work().finally(() => reading.delete(id));
  reading.set(id, working);
  return working;
}

/** Reads a capture's text from its page and stores it, or waits for that if it is under way. */
export async function deriveContent(archive: Archive, id: string): Promise<void> {
  await (archive.reading.get(id) ??
    whileReading(archive, id, async () => {
      await explainingFullDisk("store this page's text", () => derive(archive, id));
      archive.unread.delete(id);
    }));
}

/** Has a page that has changed read again. A reading that is under way may be of the old one. */
export async function markUnread(archive: Archive, id: string): Promise<void> {
  await archive.reading.get(id)?.catch(() => undefined);
  archive.unread.add(id);
}

/** Derives a capture's text now, unless the background has. */
export async function ensureContent(archive: Archive, id: string): Promise<void> {
  const isRead =
    !archive.unread.has(id) && (await archive.withStore(async ({ content }) => content.has(id)));
  if (isRead) return;
  await deriveContent(archive, id);
  // A capture that has been deleted has nothing to tell.
  if (!(await archive.withStore(async ({ content }) => content.has(id)))) return;
  archive.onChange();
  void archive.catchUp();
}

/** Reads from a capture's stored text, also where that has to be derived first, or again. */
export async function withContent<Result>(
  archive: Archive,
  id: string,
  read: (store: Store) => Promise<Result>
): Promise<Result> {
  await ensureContent(archive, id);
  const [usedNew, result] = await archive.withStore(
    async (store) => [archive.unread.has(id), await read(store)] as const
  );
  if (!usedNew) return result;
  // The read met damage, and was answered by a new, empty store.
  await ensureContent(archive, id);
  return archive.withStore(read);
}
