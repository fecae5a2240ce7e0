const TAG_COLORS = [
  '#0891B2',
  '#16A34A',
  '#DB2777',
  '#D97706',
  '#3B82F6',
  '#EA580C',
  '#0D9488',
  '#65A30D',
] as const;

export interface Tag {
  id: string;
  name: string;
  color: string;
  /** The number of active items that carry the tag. */
  itemCount: number;
}

/** Spellings that differ only in case or Unicode form are one tag, with one id on all devices. */
export function getTagId(tagName: string): string {
  return tagName.normalize('NFKC').toLowerCase().trim();
}

export function getTagColor(tagName: string): string {
  let hash = 0;
  for (const character of getTagId(tagName)) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return TAG_COLORS[hash % TAG_COLORS.length] ?? TAG_COLORS[0];
}

export function hasTag(tagNames: readonly string[], tagId: string): boolean {
  return tagNames.some((tagName) => getTagId(tagName) === tagId);
}

/** Keeps the first spelling of each tag. */
export function deduplicateTagNames(tagNames: readonly string[]): string[] {
  const tagIds = tagNames.map(getTagId);
  return tagNames.filter((tagName, index) => tagIds.indexOf(getTagId(tagName)) === index);
}

/** Splits typed or pasted text at commas and line breaks. The parts are not trimmed. */
export function splitTagText(text: string): string[] {
  return text.split(/[,，、\n]/);
}
