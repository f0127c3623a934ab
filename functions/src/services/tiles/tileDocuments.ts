import { createHash } from 'node:crypto';
import {
  buildTiles,
  decodeTilePayload,
  TILE_FORMAT_VERSION,
  TILE_MANIFEST_ID,
  type EncodedTile,
  type ShopSummary,
  type ShopTile,
  type TileManifest,
} from '@drehpunkt/domain';
import type { DocumentReference, Firestore, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { getCollection } from '../../integrations/firestore';

/** A commit ends after the area that passes this size. Firestore accepts 10 MiB per request. */
const COMMIT_THRESHOLD_BYTES = 2_000_000;
const VERSION_LENGTH = 12;

/** The manifest as last read or written by one run. */
export interface ManifestSnapshot {
  manifest: TileManifest;
  /** `undefined` while the document does not exist. */
  updateTime: Timestamp | undefined;
}

function getManifestReference(db: Firestore): DocumentReference<TileManifest> {
  return getCollection<TileManifest>(db, 'shopTiles').doc(TILE_MANIFEST_ID);
}

function getTileReference(db: Firestore, tileId: string): DocumentReference<ShopTile> {
  return getCollection<ShopTile>(db, 'shopTiles').doc(tileId);
}

export async function readManifest(db: Firestore): Promise<ManifestSnapshot> {
  const snapshot = await getManifestReference(db).get();
  return { manifest: snapshot.data() ?? { formatVersion: 0, revision: 0, tiles: {} }, updateTime: snapshot.updateTime };
}

export async function readTileShops(db: Firestore, tileIds: string[]): Promise<Map<string, ShopSummary[]>> {
  if (tileIds.length === 0) return new Map();
  const snapshots = await db.getAll(...tileIds.map((tileId) => getTileReference(db, tileId)));
  const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(existingSnapshots.map((snapshot) => [snapshot.id, decodeTilePayload(snapshot.get('payload'))]));
}

function createTileDocument(tile: EncodedTile): ShopTile {
  const hash = createHash('sha256').update(`${TILE_FORMAT_VERSION}${tile.payload}`).digest('base64url');
  return { ...tile, formatVersion: TILE_FORMAT_VERSION, version: hash.slice(0, VERSION_LENGTH) };
}

/** Adds the writes that make `shops` the content of the area `areaId` to `batch` and `tiles`. Returns their size. */
function stageArea(
  db: Firestore,
  batch: WriteBatch,
  tiles: TileManifest['tiles'],
  [areaId, shops]: [string, ShopSummary[]],
): number {
  const areaTiles = buildTiles(shops, areaId.length).map(createTileDocument);
  for (const tileId of Object.keys(tiles)) {
    if (!tileId.startsWith(areaId) || areaTiles.some((tile) => tile.id === tileId)) continue;
    batch.delete(getTileReference(db, tileId));
    delete tiles[tileId];
  }

  const changedTiles = areaTiles.filter((tile) => tiles[tile.id]?.version !== tile.version);
  for (const tile of changedTiles) {
    batch.set(getTileReference(db, tile.id), tile);
    tiles[tile.id] = { version: tile.version, byteCount: tile.byteCount };
  }
  return changedTiles.reduce((byteCount, tile) => byteCount + tile.byteCount, 0);
}

async function commitWithManifest(
  db: Firestore,
  batch: WriteBatch,
  previous: ManifestSnapshot,
  tiles: TileManifest['tiles'],
  formatVersion: number,
): Promise<ManifestSnapshot> {
  const manifest = { formatVersion, revision: previous.manifest.revision + 1, tiles: { ...tiles } };
  if (previous.updateTime) batch.update(getManifestReference(db), manifest, { lastUpdateTime: previous.updateTime });
  else batch.create(getManifestReference(db), manifest);
  const writeResults = await batch.commit();
  return { manifest, updateTime: writeResults.at(-1)?.writeTime };
}

/**
 * Replaces all tiles within each area, which a tile id names. Every commit writes the manifest and fails if another run has written it
 * since `snapshot`. The manifest is written even when no tile changed, so that a run with older data fails too.
 */
export async function replaceAreas(
  db: Firestore,
  snapshot: ManifestSnapshot,
  shopsByAreaId: Map<string, ShopSummary[]>,
): Promise<ManifestSnapshot> {
  const tiles = { ...snapshot.manifest.tiles };
  let committed = snapshot;
  let batch = db.batch();
  let batchBytes = 0;
  for (const area of shopsByAreaId) {
    batchBytes += stageArea(db, batch, tiles, area);
    if (batchBytes < COMMIT_THRESHOLD_BYTES) continue;
    // Only the last commit sets the format version, so that an interrupted rebuild starts again.
    committed = await commitWithManifest(db, batch, committed, tiles, snapshot.manifest.formatVersion);
    batch = db.batch();
    batchBytes = 0;
  }
  return commitWithManifest(db, batch, committed, tiles, TILE_FORMAT_VERSION);
}
