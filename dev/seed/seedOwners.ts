import type { Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';

export async function seedOwners(_context: ServiceContext, _featuredShops: Shop[]): Promise<void> {}
