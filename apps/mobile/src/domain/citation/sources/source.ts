/** A name as a page gives it, and whether the page says that it is a person's. */
export type Credit = Readonly<{
  name: string;
  isPerson: boolean;
  /** It names just one author, so a comma in it divides the family name from the given one. */
  isSingle?: boolean;
}>;

/** What one kind of metadata says about a page: raw values, the most trusted first. */
export type Source = Readonly<{
  credits: readonly Credit[];
}> &
  Readonly<Partial<Record<SourceField, readonly string[]>>>;

export type SourceField =
  | 'title'
  /** A title made for display, which may carry the site's name. */
  | 'headline'
  | 'journal'
  | 'proceedings'
  | 'book'
  | 'publisher'
  | 'site'
  | 'published'
  /** Those of the `published` values that might be any date. */
  | 'dated'
  | 'modified'
  | 'doi'
  | 'volume'
  | 'issue'
  | 'pages';

export function pageSpan(first: string | undefined, last: string | undefined): string {
  if (!first?.trim()) return '';
  return last?.trim() && last !== first ? `${first.trim()}-${last.trim()}` : first;
}
