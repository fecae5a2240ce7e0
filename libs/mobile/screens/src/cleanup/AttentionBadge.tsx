export function AttentionBadge(): null {
  return null;
}
