import { resolveUrl } from '../../support/urls';
import { oneLine } from '../../support/whitespace';

const LONGEST_NAME = 255;
const ENCODED_NAME = /filename\*\s*=\s*utf-8'[^']*'([^;\s]+)/i;
const PLAIN_NAME = /filename\s*=\s*(?:"([^"]*)"|([^;]+))/i;

function decoded(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** The name that the server gave a file in Content-Disposition, or else the last part of its path. */
export function servedFileName(url: string, disposition = ''): string | null {
  const [, quoted, bare] = PLAIN_NAME.exec(disposition) ?? [];
  const given = ENCODED_NAME.exec(disposition)?.[1] ?? quoted ?? bare;
  const name = decoded(given || (resolveUrl(url)?.pathname.split('/').pop() ?? ''));
  return [...oneLine(name)].slice(0, LONGEST_NAME).join('') || null;
}
