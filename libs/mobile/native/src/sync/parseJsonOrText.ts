/** Returns invalid JSON as its text, which then fails the reader's schema like any bad value. */
export function parseJsonOrText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return text;
    throw error;
  }
}
