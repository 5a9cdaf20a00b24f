export type Piece = Readonly<{ kind: 'same' | 'added' | 'removed'; text: string }>;

/** A moved line is there twice: as `movedAway` where it was, and as `movedHere` where it is. */
export type LineKind = 'same' | 'edited' | 'added' | 'removed' | 'movedAway' | 'movedHere';

/** A line of the two texts laid over each other. */
export type ComparedLine = Readonly<{
  kind: LineKind;
  pieces: readonly Piece[];
  inArticle: boolean;
}>;

export type Changes = Readonly<{
  /** Every line of the visible text, changed or not, in reading order. */
  visible: readonly ComparedLine[];
  /** The same for text that a browser would not have shown. */
  hidden: readonly ComparedLine[];
}>;

export const isChange = ({ kind }: ComparedLine): boolean => kind !== 'same';

/** A move counts once. */
export const countChanges = (lines: readonly ComparedLine[]): number =>
  lines.filter(({ kind }) => kind !== 'same' && kind !== 'movedAway').length;
