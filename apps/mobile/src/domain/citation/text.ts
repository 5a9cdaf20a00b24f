const BREAKS_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
// An unclosed direction override would reverse the rest of the reference.
const INVISIBLE = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069]/g;

/** One line of text with single spaces and no control characters. */
export function oneLine(text: string): string {
  return text.replace(INVISIBLE, '').replace(BREAKS_AND_CONTROLS, ' ').trim();
}

/** A name without case, spacing or punctuation, to tell whether two spellings are the same. */
export function comparable(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function joinPresent(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
