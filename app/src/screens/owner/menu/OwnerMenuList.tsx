import { CATEGORIES, getPriceExpiryDate, type MenuItem } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../i18n/formatters';
import { MenuPrice } from '../../shop/MenuPrice';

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
          trailing={
            menuItem.price ? (
              <MenuPrice priceCents={menuItem.price.priceCents} isVerified={menuItem.price.source === 'owner'} />
            ) : undefined
          }
          onPress={() => onSelect(menuItem)}
        />
      ))}
    </ListCard>
  );
}
