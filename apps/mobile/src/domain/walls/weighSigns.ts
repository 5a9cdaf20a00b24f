import { type Glance, MOST_PROSE } from './glance';
import { BOT_CHECK } from './signs/botCheck';
import { CONSENT, POLICY_NAME } from './signs/consent';
import { ERROR_PAGE } from './signs/errorPage';
import { PARKED } from './signs/parked';
import { SIGN_IN } from './signs/signIn';
import type { Signs } from './signs/signs';
import type { PageContent } from '../extraction/page';

export type Verdict = Readonly<{
  kind: 'bot-check' | 'consent' | 'sign-in' | 'parked' | 'error-page';
  points: number;
}>;

type Evidence = Readonly<{
  page: PageContent;
  glance: Glance;
  finalUrl: string;
  /** The parts of any address to which the visitor was sent on. */
  places: readonly string[];
}>;

export const POINTS = {
  place: 3,
  banner: 3,
  name: 2,
  vendor: 2,
  opening: 1,
  saying: 1,
  password: 1,
} as const;

/** The more prose a page has, the more points it takes to call it a wall. The index is the points. */
const PROSE_OUTWEIGHED = [0, 300, 700, 1500, 3000];
const SHORT_PROSE = 700;
const BARE_PAGE = 1200;

type Sign = keyof typeof POINTS;
type Found = Partial<Record<Sign, boolean>>;

const total = (found: Found): number =>
  (Object.keys(found) as Sign[]).reduce((sum, sign) => sum + (found[sign] ? POINTS[sign] : 0), 0);

const ownProse = (glance: Glance): number => glance.proseLength - glance.linkedProseLength;

/** A page at `/status/404` that is called "404" and has much to say is about that error. */
function isSubject(name: string, { glance, finalUrl }: Evidence): boolean {
  const ending = finalUrl.toLowerCase().replace(/\/$/, '').split('/').pop() ?? '';
  const isInAddress = name.split(' ').some((word) => word.length > 2 && ending.includes(word));
  return isInAddress && glance.proseLength > SHORT_PROSE;
}

const isMostlyBanner = ({ names, consentLength, textLength }: Glance): boolean =>
  consentLength > textLength / 2 && !names.some((name) => POLICY_NAME.test(name));

function findSigns(signs: Signs, evidence: Evidence): Found {
  const { page, glance, places } = evidence;
  const found = {
    place: places.some((place) => signs.places.test(place)),
    name: glance.names.some((name) => signs.names.test(name) && !isSubject(name, evidence)),
    vendor: page.machinery.sources.some((source) => signs.sources?.test(source.toLowerCase())),
  };
  // Looking for sayings is the slow part, and on a longer page they alone would decide nothing.
  if (total(found) === 0 && ownProse(glance) >= SHORT_PROSE && !isMostlyBanner(glance))
    return found;
  const says = (text: string): boolean => signs.sayings.some((saying) => saying.test(text));
  // Under a headline of its own, a page may open by speaking of a wall without being one.
  const mayReport = total(found) === 0 && glance.hasHeadline && !glance.names.some(says);
  return { ...found, opening: !mayReport && says(glance.opening), saying: says(glance.messages) };
}

/** Many sites have a password field in every page's margin, so alone it needs a nearly bare page. */
function signInPoints(evidence: Evidence): number {
  const found = findSigns(SIGN_IN, evidence);
  const { textLength, hasHeadline } = evidence.glance;
  const counts = total(found) > 0 || (textLength < BARE_PAGE && !hasHeadline);
  return total({ ...found, password: counts && evidence.page.machinery.passwordCount > 0 });
}

/** A banner's buttons count only where the banner is most of the page, and the page is no policy. */
function consentPoints(evidence: Evidence): number {
  const { place, name, saying } = findSigns(CONSENT, evidence);
  return total({ place, name, banner: saying && isMostlyBanner(evidence.glance) });
}

/** The kind of wall with the most signs, if they outweigh what the page has to say for itself. */
export function weighSigns(evidence: Evidence): Verdict | null {
  const { glance } = evidence;
  const verdicts: Verdict[] = [
    { kind: 'bot-check', points: total(findSigns(BOT_CHECK, evidence)) },
    { kind: 'parked', points: total(findSigns(PARKED, evidence)) },
    { kind: 'error-page', points: total(findSigns(ERROR_PAGE, evidence)) },
    { kind: 'sign-in', points: signInPoints(evidence) },
    { kind: 'consent', points: consentPoints(evidence) },
  ];
  const best = verdicts.reduce((a, b) => (b.points > a.points ? b : a));
  const points = best.points - (glance.isLikeAnArticle ? 1 : 0);
  return points > 0 && ownProse(glance) < (PROSE_OUTWEIGHED[points] ?? MOST_PROSE) ? best : null;
}
