import { readDate } from '../dates';
import { dateInAddress, findDates, type FoundDate } from './findDates';
import { LONGEST_LINE, type PageHead } from './pageHead';
import type { Clue } from '../../extraction/page';

/** What sites print when they have no date. */
const NO_DATE = /^(?:1970-01-01|1969-12-31|1900-01-01)$/;
export const CHANGED =
  /updat|modif|edited|revis|aktualis|geändert|änderung|bearbeitet|stand:|mis à jour|mise à jour|actualiz|atualiz|aggiorn|bijgewerkt|aktualiz|обновл|更新|수정/i;
const PUBLISHED =
  /publi|posted|creat|veröffentlich|erschienen|gepostet|submitted|erstellt|pubblic|opublik|опубликов|发布|發布|公開|投稿|입력/i;
/** What stands before the date of an event or a deadline. */
const NOT_OF_THE_PAGE =
  /(?:(?:^|[^\d:.])\d\d?(?:\.\d\d?)?\.? ?[–-]|^ ?[–-]|\b(?:until|till|since|starts?|ends?|deadline|when|born|died|release|retrieved|accessed|today is|heute ist|abgerufen am|verkündet am|(?:urteil|beschluss) vom|bis|zum|ab|seit|termin|wann|beginn|jusqu'au|depuis|hasta|desde):?) ?$/;
/** A caption may go on to its picture's source. */
const SENTENCE_END = /[.!?。](?: \([^()]+\))?$/;
const DATE_LINE = /[ap]\.m\.$|^(?:by|von|par|por|(?:last )?(?:updated|modified)|zuletzt) /i;
/** Late enough in UTC to be the next day somewhere. */
const LATE_IN_UTC = /[T ][12]\d:[\d:.]+ ?(?:Z|GMT|UTC|\+00:?00)$/;
const HAS_OFFSET = /:\d\d[+-](?!00:?00)\d\d:?\d\d$/;
const DAY_MS = 86_400_000;

/** The stored form of a date that a tag or an attribute gives, or empty. */
export function dateOfValue(value: string): string {
  if (!/\d/.test(value)) return '';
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
  /** The page's address, and the one that it gives as its own. */
  addresses: readonly string[];
  /** What follows the headline in `<title>`. */
  titleEndings: readonly string[];
  dayFirst: boolean;
}>;

const isFirstDate = ({ label }: FoundDate): boolean =>
  PUBLISHED.test(label) || !CHANGED.test(label);
const datesIn = (found: readonly FoundDate[]): string[] => found.map(({ date }) => date);

/** When a page was published, or failing that, when it says that it was last changed. */
export function publicationDate(sightings: Sightings): string {
  const { declared, clues, head, addresses, titleEndings, dayFirst } = sightings;
  const inClues = (some: readonly Clue[]): FoundDate[] =>
    some.flatMap((clue) => datesOf(clue, dayFirst));
  const inLines = (lines: readonly string[]): FoundDate[] =>
    lines.flatMap((line) => datesInLine(line, dayFirst));

  const printed = inLines(head.lines);
  const atTheEnd = (): FoundDate[] => [
    ...inClues(
      head.closingClues.filter(
        (clue) => !clue.isAside || PUBLISHED.test(clue.attributes.class ?? '')
      )
    ),
    ...inLines(head.closingLines).filter(
      ({ label }) => PUBLISHED.test(label) || CHANGED.test(label)
    ),
  ];
  const inAddress = addresses.map(dateInAddress).find(Boolean) ?? '';
  // An address seldom errs, so a date that is far from it is that of something else.
  const fitsAddress = (date: string): boolean =>
    date.startsWith(inAddress) || isWithinADay(date, inAddress);
  const firstDates = (found: readonly FoundDate[]): string[] =>
    datesIn(found.filter(isFirstDate)).filter(fitsAddress);
  function onThePage(): string[] {
    const [start, end] = [[...inClues(head.clues), ...printed], atTheEnd()];
    // Several different ones belong to a list of other articles.
    const microdata = new Set(datesIn(inClues(clues.filter(isMicrodata))));
    return [
      ...(microdata.size === 1 ? microdata : []),
      ...firstDates(start),
      inAddress,
      ...firstDates([...inLines(titleEndings), ...end]),
      ...datesIn([...start, ...end]),
    ].filter(Boolean);
  }

  const given = declared.map(dateOfValue).filter(Boolean);
  const candidates = isADay(given[0] ?? '') ? given : [...given, ...onThePage()];
  const [first = ''] = candidates;
  const best = candidates.find((date) => date.startsWith(`${first}-`)) ?? first;
  const localTimes = declared.filter((value) => HAS_OFFSET.test(value)).map(dateOfValue);
  const shown = [
    inAddress,
    ...firstDates(printed),
    ...localTimes.filter((date) => isWithinADay(best, date)),
    // Nothing is changed before it is published, so such a day is the publisher's own.
    ...datesIn(printed).filter((date) => daysBetween(best, date) === -1),
  ].filter(isADay);
  if (!isADay(best) || shown.includes(best)) return best;
  return shown.slice(0, 1).find((date) => corrects(date, best, sightings)) ?? best;
}

/** Whether the day that a page shows is to be believed over the one in its metadata. */
function corrects(shown: string, date: string, { declared, vague }: Sightings): boolean {
  const valuesOf = (day: string): string[] =>
    declared.filter((value) => dateOfValue(value) === day);
  const values = valuesOf(date);
  // A tag that says only "date" often holds the day of the last change, or of the site's design.
  const vagueCount = vague.filter((value) => dateOfValue(value) === date).length;
  if (values.length > 0 && values.length === vagueCount) return true;
  const daysLater = daysBetween(date, shown);
  // A time in UTC can fall on another day than the publisher's.
  if (daysLater === 1) return values.some((value) => LATE_IN_UTC.test(value));
  return daysLater === -1 || (daysLater < 0 && valuesOf(shown).length > 0);
}

const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
const isWithinADay = (a: string, b: string): boolean => Math.abs(daysBetween(a, b)) <= 1;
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
  const dates = line.length > LONGEST_LINE ? [] : findDates(line, dayFirst);
  const isSentence = dates.length > 0 && line.length > 40 && SENTENCE_END.test(line);
  if (isSentence && !PUBLISHED.test(line) && !DATE_LINE.test(line)) return [];
  return dates.filter(({ label }) => !NOT_OF_THE_PAGE.test(label));
}
