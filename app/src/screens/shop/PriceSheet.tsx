import type { MenuItem, ShopSummary } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';
import { PriceForm } from './PriceForm';

interface PriceSheetProps {
  shop: ShopSummary;
  menuItem?: MenuItem;
  isOpen: boolean;
  onClose: () => void;
}

export function PriceSheet({ shop, menuItem, isOpen, onClose }: PriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDish } = useFormatters();
  const openIssueReport = useOpenIssueReport();

  function reportWrongPrice(): void {
    onClose();
    if (menuItem?.price) openIssueReport({ kind: 'price', shopId: shop.id, menuItemId: menuItem.id });
    else openIssueReport({ kind: 'shop', shopId: shop.id }, 'price');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={menuItem ? formatDish(menuItem) : t('facts.price.add')}>
      <PriceForm shop={shop} menuItem={menuItem} onSaved={onClose} onReportWrongPrice={reportWrongPrice} />
    </Sheet>
  );
}
