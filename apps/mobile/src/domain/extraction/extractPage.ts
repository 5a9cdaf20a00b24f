import { decodeAs, detectEncoding } from './decode';
import { createLinkResolver, type LinkResolver } from './links';
import { contentKind } from './mediaType';
import type { PageContent } from './page';
import { type MarkupSink, type ScannedMarkup, scanMarkup } from './scanMarkup';
import { withoutNul } from './strings';
import { createPartCutter } from './textParts';
import { createTextWriter } from './textWriter';
import type { List } from '../../support/compactList';
import type { Pause } from '../../support/pacing';

/** Raise it whenever the same bytes would give other content, so that stored text is rebuilt. */
export const EXTRACTOR_VERSION = 1;

export const NO_CONTENT: PageContent = {
  title: null,
  language: '',
  blocks: [],
  textParts: [],
  links: [],
  metadata: { tags: [], jsonLd: [] },
  clues: [],
  machinery: {
    refresh: null,
    noscriptText: '',
    scriptCount: 0,
    formCount: 0,
    passwordCount: 0,
    sources: [],
  },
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
  if (kind === 'text') return { ...NO_CONTENT, ...asText(await readLines(slices(), pause)) };

  const scan = (sink: MarkupSink): Promise<ScannedMarkup> =>
    scanMarkup(slices(), pause, sink, kind === 'xhtml');
  const resolverFor = (baseHref: string | null): LinkResolver =>
    createLinkResolver(baseHref, finalUrl, encoding, pause);

  const cutter = createPartCutter();
  let resolver: LinkResolver | undefined;
  const { title, metadata, baseHref } = await scan({
    takeText: cutter.push,
    // Links are resolved as they come, so that those past the limit are never held.
    async takeLinks(links, baseSoFar) {
      if (links.length > 0) await (resolver ??= resolverFor(baseSoFar)).add(links);
    },
  });
  if (resolver && resolver.baseHref !== baseHref) {
    // A late `<base>` applies to earlier links too.
    resolver = resolverFor(baseHref);
    await scan({ takeText: () => undefined, takeLinks: resolver.add });
  }
  return {
    ...NO_CONTENT,
    title,
    metadata,
    language: '',
    ...asText(cutter.finish()),
    links: resolver?.links ?? [],
  };
}

function asText(textParts: List<string>): Pick<PageContent, 'textParts' | 'blocks'> {
  const blocks = [...textParts].flatMap((part, index, parts) =>
    part
      .replace(/\n$/, '')
      .split('\n')
      .map((text, line) => ({
        kind: 'paragraph' as const,
        text,
        inArticle: true,
        ...(line === 0 &&
          index > 0 &&
          !parts[index - 1]?.endsWith('\n') && { continues: true as const }),
      }))
  );
  return { textParts, blocks };
}

/** In plain text, each line is a block. */
async function readLines(slices: Iterable<string>, pause: Pause): Promise<List<string>> {
  const cutter = createPartCutter();
  const writer = createTextWriter(cutter.push);
  for (const slice of slices) {
    withoutNul(slice)
      .split(/[\n\r]+/)
      .forEach((line, index) => {
        if (index > 0) writer.breakLine();
        writer.write(line);
      });
    await pause();
  }
  return cutter.finish();
}
