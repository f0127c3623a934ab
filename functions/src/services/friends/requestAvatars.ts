import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { queryFriendships } from './friendshipDocuments';

interface RequestAvatarUpdate {
  /** Must follow the transaction's last read. */
  writeAvatar(avatarPhotoId: string | null): void;
}

/** Reads the pending requests of `userId`, each of which holds a copy of their avatar's id. */
export async function prepareRequestAvatarUpdate(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<RequestAvatarUpdate> {
  const { docs } = await transaction.get(queryFriendships(db, userId).where('status', '==', 'pending'));
  return {
    writeAvatar(avatarPhotoId) {
      for (const snapshot of docs) {
        const role = snapshot.data().requesterId === userId ? 'requester' : 'addressee';
        transaction.update(snapshot.ref, `${role}.avatarPhotoId`, avatarPhotoId);
      }
    },
  };
}
