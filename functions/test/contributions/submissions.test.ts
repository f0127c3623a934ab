import { randomUUID } from 'node:crypto';
import { BERLIN, NOW } from '@drehpunkt/domain/test/fixtures';
import { readCollection, readDocument, seedDocument, seedShop } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createContributionBackend, ID } from './contributionBackend';

const MONDAY_HOURS = { weekday: 0, opens: '11:00', closes: '22:00' };

let backend;

describe('submitShop', () => {
  beforeEach(async () => {
    backend = await createContributionBackend('submitShop');
  });

  it('creates a pending shop in the municipality of its coordinates', async () => {
    await backend.sendRequest();

    expect(await readDocument(`shops/${ID}`)).toMatchObject({ ...BERLIN, status: 'pending', createdBy: 'alice' });
  });

  it('records the submission with what lists show', async () => {
    await backend.sendRequest({ street: ' Uferweg 3 ', postcode: '10999' });

    expect(await backend.readContribution()).toEqual({
      id: ID,
      kind: 'shop',
      shopId: ID,
      shopName: 'Ufer Döner',
      street: 'Uferweg 3',
      postcode: '10999',
      city: 'Berlin',
      lat: 52.5,
      lng: 13.42,
      userId: 'alice',
      handle: 'alice',
      status: 'pending',
      reason: null,
      createdAtMs: NOW.getTime(),
    });
  });

  it('stores the proposed hours', async () => {
    await backend.sendRequest({ intervals: [MONDAY_HOURS] });

    expect(await readDocument(`openingHours/${ID}`)).toEqual({ intervals: [MONDAY_HOURS], closureDays: [] });
  });

  it('attributes only the stated facts to the community', async () => {
    await backend.sendRequest({ facts: { halal: false }, intervals: [MONDAY_HOURS] });

    const { factSources } = await readDocument(`shops/${ID}`);
    expect(factSources).toEqual({ name: 'community', position: 'community', hours: 'community', halal: 'community' });
  });

  it('ignores fields that only the server may write', async () => {
    await backend.sendRequest({ status: 'active', ownerId: 'alice', facts: { ratingAvg: 5 } });

    expect(await readDocument(`shops/${ID}`)).toMatchObject({ status: 'pending', ownerId: null, ratingAvg: 0 });
  });

  it.each([
    ['Strasbourg', { lat: 48.583, lng: 7.745 }, 'outside-germany'],
    ['Istanbul', { lat: 41.01, lng: 28.98 }, 'outside-germany'],
    ['a blank name', { name: ' ' }, 'required'],
    ['overlapping hours', { intervals: [MONDAY_HOURS, MONDAY_HOURS] }, 'hours-overlap'],
  ])('refuses %s', async (_input, fields, errorCode) => {
    await expectErrorCode(backend.sendRequest(fields), errorCode);

    expect(await readDocument(`shops/${ID}`)).toBeUndefined();
  });
});

describe('submitMenuItem', () => {
  beforeEach(async () => {
    backend = await createContributionBackend('submitMenuItem');
  });

  function seedMenuItem(status: string) {
    const menuItem = { id: 'adana', shopId: 'shop-1', name: 'ADANA-Dueruem', status, price: null };
    return seedDocument('shops/shop-1/menuItems/adana', menuItem);
  }

  it('creates a pending item without a price', async () => {
    await backend.sendRequest();

    expect(await readCollection('shops/shop-1/menuItems')).toEqual([
      {
        id: ID,
        shopId: 'shop-1',
        name: 'Adana Dürüm',
        category: 'durum',
        meat: 'lamb',
        status: 'pending',
        price: null,
      },
    ]);
  });

  it('keeps the price on the submission only', async () => {
    await backend.sendRequest({ category: 'doner' });

    expect(await backend.readContribution()).toMatchObject({ shopName: 'Kanal Grill', priceCents: 900 });
    expect(await readCollection('shops/shop-1/priceReports')).toEqual([]);
    expect(await readDocument('shops/shop-1')).toMatchObject({ price: null, menuMeats: [] });
  });

  it("refuses more than three times the shop's price", async () => {
    await backend.addReport({ priceCents: 700 });

    await expectErrorCode(backend.sendRequest({ priceCents: 2101 }), 'price-outlier');
  });

  it("refuses another spelling of an active item's name", async () => {
    await seedMenuItem('active');

    await expectErrorCode(backend.sendRequest(), 'menu-item-exists');
  });

  it("refuses a pending item's name", async () => {
    await backend.sendRequest({ id: randomUUID() }, 'bob');

    await expectErrorCode(backend.sendRequest(), 'menu-item-pending');
  });

  it("accepts a rejected item's name", async () => {
    await seedMenuItem('rejected');

    await backend.sendRequest();

    expect(await backend.readContributions()).toHaveLength(1);
  });

  it.each([
    ['a pending shop', { status: 'pending' }, 'shop-not-found'],
    ["the caller's own shop", { ownerId: 'alice' }, 'fact-own-shop'],
  ] as const)('refuses %s', async (_shop, fields, errorCode) => {
    await seedShop(fields);

    await expectErrorCode(backend.sendRequest(), errorCode);
  });
});
