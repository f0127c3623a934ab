// Runs may overlap. Each one reads the manifest before any shop and commits only if the manifest is unchanged,
// so older data never replaces newer data. A change is deleted only after its publication.
import {
  findTileId,
  groupBy,
  groupShopsByTileId,
  ROOT_TILE_ID_LENGTH,
  TILE_FORMAT_VERSION,
  type ShopSummary,
} from '@drehpunkt/domain';
import { GrpcStatus, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServiceContext } from '../context';
import { requestPriceIndexRebuild } from '../priceIndex/priceIndexBuild';
import { getShopChangeCollection, type ShopChange } from '../shops/shopChanges';
import { readAllShopSummaries, readPages, readShopSummaries } from './shopSummaries';
import { readManifest, readTileShops, replaceAreas, type ManifestSnapshot } from './tileDocuments';

/** An attempt fails only because another run has committed, so retries need no backoff. */
const MAX_ATTEMPT_COUNT = 25;
const CONFLICT_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND];

function isConflict(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && CONFLICT_CODES.includes(error.code);
}

async function retryOnConflict(db: Firestore, publish: (snapshot: ManifestSnapshot) => Promise<void>): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await publish(await readManifest(db));
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Keeps each change that was written again after it was read. */
async function deleteChanges(db: Firestore, changes: QueryDocumentSnapshot<ShopChange>[]): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const deletions = changes.map(async ({ ref, updateTime }) => {
    try {
      await writer.delete(ref, { lastUpdateTime: updateTime });
    } catch (error) {
      if (!isConflict(error)) throw error;
    }
  });
  await Promise.all([...deletions, writer.close()]);
}

/** Requests the rebuild on behalf of the writers, so that their transactions do not contend for one document. */
async function completeChanges(db: Firestore, changes: QueryDocumentSnapshot<ShopChange>[]): Promise<void> {
  if (changes.some((change) => change.data().affectsPriceIndex)) await requestPriceIndexRebuild(db);
  await deleteChanges(db, changes);
}

/** Nothing records the previous position of a moved or deleted shop, so this searches every tile. */
async function removeFromAllTiles(
  db: Firestore,
  snapshot: ManifestSnapshot,
  shopIds: Set<string>,
): Promise<ManifestSnapshot> {
  const remainingShopsByTileId = new Map<string, ShopSummary[]>();
  for (const [tileId, shops] of await readTileShops(db, Object.keys(snapshot.manifest.tiles))) {
    const remainingShops = shops.filter((shop) => !shopIds.has(shop.id));
    if (remainingShops.length < shops.length) remainingShopsByTileId.set(tileId, remainingShops);
  }
  return remainingShopsByTileId.size > 0 ? replaceAreas(db, snapshot, remainingShopsByTileId) : snapshot;
}

async function publishShops(db: Firestore, snapshot: ManifestSnapshot, shopIds: string[]): Promise<void> {
  const tileIds = Object.keys(snapshot.manifest.tiles);
  const shopsByTileId = groupBy(await readShopSummaries(db, shopIds), (shop) => findTileId(tileIds, shop));

  const changedIds = new Set(shopIds);
  // The ids that remain are those of new, moved, hidden and deleted shops.
  const relocatedIds = new Set(shopIds);
  for (const [tileId, publishedShops] of await readTileShops(db, [...shopsByTileId.keys()])) {
    const changedShops = shopsByTileId.get(tileId) ?? [];
    const publishedIds = new Set(publishedShops.map((shop) => shop.id));
    for (const { id } of changedShops) if (publishedIds.has(id)) relocatedIds.delete(id);
    shopsByTileId.set(tileId, [...changedShops, ...publishedShops.filter((shop) => !changedIds.has(shop.id))]);
  }

  // Removals are committed first, so that an interrupted run leaves no shop in two tiles.
  const afterRemovals = relocatedIds.size > 0 ? await removeFromAllTiles(db, snapshot, relocatedIds) : snapshot;
  await replaceAreas(db, afterRemovals, shopsByTileId);
}

async function publishAllShops(db: Firestore, snapshot: ManifestSnapshot): Promise<void> {
  const shopsByRootId = groupShopsByTileId(await readAllShopSummaries(db), ROOT_TILE_ID_LENGTH);
  for (const tileId of Object.keys(snapshot.manifest.tiles)) {
    const rootId = tileId.slice(0, ROOT_TILE_ID_LENGTH);
    if (!shopsByRootId.has(rootId)) shopsByRootId.set(rootId, []);
  }
  await replaceAreas(db, snapshot, shopsByRootId);
}

/** Derives all tiles from `shops`, whether or not the shops are marked as changed. */
export async function rebuildShopTiles(db: Firestore): Promise<void> {
  const changes = await getShopChangeCollection(db).get();
  await retryOnConflict(db, (snapshot) => publishAllShops(db, snapshot));
  await completeChanges(db, changes.docs);
}

/** Publishes every change made before the call. Without a manifest of the current format, it rebuilds all tiles. */
export async function publishShopTiles({ db }: ServiceContext): Promise<void> {
  const { manifest } = await readManifest(db);
  if (manifest.formatVersion !== TILE_FORMAT_VERSION) return rebuildShopTiles(db);

  for await (const changes of readPages(getShopChangeCollection(db))) {
    const shopIds = changes.map((change) => change.id);
    await retryOnConflict(db, (snapshot) => publishShops(db, snapshot, shopIds));
    await completeChanges(db, changes);
  }
}
