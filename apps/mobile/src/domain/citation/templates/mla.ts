import { partsOf, type CslItem } from '../cslItem';
import type { DateParts } from '../dates';
import { changedDigits, formatPages } from '../pageRanges';
import { authorList } from './nameForms';
import { address, headline, labelled, quotedTitle } from './parts';
import { italic, join, sentences, type Runs } from './runs';

const SHORT_MONTHS = 'Jan. Feb. Mar. Apr. May June July Aug. Sept. Oct. Nov. Dec.'.split(' ');

export function mla(item: CslItem): Runs {
  const container = headline(item, item['container-title']);
  const published = item.issued && partsOf(item.issued);
  const details = [
    italic(container),
    /\d/.test(item.volume ?? '') ? labelled('vol.', 'vols.', item.volume) : item.volume,
    labelled('no.', 'nos.', item.issue),
    published && dayFirst(item.type === 'webpage' ? published : [published[0], published[1]]),
    labelled('p.', 'pp.', item.page && formatPages(item.page, atLeastTwoDigits)),
    address(item),
  ];
  return sentences([
    authorList(item.author ?? [], 2, 1),
    container ? quotedTitle(item) : italic(headline(item, item.title)),
    join(details, ', '),
    !published && `Accessed ${dayFirst(partsOf(item.accessed))}`,
  ]);
}

function dayFirst([year, month, day]: DateParts): string {
  return [day, month && SHORT_MONTHS[month - 1], year].filter(Boolean).join(' ');
}

function atLeastTwoDigits(first: string, last: string): number {
  return Math.max(changedDigits(first, last), 2);
}
