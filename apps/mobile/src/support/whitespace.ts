/** A lone space is left alone, which spares most of the replacements. */
const LOOSE_WHITESPACE = /\s\s+|[^\S ]/g;
const CONTROLS = /[\u0000-\u001f\u007f-\u009f]/g;
// An unclosed direction override would reverse whatever is printed after it.
const INVISIBLE = /[\u00ad\u200b\u202a-\u202e\u2066-\u2069]/g;

export function collapseWhitespace(text: string): string {
  return text.replace(LOOSE_WHITESPACE, ' ');
}

/** One line of text with single spaces, and no control or invisible characters. */
export function oneLine(text: string): string {
  return collapseWhitespace(text.replace(INVISIBLE, '').replace(CONTROLS, ' ')).trim();
}
