import { extractPage } from '../domain/extraction/extractPage';

/** A page's content, with its lists as arrays. */
export async function extracted(bytes, contentType, finalUrl) {
  const page = await extractPage(bytes, contentType, finalUrl, async () => {});
  return { ...page, textParts: [...page.textParts], links: [...page.links] };
}
