import { checkDate, type DateParts } from '../dates';
import { monthNumber } from '../months';

/** A date in running text, and what stands before it, such as "Updated". */
export type FoundDate = Readonly<{ date: string; label: string }>;

const LETTERS = 'a-zà-ɏΐ-ώа-ї';
const WORD = `([${LETTERS}]{3,12})`;
const YEAR = '((?:19|20)\\d\\d)';
const DAY = '(\\d\\d?)';
const ORDINAL = '(?:st|nd|rd|th|er|º|\\.)?';
/** A time in an element of its own may run into the date. */
const END = '(?=\\D|$|\\d\\d?:\\d\\d)';

type Form = readonly [pattern: RegExp, read: (groups: string[], dayFirst: boolean) => DateParts];

const form = (source: string, read: Form[1]): Form => [
  new RegExp(`(^|[^\\d${source.startsWith(WORD) ? LETTERS : ''}])${source}${END}`, 'g'),
  read,
];
const parts = (year = '', month = '', day = ''): DateParts => [
  Number(year),
  monthNumber(month) || Number(month),
  Number(day),
];

const FORMS: readonly Form[] = [
  form(`${YEAR}([-/.]) ?${DAY}\\3 ?${DAY}`, ([y, , m, d]) => parts(y, m, d)),
  form(`${YEAR} ?[年년] ?${DAY} ?[月월] ?${DAY}`, ([y, m, d]) => parts(y, m, d)),
  form(`${DAY}${ORDINAL}(?: of | de |[ /-])?${WORD}\\.?,?(?: del?)?[ /-]?${YEAR}`, ([d, m, y]) =>
    parts(y, m, d)
  ),
  form(`${WORD}\\.? ?${DAY}${ORDINAL}(?:, ?| )${YEAR}`, ([m, d, y]) => parts(y, m, d)),
  form(`${YEAR}\\.? ${WORD}\\.? ${DAY}`, ([y, m, d]) => parts(y, m, d)),
  form(`${DAY}\\. ?${DAY}\\. ?${YEAR}`, ([d, m, y]) =>
    Number(m) > 12 ? parts(y, d, m) : parts(y, m, d)
  ),
  form(`(\\d\\d)\\.(\\d\\d)\\.([0-2]\\d)(?!\\.\\d)`, ([d, m, y]) => parts(`20${y}`, m, d)),
  form(`${DAY}[/-]${DAY}[/-]${YEAR}`, ([first, second, year], dayFirst) => {
    if (Number(second) > 12) return parts(year, first, second);
    // The year is certain even where the day and the month could be either way round.
    const isCertain = dayFirst || Number(first) > 12 || Number(first) === Number(second);
    return isCertain ? parts(year, second, first) : [Number(year)];
  }),
];

const MAY_HOLD_A_DATE = /(?:19|20)\d\d|\d\.\d\d\.\d/;
const LABEL_LENGTH = 40;

/**
 * Whether a page in this language writes 3/8/2019 for the third of August. In a language that
 * writes 3.8.2019, slashes may come from an American template.
 */
export function writesDayFirst(language: string): boolean {
  return /^(?:en[-_](?:gb|ie|au|nz|in)|fr|es|pt|it|ca|gl|nl|da|el|tr|ar|he|id|ms|vi)(?:[-_]|$)/i.test(
    language
  );
}

/** The dates in a line, in order, as European languages and Chinese, Japanese and Korean write them. */
export function findDates(line: string, dayFirst: boolean): FoundDate[] {
  if (!MAY_HOLD_A_DATE.test(line)) return [];
  const text = line.toLowerCase().replace(/\s+/g, ' ');
  const found: { date: string; start: number; end: number }[] = [];
  for (const [pattern, read] of FORMS) {
    for (const match of text.matchAll(pattern)) {
      const [whole, lead = '', ...groups] = match;
      const date = read(groups, dayFirst);
      const reading = date.some(Number.isNaN) ? null : checkDate(date);
      const [start, end] = [match.index + lead.length, match.index + whole.length];
      if (reading && 'date' in reading) found.push({ date: reading.date, start, end });
    }
  }
  // Of two readings that overlap the first counts, since the other has run on into the time.
  let readTo = 0;
  return found
    .sort((a, b) => a.start - b.start)
    .flatMap(({ date, start, end }) => {
      if (start < readTo) return [];
      const label = text.slice(Math.max(readTo, start - LABEL_LENGTH), start);
      readTo = end;
      return [{ date, label }];
    });
}

/** A date in an address's path: /2020/09/01/, /20200901-, or the month alone of /2020/09/. */
export function dateInAddress(url: string): string {
  const path = url.replace(/^[^/]*\/\/[^/]*|[?#].*/g, '');
  const [, year, month = '', day] =
    // The number in /2020/09/10-best-walks is no day.
    /\/((?:19|20)\d\d)[/-](\d\d?|[a-z]{3,9})[/-](\d\d?)(?=\/|$)/.exec(path) ??
    /[/_-]((?:19|20)\d\d)[_-](\d\d?|[a-z]{3})[_-](\d\d?)(?=[/_.-]|$)/.exec(path) ??
    /[/_-]((?:19|20)\d\d)(\d\d)(\d\d)(?=[/_.-]|$)/.exec(path) ??
    /\/((?:19|20)\d\d)\/(\d\d)\//.exec(path) ??
    [];
  if (!year) return '';
  const reading = checkDate([
    Number(year),
    monthNumber(month) || Number(month) || 0,
    day ? Number(day) : undefined,
  ]);
  return 'date' in reading ? reading.date : '';
}
