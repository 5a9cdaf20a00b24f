import type { ClutterTest } from './clutter';
import { NOTES } from './hints';
import { proseOf } from './measures';
import { holdsLine, type Line, type Outline, type Part, partsAround } from './outline';

/** What a wider part must add, as a share of the core's prose: at first, and at each later step. */
const NEEDED_GAIN = { first: 0.15, later: 0.1 };
/** Against its prose stand each line that it adds, and a little of the clutter. */
const COSTS = { line: 20, clutterShare: 0.3, clutterLength: 100 };
/** Prose that is set in the same way as the core's is likely to be more of it. */
const LIKENESS_BONUS = 4;
/** With less of the prose than this above the headline, the article starts below it. */
const MOST_PROSE_ABOVE_HEADLINE = 0.15;
const SOLID = { prose: 30, linkShare: 0.3, linkShareInSentence: 0.5 };
const APPEAL =
  /follow (?:us|@|him|her)|subscribe\b|sign up|newsletter|click here|share (?:it|this)/i;
const MAX_APPEAL_LENGTH = 200;
const MAX_LABEL_LENGTH = 100;

/** The look of the core, and that of its paragraphs where most share one. */
function looksOf({ region, children, prose }: Part): Set<number> {
  const proseByLook = new Map([[region.look, prose]]);
  for (const child of children) {
    proseByLook.set(child.region.look, (proseByLook.get(child.region.look) ?? 0) + child.prose);
  }
  return new Set(
    [...proseByLook].flatMap(([look, sum]) => (look && sum > prose / 2 ? [look] : []))
  );
}

/** The core, or the part around it if the text goes on there, as it does between advertisements. */
export function widen(
  core: Part,
  { lines }: Outline,
  headline: Line | null,
  isClutter: ClutterTest
): Part {
  const looks = looksOf(core);
  const isLikeCore = ({ region }: Line): boolean =>
    [region, region.parent].some((each) => each !== null && looks.has(each.look));
  const top = headline && headline.position < core.end ? headline.position : 0;
  let [best, inner] = [core, core];
  let [gain, needed] = [0, core.prose * NEEDED_GAIN.first];
  for (const outer of partsAround(core)) {
    if (inner.region.name === 'article' && holdsLine(inner, headline)) break;
    const before = lines.slice(Math.max(outer.start, top), inner.start);
    for (const line of before.concat(lines.slice(inner.end, outer.end))) {
      const { prose, length } = line;
      if (isClutter(line)) gain -= Math.min(length, COSTS.clutterLength) * COSTS.clutterShare;
      else if (isLikeCore(line)) gain += prose * LIKENESS_BONUS;
      else if (line.region.allHints & NOTES) gain += length;
      else if (line.kind !== 'paragraph' && line.kind !== 'item')
        gain += prose - length * line.linkShare;
      else gain += prose - (length - prose) - COSTS.line;
    }
    if (gain > needed) [best, needed] = [outer, gain + core.prose * NEEDED_GAIN.later];
    inner = outer;
  }
  return best;
}

/** The article neither starts nor ends on a stray label, date or link. */
function isSolid({ kind, prose, endsSentence, linkShare, region }: Line): boolean {
  if (region.name === 'dd' || (kind === 'item' && region.allHints & NOTES)) return true;
  if (prose > SOLID.prose || (prose > 0 && (endsSentence || region.name === 'p'))) return true;
  if (kind === 'paragraph' && endsSentence && linkShare < SOLID.linkShareInSentence) return true;
  return kind !== 'paragraph' && kind !== 'heading' && linkShare < SOLID.linkShare;
}

/** It asks the reader for something, or introduces what has been left out. */
export const isAppeal = ({ length, opening, linkShare }: Line): boolean =>
  opening.endsWith(':')
    ? length < MAX_LABEL_LENGTH
    : length < MAX_APPEAL_LENGTH && linkShare > 0 && APPEAL.test(opening);

/** The lines of the article's text, from the part that holds it. */
export function textIn(
  root: Part,
  { lines }: Outline,
  headline: Line | null,
  isClutter: ClutterTest
): Line[] {
  let { start } = root;
  if (headline && holdsLine(root, headline)) {
    const above = proseOf(lines.slice(start, headline.position));
    if (above < root.prose * MOST_PROSE_ABOVE_HEADLINE) start = headline.position + 1;
  }
  const kept = lines.slice(start, root.end).filter((line) => !isClutter(line));
  let first = kept.findIndex(isSolid);
  while (kept[first - 1]?.kind === 'heading') first--;
  const isOwnParagraph = ({ part, linkShare }: Line): boolean =>
    part.parent === root && part.region.name === 'p' && linkShare === 0;
  const last = kept.findLastIndex(
    (line) => (isSolid(line) || isOwnParagraph(line)) && !isAppeal(line)
  );
  return kept.slice(first, last + 1);
}
