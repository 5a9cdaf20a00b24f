export function withoutNul(text: string): string {
  return text.includes('\0') ? text.split('\0').join('') : text;
}

/** A copy. In V8 a substring keeps the whole of the string that it was cut from alive. */
export function detach(text: string): string {
  return [text.slice(0, 1), text.slice(1)].join('');
}

export function splitsPair(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** At most `limit` UTF-16 units of the text, with no half character or space at the end. */
export function clip(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return text.slice(0, splitsPair(text, limit) ? limit - 1 : limit).trimEnd();
}

/** Like `clip`, with an ellipsis where something is left out. */
export const abridge = (text: string, limit: number): string =>
  text.length > limit ? `${clip(text, limit)}…` : text;
