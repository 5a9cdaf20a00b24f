import type { Element } from './elements';
import { createMarkupReader, type Attributes } from './markupReader';
import { createMetadataCollector } from './metadata';
import type { PageMetadata } from './page';
import { clip, detach } from './strings';
import { createTextWriter } from './textWriter';
import type { Pause } from '../../support/pacing';
import { collapseWhitespace } from '../../support/whitespace';

const MAX_TITLE_LENGTH = 1000;
const MAX_ANCHOR_LENGTH = 500;

/** An `<a href>` as the page wrote it. */
export type RawLink = readonly [href: string, anchorText: string];

/** Takes what a scan finds, as it finds it. */
export type MarkupSink = Readonly<{
  takeText: (text: string) => void;
  /** A slice's links, in order and with repeats, and the page's `<base>` if it has been met. */
  takeLinks: (links: readonly RawLink[], baseHref: string | null) => Promise<void>;
}>;

export type ScannedMarkup = Readonly<{
  title: string | null;
  baseHref: string | null;
  metadata: PageMetadata;
}>;

/** One pass over a page's markup. The result does not depend on where the slices fall. */
export async function scanMarkup(
  slices: Iterable<string>,
  pause: Pause,
  { takeText, takeLinks }: MarkupSink,
  isXhtml = false
): Promise<ScannedMarkup> {
  const writer = createTextWriter(takeText);
  const links: RawLink[] = [];
  const collector = createMetadataCollector();
  let baseHref: string | null = null;

  let title: string | null = null;
  let inTitle = false;
  let heading: string | null = null;
  let inHeading = false;
  let href: string | null = null;
  let anchorText = '';
  let tableDepth = 0;
  let linkTableDepth = 0;

  // The outermost open element whose content is dropped.
  let hidden: Element | null = null;
  let hiddenDepth = 0;
  let hiddenInForeign = false;

  function endLink(): void {
    if (href !== null) links.push([href, oneLine(anchorText, MAX_ANCHOR_LENGTH)]);
    href = null;
    anchorText = '';
  }

  function passCellEdge(): void {
    writer.space();
    // A link that was left open ends with its cell.
    if (tableDepth > 0 && tableDepth === linkTableDepth) endLink();
  }

  function hide(element: Element, inForeign: boolean): void {
    hidden = element;
    hiddenDepth = 1;
    hiddenInForeign = inForeign;
  }

  function open(element: Element, attributes: Attributes, inForeign: boolean): void {
    if (hidden !== null) {
      if (element === hidden && element.name === 'template') hiddenDepth++;
      return;
    }
    switch (element.role) {
      case 'block':
        if (element.name === 'table') tableDepth++;
        return writer.breakLine();
      case 'inline':
        return;
      case 'link':
        endLink();
        href = attributes.href ?? null;
        linkTableDepth = tableDepth;
        return;
      case 'heading':
        inHeading = heading === null && element.name === 'h1';
        if (inHeading) heading = '';
        return writer.breakLine();
      case 'cell':
        return passCellEdge();
      case 'box':
        return writer.space();
      case 'hidden':
        if (!inForeign && element.isForeignOnly) return;
        if (element.name === 'script') collector.openScript(attributes);
        return hide(element, inForeign);
      case 'title':
        inTitle = title === null && !inForeign;
        if (inTitle) title = '';
        return hide(element, inForeign);
      case 'meta':
        return collector.addTag(attributes);
      case 'base':
        baseHref ??= attributes.href ?? null;
    }
  }

  function close(element: Element): void {
    if (hidden !== null) {
      const ends =
        element === hidden ? --hiddenDepth === 0 : hiddenInForeign && element.role === 'foreign';
      if (!ends) return;
      collector.closeScript();
      hidden = null;
      inTitle = false;
      return;
    }
    switch (element.role) {
      case 'block':
        if (element.name === 'table' && tableDepth > 0) tableDepth--;
        return writer.breakLine();
      case 'link':
        return endLink();
      case 'heading':
        inHeading = false;
        return writer.breakLine();
      case 'cell':
        return passCellEdge();
      case 'box':
        return writer.space();
    }
  }

  function text(content: string): void {
    if (hidden === null) {
      const added = writer.write(content);
      if (added === '') return;
      // One more than each limit, since what was added may begin with a gap.
      if (href !== null && anchorText.length <= MAX_ANCHOR_LENGTH + 1) anchorText += added;
      if (inHeading && heading !== null && heading.length <= MAX_TITLE_LENGTH + 1) heading += added;
    } else if (!inTitle) {
      collector.addScriptText(content);
    } else if (title !== null && title.length <= MAX_TITLE_LENGTH + 1) {
      title = collapseWhitespace(title + content);
    }
  }

  const reader = createMarkupReader({ open, close, text }, isXhtml);
  for (const slice of slices) {
    reader.write(slice);
    await takeLinks(links.splice(0), baseHref);
    await pause();
  }
  reader.end();
  endLink();
  await takeLinks(links, baseHref);

  const name = oneLine(title ?? '', MAX_TITLE_LENGTH) || oneLine(heading ?? '', MAX_TITLE_LENGTH);
  return {
    title: name === '' ? null : detach(name),
    baseHref,
    metadata: collector.metadata,
  };
}

function oneLine(text: string, limit: number): string {
  const clipped = clip(text.trim(), limit);
  return clipped.includes('\n') ? clipped.split('\n').join(' ') : clipped;
}
