import { groupShopsByTileId, ROOT_TILE_ID_LENGTH, summarizeShop } from '@drehpunkt/domain';
import {
  getMenuItemCollection,
  getOpeningHoursCollection,
  getPriceReportCollection,
  getShopCollection,
} from '@drehpunkt/functions/src/services/collections';
import { readManifest, replaceAreas } from '@drehpunkt/functions/src/services/tiles/tileDocuments';
import type { Firestore } from 'firebase-admin/firestore';
import { processInChunks } from '../../../scripts/processInChunks';
import type { GeneratedShop } from './menus';

/** About 500 documents. */
const SHOPS_PER_BATCH = 100;

/** Fills an empty database. It also writes the tiles, for which `publishShopTiles` would read every shop back. */
export async function writeShops(db: Firestore, shops: GeneratedShop[]): Promise<void> {
  await processInChunks(shops, SHOPS_PER_BATCH, async (chunk) => {
    const batch = db.batch();
    for (const { shop, hours, menuItems, priceReports } of chunk) {
      batch.set(getShopCollection(db).doc(shop.id), shop);
      if (hours.intervals.length > 0) batch.set(getOpeningHoursCollection(db).doc(shop.id), hours);
      for (const item of menuItems) batch.set(getMenuItemCollection(db, shop.id).doc(item.id), item);
      for (const report of priceReports) batch.set(getPriceReportCollection(db, shop.id).doc(report.id), report);
    }
    await batch.commit();
  });

  const summaries = shops.map(({ shop, hours }) => summarizeShop(shop, hours));
  await replaceAreas(db, await readManifest(db), groupShopsByTileId(summaries, ROOT_TILE_ID_LENGTH));
}
