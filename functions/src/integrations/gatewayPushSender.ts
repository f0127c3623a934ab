// Speaks the `POST /api/push` format of Gorush (github.com/appleboy/gorush).
import { createHash } from 'node:crypto';
import type { DeviceToken, NotificationType, PushPayload } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { array, object, string, type InferType } from 'yup';
import { deleteDeviceToken, queryDeviceTokens, saveDeviceToken } from './deviceTokens';
import type { PushSender } from './pushSender';

const GATEWAY_TIMEOUT_MS = 10_000;
const PLATFORM_IDS = { ios: 1, android: 2 };

/** Gorush forwards the reason of APNs or the error message of FCM as text, without a code. */
const INVALID_TOKEN_PATTERN =
  /^(BadDeviceToken|ExpiredToken|Unregistered)$|NotRegistered|Requested entity was not found|not a valid FCM registration token/;

const failureSchema = object({ token: string().defined(), error: string().defined() });
type Failure = InferType<typeof failureSchema>;

/** `logs` lists failed tokens, provided that Gorush runs with `core.sync: true` and `log.hide_token: false`. */
const responseSchema = object({ logs: array(failureSchema).nullable().defined() });

interface PushGatewaySettings {
  /** The full endpoint, such as `https://push.example/api/push`. */
  url: string;
  accessToken: string;
  iosBundleId: string;
}

export function createGatewayPushSender(
  db: Firestore,
  settings: PushGatewaySettings,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): PushSender {
  return {
    register: (deviceToken) => saveDeviceToken(db, deviceToken),

    async send(userId, type, payload) {
      const { docs } = await queryDeviceTokens(db, userId).get();
      if (docs.length === 0) return;

      const notifications = docs.map((snapshot) => createNotification(settings, snapshot.data(), type, payload));
      const failures = await postNotifications(settings, notifications, timeoutMs);
      await Promise.all(failures.filter(isInvalidToken).map(({ token }) => deleteDeviceToken(db, token)));

      // A retry goes to all devices of the user, so it is requested only if none was reached.
      const retryableFailure = failures.find((failure) => !isInvalidToken(failure));
      const failedTokenCount = new Set(failures.map(({ token }) => token)).size;
      if (retryableFailure && failedTokenCount === docs.length) {
        throw new Error(`The push gateway reached no device: ${retryableFailure.error}`);
      }
    },
  };
}

function isInvalidToken({ error }: Failure): boolean {
  return INVALID_TOKEN_PATTERN.test(error);
}

function createNotification(
  { iosBundleId }: PushGatewaySettings,
  { token, platform }: DeviceToken,
  type: NotificationType,
  payload: PushPayload,
): object {
  const message = { tokens: [token], platform: PLATFORM_IDS[platform], title: payload.title, message: payload.body };
  // A request that timed out may have been delivered. With an equal id, the retry replaces that notification.
  const collapseId = createHash('sha256').update(JSON.stringify(payload)).digest('base64url');
  // expo-notifications reads `content.data` from the `body` key: an object on iOS, a JSON string on Android.
  const body = { url: payload.url };

  if (platform === 'ios') {
    return { ...message, topic: iosBundleId, sound: 'default', collapse_id: collapseId, data: { body } };
  }
  // On Android, `topic` would publish the message to an FCM topic.
  return {
    ...message,
    android: { notification: { channel_id: type, tag: collapseId } },
    data: { body: JSON.stringify(body) },
  };
}

async function postNotifications(
  { url, accessToken }: PushGatewaySettings,
  notifications: object[],
  timeoutMs: number,
): Promise<Failure[]> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`The push gateway responded with status ${response.status}`);
  return (await responseSchema.validate(await response.json())).logs ?? [];
}
