import type { CaptureFacts } from '../../domain/capture/capture';
import type { CitationFields } from '../../domain/citation/fields';
import type { PageContent } from '../../domain/extraction/page';
import type { SealedReceipt } from '../../domain/formats/receipt';
import { fold } from '../../domain/search/fold';
import type { Pause } from '../../support/pacing';
import type { Statement } from '../../support/sql';
import { hostOf, withoutFragment } from '../../support/urls';
import { leadingCharacters } from '../content/blocks';
import { insertContent } from '../content/insertContent';
import { SEQ } from '../fragments';

export type NewCapture = Readonly<{
  facts: CaptureFacts;
  filePath: string;
  utcOffsetMinutes: number;
  /** When the written file was read back and found to match. */
  verifiedAt: number;
  receipt: SealedReceipt;
  extractorVersion: number;
  content: PageContent;
  citation: CitationFields;
}>;

const SORT_TITLE_LENGTH = 80;

function captureRow({ facts, content, ...capture }: NewCapture): Statement {
  const sortTitle = leadingCharacters(fold(content.title ?? facts.requestedUrl), SORT_TITLE_LENGTH);
  const row = {
    id: facts.id,
    requested_url: facts.requestedUrl,
    request_url: withoutFragment(facts.requestedUrl),
    final_url: facts.finalUrl,
    domain: hostOf(facts.finalUrl),
    title: content.title,
    sort_title: sortTitle.join(''),
    captured_at: facts.capturedAt,
    utc_offset_minutes: capture.utcOffsetMinutes,
    http_status: facts.httpStatus,
    content_type: facts.contentType,
    byte_count: facts.byteCount,
    sha256: facts.sha256,
    file_path: capture.filePath,
    extractor_version: capture.extractorVersion,
    link_count: content.links.length,
    integrity: 'intact',
    last_verified_at: capture.verifiedAt,
    created_at: capture.verifiedAt,
    updated_at: capture.verifiedAt,
  };
  const params = Object.values(row);
  return {
    sql: `INSERT INTO captures (${Object.keys(row).join()}) VALUES (${params.map(() => '?').join()})`,
    params,
  };
}

/** Every row of a new capture, produced as the transaction asks for it. */
export async function* newCaptureStatements(
  capture: NewCapture,
  pause: Pause
): AsyncGenerator<Statement> {
  const { facts, receipt, content } = capture;
  const { id } = facts;
  yield captureRow(capture);
  yield {
    sql: `INSERT INTO receipts (capture_seq, text, fingerprint) VALUES (${SEQ}, ?2, ?3)`,
    params: [id, receipt.text, receipt.fingerprint],
  };
  yield {
    sql: `INSERT INTO verifications (capture_seq, verified_at, result, found_sha256)
      VALUES (${SEQ}, ?2, 'intact', ?3)`,
    params: [id, capture.verifiedAt, facts.sha256],
  };
  yield {
    sql: `INSERT INTO citations (capture_seq, prefilled) VALUES (${SEQ}, ?2)`,
    params: [id, JSON.stringify(capture.citation)],
  };
  yield* insertContent(id, hostOf(facts.finalUrl), content, pause);
}
