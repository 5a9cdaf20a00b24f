import type { Block } from '../extraction/blocks';

/** An article that arrives hidden is one that the site's scripts reveal, so readers do see it. */
export const isOutOfSight = ({ hidden, inArticle }: Block): boolean => !!hidden && !inArticle;
