/**
 * Part of migration 3. `item_search` finds the items of a word, and `item_words` the words of an
 * item. Both hold active items only. The app writes `item_words`, and triggers repeat the change.
 */
export const ITEM_WORDS_SCHEMA = [
  // A space precedes every word, so that `instr` can find the start of one.
  `CREATE TABLE item_words (
    row_id INTEGER PRIMARY KEY,
    name_words TEXT NOT NULL,
    other_words TEXT NOT NULL
  ) STRICT`,

  'CREATE VIRTUAL TABLE indexed_words USING fts5vocab(item_search, instance)',
  `INSERT INTO item_words
    SELECT doc,
      coalesce(group_concat(' ' || term, '') FILTER (WHERE col = 'name_words'), ''),
      coalesce(group_concat(' ' || term, '') FILTER (WHERE col = 'other_words'), '')
    FROM indexed_words GROUP BY doc`,
  'DROP TABLE indexed_words',
  // An item without words also has a row in item_search.
  "INSERT OR IGNORE INTO item_words SELECT rowid, '', '' FROM item_search",

  `CREATE TRIGGER index_inserted_words AFTER INSERT ON item_words BEGIN
    INSERT INTO item_search (rowid, name_words, other_words)
    VALUES (new.row_id, new.name_words, new.other_words);
  END`,
  `CREATE TRIGGER unindex_deleted_words AFTER DELETE ON item_words BEGIN
    DELETE FROM item_search WHERE rowid = old.row_id;
  END`,
];
