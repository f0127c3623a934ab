import { CLUSTER_RADIUS_DP, type MapViewProps } from '@drehpunkt/app/src/services/map';
import { useTheme } from '@drehpunkt/app/src/theme';
import { mergeShopCells, type Bounds, type ShopCell } from '@drehpunkt/domain';
import { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactNode, type RefObject } from 'react';
import { LibreMapContext } from './PreviewMapMarker';
import { createPreviewMapStyle } from './previewMapStyle';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip', zIndex: 0, touchAction: 'none' };

function getVisibleBounds(map: LibreMap): Bounds {
  const bounds = map.getBounds();
  return { south: bounds.getSouth(), west: bounds.getWest(), north: bounds.getNorth(), east: bounds.getEast() };
}

/** Stands in for react-native-map-clustering: a cell joins the first group whose first cell is within the radius. */
function clusterCells(map: LibreMap, cells: ShopCell[]): ShopCell[] {
  const groups: [ShopCell, ...ShopCell[]][] = [];
  for (const cell of cells) {
    const point = map.project(cell);
    const group = groups.find(([firstCell]) => map.project(firstCell).dist(point) < CLUSTER_RADIUS_DP);
    if (group) group.push(cell);
    else groups.push([cell]);
  }
  return groups.map(mergeShopCells);
}

/** Nothing is animated, because headless browsers run WebGL on the CPU. */
function createMap(container: HTMLElement, isInteractive: boolean): LibreMap {
  const map = new LibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    trackResize: false,
    fadeDuration: 0,
    minZoom: 3,
    maxZoom: 19,
  });
  map.touchZoomRotate.disableRotation();
  map.getCanvas().style.outline = 'none';
  // Screenshots wait for the canvas through this attribute.
  map.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
  map.on('idle', () => container.removeAttribute('aria-busy'));
  return map;
}

/** Creates the map when it is first displayed. A covered screen has no size, and the map ignores that resize. */
function useLibreMap(containerRef: RefObject<HTMLElement | null>, isInteractive: boolean): LibreMap | null {
  const [map, setMap] = useState<LibreMap | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    let createdMap: LibreMap | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      createdMap ??= createMap(container, isInteractive);
      setMap(createdMap.resize());
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap?.remove();
    };
  }, [containerRef, isInteractive]);

  return map;
}

export function PreviewMapView(props: MapViewProps): ReactNode {
  const { label, cameraBounds, cells, renderCell, children, isInteractive, onBoundsChange, onGesture, onPress } = props;
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLibreMap(containerRef, isInteractive);
  const reportBounds = useEffectEvent((bounds: Bounds) => onBoundsChange?.(bounds));
  const reportGesture = useEffectEvent(() => onGesture?.());
  const reportPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (!map) return undefined;
    const subscriptions = [
      map.on('moveend', () => reportBounds(getVisibleBounds(map))),
      map.on('movestart', ({ originalEvent }) => originalEvent && reportGesture()),
      map.on('click', () => reportPress()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);

  useEffect(() => {
    const { south, west, north, east } = cameraBounds;
    map?.fitBounds([west, south, east, north], { animate: false });
  }, [map, cameraBounds]);

  useEffect(() => {
    if (!map) return undefined;
    const updateStyle = (): void => {
      const style = createPreviewMapStyle(theme, getVisibleBounds(map), map.getZoom());
      map.setStyle(style, { validate: false, diff: map.getStyle() !== undefined });
    };
    updateStyle();
    return map.on('moveend', updateStyle).unsubscribe;
  }, [map, theme]);

  return (
    <div role="group" aria-label={label} style={{ ...FILL_STYLE, backgroundColor: theme.colors.mapLand }}>
      <div ref={containerRef} dir="ltr" style={FILL_STYLE} />
      <LibreMapContext value={map}>
        {map && clusterCells(map, cells).map(renderCell)}
        {map && children}
      </LibreMapContext>
    </div>
  );
}
