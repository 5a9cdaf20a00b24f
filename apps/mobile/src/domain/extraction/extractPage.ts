import { type ArticleTest, findArticle } from './article/findArticle';
import type { Block } from './blocks';
import { decodeAs, detectEncoding } from './decode';
import { LinkResolver } from './links';
import { mapList } from './mapList';
import { contentKind } from './mediaType';
import type { PageContent } from './page';
import { readPlainLines } from './plainLines';
import { type LinkSink, type ScannedMarkup, scanMarkup } from './scanMarkup';
import type { BlockList } from './text/blockList';
import type { List } from '../../support/compactList';
import type { Pause } from '../../support/pacing';

/** Raise it whenever the same bytes would give other content, so that stored text is rebuilt. */
export const EXTRACTOR_VERSION = 2;

export const NO_CONTENT: PageContent = {
  title: null,
  language: '',
  blocks: [],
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
  if (kind === 'text') {
    return { ...NO_CONTENT, blocks: blocksOf(await readPlainLines(slices(), pause), () => true) };
  }

  const scan = (takeLinks: LinkSink): Promise<ScannedMarkup> =>
    scanMarkup(slices(), pause, takeLinks, kind === 'xhtml');
  const resolverFor = (baseHref: string | null): LinkResolver =>
    new LinkResolver(baseHref, finalUrl, encoding, pause);

  let resolver: LinkResolver | undefined;
  // Links are resolved as they come, so that those past the limit are never held.
  const { baseHref, blocks, ...page } = await scan(async (links, baseSoFar) => {
    if (links.length > 0) await (resolver ??= resolverFor(baseSoFar)).add(links);
  });
  if (resolver && resolver.baseHref !== baseHref) {
    // A late `<base>` applies to earlier links too.
    const again = (resolver = resolverFor(baseHref));
    await scan((links) => again.add(links));
  }
  const isInArticle = await findArticle(blocks, page, pause);
  const links = resolver?.finish((index) => isInArticle(index, false)) ?? [];
  return { ...page, blocks: blocksOf(blocks, isInArticle), links };
}

function blocksOf({ drafts }: BlockList, isInArticle: ArticleTest): List<Block> {
  return mapList(drafts, (draft, index) => ({
    ...draft,
    inArticle: isInArticle(index, draft.hidden === true),
  }));
}
