import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setMapMode } from '../../../catalog/mapStore';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { QueryStates } from '../../../components/states/QueryStates';
import { Skeleton, SkeletonRows } from '../../../components/states/Skeleton';
import { SIZES } from '../../../theme';
import { ActiveFilterChips } from '../filters/ActiveFilterChips';
import { FilterButton } from '../filters/FilterButton';
import { useVisibleShops } from '../filters/useVisibleShops';
import { EmptyShopList } from './EmptyShopList';
import { SortedShopList } from './SortedShopList';
import { useListArea } from './useListArea';

/** The list mode of the Map tab: the matching shops of the map's visible area. */
export function ShopList(): ReactNode {
  const { t } = useTranslation();
  const area = useListArea();
  const { query, shops, matchingShops } = useVisibleShops();
  const isResultKnown = query.data && (matchingShops.length > 0 || !query.isLoading);

  const header = (
    <TabHeader overline={area.cityName} title={area.isAroundUser ? t('list.title.nearby') : t('list.title.area')}>
      <FilterButton />
      <IconButton icon={MapIcon} label={t('list.showMap')} onPress={() => setMapMode('map')} />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ActiveFilterChips />
      <QueryStates
        query={{ ...query, data: isResultKnown ? matchingShops : undefined }}
        layout="list"
        skeleton={<ShopListSkeleton />}
        emptyState={<EmptyShopList shops={shops} />}
      >
        {(listedShops) => <SortedShopList shops={listedShops} area={area} onRefresh={query.refetch} />}
      </QueryStates>
    </Screen>
  );
}

function ShopListSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={106} radius="card" />
      <Skeleton height={SIZES.touchTarget} radius="field" />
      <SkeletonRows />
    </>
  );
}
