import type { Capture, CaptureFacts } from './capture';
import { withoutFragment } from '../../support/urls';
import { isHtml } from '../extraction/mediaType';

type Response = Pick<CaptureFacts, 'httpStatus' | 'contentType'>;

const LITTLE_TEXT_BYTES = 200;

const isSuccess = (status: number): boolean => status >= 200 && status < 300;

function notHtml(contentType: string | null): string {
  return `This is not an HTML page (${contentType?.slice(0, 100) || 'no content type'})`;
}

/** The questions to put to the user before a response is saved. */
export function warningsBeforeSaving({ httpStatus, contentType }: Response): string[] {
  return [
    ...(isSuccess(httpStatus) ? [] : [`Server returned ${httpStatus}`]),
    ...(isHtml(contentType) ? [] : [notHtml(contentType)]),
  ].map((warning) => `${warning} — save anyway?`);
}

/** Reasons why an intact capture may still not be the page that the user meant to keep. */
export function contentCautions(capture: Response & Pick<Capture, 'textByteCount'>): string[] {
  const cautions: string[] = [];
  if (!isSuccess(capture.httpStatus)) {
    cautions.push(`The server answered ${capture.httpStatus}, so this may be an error page.`);
  }
  if (!isHtml(capture.contentType)) {
    cautions.push(`${notHtml(capture.contentType)}.`);
  } else if (capture.textByteCount < LITTLE_TEXT_BYTES) {
    cautions.push('This page has almost no text. The site may need scripts or a sign-in.');
  }
  return cautions;
}

export function wasRedirected(capture: Pick<CaptureFacts, 'requestedUrl' | 'finalUrl'>): boolean {
  return withoutFragment(capture.requestedUrl) !== withoutFragment(capture.finalUrl);
}
