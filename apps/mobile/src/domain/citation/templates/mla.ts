import type { CslItem } from '../cslItem';
import { changedDigits, formatPages } from '../pageRanges';
import { dayFirst, withoutDay, yearsOf } from './dateForms';
import { authorList, editedBy } from './nameForms';
import { address, headline, labelled, type ListPlace, needsAccessDate, quotedTitle } from './parts';
import { italic, join, sentences, type Runs } from './runs';

const SAME_AUTHORS = '———';

export function mla(item: CslItem, { repeatsAuthors }: ListPlace): Runs {
  const container = headline(item, 'mla', item['container-title']);
  const details = [
    italic(container),
    editedBy(item.editor, 2, 1),
    /\d/.test(item.volume ?? '') ? labelled('vol.', 'vols.', item.volume) : item.volume,
    labelled('no.', 'nos.', item.issue),
    item.publisher,
    published(item),
    labelled('p.', 'pp.', item.page && formatPages(item.page, atLeastTwoDigits)),
    address(item),
  ];
  return sentences([
    repeatsAuthors ? SAME_AUTHORS : authorList(item.author ?? [], 2, 1),
    container ? quotedTitle(item, 'mla') : italic(headline(item, 'mla', item.title)),
    join(details, ', '),
    (!item.issued || needsAccessDate(item)) && `Accessed ${dayFirst(item.accessed)}`,
  ]);
}

function published({ issued, type }: CslItem): string | undefined {
  if (!issued) return undefined;
  if (type === 'chapter' || type === 'paper-conference') return yearsOf(issued);
  return dayFirst(type === 'article-journal' ? withoutDay(issued) : issued);
}

function atLeastTwoDigits(first: string, last: string): number {
  return Math.max(changedDigits(first, last), 2);
}
