import type { Shop } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../../api/shops';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { OpenStatusText } from '../../../components/shops/OpenStatusText';
import { ShopHeading } from '../../../components/shops/ShopHeading';

interface ShopSwitcherProps {
  shop: Shop;
  ownedShops: Shop[];
  onSelect: (shopId: string) => void;
}

/** With one shop, it is only that shop's heading. */
export function ShopSwitcher({ shop, ownedShops, onSelect }: ShopSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hours = useShop(shop.id).data?.hours;
  const openStatus = hours && <OpenStatusText hours={hours} />;
  if (ownedShops.length === 1) return <ShopHeading shop={shop}>{openStatus}</ShopHeading>;

  function selectShop(shopId: string): void {
    setIsOpen(false);
    onSelect(shopId);
  }

  return (
    <>
      <Touchable aria-label={`${shop.name}: ${t('owner.dashboard.switchShop')}`} onPress={() => setIsOpen(true)}>
        <ShopHeading shop={shop} icon={ChevronDown}>
          {openStatus}
        </ShopHeading>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('owner.dashboard.switchShop')}>
        <ListCard>
          {ownedShops.map((option) => (
            <Touchable
              key={option.id}
              role="radio"
              aria-checked={option.id === shop.id}
              onPress={() => selectShop(option.id)}
            >
              <ListRow
                icon={Store}
                title={option.name}
                subtitle={option.street || option.city}
                trailing={option.id === shop.id && <Icon icon={Check} />}
              />
            </Touchable>
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
