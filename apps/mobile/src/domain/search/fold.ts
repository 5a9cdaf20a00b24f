/** Stored text is folded and filtered, so every page is read again when this changes. */
export const FOLD_VERSION = 1;

/** Letters and signs that Unicode does not decompose, and what a person types for them. */
const SPELLINGS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/**
 * Accents, Hebrew and Arabic vowel points, and invisible formatting. Kana voicing and Indic vowel
 * signs stay, since they make different words.
 */
const IGNORED =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe0f\ufe20-\ufe2f\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Spaces that NFKD leaves alone, and what SQLite or UTF-8 cannot hold as it is. */
const SPACES = /[\u1680\u2028\u2029]/g;
const UNSTORABLE = /[\ud800-\udfff\ufffe\uffff]/gu;

/** From a character that needs more than lower-casing to the next stretch of ASCII or ideographs. */
const RUN_TO_FOLD = /[^\0-\x7f\u4e00-\u9fff][^]*?(?=[\0-\x7f\u4e00-\u9fff]{4}|$)/g;
const ASCII_CONTROL = /[\0-\x1f]/g;

function foldRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? letter)
    .replace(SPACES, ' ')
    .replace(UNSTORABLE, '\ufffd')
    .normalize('NFC');
}

/**
 * The form in which text is indexed and searched: no case, no accents, and a space for each line
 * break.
 */
export function fold(text: string): string {
  return text.replace(RUN_TO_FOLD, foldRun).toLowerCase().replace(ASCII_CONTROL, ' ');
}
