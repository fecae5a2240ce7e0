export function PremiumScreen(): null {
  return null;
}
