import { LANGUAGES } from '@drehpunkt/domain';
import { seedDocument, seedShop, seedUser, seedVisit } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';
import { PRICE_EVENT, runDeliveryTask, seedWatchers } from './deliverySupport';

const OFFER_EVENT = { kind: 'newOffer', actorId: 'alice', shopId: 'shop-1', offerId: 'offer-1' };
const VISIT_EVENT = { kind: 'friendVisit', actorId: 'alice', visitId: 'visit-1' };
const REQUEST_EVENT = { kind: 'friendRequest', actorId: 'alice', recipientId: 'bob' };
const ACCEPTED_EVENT = { kind: 'friendAccepted', actorId: 'alice', recipientId: 'bob' };

const CASES = [
  {
    event: PRICE_EVENT,
    toggle: 'notifyPrices',
    type: 'prices',
    payload: { title: 'Kanal Grill', body: 'The döner went up from €8.00 to €8.20.', url: 'drehpunkt://shops/shop-1' },
  },
  {
    event: OFFER_EVENT,
    toggle: 'notifyOffers',
    type: 'offers',
    payload: { title: 'Kanal Grill', body: 'New offer: Free ayran', url: 'drehpunkt://shops/shop-1' },
  },
  {
    event: VISIT_EVENT,
    toggle: 'notifyFriends',
    type: 'friends',
    payload: { title: 'Alice', body: 'Ate at Kanal Grill and gave it 4 of 5 stars.', url: 'drehpunkt://feed' },
  },
  {
    event: REQUEST_EVENT,
    toggle: 'notifyFriends',
    type: 'friends',
    payload: { title: '@alice', body: 'Wants to be your friend.', url: 'drehpunkt://friends?section=requests' },
  },
  {
    event: ACCEPTED_EVENT,
    toggle: 'notifyFriends',
    type: 'friends',
    payload: { title: 'Alice', body: 'Accepted your friend request.', url: 'drehpunkt://friends/alice' },
  },
];

async function deliverEvent(event) {
  const backend = createTestBackend();
  await runDeliveryTask(backend, event);
  return backend.sentPushes;
}

beforeEach(() =>
  Promise.all([
    seedShop(),
    seedUser({ id: 'alice', friendIds: ['bob'] }),
    seedWatchers(['bob'], { friendIds: ['alice'] }),
    seedDocument('shops/shop-1/offers/offer-1', { title: 'Free ayran', validFrom: '2027-01-09', status: 'active' }),
    seedVisit(),
  ]),
);

describe.each(CASES)('$event.kind', ({ event, toggle, type, payload }) => {
  it('has its type, text and deep link', async () => {
    expect(await deliverEvent(event)).toEqual([{ userId: 'bob', type, payload }]);
  });

  it(`is not sent when ${toggle} is off`, async () => {
    await db.doc('users/bob').update({ [toggle]: false });

    expect(await deliverEvent(event)).toEqual([]);
  });

  it('has a different text for each language of the recipient', async () => {
    const bodies = new Set();
    for (const language of LANGUAGES) {
      await db.doc('users/bob').update({ language });
      bodies.add((await deliverEvent(event))[0].payload.body);
    }

    expect(bodies.size).toBe(7);
  });
});

it.each([
  [null, 'Der erste Preis ist da: Der Döner kostet 8,20\u00A0€.'],
  [850, 'Der Döner ist günstiger geworden: 8,20\u00A0€ statt 8,50\u00A0€.'],
])('describes a change from %s cents in German', async (previousCents, expectedBody) => {
  await db.doc('users/bob').update({ language: 'de' });

  const [{ payload }] = await deliverEvent({ ...PRICE_EVENT, previousCents });

  expect(payload.body).toBe(expectedBody);
});

it.each([
  ['de', 'Neues Angebot ab 10. Januar: Free ayran'],
  ['en', 'New offer from 10 January: Free ayran'],
  ['tr', '10 Ocak tarihinde başlayan yeni kampanya: Free ayran'],
  ['fr', 'Nouvelle offre à partir du 10 janvier\u00A0: Free ayran'],
  ['es', 'Nueva oferta a partir del 10 de enero: Free ayran'],
  ['ar', 'عرض جديد ابتداءً من 10 يناير: Free ayran'],
  ['hi', '10 जनवरी से नया ऑफ़र: Free ayran'],
])('names the start date of a later offer in %s', async (language, expectedBody) => {
  await db.doc('users/bob').update({ language });
  await db.doc('shops/shop-1/offers/offer-1').update({ validFrom: '2027-01-10' });

  const [{ payload }] = await deliverEvent(OFFER_EVENT);

  expect(payload.body).toBe(expectedBody);
});

it('keeps user text as typed', async () => {
  await db.doc('shops/shop-1/offers/offer-1').update({ title: '<b>{{count}}\n$t(key) $&' });

  const [{ payload }] = await deliverEvent(OFFER_EVENT);

  expect(payload.body).toBe('New offer: <b>{{count}}\n$t(key) $&');
});

it.each([
  ['the shop was hidden', PRICE_EVENT, 'shops/shop-1', { status: 'hidden' }],
  ['the offer was hidden', OFFER_EVENT, 'shops/shop-1/offers/offer-1', { status: 'hidden' }],
  ['the visit was hidden', VISIT_EVENT, 'visits/visit-1', { hidden: true }],
  ['the friendship ended', ACCEPTED_EVENT, 'users/alice', { friendIds: [] }],
])('drops a queued event when %s', async (_description, event, path, fields) => {
  await db.doc(path).update(fields);

  expect(await deliverEvent(event)).toEqual([]);
});

it('drops a queued event when its actor was deleted', async () => {
  await db.doc('users/alice').delete();

  expect(await deliverEvent(REQUEST_EVENT)).toEqual([]);
});
