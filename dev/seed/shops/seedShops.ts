import type { Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';

/** Returns the featured shops, to which the other seed steps attach their data. */
export async function seedDemoShops(_context: ServiceContext): Promise<Shop[]> {
  return [];
}

export async function seedImportedShops(_context: ServiceContext, _shopsFile: string): Promise<void> {}
