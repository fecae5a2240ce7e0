import { parseSearchTerms, type SearchTerm } from '@snipstow/domain';

/** Words contain no punctuation, so quoting them leaves no FTS5 syntax in the user's text. */
function buildPrefixExpression(words: readonly string[]): string {
  return words.map((word) => `"${word}"*`).join(' AND ');
}

function buildTermExpression({ words, joinedWords }: SearchTerm): string {
  const alternatives = new Set([words, joinedWords].map(buildPrefixExpression));
  return `(${[...alternatives].join(' OR ')})`;
}

/** Converts the user's text to the right operand of an FTS5 `MATCH`. */
export function buildMatchExpression(text: string): string {
  const terms = parseSearchTerms(text);
  // An empty phrase matches nothing, which is the result for a query of only punctuation.
  return terms.length === 0 ? '""' : terms.map(buildTermExpression).join(' AND ');
}
