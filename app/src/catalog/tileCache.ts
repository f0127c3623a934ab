// One AsyncStorage row per tile: a line of JSON with the tile's metadata, then the payload, which so needs no escaping.
import { computeDistanceMeters, getBoundsCenter, type Coordinates, type ShopTile } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeTile, type LoadedTile } from './tileStore';

const KEY_PREFIX = 'shopTile.';
/** Android gives AsyncStorage 6 MB in total, and the visit queue must always fit. */
const MAX_CACHE_BYTES = 4_500_000;
/** An upper bound of a row's key and metadata line. */
const ROW_OVERHEAD_BYTES = 128;

/** Writes run one at a time, or two of them could each fill the free space. */
let lastWrite: Promise<unknown> = Promise.resolve();

async function listRowKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

function serializeRow({ payload, ...metadata }: ShopTile): [key: string, row: string] {
  return [KEY_PREFIX + metadata.id, `${JSON.stringify(metadata)}\n${payload}`];
}

function parseRow(row: string): LoadedTile {
  const separatorIndex = row.indexOf('\n');
  return decodeTile({ ...JSON.parse(row.slice(0, separatorIndex)), payload: row.slice(separatorIndex + 1) });
}

/** Deletes the rows that are corrupt or have another format version. */
export async function readCachedTiles(): Promise<LoadedTile[]> {
  const keys = await listRowKeys();
  if (keys.length === 0) return [];

  const tiles: LoadedTile[] = [];
  for (const [key, row] of await AsyncStorage.multiGet(keys)) {
    try {
      tiles.push(parseRow(row ?? ''));
    } catch {
      await AsyncStorage.removeItem(key);
    }
  }
  return tiles;
}

/** Returns the longest prefix of `tiles` that fits into the cache. */
export function takeCacheableTiles<Tile extends Pick<ShopTile, 'byteCount'>>(tiles: Tile[]): Tile[] {
  let totalBytes = 0;
  return tiles.filter((tile) => {
    totalBytes += tile.byteCount + ROW_OVERHEAD_BYTES;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}

async function replaceRows(newTiles: ShopTile[], retainedKeys: Set<string>): Promise<void> {
  const evictedKeys = (await listRowKeys()).filter((key) => !retainedKeys.has(key));
  if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);

  const rows = newTiles.map(serializeRow).filter(([key]) => retainedKeys.has(key));
  if (rows.length > 0) await AsyncStorage.multiSet(rows);
}

/** Stores `newTiles`. The cache keeps only rows of `loadedTiles`, and those nearest to `center` when not all fit. */
export function writeCachedTiles(newTiles: ShopTile[], loadedTiles: LoadedTile[], center: Coordinates): Promise<void> {
  const nearestFirst = loadedTiles
    .map((tile) => ({ ...tile, distanceMeters: computeDistanceMeters(center, getBoundsCenter(tile.bounds)) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const retainedKeys = new Set(takeCacheableTiles(nearestFirst).map((tile) => KEY_PREFIX + tile.id));

  const write = lastWrite.then(() => replaceRows(newTiles, retainedKeys));
  lastWrite = Promise.allSettled([write]);
  return write;
}
