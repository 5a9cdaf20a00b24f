import { isWord } from './tokens';
import type { Block } from '../extraction/blocks';

/** An article that arrives hidden is one that the site's scripts reveal, so readers do see it. */
export const isOutOfSight = ({ hidden, inArticle }: Block): boolean => !!hidden && !inArticle;

/** The "3. " before a list's item, by which readers cite a clause. A bullet gives nothing. */
export const itemNumberOf = ({ marker }: Block): string =>
  marker && isWord(marker) ? `${marker} ` : '';
