import { files } from '../../device/files';
import type { Capture } from '../../domain/capture/capture';
import { fileType, isHtml } from '../../domain/extraction/mediaType';
import { pagePath } from '../../records/paths';

/** False for a PDF or a picture, even one that its server called HTML. Such a file has no text. */
export async function isWebPage({ id, contentType, textByteCount }: Capture): Promise<boolean> {
  if (!isHtml(contentType)) return false;
  if (textByteCount > 0) return true;
  const bytes = await files.read(pagePath(id));
  return !bytes || fileType(bytes, contentType) === 'text/html';
}
