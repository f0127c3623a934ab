import { computeDistanceMeters, type Bounds, type Coordinates } from '../common';
import { getBoundsCenter, isWithinBounds } from '../viewport';
import { LOCAL_RADIUS_METERS } from './localPrices';

/** Returns `userPosition` while the map shows it or its surroundings, otherwise the centre of the map. */
export function selectListOrigin(visibleBounds: Bounds, userPosition: Coordinates | null): Coordinates {
  const center = getBoundsCenter(visibleBounds);
  if (!userPosition) return center;

  const isNearCenter = computeDistanceMeters(userPosition, center) <= LOCAL_RADIUS_METERS;
  return isNearCenter || isWithinBounds(userPosition, visibleBounds) ? userPosition : center;
}
