import {
  createFactFields,
  createShop,
  createShopReference,
  LIMITS,
  type Municipality,
  type Shop,
  type SubmitShopRequest,
} from '@drehpunkt/domain';
import { getOpeningHoursCollection, getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { markShopChanged } from '../shops/shopChanges';
import { runInTransaction } from '../transactionScope';
import { createPendingFields, getSubmissionCollection, isRepeatedRequest, type Author } from './contributionDocuments';
import { requireMunicipality } from './requireMunicipality';

const DAILY_LIMIT: RateLimit = { errorCode: 'shop-daily-limit', maxCount: LIMITS.newShopsPerDay, period: 'day' };

type ProposedShop = SubmitShopRequest & Municipality;

export async function submitShop(context: ServiceContext, author: Author, request: SubmitShopRequest): Promise<void> {
  await storePendingShop(context, author, { ...request, ...(await requireMunicipality(request)) });
}

export function storePendingShop(context: ServiceContext, author: Author, proposal: ProposedShop): Promise<void> {
  const { id, lat, lng, street, postcode, intervals } = proposal;
  const shop = createPendingShop(author, proposal);

  return runInTransaction(context, async ({ db, transaction, now }) => {
    const reference = getSubmissionCollection(db).doc(id);
    if (isRepeatedRequest((await transaction.get(reference)).data(), author)) return;
    const quota = await requireQuota(context, transaction, DAILY_LIMIT, author.id);

    quota.incrementCounter();
    transaction.create(getShopCollection(db).doc(id), shop);
    transaction.create(getOpeningHoursCollection(db).doc(id), { intervals, closureDays: [] });
    markShopChanged(db, transaction, id, { affectsPriceIndex: false });
    transaction.create(reference, {
      ...createPendingFields(id, author, now),
      ...createShopReference(shop),
      kind: 'shop',
      lat,
      lng,
      street,
      postcode,
    });
  });
}

function createPendingShop(author: Author, { facts, intervals, ...fields }: ProposedShop): Shop {
  const factSources: Shop['factSources'] = { name: 'community', position: 'community' };
  if (fields.street !== '' || fields.postcode !== '') factSources.address = 'community';
  if (intervals.length > 0) factSources.hours = 'community';

  const factFields = createFactFields(facts, 'community', factSources);
  return createShop({ ...fields, ...factFields, status: 'pending', createdBy: author.id });
}
