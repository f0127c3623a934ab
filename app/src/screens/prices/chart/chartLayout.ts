import type { TrendPoint } from '@drehpunkt/domain';

const TICK_STEP_CENTS = 10;

export interface ChartScale {
  minCents: number;
  maxCents: number;
  /** Three evenly spaced values, highest first. Each lies in the middle of one third of the scale. */
  ticksCents: number[];
}

/** Consecutive months that all have a price. */
export interface LineSegment {
  startIndex: number;
  pricesCents: number[];
}

/** `pricesCents` must not be empty. */
export function computeChartScale(pricesCents: number[]): ChartScale {
  const lowestCents = Math.min(...pricesCents);
  const highestCents = Math.max(...pricesCents);
  const middleCents = Math.round((lowestCents + highestCents) / 2 / TICK_STEP_CENTS) * TICK_STEP_CENTS;
  const deviationCents = Math.max(highestCents - middleCents, middleCents - lowestCents, TICK_STEP_CENTS);
  const stepCents = Math.ceil(deviationCents / TICK_STEP_CENTS) * TICK_STEP_CENTS;
  return {
    minCents: middleCents - 1.5 * stepCents,
    maxCents: middleCents + 1.5 * stepCents,
    ticksCents: [middleCents + stepCents, middleCents, middleCents - stepCents],
  };
}

export function listLineSegments(points: TrendPoint[]): LineSegment[] {
  const segments: LineSegment[] = [];
  points.forEach(({ priceCents }, index) => {
    if (priceCents === null) return;
    const segment = segments.at(-1);
    if (segment && segment.startIndex + segment.pricesCents.length === index) segment.pricesCents.push(priceCents);
    else segments.push({ startIndex: index, pricesCents: [priceCents] });
  });
  return segments;
}
