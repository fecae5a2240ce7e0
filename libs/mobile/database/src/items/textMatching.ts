import { parseSearchTerms } from '@snipstow/domain';
import type { SqlFragment } from '../sql';

// In these expressions on item_words, a space precedes every word.
export const NAME_WORDS = "' ' || name_words";
export const ALL_WORDS = `${NAME_WORDS} || ' ' || other_words`;

interface QuerySyntax {
  buildPrefixTest: (word: string) => string;
  buildConjunction: (operands: string[]) => string;
  /** The result for a text of only punctuation. */
  matchesNothing: string;
}

function translateText(text: string, syntax: QuerySyntax): string {
  const termTests = parseSearchTerms(text).map(({ words, joinedWords }) => {
    const spellings = words.length === joinedWords.length ? [words] : [words, joinedWords];
    const spellingTests = spellings.map((spelling) =>
      syntax.buildConjunction(spelling.map(syntax.buildPrefixTest)),
    );
    return `(${spellingTests.join(' OR ')})`;
  });
  return termTests.length === 0 ? syntax.matchesNothing : syntax.buildConjunction(termTests);
}

/** Converts the user's text to the right operand of an FTS5 `MATCH`, which finds all matches. */
export function buildMatchExpression(text: string): string {
  return translateText(text, {
    // Words contain no punctuation, so quoting them leaves no FTS5 syntax in the user's text.
    buildPrefixTest: (word) => `"${word}"*`,
    buildConjunction: (operands) => operands.join(' AND '),
    matchesNothing: '""',
  });
}

/** FTS5 returns the matches in `row_id` order. */
export function buildTextMatchQuery(matchExpression: string): SqlFragment {
  return {
    sql: 'SELECT rowid AS row_id FROM item_search WHERE item_search MATCH ?',
    parameters: [matchExpression],
  };
}

/** Converts the user's text to a condition that tests NAME_WORDS or ALL_WORDS of one item. */
export function buildWordCondition(text: string, storedWords: string): SqlFragment {
  const parameters: string[] = [];
  const sql = translateText(text, {
    buildPrefixTest(word) {
      parameters.push(` ${word}`);
      return `instr(${storedWords}, ?)`;
    },
    // A chain of AND would exceed SQLite's expression depth at 1,000 words.
    buildConjunction: (operands) => `0 NOT IN (${operands.join(', ')})`,
    matchesNothing: 'false',
  });
  return { sql, parameters };
}
