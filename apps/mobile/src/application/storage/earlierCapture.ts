import type { Arrival } from './addCaptures';
import type {
  EarlierCapture,
  EarlierLibrary,
  EarlierParts,
  EarlierText,
} from '../../db/earlier/earlierLibrary';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { audit } from '../../domain/capture/audit';
import type { Content } from '../../domain/capture/content';
import type { Details } from '../../domain/capture/details';
import { noContent } from '../../domain/capture/readPage';
import type { CitationFields } from '../../domain/citation/fields';
import { paragraphsOf } from '../../domain/extraction/paragraphs';
import { pagePath } from '../../records/paths';
import { utf8 } from '../../support/bytes';

/** A fingerprint that is lost becomes one that no receipt matches. */
const NO_FINGERPRINT = '0'.repeat(64);

function detailsOf({ seq, ...same }: EarlierCapture, parts: EarlierParts): Details {
  const { fingerprint, notes, edited, checks, tags } = parts;
  return {
    ...same,
    fingerprint: /^[0-9a-f]{64}$/.exec(fingerprint ?? '')?.[0] ?? NO_FINGERPRINT,
    notes: notes ?? '',
    crc32: null,
    caution: null,
    cautionDismissed: false,
    receivedAt: null,
    checks: JSON.parse(checks ?? '[]') as Details['checks'],
    events: [],
    tags: JSON.parse(tags ?? '[]') as string[],
    citation: edited ? (JSON.parse(edited) as CitationFields) : null,
    quotations: [],
  };
}

function contentOf(
  { text, links }: EarlierText,
  prefilled: string | null,
  details: Details
): Content {
  const empty = noContent(details);
  const citation = prefilled ? (JSON.parse(prefilled) as CitationFields) : empty.citation;
  return { ...empty, citation, links, blocks: [...paragraphsOf(text)] };
}

/** A capture of format 1 or 2, whose page stays where it is. */
export async function toArrival(library: EarlierLibrary, id: string): Promise<Arrival | null> {
  const row = await library.capture(id);
  if (!row) return null;
  const parts = await library.parts(row.seq);
  const bytes = utf8(parts.receipt ?? '');
  const found = { bytes, foundFingerprint: await sha256(bytes), isReadable: true };
  const { details } = audit(detailsOf(row, parts), found);
  // The state may be out of date, so the page itself says whether its text can be read again.
  const isIntact = (await files.digest(pagePath(id)).catch(() => null)) === details.sha256;
  const text = isIntact ? null : await library.text(row.seq);
  const keptText = text ? contentOf(text, parts.prefilled, details) : undefined;
  return { details, receipt: bytes, page: null, keptText };
}
