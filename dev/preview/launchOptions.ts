import type { AppServices } from '@drehpunkt/app/src/services/appServices';
import type { Backend, Observer } from '@drehpunkt/app/src/services/backend';
import type { ImagePicker } from '@drehpunkt/app/src/services/photos';
import { useSessionStore } from '@drehpunkt/app/src/session/sessionStore';
import type { Language, User } from '@drehpunkt/domain';
import type { InitialState } from '@react-navigation/native';

interface LaunchOptions {
  userId?: string;
  language?: Language;
  navigationState?: InitialState;
  /** In a browser, expo-image-picker always grants the camera permission. */
  isCameraBlocked?: boolean;
}

const STORAGE_KEY = 'preview.launchOptions';

/** Applies the options that a browser test stored for one launch, and returns the props of `App`. */
export async function applyLaunchOptions(
  services: AppServices,
): Promise<{ services: AppServices; initialState?: InitialState }> {
  const options: LaunchOptions = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const { userId, language, navigationState, isCameraBlocked } = options;
  localStorage.removeItem(STORAGE_KEY);

  if (userId) await signInWithoutCode(services.backend, userId);
  const backend = userId && language ? overrideUserLanguage(services.backend, userId, language) : services.backend;
  const imagePicker = isCameraBlocked ? blockCamera(services.imagePicker) : services.imagePicker;
  return { services: { ...services, backend, imagePicker }, initialState: navigationState };
}

/** The Auth emulator accepts unsigned JSON as a custom token. */
async function signInWithoutCode(backend: Backend, userId: string): Promise<void> {
  await backend.signIn(JSON.stringify({ uid: userId }));
  const user = await backend.getDocument<User>(`users/${userId}`);
  if (user) useSessionStore.setState({ session: { status: 'signedIn', user } });
}

/** Lets parallel screenshot runs show one demo account in different languages. */
function overrideUserLanguage(backend: Backend, userId: string, language: Language): Backend {
  return {
    ...backend,
    watchDocument: <Model>(path: string, observer: Observer<Model | null>) =>
      backend.watchDocument<Model>(path, {
        ...observer,
        onData: (data) => observer.onData(data && path === `users/${userId}` ? { ...data, language } : data),
      }),
  };
}

function blockCamera(imagePicker: ImagePicker): ImagePicker {
  return { ...imagePicker, requestCameraPermission: async () => 'blocked' };
}
