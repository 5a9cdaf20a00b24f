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

export function withoutCommas(text: string): string {
  return text.replace(/ ?,[, ]*/g, ' ').trim();
}

/** "DUPONT-LEE" becomes "Dupont-Lee". */
export function withFirstCapitals(text: string): string {
  return text.replace(/\p{Lu}+/gu, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}
