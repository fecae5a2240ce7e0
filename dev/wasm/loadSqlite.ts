import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

declare global {
  // The Jest environment presets this global.
  var sqlitePromise: Promise<Sqlite3Static> | undefined;
}

export function loadSqlite(): Promise<Sqlite3Static> {
  globalThis.sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default());
  return globalThis.sqlitePromise;
}
