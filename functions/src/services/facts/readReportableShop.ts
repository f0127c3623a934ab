import { AppError, type Shop } from '@drehpunkt/domain';
import { readActiveShop } from '../shops/shopDocuments';
import type { TransactionScope } from '../transactionScope';

/** Refuses the shop's owner, whose statements must not pass as the community's. */
export async function readReportableShop(
  { db, transaction }: TransactionScope,
  shopId: string,
  userId: string,
): Promise<Shop> {
  const shop = await readActiveShop(db, transaction, shopId);
  if (shop.ownerId === userId) throw new AppError('fact-own-shop', `userId ${userId} owns shopId ${shopId}`);
  return shop;
}
