/** Part of migration 1. */
export const CAPTURE_SCHEMA = [
  `CREATE TABLE capture_drafts (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    parent_id TEXT,
    mode TEXT NOT NULL CHECK (mode IN ('single', 'batch')),
    stage TEXT NOT NULL CHECK (stage IN ('received', 'encoded', 'segmenting')),
    photo_path TEXT NOT NULL,
    review TEXT
  ) STRICT`,
];
