import type { PhotoReference, Shop } from '@drehpunkt/domain';
import { getVisitCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';

/** The publicly visible photos of one visit, before and after a change. */
interface PhotoChange {
  visitId: string;
  previousPhotos: PhotoReference[];
  photos: PhotoReference[];
}

/** The first photo of a shop becomes its cover and stays until it is removed or hidden. */
export async function selectCoverPhotoId(
  { db, transaction }: TransactionScope,
  shop: Shop,
  { visitId, previousPhotos, photos }: PhotoChange,
): Promise<string | null> {
  const isCover = (photo: PhotoReference): boolean => photo.id === shop.coverPhotoId;
  const isCoverRemoved = previousPhotos.some(isCover) && !photos.some(isCover);
  const [firstPhoto] = photos;
  if (!isCoverRemoved) return shop.coverPhotoId ?? firstPhoto?.id ?? null;
  if (firstPhoto) return firstPhoto.id;

  // One of the two results may be the changed visit, which is not written yet.
  const query = getVisitCollection(db)
    .where('shopId', '==', shop.id)
    .where('hidden', '==', false)
    .where('photos', '!=', [])
    .limit(2);
  const otherVisit = (await transaction.get(query)).docs.find(({ id }) => id !== visitId)?.data();
  return otherVisit?.photos[0]?.id ?? null;
}
