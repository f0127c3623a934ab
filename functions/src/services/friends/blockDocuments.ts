import type { BlockedUser } from '@drehpunkt/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import type { TransactionScope } from '../transactionScope';

/** The document `userBlocks/{blockerId}_{blockedId}`. Server-only, because `blockedId` can identify a reviewer. */
export interface UserBlock extends Pick<BlockedUser, 'blockId' | 'source' | 'createdAtMs'> {
  blockerId: string;
  blockedId: string;
}

export function getBlockCollection(db: Firestore): Collection<UserBlock> {
  return getCollection(db, 'userBlocks');
}

export function getBlockReference(db: Firestore, blockerId: string, blockedId: string): DocumentReference<UserBlock> {
  return getBlockCollection(db).doc(`${blockerId}_${blockedId}`);
}

export function queryBlocks(db: Firestore, blockerId: string): Query<UserBlock> {
  return getBlockCollection(db).where('blockerId', '==', blockerId);
}

export async function readBlock(
  { db, transaction }: TransactionScope,
  blockerId: string,
  blockedId: string,
): Promise<UserBlock | undefined> {
  return (await transaction.get(getBlockReference(db, blockerId, blockedId))).data();
}
