export function PremiumHost(): null {
  return null;
}
