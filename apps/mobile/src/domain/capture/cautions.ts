import type { Capture, CaptureFacts } from './capture';
import { withoutFragment } from '../../support/urls';
import { isHtml } from '../extraction/mediaType';
import type { PageContent } from '../extraction/page';
import { refreshTarget } from '../walls/metaRefresh';
import { recogniseWall, type WallKind } from '../walls/recogniseWall';
import type { Addresses } from '../walls/redirects';

type Response = Pick<CaptureFacts, 'httpStatus' | 'contentType'>;
type Cautioned = Response & Pick<Capture, 'caution' | 'cautionDismissed'>;
type Words = readonly [what: string, why: string];

/** The keys are stored in a capture's details, so none may be renamed. */
const CAUTIONS: Readonly<Record<WallKind, Words>> = {
  'bot-check': ['a bot check', 'The site may have refused the app instead of sending the page.'],
  consent: ['a consent page', 'The site may show the page only after a choice about cookies.'],
  'sign-in': ['a sign-in page', 'The site may show the page only to its members.'],
  'needs-scripts': [
    'an empty shell',
    'It has almost no text of its own. The site may need scripts to show the page.',
  ],
  'little-text': [
    'an empty page',
    'It has almost no text. The site may need scripts or a sign-in.',
  ],
  'error-page': ['an error page', 'The page may have been moved or removed.'],
  parked: ['a parked domain', 'The site that was at this address may be gone.'],
  'home-page': ['the home page', 'The address was redirected, so its own page may be gone.'],
  forwarding: ['a forwarding page', 'It seems only to lead to another address.'],
};

/** These say more than the status of a refusal does. */
const EXPLAIN_A_REFUSAL: readonly WallKind[] = ['bot-check', 'consent', 'sign-in', 'parked'];

const isKnown = (caution: string): caution is WallKind => Object.hasOwn(CAUTIONS, caution);
const isSuccess = (status: number): boolean => status >= 200 && status < 300;

/** A backup or package from a later version may name a kind that this one does not know. */
const wordsFor = (caution: string): Words =>
  isKnown(caution) ? CAUTIONS[caution] : ['the wrong page', 'Read it before you rely on it.'];

function notHtml(contentType: string | null): string {
  return `This is not an HTML page (${contentType?.slice(0, 100) || 'no content type'})`;
}

/** The questions to put to the user before a response is saved. */
export function warningsBeforeSaving({ httpStatus, contentType }: Response): string[] {
  return [
    ...(isSuccess(httpStatus) ? [] : [`Server returned ${httpStatus}`]),
    ...(isHtml(contentType) ? [] : [notHtml(contentType)]),
  ].map((warning) => `${warning} — save anyway?`);
}

/** Names the reason why a response may not be the page that the user meant to keep. */
export function detectCaution(page: PageContent, facts: Response & Addresses): WallKind | null {
  const kind = isHtml(facts.contentType) ? recogniseWall(page, facts) : null;
  if (isSuccess(facts.httpStatus)) return kind;
  return kind !== null && EXPLAIN_A_REFUSAL.includes(kind) ? kind : 'error-page';
}

/** Where a page that only forwards by meta refresh leads. */
export function forwardsTo(page: PageContent, finalUrl: string): string | null {
  const target = refreshTarget(page.machinery.refresh, finalUrl);
  if (target === null) return null;
  return recogniseWall(page, { requestedUrl: finalUrl, finalUrl }) === 'forwarding' ? target : null;
}

function describeCautions({ httpStatus, contentType, caution }: Cautioned): string[] {
  const cautions: string[] = [];
  if (!isSuccess(httpStatus)) {
    cautions.push(`The server answered ${httpStatus}, so this may be an error page.`);
  }
  if (!isHtml(contentType)) cautions.push(`${notHtml(contentType)}.`);
  if (caution !== null && (isSuccess(httpStatus) || caution !== 'error-page')) {
    const [what, why] = wordsFor(caution);
    cautions.push(`This may be ${what}. ${why}`);
  }
  return cautions;
}

/** Reasons why an intact capture may still not be the page, until the user dismisses them. */
export function contentCautions(capture: Cautioned): string[] {
  return capture.cautionDismissed ? [] : describeCautions(capture);
}

/** A report's reader must judge for themselves, so a dismissed caution stays, and says so. */
export function reportedCautions(capture: Cautioned): string[] {
  const remark = capture.cautionDismissed ? ' This caution was dismissed in the app.' : '';
  return describeCautions(capture).map((text) => text + remark);
}

/** A few words for a list's row. Null unless the capture is flagged. */
export function shortCaution(
  capture: Pick<Cautioned, 'caution' | 'cautionDismissed'>
): string | null {
  if (capture.caution === null || capture.cautionDismissed) return null;
  return `May be ${wordsFor(capture.caution)[0]}`;
}

export function wasRedirected(capture: Addresses): boolean {
  return withoutFragment(capture.requestedUrl) !== withoutFragment(capture.finalUrl);
}
