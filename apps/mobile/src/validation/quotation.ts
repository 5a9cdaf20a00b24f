import type { Checked } from './annotations';
import { isWord } from '../domain/alignment/tokens';
import { groupDigits } from '../support/display';

const MAX_QUOTATION_LENGTH = 5000;

export function checkTypedQuotation(typed: string): Checked {
  const value = typed.trim();
  if (value.length > MAX_QUOTATION_LENGTH) {
    const limit = groupDigits(MAX_QUOTATION_LENGTH);
    return { ok: false, message: `Check at most ${limit} characters at a time.` };
  }
  return isWord(value) ? { ok: true, value } : { ok: false, message: 'Enter the words to check.' };
}
