import type { ShopFilter } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { useShopFilter } from '../../../catalog/filterStore';
import { useFormatters } from '../../../i18n/formatters';

interface ActiveFilter {
  label: string;
  /** The update that removes this selection. */
  removal: Partial<ShopFilter>;
}

/** Returns "Up to €7", with cents only where the limit has some. */
export function usePriceLimitFormatter(): (limitCents: number) => string {
  const { t } = useTranslation();
  const { formatPrice, formatWholePrice } = useFormatters();
  return (limitCents) =>
    t('filters.upTo', { price: limitCents % 100 === 0 ? formatWholePrice(limitCents) : formatPrice(limitCents) });
}

export function omitOption<Option>(options: Option[], omitted: Option): Option[] {
  return options.filter((option) => option !== omitted);
}

/** Returns one item per selection, in the order of the filter sheet. */
export function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const formatPriceLimit = usePriceLimitFormatter();
  const { isOpenNow, meats, sauces, amenities, maxPriceCents } = useShopFilter();

  return [
    ...(isOpenNow ? [{ label: t('filters.openNow'), removal: { isOpenNow: false } }] : []),
    ...meats.map((meat) => ({ label: t(`common.meats.${meat}`), removal: { meats: omitOption(meats, meat) } })),
    ...sauces.map((sauce) => ({ label: t(`common.sauces.${sauce}`), removal: { sauces: omitOption(sauces, sauce) } })),
    ...amenities.map((amenity) => ({
      label: t(`common.amenities.${amenity}`),
      removal: { amenities: omitOption(amenities, amenity) },
    })),
    ...(maxPriceCents === null ? [] : [{ label: formatPriceLimit(maxPriceCents), removal: { maxPriceCents: null } }]),
  ];
}
