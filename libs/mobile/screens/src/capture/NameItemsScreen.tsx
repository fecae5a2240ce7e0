export function NameItemsScreen(): null {
  return null;
}
