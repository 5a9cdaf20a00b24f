import { emptinessOf } from './emptiness';
import { glanceAt } from './glance';
import { refreshTarget } from './metaRefresh';
import { type Addresses, fellBackToHome, placesSentTo } from './redirects';
import { POINTS, type Verdict, weighSigns } from './weighSigns';
import type { PageContent } from '../extraction/page';

export type WallKind =
  Verdict['kind'] | 'needs-scripts' | 'little-text' | 'home-page' | 'forwarding';

/** Enough for "This page has moved", and an apology. */
const FORWARDING_PROSE = 500;
const NO_SCRIPTS_PAGE =
  /(?:no|disabled?|enable|require)[-_]?(?:js|(?:java)?script)|javascript[-_]?(?:disabled|required)/i;

function recogniseContent(page: PageContent, addresses: Addresses): WallKind | null {
  const glance = glanceAt(page);
  if (!glance) return null;
  const { requestedUrl, finalUrl } = addresses;
  const target = refreshTarget(page.machinery.refresh, finalUrl);
  const places = [finalUrl, target ?? finalUrl].flatMap((to) => placesSentTo(requestedUrl, to));
  const verdict = weighSigns({ page, glance, finalUrl, places });

  // A wall's own refresh leads to its challenge, or to a page that asks for scripts.
  const isSurelyAWall = verdict !== null && verdict.points >= POINTS.place;
  const forwards = target !== null && !isSurelyAWall && !NO_SCRIPTS_PAGE.test(target);
  if (forwards && glance.proseLength < FORWARDING_PROSE) return 'forwarding';
  return verdict?.kind ?? emptinessOf(page, glance);
}

/** What stands in the place of the page that was asked for, if anything seems to. */
export function recogniseWall(page: PageContent, addresses: Addresses): WallKind | null {
  return recogniseContent(page, addresses) ?? (fellBackToHome(addresses) ? 'home-page' : null);
}
