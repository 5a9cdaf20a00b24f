import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer } from 'htmlparser2';

import { ELEMENTS, type Element } from './elements';
import { clip, withoutNul } from './strings';

/** A longer value is cut before its entities are decoded. It is twice the longest href. */
const MAX_ATTRIBUTE_LENGTH = 16_384;

export type Attributes = Readonly<Partial<Record<string, string>>>;

export type MarkupHandler = Readonly<{
  open: (element: Element, attributes: Attributes, inForeign: boolean) => void;
  close: (element: Element) => void;
  text: (text: string) => void;
}>;

export type MarkupReader = Readonly<{ write: (slice: string) => void; end: () => void }>;

/** How much of earlier slices stays readable. It is also the longest CDATA section kept. */
const LOOKBACK = 4096;
/** Hermes copies a substring, so a restart is handed about this much, up to a ">", at a time. */
const PIECE = 512;
/** What may be half an entity or half an end tag waits for the next slice. */
const UNFINISHED = /(?:&[#\w]*|<\/?[a-z]*)$/i;
const MAX_UNFINISHED = 40;
/** Attributes in their usual form, as far as the end of the tag. */
const USUAL_ATTRIBUTES = /(?:[ \t\r\n]+[\w:-]+="[^"]*")+ ?\/?>/y;
const NO_ATTRIBUTES: Attributes = {};

const ignore = (): void => {};

/**
 * Turns htmlparser2's tokens into events for the elements that matter. The tokenizer reports
 * positions only, so no string is made of the rest, and with no tree, depth costs nothing.
 */
export function createMarkupReader(handler: MarkupHandler, isXhtml: boolean): MarkupReader {
  // The text in hand. A position from the tokenizer, less `offset`, is an index into it.
  let source = '';
  let offset = 0;
  let waiting = '';
  let hasNul = false;
  // Where in `source` the tokenizer's next piece begins.
  let position = 0;

  let element: Element | undefined;
  let wanted: readonly string[] | null = null;
  let attributes: Partial<Record<string, string>> = NO_ATTRIBUTES;
  let attribute: string | null = null;
  let value = '';

  let rawText: Element | null = null;
  let textReadTo = 0;
  // Open <svg> and <math> elements, and the <foreignObject> islands of HTML inside them.
  let foreignDepth = 0;
  let islandDepth = 0;

  function elementAt(start: number, end: number): Element | undefined {
    if (start < offset) return undefined;
    const name = source.slice(start - offset, end - offset);
    return ELEMENTS.get(name) ?? ELEMENTS.get(name.toLowerCase());
  }

  function readText(start: number, end: number): void {
    if (rawText !== null) return readRawText(rawText, end);
    const text = source.slice(start - offset, end - offset);
    const decoded = text.includes('&') ? decodeHTML(text) : text;
    handler.text(hasNul ? withoutNul(decoded) : decoded);
  }

  function readRawText({ name }: Element, end: number): void {
    if (end <= textReadTo) return;
    const text = source.slice(textReadTo - offset, end - offset);
    textReadTo = end;
    const decoded = name === 'title' || name === 'textarea' ? decodeHTML(text) : text;
    handler.text(hasNul ? withoutNul(decoded) : decoded);
  }

  function openElement(end: number): void {
    if (element === undefined) return;
    if (foreignDepth > islandDepth && element.endsForeign) foreignDepth = islandDepth;
    const inForeign = foreignDepth > islandDepth;
    if (element.role === 'foreign') foreignDepth++;
    else if (inForeign) {
      if (element.role === 'island') islandDepth++;
    } else if (element.isRawText) {
      rawText = element;
      textReadTo = end + 1;
    }
    handler.open(element, wanted === null ? NO_ATTRIBUTES : attributes, inForeign);
  }

  function closeElement(closed: Element | undefined): void {
    if (closed === undefined) return;
    rawText = null;
    if (foreignDepth > 0) {
      if (closed.role === 'foreign') islandDepth = Math.min(islandDepth, --foreignDepth);
      else if (closed.role === 'island' && islandDepth > 0) islandDepth--;
    }
    handler.close(closed);
  }

  function openSelfClosing(end: number): void {
    openElement(end);
    // HTML ignores the slash.
    if (isXhtml || foreignDepth > islandDepth || element?.role === 'island') closeElement(element);
  }

  /** Stepping through attributes is much of the tokenizer's time, so it restarts after them. */
  function skipAttributes(from: number): void {
    USUAL_ATTRIBUTES.lastIndex = from;
    if (!USUAL_ATTRIBUTES.test(source)) return;
    position = USUAL_ATTRIBUTES.lastIndex;
    tokenizer.reset();
    offset = -position;
    if (source[position - 2] === '/') openSelfClosing(-1);
    else openElement(-1);
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: isXhtml, recognizeCDATA: isXhtml },
    {
      onopentagname(start, end) {
        element = elementAt(start, end);
        wanted = element === undefined ? null : element.attributes;
        if (wanted !== null) attributes = {};
        else if (source[end - offset] !== '>' && !element?.isRawText) skipAttributes(end - offset);
      },
      onattribname(start, end) {
        if (wanted === null || start < offset) return;
        const name = source.slice(start - offset, end - offset).toLowerCase();
        if (wanted.includes(name) && attributes[name] === undefined) attribute = name;
      },
      onattribdata(start, end) {
        if (attribute === null || value.length > MAX_ATTRIBUTE_LENGTH) return;
        const data = source.slice(start - offset, end - offset);
        // Dropping a NUL, as in text, would turn a broken link into a link to somewhere else.
        value += hasNul ? data.split('\0').join('\ufffd') : data;
      },
      onattribend() {
        if (attribute === null) return;
        const kept = clip(value, MAX_ATTRIBUTE_LENGTH);
        attributes[attribute] = kept.includes('&') ? decodeHTMLAttribute(kept) : kept;
        attribute = null;
        value = '';
      },
      onopentagend: openElement,
      onselfclosingtag: openSelfClosing,
      onclosetag: (start, end) => closeElement(elementAt(start, end)),
      ontext: readText,
      oncdata(start, end, endOffset) {
        if (end - start > LOOKBACK) return;
        handler.text(withoutNul(source.slice(start - offset, end - endOffset - offset)));
      },
      isInForeignContext: () => foreignDepth > islandDepth,
      onattribentity: ignore,
      ontextentity: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    }
  );

  function feed(text: string): void {
    const kept = source.slice(-LOOKBACK);
    offset += source.length - kept.length;
    source = kept + text;
    hasNul = source.includes('\0');
    for (position = kept.length; position < source.length;) {
      const start = position;
      position = source.indexOf('>', start + PIECE) + 1 || source.length;
      tokenizer.write(source.slice(start, position));
    }
    // After a "<", the tokenizer holds raw text back for longer than the lookback lasts.
    if (rawText !== null) readRawText(rawText, offset + source.length);
  }

  return {
    write(slice) {
      const text = waiting + slice;
      waiting = UNFINISHED.exec(text.slice(-MAX_UNFINISHED))?.[0] ?? '';
      feed(text.slice(0, text.length - waiting.length));
    },
    end() {
      feed(waiting);
      tokenizer.end();
    },
  };
}
