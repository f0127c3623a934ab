import { getErrorCode } from '@drehpunkt/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api/queryState';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import { Skeleton, SkeletonRows } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { SIZES } from '../../theme';

/** The screen while neither the shop nor a cached summary is available: loading, failed or not listed. */
export function UnavailableShop({ query }: { query: QueryState<unknown> }): ReactNode {
  const isMissing = getErrorCode(query.error) === 'shop-not-found';
  return (
    <Screen header={<StackHeader />}>
      {!query.error && <ShopSkeleton />}
      {isMissing && <MissingShopState />}
      {query.error && !isMissing && <ErrorState error={query.error} onRetry={query.refetch} />}
    </Screen>
  );
}

function ShopSkeleton(): ReactNode {
  return (
    <LoadingState>
      <Skeleton height={120} radius="card" />
      <Skeleton height={28} width="60%" />
      <Skeleton height={14} width="85%" />
      <Skeleton height={14} width="50%" />
      <Skeleton height={SIZES.touchTarget} radius="field" />
      <SkeletonRows rowCount={3} />
    </LoadingState>
  );
}

function MissingShopState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState artwork="box" icon={MapPinOff} title={t('shop.missing.title')} message={t('shop.missing.message')}>
      <Button label={t('shop.missing.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
    </EmptyState>
  );
}
