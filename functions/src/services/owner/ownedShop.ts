import { AppError, type Shop, type User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { readActiveShop } from '../shops/shopDocuments';
import { runInTransaction, runReadOnly, type TransactionScope } from '../transactionScope';

function requireOwner(shop: Shop, user: User): Shop {
  if (shop.ownerId === user.id) return shop;
  throw new AppError('permission-denied', `userId ${user.id} does not own shopId ${shop.id}`);
}

/** Checks ownership inside the transaction, so that no write commits after a concurrent revocation. */
export function runAsOwner(
  context: ServiceContext,
  user: User,
  shopId: string,
  runAttempt: (scope: TransactionScope, shop: Shop) => Promise<void> | void,
): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const shop = await readActiveShop(scope.db, scope.transaction, shopId);
    await runAttempt(scope, requireOwner(shop, user));
  });
}

/** For services that only read. It takes no lock on the shop. */
export async function requireOwnership(context: ServiceContext, user: User, shopId: string): Promise<void> {
  const shop = await runReadOnly(context, ({ db, transaction }) => readActiveShop(db, transaction, shopId));
  requireOwner(shop, user);
}
