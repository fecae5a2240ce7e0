export interface Page {
  offset: number;
  limit: number;
}

/** SQLite treats a negative limit as no limit. */
export const ALL_ROWS: Page = { offset: 0, limit: -1 };
