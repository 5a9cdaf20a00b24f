import { BODY, COMMENTS, CONTENT, ELSEWHERE, UNSEEN, WIDGET } from './hints';
import { holdsLine, type Line, lineCount, type Outline, type Part } from './outline';

/** How much of its prose counts in a part with such hints. Hints can be wrong, so some does. */
const TRUST = { comments: 0.1, elsewhere: 0.25, doubtful: 0.5 };
/** Prose counts for less above the headline, and the more prose stands between the two. */
const NEARNESS = { above: 0.4, farBelow: 0.3, halfwayAfter: 2000 };
/** What a group of lines passes to its parent. So the closest part around the text wins. */
const PASSED_ON = 0.45;
const BODY_BONUS = 1.3;
/** These are never the core, or the short lines beside them would be left out. */
const PIECES_OF_TEXT = ['p', 'pre', 'table'];
const RUNNING_TEXT_GROUPS = ['ul', 'ol', 'li', 'dl', 'dd', 'blockquote'];

function trustIn({ hints }: Part): number {
  if (hints & BODY) return 1;
  if (hints & COMMENTS) return TRUST.comments;
  if (hints & ELSEWHERE) return hints & CONTENT ? TRUST.doubtful : TRUST.elsewhere;
  return hints & (UNSEEN | WIDGET) ? TRUST.doubtful : 1;
}

/** Each part's own prose, weighed by where it stands. */
function weighProse({ parts, lines }: Outline, headline: Line | null): Map<Part, number> {
  const trust = new Map<Part | null, number>();
  for (const part of parts) {
    const own = holdsLine(part, headline) ? 1 : trustIn(part);
    trust.set(part, Math.min(trust.get(part.parent) ?? 1, own));
  }
  const weights = new Map<Part, number>();
  let between = 0;
  for (const { prose, part, position } of lines) {
    if (prose === 0) continue;
    const trusted = prose * (trust.get(part) ?? 1);
    let nearness = 1;
    if (headline && position < headline.position) nearness = NEARNESS.above;
    else if (headline) {
      nearness =
        NEARNESS.farBelow + (1 - NEARNESS.farBelow) / (1 + between / NEARNESS.halfwayAfter);
      between += trusted;
    }
    weights.set(part, (weights.get(part) ?? 0) + trusted * nearness);
  }
  return weights;
}

/** The part where the page's prose is thickest. The article may reach beyond it. */
export function findCore(outline: Outline, headline: Line | null): Part {
  const weights = weighProse(outline, headline);
  let [best, bestScore] = [outline.page, 0];
  for (const part of [...outline.parts].reverse()) {
    const weight = weights.get(part);
    if (weight === undefined) continue;
    const { parent, length, linkLength, hints, region } = part;
    if (parent) {
      const isWrapped = lineCount(parent) === lineCount(part);
      const passesAll =
        isWrapped || lineCount(part) === 1 || RUNNING_TEXT_GROUPS.includes(region.name);
      weights.set(parent, (weights.get(parent) ?? 0) + weight * (passesAll ? 1 : PASSED_ON));
    }
    const score = weight * (hints & BODY ? BODY_BONUS : 1) * (1 - linkLength / length);
    if (score > bestScore && !PIECES_OF_TEXT.includes(region.name))
      [best, bestScore] = [part, score];
  }
  return best;
}
