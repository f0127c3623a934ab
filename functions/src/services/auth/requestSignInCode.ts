import { randomInt } from 'node:crypto';
import { AppError, LIMITS, MINUTE_MS, SECOND_MS, type RequestSignInCodeRequest } from '@drehpunkt/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { getSignInCodeCollection, hashEmail } from './authCollections';
import { computeKeyedHash } from './keyedHash';
import { getNetworkAddress } from './networkAddress';
import { createSignInMail } from './signInMail';

const EMAIL_LIMIT: RateLimit = { errorCode: 'code-hourly-limit', maxCount: LIMITS.signInCodesPerHour, period: 'hour' };
const NETWORK_LIMIT: RateLimit = {
  errorCode: 'code-network-limit',
  maxCount: LIMITS.signInCodesPerIpPerHour,
  period: 'hour',
};

/** Never reads the account, so the response is the same whether or not one exists. */
export async function requestSignInCode(
  context: ServiceContext,
  ipAddress: string,
  { email, language }: RequestSignInCodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
  await storeCode(context, ipAddress, email, code);

  try {
    await context.mailSender.sendMail(createSignInMail(email, code, language));
  } catch (error) {
    logger.error('Sign-in mail delivery failed', String(error).replaceAll(email, '<recipient>'));
    // Without the stored code, a retry is not refused by the minimum interval.
    await getSignInCodeCollection(context.db).doc(hashEmail(email)).delete();
    throw new AppError('mail-delivery-failed', 'The SMTP server did not accept the message');
  }
}

async function storeCode(context: ServiceContext, ipAddress: string, email: string, code: string): Promise<void> {
  const { db, now, signInSecret } = context;
  const reference = getSignInCodeCollection(db).doc(hashEmail(email));
  const networkHash = computeKeyedHash(signInSecret, getNetworkAddress(ipAddress));

  await db.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    if (previous && now.getTime() - previous.createdAtMs < LIMITS.signInCodeIntervalSeconds * SECOND_MS) {
      throw new AppError('code-interval-limit', `The previous code is under ${LIMITS.signInCodeIntervalSeconds} s old`);
    }
    const emailQuota = await requireQuota(context, transaction, EMAIL_LIMIT, hashEmail(email));
    const networkQuota = await requireQuota(context, transaction, NETWORK_LIMIT, networkHash);

    emailQuota.incrementCounter();
    networkQuota.incrementCounter();
    transaction.set(reference, {
      codeHash: computeKeyedHash(signInSecret, email, code),
      createdAtMs: now.getTime(),
      failedAttemptCount: 0,
      isUsed: false,
      expiresAt: Timestamp.fromMillis(now.getTime() + LIMITS.signInCodeLifetimeMinutes * MINUTE_MS),
    });
  });
}
