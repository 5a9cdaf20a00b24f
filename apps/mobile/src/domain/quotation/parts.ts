import { NOTE_MARK } from './noteMarks';
import { countWords, type Term, termsOf } from './terms';
import { isUnspaced } from '../alignment/tokens';

/** A stretch of a quotation that must be in its source word for word. */
export type Part = Readonly<{
  terms: readonly Term[];
  /** The most words of the source that may lie between the part before and this one. */
  reach: number;
  /** It ends within a word, as in "walk[ed]". */
  openEnd: boolean;
}>;

/** What an ellipsis may leave out. Beside a mere word or two, it would find anything anywhere. */
const ELLIPSIS_REACH = { long: 500, short: 25 };
const FEW_WORDS = 2;
const BRACKET_REACH = 12;

export const ELLIPSIS = String.raw`(?:…+|⋯+|\.(?:\s?\.){2,})`;
const OMISSION = String.raw`[\[(]\s*(?:${ELLIPSIS}|[a-z ]{1,60} omitted)\s*[\])]|${ELLIPSIS}`;
const EDITORIAL = String.raw`sic!?|(?:my |our )?(?:emphasis|italics)[a-z ]*|cleaned up`;
/** These stand for no words of the source. After a space, "[5]" may stand for "five". */
const REMARK = String.raw`[\[(](?:${EDITORIAL})\.?[\])]|(?! )${NOTE_MARK}`;
const BRACKET_WITHIN_WORD = String.raw`(?<=\p{L})\[\p{L}*\]\p{sc=Latin}+`;
export const BRACKET = String.raw`\[[^\[\]]*\]`;
export const ELLIPSES = new RegExp(`(${OMISSION})`, 'giu');
export const ALL_GAPS = new RegExp(
  `(${OMISSION})|(${REMARK})|${BRACKET_WITHIN_WORD}|${BRACKET}`,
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
  return countWords(terms) > 0 ? [{ terms, reach: 0, openEnd: false }] : [];
}

/** A long bracket may be the source's own, and must then reach across itself. */
const reachOfBracket = (bracket: string): number =>
  Math.max(BRACKET_REACH, countWords(termsOf(bracket)));

/** Puts back the letters that a bracket gives the first word, as in "[T]he". */
function withInitial([first, ...rest]: readonly Term[], letters: string): Term[] {
  if (!first) return [];
  const start = first.start - (letters && `[${letters}]`).length;
  return [{ ...first, text: letters + first.text, key: letters + first.key, start }, ...rest];
}

/** Cuts a quotation at its ellipses, or at its square brackets too. Empty if no word is left. */
export function partsOf(typed: string, gaps: RegExp): Part[] {
  const parts: Part[] = [];
  let [start, reach, initial] = [0, 0, ''];

  function addPart(end: number, openEnd: boolean): void {
    const terms = withInitial(trimmedTerms(typed, start, end), initial);
    if (countWords(terms) === 0) return;
    const fewest = Math.min(countWords(terms), countWords(parts.at(-1)?.terms ?? []));
    const limit = fewest <= FEW_WORDS ? ELLIPSIS_REACH.short : ELLIPSIS_REACH.long;
    parts.push({ terms, reach: Math.min(reach, limit), openEnd });
    reach = 0;
  }

  for (const { 0: gap, 1: omission, 2: remark, index } of typed.matchAll(gaps)) {
    const letters = remark ? undefined : /^\[(\p{L}*)\]/u.exec(gap)?.[1];
    const endsWord = letters !== undefined && isLetter(typed[index - 1]);
    addPart(index, endsWord);
    start = index + gap.length;
    const startsWord = letters !== undefined && isLetter(typed[start]);
    initial = startsWord ? letters : '';
    if (omission) reach = Infinity;
    else if (!remark && !endsWord && !startsWord) reach += reachOfBracket(gap);
  }
  addPart(typed.length, false);
  return parts;
}
