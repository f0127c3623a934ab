import { AppError, type LogVisitResponse, type Shop, type Visit } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import { getShopCollection, getVisitCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';

/** The document `visitReceipts/{visitId}`. It outlives the visit, so that a late retry cannot recreate it. */
interface VisitReceipt {
  userId: string;
  response: LogVisitResponse;
}

export function getVisitReceiptCollection(db: Firestore): Collection<VisitReceipt> {
  return getCollection(db, 'visitReceipts');
}

export async function readVisit({ db, transaction }: TransactionScope, visitId: string): Promise<Visit | undefined> {
  return (await transaction.get(getVisitCollection(db).doc(visitId))).data();
}

export async function requireVisit(scope: TransactionScope, visitId: string): Promise<Visit> {
  const visit = await readVisit(scope, visitId);
  if (!visit) throw new AppError('not-found', `No visit has visitId ${visitId}`);
  return visit;
}

export function requireAuthor(document: Visit | VisitReceipt, userId: string): void {
  if (document.userId !== userId) throw new AppError('permission-denied', `userId ${userId} is not the visit's author`);
}

/** The shop may have any status, because a visit stays editable after its shop is hidden. */
export async function readVisitedShop({ db, transaction }: TransactionScope, { shopId }: Visit): Promise<Shop> {
  const shop = (await transaction.get(getShopCollection(db).doc(shopId))).data();
  if (!shop) throw new AppError('shop-not-found', `No shop has shopId ${shopId}`);
  return shop;
}
