import { createFirebaseBackend } from '@drehpunkt/app/src/api/firebaseBackend';
import { nativeAuthPersistence } from '@drehpunkt/app/src/native/authPersistence';
import { createNativeServices } from '@drehpunkt/app/src/native/nativeServices';
import { registerApp } from '@drehpunkt/app/src/shell/registerApp';
import Constants from 'expo-constants';
import { LOOPBACK_HOST } from '../addresses';
import { connectEmulators } from '../connectEmulators';

// The emulators run on the computer that serves the bundle.
const [metroHost = LOOPBACK_HOST] = Constants.expoConfig?.hostUri?.split(':') ?? [];

registerApp({
  ...createNativeServices(),
  backend: createFirebaseBackend(connectEmulators(metroHost, nativeAuthPersistence)),
  reportError: console.error,
});
