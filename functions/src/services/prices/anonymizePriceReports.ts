import type { PriceReport } from '@drehpunkt/domain';
import { getCollectionGroup } from '../../integrations/firestore';
import type { ServiceContext } from '../context';

const PAGE_SIZE = 500;

/** Removes the author from all price reports of a deleted account. Prices do not change. Resumable. */
export async function anonymizePriceReports({ db }: ServiceContext, userId: string): Promise<void> {
  const query = getCollectionGroup<PriceReport>(db, 'priceReports').where('reportedBy', '==', userId).limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = db.batch();
    for (const snapshot of page.docs) batch.update(snapshot.ref, { reportedBy: null });
    await batch.commit();
  }
}
