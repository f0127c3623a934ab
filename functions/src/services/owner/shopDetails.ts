import {
  createFactFields,
  dropPastClosureDays,
  type SetOpeningHoursRequest,
  type SetShopFactsRequest,
  type User,
} from '@drehpunkt/domain';
import { getOpeningHoursCollection } from '../collections';
import type { ServiceContext } from '../context';
import { updateShop } from '../shops/shopDocuments';
import { runAsOwner } from './ownedShop';

export function setOpeningHours(context: ServiceContext, user: User, request: SetOpeningHoursRequest): Promise<void> {
  const { shopId, intervals } = request;

  return runAsOwner(context, user, shopId, ({ db, transaction }, shop) => {
    const factSources = { ...shop.factSources };
    if (intervals.length > 0) factSources.hours = 'owner';
    else delete factSources.hours;

    transaction.set(getOpeningHoursCollection(db).doc(shopId), dropPastClosureDays(request, context.now));
    updateShop(db, transaction, shopId, { factSources });
  });
}

export function setShopFacts(context: ServiceContext, user: User, request: SetShopFactsRequest): Promise<void> {
  return runAsOwner(context, user, request.shopId, ({ db, transaction }, shop) => {
    updateShop(db, transaction, shop.id, createFactFields(request, 'owner', shop.factSources));
  });
}
