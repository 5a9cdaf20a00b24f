import { groupDigits } from '../support/display';
import { oneLine } from '../support/whitespace';

const MAX_NOTE_LENGTH = 20_000;
const MAX_TAG_LENGTH = 40;

export type Checked = Readonly<{ ok: true; value: string } | { ok: false; message: string }>;

/** The value, for a use case that must not go on without one. */
export function accepted(checked: Checked): string {
  if (!checked.ok) throw new Error(checked.message);
  return checked.value;
}

const characterCount = (text: string): number => [...text].length;

/** SQLite on iOS ends a string at a NUL, and UTF-8 cannot hold half a surrogate pair. */
export const storable = (text: string): string => text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');

export const singleLine = (typed: string): string => storable(oneLine(typed)).normalize('NFC');

/** Anything but spaces, joiners, fillers, a blank Braille cell and accents with no letter. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

export const isBlank = (typed: string): boolean => !VISIBLE.test(oneLine(typed));

export function checkNote(typed: string): Checked {
  const excess = characterCount(typed) - MAX_NOTE_LENGTH;
  if (excess <= 0) return { ok: true, value: storable(typed) };
  return {
    ok: false,
    message: `A note holds ${groupDigits(MAX_NOTE_LENGTH)} characters. Remove ${groupDigits(excess)} to save this one.`,
  };
}

export function checkTagName(typed: string): Checked {
  const name = singleLine(typed);
  if (isBlank(name)) return { ok: false, message: 'Enter a name for the tag.' };
  if (characterCount(name) > MAX_TAG_LENGTH) {
    return { ok: false, message: `A tag can be at most ${MAX_TAG_LENGTH} characters.` };
  }
  return { ok: true, value: name };
}
