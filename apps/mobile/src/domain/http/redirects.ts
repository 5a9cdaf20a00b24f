import { resolveUrl, withoutFragment } from '../urls';
import { CaptureFailure } from './failures';

export const MAX_REDIRECTS = 20;

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Raw UTF-8 in a header, as it looks on a platform that reads headers as Latin-1. */
const UTF8_AS_LATIN1 = /[\xC2-\xF4][\x80-\xBF]+/g;

export const isRedirect = (status: number): boolean => REDIRECT_STATUSES.includes(status);

function percentEncodeBytes(run: string): string {
  return [...run].map((byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`).join('');
}

/** The address to request next. Throws for one that must not be requested. */
export function redirectTarget(location: string, from: string): string {
  const target = resolveUrl(location.replace(UTF8_AS_LATIN1, percentEncodeBytes), from);
  if (!target) throw new CaptureFailure('invalidRedirect');
  if (target.protocol !== 'https:') throw new CaptureFailure('insecureRedirect');
  if (target.username || target.password) throw new CaptureFailure('credentialsInRedirect');
  return withoutFragment(target.href);
}
