const SIGNIFICANT_DIGIT_COUNT = 15;

/** Rounds half away from zero, as a spreadsheet does. Never returns negative zero. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // `toPrecision` removes binary representation error: 1.005 * 100 is 100.49999999999999.
  const magnitude = Math.round(
    Number((Math.abs(value) * factor).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
  return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / factor;
}
