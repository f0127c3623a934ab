import {
  getMenuItemCollection,
  getOpeningHoursCollection,
  getPriceReportCollection,
  getShopCollection,
} from '@drehpunkt/functions/src/services/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { processInChunks } from '../../../scripts/processInChunks';
import type { GeneratedShop } from './menus';

/** About 500 documents. */
const SHOPS_PER_BATCH = 100;

/** Writes no change markers: in a database without tiles, `publishShopTiles` reads all shops. */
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
}
