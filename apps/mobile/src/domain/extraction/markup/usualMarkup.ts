import { type AttributeDraft, keepAttribute } from './attributes';
import type { Attributes, Element } from './elements';

export type Tokens = Readonly<{
  findElement: (name: string) => Element;
  open: (element: Element, attributes: Attributes, isSelfClosing: boolean) => void;
  close: (element: Element) => void;
  /** With its entities as written. */
  text: (text: string) => void;
}>;

const ATTRIBUTE = `[ \\t\\r\\n]+([\\w:.@-]+)(?:="([^"]*)"|='([^']*)'|=([^\\s"'>][^\\s>]*))?`;
const END = '(?:[ \\t\\r\\n]*(/?)>)?';
/** Both have the same groups, so that a tag with one attribute takes one match. */
const TAG_START = new RegExp(`<(/?)([a-zA-Z][\\w:-]*)(?:${ATTRIBUTE})?${END}`, 'y');
const NEXT_ATTRIBUTE = new RegExp(`()()${ATTRIBUTE}${END}`, 'y');

/**
 * Reads text and well-formed tags from `start`, and returns where it met anything else. With no
 * JIT, this is several times as fast as the tokenizer, which steps through each character.
 */
export function readUsualMarkup(source: string, start: number, tokens: Tokens): number {
  for (let position = start; ;) {
    const tagStart = source.indexOf('<', position);
    const textEnd = tagStart < 0 ? source.length : tagStart;
    if (textEnd > position) tokens.text(source.slice(position, textEnd));
    position = tagStart < 0 ? -1 : readTag(source, tagStart, tokens);
    if (position < 0) return textEnd;
  }
}

/** The position after the tag, or -1 if it is left to the tokenizer. */
function readTag(source: string, start: number, tokens: Tokens): number {
  TAG_START.lastIndex = start;
  let match = TAG_START.exec(source);
  if (match === null) return -1;
  const isEndTag = match[1] === '/';
  const element = tokens.findElement(match[2] ?? '');
  if (element.isRawText) return -1;

  const attributes: AttributeDraft = {};
  for (let end = TAG_START.lastIndex; match !== null; end = NEXT_ATTRIBUTE.lastIndex) {
    const name = match[3];
    if (name !== undefined) {
      keepAttribute(attributes, element, name, match[4] ?? match[5] ?? match[6] ?? '');
    }
    const slash = match[7];
    if (slash !== undefined) {
      if (isEndTag) tokens.close(element);
      else tokens.open(element, attributes, slash === '/');
      return end;
    }
    NEXT_ATTRIBUTE.lastIndex = end;
    match = NEXT_ATTRIBUTE.exec(source);
  }
  return -1;
}
