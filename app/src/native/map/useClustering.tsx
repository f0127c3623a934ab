// Written against the source of react-native-map-clustering 4.0.0, to which package.json is pinned.
import { mergeShopCells, type ShopCell } from '@drehpunkt/domain';
import { useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import type ClusteredMapView from 'react-native-map-clustering';
import { Marker } from 'react-native-maps';
import { CLUSTER_RADIUS_DP, type MapViewProps } from '../../services/map';

/**
 * The library clusters once for every zoom level from `minZoom` to `maxZoom`, whenever its children change.
 * Fixing both at its highest level leaves one pass, whose radius is scaled to the map's actual zoom.
 */
const INDEX_ZOOM = 20;
/** The width of the globe in the unit of `radius`. */
const INDEX_WORLD_WIDTH = 512 * 2 ** INDEX_ZOOM;

interface CellFeature {
  properties: { cell: ShopCell };
}

interface ClusterFeature {
  properties: { cluster_id: number };
}

interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): CellFeature[];
}

/**
 * The library only reads this element's props. With a non-zero `point_count`, which is undocumented, it passes the
 * cell to `renderCluster` instead of looking up a child by an index that is stale for one render after each change.
 */
function createIndexEntry(cell: ShopCell, index: number): ReactNode {
  const properties = { cell, point_count: 1 };
  return <Marker key={index} coordinate={{ latitude: cell.lat, longitude: cell.lng }} {...properties} />;
}

function getClusterCell(index: ClusterIndex, clusterId: number): ShopCell | null {
  try {
    return mergeShopCells(index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.cell));
  } catch {
    // A region event that arrives just after an index is rebuilt yields one render with the previous index's ids.
    return null;
  }
}

/** Returns the clustering props, children included, for a map that shows `degreesPerDp` of longitude per dp. */
export function useClustering(
  { cells, renderCell, children }: MapViewProps,
  degreesPerDp: number,
): ComponentProps<typeof ClusteredMapView> {
  const indexRef = useRef<ClusterIndex>(null);
  const mapChildren = useMemo(() => [cells.map(createIndexEntry), children], [cells, children]);

  function renderCluster({ properties }: CellFeature | ClusterFeature): ReactNode {
    if ('cell' in properties) return renderCell(properties.cell);
    const cell = indexRef.current && getClusterCell(indexRef.current, properties.cluster_id);
    return cell && renderCell(cell);
  }

  return {
    children: mapChildren,
    superClusterRef: indexRef,
    renderCluster,
    minZoom: INDEX_ZOOM,
    maxZoom: INDEX_ZOOM,
    radius: ((CLUSTER_RADIUS_DP * degreesPerDp) / 360) * INDEX_WORLD_WIDTH,
    spiralEnabled: false,
    animationEnabled: false,
  };
}
