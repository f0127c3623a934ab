import { SECOND_MS } from '@drehpunkt/domain';
import { useEffect, useState } from 'react';
import { useLocationStore } from '../../catalog/locationStore';
import { showAreaOnMap, useMapStore } from '../../catalog/mapStore';

const NEIGHBORHOOD_RADIUS_METERS = 600;
const FIRST_POSITION_TIMEOUT_MS = 5 * SECOND_MS;

/** Moves the map to the user on request. Returns `true` for the first seconds of waiting for a position at launch. */
export function useCenterOnUser(): boolean {
  const shouldCenter = useMapStore((state) => state.shouldCenterOnUser && state.mode === 'map');
  // Once the map has moved, this selects a constant, so that location updates do not render the screen.
  const destination = useLocationStore((state) => (shouldCenter ? state.position : null));
  const isPositionExpected = useLocationStore(
    ({ permission, isUnavailable }) => permission === 'checking' || (permission === 'granted' && !isUnavailable),
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (destination) showAreaOnMap(destination, NEIGHBORHOOD_RADIUS_METERS);
  }, [destination]);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return shouldCenter && isPositionExpected && !hasTimedOut;
}
