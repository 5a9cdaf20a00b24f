import { wordSet } from '../text';

const SHORT_WORDS = `a an the and but or nor so yet as at by for from in into of on onto over per
  till to upon via with amid near v vs de von et al`;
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
const GENERA =
  wordSet(`Homo Escherichia Drosophila Arabidopsis Staphylococcus Streptococcus Bacillus
  Clostridium Mycobacterium Plasmodium Pseudomonas Saccharomyces Xenopus Mus Canis Tyrannosaurus`);
const LATIN_ENDING = /(?:us|is|um|ae|ii|ans|ens|ex|ax)$/;
/** Lower case before a name, as in "Leonardo da Vinci", and words like any other elsewhere. */
const PARTICLES = wordSet('van der den da di du del della dos la le bin ibn');
/** Here "in", "on" and "over" are adverbs, which take a capital. */
const PHRASAL_VERB =
  /^(?:(?:log(?:ging)?|opt(?:ing)?|giv(?:e|es|ing)|gave|plug(?:ging)?) in|(?:log(?:ging)?|turn(?:s|ing)?|carry(?:ing)?) on|(?:tak(?:e|es|en|ing)|took) over|[a-z]+-(?:in|on|over)) $/i;
const ABBREVIATIONS = wordSet(`vs v mr mrs ms dr prof st mt jr sr inc ltd co corp no vol etc al
  gov sen rep gen dept fig ca cf`);

const WORD = /[#@]?[\p{L}\p{M}\p{N}]+(?:['’._@][\p{L}\p{M}\p{N}]+)*/gu;
const NEW_PART = /[:?!]["'”’)]? |[ (]["'“‘]$| [|–—-] /;
const FULL_STOP = /\.["'”’)]? /;
/** A word with a digit, a sign or a capital of its own: "p53", "node.js", "µm" or "iPhone". */
const SPELLED_ITS_OWN_WAY = /[\d._@#µα-ω\p{Lu}]/u;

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
    const after = text.slice(previousEnd, previousEnd + 5);
    const opens = !before || NEW_PART.test(gap) || (FULL_STOP.test(gap) && !isShortened(before));
    const closes =
      at === lastAt || /^[:?!]/.test(after) || (after.startsWith('. ') && !isShortened(word));

    if (SPELLED_ITS_OWN_WAY.test(word)) {
      const isStray = ALWAYS_MINOR.has(word) || (capitalisesAll && isStrayCapital(word, before));
      return isStray && !opens && !closes ? word.toLowerCase() : word;
    }
    if (minorWords.has(word) && !closes) {
      // The mark in "Yahoo! and the web" is part of a name.
      const staysLower = opens
        ? gap === '! ' && (word === 'and' || word === 'vs')
        : !PHRASAL_VERB.test(before + gap + word + after.charAt(0));
      if (staysLower) return word;
    }
    if (PARTICLES.has(word) && !opens && /^ (?:\p{Lu}|de[nr]? )/u.test(after)) return word;
    // The species in "E. coli" follows its genus, or the initial of that.
    const isSpecies =
      gap === '. ' ? /^[A-Z]$/.test(before) : GENERA.has(before) && LATIN_ENDING.test(word);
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
  if (word === 'As' || word === 'By') return true;
  if (word === 'In' || word === 'On')
    return !/^(?:Log|Sign|Check|Opt|Turn|Hands|Carry)$/.test(before);
  return ARTICLES.has(word) && (word !== 'A' || MINOR_WORDS.mla.has(before.toLowerCase()));
}
