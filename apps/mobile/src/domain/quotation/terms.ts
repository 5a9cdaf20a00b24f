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
  /^(?:(?:non|un|anti|ex|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)[-‐‑]\p{L}+|\d[\d.,\s]*[-‐‑–]\d[\d.,]*)$/iu;
const LONGEST_TO_GO_ON = 40;
/** What parts the thousands of "1 000" or "1'000". A tab or a line break parts two figures. */
const GROUP_GAP = /^(?:[^\S\n\t]|['’])$/;
/** In a key: between thousands with nothing between them, and with a gap that may end a figure. */
const [JOINED, SPACED] = ['\x01', ' '];

/** Each figure is closed with a sign of its own, which keeps "1 5" and "1⁵" apart from "15". */
function keyOf(text: string): string {
  if (PLAIN_WORD.test(text)) return text;
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(FIGURES, '$&\0')
    .replace(/\d(?=(?:\d{3}){1,6}\0)/g, `$&${JOINED}`)
    .replace(APOSTROPHES, "'")
    .normalize('NFKC')
    .replace(/[–−]/g, '-');
}

/** Whether two keys are one but for spaced thousands: "10 200" may be 10200, or 10 and 200. */
export function agreeButForGrouping(a: string, b: string): boolean {
  if (a.length !== b.length || !(a.includes(SPACED) || b.includes(SPACED))) return false;
  return a
    .split('')
    .every((sign, at) => sign === b[at] || / [\0\x01]|[\0\x01] /.test(sign + b[at]));
}

/** A term's key, ready to have the next word's added. Null if that word is a term of its own. */
function keyToGoOnFrom({ text, key }: Term, gap: string, next: string): string | null {
  if (text.length > LONGEST_TO_GO_ON) return null;
  if (key.endsWith('\0') && /^\d{3}(?!\d)/.test(next) && GROUP_GAP.test(gap)) {
    return /(?<![\d.,:/])\d{1,3}$/.test(text) ? key.slice(0, -1) + SPACED : null;
  }
  return gap !== ' ' && gap !== '' && COMPOUND.test(text + gap + next) ? key : null;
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
    const opening = last && word ? keyToGoOnFrom(last, gap, token.text) : null;
    if (last && opening) {
      const whole = last.text + gap + token.text;
      terms[terms.length - 1] = { ...last, text: whole, key: opening + key, end };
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

export const spellingOf = (terms: readonly Term[]): string => terms.map(({ key }) => key).join('');
