import {
  applyFactVotes,
  LIMITS,
  type FactVote,
  type Shop,
  type SubmitFactVoteRequest,
  type User,
} from '@drehpunkt/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, getCollectionGroup, type Collection } from '../../integrations/firestore';
import { getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { updateShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { readReportableShop } from './readReportableShop';

const DAILY_LIMIT: RateLimit = { errorCode: 'fact-vote-daily-limit', maxCount: LIMITS.factVotesPerDay, period: 'day' };

export function getFactVoteCollection(db: Firestore, shopId: string): Collection<FactVote> {
  return getCollection(db, `shops/${shopId}/factVotes`);
}

export function queryUserFactVotes(db: Firestore, userId: string): Query<FactVote> {
  return getCollectionGroup<FactVote>(db, 'factVotes').where('userId', '==', userId);
}

export function submitFactVote(context: ServiceContext, user: User, request: SubmitFactVoteRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const shop = await readReportableShop(scope, request.shopId, user.id);
    const quota = await requireQuota(scope, scope.transaction, DAILY_LIMIT, user.id);
    const votes = await readVotes(scope, shop.id);

    const earlierVote = votes.find(({ userId }) => userId === user.id);
    const answers = { ...earlierVote?.answers, ...request.answers };
    const vote = { userId: user.id, shopId: shop.id, answers, updatedAtMs: scope.now.getTime() };

    quota.incrementCounter();
    scope.transaction.set(getFactVoteCollection(scope.db, shop.id).doc(user.id), vote);
    writeFacts(scope, shop, [...votes.filter(({ userId }) => userId !== user.id), vote], votes);
  });
}

/** Removes all votes of a deleted account and recomputes the facts that they supported. Resumable. */
export async function deleteUserFactVotes(context: ServiceContext, userId: string): Promise<void> {
  const { docs } = await queryUserFactVotes(context.db, userId).get();
  for (const snapshot of docs) await runInTransaction(context, (scope) => deleteVote(scope, snapshot.data()));
}

async function deleteVote(scope: TransactionScope, { shopId, userId }: FactVote): Promise<void> {
  const shop = (await scope.transaction.get(getShopCollection(scope.db).doc(shopId))).data();
  const votes = await readVotes(scope, shopId);
  const otherVotes = votes.filter((vote) => vote.userId !== userId);

  scope.transaction.delete(getFactVoteCollection(scope.db, shopId).doc(userId));
  if (shop) writeFacts(scope, shop, otherVotes, votes);
}

async function readVotes({ db, transaction }: TransactionScope, shopId: string): Promise<FactVote[]> {
  return (await transaction.get(getFactVoteCollection(db, shopId))).docs.map((snapshot) => snapshot.data());
}

function writeFacts(
  { db, transaction }: TransactionScope,
  shop: Shop,
  votes: FactVote[],
  previousVotes: FactVote[],
): void {
  const answers = votes.map((vote) => vote.answers);
  const previousAnswers = previousVotes.map((vote) => vote.answers);
  const fields = applyFactVotes(shop, answers, previousAnswers);
  // Most votes decide nothing, and a shop update would rebuild the shop's tile.
  if (!isDeepStrictEqual({ ...shop, ...fields }, shop)) updateShop(db, transaction, shop.id, fields);
}
