import Constants from 'expo-constants';
import { createFirebaseBackend } from './src/api/firebaseBackend';
import { nativeAuthPersistence } from './src/native/authPersistence';
import { reportError, startCrashReporting } from './src/native/crashReporting';
import { createNativeServices } from './src/native/nativeServices';
import { createFirebaseClients } from './src/services/firebaseClients';
import { registerApp } from './src/shell/registerApp';

// app.config.ts validates these settings at build time.
const { firebase, sentryDsn } = Constants.expoConfig?.extra ?? {};

startCrashReporting(sentryDsn);

registerApp({
  ...createNativeServices(),
  backend: createFirebaseBackend(createFirebaseClients(firebase, nativeAuthPersistence)),
  reportError,
});
