import type { ShopSummary } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { ShopLink } from './ShopLink';

interface ColocatedShopsSheetProps {
  shops: ShopSummary[];
  isOpen: boolean;
  onClose: () => void;
  onOpenShop: (shop: ShopSummary) => void;
}

/** Lists the shops of a cluster that no zoom level splits. */
export function ColocatedShopsSheet({ shops, isOpen, onClose, onOpenShop }: ColocatedShopsSheetProps): ReactNode {
  const { t } = useTranslation();

  function closeAndOpenShop(shop: ShopSummary): void {
    onClose();
    onOpenShop(shop);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('map.colocatedShops')}>
      {shops.map((shop) => (
        <ShopLink key={shop.id} shop={shop} onPress={closeAndOpenShop} />
      ))}
    </Sheet>
  );
}
