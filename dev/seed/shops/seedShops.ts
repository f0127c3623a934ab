import type { Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { loadMunicipalityFinder } from '@drehpunkt/functions/src/services/geo/municipalityFinder';
import { createSparseShop, generateFeaturedShops } from './featuredShops';
import { generateShops } from './generateShops';
import { writeShops } from './writeShops';

const DEMO_SHOP_COUNT = 12_000;
const RANDOM_SEED = 1;

/** Returns the featured shops, to which the other seed steps attach their data. */
export async function seedDemoShops({ db, now }: ServiceContext): Promise<Shop[]> {
  const findMunicipality = await loadMunicipalityFinder();
  const featuredShops = generateFeaturedShops(RANDOM_SEED, now);
  const fixedShops = [...featuredShops, createSparseShop()];
  const otherShops = generateShops(
    DEMO_SHOP_COUNT - fixedShops.length,
    RANDOM_SEED,
    now,
    (location) => findMunicipality(location)?.municipalityKey === location.municipalityKey,
  );
  await writeShops(db, [...fixedShops, ...otherShops]);
  return featuredShops.map(({ shop }) => shop);
}

export async function seedImportedShops(_context: ServiceContext, _shopsFile: string): Promise<void> {}
