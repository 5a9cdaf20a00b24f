import { DamagedCatalogue } from './damage';
import { type CaptureRow, toCapture } from './rows';
import { lastCheckTime, type Verification } from '../../domain/capture/capture';
import { shortCaution } from '../../domain/capture/cautions';
import type { Details } from '../../domain/capture/details';
import { sortDomain } from '../../domain/capture/sortDomain';
import { sortTitle } from '../../domain/capture/sortTitle';
import { caselessName } from '../../domain/capture/tags';
import { fold } from '../../domain/search/fold';
import type { Statement } from '../../support/sql';
import { hostOf, withoutFragment } from '../../support/urls';
import { oneLine } from '../../support/whitespace';

/** `mirrored` is the revision that is in a details file, or 0 if none is. */
export type Revisions = Readonly<{ revision: number; mirrored: number }>;
export type Entry = Revisions & Readonly<{ details: Details }>;
export type EntryRow = CaptureRow & Revisions & Readonly<{ crc32: number | null; rest: string }>;

/** To keep the catalogue small, what is empty is left out and a check that passed is its time. */
type Rest = Partial<Pick<Details, 'events' | 'citation' | 'quotations' | 'notes'>> &
  Readonly<{ checks: readonly (Verification | number)[] }>;

function restOf({ sha256, checks, events, citation, quotations, notes }: Details): Rest {
  const isPlain = ({ result, foundSha256, bySender }: Verification): boolean =>
    result === 'intact' && foundSha256 === sha256 && !bySender;
  return {
    checks: checks.map((check) => (isPlain(check) ? check.verifiedAt : check)),
    events: events.length > 0 ? events : undefined,
    citation: citation ?? undefined,
    quotations: quotations.length > 0 ? quotations : undefined,
    notes: notes || undefined,
  };
}

function parseRest(text: string): Rest {
  try {
    return JSON.parse(text) as Rest;
  } catch (cause) {
    // SQLite does not notice that the last page of a long value is ruined.
    throw new DamagedCatalogue(cause);
  }
}

export function toEntry(row: EntryRow): Entry {
  const { domain: _domain, lastVerifiedAt: _lastVerifiedAt, ...listed } = toCapture(row);
  const { checks, events = [], citation = null, quotations = [], notes = '' } = parseRest(row.rest);
  const details: Details = {
    ...listed,
    crc32: row.crc32,
    checks: checks.map((check) =>
      typeof check === 'number'
        ? { verifiedAt: check, result: 'intact', foundSha256: row.sha256 }
        : check
    ),
    events,
    citation,
    quotations,
    notes,
  };
  return { details, revision: row.revision, mirrored: row.mirrored };
}

function searchable({ notes, tags, quotations, citation, title }: Details): string {
  const quoted = quotations.flatMap(({ text, comment }) => [text, comment]);
  const corrected = citation && citation.title !== title ? citation.title : '';
  return [notes, ...tags, ...quoted, corrected]
    .filter(Boolean)
    .map((text) => fold(oneLine(text)))
    .join('\n');
}

/** The values in the order of the table's columns, after `seq`. */
function valuesOf({ details, revision, mirrored }: Entry): unknown[] {
  const address = withoutFragment(details.requestedUrl);
  const domain = hostOf(details.finalUrl);
  return [
    details.id,
    address,
    details.requestedUrl.slice(address.length),
    details.finalUrl === address ? null : details.finalUrl,
    domain,
    details.title,
    sortTitle(details),
    sortDomain(domain),
    details.capturedAt,
    details.utcOffsetMinutes,
    details.httpStatus,
    details.contentType,
    details.byteCount,
    details.sha256,
    details.fingerprint,
    details.crc32,
    details.textByteCount,
    details.caution,
    details.cautionDismissed,
    shortCaution(details) !== null,
    details.receivedAt,
    details.integrity,
    lastCheckTime(details.checks),
    details.createdAt,
    details.updatedAt,
    revision,
    mirrored,
    JSON.stringify(restOf(details)),
  ];
}

/** Makes those of the tags that do not exist. */
export function createTags(names: Iterable<string>): Statement {
  const tags = [...new Set(names)].map((name) => [name, caselessName(name), fold(name)]);
  return {
    sql: `INSERT OR IGNORE INTO tags (name, caseless, folded)
      SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    params: [JSON.stringify(tags)],
  };
}

/** Adds entries or replaces them. Replacing a row also removes the rows that refer to it. */
export function putEntries(entries: readonly Entry[]): Statement[] {
  const all = entries.map((entry) => entry.details);
  const tagged = all.flatMap(({ id, tags }) => tags.map((name) => [id, caselessName(name)]));
  const annotated = all.map((details) => [details.id, searchable(details)]);
  return [
    {
      sql: `INSERT OR REPLACE INTO captures
        SELECT (SELECT seq FROM captures WHERE captures.id = value ->> 0),
          value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
          value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11, value ->> 12,
          value ->> 13, value ->> 14, value ->> 15, value ->> 16, value ->> 17, value ->> 18,
          value ->> 19, value ->> 20, value ->> 21, value ->> 22, value ->> 23, value ->> 24,
          value ->> 25, value ->> 26, value ->> 27
        FROM json_each(?)`,
      params: [JSON.stringify(entries.map(valuesOf))],
    },
    createTags(all.flatMap((details) => details.tags)),
    {
      sql: `INSERT OR IGNORE INTO capture_tags (capture_seq, tag_seq)
        SELECT captures.seq, tags.seq FROM json_each(?)
          CROSS JOIN captures ON captures.id = value ->> 0
          CROSS JOIN tags ON caseless = value ->> 1`,
      params: [JSON.stringify(tagged)],
    },
    {
      sql: `INSERT INTO annotations (capture_seq, searchable)
        SELECT seq, value ->> 1 FROM json_each(?) CROSS JOIN captures ON captures.id = value ->> 0
        WHERE value ->> 1 != ''`,
      params: [JSON.stringify(annotated)],
    },
  ];
}

/** For entries in which nothing else has changed. It spares Verify all the rewriting of whole rows. */
export function putChecks(entries: readonly Entry[]): Statement {
  const values = entries.map(({ details, revision }) => [
    details.id,
    details.integrity,
    lastCheckTime(details.checks),
    revision,
    JSON.stringify(restOf(details)),
  ]);
  return {
    sql: `UPDATE captures SET integrity = value ->> 1, last_verified_at = value ->> 2,
        revision = value ->> 3, rest = value ->> 4
      FROM json_each(?) WHERE captures.id = value ->> 0`,
    params: [JSON.stringify(values)],
  };
}
