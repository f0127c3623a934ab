import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { MailSender } from '../integrations/mailSender';
import type { MediaStore } from '../integrations/mediaStore';
import { createNotificationQueue, type NotificationQueue } from '../integrations/notificationQueue';
import type { PushSender } from '../integrations/pushSender';

/** What an entry point supplies. */
export interface Integrations {
  mailSender: MailSender;
  mediaStore: MediaStore;
  pushSender: PushSender;
  /** HMAC key for stored sign-in codes and IP addresses. */
  signInSecret: string;
}

/** The first parameter of every service. One context serves one invocation. */
export interface ServiceContext extends Integrations {
  db: Firestore;
  auth: Auth;
  notificationQueue: NotificationQueue;
  now: Date;
}

/** Called per invocation, because secrets are not readable while the functions are being defined. */
export type ContextFactory = () => ServiceContext;

export function createServiceContext(app: App, integrations: Integrations): ServiceContext {
  return {
    ...integrations,
    db: getFirestore(app),
    auth: getAuth(app),
    notificationQueue: createNotificationQueue(app),
    now: new Date(),
  };
}
