import type { CslItem } from './cslItem';
import { apa } from './templates/apa';
import { chicago } from './templates/chicago';
import { mla } from './templates/mla';
import type { Runs } from './templates/runs';
import { escapeHtml } from '../../support/html';

export type CitationStyle = 'apa' | 'mla' | 'chicago';

export const STYLE_NAMES: Record<CitationStyle, string> = {
  apa: 'APA 7',
  mla: 'MLA 9',
  chicago: 'Chicago 18',
};

const TEMPLATES: Record<CitationStyle, (item: CslItem) => Runs> = { apa, mla, chicago };

/** The item's entry in a reference list, as stretches of upright and italic text. */
export function formatReference(item: CslItem, style: CitationStyle): Runs {
  return TEMPLATES[style](item);
}

export function referenceHtml(runs: Runs): string {
  return runs
    .map(({ text, italic }) => (italic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text)))
    .join('');
}
