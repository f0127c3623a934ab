import { appendFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { saveDeviceToken } from '@drehpunkt/functions/src/integrations/deviceTokens';
import type { PushSender } from '@drehpunkt/functions/src/integrations/pushSender';
import type { Firestore } from 'firebase-admin/firestore';
import { getDataDirectory } from '../stack/paths';

export function getPushLogPath(): string {
  return path.join(getDataDirectory(), 'push.jsonl');
}

/** Logs each message to the console and to the push log, whether or not the user has a registered device. */
export function createLoggingPushSender(db: Firestore): PushSender {
  return {
    register: (deviceToken) => saveDeviceToken(db, deviceToken),

    async send(userId, type, payload) {
      const line = JSON.stringify({ userId, type, ...payload });
      console.log(`Push message: ${line}`);
      await mkdir(getDataDirectory(), { recursive: true });
      await appendFile(getPushLogPath(), `${line}\n`);
    },
  };
}
