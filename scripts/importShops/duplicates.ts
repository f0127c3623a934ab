import { computeDistanceMeters, groupBy, LIMITS, normalizeSearchText } from '@drehpunkt/domain';
import { getShopCollection } from '@drehpunkt/functions/src/services/collections';
import type { Firestore } from 'firebase-admin/firestore';
import type { ShopWithHours } from './importedFacts';

/**
 * Omits each new shop that the database already has under another id, with the same name and nearby. That happens
 * when a user added it first, or when OpenStreetMap replaced its node with a building.
 */
export async function removeStoredDuplicates(db: Firestore, shops: ShopWithHours[]): Promise<ShopWithHours[]> {
  const importedIds = new Set(shops.map(({ shop }) => shop.id));
  const { docs: snapshots } = await getShopCollection(db).select('name', 'lat', 'lng').get();
  const storedIds = new Set(snapshots.map(({ id }) => id));

  const otherShops = snapshots
    .filter(({ id }) => !importedIds.has(id))
    .map((snapshot) => {
      const { name, lat, lng } = snapshot.data();
      return { name, lat, lng };
    });
  const otherPositionsByName = groupBy(otherShops, ({ name }) => normalizeSearchText(name));

  return shops.filter(({ shop }) => {
    if (storedIds.has(shop.id)) return true;
    const otherPositions = otherPositionsByName.get(normalizeSearchText(shop.name)) ?? [];
    return otherPositions.every((position) => computeDistanceMeters(shop, position) > LIMITS.duplicateShopRadiusMeters);
  });
}
