import type { ItemRecord } from './item';
import { countCodePoints, MAX_NOTE_LENGTH } from './itemFields';

/** Admits a whole note. Thousands of words would exceed SQLite's expression depth. */
export const MAX_QUERY_LENGTH = MAX_NOTE_LENGTH;

// NFKD does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

// Han, kana and Thai have no spaces between words, so each character counts as a word.
const SINGLE_CHARACTER_WORD =
  '[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー\\p{Script=Thai}\\p{Extended_Pictographic}]';
const FLAG_EMOJI = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const LETTER_OR_DIGIT = `(?:(?!${SINGLE_CHARACTER_WORD})[\\p{L}\\p{N}])`;

// Babel expands property escapes in regular expression literals to many kilobytes each.
const WORD_PATTERN = new RegExp(`${SINGLE_CHARACTER_WORD}|${FLAG_EMOJI}|${LETTER_OR_DIGIT}+`, 'gu');
const DIACRITIC_PATTERN = new RegExp('\\p{M}', 'gu');
const APOSTROPHE_SUBSTITUTE_PATTERN = /[´ʼ]/g;
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** One space-separated term: `USB-C` has the words `usb`, `c` and the joined word `usbc`. */
export interface SearchTerm {
  words: string[];
  joinedWords: string[];
}

/** Removes case and accents. */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHE_SUBSTITUTE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Tokenizes both stored text and queries. */
function parseSearchTerms(text: string): SearchTerm[] {
  return normalizeText(text)
    .split(/\s+/)
    .map(splitWords)
    .filter((words) => words.length > 0)
    .map((words) => ({ words, joinedWords: splitWords(words.join('')) }));
}

export function isQueryTooLong(queryText: string): boolean {
  return countCodePoints(queryText.trim()) > MAX_QUERY_LENGTH;
}

/** Returns the distinct terms. A query that is too long has none, and so matches nothing. */
export function parseQueryTerms(queryText: string): SearchTerm[] {
  if (isQueryTooLong(queryText)) return [];
  const terms = parseSearchTerms(queryText);
  return [...new Map(terms.map((term) => [term.words.join(' '), term])).values()];
}

/** Lets `usbc` find `HDMI/USB-C`, whose joined word is `hdmiusbc`. */
function joinAdjacentWords(words: readonly string[]): string[] {
  return words.slice(1).flatMap((word, index) => splitWords(`${words[index]}${word}`));
}

export function listIndexedWords(text: string): string[] {
  const indexedWords = parseSearchTerms(text).flatMap(({ words, joinedWords }) => [
    ...words,
    ...joinedWords,
    ...joinAdjacentWords(words),
  ]);
  return [...new Set(indexedWords)];
}

function matchesTerm(text: string, term: SearchTerm): boolean {
  const indexedWords = listIndexedWords(text);
  return [term.words, term.joinedWords].some((prefixes) =>
    prefixes.every((prefix) => indexedWords.some((word) => word.startsWith(prefix))),
  );
}

/** Returns the tag that explains a search result whose name alone does not match `queryText`. */
export function findMatchedTagName(
  item: Pick<ItemRecord, 'name' | 'tagNames'>,
  queryText: string,
): string | undefined {
  const terms = parseSearchTerms(queryText).filter((term) => !matchesTerm(item.name, term));
  return item.tagNames.find((tagName) => terms.some((term) => matchesTerm(tagName, term)));
}
