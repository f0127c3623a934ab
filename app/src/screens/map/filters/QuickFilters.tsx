import type { ShopFilter } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateShopFilter, useShopFilter } from '../../../catalog/filterStore';
import { Chip } from '../../../components/controls/Chip';
import { ChipScrollView } from '../../../components/controls/ChipScrollView';
import { omitOption, usePriceLimitFormatter } from './useActiveFilters';

const QUICK_PRICE_LIMIT_CENTS = 700;

/** Each chip is memoized on its own field, so that a filter change renders only the chip that it affects. */
export function QuickFilters(): ReactNode {
  const { isOpenNow, amenities, meats, maxPriceCents } = useShopFilter();
  return (
    <ChipScrollView>
      <OpenNowChip isOpenNow={isOpenNow} />
      <HalalChip amenities={amenities} />
      <VeggieChip meats={meats} />
      <PriceLimitChip maxPriceCents={maxPriceCents} />
    </ChipScrollView>
  );
}

function toggleOption<Option>(options: Option[], toggled: Option): Option[] {
  return options.includes(toggled) ? omitOption(options, toggled) : [...options, toggled];
}

const OpenNowChip = memo(function OpenNowChip({ isOpenNow }: Pick<ShopFilter, 'isOpenNow'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t('filters.openNow')}
      isSelected={isOpenNow}
      onPress={() => updateShopFilter({ isOpenNow: !isOpenNow })}
    />
  );
});

const HalalChip = memo(function HalalChip({ amenities }: Pick<ShopFilter, 'amenities'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t('common.amenities.halal')}
      isSelected={amenities.includes('halal')}
      onPress={() => updateShopFilter({ amenities: toggleOption(amenities, 'halal') })}
    />
  );
});

const VeggieChip = memo(function VeggieChip({ meats }: Pick<ShopFilter, 'meats'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t('filters.veggie')}
      isSelected={meats.includes('veggie')}
      onPress={() => updateShopFilter({ meats: toggleOption(meats, 'veggie') })}
    />
  );
});

/** Shows the limit chosen in the sheet, if there is one. */
const PriceLimitChip = memo(function PriceLimitChip({ maxPriceCents }: Pick<ShopFilter, 'maxPriceCents'>): ReactNode {
  const formatPriceLimit = usePriceLimitFormatter();
  return (
    <Chip
      role="checkbox"
      label={formatPriceLimit(maxPriceCents ?? QUICK_PRICE_LIMIT_CENTS)}
      isSelected={maxPriceCents !== null}
      onPress={() => updateShopFilter({ maxPriceCents: maxPriceCents === null ? QUICK_PRICE_LIMIT_CENTS : null })}
    />
  );
});
