import type { Bounds, Coordinates, ShopCell } from '@drehpunkt/domain';
import type { ComponentType, ReactNode } from 'react';
import type { Unsubscribe } from './backend';

/** Cells that are closer than this on screen merge into one marker. */
export const CLUSTER_RADIUS_DP = 56;
/** The strip along the bottom edge that holds the map provider's logo, which must stay uncovered. */
export const MAP_LOGO_HEIGHT_DP = 32;

/** The map fills its parent. */
export interface MapViewProps {
  label: string;
  /** The map fits this area at first, and moves to it whenever its identity changes. */
  cameraBounds: Bounds;
  /** Memoize `cells` and `children`: a new identity of either runs the clustering again. */
  cells: ShopCell[];
  /** Returns a keyed `MapMarker` for one of `cells`, or for several of them merged. */
  renderCell: (cell: ShopCell) => ReactNode;
  /** Markers that are never clustered. */
  children?: ReactNode;
  isInteractive: boolean;
  /** Reports the visible area once the map is ready and after each movement. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Called when the user, not `cameraBounds`, moves the map. */
  onGesture?: () => void;
  /** Not called for a press on a marker. */
  onPress?: () => void;
}

/** The content is drawn once, as a bitmap. Give the marker a new `key` when it changes. */
export interface MapMarkerProps extends Coordinates {
  label: string;
  widthDp: number;
  heightDp: number;
  /** The point of the content that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  /** Also reports the current state. On an unmetered connection the app downloads all shops for offline use. */
  watchUnmeteredConnection(listener: (isUnmetered: boolean) => void): Unsubscribe;
}
