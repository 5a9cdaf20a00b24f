/** A released migration is never edited. A later change is a new file. */
export const archiveSchema: readonly string[] = [
  // `seq` is the order of capture, and the key that every other table uses.
  `CREATE TABLE captures (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    requested_url TEXT NOT NULL,
    request_url TEXT NOT NULL,
    final_url TEXT NOT NULL,
    domain TEXT NOT NULL,
    title TEXT,
    sort_title TEXT NOT NULL,
    captured_at INTEGER NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    http_status INTEGER NOT NULL,
    content_type TEXT,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    file_path TEXT NOT NULL,
    extractor_version INTEGER NOT NULL,
    text_byte_count INTEGER NOT NULL DEFAULT 0,
    link_count INTEGER NOT NULL,
    integrity TEXT NOT NULL CHECK (integrity IN ('unverified', 'intact', 'altered', 'missing')),
    last_verified_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX captures_by_title ON captures (sort_title)',
  'CREATE INDEX captures_by_domain ON captures (domain, seq DESC)',
  'CREATE INDEX captures_by_request_url ON captures (request_url)',
  'CREATE INDEX captures_by_final_url ON captures (final_url)',
  `CREATE TABLE receipts (
    capture_seq INTEGER PRIMARY KEY REFERENCES captures ON DELETE CASCADE,
    text TEXT NOT NULL,
    fingerprint TEXT NOT NULL
  )`,
  `CREATE TABLE verifications (
    id INTEGER PRIMARY KEY,
    capture_seq INTEGER NOT NULL REFERENCES captures ON DELETE CASCADE,
    verified_at INTEGER NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('intact', 'altered', 'missing')),
    found_sha256 TEXT
  )`,
  'CREATE INDEX verifications_by_capture ON verifications (capture_seq)',
  `CREATE TABLE links (
    capture_seq INTEGER NOT NULL REFERENCES captures ON DELETE CASCADE,
    position INTEGER NOT NULL,
    url TEXT NOT NULL,
    anchor_text TEXT NOT NULL,
    PRIMARY KEY (capture_seq, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE citations (
    capture_seq INTEGER PRIMARY KEY REFERENCES captures ON DELETE CASCADE,
    prefilled TEXT NOT NULL,
    edited TEXT
  )`,
  `CREATE TABLE notes (
    capture_seq INTEGER PRIMARY KEY REFERENCES captures ON DELETE CASCADE,
    folded TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    caseless TEXT NOT NULL UNIQUE,
    folded TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE capture_tags (
    capture_seq INTEGER NOT NULL REFERENCES captures ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (capture_seq, tag_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX capture_tags_by_tag ON capture_tags (tag_id)',
  // A part's id is its capture's `seq`, shifted left by 14, plus its number.
  'CREATE TABLE text_parts (id INTEGER PRIMARY KEY, text TEXT NOT NULL)',
  'CREATE TABLE search_parts (id INTEGER PRIMARY KEY, overlap INTEGER NOT NULL, folded TEXT NOT NULL)',
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    folded, content = 'search_parts', content_rowid = 'id', columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  )`,
  "INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1)",
  "CREATE VIRTUAL TABLE search_trigrams USING fts5vocab (search_index, 'instance')",
  `CREATE TRIGGER index_part AFTER INSERT ON search_parts BEGIN
    INSERT INTO search_index (rowid, folded) VALUES (new.id, new.folded);
  END`,
  `CREATE TRIGGER unindex_part AFTER DELETE ON search_parts BEGIN
    INSERT INTO search_index (search_index, rowid, folded) VALUES ('delete', old.id, old.folded);
  END`,
];
