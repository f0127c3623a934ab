import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../../integrations/firestore';

/** The document `priceIndexBuilds/latest`. The index is current while both ids are equal and `month` lasts. */
interface PriceIndexBuild {
  /** Random; replaced by every request for a rebuild. */
  requestId?: string;
  /** The `requestId` at the start of the last completed rebuild; `null` if there was none. */
  completedRequestId?: string | null;
  /** `YYYY-MM` of the last completed rebuild. */
  month?: string;
}

export function getPriceIndexBuildReference(db: Firestore): DocumentReference<PriceIndexBuild> {
  return getCollection<PriceIndexBuild>(db, 'priceIndexBuilds').doc('latest');
}

export async function requestPriceIndexRebuild(db: Firestore): Promise<void> {
  await getPriceIndexBuildReference(db).set({ requestId: randomUUID() }, { merge: true });
}
