import {
  type Bounds,
  computeDistanceMeters,
  type Coordinates,
  createBoundsAround,
  getBoundsCenter,
  type ShopSummary,
} from '@drehpunkt/domain';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const SHOP_RADIUS_METERS = 250;
/** The share of the map's height, from the bottom, that the shop card and the buttons above it can cover. */
const CARD_HEIGHT_FRACTION = 0.4;
/** Germany with a margin, so that the location banner and the buttons cover only its neighbours. */
const OVERVIEW_BOUNDS: Bounds = { south: 47.2, west: 4.5, north: 56.6, east: 16.4 };

type MapMode = 'map' | 'list';

interface MapState {
  /** The area that the map was last asked to show. */
  cameraBounds: Bounds;
  visibleBounds: Bounds;
  /** True from launch, or from a request to locate the user, until the map moves. */
  shouldCenterOnUser: boolean;
  selectedShopId: string | null;
  mode: MapMode;
}

export const useMapStore = create<MapState>()(() => ({
  cameraBounds: OVERVIEW_BOUNDS,
  visibleBounds: OVERVIEW_BOUNDS,
  shouldCenterOnUser: true,
  selectedShopId: null,
  mode: 'map',
}));

export function useMapCenter(): Coordinates {
  return useMapStore(useShallow((state) => getBoundsCenter(state.visibleBounds)));
}

export function getMapCenter(): Coordinates {
  return getBoundsCenter(useMapStore.getState().visibleBounds);
}

/** The distance from the centre of the visible area to its eastern edge. */
export function getVisibleRadiusMeters(): number {
  const center = getMapCenter();
  return computeDistanceMeters(center, { ...center, lng: useMapStore.getState().visibleBounds.east });
}

export function setVisibleBounds(visibleBounds: Bounds): void {
  useMapStore.setState({ visibleBounds });
}

/** The map moves as soon as the position is known, unless it is moved elsewhere first. */
export function requestCenterOnUser(): void {
  useMapStore.setState({ shouldCenterOnUser: true });
}

export function cancelCenterOnUser(): void {
  useMapStore.setState({ shouldCenterOnUser: false });
}

export function moveCamera(cameraBounds: Bounds): void {
  useMapStore.setState({ cameraBounds, shouldCenterOnUser: false });
}

export function selectShop(selectedShopId: string | null): void {
  useMapStore.setState({ selectedShopId });
}

/** Centres `position` vertically, at the same zoom, if the shop card would cover it. */
export function panAboveShopCard(position: Coordinates): void {
  const { visibleBounds } = useMapStore.getState();
  const heightDegrees = visibleBounds.north - visibleBounds.south;
  if (position.lat >= visibleBounds.south + heightDegrees * CARD_HEIGHT_FRACTION) return;
  moveCamera({ ...visibleBounds, south: position.lat - heightDegrees / 2, north: position.lat + heightDegrees / 2 });
}

export function setMapMode(mode: MapMode): void {
  useMapStore.setState({ mode });
}

/** Sets `visibleBounds` at once, so that the destination's tiles load while the camera moves. */
export function showAreaOnMap(center: Coordinates, radiusMeters: number): void {
  const bounds = createBoundsAround(center, radiusMeters);
  moveCamera(bounds);
  useMapStore.setState({ visibleBounds: bounds, selectedShopId: null, mode: 'map' });
}

export function showShopOnMap(shop: Pick<ShopSummary, 'id' | 'lat' | 'lng'>): void {
  showAreaOnMap(shop, SHOP_RADIUS_METERS);
  selectShop(shop.id);
}

/** Copies the bounds, because the camera moves only for a new identity. */
export function showGermanyOnMap(): void {
  moveCamera({ ...OVERVIEW_BOUNDS });
}
