import type { ListStore } from './listStore';
import { NOT_KEPT, receive } from './receive';
import { tagAndRead, withCapture } from './savedRows';
import { readWaitingPage, removeWaitingPage } from './waitingPages';
import { CaptureFailure } from '../../domain/http/failures';
import { asStatement } from '../../domain/http/saveAnyway';
import type { CaptureList, Outcome } from '../../domain/lists/captureList';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';
import { createQueue } from '../../support/queue';
import type { Archive } from '../archive';
import { type AcceptedPage, savePage } from '../capture/savePage';
import { keepingAwake } from '../keepAwake';

const AT_ONCE = 4;

type Job = Readonly<{
  listId: string;
  host: string;
  controller: AbortController;
  ended: Promise<void>;
}>;

/** A row's address is normalised already, and parsing each one at every turn would be slow. */
const hostIn = (address: string): string =>
  /^https:\/\/([^/]*?)(?::\d+)?\//.exec(address)?.[1] ?? '';

function outcomeOfError(error: unknown, address: string): Outcome {
  if (error instanceof Cancelled) return { state: 'cancelled', address };
  const finalUrl = error instanceof CaptureFailure ? error.redirectedTo : undefined;
  return { state: 'failed', address, since: Date.now(), reason: messageOf(error), finalUrl };
}

/** Captures the queued rows of every list: four at a time, and one at a time for each host. */
export class ListRunner {
  /** The lists that the user has retried. A phone can be wrong about being offline, so these try. */
  readonly retried = new Set<string>();
  private readonly jobs = new Set<Job>();
  /** Saving takes several times a page's size in memory, so pages take turns at it. */
  private readonly inTurn = createQueue();

  constructor(
    private readonly archive: Archive,
    private readonly store: ListStore
  ) {}

  /** Starts whichever queued rows may start now. Each calls this again when it ends. */
  run(): void {
    for (const list of this.store.all()) {
      for (const { key, outcome } of list.rows) {
        if (this.jobs.size === AT_ONCE) return;
        if (outcome.state !== 'queued') continue;
        const host = hostIn(outcome.address);
        if (![...this.jobs].some((job) => job.host === host))
          this.start(list, key, outcome.address);
      }
    }
  }

  /** Stops a list's transfers, and waits until none of its rows is being requested or saved. */
  async stop(listId: string): Promise<void> {
    const jobs = [...this.jobs].filter((job) => job.listId === listId);
    for (const { controller } of jobs) controller.abort();
    await Promise.all(jobs.map(({ ended }) => ended));
  }

  /** Saves the response that a row kept, with no new request. If that fails, the row waits on. */
  saveAnyway(list: CaptureList, key: string): Promise<void> {
    return this.answer(list.id, key, async ({ address, since }) => {
      const page = await readWaitingPage(key);
      if (page) await this.save(list, key, page, new AbortController().signal);
      else
        this.store.setOutcome(list.id, key, { state: 'failed', address, since, reason: NOT_KEPT });
    });
  }

  decline(listId: string, key: string): Promise<void> {
    return this.answer(listId, key, async ({ address, since, finalUrl, question }) => {
      const reason = asStatement(question);
      this.store.setOutcome(listId, key, { state: 'declined', address, since, finalUrl, reason });
    });
  }

  /** Waits until every answer that has been given is carried out. */
  answersSettled(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  /** A row takes one answer, however many taps were queued for it. */
  private answer(
    listId: string,
    key: string,
    settle: (outcome: Extract<Outcome, { state: 'waiting' }>) => Promise<void>
  ): Promise<void> {
    return this.inTurn(async () => {
      const outcome = this.store.get(listId)?.rows.find((row) => row.key === key)?.outcome;
      if (outcome?.state !== 'waiting') return;
      await settle(outcome);
      await removeWaitingPage(key);
      await this.store.saveIfPossible();
    });
  }

  private start(list: CaptureList, key: string, address: string): void {
    const controller = new AbortController();
    const ended = keepingAwake(async () => {
      await this.capture(list, key, address, controller.signal).catch((error: unknown) =>
        this.store.setOutcome(list.id, key, outcomeOfError(error, address))
      );
      this.jobs.delete(job);
      this.run();
      await this.store.saveIfPossible();
    });
    const job: Job = { listId: list.id, host: hostIn(address), controller, ended };
    this.jobs.add(job);
  }

  private async capture(
    list: CaptureList,
    key: string,
    address: string,
    signal: AbortSignal
  ): Promise<void> {
    // With this on disk, the launch after a kill can tell whether the row's page was saved.
    this.store.setOutcome(list.id, key, { state: 'working', address, since: Date.now() });
    await this.store.save();

    const received = await receive(key, address, signal, this.retried.has(list.id));
    if ('state' in received) return this.store.setOutcome(list.id, key, received);
    await this.inTurn(async () => this.save(list, key, await received.take(), signal));
  }

  private async save(
    list: CaptureList,
    key: string,
    page: AcceptedPage,
    signal: AbortSignal
  ): Promise<void> {
    if (signal.aborted) throw new Cancelled();
    const id = await savePage(this.archive, page, signal);
    const saved = await tagAndRead(this.archive, id, list.tag);
    this.store.changeRows(list.id, (row) => (row.key === key ? withCapture(row, saved) : row));
  }
}
