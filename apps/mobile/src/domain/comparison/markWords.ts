import type { Piece } from './changes';
import type { Pause } from '../../support/pacing';
import { align } from '../alignment/align';
import type { Stretch } from '../alignment/stretch';
import { type Token, tokenise } from '../alignment/tokens';

/** Up to this many tokens between two longer changes are shared by chance, such as "of the". */
const CHANCE_TOKENS = 2;
const LONG_CHANGE = 4;

const sizeOf = (stretch: Stretch): number =>
  Math.max(stretch.earlierEnd - stretch.earlierStart, stretch.laterEnd - stretch.laterStart);

/** Makes a rewritten phrase one change, which reads better than its scraps. */
function joinRewrites(differences: readonly Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (let next of differences) {
    for (let last = joined.at(-1); last; last = joined.at(-1)) {
      const shared = next.earlierStart - last.earlierEnd;
      const [shorter, longer] = [sizeOf(last), sizeOf(next)].sort((a, b) => a - b) as [
        number,
        number,
      ];
      if (shared > Math.min(CHANCE_TOKENS, shorter) || longer < LONG_CHANGE) break;
      next = { ...next, earlierStart: last.earlierStart, laterStart: last.laterStart };
      joined.pop();
    }
    joined.push(next);
  }
  return joined;
}

const leadingSpace = (text: string): string => text.slice(0, text.length - text.trimStart().length);
const trailingSpace = (text: string): string => text.slice(text.trimEnd().length);

/** The text from one shared token to the next, less the spacing that both versions have. */
function changeOf(removed: string, added: string): Piece[] {
  const before = leadingSpace(removed) === leadingSpace(added) ? leadingSpace(added) : '';
  [removed, added] = [removed.slice(before.length), added.slice(before.length)];
  const after = trailingSpace(removed) === trailingSpace(added) ? trailingSpace(added) : '';
  return [
    { kind: 'same', text: before },
    { kind: 'removed', text: removed.slice(0, removed.length - after.length) },
    { kind: 'added', text: added.slice(0, added.length - after.length) },
    { kind: 'same', text: after },
  ];
}

/** What lies between two tokens, or between a token and an end of the text. */
const textBetween = (text: string, tokens: readonly Token[], start: number, end: number): string =>
  text.slice(tokens[start - 1]?.end ?? 0, tokens[end]?.start);

/** Two versions of a line laid over each other. Not even a changed space is left out. */
export async function markWords(earlier: string, later: string, pause: Pause): Promise<Piece[]> {
  const [old, fresh] = [await tokenise(earlier, pause), await tokenise(later, pause)];
  const textOf = ({ text }: Token): string => text;
  const differences = joinRewrites(await align(old.map(textOf), fresh.map(textOf), pause));

  const pieces: { kind: Piece['kind']; text: string }[] = [];
  function write({ kind, text }: Piece): void {
    const last = pieces.at(-1);
    if (last?.kind === kind) last.text += text;
    else if (text !== '') pieces.push({ kind, text });
  }

  for (let a = 0, b = 0, next = 0; a <= old.length; a++, b++) {
    const difference = differences[next]?.earlierStart === a ? differences[next++] : undefined;
    const removed = textBetween(earlier, old, a, difference?.earlierEnd ?? a);
    const added = textBetween(later, fresh, b, difference?.laterEnd ?? b);
    if (removed === added) write({ kind: 'same', text: added });
    else changeOf(removed, added).forEach(write);
    if (difference) [a, b] = [difference.earlierEnd, difference.laterEnd];
    write({ kind: 'same', text: old[a]?.text ?? '' });
    if (a % 2048 === 0) await pause();
  }
  return pieces;
}
