import { useQueryClient } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshOwnedShop } from '../../api/owner';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../routes';
import { ExpiringPricesCard } from './dashboard/ExpiringPricesCard';
import { SectionLinks } from './dashboard/SectionLinks';
import { ShopFigures } from './dashboard/ShopFigures';
import { ShopSwitcher } from './dashboard/ShopSwitcher';
import { OwnerGuard } from './OwnerGuard';
import { DashboardSkeleton } from './OwnerSkeletons';

export function OwnerDashboardScreen({ route, navigation }: StackScreenProps<'OwnerDashboard'>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return (
    <OwnerGuard title={t('owner.dashboard.title')} shopId={route.params?.shopId} skeleton={<DashboardSkeleton />}>
      {({ shop, ownerId, header }, ownedShops) => (
        <Screen header={header} onRefresh={() => refreshOwnedShop(queryClient, shop.id, ownerId)}>
          <ShopSwitcher shop={shop} ownedShops={ownedShops} onSelect={(shopId) => navigation.setParams({ shopId })} />
          <ShopFigures shop={shop} />
          <ExpiringPricesCard key={shop.id} shopId={shop.id} />
          <SectionLinks shopId={shop.id} />
          <Button
            label={t('owner.dashboard.viewShop')}
            icon={Eye}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
          />
        </Screen>
      )}
    </OwnerGuard>
  );
}
