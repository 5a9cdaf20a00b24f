import type { Pause } from '../../support/pacing';

/** A word, a figure, a character of a script without spaces, or one other sign. */
export type Token = Readonly<{ text: string; start: number; end: number }>;

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and ideographs. */
const UNSPACED = String.raw`[\u0e00-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3ffff}]`;
/** Bounded, since a regular expression's stack grows with each repeat. */
const LETTERS = String.raw`(?:[A-Za-z\d]+|(?!${UNSPACED})[\p{L}\p{M}\p{N}\u00ad\u200c\u200d]){1,100}`;

/** A minus sign or a decimal point belongs to its figure, unless it follows a word or a dash. */
const SIGN = String.raw`(?:(?<![\p{L}\p{N}%)\].\-–]|\d )[\-–](?=[$€£¥]?\.?\d)|(?<!\d)−)[$€£¥]?`;
const POINT = String.raw`(?<![^\s(=<>$€£¥\-–−])\.(?=\d)`;
/** As keyboards and word processors variously write it. */
export const APOSTROPHE = "['’‘ʼ´`′]";
/** In French, what follows "l’" or "qu’" is a word of its own. */
const ELISION = String.raw`(?<!\p{L})(?:[CDJLMSTcdjlmst]|[Qq]u)`;
const JOINER = String.raw`(?<=\p{Nd})[.,:/．·٫٬](?=\p{Nd})|(?<!${ELISION})${APOSTROPHE}(?=\p{L})`;
/** Any other character. A flag or an emoji of several parts is one too. */
const OTHER = String.raw`[\u{1f1e6}-\u{1f1ff}]{2}|\S(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d\p{So}){0,100}`;

const TOKEN = new RegExp(
  String.raw`(?:${SIGN})?(?:${POINT})?${LETTERS}(?:(?:${JOINER})${LETTERS}){0,6}|${OTHER}`,
  'gu'
);
const WORD = /[\p{L}\p{N}]/u;
const UNSPACED_START = new RegExp(`^${UNSPACED}`, 'u');

const TOKENS_PER_PAUSE = 2048;

export const isWord = (text: string): boolean => WORD.test(text);
export const isUnspaced = (text: string): boolean => UNSPACED_START.test(text);

/** All of a text but its whitespace. */
export function* eachToken(text: string): Generator<Token> {
  for (const match of text.matchAll(TOKEN)) {
    yield { text: match[0], start: match.index, end: match.index + match[0].length };
  }
}

/** For a text of any length. */
export async function tokenise(text: string, pause: Pause): Promise<Token[]> {
  const tokens: Token[] = [];
  for (const token of eachToken(text)) {
    if (tokens.push(token) % TOKENS_PER_PAUSE === 0) await pause();
  }
  return tokens;
}
