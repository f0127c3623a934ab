import { handleSchema, normalizeHandle, ROLES } from '@drehpunkt/domain';
import { getHandleReference } from '@drehpunkt/functions/src/services/auth/authCollections';
import { getUserCollection } from '@drehpunkt/functions/src/services/collections';
import type { Firestore } from 'firebase-admin/firestore';

/** Takes both values as typed, and returns the normalized handle. */
export async function setRole(db: Firestore, handleText: string, roleText: string): Promise<string> {
  const role = ROLES.find((candidate) => candidate === roleText.toLowerCase());
  if (!role) throw new Error(`ROLE must be ${ROLES.join(' or ')}, received "${roleText}".`);
  const handle = normalizeHandle(handleText);
  if (!handleSchema.isValidSync(handle)) throw new Error(`HANDLE is not a valid handle, received "${handleText}".`);

  const reservation = (await getHandleReference(db, handle).get()).data();
  if (!reservation) throw new Error(`No user has the handle @${handle}.`);
  await getUserCollection(db).doc(reservation.userId).update({ role });
  return handle;
}
