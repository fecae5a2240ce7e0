export function NewItemScreen(): null {
  return null;
}
