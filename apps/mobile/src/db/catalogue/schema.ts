/**
 * The catalogue holds a row of details for each capture. It is kept small, since Delete rewrites it
 * whole. It can be rebuilt from the files, so another schema takes a new version and no migration.
 */
export const CATALOGUE_SCHEMA: readonly string[] = [
  // `redirected_to` is the final address, where that is not `address`.
  // `rest` holds the details that no list shows, as JSON.
  // The details file is up to date when `mirrored` equals `revision`.
  `CREATE TABLE captures (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    address TEXT NOT NULL,
    fragment TEXT NOT NULL,
    redirected_to TEXT,
    domain TEXT NOT NULL,
    title TEXT,
    sort_title TEXT NOT NULL,
    sort_domain TEXT NOT NULL,
    captured_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    http_status INTEGER NOT NULL,
    content_type TEXT,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    crc32 INTEGER,
    text_byte_count INTEGER NOT NULL,
    caution TEXT,
    caution_dismissed INTEGER NOT NULL,
    flagged INTEGER NOT NULL,
    received_at INTEGER,
    integrity TEXT NOT NULL,
    last_verified_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    mirrored INTEGER NOT NULL,
    rest TEXT NOT NULL
  )`,
  'CREATE INDEX captures_by_time ON captures (captured_at)',
  'CREATE INDEX captures_by_title ON captures (sort_title)',
  'CREATE INDEX captures_by_domain ON captures (sort_domain, captured_at DESC)',
  'CREATE INDEX captures_by_address ON captures (address)',
  'CREATE INDEX captures_by_redirect ON captures (redirected_to) WHERE redirected_to IS NOT NULL',
  'CREATE INDEX captures_to_mirror ON captures (seq) WHERE mirrored != revision',
  // `searchable` is the folded note, tags, quotations and corrected title, a line each.
  `CREATE TABLE annotations (
    capture_seq INTEGER PRIMARY KEY REFERENCES captures ON DELETE CASCADE,
    searchable TEXT NOT NULL
  )`,
  `CREATE TABLE tags (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(10)))),
    name TEXT NOT NULL,
    caseless TEXT NOT NULL UNIQUE,
    folded TEXT NOT NULL
  )`,
  `CREATE TABLE capture_tags (
    capture_seq INTEGER NOT NULL REFERENCES captures ON DELETE CASCADE,
    tag_seq INTEGER NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (capture_seq, tag_seq)
  ) WITHOUT ROWID`,
  'CREATE INDEX capture_tags_by_tag ON capture_tags (tag_seq)',
  `CREATE VIEW capture_rows AS SELECT
    seq, id, address, fragment, redirected_to, domain, title, sort_title, sort_domain, captured_at,
    utc_offset_minutes, http_status, content_type, byte_count, sha256, fingerprint, text_byte_count,
    caution, caution_dismissed, flagged, received_at, integrity, last_verified_at, created_at,
    updated_at,
    (SELECT json_group_array(name ORDER BY folded, name) FROM capture_tags
      JOIN tags ON tags.seq = tag_seq WHERE capture_seq = captures.seq) AS tags
  FROM captures`,
];
