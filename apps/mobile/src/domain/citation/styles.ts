import { encodeXML } from 'entities';

import type { CslItem } from './cslItem';
import { apa } from './templates/apa';
import { chicago } from './templates/chicago';
import { mla } from './templates/mla';
import type { ListPlace } from './templates/parts';
import type { Runs } from './templates/runs';

export type CitationStyle = 'apa' | 'mla' | 'chicago';

export const STYLE_NAMES: Record<CitationStyle, string> = {
  apa: 'APA 7',
  mla: 'MLA 9',
  chicago: 'Chicago 18',
};

const TEMPLATES: Record<CitationStyle, (item: CslItem, place: ListPlace) => Runs> = {
  apa,
  mla,
  chicago,
};

/** The item's entry in a reference list, as stretches of upright and italic text. */
export function formatReference(item: CslItem, style: CitationStyle, place: ListPlace = {}): Runs {
  return TEMPLATES[style](item, place);
}

export function referenceText(runs: Runs): string {
  return runs.map(({ text }) => text).join('');
}

/** In ASCII alone, because iOS reads the clipboard's HTML in a legacy encoding. */
export function referenceHtml(runs: Runs): string {
  return runs
    .map(({ text, italic }) => (italic ? `<i>${encodeXML(text)}</i>` : encodeXML(text)))
    .join('');
}
