import type { List } from '../compactList';
import type { Pause } from '../pacing';
import type { PageContent } from '../page';
import { decodeAs, detectEncoding } from './decode';
import { resolveLinks } from './links';
import { contentKind } from './mediaType';
import { scanMarkup } from './scanMarkup';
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
  const slices = decodeAs(bytes, encoding);
  if (kind === 'text') return { ...NO_CONTENT, textParts: await readLines(slices, pause) };

  const scanned = await scanMarkup(slices, pause, kind === 'xhtml');
  const links = await resolveLinks(scanned, finalUrl, encoding, pause);
  return { title: scanned.title, textParts: scanned.textParts, links, metadata: scanned.metadata };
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
