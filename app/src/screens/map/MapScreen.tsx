import { getExpansionBounds, type ShopCell, type ShopSummary } from '@drehpunkt/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCachedShop } from '../../catalog/cachedShops';
import {
  cancelCenterOnUser,
  moveCamera,
  panAboveShopCard,
  selectShop,
  setMapMode,
  setVisibleBounds,
  useMapStore,
} from '../../catalog/mapStore';
import { ShopMap } from '../../components/map/ShopMap';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/appServices';
import { ColocatedShopsSheet } from './ColocatedShopsSheet';
import { ShopList } from './list/ShopList';
import { MapOverlay } from './MapOverlay';
import { useCenterOnUser } from './useCenterOnUser';
import { useShopGrid } from './useShopGrid';

function clearSelection(): void {
  selectShop(null);
}

export function MapScreen(): ReactNode {
  const { system } = useServices();
  const navigation = useStackNavigation();
  const isListMode = useMapStore((state) => state.mode === 'list');
  const cameraBounds = useMapStore((state) => state.cameraBounds);
  const selectedShop = useCachedShop(useMapStore((state) => state.selectedShopId));
  const isAwaitingPosition = useCenterOnUser();
  // Until the first position arrives the map shows all of Germany, whose tiles most launches do not need.
  const { grid, catalog } = useShopGrid(!isAwaitingPosition);
  const [colocated, setColocated] = useState<{ shops: ShopSummary[]; isOpen: boolean }>();

  const handleBack = isListMode ? () => setMapMode('map') : clearSelection;
  useBackHandler(isListMode || selectedShop !== null, handleBack);

  const openShop = useCallback(
    ({ id }: ShopSummary) => navigation.navigate('ShopDetail', { shopId: id }),
    [navigation],
  );

  const showShopCard = useCallback(
    (shop: ShopSummary) => {
      system.triggerHaptic('selection');
      selectShop(shop.id);
      panAboveShopCard(shop);
    },
    [system],
  );

  const expandCluster = useCallback((cell: ShopCell) => {
    const bounds = getExpansionBounds(cell);
    if (bounds) moveCamera(bounds);
    else setColocated({ shops: cell.shops, isOpen: true });
  }, []);

  // The map stays mounted below the list, so that it keeps its camera.
  // A collapsable parent would detach the native map whenever `aria-hidden` changes.
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={styles.fill} aria-hidden={isListMode}>
        <ShopMap
          cameraBounds={cameraBounds}
          cells={grid.cells}
          selectedShop={selectedShop}
          onBoundsChange={setVisibleBounds}
          onGesture={cancelCenterOnUser}
          onPress={clearSelection}
          onShopPress={showShopCard}
          onClusterPress={expandCluster}
        />
      </View>
      {isListMode ? (
        <View style={StyleSheet.absoluteFill}>
          <ShopList />
        </View>
      ) : (
        <MapOverlay grid={grid} catalog={catalog} selectedShop={selectedShop} onOpenShop={openShop} />
      )}
      {colocated && (
        <ColocatedShopsSheet
          {...colocated}
          onClose={() => setColocated({ ...colocated, isOpen: false })}
          onOpenShop={openShop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
