// Markers mount by the dozen on a filter change, and `useTranslation` costs more than the rest of a marker.
import type { Language, ShopSummary } from '@drehpunkt/domain';
import { getFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

export type OpenState = 'open' | 'closed' | 'unknown';

const textsByLanguage: Partial<Record<Language, Record<OpenState | 'noPrice', string>>> = {};

export function formatShopLabel(shop: ShopSummary, openState: OpenState, language: Language): string {
  const texts = (textsByLanguage[language] ??= {
    open: i18n.t('common.hours.open', { lng: language }),
    closed: i18n.t('common.hours.closed', { lng: language }),
    unknown: i18n.t('common.hours.unknown', { lng: language }),
    noPrice: i18n.t('common.shop.noPrice', { lng: language }),
  });
  const price = shop.priceCents === null ? texts.noPrice : getFormatters(language).formatPrice(shop.priceCents);
  return `${shop.name}, ${price}, ${texts[openState]}`;
}

export function formatClusterLabel(shopCount: number, language: Language): string {
  return i18n.t('map.cluster', { lng: language, count: shopCount });
}
