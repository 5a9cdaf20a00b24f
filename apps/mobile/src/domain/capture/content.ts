import type { List } from '../../support/compactList';
import type { CitationFields } from '../citation/fields';
import type { Block } from '../extraction/blocks';
import type { PageLink } from '../extraction/page';

/** What is derived from a capture's page and stored for reading, search and citing. */
export type Content = Readonly<{
  language: string;
  blocks: List<Block>;
  links: List<PageLink>;
  /** The citation as the page gives it, before any edit. */
  citation: CitationFields;
  /** Where a page that only forwards by meta refresh leads. */
  forwardsTo: string | null;
}>;

export type ContentSummary = Omit<Content, 'blocks' | 'links'> &
  Readonly<Record<'blockCount' | 'articleBlockCount' | 'linkCount' | 'articleLinkCount', number>>;
