/** Part of migration 1. */
export const CAPTURE_SCHEMA = [
  `CREATE TABLE capture_drafts (
    id TEXT PRIMARY KEY,
    photo_path TEXT NOT NULL,
    is_queued INTEGER NOT NULL
  ) STRICT`,
];
