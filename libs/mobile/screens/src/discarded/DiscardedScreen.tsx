export function DiscardedScreen(): null {
  return null;
}
