import { DAY_MS, isNotificationEnabled, type NotificationEvent } from '@drehpunkt/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getCollection, type Collection } from '../../integrations/firestore';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { resolveNotification, type Audience, type Notification } from './resolveNotification';
import { queryShopWatchItems } from './watchItems';

/** Also the number of concurrent requests to the push gateway. */
const RECIPIENT_PAGE_SIZE = 100;

/** The document `notificationDeliveries/{taskId}`, from which a retry of the task resumes. */
interface DeliveryProgress {
  /** The greatest user id that an attempt has covered. */
  cursor: string;
  failedUserIds: string[];
  /** TTL field. */
  expiresAt: Timestamp;
}

export function getDeliveryCollection(db: Firestore): Collection<DeliveryProgress> {
  return getCollection(db, 'notificationDeliveries');
}

/**
 * Rejects if any recipient failed, so that the task queue retries for those recipients.
 * Progress is saved after each page, so the retry of a crashed attempt repeats at most one page and loses none.
 * A repeated message has the collapse id of the first, which it replaces on the device.
 */
export async function deliverNotification(
  context: ServiceContext,
  taskId: string,
  event: NotificationEvent,
): Promise<void> {
  const { db, now } = context;
  const notification = await resolveNotification(context, event);
  if (!notification) return;

  const progressReference = getDeliveryCollection(db).doc(taskId);
  const progress = (await progressReference.get()).data();
  const expiresAt = Timestamp.fromMillis(now.getTime() + DAY_MS);
  const retryUserIds = progress?.failedUserIds ?? [];
  const failedUserIds: string[] = [];
  let cursor = progress?.cursor ?? '';
  let pageUserIds: string[];

  do {
    if (retryUserIds.length > 0) {
      pageUserIds = retryUserIds.splice(0, RECIPIENT_PAGE_SIZE);
    } else {
      pageUserIds = await readAudiencePage(db, notification.audience, cursor);
      cursor = pageUserIds.at(-1) ?? cursor;
    }

    const recipientIds = pageUserIds.filter((userId) => userId !== event.actorId);
    failedUserIds.push(...(await sendToUsers(context, notification, recipientIds)));
    await progressReference.set({ cursor, failedUserIds: [...retryUserIds, ...failedUserIds], expiresAt });
  } while (pageUserIds.length > 0);

  if (failedUserIds.length > 0) {
    throw new Error(`Delivery of a ${event.kind} event failed for ${failedUserIds.length} recipients`);
  }
}

/** Returns the user ids after `cursor` in ascending order. */
async function readAudiencePage(db: Firestore, audience: Audience, cursor: string): Promise<string[]> {
  if ('userIds' in audience) {
    const remainingIds = audience.userIds.filter((userId) => userId > cursor);
    return remainingIds.sort().slice(0, RECIPIENT_PAGE_SIZE);
  }
  const query = queryShopWatchItems(db, audience.watchedShopId).startAfter(cursor).limit(RECIPIENT_PAGE_SIZE);
  return (await query.get()).docs.map((snapshot) => snapshot.data().userId);
}

/** Returns the ids of the users for whom sending failed. */
async function sendToUsers(context: ServiceContext, notification: Notification, userIds: string[]): Promise<string[]> {
  const results = await Promise.allSettled(userIds.map((userId) => sendToUser(context, notification, userId)));
  const firstFailure = results.find((result) => result.status === 'rejected');
  if (firstFailure) logger.warn('Failed to send a notification', firstFailure.reason);
  return userIds.filter((_userId, index) => results[index]?.status === 'rejected');
}

async function sendToUser(
  { db, pushSender }: ServiceContext,
  { type, title, url, formatBody }: Notification,
  userId: string,
): Promise<void> {
  const user = (await getUserCollection(db).doc(userId).get()).data();
  if (!user || !isNotificationEnabled(user, type)) return;
  await pushSender.send(userId, type, { title, body: formatBody(user.language), url });
}
