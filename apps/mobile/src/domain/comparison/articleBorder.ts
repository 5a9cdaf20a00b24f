import type { Line } from './lines';
import type { Match } from './matchLines';
import { openingMatcher } from './overlookedOpening';
import { overlookedProse } from './overlookedProse';

/** Whether both versions, neither or only one put an unchanged line in the article. */
type Place = 'inside' | 'outside' | 'disputed';

/** A changed line this long is the article's if either version says so. */
const PROSE_LENGTH = 200;
/** A paragraph that was corrected, and not replaced, keeps this much of its start or its end. */
const KEPT_LENGTH = 30;

function placeOf({ earlier, later }: Match): Place | undefined {
  if (!earlier || !later || earlier.text !== later.text) return undefined;
  if (earlier.inArticle !== later.inArticle) return 'disputed';
  return later.inArticle ? 'inside' : 'outside';
}

function nearestBefore(places: readonly (Place | undefined)[]): (Place | undefined)[] {
  let last: Place | undefined;
  return places.map((place) => (last = place ?? last));
}

const articleText = (lines: readonly Line[]): string =>
  lines
    .filter(({ inArticle }) => inArticle)
    .map(({ text }) => text)
    .join('\n');

const withoutFigures = ({ text }: Line): string => text.replace(/\d+/g, '');

function isCorrection({ earlier, later }: Match): boolean {
  if (!earlier || !later) return false;
  return (
    later.text.startsWith(earlier.text.slice(0, KEPT_LENGTH)) ||
    later.text.endsWith(earlier.text.slice(-KEPT_LENGTH))
  );
}

/** Whether a changed line was found to be the article's, given the unchanged lines around it. */
function isFoundInArticle(
  { earlier, later, moved }: Match,
  around: readonly (Place | undefined)[]
): boolean {
  const versions = [earlier, later, moved].filter((line) => line !== undefined);
  const inArticle = versions.filter((line) => line.inArticle);
  if (inArticle.length !== 1) return inArticle.length === 2;
  if (inArticle.some(({ text }) => text.length >= PROSE_LENGTH)) return true;
  // A counter or a moved link at the article's edge may fall on either side of its border.
  const isCounter = earlier && later && withoutFigures(earlier) === withoutFigures(later);
  if (isCounter || moved) return around.every((place) => place === 'inside');
  return around.includes('inside') || !around.includes('disputed');
}

/**
 * Says of each line whether it is the article's. The article is found in each version apart, so
 * its border may differ between them, or be wrong in both. A wrong "Same article" misleads more
 * than a wrong "Article changed", so a doubtful paragraph counts as the article's.
 */
export function placeInArticle(matches: readonly Match[]): boolean[] {
  const places = matches.map(placeOf);
  const before = nearestBefore(places);
  const after = nearestBefore([...places].reverse()).reverse();
  const earlierLines = matches.flatMap(({ earlier }) => earlier ?? []);
  const laterLines = matches.flatMap(({ later }) => later ?? []);
  // When a sidebar moves past the article, it may be the article that is aligned as moved.
  const isSameArticle = articleText(earlierLines) === articleText(laterLines);
  const changesOpening = openingMatcher([earlierLines, laterLines]);
  const overlooked = new Set([earlierLines, laterLines].flatMap(overlookedProse));
  const isOverlooked = matches.map(({ earlier, later }) =>
    [earlier, later].every((line) => !line || overlooked.has(line))
  );

  return matches.map((match, index) => {
    if (places[index]) return places[index] !== 'outside' || isOverlooked[index] === true;
    if (changesOpening(match)) return true;
    if (!isSameArticle && isFoundInArticle(match, [before[index], after[index]])) return true;
    if (!isOverlooked[index]) return false;
    // Adverts and teasers are swapped whole. A text is corrected, or grows beside its other parts.
    if (isCorrection(match)) return true;
    return [index - 1, index + 1].some((beside) => places[beside] && isOverlooked[beside]);
  });
}
