import { normalizeDigits } from './digits';

const CURRENCY_PATTERN = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/i;
/** Euros, then optionally a decimal separator with up to two digits or the German dash, as in `7,-`. */
const AMOUNT_PATTERN = /^(\d{0,6})(?:[.,٫،](?:(\d{1,2})|[-–])?)?$/;

/** Returns `null` unless `text` is one unambiguous euro amount. The allowed range is not checked. */
export function parsePriceCents(text: string): number | null {
  const amount = normalizeDigits(text).trim().replace(CURRENCY_PATTERN, '');
  const [, euros = '', cents = ''] = AMOUNT_PATTERN.exec(amount) ?? [];
  if (euros === '' && cents === '') return null;
  return Number(euros) * 100 + Number(cents.padEnd(2, '0'));
}

/** The median of an even count is the mean of the middle two, rounded to a cent. */
export function computeMedianCents(pricesCents: readonly number[]): number | null {
  const sorted = Int32Array.from(pricesCents).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  if (lower === undefined || upper === undefined) return null;
  return Math.round((lower + upper) / 2);
}
