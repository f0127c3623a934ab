import { existsSync, readFileSync } from 'node:fs';
import { getPushLogPath } from '../../dev/functions/loggingPushSender';

/** Returns `{ userId, type, title, body, url }` entries, oldest first. Delivery is asynchronous: use `expect.poll`. */
export function readPushMessages(userId: string) {
  if (!existsSync(getPushLogPath())) return [];
  const completeLines = readFileSync(getPushLogPath(), 'utf8').split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line)).filter((message) => message.userId === userId);
}
