import { type AttributeDraft, keepAttribute } from './attributes';
import type { Attributes, Element } from './elements';

export type Tokens = Readonly<{
  findElement: (name: string) => Element;
  /** True if what follows is text even where it looks like markup, as in a script. */
  open: (element: Element, attributes: Attributes, isSelfClosing: boolean) => boolean;
  close: (element: Element) => void;
  /** With its entities as written. */
  text: (text: string) => void;
}>;

const ATTRIBUTE = `[ \\t\\r\\n]+([\\w:.@-]+)(?:="([^"]*)"|='([^']*)'|=([^\\s"'>][^\\s>]*))?`;
/** The commonest of the attributes that are not read, passed over within a match. */
const UNREAD =
  '(?: (?:data-[\\w-]*|target|width|height|srcset|sizes|loading|d|aria-label)="[^"]*")*';
const END = '(?:[ \\t\\r\\n]*(/?)>)?';
/** Both have the same groups, so that a tag with one attribute takes one match. */
const START_TAG = new RegExp(`<([a-zA-Z][\\w:-]*)${UNREAD}(?:${ATTRIBUTE}${UNREAD})?${END}`, 'y');
const NEXT_ATTRIBUTE = new RegExp(`()${ATTRIBUTE}${UNREAD}${END}`, 'y');
const END_TAG = /<\/[a-zA-Z][\w:-]*>/y;

/**
 * Reads text, comments and well-formed tags from `start`, and returns where it met anything else. With no
 * JIT, this is several times as fast as the tokenizer, which steps through each character.
 */
export function readUsualMarkup(source: string, start: number, tokens: Tokens): number {
  for (let position = start; ;) {
    const tagStart = source.indexOf('<', position);
    const textEnd = tagStart < 0 ? source.length : tagStart;
    if (textEnd > position) tokens.text(source.slice(position, textEnd));
    if (tagStart < 0) return textEnd;
    const sign = source[tagStart + 1];
    const readTag = sign === '/' ? readEndTag : sign === '!' ? passComment : readStartTag;
    position = readTag(source, tagStart, tokens);
    if (position < 0) return textEnd;
  }
}

/** Each of these returns the position after the tag, or -1 if it is left to the tokenizer. */
function readEndTag(source: string, start: number, tokens: Tokens): number {
  END_TAG.lastIndex = start;
  if (!END_TAG.test(source)) return -1;
  const end = END_TAG.lastIndex;
  tokens.close(tokens.findElement(source.slice(start + 2, end - 1)));
  return end;
}

function passComment(source: string, start: number): number {
  const end = source.indexOf('>', start) + 1;
  return source.startsWith('<!--', start) && source.endsWith('-->', end) ? end : -1;
}

function readStartTag(source: string, start: number, tokens: Tokens): number {
  START_TAG.lastIndex = start;
  let match = START_TAG.exec(source);
  if (match === null) return -1;
  const element = tokens.findElement(match[1] ?? '');

  const attributes: AttributeDraft = {};
  for (let end = START_TAG.lastIndex; match !== null; end = NEXT_ATTRIBUTE.lastIndex) {
    const name = match[2];
    if (name !== undefined) {
      keepAttribute(attributes, element, name, match[3] ?? match[4] ?? match[5] ?? '');
    }
    const slash = match[6];
    if (slash !== undefined) {
      const textEnd = element.isRawText ? findRawTextEnd(source, end, element) : end;
      if (textEnd < 0) return -1;
      if (!tokens.open(element, attributes, slash === '/')) return end;
      tokens.text(source.slice(end, textEnd));
      return textEnd;
    }
    NEXT_ATTRIBUTE.lastIndex = end;
    match = NEXT_ATTRIBUTE.exec(source);
  }
  return -1;
}

/** Where the element's text ends, or -1 unless its own end tag is the next. */
function findRawTextEnd(source: string, start: number, { name }: Element): number {
  const end = source.indexOf('</', start);
  return name !== 'plaintext' && source.startsWith(`</${name}>`, end) ? end : -1;
}
