import type { OpeningHours } from '@drehpunkt/domain';
import { createTestShop, createTestUser } from './backend';

export async function createOwnedShop(hours?: OpeningHours) {
  const owner = await createTestUser();
  return { owner, shop: await createTestShop({ name: 'Hafen Kebap', ownerId: owner.id, lat: 52.6, lng: 13.3 }, hours) };
}
