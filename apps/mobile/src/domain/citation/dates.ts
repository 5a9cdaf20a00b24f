import { monthNumber } from './months';

export type DateParts = readonly [year: number, month?: number, day?: number];

/** A date as CSL-JSON gives it: one, or the two ends of a range. */
export type CslDate = Readonly<{
  'date-parts': readonly [start: DateParts, end?: DateParts];
  /** One, or two as in "Spring/Summer". */
  season?: string;
}>;

export type DateReading =
  | Readonly<{ date: string }>
  | Readonly<{ problem: 'unreadable' | 'ambiguous' | 'year' | 'month' | 'day' }>;

/** CSL's number for each. A journal's own word for autumn is kept. */
const SEASONS: ReadonlyMap<string, number> = new Map(
  Object.entries({ Spring: 1, Summer: 2, Autumn: 3, Fall: 3, Winter: 4 })
);

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME = /(?:t|,? (?:at )?)\d\d?:\d\d.*$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const ORDINAL = /(\d)(?:st|nd|rd|th|er)\b(?: of\b)?/;
const STORED_RANGE = /^(\d{4})-(\d\d)\/(\d{4})-(\d\d)$/;
const YEAR = /^\d{4}$/;

/**
 * Reads a date into its stored form. A time and its zone are dropped, because a page is cited by
 * the day that its publisher gives.
 */
export function readDate(line: string): DateReading {
  const range = STORED_RANGE.exec(line)?.slice(1).map(Number);
  if (range) return monthRange([range[0] ?? 0, range[1]], [range[2] ?? 0, range[3]]);

  const words = line
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(COMPACT, '$1-$2-$3')
    .replace(ORDINAL, '$1')
    .split(/[ ,./年月日년월일–—-]+/)
    .filter((word) => word && word !== 'de' && word !== 'to');
  return readSeason(words) ?? readMonths(words) ?? readDay(words);
}

/** "Spring 2020", "Spring/Summer 2020", "Winter 2019-2020" or "Winter 2019-20". */
function readSeason(words: readonly string[]): DateReading | null {
  const names = [...SEASONS.keys()];
  const seasons = words.flatMap((word) => names.filter((name) => name.toLowerCase() === word));
  const numbers = words.filter((word) => /^\d+$/.test(word));
  const [year = '', lastYear] = numbers;
  if (seasons.length === 0 || seasons.length > 2 || numbers.length > 2) return null;
  if (!YEAR.test(year) || words.length !== seasons.length + numbers.length) return null;

  const nextYear = String(Number(year) + 1);
  if (lastYear && lastYear !== nextYear && lastYear !== nextYear.slice(2)) return null;
  const reading = checkDate([Number(year)]);
  const years = lastYear ? `${year}/${nextYear}` : year;
  return 'date' in reading ? { date: `${seasons.join('/')} ${years}` } : reading;
}

/** "Jan-Feb 2020", "2020 Jan-Feb" or "Dec 2019-Jan 2020". */
function readMonths(words: readonly string[]): DateReading | null {
  const months = words.map(monthNumber).filter(Boolean);
  const years = words.filter((word) => YEAR.test(word)).map(Number);
  const [firstYear, lastYear = firstYear] = years;
  if (months.length !== 2 || !firstYear || !lastYear) return null;
  if (years.length > 2 || words.length !== 2 + years.length) return null;
  return monthRange([firstYear, months[0]], [lastYear, months[1]]);
}

function monthRange(start: DateParts, end: DateParts): DateReading {
  const fault = [start, end].map(checkDate).find((reading) => 'problem' in reading);
  const [first, last] = [isoDate(start), isoDate(end)];
  return fault ?? (first < last ? { date: `${first}/${last}` } : { problem: 'unreadable' });
}

function readDay(words: readonly string[]): DateReading {
  const yearAt = words.findIndex((word) => YEAR.test(word));
  const numbers = words.filter((word) => /^\d\d?$/.test(word)).map(Number);
  const named = words.map(monthNumber).filter(Boolean);
  if (words.length > 3 || named.length > 1) return { problem: 'unreadable' };
  if (yearAt < 0 || 1 + numbers.length + named.length !== words.length) {
    return { problem: numbers.length + named.length === 3 ? 'year' : 'unreadable' };
  }

  const year = Number(words[yearAt]);
  const [first, second] = [...named, ...numbers];
  if (first === undefined || second === undefined || named.length > 0 || yearAt === 0) {
    return checkDate([year, first, second]);
  }
  if (first !== second && [first, second].every((number) => number >= 1 && number <= 12)) {
    return { problem: 'ambiguous' };
  }
  return checkDate(first > 12 ? [year, second, first] : [year, first, second]);
}

export function checkDate(parts: DateParts): DateReading {
  const [year, month = 1, day = 1] = parts;
  if (year < 1000 || year > 2999) return { problem: 'year' };
  if (month < 1 || month > 12) return { problem: 'month' };
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return day < 1 || day > daysInMonth ? { problem: 'day' } : { date: isoDate(parts) };
}

export function isoDate(parts: DateParts): string {
  return parts
    .filter((part) => part !== undefined)
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Takes apart a date that is in its stored form. */
export function toCslDate(stored: string): CslDate {
  const [season = '', years] = stored.split(' ');
  if (years) return { ...toCslDate(years), season };
  const [start = '', end] = stored.split('/');
  return { 'date-parts': end ? [partsIn(start), partsIn(end)] : [partsIn(start)] };
}

function partsIn(iso: string): DateParts {
  const [year = 0, ...rest] = iso.split('-').map(Number);
  return [year, ...(rest as [number?, number?])];
}

/** CSL's number for each season that a date names. */
export function seasonNumbers(season = ''): number[] {
  return season.split('/').flatMap((name) => SEASONS.get(name) ?? []);
}

export function startOf(date: CslDate): DateParts {
  return date['date-parts'][0];
}
