/**
 * A number as people type it, with a decimal point or comma.
 *
 * Null for anything else. That includes three decimals, because `1,250` is a thousand times apart for two readers.
 */
export function parseDecimal(typed: string): number | null {
  const text = typed.trim();
  return /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/.test(text) ? Number(text.replace(',', '.')) : null;
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Trimming binary noise first keeps exact halves, such as 1.005, rounding up.
  return Math.round(Number((value * scale).toPrecision(14))) / scale;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
