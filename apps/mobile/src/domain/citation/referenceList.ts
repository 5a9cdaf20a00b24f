import { type CslItem, type CslName, isCitable, isOnASite } from './cslItem';
import { isoDate, seasonNumbers, startOf } from './dates';
import { type CitationStyle, formatReference, referenceHtml, referenceText } from './styles';
import { initials } from './templates/nameForms';
import type { ListPlace } from './templates/parts';
import type { Runs } from './templates/runs';
import type { Pause } from '../../support/pacing';
import { fold } from '../search/fold';

/** An entry of a finished list, and the capture that it cites. */
export type ListEntry = Readonly<{ id: string; runs: Runs }>;

export const LIST_HEADINGS: Readonly<Record<CitationStyle, string>> = {
  apa: 'References',
  mla: 'Works Cited',
  chicago: 'Bibliography',
};

type Placed = ListEntry & Readonly<{ item: CslItem; lead: string; order: string }>;

// Both sort before any letter, so that "Brown" comes before "Browning", and one author before two.
const NEXT_KEY = '\u0001';
const NEXT_NAME = '\u0002';
const NEXT_PART = '\u0003';

/** The items as a sorted list. Captures that give the very same reference are listed once. */
export async function formatList(
  items: readonly CslItem[],
  style: CitationStyle,
  pause: Pause
): Promise<ListEntry[]> {
  const byText = new Map<string, Placed>();
  for (const item of items.filter(isCitable)) {
    const runs = formatReference(item, style);
    const text = referenceText(runs);
    if (!byText.has(text))
      byText.set(text, { id: item.id, runs, item, ...keysOf(item, style, text) });
    await pause();
  }
  const sorted = [...byText.values()].sort((a, b) => (a.order < b.order ? -1 : 1));
  const places = style === 'apa' ? yearLetters(sorted) : repeatedAuthors(sorted);
  const entries: ListEntry[] = [];
  for (const [index, { id, item, runs }] of sorted.entries()) {
    const place = places[index];
    entries.push({ id, runs: place ? formatReference(item, style, place) : runs });
    await pause();
  }
  return entries;
}

/** Paragraphs with a hanging indent, as all three styles set them. */
export function listHtml(entries: readonly ListEntry[]): string {
  return entries
    .map(({ runs }) => `<p style="margin-left:36pt;text-indent:-36pt">${referenceHtml(runs)}</p>`)
    .join('\n');
}

/** `lead` is what the entry starts with. APA goes on by date, and the others by title. */
function keysOf(item: CslItem, style: CitationStyle, text: string): Pick<Placed, 'lead' | 'order'> {
  const title = sortable(item.title ?? '');
  const site = style === 'chicago' && isOnASite(item) && item['container-title'];
  const lead =
    item.author?.map((name) => nameKey(name, style)).join(NEXT_NAME) ??
    (site ? sortable(site) : title || sortable(text));
  const rest = style === 'apa' ? [dateKey(item), title] : [title, dateKey(item)];
  return { lead, order: [lead, ...rest, text].join(NEXT_KEY) };
}

function nameKey(name: CslName, style: CitationStyle): string {
  if ('literal' in name) return sortable(name.literal);
  const { family, given = '', suffix = '' } = name;
  return [family, style === 'apa' ? initials(given) : given, suffix].map(letters).join(NEXT_PART);
}

/** No date comes first, then a year alone, then the dates within that year. */
function dateKey(item: CslItem): string {
  if (!item.issued) return '';
  const [year, month, day] = startOf(item.issued);
  const [season] = seasonNumbers(item.issued.season);
  return isoDate(isOnASite(item) ? [year, season ? season * 3 : month, day] : [year]);
}

/** Letter by letter, with numbers in order of size. */
function letters(text: string): string {
  return fold(text)
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .replace(/[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u3001-\u3003\u3008-\u3011]/g, '');
}

function sortable(title: string): string {
  return letters(title.replace(/^["'“‘]*(?:an?|the) /i, ''));
}

/** APA tells apart works of the same authors and year as 2020a and 2020b. */
function yearLetters(sorted: readonly Placed[]): (ListPlace | null)[] {
  const groups = sorted.map(({ lead, item }) => lead + NEXT_KEY + dateKey(item).slice(0, 4));
  let first = 0;
  return groups.map((group, index) => {
    if (group !== groups[first]) first = index;
    return index > first || groups[index + 1] === group ? { letter: letter(index - first) } : null;
  });
}

/** a to z, then aa. */
function letter(index: number): string {
  const last = String.fromCharCode(97 + (index % 26));
  return index < 26 ? last : letter(Math.floor(index / 26) - 1) + last;
}

function repeatedAuthors(sorted: readonly Placed[]): (ListPlace | null)[] {
  return sorted.map(({ item, lead }, index) => {
    const above = sorted[index - 1];
    return item.author && above?.item.author && above.lead === lead
      ? { repeatsAuthors: true }
      : null;
  });
}
