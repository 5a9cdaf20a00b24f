import type { Range } from './placement';
import { PLAIN_READING, textAsRead } from './readings';
import { type Anchor, CONTEXT_LENGTH } from './savedQuotations';
import { termsOf } from './terms';
import { eachToken, isUnspaced, isWord } from '../alignment/tokens';
import type { Block } from '../extraction/blocks';

/** A paragraph to quote from. */
export type Quotable = Anchor &
  Readonly<{
    /** Ranges of its text, each with its punctuation. */
    words: readonly Range[];
    /** The places in its text where the page has more, such as a footnote's mark. */
    cuts: readonly number[];
  }>;

/** No block's text has this character. */
const CUT = '\0';
const OPENS = /^[\p{Ps}\p{Pi}]/u;
const LONG_DASH = /^[—―]/;

/** Footnote marks and struck-out text are not part of what the author says. */
const textWithCuts = (block?: Block): string =>
  block ? textAsRead(block, PLAIN_READING, () => CUT).replace(/( \0+) +/g, '$1') : '';

function wordsOf(text: string): Range[] {
  const words: [number, number][] = [];
  let lastWord = '';
  // A part of "1 000 000" could not be placed again, so it is one word.
  const termEnds = new Map(termsOf(text).map(({ start, end }) => [start, end]));
  let termEnd = 0;
  for (const token of eachToken(text)) {
    const last = words.at(-1);
    const isWithinTerm = token.start < termEnd;
    termEnd = termEnds.get(token.start) ?? termEnd;
    const stands = (word: string): boolean => isUnspaced(word) || LONG_DASH.test(word);
    const startsWord =
      lastWord !== '' &&
      (isWord(token.text) || OPENS.test(token.text)) &&
      (stands(lastWord) || isUnspaced(token.text));
    if (last && (isWithinTerm || (last[1] === token.start && !startsWord))) last[1] = token.end;
    else {
      words.push([token.start, token.end]);
      lastWord = '';
    }
    if (isWord(token.text) || LONG_DASH.test(token.text)) lastWord = token.text;
  }
  return words.filter((range) => isWord(text.slice(...range)));
}

export function quotableOf(block: Block, previous?: Block, next?: Block): Quotable {
  const runs = textWithCuts(block).split(CUT);
  const text = runs.join('');
  let length = 0;
  return {
    text,
    words: wordsOf(text),
    cuts: runs.slice(0, -1).map((run) => (length += run.length)),
    before: `${textWithCuts(previous).replaceAll(CUT, '')}\n`,
    after: `\n${textWithCuts(next).replaceAll(CUT, '')}`,
  };
}

/** A passage of a paragraph with a line break at each cut, which no link to it may span. */
export function brokenAtCuts(anchor: Anchor, { text, cuts, before }: Quotable): Anchor {
  const found = (before + text).indexOf(anchor.before + anchor.text);
  if (found < 0) return anchor;
  const start = found + anchor.before.length - before.length;
  const broken = (part: string, from: number): string =>
    cuts
      .map((cut) => cut - from)
      .filter((at) => at >= 0 && at <= part.length)
      .reduceRight((rest, at) => `${rest.slice(0, at)}\n${rest.slice(at)}`, part);
  return {
    before: broken(anchor.before, start - anchor.before.length),
    text: broken(anchor.text, start),
    after: broken(anchor.after, start + anchor.text.length),
  };
}

/** Half of a character could not be stored. */
const wholeCharacters = (text: string): string => text.replace(/\p{Cs}/gu, '');

/** The passage from one word to another, in either order. */
export function anchorOf({ text, words, before, after }: Quotable, a: number, b: number): Anchor {
  const start = words[Math.min(a, b)]?.[0] ?? 0;
  const end = words[Math.max(a, b)]?.[1] ?? 0;
  return {
    text: text.slice(start, end),
    before: wholeCharacters((before + text.slice(0, start)).slice(-CONTEXT_LENGTH)),
    after: wholeCharacters((text.slice(end) + after).slice(0, CONTEXT_LENGTH)),
  };
}
