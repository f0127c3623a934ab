export const PRICE_BIN_WIDTH_CENTS = 50;

/**
 * Bin `index` counts the prices up to and including `firstLimitCents + index * PRICE_BIN_WIDTH_CENTS` that no
 * earlier bin counts. The last bin also counts every higher price.
 */
export function countPricesByBin(pricesCents: readonly number[], firstLimitCents: number, binCount: number): number[] {
  const counts = new Array<number>(binCount).fill(0);
  for (const priceCents of pricesCents) {
    const stepCount = Math.ceil((priceCents - firstLimitCents) / PRICE_BIN_WIDTH_CENTS);
    const index = Math.min(Math.max(stepCount, 0), binCount - 1);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return counts;
}
