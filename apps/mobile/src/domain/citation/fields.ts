/** A person, or a name that is kept whole, such as an organisation's. */
export type Author = { family: string; given: string } | { literal: string };

/** What the user can edit. Libraries hold it as JSON, so its shape must not change. */
export type CitationFields = Readonly<{
  kind: 'webpage' | 'article-journal';
  title: string;
  authors: readonly Author[];
  /** The site or the journal. */
  container: string;
  /** '', YYYY, YYYY-MM or YYYY-MM-DD. */
  published: string;
  doi: string;
  url: string;
  volume: string;
  issue: string;
  pages: string;
}>;

/** The most characters in each field. `authors` counts names, and `name` is the length of one. */
export const CITATION_LIMITS = {
  title: 1000,
  authors: 500,
  name: 200,
  container: 300,
  published: 60,
  doi: 300,
  url: 8192,
  volume: 40,
  issue: 40,
  pages: 40,
} as const;
