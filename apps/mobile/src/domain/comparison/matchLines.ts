import { refuseIfTooDifferent } from './limits';
import type { Line } from './lines';
import { pairSimilar } from './similarLines';
import type { Pause } from '../../support/pacing';
import { align } from '../alignment/align';
import { longestInOrder } from '../alignment/anchors';

/** A place in the two texts laid over each other, with the line that each has there. */
export type Match = {
  earlier?: Line;
  later?: Line;
  /** Of a moved line: its version at the other end of the move. */
  moved?: Line;
};

/** How alike two lines must be to be one, by how likely that is from where they stand. */
const SIMILARITY = { inSamePlace: 0.2, inSameStretch: 0.4, moved: 0.7 };
/** A shorter line is like another, or part of another, by chance. */
const DISTINCTIVE_LENGTH = 20;
/** A longer paragraph is not searched for its parts, which would take quadratic time. */
const LONGEST_SPLIT = 20_000;

const textsOf = (lines: readonly Line[]): string[] => lines.map(({ text }) => text);

/** Lines that left one place and came to another word for word, each with its other end. */
function exactMoves(removed: readonly Line[], added: readonly Line[]): Map<Line, Line> {
  const waiting = new Map<string, Line[]>();
  for (const line of [...removed].reverse()) {
    const alike = waiting.get(line.text);
    if (alike) alike.push(line);
    else waiting.set(line.text, [line]);
  }
  const moves = new Map<Line, Line>();
  for (const line of added) {
    const origin = waiting.get(line.text)?.pop();
    if (origin) moves.set(origin, line).set(line, origin);
  }
  return moves;
}

/** Lays the lines of a changed stretch over each other, each edited one on its earlier version. */
async function matchStretch(
  removed: readonly Line[],
  added: readonly Line[],
  moves: ReadonlyMap<Line, Line>,
  pause: Pause
): Promise<Match[]> {
  const unmoved = (lines: readonly Line[]): string[] =>
    lines.map((line) => (moves.has(line) ? '' : line.text));
  const least = SIMILARITY[removed.length + added.length === 2 ? 'inSamePlace' : 'inSameStretch'];
  const edits = await pairSimilar(unmoved(removed), unmoved(added), least, pause);
  const matches: Match[] = [];
  let [a, b] = [0, 0];
  for (const [nextA, nextB] of [
    ...longestInOrder(edits),
    [removed.length, added.length] as const,
  ]) {
    for (const earlier of removed.slice(a, nextA)) {
      matches.push({ earlier, moved: moves.get(earlier) });
    }
    for (const later of added.slice(b, nextB)) matches.push({ later, moved: moves.get(later) });
    if (nextA < removed.length) matches.push({ earlier: removed[nextA], later: added[nextB] });
    [a, b] = [nextA + 1, nextB + 1];
  }
  return matches;
}

/** The part of a paragraph that was split off or joined on, if `part` is that to `edit`. */
function sideOfPart(part: Match, edit: Match): 'earlier' | 'later' | null {
  if (part.moved || (part.earlier && part.later) || !edit.earlier || !edit.later) return null;
  const [side, other] = part.earlier
    ? (['earlier', 'later'] as const)
    : (['later', 'earlier'] as const);
  const text = part[side]?.text ?? '';
  const [whole, rest] = [edit[other]?.text ?? '', edit[side]?.text ?? ''];
  if (text.length < DISTINCTIVE_LENGTH || whole.length > LONGEST_SPLIT) return null;
  return whole.includes(text) && !rest.includes(text) ? side : null;
}

/** Puts the parts of a split or joined paragraph together, so that only the break is marked. */
function joinParts(matches: readonly Match[]): Match[] {
  const joined: Match[] = [];
  for (let next of matches) {
    for (let last = joined.at(-1); last; last = joined.at(-1)) {
      const side = sideOfPart(last, next) ?? sideOfPart(next, last);
      const [first, second] = side ? [last[side], next[side]] : [];
      if (!side || !first || !second) break;
      const inArticle = first.inArticle || second.inArticle;
      next = { ...last, ...next, [side]: { text: `${first.text}\n${second.text}`, inArticle } };
      joined.pop();
    }
    joined.push(next);
  }
  return joined;
}

/** Among the lines that are still alone, finds those that were both moved and edited. */
async function addEditedMoves(matches: readonly Match[], pause: Pause): Promise<void> {
  const alone = (side: 'earlier' | 'later'): Match[] =>
    matches.filter(
      (match) =>
        !match.moved &&
        !(match.earlier && match.later) &&
        (match[side]?.text.length ?? 0) >= 2 * DISTINCTIVE_LENGTH
    );
  const [removed, added] = [alone('earlier'), alone('later')];
  const pairs = await pairSimilar(
    removed.map(({ earlier }) => earlier?.text ?? ''),
    added.map(({ later }) => later?.text ?? ''),
    SIMILARITY.moved,
    pause
  );
  for (const [a, b] of pairs) {
    const [from, to] = [removed[a], added[b]] as [Match, Match];
    [from.moved, to.moved] = [to.later, from.earlier];
  }
}

/** Every line of two versions in reading order, each with its counterpart if it has one. */
export async function matchLines(
  earlier: readonly Line[],
  later: readonly Line[],
  pause: Pause
): Promise<Match[]> {
  const stretches = (await align(textsOf(earlier), textsOf(later), pause)).map((stretch) => ({
    start: stretch.earlierStart,
    removed: earlier.slice(stretch.earlierStart, stretch.earlierEnd),
    added: later.slice(stretch.laterStart, stretch.laterEnd),
  }));
  const allRemoved = stretches.flatMap(({ removed }) => removed);
  const allAdded = stretches.flatMap(({ added }) => added);
  refuseIfTooDifferent(textsOf(allRemoved.concat(allAdded)));
  const moves = exactMoves(allRemoved, allAdded);

  const matches: Match[] = [];
  let [a, b] = [0, 0];
  for (const { start, removed, added } of [
    ...stretches,
    { start: earlier.length, removed: [], added: [] },
  ]) {
    while (a < start) matches.push({ earlier: earlier[a++], later: later[b++] });
    for (const match of joinParts(await matchStretch(removed, added, moves, pause))) {
      matches.push(match);
    }
    [a, b] = [a + removed.length, b + added.length];
  }
  await addEditedMoves(matches, pause);
  return matches;
}
