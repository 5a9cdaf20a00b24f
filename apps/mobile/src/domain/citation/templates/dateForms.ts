import { type CslDate, type DateParts, startOf } from '../dates';
import { MONTHS } from '../months';
import { joinPresent } from '../text';

const SHORT_MONTHS = 'Jan. Feb. Mar. Apr. May June July Aug. Sept. Oct. Nov. Dec.'.split(' ');

type Spelling = (year: string, month: string, day: string) => string;

/** Months of one year share it, as in "January–February 2020". */
function spell(date: CslDate, months: readonly string[], spelling: Spelling): string {
  if (date.season) return spelling(yearsOf(date), date.season, '');
  const [start, end] = date['date-parts'];
  const nameOf = ([, month]: DateParts): string => (month ? (months[month - 1] ?? '') : '');
  const whole = (parts: DateParts, month = nameOf(parts)): string =>
    spelling(String(parts[0]), month, String(parts[2] ?? ''));
  if (!end) return whole(start);
  return start[0] === end[0]
    ? whole(start, `${nameOf(start)}–${nameOf(end)}`)
    : `${whole(start)}–${whole(end)}`;
}

/** "September 1, 2020" or "Spring 2020". */
export function monthFirst(date: CslDate): string {
  return spell(date, MONTHS, (year, month, day) =>
    joinPresent([month, day && `${day},`, year], ' ')
  );
}

/** "1 Sept. 2020" or "spring 2020". */
export function dayFirst(date: CslDate): string {
  return spell({ ...date, season: date.season?.toLowerCase() }, SHORT_MONTHS, (year, month, day) =>
    joinPresent([day, month, year], ' ')
  );
}

/** "2020, September 1", or with a letter, "2020a, September 1". */
export function yearFirst(date: CslDate, letter: string): string {
  return spell(date, MONTHS, (year, month, day) => {
    const lettered = year.startsWith(String(startOf(date)[0])) ? year + letter : year;
    return joinPresent([lettered, joinPresent([month, day], ' ')], ', ');
  });
}

export function withoutDay(date: CslDate): CslDate {
  const [[year, month], end] = date['date-parts'];
  return { ...date, 'date-parts': [[year, month], end] };
}

/** "2020", or for a date that crosses a new year, "2019–2020". */
export function yearsOf(date: CslDate): string {
  const [[first], end] = date['date-parts'];
  return end && end[0] !== first ? `${first}–${end[0]}` : String(first);
}
