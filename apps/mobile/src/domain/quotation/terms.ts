import { APOSTROPHE, eachToken, isWord, type Token } from '../alignment/tokens';

/** A token that counts in a quotation, which quote marks and dashes do not. */
export type Term = Token &
  Readonly<{
    /** Its spelling. Keys are compared end to end, so that spacing does not count either. */
    key: string;
    isWord: boolean;
    opensLine: boolean;
    opensSentence: boolean;
  }>;

const QUOTE_MARK = /^["'`´«»‘-‟‹›ʼ′″「」『』〝〞＂＇]/;
const DASH_OR_BULLET = /^[\p{Pd}\p{Cf}―−•]+$/u;
const SENTENCE_END = /^[.!?:…。]$/;
const PLAIN_WORD = /^[A-Za-z]+$/;
const FIGURES = /\p{Nd}+|[⁰¹²³⁴-⁹]+|[₀-₉]+/gu;
const APOSTROPHES = new RegExp(APOSTROPHE, 'g');
/** Half of "non-profit", "twenty-five" or "3–4" says something else, so each is one term. */
const COMPOUND =
  /^(?:(?:non|un|anti|ex|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)[-‐‑]\p{L}+|\d[\d.,]*[-‐‑–]\d[\d.,]*)$/iu;

/** Each figure is closed with a sign of its own, which keeps "1 5" and "1⁵" apart from "15". */
function keyOf(text: string): string {
  if (PLAIN_WORD.test(text)) return text;
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(FIGURES, '$&\0')
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replace(/[–−]/g, '-');
}

/** The terms of a text. `offset` is added to their places. */
export function termsOf(text: string, offset = 0): Term[] {
  const terms: Term[] = [];
  let [opensSentence, lastEnd] = [true, 0];
  for (const token of eachToken(text)) {
    const gap = text.slice(lastEnd, token.start);
    const word = isWord(token.text);
    if (!word && (QUOTE_MARK.test(token.text) || DASH_OR_BULLET.test(token.text))) {
      opensSentence ||= QUOTE_MARK.test(token.text);
      continue;
    }
    const last = terms.at(-1);
    const [key, end] = [keyOf(token.text), offset + token.end];
    if (last && word && gap !== ' ' && gap !== '' && COMPOUND.test(last.text + gap + token.text)) {
      const whole = last.text + gap + token.text;
      terms[terms.length - 1] = { ...last, text: whole, key: last.key + key, end };
    } else {
      const opensLine = /[\n\t]/.test(gap);
      opensSentence ||= opensLine;
      const start = offset + token.start;
      terms.push({ text: token.text, start, end, key, isWord: word, opensLine, opensSentence });
    }
    [opensSentence, lastEnd] = [SENTENCE_END.test(token.text), token.end];
  }
  return terms;
}

export const countWords = (terms: readonly Term[]): number =>
  terms.filter((term) => term.isWord).length;
