import { fold } from './fold';
import { boundaryFrom, type Span, Unfolder } from './unfold';
import { collapseWhitespace } from '../../support/whitespace';

export type SnippetPiece = Readonly<{ text: string; matched: boolean }>;

const LEAD = 36;
const TAIL = 110;
/** The most of a match that a snippet shows. */
const LONGEST_MATCH = 256;

/** Where any of the terms is in a folded text, in order, with overlapping matches joined. */
function matchesIn(folded: string, terms: readonly string[]): Span[] {
  const spans: [number, number][] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      spans.push([at, at + term.length]);
    }
  }
  const joined: typeof spans = [];
  for (const span of spans.sort(([a], [b]) => a - b)) {
    const last = joined.at(-1);
    if (last && span[0] < last[1]) last[1] = Math.max(last[1], span[1]);
    else joined.push(span);
  }
  return joined;
}

function windowAround(text: string, [matchStart, matchEnd]: Span): Span {
  const start = boundaryFrom(text, Math.max(0, matchStart - LEAD));
  const space = start > 0 ? text.slice(start, matchStart).search(/\s/) : -1;
  return [Math.min(start + space + 1, matchStart), boundaryFrom(text, matchEnd + TAIL)];
}

/**
 * An excerpt around `lead`, with every term marked as the source wrote it. Null if the source does
 * not hold the lead.
 */
export function buildSnippet(
  source: string,
  lead: string,
  terms: readonly string[]
): SnippetPiece[] | null {
  const whole = source.trim();
  const [first = '', ...shown] = [lead, ...terms].map((term) => term.slice(0, LONGEST_MATCH));
  const found = fold(whole).indexOf(first);
  if (found < 0) return null;
  const match = new Unfolder(whole).spanOf([found, found + first.length]);
  const [start, end] = windowAround(whole, match);
  const text = collapseWhitespace(whole.slice(start, end));

  const unfolder = new Unfolder(text);
  const pieces: SnippetPiece[] = [{ text: start > 0 ? '…' : '', matched: false }];
  let at = 0;
  for (const span of matchesIn(fold(text), shown)) {
    const [from, to] = unfolder.spanOf(span);
    pieces.push({ text: text.slice(at, from), matched: false });
    pieces.push({ text: text.slice(Math.max(at, from), to), matched: true });
    at = to;
  }
  pieces.push({ text: text.slice(at) + (end < whole.length ? '…' : ''), matched: false });
  return pieces.filter((piece) => piece.text);
}
