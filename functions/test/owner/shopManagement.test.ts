import { createStandardMenuItem, DAY_MS } from '@drehpunkt/domain';
import { readCollection, readDocument, seedShop } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createOwnerBackend } from './ownerFixtures';

const LAHMACUN = { name: 'Lahmacun', category: 'other', meat: 'lamb', priceCents: 450 };
const LUNCH = { weekday: 4, opens: '11:00', closes: '15:00' };

let backend;

function readShop() {
  return readDocument('shops/shop-1');
}

async function readItemPrice(menuItemId = 'doner-veal') {
  return (await readDocument(`shops/shop-1/menuItems/${menuItemId}`)).price;
}

function setPrice(priceCents: number, menuItemId = 'doner-veal') {
  return backend.callAsOwner('setVerifiedPrice', { menuItemId, priceCents });
}

beforeEach(async () => {
  backend = await createOwnerBackend();
});

describe('hours and facts', () => {
  it("stores hours as the owner's and schedules the shop's tile", async () => {
    const hours = { intervals: [LUNCH, { weekday: 4, opens: '17:00', closes: '02:00' }], closureDays: ['2027-03-10'] };

    await backend.callAsOwner('setOpeningHours', hours);

    expect(await readDocument('openingHours/shop-1')).toEqual(hours);
    expect((await readShop()).factSources).toEqual({ hours: 'owner' });
    expect(await readDocument('shopChanges/shop-1')).toBeDefined();
  });

  it('refuses overlapping hours', () =>
    expectErrorCode(
      backend.callAsOwner('setOpeningHours', { intervals: [LUNCH, LUNCH], closureDays: [] }),
      'hours-overlap',
    ));

  it('names the owner as the source of stated facts only', async () => {
    await seedShop({ ownerId: 'owner', wifi: true, factSources: { name: 'import', wifi: 'import' } });

    await backend.callAsOwner('setShopFacts', { meats: ['lamb', 'veal', 'lamb'], halal: false, wifi: null });

    const shop = await readShop();
    expect(shop).toMatchObject({ meats: ['veal', 'lamb'], halal: false, wifi: null });
    expect(shop.factSources).toEqual({ name: 'import', meats: 'owner', halal: 'owner' });
  });

  it('ignores shop fields that are not facts', async () => {
    const expected = await readShop();

    await backend.callAsOwner('setShopFacts', { ratingAvg: 5, ownerId: 'bob' });

    expect(await readShop()).toEqual(expected);
  });
});

describe('menu', () => {
  it('replaces the community price with a verified one and alerts the watchers', async () => {
    await backend.logVisit({ priceCents: 700 });

    await setPrice(800);

    expect((await readShop()).price).toMatchObject({ priceCents: 800, source: 'owner' });
    expect(backend.listEvents('priceChange').at(-1)).toMatchObject({
      actorId: 'owner',
      previousCents: 700,
      priceCents: 800,
    });
  });

  it('lets the owner correct a price by more than the outlier factor', async () => {
    await backend.logVisit({ priceCents: 75 });

    await setPrice(750);

    expect(await readItemPrice()).toMatchObject({ priceCents: 750 });
  });

  it('renews every verified price, and no community price, without an alert', async () => {
    await setPrice(800);
    await setPrice(900, 'durum-veal');
    await backend.logVisit({ menuItemId: 'box-veal', priceCents: 600 });
    backend.advanceClock(85 * DAY_MS);

    await backend.callAsOwner('confirmVerifiedPrices');

    expect(await readItemPrice()).toMatchObject({ priceCents: 800, reportDate: '2027-04-04' });
    expect(await readItemPrice('durum-veal')).toMatchObject({ priceCents: 900, reportDate: '2027-04-04' });
    expect(await readItemPrice('box-veal')).toMatchObject({ source: 'community', reportDate: '2027-01-09' });
    expect(backend.listEvents('priceChange')).toHaveLength(1);
  });

  it('adds a typed item without moderation', async () => {
    await backend.callAsOwner('addMenuItem', LAHMACUN);

    expect(await readCollection('shops/shop-1/menuItems')).toMatchObject([
      { name: 'Lahmacun', status: 'active', price: { priceCents: 450, source: 'owner' } },
    ]);
  });

  it('adds the standard item for a blank name', async () => {
    await backend.callAsOwner('addMenuItem', { ...LAHMACUN, name: ' ', category: 'durum' });

    expect(await readCollection('shops/shop-1/menuItems')).toMatchObject([{ id: 'durum-lamb', name: null }]);
  });

  it('requires a name outside the standard categories', () =>
    expectErrorCode(backend.callAsOwner('addMenuItem', { ...LAHMACUN, name: '' }), 'required'));

  it('refuses a dish that is listed already', async () => {
    await backend.callAsOwner('addMenuItem', LAHMACUN);

    await expectErrorCode(
      backend.callAsOwner('addMenuItem', { ...LAHMACUN, name: 'lahmacun ' }),
      'menu-item-already-listed',
    );
  });

  it('refuses the 101st item', async () => {
    const batch = db.batch();
    const menuItem = createStandardMenuItem('shop-1', 'box', 'veal');
    for (let index = 0; index < 100; index++) batch.set(db.doc(`shops/shop-1/menuItems/${index}`), menuItem);
    await batch.commit();

    await expectErrorCode(backend.callAsOwner('addMenuItem', LAHMACUN), 'menu-full');
  });

  it("removes an item from the shop's price", async () => {
    await setPrice(800);

    await backend.callAsOwner('removeMenuItem', { menuItemId: 'doner-veal' });

    expect(await readShop()).toMatchObject({ price: null, menuMeats: [] });
  });

  it('does not restore the verified price when a visit adds a removed item again', async () => {
    await setPrice(800);
    await backend.callAsOwner('removeMenuItem', { menuItemId: 'doner-veal' });

    await backend.logVisit();

    expect(await readItemPrice()).toBeNull();
  });

  it('refuses the 51st change of a day', async () => {
    await setPrice(700);
    await db.doc('rateLimits/menu-update-daily-limit_shop-1').update({ count: 49 });
    await setPrice(800);

    await expectErrorCode(setPrice(900), 'menu-update-daily-limit');
  });
});
