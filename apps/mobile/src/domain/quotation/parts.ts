import { countWords, type Term, termsOf } from './terms';
import { isUnspaced } from '../alignment/tokens';

/** A stretch of a quotation that must be in its source word for word. */
export type Part = Readonly<{
  terms: readonly Term[];
  /** The most words of the source that may lie between the part before and this one. */
  reach: number;
  /** It starts or ends within a word, as in "[T]he" and "walk[ed]". */
  openStart: boolean;
  openEnd: boolean;
}>;

/** What an ellipsis may leave out. Beside a mere word or two, it would find anything anywhere. */
const ELLIPSIS_REACH = { long: 500, short: 25 };
const FEW_WORDS = 2;
const BRACKET_REACH = 12;

const ELLIPSIS = String.raw`(?:…+|⋯+|\.(?:\s?\.){2,})`;
const OMISSION = String.raw`[\[(]\s*${ELLIPSIS}\s*[\])]|${ELLIPSIS}`;
const REMARK = String.raw`\[(?:sic!?|emphasis [a-z ]+)\]|\(sic!?\)`;
const FOOTNOTE = String.raw`(?<=[.,;:!?"”’]|\p{L}{4})[⁰¹²³⁴-⁹]+`;
const GAP = new RegExp(
  String.raw`(${OMISSION})|(${REMARK}|${FOOTNOTE})|(?<=\p{L})\[\p{L}*\]\p{sc=Latin}+|\[[^\[\]]*\]`,
  'giu'
);

/** An author ends and joins the parts with punctuation of their own. */
const isEdgePunctuation = ({ text }: Term): boolean => /^(?![%‰])\p{P}$/u.test(text);

function trimmedTerms(typed: string, start: number, end: number): Term[] {
  const terms = termsOf(typed.slice(start, end), start);
  const isKept = terms.map((term) => !isEdgePunctuation(term));
  return isKept.includes(true)
    ? terms.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1)
    : [];
}

const isLetter = (character = ''): boolean => /\p{L}/u.test(character) && !isUnspaced(character);

/** A text as it stands, with any ellipsis or bracket taken to be the source's own. */
export function asOnePart(text: string): Part[] {
  const terms = trimmedTerms(text, 0, text.length);
  return countWords(terms) > 0 ? [{ terms, reach: 0, openStart: false, openEnd: false }] : [];
}

/** Cuts a quotation at its ellipses and square brackets. Empty if no word is left. */
export function partsOf(typed: string): Part[] {
  const parts: Part[] = [];
  let [start, reach, openStart] = [0, 0, false];

  function addPart(end: number, openEnd: boolean): void {
    const terms = trimmedTerms(typed, start, end);
    if (countWords(terms) === 0) return;
    const fewest = Math.min(countWords(terms), countWords(parts.at(-1)?.terms ?? []));
    const limit = fewest <= FEW_WORDS ? ELLIPSIS_REACH.short : ELLIPSIS_REACH.long;
    parts.push({ terms, reach: Math.min(reach, limit), openStart, openEnd });
    reach = 0;
  }

  for (const { 0: gap, 1: omission, 2: remark, index } of typed.matchAll(GAP)) {
    const changesLetters = !omission && !remark && /^\[\p{L}*\]/u.test(gap);
    const openEnd = changesLetters && isLetter(typed[index - 1]);
    addPart(index, openEnd);
    start = index + gap.length;
    openStart = changesLetters && isLetter(typed[start]);
    if (omission) reach = Infinity;
    else if (!remark && !openEnd && !openStart) reach += BRACKET_REACH;
  }
  addPart(typed.length, false);
  return parts;
}
