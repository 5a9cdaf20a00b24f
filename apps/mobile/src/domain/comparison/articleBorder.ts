import type { Match } from './matchLines';

/** Whether both versions, neither or only one put an unchanged line in the article. */
type Place = 'inside' | 'outside' | 'disputed';

/** A changed line this long is the article's if either version says so. */
const PROSE_LENGTH = 200;

function placeOf({ earlier, later }: Match): Place | undefined {
  if (!earlier || !later || earlier.text !== later.text) return undefined;
  if (earlier.inArticle !== later.inArticle) return 'disputed';
  return later.inArticle ? 'inside' : 'outside';
}

function nearestBefore(places: readonly (Place | undefined)[]): (Place | undefined)[] {
  let last: Place | undefined;
  return places.map((place) => (last = place ?? last));
}

function articleText(matches: readonly Match[], side: 'earlier' | 'later'): string {
  return matches
    .filter((match) => match[side]?.inArticle)
    .map((match) => match[side]?.text)
    .join('\n');
}

/**
 * Says of each line whether it is the article's. The article is found in each version apart, so
 * its border may differ between them. Where it does, the unchanged lines around a change decide.
 */
export function placeInArticle(matches: readonly Match[]): boolean[] {
  const places = matches.map(placeOf);
  const before = nearestBefore(places);
  const after = nearestBefore([...places].reverse()).reverse();
  // When a sidebar moves past the article, it may be the article that is aligned as moved.
  const isSameArticle = articleText(matches, 'earlier') === articleText(matches, 'later');

  return matches.map(({ earlier, later, moved }, index) => {
    if (places[index]) return places[index] !== 'outside';
    const versions = [earlier, later, moved].filter((line) => line !== undefined);
    const inArticle = versions.filter((line) => line.inArticle);
    if (isSameArticle || inArticle.length === 0) return false;
    if (inArticle.length === 2) return true;
    if (inArticle.some(({ text }) => text.length >= PROSE_LENGTH)) return true;
    const around = [before[index], after[index]];
    if (versions.length === 2) return around.every((place) => place === 'inside');
    return around.includes('inside') || !around.includes('disputed');
  });
}
