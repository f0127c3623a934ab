import type { PushSender } from '@drehpunkt/functions/src/integrations/pushSender';
import type { Firestore } from 'firebase-admin/firestore';

export function createLoggingPushSender(_db: Firestore): PushSender {
  return {
    register: async (token) => console.log('Push token', token),
    send: async (userId, type, payload) => console.log('Push message', { userId, type, payload }),
  };
}
