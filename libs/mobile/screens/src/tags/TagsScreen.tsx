export function TagsScreen(): null {
  return null;
}
