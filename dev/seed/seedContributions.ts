import type { Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { seedDecidedContributions } from './contributions/decidedContributions';
import { seedPendingClaims } from './contributions/pendingClaims';
import { seedPendingReports } from './contributions/pendingReports';
import { seedPendingMenuItems, seedPendingShops } from './contributions/pendingSubmissions';

/** Fills every part of the admin queue through the real services, and gives Deniz some decided contributions. */
export async function seedContributions(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  await Promise.all([
    seedPendingClaims(context, featuredShops),
    seedPendingShops(context, featuredShops),
    seedPendingMenuItems(context),
    seedPendingReports(context, featuredShops),
    seedDecidedContributions(context, featuredShops),
  ]);
}
