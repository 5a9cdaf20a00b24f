import { wordSet } from '../text';

const SHORT_WORDS = `a an the and but or nor so yet as at by for from in into of on onto over per
  till to upon via with amid near v vs de van von et al`;
const LONG_PREPOSITIONS = `about above across after against along among around before behind below
  beneath beside between beyond despite during except inside outside since through throughout toward
  towards under until versus within without`;

/** The words that stay in lower case. MLA leaves every preposition, and Chicago the short ones. */
export const MINOR_WORDS = {
  mla: wordSet(`${SHORT_WORDS} ${LONG_PREPOSITIONS}`),
  chicago: wordSet(SHORT_WORDS),
} as const;

/** Never an adverb or a name's first word, so a page's capital on one is not meant. */
const ALWAYS_MINOR = wordSet('And But Or Nor Of To For From With At Into Via Vs');
const ARTICLES = wordSet('A An The');
/** A capital would change what these mean: units, and the species that are most written about. */
const SYMBOLS = wordSet(`mg kg km cm mm nm ml ms mph coli sapiens elegans aureus melanogaster
  cerevisiae thaliana pylori difficile falciparum aeruginosa albicans subtilis aegypti`);
const ABBREVIATIONS = wordSet(`vs v mr mrs ms dr prof st mt jr sr inc ltd co corp no vol etc al
  gov sen rep gen dept fig ca cf`);

const WORD = /[\p{L}\p{M}\p{N}]+(?:['’._@][\p{L}\p{M}\p{N}]+)*/gu;
const NEW_PART = /[:?!]["'”’)]? |[ (]["'“‘]$| [|–—-] /;
const FULL_STOP = /\.["'”’)]? /;
/** A word with a digit, a dot or a capital of its own, such as "p53", "node.js" or "iPhone". */
const SPELLED_ITS_OWN_WAY = /[\d._@\p{Lu}]/u;

/** Headline capitals, by the rules that MLA 9 (1.5) and Chicago 18 (8.160) share. */
export function titleCase(text: string, minorWords: ReadonlySet<string>): string {
  const words = [...text.matchAll(WORD)];
  const lastAt = words.at(-1)?.index;
  const capitalisesAll = words.every(([word]) => !/^[a-z]+$/.test(word));
  let previous = '';
  let previousEnd = 0;
  return text.replace(WORD, (word, at: number) => {
    const [before, gap] = [previous, text.slice(previousEnd, at)];
    [previous, previousEnd] = [word, at + word.length];
    const after = text.slice(previousEnd, previousEnd + 2);
    const opens = !before || NEW_PART.test(gap) || (FULL_STOP.test(gap) && !isShortened(before));
    const closes = at === lastAt || /^[:?!]/.test(after) || (after === '. ' && !isShortened(word));

    if (SPELLED_ITS_OWN_WAY.test(word)) {
      const isStray = ALWAYS_MINOR.has(word) || (capitalisesAll && isStrayCapital(word, before));
      return isStray && !opens && !closes ? word.toLowerCase() : word;
    }
    if (minorWords.has(word) && !opens && !closes) return word;
    // The species in "E. coli" follows its genus's initial.
    const isSpecies = /^[A-Z]$/.test(before) && gap === '. ';
    const isVariable = word.length === 1 && !/^[ai]$/.test(word) && !/^[ex]-/.test(word + after);
    if (isSpecies || isVariable || SYMBOLS.has(word)) return word;
    // Some letters, such as "ß", have no capital of one letter.
    const capital = word.charAt(0).toUpperCase();
    return capital.length === 1 ? capital + word.slice(1) : word;
  });
}

/** Whether a period after this word marks an abbreviation, and not the end of a sentence. */
function isShortened(word: string): boolean {
  return /^(?:\p{L}{1,2}\.)*\p{L}$/u.test(word) || ABBREVIATIONS.has(word.toLowerCase());
}

/** For sites that capitalise every word. "Vitamin A" and "Log In" keep theirs. */
function isStrayCapital(word: string, before: string): boolean {
  if (word === 'In' || word === 'On')
    return !/^(?:Log|Sign|Check|Opt|Turn|Hands|Carry)$/.test(before);
  return ARTICLES.has(word) && (word !== 'A' || MINOR_WORDS.mla.has(before.toLowerCase()));
}
