import { isWebPage } from '../../application/library/isWebPage';
import type { Capture } from '../../domain/capture/capture';
import { isHtml } from '../../domain/extraction/mediaType';
import { FIXED, useRead } from '../shared/reads';

/** The server's word stands until the file has been looked at. */
export function useIsWebPage(capture: Capture): boolean {
  const { data } = useRead([FIXED, 'isWebPage', capture.id], () => isWebPage(capture));
  return data ?? isHtml(capture.contentType);
}
