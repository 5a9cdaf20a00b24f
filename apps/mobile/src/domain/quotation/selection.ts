import type { Range } from './placement';
import { PLAIN_READING, textAsRead } from './readings';
import { type Anchor, CONTEXT_LENGTH } from './savedQuotations';
import { eachToken, isUnspaced, isWord } from '../alignment/tokens';
import type { Block } from '../extraction/blocks';

/** A paragraph to quote from. `words` are ranges of its text, each with its punctuation. */
export type Quotable = Anchor & Readonly<{ words: readonly Range[] }>;

const OPENS = /^[\p{Ps}\p{Pi}]/u;
const LONG_DASH = /^[—―]/;

/** Footnote marks and struck-out text are not part of what the author says. */
const quotableText = (block?: Block): string =>
  block ? textAsRead(block, PLAIN_READING, () => '').replace(/(?<=\S) {2,}/g, ' ') : '';

function wordsOf(text: string): Range[] {
  const words: [number, number][] = [];
  let lastWord = '';
  for (const token of eachToken(text)) {
    const last = words.at(-1);
    const stands = (word: string): boolean => isUnspaced(word) || LONG_DASH.test(word);
    const startsWord =
      lastWord !== '' &&
      (isWord(token.text) || OPENS.test(token.text)) &&
      (stands(lastWord) || isUnspaced(token.text));
    if (last?.[1] === token.start && !startsWord) last[1] = token.end;
    else {
      words.push([token.start, token.end]);
      lastWord = '';
    }
    if (isWord(token.text) || LONG_DASH.test(token.text)) lastWord = token.text;
  }
  return words.filter((range) => isWord(text.slice(...range)));
}

export function quotableOf(block: Block, previous?: Block, next?: Block): Quotable {
  const text = quotableText(block);
  return {
    text,
    words: wordsOf(text),
    before: `${quotableText(previous)}\n`,
    after: `\n${quotableText(next)}`,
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
