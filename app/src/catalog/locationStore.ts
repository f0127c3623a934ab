import type { Coordinates } from '@drehpunkt/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsForeground } from '../api/deviceState';
import { useServices } from '../services/appServices';
import type { LocationService, PermissionState } from '../services/location';

interface LocationState {
  permission: PermissionState | 'checking';
  /** True when the permission is granted but the device's location services are off. */
  isUnavailable: boolean;
  position: Coordinates | null;
}

export const useLocationStore = create<LocationState>()(() => ({
  permission: 'checking',
  isUnavailable: false,
  position: null,
}));

export function useUserPosition(): Coordinates | null {
  return useLocationStore((state) => state.position);
}

function setPermission(permission: PermissionState): void {
  useLocationStore.setState(permission === 'granted' ? { permission } : { permission, position: null });
}

export async function requestLocationPermission(location: LocationService): Promise<void> {
  setPermission(await location.requestPermission());
}

/** Tracks the position in the foreground, and checks the permission again on each return from the system settings. */
export function useLocationTracking(): void {
  const { location, reportError } = useServices();
  const isForeground = useIsForeground();
  const isGranted = useLocationStore((state) => state.permission === 'granted');

  useEffect(() => {
    if (isForeground) location.getPermission().then(setPermission, reportError);
  }, [location, reportError, isForeground]);

  useEffect(() => {
    if (!isForeground || !isGranted) return undefined;
    const subscription = location
      .watchPosition((position) => useLocationStore.setState({ position, isUnavailable: false }))
      .catch(() => useLocationStore.setState({ isUnavailable: true }));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [location, isForeground, isGranted]);
}
