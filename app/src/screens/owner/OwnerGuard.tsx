import type { Shop } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnedShops } from '../../api/ownedShops';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { CardSkeletons } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';

export interface OwnedShopProps {
  shop: Shop;
  ownerId: string;
  header: ReactNode;
}

interface OwnerGuardProps {
  title: string;
  /** Defaults to the user's first shop. */
  shopId?: string;
  skeleton?: ReactNode;
  children: (props: OwnedShopProps, ownedShops: Shop[]) => ReactNode;
}

/** Renders `children` for the shop's owner, and a screen that explains the refusal for everyone else. */
export function OwnerGuard({ title, ...props }: OwnerGuardProps): ReactNode {
  const user = useCurrentUser();
  const header = <StackHeader title={title} />;
  if (user) return <OwnershipCheck {...props} userId={user.id} header={header} />;

  return <GuestScreen feature="owner" header={header} />;
}

interface OwnershipCheckProps extends Omit<OwnerGuardProps, 'title'> {
  userId: string;
  header: ReactNode;
}

function OwnershipCheck({
  shopId,
  userId,
  header,
  skeleton = <CardSkeletons />,
  children,
}: OwnershipCheckProps): ReactNode {
  const query = useOwnedShops(userId, useIsFocused());
  const ownedShops = query.data ?? [];
  const shop = shopId ? ownedShops.find(({ id }) => id === shopId) : ownedShops[0];
  if (shop) return children({ shop, ownerId: userId, header }, ownedShops);

  // A cached list can predate the approval of the user's claim, so only a fresh one justifies the refusal.
  const freshQuery = { ...query, data: query.isFetchedAfterMount ? query.data : undefined };

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <QueryStates query={freshQuery} skeleton={skeleton} emptyState={<NonOwnerState />}>
        {() => <NonOwnerState />}
      </QueryStates>
    </Screen>
  );
}

function NonOwnerState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState artwork="plate" icon={Store} title={t('owner.nonOwner.title')} message={t('owner.nonOwner.message')}>
      <Button label={t('owner.nonOwner.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
    </EmptyState>
  );
}
