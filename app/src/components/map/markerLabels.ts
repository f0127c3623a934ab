// Markers mount by the dozen on a filter change, and `useTranslation` costs more than the rest of a marker.
import type { Language, ShopSummary } from '@drehpunkt/domain';
import { getFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

export type PinState = 'open' | 'closed' | 'unknown' | 'pending';

const textsByLanguage: Partial<Record<Language, Record<PinState | 'noPrice', string>>> = {};

export function formatShopLabel(shop: ShopSummary, pinState: PinState, language: Language): string {
  const texts = (textsByLanguage[language] ??= {
    open: i18n.t('common.hours.open', { lng: language }),
    closed: i18n.t('common.hours.closed', { lng: language }),
    unknown: i18n.t('common.hours.unknown', { lng: language }),
    pending: i18n.t('common.shop.pending', { lng: language }),
    noPrice: i18n.t('common.shop.noPrice', { lng: language }),
  });
  const price = shop.priceCents === null ? texts.noPrice : getFormatters(language).formatPrice(shop.priceCents);
  return `${shop.name}, ${price}, ${texts[pinState]}`;
}

export function formatClusterLabel(shopCount: number, language: Language): string {
  return i18n.t('map.cluster', { lng: language, count: shopCount });
}
