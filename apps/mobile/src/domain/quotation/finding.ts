import type { Placement, Range } from './placement';
import type { Reading } from './readings';
import type { Excerpt } from './sourceText';
import type { Term } from './terms';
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

/** In English, and the commonest in French, German, Spanish, Italian, Dutch, Russian and Chinese. */
const NEGATION =
  /^(not|no|never|none|nor|neither|nobody|nothing|nowhere|cannot|without|unless|except|\p{L}+n['’]t|ne|pas|jamais|nicht|kein\p{L}*|nie|nunca|non|não|niet|не|нет|不|没|未)$/iu;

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

/** The terms between each two spans, from their first word to their last. */
function omissionsOf(terms: readonly Term[], spans: readonly Range[]): Range[] {
  return spans.slice(1).flatMap(([next], index): Range[] => {
    const start = spans[index]?.[1] ?? next;
    const areWords = terms.slice(start, next).map(({ isWord }) => isWord);
    if (!areWords.includes(true)) return [];
    return [[start + areWords.indexOf(true), start + areWords.lastIndexOf(true) + 1]];
  });
}

function negationsIn(omitted: readonly string[], typed: string): string[] {
  const bracketed = (typed.match(/\[[^\]]*\]/g) ?? []).flatMap((text) => text.split(/[\s[\]]/));
  const [left, put] = [omitted, bracketed].map((words) =>
    words.filter((word) => NEGATION.test(word)).map((word) => word.toLowerCase())
  ) as [string[], string[]];
  return [...new Set([...left, ...put])].filter(
    (word) => left.includes(word) !== put.includes(word)
  );
}

export function describePlacement(
  typed: string,
  excerpt: Excerpt,
  { spans, sourceDifferences, typedDifferences, closeness }: Placement
): Omit<Finding, 'isExact' | 'reliesOn'> {
  const { text, terms } = excerpt;
  const inText = ([start, end]: Range): Range => [
    terms[start]?.start ?? 0,
    terms[end - 1]?.end ?? 0,
  ];
  const range = inText([spans[0]?.[0] ?? 0, spans.at(-1)?.[1] ?? 0]);
  const omissions = omissionsOf(terms, spans);
  const omittedWords = omissions.flatMap((omission) => terms.slice(...omission));
  const [before, after] = contextOf(excerpt, range);
  return {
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
    negations: negationsIn(
      omittedWords.map((term) => term.text),
      typed
    ),
  };
}
