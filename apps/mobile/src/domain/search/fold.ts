/** Stored text is folded and filtered, so every page is read again when this changes. */
export const FOLD_VERSION = 1;

/** What a person types, and the letters and signs that it stands for which Unicode keeps apart. */
const TYPED_FOR: Readonly<Record<string, string>> = {
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  o: 'ø',
  l: 'ł',
  d: 'đð',
  h: 'ħ',
  t: 'ŧ',
  i: 'ı',
  σ: 'ς',
  '\u064a': '\u06cc\u0649',
  '\u0643': '\u06a9',
  '\u0647': '\u0629\u06c1\u06d5',
  '\u0627': '\u0671',
  // Arabic and Persian each have digits of their own, most of which look alike.
  ...Object.fromEntries(
    [...Array(10).keys()].map((n) => [n, String.fromCharCode(0x660 + n, 0x6f0 + n)])
  ),
  "'": '‘’‚‛ʻʼʹ‹›′\u05f3',
  '"': '“”„‟«»\u05f4',
  '~': '〜',
  '-': '\u2010\u2012\u2013\u2014\u2015\u2043\u2212\u2796\u2e3a\u2e3b\u058a\u05be',
  '/': '⁄∕',
  ' ': '\u0085\u1680\u2028\u2029',
};
const SPELLINGS = new Map(
  Object.entries(TYPED_FOR).flatMap(([typed, signs]) => [...signs].map((sign) => [sign, typed]))
);
const RESPELLED = new RegExp(`[${[...SPELLINGS.keys()].join('')}]`, 'g');

/**
 * Accents, Hebrew and Arabic vowel points, and invisible formatting. Kana voicing and Indic vowel
 * signs stay, since they make different words.
 */
const IGNORED =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe0f\ufe20-\ufe2f\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]+/g;

/** What SQLite or UTF-8 cannot hold as it is. */
const UNSTORABLE = /[\ud800-\udfff\ufffe\uffff]/gu;

/** Normalising a pile of marks takes the square of its height, and no language piles them high. */
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{8})[\p{M}\uff9e\uff9f]+/gu;

/** These stand for an apostrophe and for inches, but decompose to a space and to two primes. */
const LIKE_QUOTES = /[´″]/g;

/** All but two Arabic signs that each stand for several words, and would swell the text. */
const DECOMPOSED = /[^\ufdfa\ufdfb]+/g;

/** Decomposed, each of these would join the digit before it and make another number. */
const BESIDE_DIGIT = /(?<=\d)(?:([⁰¹²³⁴-⁻])|([₀-₋])|[¼-¾⅐-⅞])/g;
const setApart = (sign: string, raised?: string, lowered?: string): string =>
  (raised ? '^' : lowered ? '_' : ' ') + sign;

/** From a character that needs more than lower-casing to the next stretch of ASCII or ideographs. */
const RUN_TO_FOLD = /[^\0-\x7f\u4e00-\u9fff][^]*?(?=[\0-\x7f\u4e00-\u9fff]{4}|$)/g;
const LOOSE_SPACE = /[\0- ]{2,}|[\0-\x1f]/g;

function foldRun(run: string): string {
  return run
    .replace(IGNORED, '')
    .replace(PILED_MARKS, '$1')
    .replace(LIKE_QUOTES, (sign) => (sign === '´' ? "'" : '"'))
    .replace(DECOMPOSED, (letters) => letters.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(RESPELLED, (sign) => SPELLINGS.get(sign) ?? sign)
    .replace(UNSTORABLE, '\ufffd')
    .normalize('NFC');
}

/**
 * The form in which text is searched: no case, no accents, plain dashes and quotation marks, and
 * one space for any run of spaces and line breaks. "CO₂" is "co2", but "10⁶" is "10^6".
 */
export function fold(text: string): string {
  return text
    .replace(BESIDE_DIGIT, setApart)
    .replace(RUN_TO_FOLD, foldRun)
    .toLowerCase()
    .replace(LOOSE_SPACE, ' ');
}

/** Folds text that follows other folded text, so that two spaces never meet. */
export function foldAfter(isAfterSpace: boolean, text: string): string {
  const folded = fold(text);
  return isAfterSpace && folded.startsWith(' ') ? folded.slice(1) : folded;
}
