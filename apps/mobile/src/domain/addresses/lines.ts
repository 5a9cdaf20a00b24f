import { runsOn } from './wrapping';

export type Line = Readonly<{ number: number; text: string }>;

/** Beyond this an address is refused, wherever it ends. */
const LONGEST_ADDRESS = 2048;
const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;

/** What typesetting, markup and e-mail do to an address, and how to undo it. */
const REPAIRS: readonly (readonly [RegExp, (found: string) => string])[] = [
  [/^>[> ]*/gm, () => ''],
  [/[ﬀ-ﬄ]/g, (ligature) => ligature.normalize('NFKC')],
  [/[\u2010\u2011]/g, () => '-'],
  [/\/[∼˜]/g, () => '/~'],
  [/&amp;/g, () => '&'],
  [/\\[_()&%#~/*-]/g, (escaped) => escaped.charAt(1)],
  [/https?: ?\/\/ ?(?:www ?\. ?)?(?=[\w-]{1,63}\.\w)/gi, (start) => start.replaceAll(' ', '')],
];

const repaired = (copied: string): string =>
  REPAIRS.reduce((text, [damage, repair]) => text.replace(damage, repair), copied);

/** The lines of a text, with each address whole on the line where it starts. */
export function* linesOf(text: string): Generator<Line> {
  const lines = repaired(text)
    .split(LINE_BREAK)
    .map((line) => line.trim());
  let [first, ending] = [0, ''];
  for (const [index, line] of lines.entries()) {
    ending = (ending + line).slice(-LONGEST_ADDRESS);
    const next = lines[index + 1];
    if (next && runsOn(ending, next.slice(0, LONGEST_ADDRESS))) continue;
    yield { number: first + 1, text: lines.slice(first, index + 1).join('') };
    [first, ending] = [index + 1, ''];
  }
}
