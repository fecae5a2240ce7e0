export interface Page {
  offset: number;
  limit: number;
}

/** SQLite treats a negative limit as no limit. */
export const ALL_ROWS: Page = { offset: 0, limit: -1 };

/** Returns the number of rows up to and including `page`. */
export function getPageEnd({ offset, limit }: Page): number {
  return limit < 0 ? Infinity : offset + limit;
}
