/** Pieces of SQL that several repositories use. `c` is the `captures` table. */

export const CAPTURE_COLUMNS = `c.id, c.requested_url AS requestedUrl, c.final_url AS finalUrl,
  c.domain, c.title, c.captured_at AS capturedAt, c.utc_offset_minutes AS utcOffsetMinutes,
  c.http_status AS httpStatus, c.content_type AS contentType, c.byte_count AS byteCount, c.sha256,
  c.file_path AS filePath, c.text_byte_count AS textByteCount, c.link_count AS linkCount,
  c.integrity, c.last_verified_at AS lastVerifiedAt, c.created_at AS createdAt,
  c.updated_at AS updatedAt`;

/** The `seq` of the capture whose id is the first parameter. */
export const SEQ = '(SELECT seq FROM captures WHERE id = ?1)';

/** iOS binds every number as a real, which FTS5 does not use to narrow a search. */
export const INTEGER = 'CAST(? AS INTEGER)';
