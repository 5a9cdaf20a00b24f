import type { Attributes, Element } from '../markup/elements';

export type ListCounter = Readonly<{
  /** From 1. */
  depth: number;
  nextMarker: (item: Attributes) => string;
}>;

export const BULLET = '•';
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
const WHOLE_NUMBER = /^\s*-?\d{1,9}\s*$/;
const LIST_STYLE = /list-style(?:-type)?\s*:\s*([a-z-]+)/;
const TYPE_BY_STYLE = new Map([
  ['lower-alpha', 'a'],
  ['lower-latin', 'a'],
  ['lower-roman', 'i'],
  ['upper-alpha', 'A'],
  ['upper-latin', 'A'],
  ['upper-roman', 'I'],
]);

const numberIn = (value = ''): number | null => (WHOLE_NUMBER.test(value) ? Number(value) : null);

function numeral(number: number, type = '1'): string {
  const tens = number > 0 ? ROMAN_TENS[Math.floor(number / 10)] : undefined;
  const roman = tens === undefined ? undefined : tens + ROMAN_UNITS[number % 10];
  const lowerType = type.toLowerCase();
  const written = lowerType === 'a' ? LETTERS[number - 1] : lowerType === 'i' ? roman : undefined;
  return (type === lowerType ? written : written?.toUpperCase()) ?? String(number);
}

export function createListCounter(
  { name }: Element,
  { start, reversed, style = '', type }: Attributes,
  outer: ListCounter | null
): ListCounter {
  const depth = (outer?.depth ?? 0) + 1;
  const first = numberIn(start);
  // A list that counts down from its own length cannot be numbered before its end.
  if (name !== 'ol' || (reversed !== undefined && first === null)) {
    return { depth, nextMarker: () => BULLET };
  }
  const numbering = TYPE_BY_STYLE.get(LIST_STYLE.exec(style)?.[1] ?? '') ?? type;
  let next = first ?? 1;
  return {
    depth,
    nextMarker({ value }) {
      const number = numberIn(value) ?? next;
      next = number + (reversed === undefined ? 1 : -1);
      return `${numeral(number, numbering)}.`;
    },
  };
}
