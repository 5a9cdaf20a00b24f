import { readableHost } from '../../support/urls';
import { fold } from '../search/fold';

/** Orders domains as they are shown, without accents or "www.". */
export function sortDomain(domain: string): string {
  return fold(readableHost(domain)).replace(/^www\./, '');
}
