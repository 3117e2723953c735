export const firstRelease = `
  CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  CREATE TABLE catalog_records (
    position INTEGER PRIMARY KEY,
    list TEXT NOT NULL,
    id TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (list, id)
  ) STRICT;

  CREATE TABLE catalog_deletions (
    list TEXT NOT NULL,
    id TEXT NOT NULL,
    deleted_at TEXT NOT NULL,
    PRIMARY KEY (list, id)
  ) STRICT;

  CREATE TABLE orders (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    number TEXT NOT NULL UNIQUE,
    device_id TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    status TEXT NOT NULL,
    total INTEGER NOT NULL,
    shown_total INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    history TEXT NOT NULL,
    form TEXT NOT NULL,
    lines TEXT NOT NULL
  ) STRICT;
  CREATE INDEX orders_by_device ON orders (device_id);
  -- It covers the staff list's sorting, filtering and searching, which so never read the wide rows.
  CREATE INDEX orders_by_date ON orders (created_at, status, search_text);

  CREATE TABLE feedback (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fingerprint TEXT NOT NULL,
    topic TEXT NOT NULL,
    created_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX feedback_by_date ON feedback (created_at, topic, search_text);

  CREATE TABLE mail (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    label TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    created_at TEXT NOT NULL,
    next_attempt_at TEXT
  ) STRICT;
  CREATE INDEX mail_unsent ON mail (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
  `;
