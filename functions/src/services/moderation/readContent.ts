import type { ModeratedContent, NewsPost, PhotoReference, ReportTarget } from '@drehpunkt/domain';
import { readUser } from '../auth/userDocuments';
import { getNewsCollection, getOfferCollection, getOwnerReplyCollection, getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getSubmissionCollection } from '../contributions/contributionDocuments';
import { readDocument } from '../documentReads';
import { getPhotoCollection, getPhotoPath } from '../media/photoDocuments';
import { runReadOnly, type TransactionScope } from '../transactionScope';
import { readVisit } from '../visits/visitDocuments';

interface ContentFields extends Partial<Omit<ModeratedContent, 'author' | 'photos'>> {
  authorId: string | undefined;
  photos?: PhotoReference[];
}

const EMPTY_CONTENT = { shopId: null, isHidden: false, title: '', text: '', stars: null };

export function getModeratedContent(context: ServiceContext, target: ReportTarget): Promise<ModeratedContent | null> {
  return runReadOnly(context, (scope) => readContent(scope, target));
}

/** Returns `null` if the target is deleted, and for a price, which has no single author. */
export async function readContent(scope: TransactionScope, target: ReportTarget): Promise<ModeratedContent | null> {
  const contentFields = await readContentFields(scope, target);
  if (!contentFields) return null;

  const { authorId, photos = [], ...fields } = contentFields;
  const author = await readUser(scope, authorId);
  const signedPhotos = await Promise.all(
    photos.map(async ({ id, width, height }) => {
      return { id, width, height, url: await scope.mediaStore.getUrl(getPhotoPath(id, 'full')) };
    }),
  );
  return {
    ...EMPTY_CONTENT,
    ...fields,
    author: author ? { id: author.id, handle: author.handle, isSuspended: author.isSuspended } : null,
    photos: signedPhotos,
  };
}

async function readContentFields(scope: TransactionScope, target: ReportTarget): Promise<ContentFields | undefined> {
  const { db } = scope;
  switch (target.kind) {
    case 'review': {
      const visit = await readVisit(scope, target.visitId);
      if (!visit) return undefined;
      const { userId, shopId, hidden, comment, stars, photos } = visit;
      return { authorId: userId, shopId, isHidden: hidden, text: comment, stars, photos };
    }
    case 'reply': {
      const reply = await readDocument(scope, getOwnerReplyCollection(db), target.visitId);
      return reply && { authorId: reply.ownerId, shopId: reply.shopId, isHidden: reply.hidden, text: reply.text };
    }
    case 'offer': {
      const offer = await readDocument(scope, getOfferCollection(db, target.shopId), target.offerId);
      return offer && { ...selectPostFields(offer), title: offer.title };
    }
    case 'newsPost': {
      const post = await readDocument(scope, getNewsCollection(db, target.shopId), target.newsPostId);
      return post && selectPostFields(post);
    }
    case 'user': {
      const user = await readUser(scope, target.userId);
      const avatar = await readDocument(scope, getPhotoCollection(db), user?.avatarPhotoId);
      return user && { authorId: user.id, title: user.displayName, photos: avatar && [avatar] };
    }
    case 'photo':
      return readPhotoFields(scope, target.photoId);
    case 'shop':
      return readShopFields(scope, target.shopId);
    case 'price':
      return undefined;
  }
}

function selectPostFields({ authorId, shopId, status, body }: NewsPost): ContentFields {
  return { authorId, shopId, isHidden: status === 'hidden', text: body };
}

/** Of the photos with a parent, only one that was hidden on its own has an expiry. */
async function readPhotoFields(scope: TransactionScope, photoId: string): Promise<ContentFields | undefined> {
  const photo = await readDocument(scope, getPhotoCollection(scope.db), photoId);
  if (!photo?.parentId || (photo.expiresAtMs ?? Infinity) <= scope.now.getTime()) return undefined;

  const fields = { authorId: photo.userId, isHidden: photo.expiresAtMs !== null, photos: [photo] };
  if (photo.purpose !== 'visit') return fields;
  const visit = await readVisit(scope, photo.parentId);
  return visit && { ...fields, shopId: visit.shopId };
}

/** A shop's author is its owner, or else the user who added it. A pending shop is decided in the queue only. */
async function readShopFields(scope: TransactionScope, shopId: string): Promise<ContentFields | undefined> {
  const shop = await readDocument(scope, getShopCollection(scope.db), shopId);
  if (!shop || shop.status === 'pending') return undefined;

  const authorId = shop.ownerId ?? (await readDocument(scope, getSubmissionCollection(scope.db), shopId))?.userId;
  return { authorId, shopId, isHidden: shop.status === 'hidden' };
}
