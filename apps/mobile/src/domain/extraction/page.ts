import type { Block } from './blocks';
import type { List } from '../../support/compactList';

/** What extraction derives from a page's bytes. All of it can be rebuilt from an intact file. */
export type PageContent = Readonly<{
  title: string | null;
  /** The `lang` of the page as it gives it, or empty. */
  language: string;
  blocks: List<Block>;
  /** The readable text in order. Joined with nothing between them, the parts are the whole text. */
  textParts: List<string>;
  links: List<PageLink>;
  metadata: PageMetadata;
}>;

export type PageLink = Readonly<{ url: string; anchorText: string; inArticle?: true }>;

export type PageMetadata = Readonly<{
  /** Each `<meta>` in document order: its `name` or `property` in lower case, and its `content`. */
  tags: readonly (readonly [name: string, content: string])[];
  /** The unparsed body of each JSON-LD script. */
  jsonLd: readonly string[];
}>;
