import type { MenuItem, ReportTarget, Shop } from '@drehpunkt/domain';
import {
  getMenuItemCollection,
  getNewsCollection,
  getOfferCollection,
  getOwnerReplyCollection,
  getShopCollection,
  getUserCollection,
  getVisitCollection,
} from '../collections';
import { requireDocument } from '../documentReads';
import { getPhotoCollection, type StoredPhoto } from '../media/photoDocuments';
import { readActiveShop } from '../shops/shopDocuments';
import type { TransactionScope } from '../transactionScope';

/** Throws unless `target` exists and is visible. Returns its shop, or `null` for a user or an avatar. */
export async function readTargetShop(scope: TransactionScope, target: ReportTarget): Promise<Shop | null> {
  const { db, transaction } = scope;
  const shopId = await readTargetShopId(scope, target);
  if (shopId === null) return null;
  if ('shopId' in target) return readActiveShop(db, transaction, shopId);
  // Friends still see a visit to a hidden shop, so it can be reported.
  return requireDocument(scope, getShopCollection(db), shopId);
}

export function readActiveMenuItem(scope: TransactionScope, shopId: string, menuItemId: string): Promise<MenuItem> {
  return requireDocument(scope, getMenuItemCollection(scope.db, shopId), menuItemId, isActive);
}

async function readTargetShopId(scope: TransactionScope, target: ReportTarget): Promise<string | null> {
  const { db } = scope;
  switch (target.kind) {
    case 'shop':
      return target.shopId;
    case 'price':
      return (await readActiveMenuItem(scope, target.shopId, target.menuItemId)).shopId;
    case 'offer':
      return (await requireDocument(scope, getOfferCollection(db, target.shopId), target.offerId, isActive)).shopId;
    case 'newsPost':
      return (await requireDocument(scope, getNewsCollection(db, target.shopId), target.newsPostId, isActive)).shopId;
    case 'review':
      return (await requireDocument(scope, getVisitCollection(db), target.visitId, isNotHidden)).shopId;
    case 'reply':
      return (await requireDocument(scope, getOwnerReplyCollection(db), target.visitId, isNotHidden)).shopId;
    case 'photo': {
      const photo = await requireDocument(scope, getPhotoCollection(db), target.photoId, isPublicPhoto);
      if (photo.purpose !== 'visit' || photo.parentId === null) return null;
      return readTargetShopId(scope, { kind: 'review', visitId: photo.parentId });
    }
    case 'user':
      await requireDocument(scope, getUserCollection(db), target.userId);
      return null;
  }
}

function isActive({ status }: { status: string }): boolean {
  return status === 'active';
}

function isNotHidden({ hidden }: { hidden: boolean }): boolean {
  return !hidden;
}

function isPublicPhoto({ status, purpose }: StoredPhoto): boolean {
  return status === 'attached' && purpose !== 'claimProof';
}
