import type { Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { loadMunicipalityFinder } from '@drehpunkt/functions/src/services/geo/municipalityFinder';
import { getFirstRecentMonth, getMonthStartMs } from '@drehpunkt/functions/src/services/prices/recentReports';
import { markShopChanged } from '@drehpunkt/functions/src/services/shops/shopChanges';
import { formatConversionSummary } from '../../../scripts/importShops/conversionSummary';
import { convertObjects } from '../../../scripts/importShops/convertObjects';
import { readExportFile } from '../../../scripts/importShops/readExportFile';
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
  // Older reports are a fifth of all documents and affect only `monthlyPrices`, which each shop already holds.
  const cutoffMs = getMonthStartMs(getFirstRecentMonth(now));
  const shopsWithRecentReports = otherShops.map((generated) => ({
    ...generated,
    priceReports: generated.priceReports.filter((report) => report.reportedAtMs >= cutoffMs),
  }));
  await writeShops(db, [...fixedShops, ...shopsWithRecentReports]);

  // The later seed steps change these shops.
  const batch = db.batch();
  for (const { shop } of featuredShops) markShopChanged(db, batch, shop.id);
  await batch.commit();
  return featuredShops.map(({ shop }) => shop);
}

/** The database is empty, so there is nothing to merge and plain batches replace the importer's transactions. */
export async function seedImportedShops({ db, now }: ServiceContext, shopsFile: string): Promise<void> {
  const conversion = await convertObjects(await readExportFile(shopsFile), now);
  console.log(formatConversionSummary(conversion));
  const shops = conversion.shops.map((imported) => ({ ...imported, menuItems: [], priceReports: [] }));
  await writeShops(db, shops);
}
