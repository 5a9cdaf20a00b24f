import { fold } from './fold';

export type SnippetPiece = Readonly<{ text: string; matched: boolean }>;

type Span = readonly [start: number, end: number];

const LEAD = 36;
const TAIL = 110;
/** How far folding usually moves a match from its place in the written text. */
const DRIFT = 32;

/** What belongs to the character before it: marks, a low surrogate, kana voicing, Hangul jamo. */
const CONTINUATION = /[\p{M}\uff9e\uff9f\u1160-\u11ff]|[\udc00-\udfff]/u;

/** The first place at or after `index` where folding the two sides apart changes nothing. */
function boundaryFrom(text: string, index: number): number {
  let at = index;
  while (at < text.length && CONTINUATION.test(text.charAt(at))) at++;
  return Math.min(at, text.length);
}

/** The written character that gave the folded text its unit at `offset`, found by halving. */
function characterAt(text: string, offset: number): Span {
  let [start, end, remaining] = [0, text.length, offset];
  for (;;) {
    let middle = boundaryFrom(text, Math.max(start + 1, (start + end) >> 1));
    if (middle >= end) middle = boundaryFrom(text, start + 1);
    if (middle >= end) return [start, end];
    const leftLength = fold(text.slice(start, middle)).length;
    if (remaining < leftLength) end = middle;
    else [start, remaining] = [middle, remaining - leftLength];
  }
}

function matchesIn(text: string, terms: readonly string[]): Span[] {
  const folded = fold(text);
  const spans: Span[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      spans.push([at, at + term.length]);
    }
  }
  // Where each character folded to itself or its lower case, the offsets already agree.
  const aligned = folded === text.toLowerCase() && folded.length === text.length;
  return spans
    .sort(([a], [b]) => a - b)
    .map((span) =>
      aligned ? span : [characterAt(text, span[0])[0], characterAt(text, span[1] - 1)[1]]
    );
}

/** Where a term starts in the written text. Folding is slow, so it looks near `guess` first. */
function locate(text: string, term: string, guess: number): number {
  const near: Span = [Math.max(0, guess - DRIFT), guess + term.length + DRIFT];
  for (const [from, to] of [near, [0, text.length]] as const) {
    const start = boundaryFrom(text, from);
    const stretch = text.slice(start, boundaryFrom(text, to));
    const at = fold(stretch).indexOf(term);
    if (at >= 0) return start + characterAt(stretch, at)[0];
  }
  return 0;
}

function windowAround(text: string, term: string, guess: number): Span {
  const matchStart = locate(text, term, guess);
  const rest = text.slice(matchStart, matchStart + term.length * 4 + TAIL);
  const matchEnd = matchStart + characterAt(rest, term.length - 1)[1];
  let start = boundaryFrom(text, Math.max(0, matchStart - LEAD));
  const space = start > 0 ? text.slice(start, matchStart).search(/\s/) : -1;
  start += space + 1;
  return [start, boundaryFrom(text, matchEnd + TAIL)];
}

/** An excerpt around the first term, with every term marked as the source wrote it. */
export function buildSnippet(source: string, terms: readonly string[], guess = 0): SnippetPiece[] {
  const [start, end] = windowAround(source, terms[0] ?? '', guess);
  const text = source.slice(start, end).replace(/\n/g, ' ');
  const pieces: SnippetPiece[] = [{ text: start > 0 ? '…' : '', matched: false }];
  let at = 0;
  for (const [from, to] of matchesIn(text, terms)) {
    if (to <= at) continue;
    pieces.push({ text: text.slice(at, from), matched: false });
    pieces.push({ text: text.slice(Math.max(at, from), to), matched: true });
    at = to;
  }
  pieces.push({ text: text.slice(at) + (end < source.length ? '…' : ''), matched: false });
  return pieces.filter((piece) => piece.text);
}
