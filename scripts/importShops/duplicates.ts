import { computeDistanceMeters, LIMITS, normalizeSearchText, type Coordinates } from '@drehpunkt/domain';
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

  const otherPositionsByName = new Map<string, Coordinates[]>();
  for (const snapshot of snapshots.filter(({ id }) => !importedIds.has(id))) {
    const { name, lat, lng } = snapshot.data();
    const normalizedName = normalizeSearchText(name);
    otherPositionsByName.set(normalizedName, [...(otherPositionsByName.get(normalizedName) ?? []), { lat, lng }]);
  }

  return shops.filter(({ shop }) => {
    if (storedIds.has(shop.id)) return true;
    const otherPositions = otherPositionsByName.get(normalizeSearchText(shop.name)) ?? [];
    return otherPositions.every((position) => computeDistanceMeters(shop, position) > LIMITS.duplicateShopRadiusMeters);
  });
}
