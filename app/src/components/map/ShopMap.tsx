import type { ShopCell, ShopSummary } from '@drehpunkt/domain';
import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import type { MapViewProps } from '../../services/map';
import { ClusterMarker } from './ClusterMarker';
import { ShopMarker } from './ShopMarker';
import { UserLocationMarker } from './UserLocationMarker';

const NO_CELLS: ShopCell[] = [];

/** A new identity of `onShopPress` or `onClusterPress` renders every marker again. */
interface ShopMapProps extends Pick<MapViewProps, 'cameraBounds' | 'onBoundsChange' | 'onGesture' | 'onPress'> {
  cells?: ShopCell[];
  /** Drawn enlarged above all other markers, even when it is part of a cluster or of no cell. */
  selectedShop?: ShopSummary | null;
  isInteractive?: boolean;
  onShopPress?: (shop: ShopSummary) => void;
  onClusterPress?: (cell: ShopCell) => void;
}

export const ShopMap = memo(function ShopMap({
  cells = NO_CELLS,
  selectedShop,
  isInteractive = true,
  onShopPress,
  onClusterPress,
  ...mapProps
}: ShopMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const unclusteredMarkers = useMemo(
    () => (
      <Fragment key="unclustered">
        <UserLocationMarker />
        {selectedShop && <ShopMarker key={selectedShop.id} shop={selectedShop} isSelected onPress={onShopPress} />}
      </Fragment>
    ),
    [selectedShop, onShopPress],
  );

  function renderCell(cell: ShopCell): ReactNode {
    const firstShop = cell.shops[0];
    if (cell.shops.length > 1) return <ClusterMarker key={firstShop?.id} cell={cell} onPress={onClusterPress} />;
    if (!firstShop || firstShop.id === selectedShop?.id) return null;
    return <ShopMarker key={firstShop.id} shop={firstShop} onPress={onShopPress} />;
  }

  return (
    <MapView {...mapProps} label={t('map.label')} cells={cells} renderCell={renderCell} isInteractive={isInteractive}>
      {unclusteredMarkers}
    </MapView>
  );
});
