import { runRequest } from '../api/request';
import type { AppServices } from '../services/appServices';
import { usePushStore } from './pushStore';
import { getCurrentUser } from './sessionStore';

/** Makes the server hold this device's token for the signed-in user and for nobody else. Calls must not overlap. */
export async function syncPushToken(services: AppServices): Promise<void> {
  const { push } = services;
  const userId = getCurrentUser()?.id;
  const { registration } = usePushStore.getState();

  if (registration && registration.userId !== userId) {
    // Either step stops delivery. Revoking works offline on iOS; the removal is repeated until it succeeds.
    await Promise.all([push.revokeToken().catch(() => {}), unregisterToken(services, registration.token)]);
  }
  if (userId && (await push.getPermission()) === 'granted') await registerToken(services, userId);
}

async function registerToken(services: AppServices, userId: string): Promise<void> {
  const { token, platform } = await runRequest(() => services.push.getToken());
  const { registration, isConfirmed } = usePushStore.getState();
  if (registration?.token === token && isConfirmed) return;
  if (registration && registration.token !== token) await unregisterToken(services, registration.token);

  // Stored before the request, because the server may commit it although the response is lost.
  usePushStore.setState({ registration: { userId, token } });
  await services.backend.callFunction('registerDeviceToken', { token, platform });
  usePushStore.setState({ isConfirmed: true });
}

async function unregisterToken({ backend }: AppServices, token: string): Promise<void> {
  await backend.callFunction('unregisterDeviceToken', { token });
  usePushStore.setState({ registration: null, isConfirmed: false });
}
