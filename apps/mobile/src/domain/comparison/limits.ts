import { groupDigits } from '../../support/display';

/** The most text that either page may have. */
export const MAX_TEXT_MB = 5;
const MAX_LINES = 100_000;
/** The most that may differ, counting both pages. */
const MAX_CHANGED = { characters: 2_000_000, lines: 50_000 };

export class TooLargeToCompare extends Error {}

export function refuseIfTooLong(lineCount: number): void {
  if (lineCount <= MAX_LINES) return;
  throw new TooLargeToCompare(
    `The two files differ, but have too many paragraphs to compare (limit ${groupDigits(MAX_LINES)} each).`
  );
}

export function refuseIfTooDifferent(changedLines: readonly string[]): void {
  const characters = changedLines.reduce((sum, line) => sum + line.length, 0);
  if (characters <= MAX_CHANGED.characters && changedLines.length <= MAX_CHANGED.lines) return;
  throw new TooLargeToCompare(
    `These captures differ too much to show the changes (limit ${groupDigits(MAX_CHANGED.characters)} characters or ${groupDigits(MAX_CHANGED.lines)} paragraphs).`
  );
}
