import { AppError, DAY_MS, getBerlinDate, type ErrorCode } from '@drehpunkt/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../integrations/firestore';
import type { ServiceContext } from './context';

const RETENTION_MS = 2 * DAY_MS;

export interface RateLimit {
  /** Thrown when the limit is reached; also identifies the counter. */
  errorCode: ErrorCode;
  maxCount: number;
  /** A clock hour or a Europe/Berlin calendar day. */
  period: 'hour' | 'day';
}

interface RateLimitCounter {
  /** A user id, a shop id, or the hash of an address. */
  subjectId: string;
  periodKey: string;
  count: number;
  /** TTL field. */
  expiresAt: Timestamp;
}

interface Quota {
  /** Writes the incremented counter, so it must follow the transaction's last read. */
  incrementCounter(): void;
}

export function getRateLimitCollection(db: Firestore): Collection<RateLimitCounter> {
  return getCollection(db, 'rateLimits');
}

/** Reads the counter of `subjectId` and throws `limit.errorCode` if it is exhausted. */
export async function requireQuota(
  { db, now }: ServiceContext,
  transaction: Transaction,
  limit: RateLimit,
  subjectId: string,
): Promise<Quota> {
  const reference = getRateLimitCollection(db).doc(`${limit.errorCode}_${subjectId}`);
  const periodKey = limit.period === 'day' ? getBerlinDate(now) : now.toISOString().slice(0, 13);
  const counter = (await transaction.get(reference)).data();
  const count = counter?.periodKey === periodKey ? counter.count : 0;
  if (count >= limit.maxCount) {
    throw new AppError(limit.errorCode, `Rate limit of ${limit.maxCount} per ${limit.period} reached`);
  }

  const expiresAt = Timestamp.fromMillis(now.getTime() + RETENTION_MS);
  return { incrementCounter: () => transaction.set(reference, { subjectId, periodKey, count: count + 1, expiresAt }) };
}
