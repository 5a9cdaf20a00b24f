export type Direction = 'ltr' | 'rtl';

const LETTER = /\p{L}/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const WIDE = /[\u2e80-\ud7a3\uf900-\ufaff\uff01-\uff60]/g;
const SAMPLE_LENGTH = 300;

const countIn = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** Goes by the share of letters, since an Arabic sentence may well open with a Latin name. */
export function directionOf(text: string): Direction {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const rightToLeft = countIn(sample, RIGHT_TO_LEFT);
  return rightToLeft > 0 && rightToLeft > countIn(sample, LETTER) * 0.4 ? 'rtl' : 'ltr';
}

/** About how wide a text is, in Latin letters. A Chinese, Japanese or Korean one counts twice. */
export const widthOf = (text: string): number => text.length + countIn(text, WIDE);

/** The most letters that must stay on one line. Chinese, Japanese and Korean break anywhere. */
export const longestWordIn = (text: string): number =>
  Math.max(
    ...text
      .replace(WIDE, ' ')
      .split(' ')
      .map((word) => word.length)
  );
