import { keepWaitingPage, readWaitingPage, removeWaitingPage } from './waitingPages';
import { askOnce } from '../../domain/http/saveAnyway';
import type { Outcome } from '../../domain/lists/captureList';
import { requestPage } from '../capture/capturePage';
import type { AcceptedPage } from '../capture/savePage';

/** A larger page waits for its turn on disk, so that four of them are not held in memory. */
const MAX_HELD_BYTES = 2 * 1024 * 1024;

export const NOT_KEPT = 'The response was damaged or removed while it waited.';

type Ready = Readonly<{ take(): Promise<AcceptedPage> }>;

const inMemory = (page: AcceptedPage): Ready => ({ take: async () => page });

const onDisk = (key: string): Ready => ({
  async take() {
    const page = await readWaitingPage(key).finally(() => removeWaitingPage(key));
    if (!page) throw new Error(NOT_KEPT);
    return page;
  },
});

/** Requests a row's page. It is then ready to be saved, or the row waits for "save anyway?". */
export async function receive(
  key: string,
  address: string,
  signal: AbortSignal,
  evenIfOffline: boolean
): Promise<Ready | Outcome> {
  const page = await requestPage(address, { signal, evenIfOffline });
  const mustAsk = page.acceptedWarnings.length > 0;
  if (!mustAsk && page.body.length <= MAX_HELD_BYTES) return inMemory(page);

  await keepWaitingPage(key, page);
  if (!mustAsk) return onDisk(key);
  const { finalUrl, completedAt: since } = page.exchange;
  const { title, message } = askOnce(page.acceptedWarnings);
  return { state: 'waiting', address, since, finalUrl, question: `${message} ${title}`.trim() };
}
