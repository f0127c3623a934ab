// Calibrated to a delivery survey of August 2025: a national mean of €7.74, from €5.79 in Halle to €9.77 in Flensburg.
// The levels of the states are invented.
import type { Municipality, StateCode } from '@drehpunkt/domain';
import type { Random } from './random';

// prettier-ignore
const STATE_LEVELS_CENTS: Record<StateCode, number> = {
  'DE-SH': 850, 'DE-HH': 830, 'DE-NI': 780, 'DE-HB': 740, 'DE-NW': 755, 'DE-HE': 790, 'DE-RP': 760, 'DE-BW': 820,
  'DE-BY': 810, 'DE-SL': 770, 'DE-BE': 740, 'DE-BB': 710, 'DE-MV': 730, 'DE-SN': 700, 'DE-ST': 660, 'DE-TH': 680,
};
const CITY_LEVELS_CENTS = new Map([
  ['Halle (Saale)', 579],
  ['Flensburg', 977],
  ['München', 890],
  ['Berlin', 740],
  ['Hamburg', 830],
]);
const CITY_SPREAD_CENTS = 48;
const SHOP_SPREAD_CENTS = 110;

export function roundToStep(priceCents: number, stepCents: number): number {
  return Math.round(priceCents / stepCents) * stepCents;
}

function getCityLevelCents({ municipalityKey, city, state }: Municipality): number {
  const offsetCents = (Number(municipalityKey) % (2 * CITY_SPREAD_CENTS + 1)) - CITY_SPREAD_CENTS;
  return CITY_LEVELS_CENTS.get(city) ?? STATE_LEVELS_CENTS[state] + offsetCents;
}

/** Draws from a triangular distribution around the level of the municipality. */
export function generateDonerPriceCents(random: Random, municipality: Municipality, stepCents: number): number {
  const offsetCents = (random.nextFraction() - random.nextFraction()) * SHOP_SPREAD_CENTS;
  return roundToStep(getCityLevelCents(municipality) + offsetCents, stepCents);
}
