export function CutoutReviewScreen(): null {
  return null;
}
