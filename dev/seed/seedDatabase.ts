import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { createDevContext } from '../functions/devContext';
import { runAllSchedules } from '../functions/schedules';
import { seedContributions } from './seedContributions';
import { seedFriends } from './seedFriends';
import { seedOwners } from './seedOwners';
import { seedUsers } from './seedUsers';
import { seedVisits } from './seedVisits';
import { seedWatchlist } from './seedWatchlist';
import { seedDemoShops, seedImportedShops } from './shops/seedShops';

/** Seeds an empty database. Real shops from `shopsFile` get no invented prices or reviews. */
export async function seedDatabase(shopsFile?: string): Promise<void> {
  const context: ServiceContext = { ...createDevContext(), notificationQueue: { enqueueEvent: async () => {} } };
  const marker = context.db.doc('development/seed');
  const markerSnapshot = await marker.get();
  if (markerSnapshot.get('isComplete')) return;
  if (markerSnapshot.exists)
    throw new Error('The stored data is from an interrupted seed. Run npm run dev -- --reset.');

  console.log(`Seeding ${shopsFile ?? 'demo data'}…`);
  console.time('Seeded in');
  await marker.set({ isComplete: false });
  await seedUsers(context);
  await seedFriends(context);
  await (shopsFile ? seedImportedShops(context, shopsFile) : seedDemoContent(context));
  await runAllSchedules();
  await marker.set({ isComplete: true });
  console.timeEnd('Seeded in');
}

async function seedDemoContent(context: ServiceContext): Promise<void> {
  const featuredShops = await seedDemoShops(context);
  await seedVisits(context, featuredShops);
  await seedOwners(context, featuredShops);
  await seedWatchlist(context, featuredShops);
  await seedContributions(context, featuredShops);
}
