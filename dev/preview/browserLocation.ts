import { showToast } from '@drehpunkt/app/src/components/overlays/toastStore';
import type { LocationService, PermissionState } from '@drehpunkt/app/src/services/location';

const PERMISSION_STATES = { granted: 'granted', prompt: 'undetermined', denied: 'blocked' } as const;

export const browserLocation: LocationService = {
  getPermission: async () => PERMISSION_STATES[(await navigator.permissions.query({ name: 'geolocation' })).state],

  requestPermission: () =>
    new Promise<PermissionState>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        () => resolve('blocked'),
        { maximumAge: Infinity },
      );
    }),

  openServiceSettings: async () => showToast('Location settings'),

  async watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
