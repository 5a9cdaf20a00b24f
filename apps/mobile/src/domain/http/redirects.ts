import { CaptureFailure } from './failures';
import { isHttps, resolveUrl, withoutFragment } from '../../support/urls';

export const MAX_REDIRECTS = 20;

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Raw UTF-8 in a header, as it looks on a platform that reads headers as Latin-1. */
const UTF8_AS_LATIN1 =
  /[\xC2-\xDF][\x80-\xBF]|[\xE0-\xEF][\x80-\xBF]{2}|[\xF0-\xF4][\x80-\xBF]{3}/g;

export const isRedirect = (status: number): boolean => REDIRECT_STATUSES.includes(status);

function percentEncodeBytes(run: string): string {
  return [...run].map((byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`).join('');
}

/** A header that was sent twice arrives joined. Browsers follow it if the copies agree. */
function withoutRepeats(location: string): string {
  const [first = '', ...copies] = location.split(', ');
  return copies.every((copy) => copy === first) ? first : location;
}

/** The address to request next. Throws for one that must not be requested. */
export function redirectTarget(location: string, from: string): string {
  const reference = withoutRepeats(location).replace(UTF8_AS_LATIN1, percentEncodeBytes);
  const target = resolveUrl(reference, from);
  if (!target) throw new CaptureFailure('invalidRedirect');
  const hasCredentials = Boolean(target.username || target.password);
  [target.username, target.password] = ['', ''];
  const url = withoutFragment(target.href);
  if (!isHttps(url)) throw new CaptureFailure('insecureRedirect').afterRedirectTo(url);
  if (hasCredentials) throw new CaptureFailure('credentialsInRedirect').afterRedirectTo(url);
  return url;
}
