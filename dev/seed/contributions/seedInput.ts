import { HOUR_MS, type Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';

export function requireFeaturedShop(featuredShops: Shop[], shopId: string): Shop {
  const shop = featuredShops.find(({ id }) => id === shopId);
  if (!shop) throw new Error(`No featured shop has shopId ${shopId}`);
  return shop;
}

export function createPastContext(context: ServiceContext, ageHours: number): ServiceContext {
  return { ...context, now: new Date(context.now.getTime() - ageHours * HOUR_MS) };
}
