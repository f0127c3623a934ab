import type { PriceReport } from '@drehpunkt/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollectionGroup } from '../../integrations/firestore';

export function queryUserPriceReports(db: Firestore, userId: string): Query<PriceReport> {
  return getCollectionGroup<PriceReport>(db, 'priceReports').where('reportedBy', '==', userId);
}
