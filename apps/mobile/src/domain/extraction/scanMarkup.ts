import type { RawLink } from './anchors';
import { BodyReader } from './bodyReader';
import { MachineryCollector } from './machinery';
import type { Attributes, Element } from './markup/elements';
import { createMarkupReader } from './markup/markupReader';
import { createMetadataCollector } from './metadata';
import type { PageContent } from './page';
import { clip, detach } from './strings';
import type { BlockList } from './text/blockList';
import { Label } from './text/label';
import type { Pause } from '../../support/pacing';

const MAX_TITLE_LENGTH = 1000;
const MAX_LANGUAGE_LENGTH = 35;

/** Takes a slice's links, and the page's `<base>` if it has been met. */
export type LinkSink = (links: readonly RawLink[], baseHref: string | null) => Promise<void>;

export type ScannedMarkup = Omit<PageContent, 'blocks' | 'links'> &
  Readonly<{ baseHref: string | null; blocks: BlockList }>;

/** One pass over a page's markup. Its text does not depend on where the slices fall. */
export async function scanMarkup(
  slices: Iterable<string>,
  pause: Pause,
  takeLinks: LinkSink,
  isXhtml = false
): Promise<ScannedMarkup> {
  const body = new BodyReader();
  const tags = createMetadataCollector();
  const machinery = new MachineryCollector();
  const title = new Label(MAX_TITLE_LENGTH);
  let [hasTitle, inTitle] = [false, false];
  let baseHref: string | null = null;
  let [language, declaredLanguage] = ['', ''];

  // The outermost open element whose content is dropped.
  let dropped: Element | null = null;
  let droppedDepth = 0;
  let droppedInForeign = false;
  let inDroppedCode = false;

  function drop(element: Element, inForeign: boolean): void {
    dropped = element;
    droppedDepth = 1;
    droppedInForeign = inForeign;
  }

  function openInDropped(element: Element, attributes: Attributes): void {
    if (element === dropped && element.name === 'template') droppedDepth++;
    if (dropped?.name !== 'noscript') return;
    inDroppedCode = element.isRawText;
    if (element.isBlock || element.role === 'break') machinery.noscript.add(' ');
    if (element.role === 'meta') machinery.addMeta(attributes);
  }

  function open(element: Element, attributes: Attributes, inForeign: boolean): void {
    if (dropped !== null) return openInDropped(element, attributes);
    switch (element.role) {
      case 'ignored':
        return;
      case 'dropped':
        if (!inForeign && element.isForeignOnly) return;
        machinery.add(element, attributes);
        if (element.name === 'script') tags.openScript(attributes);
        return drop(element, inForeign);
      case 'title':
        inTitle = !hasTitle && !inForeign;
        hasTitle ||= inTitle;
        return drop(element, inForeign);
      case 'meta':
        tags.addTag(attributes);
        machinery.addMeta(attributes);
        if (attributes['http-equiv']?.toLowerCase() === 'content-language') {
          declaredLanguage ||= attributes.content ?? '';
        }
        return attributes.itemprop === undefined ? undefined : body.open(element, attributes);
      case 'base':
        baseHref ??= attributes.href ?? null;
        return;
      case 'root':
        language ||= attributes.lang ?? attributes['xml:lang'] ?? '';
        return;
      case 'input':
        return machinery.add(element, attributes);
      default:
        if (element.name === 'form') machinery.add(element, attributes);
        body.open(element, attributes);
    }
  }

  function close(element: Element): void {
    if (dropped === null) return body.close(element);
    inDroppedCode = false;
    const endsForeign = droppedInForeign && element.role === 'foreign';
    if (element === dropped ? --droppedDepth > 0 : !endsForeign) return;
    if (dropped.name === 'noscript') machinery.noscript.add(' ');
    tags.closeScript();
    dropped = null;
    inTitle = false;
    if (endsForeign) body.close(element);
  }

  function text(content: string): void {
    if (dropped === null) body.text(content);
    else if (inTitle) title.add(content);
    else if (dropped.name !== 'noscript') tags.addScriptText(content);
    else if (!inDroppedCode) machinery.noscript.add(content);
  }

  const reader = createMarkupReader({ open, close, text }, isXhtml);
  for (const slice of slices) {
    reader.write(slice);
    await takeLinks(body.anchors.found.splice(0), baseHref);
    await pause();
  }
  reader.end();
  const { blocks, clues } = body.finish();
  await takeLinks(body.anchors.found, baseHref);

  const name = title.text || clues.find(({ element }) => element === 'h1')?.text;
  return {
    title: name ? detach(name) : null,
    language: detach(clip((language || declaredLanguage).trim(), MAX_LANGUAGE_LENGTH)),
    baseHref,
    blocks,
    clues,
    metadata: tags.metadata,
    machinery: machinery.finish(),
  };
}
