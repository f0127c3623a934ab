import type { ShopSummary } from '@drehpunkt/domain';

/** "Uferweg 12, 10999 Berlin", without the parts that are unknown. */
export function formatAddress({ street, postcode, city }: ShopSummary): string {
  const locality = `${postcode} ${city}`.trim();
  return street ? `${street}, ${locality}` : locality;
}
