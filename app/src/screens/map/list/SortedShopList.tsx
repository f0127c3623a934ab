import { listFirstShops, SORT_ORDERS, type ShopSummary, type SortOrder } from '@drehpunkt/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { ScreenList } from '../../../components/layout/ScreenList';
import { MedianCard } from './MedianCard';
import { ShopListItem } from './ShopListItem';
import type { ListArea } from './useListArea';

const PAGE_SIZE = 200;

/** Outside the component, so that the order survives a switch to the map and back. */
const useSortOrderStore = create<{ order: SortOrder }>()(() => ({ order: 'distance' }));

interface SortedShopListProps {
  shops: ShopSummary[];
  area: ListArea;
  onRefresh: () => unknown;
}

export function SortedShopList({ shops, area, onRefresh }: SortedShopListProps): ReactNode {
  const { t } = useTranslation();
  const { order } = useSortOrderStore();
  const { origin, isAroundUser, localPrices } = area;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useMemo(() => listFirstShops(shops, origin, order, limit), [shops, origin, order, limit]);

  const header = (
    <Column gap="md">
      <MedianCard localPrices={localPrices} />
      <SegmentedControl
        options={SORT_ORDERS}
        getLabel={(option) => t(`list.sort.${option}`)}
        value={order}
        onChange={(option) => useSortOrderStore.setState({ order: option })}
      />
      <AppText variant="caption" color="textMuted">
        {t('list.shopCount', { count: shops.length })}
        {!isAroundUser && ` · ${t('list.fromMapCenter')}`}
      </AppText>
    </Column>
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={({ shop }) => shop.id}
      renderItem={({ item }) => <ShopListItem {...item} medianCents={localPrices?.medianCents ?? null} />}
      separator="divider"
      ListHeaderComponent={header}
      onEndReached={() => setLimit(items.length + PAGE_SIZE)}
      onEndReachedThreshold={3}
      onRefresh={onRefresh}
    />
  );
}
