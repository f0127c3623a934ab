import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationService } from '../services/location';
import { getPermissionState } from './permissions';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  // Android's accuracy dialog backgrounds the app, so declining it would restart the watch and open it again.
  mayShowUserSettingsDialog: false,
};

export const nativeLocation: LocationService = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Location.requestForegroundPermissionsAsync()),

  // iOS has no public link to its location services page.
  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async watchPosition(listener) {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');

    function reportLocation({ coords }: Location.LocationObject): void {
      listener({ lat: coords.latitude, lng: coords.longitude });
    }

    // The first fix can take seconds indoors.
    const lastLocation = await Location.getLastKnownPositionAsync({ maxAge: 300_000 });
    if (lastLocation) reportLocation(lastLocation);
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportLocation);
    return () => subscription.remove();
  },
};
