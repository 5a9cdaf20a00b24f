import { isWord } from '../domain/alignment/tokens';
import { groupDigits } from '../support/display';

export const MAX_QUOTATION_LENGTH = 5000;
export const MAX_COMMENT_LENGTH = 2000;

const tooLong = (what: string, limit: number): string =>
  `${what} can have at most ${groupDigits(limit)} characters.`;

/** Why a quotation cannot be checked, or null. */
export function quotationProblem(typed: string): string | null {
  if (typed.length > MAX_QUOTATION_LENGTH) return tooLong('A quotation', MAX_QUOTATION_LENGTH);
  return isWord(typed) ? null : 'Type or paste the words to check.';
}

export function commentProblem(comment: string): string | null {
  return comment.length > MAX_COMMENT_LENGTH ? tooLong('A comment', MAX_COMMENT_LENGTH) : null;
}
