import { AppError, type User } from '@drehpunkt/domain';
import type { CallableRequest } from 'firebase-functions/https';
import { getUserCollection } from '../services/collections';
import type { ServiceContext } from '../services/context';

/** Identifies the caller of a callable, or throws if they may not call it. */
export type Authorizer<Caller> = (
  request: CallableRequest<unknown>,
  context: ServiceContext,
) => Caller | Promise<Caller>;

/** Admits guests, for whom it returns `null`. */
export function getOptionalUserId(request: CallableRequest<unknown>): string | null {
  return request.auth?.uid ?? null;
}

/** Admits guests. Google's front end appends the peer address; earlier entries are client-supplied. */
export function getIpAddress(request: CallableRequest<unknown>): string {
  const forwardedFor = String(request.rawRequest.headers['x-forwarded-for'] ?? '');
  return forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
}

/** Admits a valid ID token, with or without a `users` document. */
export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw new AppError('unauthenticated', 'The request has no ID token');
  return request.auth.uid;
}

/** Admits suspended users too. An ID token outlives its account, so the `users` document must exist. */
export async function requireUser(request: CallableRequest<unknown>, { db }: ServiceContext): Promise<User> {
  const userId = requireUserId(request);
  const user = (await getUserCollection(db).doc(userId).get()).data();
  if (!user) throw new AppError('unauthenticated', `No user has userId ${userId}`);
  return user;
}

/** For every write that others can see. */
export async function requireActiveUser(request: CallableRequest<unknown>, context: ServiceContext): Promise<User> {
  const user = await requireUser(request, context);
  if (user.isSuspended) throw new AppError('account-suspended', `userId ${user.id} is suspended`);
  return user;
}

export async function requireModerator(request: CallableRequest<unknown>, context: ServiceContext): Promise<User> {
  const user = await requireActiveUser(request, context);
  if (user.role !== 'moderator')
    throw new AppError('permission-denied', `role must be moderator, received ${user.role}`);
  return user;
}
