import { negationsIn, omissionAfter } from './gaps';
import type { Placement, Range } from './placement';
import type { Reading } from './readings';
import type { Excerpt } from './sourceText';
import type { Passage } from '../search/passage';

/** `omitted` is what an ellipsis or a bracket stands for, and `context` lies around the passage. */
export type MarkedText = readonly Readonly<{
  kind: 'context' | 'same' | 'omitted' | 'differs';
  text: string;
}>[];

/** What one page has to say to a quotation. */
export type Finding = Readonly<{
  isExact: boolean;
  closeness: number;
  reliesOn: Reading['reliesOn'];
  passage: Passage;
  source: MarkedText;
  quotation: MarkedText;
  /** Words such as "not" among the omitted ones, or put in by a bracket. */
  negations: readonly string[];
}>;

type Marking = readonly [...Range, kind: 'omitted' | 'differs'];

const CONTEXT_LENGTH = 60;

function marked(text: string, [from, to]: Range, markings: readonly Marking[]): MarkedText {
  const pieces: MarkedText[number][] = [];
  let done = from;
  for (const [start, end, kind] of [...markings].sort((a, b) => a[0] - b[0])) {
    pieces.push({ kind: 'same', text: text.slice(done, start) });
    pieces.push({ kind, text: text.slice(start, end) });
    done = end;
  }
  pieces.push({ kind: 'same', text: text.slice(done, to) });
  return pieces.filter((piece) => piece.text !== '');
}

/** The rest of the passage's paragraph, as far as it is near. It may turn the meaning round. */
function contextOf({ text, terms }: Excerpt, [start, end]: Range): [string, string] {
  const lineStart = start && text.lastIndexOf('\n', start - 1) + 1;
  const lineEnd = `${text}\n`.indexOf('\n', end);
  const from = terms.find((term) => term.start >= start - CONTEXT_LENGTH)?.start ?? start;
  const to = terms.find((term) => term.end >= end + CONTEXT_LENGTH)?.end ?? text.length;
  return [
    from > lineStart + 1 ? `… ${text.slice(from, start)}` : text.slice(lineStart, start),
    to < lineEnd - 1 ? `${text.slice(end, to)} …` : text.slice(end, lineEnd),
  ];
}

export function describePlacement(
  typed: string,
  excerpt: Excerpt,
  { isExact, spans, sourceDifferences, typedDifferences, closeness }: Placement
): Omit<Finding, 'reliesOn'> {
  const { text, terms } = excerpt;
  const inText = ([start, end]: Range): Range => [
    terms[start]?.start ?? 0,
    terms[end - 1]?.end ?? 0,
  ];
  const range = inText([spans[0]?.[0] ?? 0, spans.at(-1)?.[1] ?? 0]);
  // An omission that holds a difference is marked as that.
  const omissions = spans
    .map((_, index) => omissionAfter(index, spans, terms))
    .filter((omission) => omission !== null)
    .filter(([start, end]) => !sourceDifferences.some(([at]) => at >= start && at < end));
  const omitted = omissions.flatMap((omission) => terms.slice(...omission));
  const [before, after] = contextOf(excerpt, range);
  return {
    isExact,
    closeness,
    passage: excerpt.passageOf(range),
    source: [
      { kind: 'context', text: before },
      ...marked(text, range, [
        ...omissions.map((omission): Marking => [...inText(omission), 'omitted']),
        ...sourceDifferences.map((difference): Marking => [...inText(difference), 'differs']),
      ]),
      { kind: 'context', text: after },
    ],
    quotation: marked(
      typed,
      [0, typed.length],
      typedDifferences.map((difference): Marking => [...difference, 'differs'])
    ),
    negations: negationsIn(omitted, typed),
  };
}
