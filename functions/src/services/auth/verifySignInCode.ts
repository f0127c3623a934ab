import { randomUUID, timingSafeEqual } from 'node:crypto';
import {
  AppError,
  DAY_MS,
  LIMITS,
  type VerifySignInCodeRequest,
  type VerifySignInCodeResponse,
} from '@drehpunkt/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { getEmailAccountCollection, getSignInCodeCollection, hashEmail, type SignInCode } from './authCollections';
import { computeKeyedHash } from './keyedHash';

/** The time between a verified code and `createAccount`, after which the address is deleted. */
const SIGN_UP_LIFETIME_MS = DAY_MS;

const FAILURE_LIMIT: RateLimit = {
  errorCode: 'sign-in-daily-limit',
  maxCount: LIMITS.failedSignInsPerDay,
  period: 'day',
};

export async function verifySignInCode(
  context: ServiceContext,
  { email, code }: VerifySignInCodeRequest,
): Promise<VerifySignInCodeResponse> {
  const isCorrect = await redeemCode(context, email, code);
  if (!isCorrect) throw new AppError('code-incorrect', 'code does not match the stored hash');

  const userId = await findOrCreateUserId(context, email);
  const [customToken, userSnapshot] = await Promise.all([
    context.auth.createCustomToken(userId),
    getUserCollection(context.db).doc(userId).get(),
  ]);
  return { customToken, user: userSnapshot.data() ?? null };
}

/** Returns `false` for a wrong code instead of throwing, which would roll back the attempt counters. */
function redeemCode(context: ServiceContext, email: string, code: string): Promise<boolean> {
  const reference = getSignInCodeCollection(context.db).doc(hashEmail(email));

  return context.db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const failureQuota = await requireQuota(context, transaction, FAILURE_LIMIT, hashEmail(email));
    const stored = requireRedeemableCode(snapshot.data(), context.now);

    const codeHash = computeKeyedHash(context.signInSecret, email, code);
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      transaction.update(reference, { isUsed: true });
      return true;
    }
    failureQuota.incrementCounter();
    transaction.update(reference, { failedAttemptCount: stored.failedAttemptCount + 1 });
    return false;
  });
}

function requireRedeemableCode(stored: SignInCode | undefined, now: Date): SignInCode {
  if (!stored || stored.expiresAt.toMillis() <= now.getTime()) {
    throw new AppError('code-expired', 'No unexpired code is stored for email');
  }
  if (stored.isUsed) throw new AppError('code-already-used', 'The stored code was already redeemed');
  if (stored.failedAttemptCount >= LIMITS.attemptsPerSignInCode) {
    throw new AppError('code-attempt-limit', `failedAttemptCount reached ${LIMITS.attemptsPerSignInCode}`);
  }
  return stored;
}

function findOrCreateUserId({ db, now }: ServiceContext, email: string): Promise<string> {
  const reference = getEmailAccountCollection(db).doc(hashEmail(email));

  return db.runTransaction(async (transaction) => {
    const account = (await transaction.get(reference)).data();
    if (account && !account.expiresAt) return account.userId;

    const userId = account?.userId ?? randomUUID();
    transaction.set(reference, { email, userId, expiresAt: Timestamp.fromMillis(now.getTime() + SIGN_UP_LIFETIME_MS) });
    return userId;
  });
}
