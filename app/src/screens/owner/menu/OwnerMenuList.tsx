import { CATEGORIES, getPriceExpiryDate, type CurrentPrice, type MenuItem } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { VerifiedTag } from '../../../components/shops/VerifiedTag';
import { useFormatters } from '../../../i18n/formatters';

interface OwnerMenuListProps {
  menuItems: MenuItem[];
  onSelect: (menuItem: MenuItem) => void;
}

/** Prices do not affect the order, so that a row stays in place when it is edited. */
function compareByCategory(first: MenuItem, second: MenuItem): number {
  return CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category);
}

export function OwnerMenuList({ menuItems, onSelect }: OwnerMenuListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDish } = useFormatters();

  function describePrice({ price }: MenuItem): string {
    if (!price) return t('common.shop.noPrice');
    if (price.source === 'community') return t('owner.menu.communityPrice');
    return t('owner.menu.expires', { date: formatDate(getPriceExpiryDate(price.reportDate), 'date') });
  }

  return (
    <ListCard>
      {[...menuItems].sort(compareByCategory).map((menuItem) => (
        <ListRow
          key={menuItem.id}
          title={formatDish(menuItem)}
          subtitle={describePrice(menuItem)}
          trailing={menuItem.price ? <ItemPrice price={menuItem.price} /> : undefined}
          onPress={() => onSelect(menuItem)}
        />
      ))}
    </ListCard>
  );
}

function ItemPrice({ price }: { price: CurrentPrice }): ReactNode {
  const { formatPrice } = useFormatters();
  return (
    <Column align="flex-end">
      <AppText variant="figure">{formatPrice(price.priceCents)}</AppText>
      {price.source === 'owner' && <VerifiedTag />}
    </Column>
  );
}
