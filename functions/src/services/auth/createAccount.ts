import { AppError, createEmptyProfile, createUser, type CreateAccountRequest, type User } from '@drehpunkt/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getProfileCollection, getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getHandleReference, queryEmailAccount } from './authCollections';

/** Idempotent: a retry after a lost response returns the existing user. */
export function createAccount(
  { db, now }: ServiceContext,
  userId: string,
  request: CreateAccountRequest,
): Promise<User> {
  const userReference = getUserCollection(db).doc(userId);
  const handleReference = getHandleReference(db, request.handle);

  return db.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(userReference)).data();
    if (existingUser) return existingUser;

    // A deleted account's ID token stays valid for up to an hour, but its address is already unlinked.
    const [emailAccount] = (await transaction.get(queryEmailAccount(db, userId))).docs;
    if (!emailAccount) throw new AppError('unauthenticated', `No address is linked to userId ${userId}`);

    if ((await transaction.get(handleReference)).exists) {
      throw new AppError('handle-taken', `handle ${request.handle} is reserved by another user`);
    }

    const user = createUser({ ...request, id: userId, createdAtMs: now.getTime() });
    transaction.update(emailAccount.ref, { expiresAt: FieldValue.delete() });
    transaction.create(userReference, user);
    transaction.create(handleReference, { handle: user.handle, userId });
    transaction.create(getProfileCollection(db).doc(userId), createEmptyProfile(user));
    return user;
  });
}
