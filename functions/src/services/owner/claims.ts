import { randomUUID } from 'node:crypto';
import {
  AppError,
  createShopReference,
  LIMITS,
  type Claim,
  type ClaimShopRequest,
  type Shop,
  type User,
} from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import type { ServiceContext } from '../context';
import { createPendingFields } from '../contributions/contributionDocuments';
import { preparePhotoAttachment } from '../media/photoAttachment';
import { requireQuota, type RateLimit } from '../rateLimits';
import { readActiveShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';

const CLAIM_LIMIT: RateLimit = { errorCode: 'claim-daily-limit', maxCount: LIMITS.claimsPerDay, period: 'day' };

export function getClaimCollection(db: Firestore): Collection<Claim> {
  return getCollection(db, 'claims');
}

export function claimShop(context: ServiceContext, user: User, request: ClaimShopRequest): Promise<void> {
  const id = randomUUID();

  return runInTransaction(context, async (scope) => {
    const { db, transaction, now } = scope;
    const shop = await readClaimableShop(scope, request.shopId);
    const quota = await requireQuota(scope, transaction, CLAIM_LIMIT, user.id);
    const proof = await preparePhotoAttachment(scope, transaction, {
      userId: user.id,
      purpose: 'claimProof',
      parentId: id,
      photoIds: [request.proofPhotoId],
      previousPhotoIds: [],
    });

    quota.incrementCounter();
    proof.writeChanges();
    transaction.create(getClaimCollection(db).doc(id), {
      ...request,
      ...createPendingFields(id, user, now),
      ...createShopReference(shop),
      street: shop.street,
    });
  });
}

/** Transactions are serializable, queries included, so only one of two concurrent claims finds none pending. */
async function readClaimableShop({ db, transaction }: TransactionScope, shopId: string): Promise<Shop> {
  const shop = await readActiveShop(db, transaction, shopId);
  if (shop.ownerId !== null) throw new AppError('shop-already-claimed', `shopId ${shopId} has an owner`);

  const query = getClaimCollection(db).where('shopId', '==', shopId).where('status', '==', 'pending').limit(1);
  const pendingClaims = await transaction.get(query);
  if (!pendingClaims.empty) throw new AppError('claim-already-pending', `shopId ${shopId} has a pending claim`);
  return shop;
}
