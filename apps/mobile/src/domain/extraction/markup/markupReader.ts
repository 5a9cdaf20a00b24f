import { decodeHTML } from 'entities/decode';
import { Tokenizer } from 'htmlparser2';

import { type AttributeDraft, keepAttribute, MAX_ATTRIBUTE_LENGTH } from './attributes';
import { type Attributes, createElementFinder, type Element, UNKNOWN } from './elements';
import { readUsualMarkup, type Tokens } from './usualMarkup';
import { withoutNul } from '../strings';

export type MarkupHandler = Readonly<{
  open: (element: Element, attributes: Attributes, inForeign: boolean) => void;
  close: (element: Element) => void;
  text: (text: string) => void;
}>;

export type MarkupReader = Readonly<{ write: (slice: string) => void; end: () => void }>;

/** How much of earlier slices stays readable. It is also the longest CDATA section kept. */
const LOOKBACK = 4096;
/** What may be half an entity, an end tag or a line ending waits for the next slice. */
const UNFINISHED = /(?:&[#\w]*|<\/?[a-z]*|\r)$/i;
const MAX_UNFINISHED = 40;

const ignore = (): void => {};

/**
 * Turns markup into events. htmlparser2's tokenizer reads whatever is not usual markup: malformed
 * tags, scripts and comments that hold tags, and whatever runs on into the next slice.
 */
export function createMarkupReader(handler: MarkupHandler, isXhtml: boolean): MarkupReader {
  const findElement = createElementFinder();
  // The text in hand. A position from the tokenizer, less `offset`, is an index into it.
  let source = '';
  let offset = 0;
  let waiting = '';
  let hasNul = false;
  // How much the tokenizer has been given, and where it last came to the end of a tag.
  let given = 0;
  let restedAt = 0;

  let element = UNKNOWN;
  let attributes: AttributeDraft = {};
  let attributeName = '';
  let value = '';

  let rawText: Element | null = null;
  let textReadTo = 0;
  // Open <svg> and <math> elements, and the <foreignObject> islands of HTML inside them.
  let foreignDepth = 0;
  let islandDepth = 0;

  const between = (start: number, end: number): string =>
    start < offset ? '' : source.slice(start - offset, end - offset);

  function text(written: string): void {
    const hasEntities = rawText === null || rawText.name === 'title' || rawText.name === 'textarea';
    const decoded = hasEntities && written.includes('&') ? decodeHTML(written) : written;
    handler.text(hasNul ? withoutNul(decoded) : decoded);
  }

  function readRawText(end: number): void {
    if (end <= textReadTo) return;
    text(between(textReadTo, end));
    textReadTo = end;
  }

  function open(opened: Element, itsAttributes: Attributes, isSelfClosing: boolean): boolean {
    if (foreignDepth > islandDepth && opened.endsForeign) foreignDepth = islandDepth;
    const inForeign = foreignDepth > islandDepth;
    if (opened.role === 'foreign') foreignDepth++;
    else if (!inForeign) rawText = opened.isRawText ? opened : null;
    else if (opened.role === 'island') islandDepth++;
    handler.open(opened, itsAttributes, inForeign);
    // HTML ignores the slash.
    const mayClose = isXhtml || inForeign || opened.role === 'foreign';
    if (isSelfClosing && mayClose && !opened.isVoid) close(opened);
    return rawText !== null;
  }

  function close(closed: Element): void {
    rawText = null;
    if (foreignDepth > 0) {
      if (closed.role === 'foreign') islandDepth = Math.min(islandDepth, --foreignDepth);
      else if (closed.role === 'island' && islandDepth > 0) islandDepth--;
    }
    handler.close(closed);
  }

  function endOpenTag(end: number, isSelfClosing: boolean): void {
    if (open(element, attributes, isSelfClosing)) textReadTo = end + 1;
    else restedAt = end + 1;
  }

  const tokens: Tokens = { findElement, open, close, text };
  const tokenizer = new Tokenizer(
    { decodeEntities: false, recognizeSelfClosing: isXhtml, recognizeCDATA: isXhtml },
    {
      onopentagname(start, end) {
        element = findElement(between(start, end));
        attributes = {};
      },
      onattribname(start, end) {
        attributeName = between(start, end);
      },
      onattribdata(start, end) {
        if (value.length <= MAX_ATTRIBUTE_LENGTH) value += between(start, end);
      },
      onattribend() {
        keepAttribute(attributes, element, attributeName, value);
        value = '';
      },
      onopentagend: (end) => endOpenTag(end, false),
      onselfclosingtag: (end) => endOpenTag(end, true),
      onclosetag(start, end) {
        close(findElement(between(start, end)));
        if (source[end - offset] === '>') restedAt = end + 1;
      },
      ontext: (start, end) => (rawText ? readRawText(end) : text(between(start, end))),
      oncdata(start, end, endOffset) {
        if (end - start <= LOOKBACK) handler.text(withoutNul(between(start, end - endOffset)));
      },
      oncomment(_start, end) {
        restedAt = end + 1;
      },
      isInForeignContext: () => foreignDepth > islandDepth,
      onattribentity: ignore,
      ontextentity: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    }
  );

  /** Gives the tokenizer as much as may finish what it is reading, and returns where that ends. */
  function tokenize(start: number): number {
    const from = rawText === null ? start : source.indexOf('</', start);
    const end = (from >= 0 && source.indexOf('>', from) + 1) || source.length;
    offset = given - start;
    given += end - start;
    tokenizer.write(source.slice(start, end));
    return end;
  }

  function feed(more: string): void {
    const kept = source.slice(-LOOKBACK);
    offset += source.length - kept.length;
    source = kept + more;
    hasNul = source.includes('\0');
    for (let position = kept.length; position < source.length;) {
      if (restedAt === given) position = readUsualMarkup(source, position, tokens);
      if (position < source.length) position = tokenize(position);
    }
    // After a "<", the tokenizer holds raw text back for longer than the lookback lasts.
    if (rawText !== null) readRawText(given);
  }

  return {
    write(slice) {
      const whole = waiting + slice;
      waiting = UNFINISHED.exec(whole.slice(-MAX_UNFINISHED))?.[0] ?? '';
      feed(whole.slice(0, whole.length - waiting.length));
    },
    end() {
      feed(waiting);
      tokenizer.end();
    },
  };
}
