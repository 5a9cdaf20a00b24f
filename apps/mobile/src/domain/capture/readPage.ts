import type { CaptureFacts } from './capture';
import { detectCaution, forwardsTo } from './cautions';
import type { Content } from './content';
import type { Details } from './details';
import { batches } from '../../support/batches';
import { type Bytes, utf8 } from '../../support/bytes';
import { crc32 } from '../../support/crc32';
import { Cancelled, type Pause } from '../../support/pacing';
import { prefillCitation } from '../citation/prefill';
import { plainText } from '../extraction/blocks';
import { EXTRACTOR_VERSION, extractPage, NO_CONTENT } from '../extraction/extractPage';
import { fileType } from '../extraction/mediaType';
import type { PageContent } from '../extraction/page';
import { servedFileName } from '../http/fileName';
import { FOLD_VERSION } from '../search/fold';

/** Stored content of any other version is derived again. */
export const CONTENT_VERSION = `${EXTRACTOR_VERSION}.${FOLD_VERSION}`;

const BLOCKS_AT_ONCE = 100;

/** All that the app works out from a page. The summary is kept with the capture's details. */
export type PageReading = Readonly<{
  content: Content;
  summary: Pick<Details, 'title' | 'textByteCount' | 'caution' | 'crc32'>;
}>;

function contentOf(page: PageContent, { requestedUrl, finalUrl }: CaptureFacts): Content {
  const { language, blocks, links } = page;
  const citation = prefillCitation(page, requestedUrl, finalUrl);
  return { language, blocks, links, citation, forwardsTo: forwardsTo(page, finalUrl) };
}

/** For a capture whose page cannot be read, and whose text was not kept. */
export const noContent = (details: Details): Content =>
  contentOf({ ...NO_CONTENT, title: details.title }, details);

async function countTextBytes({ blocks }: PageContent, pause: Pause): Promise<number> {
  let count = 0;
  for (const [lines] of batches(plainText(blocks), BLOCKS_AT_ONCE)) {
    count += utf8(lines.join('')).length;
    await pause();
  }
  return count;
}

/** `disposition` is the response's Content-Disposition, which may name a file that has no title. */
export async function readPage(
  bytes: Bytes,
  facts: CaptureFacts,
  disposition: string | undefined,
  pause: Pause
): Promise<PageReading> {
  const { contentType, finalUrl } = facts;
  const extracted = await extractPage(bytes, contentType, finalUrl, pause).catch((error: unknown) =>
    // A page that extraction cannot read is still saved.
    error instanceof Cancelled ? Promise.reject(error) : NO_CONTENT
  );
  const type = fileType(bytes, contentType);
  const fileName = type === 'text/html' ? null : servedFileName(finalUrl, disposition);
  const page = { ...extracted, title: extracted.title ?? fileName };
  return {
    content: contentOf(page, facts),
    summary: {
      title: page.title,
      textByteCount: await countTextBytes(page, pause),
      // A PDF that the server called HTML has no text, and is no empty page for that.
      caution: detectCaution(page, type === 'text/html' ? facts : { ...facts, contentType: type }),
      crc32: await crc32(bytes, pause),
    },
  };
}
