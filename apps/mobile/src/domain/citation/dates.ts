export type DateParts = readonly [year: number, month?: number, day?: number];

export type DateReading =
  | Readonly<{ date: string }>
  | Readonly<{ problem: 'unreadable' | 'ambiguous' | 'year' | 'month' | 'day' }>;

export const MONTHS: readonly string[] =
  'January February March April May June July August September October November December'.split(
    ' '
  );

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME = /(?:t|,? (?:at )?)\d\d?:\d\d.*$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const ORDINAL = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;

/**
 * Reads a date as YYYY, YYYY-MM or YYYY-MM-DD. A time and its zone are dropped, because a page is
 * cited by the day that its publisher gives.
 */
export function readDate(line: string): DateReading {
  const words = line
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(COMPACT, '$1-$2-$3')
    .replace(ORDINAL, '$1')
    .split(/[ ,./年月日-]+/)
    .filter(Boolean);
  const yearAt = words.findIndex((word) => /^\d{4}$/.test(word));
  const numbers = words.filter((word) => /^\d\d?$/.test(word)).map(Number);
  const named = words.map(monthNumber).filter(Boolean);
  if (words.length > 3 || named.length > 1) return { problem: 'unreadable' };
  if (yearAt < 0 || 1 + numbers.length + named.length !== words.length) {
    return { problem: numbers.length + named.length === 3 ? 'year' : 'unreadable' };
  }

  const year = Number(words[yearAt]);
  const [first, second] = [...named, ...numbers];
  if (first === undefined || second === undefined || named.length > 0 || yearAt === 0) {
    return checked([year, first, second]);
  }
  if (first !== second && [first, second].every((number) => number >= 1 && number <= 12)) {
    return { problem: 'ambiguous' };
  }
  return checked(first > 12 ? [year, second, first] : [year, first, second]);
}

function monthNumber(word: string): number {
  if (word.length < 3) return 0;
  return MONTHS.findIndex((month) => month.toLowerCase().startsWith(word)) + 1;
}

function checked(parts: DateParts): DateReading {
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

/** "September 1, 2020", "September 2020" or "2020". */
export function monthFirst([year, month, day]: DateParts): string {
  if (!month) return String(year);
  return `${MONTHS[month - 1]} ${day ? `${day}, ` : ''}${year}`;
}
