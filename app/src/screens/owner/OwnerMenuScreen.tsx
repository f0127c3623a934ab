import { countVerifiedPrices, LIMITS, type MenuItem } from '@drehpunkt/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Euro from 'lucide-react-native/icons/euro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuItems } from '../../api/shops';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { useFormSheet } from '../../components/forms/useFormSheet';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryStates } from '../../components/states/QueryStates';
import type { StackScreenProps } from '../../routes';
import { AddDishSheet } from './menu/AddDishSheet';
import { ConfirmPricesButton } from './menu/ConfirmPricesButton';
import { OwnerMenuList } from './menu/OwnerMenuList';
import { VerifiedPriceSheet } from './menu/VerifiedPriceSheet';
import { OwnerGuard, type OwnedShopProps } from './OwnerGuard';
import { MenuSkeleton } from './OwnerSkeletons';

export function OwnerMenuScreen({ route }: StackScreenProps<'OwnerMenu'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerGuard title={t('owner.menu.title')} shopId={route.params.shopId} skeleton={<MenuSkeleton />}>
      {(props) => <MenuEditor {...props} />}
    </OwnerGuard>
  );
}

function MenuEditor({ shop, header }: OwnedShopProps): ReactNode {
  const { t } = useTranslation();
  const query = useMenuItems(shop.id);
  const dishSheet = useFormSheet();
  const priceSheet = useFormSheet<MenuItem>();
  const hint = t('owner.menu.hint', LIMITS);

  return (
    <Screen
      header={header}
      footer={!query.isLoadingError && <Button label={t('owner.menu.add')} icon={Plus} onPress={dishSheet.openSheet} />}
      onRefresh={query.refetch}
    >
      <QueryStates
        query={query}
        skeleton={<MenuSkeleton />}
        emptyState={<EmptyState artwork="doner" icon={Euro} title={t('owner.menu.emptyTitle')} message={hint} />}
      >
        {(menuItems) => (
          <>
            <Banner icon={BadgeCheck} title={t('owner.menu.instruction')} message={hint} />
            <OwnerMenuList menuItems={menuItems} onSelect={priceSheet.openSheet} />
            {countVerifiedPrices(menuItems) > 0 && <ConfirmPricesButton shopId={shop.id} variant="secondary" />}
          </>
        )}
      </QueryStates>
      <AddDishSheet key={`dish-${dishSheet.openCount}`} {...dishSheet.visibility} shopId={shop.id} />
      {priceSheet.target && (
        <VerifiedPriceSheet
          key={`price-${priceSheet.openCount}`}
          {...priceSheet.visibility}
          menuItem={priceSheet.target}
        />
      )}
    </Screen>
  );
}
