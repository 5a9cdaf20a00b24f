/** Responses that wait on disk for "save anyway?" or for their turn, by the key of their row. */
import { files } from '../../device/files';
import { isId, sha256 } from '../../device/hashing';
import { KEPT_HEADER } from '../../domain/formats/receipt';
import { type Bytes, fromUtf8 } from '../../support/bytes';
import type { AppPath } from '../../support/files';
import type { AcceptedPage } from '../capture/savePage';
import { writeAndReadBack, writeText } from '../storage/pageFiles';
import { explainingFullDisk } from '../storage/storageSpace';

export const WAITING: AppPath = 'documents/waiting';

type Head = Omit<AcceptedPage, 'body'> & Readonly<{ headers: [string, string][]; sha256: string }>;

const folderOf = (key: string): AppPath => `${WAITING}/${key}`;

export const removeWaitingPage = (key: string): Promise<void> => files.remove(folderOf(key));

export async function keepWaitingPage(key: string, { body, ...page }: AcceptedPage): Promise<void> {
  // As in a receipt, a header that could identify the user keeps only its name.
  const headers = [...page.exchange.headers].map(([name, value]): [string, string] => [
    name,
    KEPT_HEADER.test(name) ? value : '',
  ]);
  const head: Head = { ...page, headers, sha256: await sha256(body) };
  const text = JSON.stringify(head);
  try {
    await explainingFullDisk('keep this page', async () => {
      await writeAndReadBack(`${folderOf(key)}/body`, body, head.sha256);
      await writeText(`${folderOf(key)}/head.json`, text);
    });
  } catch (error) {
    await removeWaitingPage(key);
    throw error;
  }
}

function parseHead(bytes: Bytes): Head | null {
  try {
    return JSON.parse(fromUtf8(bytes)) as Head;
  } catch {
    return null;
  }
}

/** Null unless the page is still exactly as it arrived. */
export async function readWaitingPage(key: string): Promise<AcceptedPage | null> {
  const headBytes = await files.read(`${folderOf(key)}/head.json`);
  const head = headBytes && parseHead(headBytes);
  const body = head && (await files.read(`${folderOf(key)}/body`));
  if (!head || !body || (await sha256(body)) !== head.sha256) return null;
  const { requestedUrl, acceptedWarnings, exchange, headers } = head;
  return {
    body,
    requestedUrl,
    acceptedWarnings,
    exchange: { ...exchange, headers: new Map(headers) },
  };
}

/** A kill can leave a page whose row had not yet begun to wait, or had already been answered. */
export async function removeWaitingPagesExcept(keys: readonly string[]): Promise<void> {
  for (const key of await files.list(WAITING)) {
    if (isId(key) && !keys.includes(key)) await removeWaitingPage(key);
  }
}
