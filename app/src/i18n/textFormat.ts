import type { ShopSummary } from '@drehpunkt/domain';

/** "Uferweg 12 · Berlin", without the empty parts. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "10999 Berlin", or the city alone where the postcode is unknown. */
export function formatLocality({ postcode, city }: Pick<ShopSummary, 'postcode' | 'city'>): string {
  return `${postcode} ${city}`.trim();
}

/** "Uferweg 12, 10999 Berlin", without the parts that are unknown. */
export function formatAddress(shop: ShopSummary): string {
  const locality = formatLocality(shop);
  return shop.street ? `${shop.street}, ${locality}` : locality;
}

/** Keeps the order of the numbers and symbols in `text` inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function formatHandle(handle: string): string {
  return isolateLeftToRight(`@${handle}`);
}
