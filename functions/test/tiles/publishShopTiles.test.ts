import { decodeTilePayload, type Shop } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { WriteBatch } from 'firebase-admin/firestore';
import { markShopChanged } from '../../src/services/shops/shopChanges';
import { rebuildShopTiles } from '../../src/services/tiles/publishShopTiles';
import { readCollection, readDocument, seedDocument, seedShop } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';

const MUNICH = { lat: 48.137, lng: 11.575 };

function publishTiles() {
  return createTestBackend().runSchedule('publishShopTiles');
}

async function writeShops(...overrideList: Partial<Shop>[]) {
  const batch = db.batch();
  for (const shop of overrideList.map(createShopFixture)) {
    batch.set(db.doc(`shops/${shop.id}`), shop);
    markShopChanged(db, batch, shop.id);
  }
  await batch.commit();
}

async function writeAndPublishShops(...overrideList: Partial<Shop>[]) {
  await writeShops(...overrideList);
  await publishTiles();
}

async function readTileShops(tileId: string) {
  return decodeTilePayload((await readDocument(`shopTiles/${tileId}`)).payload);
}

async function readShopIdsByTile() {
  const tileIds = Object.keys((await readDocument('shopTiles/manifest')).tiles);
  const shopLists = await Promise.all(tileIds.map(readTileShops));
  return Object.fromEntries(tileIds.map((tileId, index) => [tileId, shopLists[index].map((shop) => shop.id)]));
}

/** Runs `interleave` after a publication has read its data and before it commits. */
function runBeforeNextCommit(interleave: () => Promise<unknown>) {
  const spy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function (this: WriteBatch) {
    spy.mockRestore();
    await interleave();
    return this.commit();
  });
}

describe('with a published manifest', () => {
  beforeEach(publishTiles);

  it('publishes a new shop with its opening hours', async () => {
    const hours = createDailyHoursFixture('11:00', '02:00');
    await seedDocument('openingHours/shop-1', hours);

    await writeAndPublishShops({});

    expect(await readTileShops('u33')).toMatchObject([{ id: 'shop-1', name: 'Kanal Grill', hours }]);
  });

  it('deletes the changes that it has published', async () => {
    await writeAndPublishShops({});

    expect(await readCollection('shopChanges')).toEqual([]);
  });

  it('writes nothing when no shop has changed', async () => {
    await writeAndPublishShops({});
    const expected = await readDocument('shopTiles/manifest');

    await publishTiles();

    expect(await readDocument('shopTiles/manifest')).toEqual(expected);
  });

  it('gives a new version to the tile of a changed shop only', async () => {
    await writeAndPublishShops({}, { id: 'munich', ...MUNICH });
    const { tiles: before } = await readDocument('shopTiles/manifest');

    await writeAndPublishShops({ name: 'Ufer Grill' });

    const { tiles: after } = await readDocument('shopTiles/manifest');
    expect(after.u33.version).not.toBe(before.u33.version);
    expect(after.u28.version).toBe(before.u28.version);
  });

  it('keeps the other shops of a changed tile', async () => {
    await writeAndPublishShops({}, { id: 'shop-2' });

    await writeAndPublishShops({ name: 'Ufer Grill' });

    expect(await readTileShops('u33')).toMatchObject([{ name: 'Ufer Grill' }, { id: 'shop-2' }]);
  });

  it('moves a shop to the tile of its new position', async () => {
    await writeAndPublishShops({}, { id: 'shop-2' });

    await writeAndPublishShops(MUNICH);

    expect(await readShopIdsByTile()).toEqual({ u28: ['shop-1'], u33: ['shop-2'] });
  });

  it('publishes two shops that swap their tiles', async () => {
    await writeAndPublishShops({}, { id: 'shop-2', ...MUNICH });

    await writeAndPublishShops(MUNICH, { id: 'shop-2' });

    expect(await readShopIdsByTile()).toEqual({ u28: ['shop-1'], u33: ['shop-2'] });
  });

  it.each(['hidden', 'pending'] as const)('omits a shop that is %s', async (status) => {
    await writeAndPublishShops({}, { id: 'shop-2' });

    await writeAndPublishShops({ status });

    expect(await readShopIdsByTile()).toEqual({ u33: ['shop-2'] });
  });

  it('deletes the tile whose last shop was deleted', async () => {
    await writeAndPublishShops({});
    const batch = db.batch().delete(db.doc('shops/shop-1'));
    markShopChanged(db, batch, 'shop-1');
    await batch.commit();

    await publishTiles();

    expect(await readCollection('shopTiles')).toEqual([expect.objectContaining({ tiles: {} })]);
  });

  it('publishes an import of several pages and splits its tile', async () => {
    await writeAndPublishShops({});
    const shops = Array.from({ length: 2600 }, (_, index) => ({ id: `osm-${index}`, lng: index % 2 ? 13.2 : 13.5 }));

    await writeAndPublishShops(...shops);

    const shopCounts = Object.entries(await readShopIdsByTile()).map(([tileId, ids]) => [tileId, ids.length]);
    expect(Object.fromEntries(shopCounts)).toEqual({ u33A: 1300, u33B: 1301 });
    expect(await readDocument('shopTiles/u33')).toBeUndefined();
  });

  it('publishes a change made during a run in the next run', async () => {
    await writeShops({ name: 'First' });
    runBeforeNextCommit(() => writeShops({ name: 'Second' }));
    await publishTiles();

    await publishTiles();

    expect(await readTileShops('u33')).toMatchObject([{ name: 'Second' }]);
  });

  it.each(['Second', 'Kanal Grill'])('keeps the name %s that an overlapping run published', async (name) => {
    await writeAndPublishShops({});
    await writeShops({ name: 'First' });
    runBeforeNextCommit(() => writeAndPublishShops({ name }));

    await publishTiles();

    expect(await readTileShops('u33')).toMatchObject([{ name }]);
  });

  it('has published the change of each concurrent caller when its run returns', async () => {
    const shopIds = ['a', 'b', 'c', 'd', 'e', 'f'];

    const results = await Promise.all(
      shopIds.map(async (id) => {
        await writeAndPublishShops({ id });
        return (await readTileShops('u33')).find((shop) => shop.id === id)?.id;
      }),
    );

    expect(results).toEqual(shopIds);
    expect(await readShopIdsByTile()).toEqual({ u33: shopIds });
  });

  it('rebuilds tiles from shops that are not marked as changed', async () => {
    await writeAndPublishShops({});
    await seedShop(MUNICH);

    await rebuildShopTiles(db);

    expect(await readShopIdsByTile()).toEqual({ u28: ['shop-1'] });
  });
});

it('builds all tiles when there is no manifest', async () => {
  await seedShop();

  await publishTiles();

  expect(await readShopIdsByTile()).toEqual({ u33: ['shop-1'] });
});

it('rebuilds all tiles when the manifest has another format version', async () => {
  await seedShop();
  await seedDocument('shopTiles/manifest', { formatVersion: -1, revision: 7, tiles: { u33: { version: 'old' } } });
  await seedDocument('shopTiles/u33', { payload: 'another format' });

  await publishTiles();

  expect(await readShopIdsByTile()).toEqual({ u33: ['shop-1'] });
});
