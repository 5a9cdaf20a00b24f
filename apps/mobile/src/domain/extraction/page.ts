import type { Block } from './blocks';
import type { List } from '../../support/compactList';

/** What extraction derives from a page's bytes. All of it can be rebuilt from an intact file. */
export type PageContent = Readonly<{
  title: string | null;
  /** The `lang` of the page as it gives it, or empty. */
  language: string;
  blocks: List<Block>;
  links: List<PageLink>;
  metadata: PageMetadata;
  /** In document order. */
  clues: readonly Clue[];
  machinery: Machinery;
}>;

export type PageLink = Readonly<{ url: string; anchorText: string; inArticle?: true }>;

export type PageMetadata = Readonly<{
  /** Each `<meta>` in document order: its `name` or `property` in lower case, and its `content`. */
  tags: readonly (readonly [name: string, content: string])[];
  /** The unparsed body of each JSON-LD script. */
  jsonLd: readonly string[];
}>;

/**
 * An element that may give the page's heading, authors or date: an `<h1>`, a `<time>`, or one whose
 * `itemprop`, `rel`, class, id or link speaks of them. Clues may nest.
 */
export type Clue = Readonly<{
  element: string;
  attributes: Readonly<Partial<Record<ClueAttribute, string>>>;
  /** On one line, and clipped. Empty for a `<meta itemprop>`. */
  text: string;
  /** The index of the block in which it starts, or else of the next. */
  block: number;
  hidden: boolean;
  /** It stands in comments, a menu, a sidebar, a footer or a list of other articles. */
  isAside: boolean;
}>;

export type ClueAttribute =
  'class' | 'id' | 'itemprop' | 'rel' | 'href' | 'datetime' | 'content' | 'title';

/** What a page would do in a browser, which tells a wall from the page behind it. */
export type Machinery = Readonly<{
  /** The `content` of the first meta refresh, be it inside `<noscript>`. */
  refresh: string | null;
  /** The start of the text of all `<noscript>` elements, on one line. */
  noscriptText: string;
  scriptCount: number;
  formCount: number;
  passwordCount: number;
  /** The first addresses of scripts, frames and forms, as written and clipped. */
  sources: readonly string[];
}>;
