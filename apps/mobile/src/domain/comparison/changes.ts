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

export const LINE_LABELS: Readonly<Record<Exclude<LineKind, 'same'>, string>> = {
  edited: 'Edited',
  added: 'Added',
  removed: 'Removed',
  movedAway: 'Moved from here',
  movedHere: 'Moved here',
};

const SPACING_SIGNS: Readonly<Record<string, string>> = { '\n': '¶', '\t': '⇥' };

/** A piece's text to show. A change of spacing or of an invisible sign gets a sign to be seen by. */
function shownText({ kind, text }: Piece): string {
  if (kind === 'same' || /[^\s\p{Cf}]/u.test(text)) return text;
  return text.replace(/[^]/gu, (space) => SPACING_SIGNS[space] ?? '␣');
}

/** Keeps "5" and the "6" that replaced it from reading as "56". */
const THIN_SPACE: Piece = { kind: 'same', text: '\u2009' };

/** A line's pieces as a screen or a report shows them. */
export function shownPieces({ pieces }: ComparedLine): Piece[] {
  return pieces.flatMap((piece, index) => {
    const shown = { ...piece, text: shownText(piece) };
    const replaces = piece.kind === 'added' && pieces[index - 1]?.kind === 'removed';
    return replaces ? [THIN_SPACE, shown] : [shown];
  });
}
