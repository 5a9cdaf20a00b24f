import { noPause } from './unwatched';
import { plainText } from '../domain/extraction/blocks';
import { extractPage } from '../domain/extraction/extractPage';

/** A page's content, with its lists as arrays, and all its text as one string. */
export async function extracted(bytes, contentType, finalUrl) {
  const page = await extractPage(bytes, contentType, finalUrl, noPause);
  const text = [...plainText(page.blocks)].join('');
  return { ...page, text, blocks: [...page.blocks], links: [...page.links] };
}

export const extractedHtml = (html, type = 'text/html') =>
  extracted(Buffer.from(html), type, 'https://pages.test/');
