import type { CurrentPrice, MenuItem } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { TextButton } from '../../components/controls/TextButton';
import { useFormSheet } from '../../components/forms/useFormSheet';
import { ListRow } from '../../components/layout/ListRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { MenuPrice } from './MenuPrice';
import { PriceQuestion } from './PriceQuestion';
import { PriceSheet } from './PriceSheet';
import { usePriceReport } from './usePriceReport';
import type { ShopDetail } from './useShopDetail';

interface MenuItemRowProps {
  detail: ShopDetail;
  menuItem: MenuItem;
  /** Shows "Still €7.50?" below a priced item. */
  hasPriceQuestion: boolean;
}

export function MenuItemRow(props: MenuItemRowProps): ReactNode {
  const { detail, menuItem } = props;
  const { t } = useTranslation();
  const { formatDish } = useFormatters();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const sheet = useFormSheet();

  function editPrice(): void {
    if (detail.isOwner) navigation.navigate('OwnerMenu', { shopId: menuItem.shopId });
    else requireSignIn(() => sheet.openSheet());
  }

  return (
    <>
      {menuItem.price ? (
        <PricedItemRow {...props} price={menuItem.price} onEditPrice={editPrice} />
      ) : (
        <ListRow
          title={formatDish(menuItem)}
          subtitle={t('common.shop.noPrice')}
          trailing={<TextButton label={t('facts.price.add')} onPress={editPrice} />}
        />
      )}
      <PriceSheet key={sheet.openCount} {...sheet.visibility} shop={detail.summary} menuItem={menuItem} />
    </>
  );
}

interface PricedItemRowProps extends MenuItemRowProps {
  price: CurrentPrice;
  onEditPrice: () => void;
}

function PricedItemRow({ detail, menuItem, hasPriceQuestion, price, onEditPrice }: PricedItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateAge, formatDish, formatPrice } = useFormatters();
  const now = useNow();
  const requireSignIn = useRequireSignIn();
  const openIssueReport = useOpenIssueReport();
  const { shopId, id: menuItemId } = menuItem;
  const { isPending, reportPrice } = usePriceReport(shopId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { priceCents } = price;
  const isVerified = price.source === 'owner';
  const source = isVerified ? t('shop.menu.ownerPrice') : t('shop.menu.reportCount', { count: price.reportCount });

  function confirmPrice(): void {
    requireSignIn(() => void reportPrice({ menuItemId, priceCents }).catch(showErrorToast));
  }

  const confirmAction = {
    icon: Check,
    label: t('facts.price.confirm', { price: formatPrice(priceCents) }),
    onPress: confirmPrice,
  };
  const actions = [
    ...(detail.isOwner ? [] : [confirmAction]),
    { icon: Pencil, label: t('facts.price.change'), onPress: onEditPrice },
    {
      icon: Flag,
      label: t('facts.price.reportWrong'),
      onPress: () => openIssueReport({ kind: 'price', shopId, menuItemId }),
    },
  ];

  return (
    <>
      <ListRow
        title={formatDish(menuItem)}
        subtitle={`${source} · ${formatDateAge(price.reportDate, now)}`}
        trailing={<MenuPrice priceCents={priceCents} isVerified={isVerified} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {hasPriceQuestion && (
        <PriceQuestion priceCents={priceCents} isPending={isPending} onConfirm={confirmPrice} onEdit={onEditPrice} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={formatDish(menuItem)}
        actions={actions}
      />
    </>
  );
}
