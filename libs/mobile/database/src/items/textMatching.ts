import { listIndexedWords, parseQueryTerms, type SearchTerm } from '@snipstow/domain';
import { buildSql, joinSql, type SqlFragment } from '../sql';

// Columns of item_words, in which a space precedes every word.
export const NAME_WORDS = ['name_words'];
export const ALL_WORDS = ['name_words', 'other_words'];

export function formatStoredWords(text: string): string {
  return listIndexedWords(text)
    .map((word) => ` ${word}`)
    .join('');
}

/** Every term must match, in parts or joined. FTS5 and SQL share the syntax for that. */
function combinePrefixTests(
  terms: readonly SearchTerm[],
  buildPrefixTest: (word: string) => SqlFragment,
): SqlFragment {
  const termTests = terms.map(({ words, joinedWords }) => {
    const spellings = words.length === joinedWords.length ? [words] : [words, joinedWords];
    const spellingTests = spellings.map((spelling) =>
      joinSql([...new Set(spelling)].map(buildPrefixTest), ' AND '),
    );
    return buildSql`(${joinSql(spellingTests, ' OR ')})`;
  });
  return buildSql`(${joinSql(termTests, ' AND ')})`;
}

/** Converts the user's text to the right operand of an FTS5 `MATCH`, which finds all matches. */
export function buildMatchExpression(text: string): string {
  const terms = parseQueryTerms(text);
  // An empty phrase matches nothing.
  if (terms.length === 0) return '""';
  // Words contain no punctuation, so quoting them leaves no FTS5 syntax in the user's text.
  return combinePrefixTests(terms, (word) => ({ sql: `"${word}"*`, parameters: [] })).sql;
}

/** FTS5 returns the matches in `row_id` order. */
export function buildTextMatchQuery(matchExpression: string): SqlFragment {
  return {
    sql: 'SELECT rowid AS row_id FROM item_search WHERE item_search MATCH ?',
    parameters: [matchExpression],
  };
}

/** Converts the user's text to a condition that tests NAME_WORDS or ALL_WORDS of one item. */
export function buildWordCondition(text: string, columnNames: readonly string[]): SqlFragment {
  const terms = parseQueryTerms(text);
  if (terms.length === 0) return buildSql`false`;
  return combinePrefixTests(terms, (word) => ({
    sql: `(${columnNames.map((name) => `instr(${name}, ?) > 0`).join(' OR ')})`,
    parameters: columnNames.map(() => ` ${word}`),
  }));
}
