/** What one kind of wall has in common across sites. Text is matched in lower case. */
export type Signs = Readonly<{
  /** The whole of a title or heading that such a page gives itself. */
  names: RegExp;
  /** What such a page says to its visitor. */
  sayings: readonly RegExp[];
  /** Scripts and frames that vendors put only on such a page. */
  sources?: RegExp;
  /** A host's first label, or a part of a path, to which sites send a visitor for it. */
  places: RegExp;
}>;

export function wholly(...patterns: RegExp[]): RegExp {
  return new RegExp(`^(?:${patterns.map(({ source }) => source).join('|')})$`);
}
