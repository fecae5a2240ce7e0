import { normalizeText } from './searchText';

// The last assignable code point, so unnamed items follow all named ones.
const UNNAMED_SORT_NAME = '\u{10FFFD}';

/** Returns a key whose binary order is natural: each number is prefixed with its digit count. */
export function createSortName(name: string): string {
  if (name === '') return UNNAMED_SORT_NAME;
  return normalizeText(name).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}
