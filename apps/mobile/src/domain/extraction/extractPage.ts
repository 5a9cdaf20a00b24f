import type { List } from '../compactList';
import type { Pause } from '../pacing';
import type { PageContent } from '../page';
import { decodeAs, detectEncoding } from './decode';
import { createLinkResolver, type LinkResolver } from './links';
import { contentKind } from './mediaType';
import { scanMarkup, type TakeLinks } from './scanMarkup';
import { withoutNul } from './strings';
import { createTextWriter } from './textWriter';

/** Raise it whenever the same bytes would give other content, so that stored text is rebuilt. */
export const EXTRACTOR_VERSION = 1;

export const NO_CONTENT: PageContent = {
  title: null,
  textParts: [],
  links: [],
  metadata: { tags: [], jsonLd: [] },
};

/** Derives title, text, links and metadata from a response's body, which it only reads. */
export async function extractPage(
  bytes: Uint8Array,
  contentType: string | null,
  finalUrl: string,
  pause: Pause
): Promise<PageContent> {
  const kind = contentKind(bytes, contentType);
  if (kind === 'binary') return NO_CONTENT;

  const encoding = detectEncoding(bytes, contentType);
  await pause();
  const slices = (): Iterable<string> => decodeAs(bytes, encoding);
  if (kind === 'text') return { ...NO_CONTENT, textParts: await readLines(slices(), pause) };

  // Links are resolved as they come, so that those past the limit are never held.
  async function readMarkup(knownBase: string | null): Promise<PageContent> {
    let resolver: LinkResolver | undefined;
    const takeLinks: TakeLinks = async (rawLinks, baseSoFar) => {
      if (rawLinks.length === 0) return;
      resolver ??= createLinkResolver(knownBase ?? baseSoFar, finalUrl, encoding, pause);
      await resolver.add(rawLinks);
    };
    const { baseHref, ...page } = await scanMarkup(slices(), pause, takeLinks, kind === 'xhtml');
    // A late `<base>` applies to earlier links too.
    if (resolver && resolver.baseHref !== baseHref) return readMarkup(baseHref);
    return { ...page, links: resolver?.links ?? [] };
  }
  return readMarkup(null);
}

/** In plain text, each line is a block. */
async function readLines(slices: Iterable<string>, pause: Pause): Promise<List<string>> {
  const writer = createTextWriter();
  for (const slice of slices) {
    withoutNul(slice)
      .split(/[\n\r]+/)
      .forEach((line, index) => {
        if (index > 0) writer.breakLine();
        writer.write(line);
      });
    await pause();
  }
  return writer.finish();
}
