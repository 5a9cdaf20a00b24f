import { readDate } from '../dates';
import { dateInAddress, findDates, type FoundDate } from './findDates';
import { LONGEST_LINE, type PageHead } from './pageHead';
import type { Clue } from '../../extraction/page';

/** What sites print when they have no date. */
const NO_DATE = /^(?:1970-01-01|1969-12-31|1900-01-01)$/;
export const CHANGED =
  /updat|modif|edited|revis|aktualis|geändert|bearbeitet|stand:|mis à jour|mise à jour|actualiz|atualiz|aggiorn|bijgewerkt|aktualiz|обновл|更新|수정/i;
const PUBLISHED =
  /publi|posted|creat|veröffentlich|erschienen|gepostet|erstellt|pubblic|opublik|опубликов|发布|發布|公開|投稿|입력/i;
/** What stands before the date of an event or a deadline. */
const NOT_OF_THE_PAGE =
  /(?:\d\.? ?[–-]|\b(?:until|till|since|starts?|ends?|deadline|when|born|died|bis|zum|ab|seit|termin|wann|beginn|jusqu'au|depuis|hasta|desde):?) ?$/;
const IN_UTC = /(?:Z|\+00:?00)$/;
const HAS_OFFSET = /:\d\d[+-](?!00:?00)\d\d:?\d\d$/;
const DAY_MS = 86_400_000;

/** The stored form of a date that a tag or an attribute gives, or empty. */
export function dateOfValue(value: string): string {
  const reading = readDate(value);
  const date = 'date' in reading ? reading.date : (findDates(value, false)[0]?.date ?? '');
  return NO_DATE.test(date) ? '' : date;
}

type Sightings = Readonly<{
  /** From metadata, the most trusted first. */
  declared: readonly string[];
  /** Those of them that do not say what happened on the date. */
  vague: readonly string[];
  clues: readonly Clue[];
  head: PageHead;
  url: string;
  dayFirst: boolean;
}>;

const isFirstDate = ({ label }: FoundDate): boolean =>
  PUBLISHED.test(label) || !CHANGED.test(label);
const datesIn = (found: readonly FoundDate[]): string[] => found.map(({ date }) => date);

/** When a page was published, or failing that, when it says that it was last changed. */
export function publicationDate(sightings: Sightings): string {
  const { declared, clues, head, url, dayFirst } = sightings;
  const inClues = (some: readonly Clue[]): FoundDate[] =>
    some.flatMap((clue) => datesOf(clue, dayFirst));
  const inLines = (lines: readonly string[]): FoundDate[] =>
    lines.flatMap((line) => datesInLine(line, dayFirst));

  const printed = inLines(head.lines);
  const atTheHead = [...inClues(head.clues), ...printed];
  const atTheEnd = [
    ...inClues(
      head.closingClues.filter(
        (clue) => !clue.isAside || PUBLISHED.test(clue.attributes.class ?? '')
      )
    ),
    ...inLines(head.closingLines).filter(
      ({ label }) => PUBLISHED.test(label) || CHANGED.test(label)
    ),
  ];
  // Several different ones belong to a list of other articles.
  const microdata = new Set(datesIn(inClues(clues.filter(isMicrodata))));
  const inAddress = dateInAddress(url);
  const candidates = [
    ...declared.map(dateOfValue),
    ...(microdata.size === 1 ? microdata : []),
    ...datesIn(atTheHead.filter(isFirstDate)),
    inAddress,
    ...datesIn([...atTheEnd.filter(isFirstDate), ...atTheHead, ...atTheEnd]),
  ].filter(Boolean);

  const [first = ''] = candidates;
  const best = candidates.find((date) => date.startsWith(`${first}-`)) ?? first;
  const localTimes = declared.filter((value) => HAS_OFFSET.test(value)).map(dateOfValue);
  const shown = [
    inAddress,
    ...datesIn(printed.filter(isFirstDate)),
    ...localTimes.filter((date) => Math.abs(daysBetween(best, date)) <= 1),
  ].filter(isADay);
  if (!isADay(best) || shown.includes(best)) return best;
  return shown.slice(0, 1).find((date) => corrects(date, best, sightings)) ?? best;
}

/** Whether the day that a page shows is to be believed over the one in its metadata. */
function corrects(shown: string, date: string, { declared, vague }: Sightings): boolean {
  const values = declared.filter((value) => dateOfValue(value) === date);
  const daysLater = daysBetween(date, shown);
  // A time in UTC can fall on another day than the publisher's.
  if (Math.abs(daysLater) === 1) return daysLater < 0 || values.some((value) => IN_UTC.test(value));
  // A tag that says only "date" often holds the day of the last change.
  return daysLater < 0 && values.length > 0 && values.every((value) => vague.includes(value));
}

const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
const isADay = (date: string): boolean => /^\d{4}-\d\d-\d\d$/.test(date);

function isMicrodata({ attributes, isAside }: Clue): boolean {
  return !isAside && /datePublished/i.test(attributes.itemprop ?? '');
}

function datesOf({ attributes, text }: Clue, dayFirst: boolean): FoundDate[] {
  const { datetime, content, title, itemprop = '', class: names = '' } = attributes;
  const inText = datesInLine(text, dayFirst);
  const date = dateOfValue(datetime ?? content ?? title ?? '');
  const found = date ? [{ date, label: inText[0]?.label ?? '' }] : inText;
  return found.map((each) => ({ ...each, label: `${itemprop} ${names} ${each.label}` }));
}

/** A sentence that mentions a date is not a date line, unless it speaks of publishing. */
function datesInLine(line: string, dayFirst: boolean): FoundDate[] {
  const isSentence = line.length > 40 && /\D[.!?。]$/.test(line) && !/[ap]\.m\.$/.test(line);
  if (line.length > LONGEST_LINE || (isSentence && !PUBLISHED.test(line))) return [];
  return findDates(line, dayFirst).filter(({ label }) => !NOT_OF_THE_PAGE.test(label));
}
