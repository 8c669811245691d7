/** Returns null when either term is unknown or `denominator` is 0. */
export function calculateRatio(
  numerator: number | null,
  denominator: number | null,
): number | null {
  return numerator === null || !denominator ? null : numerator / denominator;
}
