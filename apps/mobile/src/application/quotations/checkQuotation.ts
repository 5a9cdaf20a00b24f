import type { Finding } from '../../domain/quotation/finding';
import { findQuotation, seek, type SoughtQuotation } from '../../domain/quotation/findQuotation';
import { indexTermsOf } from '../../domain/quotation/indexTerms';
import { isFound, type QuotationCheck, type Source } from '../../domain/quotation/verdict';
import { createPause, type Pause } from '../../support/pacing';
import { accepted } from '../../validation/annotations';
import { checkTypedQuotation } from '../../validation/quotation';
import type { Archive } from '../archive';
import { candidatesFor } from '../library/browse';
import { readAllBlocks } from '../library/readAllBlocks';
import { ensureContent } from '../storage/deriveContent';
import { loadWithCurrentState } from '../verify/currentState';

const MOST_SOURCES = 10;
/** How many captures are read that lack some of the quotation's words. */
const MOST_NEAR_CANDIDATES = 16;
/** A capture that lacks more terms than this beyond those of a near one is not read. */
const MOST_BEHIND = 4;
/** So few unread captures are worth waiting for. */
const MOST_TO_READ_FIRST = 20;

/** `lacks` is how many of the quotation's words and pairs of words the capture cannot hold. */
type Candidate = Readonly<{ id: string; lacks: number }>;
type Match = Candidate & Readonly<{ finding: Finding }>;

async function readFewUnread(archive: Archive, pause: Pause): Promise<void> {
  if (archive.unread.size > MOST_TO_READ_FIRST) return;
  for (const id of [...archive.unread]) {
    await pause();
    // One that cannot be read stays unread, and the verdict says so.
    await ensureContent(archive, id).catch(() => undefined);
  }
}

async function rankCandidates(archive: Archive, sought: SoughtQuotation): Promise<Candidate[]> {
  const terms = indexTermsOf(sought);
  const byLack = terms.map((): Candidate[] => []);
  (await candidatesFor(archive, terms)).forEach((count, id) => {
    const lacks = terms.length - count;
    byLack[lacks]?.push({ id, lacks });
  });
  return byLack.flat();
}

/** Reads every capture that may hold all of the quotation's words, then a few that may hold most. */
async function bestMatches(
  archive: Archive,
  sought: SoughtQuotation,
  candidates: readonly Candidate[],
  pause: Pause
): Promise<Match[]> {
  const found: Match[] = [];
  let nearest: Match | undefined;
  let spare = MOST_NEAR_CANDIDATES;
  for (const { id, lacks } of candidates) {
    const best = found[0] ?? nearest;
    // One that ranks with the best so far is always read: it may be the version that agrees.
    const behind = lacks - (best?.lacks ?? 0);
    if (lacks > 0) spare--;
    if (behind > 0 && (found.length > 0 || spare < 0)) break;
    if ((best && behind > MOST_BEHIND) || found.length === MOST_SOURCES) break;
    const finding = await findQuotation(sought, await readAllBlocks(archive, id, pause), pause);
    if (finding && isFound(finding)) found.push({ id, lacks, finding });
    else if (finding && finding.closeness > (nearest?.finding.closeness ?? 0)) {
      nearest = { id, lacks, finding };
    }
    await pause();
  }
  return found.length === 0 && nearest ? [nearest] : found;
}

/** An intact source comes first, then one that shows the words, then the first that had them. */
function byWeight(a: Source, b: Source): number {
  const doubts = ({ capture, reliesOn }: Source): number =>
    2 * Number(capture.integrity !== 'intact') + Number(reliesOn !== 'visible');
  return doubts(a) - doubts(b) || a.capture.capturedAt - b.capture.capturedAt;
}

/** Looks for a quotation in one capture, or with no `id`, in all of them. */
export async function checkQuotation(
  archive: Archive,
  typed: string,
  id: string | undefined,
  signal: AbortSignal
): Promise<QuotationCheck> {
  const sought = seek(accepted(checkTypedQuotation(typed)));
  const pause = createPause(signal);
  if (id === undefined) await readFewUnread(archive, pause);
  const candidates = id === undefined ? await rankCandidates(archive, sought) : [{ id, lacks: 0 }];
  const unreadCount = id === undefined ? archive.unread.size : 0;
  const sources: Source[] = [];
  for (const match of await bestMatches(archive, sought, candidates, pause)) {
    sources.push({ ...match.finding, capture: await loadWithCurrentState(archive, match.id) });
  }
  return { sources: sources.sort(byWeight), unreadCount };
}
