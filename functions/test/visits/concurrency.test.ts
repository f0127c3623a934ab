import { readCollection, readDocument, seedUser } from '../support/documents';
import { createVisitBackend } from './visitFixtures';

const INDEXES = Array.from({ length: 20 }, (_, index) => index);

let backend;

beforeEach(async () => {
  backend = await createVisitBackend();
});

it('accepts exactly 10 of 20 concurrent visits by one user', async () => {
  const results = await Promise.allSettled(INDEXES.map((index) => backend.logVisit({ id: `visit-${index}` })));

  const errorCodes = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.details.code);
  expect(errorCodes).toEqual(Array(10).fill('visit-daily-limit'));
  expect(await readCollection('visits')).toHaveLength(10);
  expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 10 });
});

it('loses no rating, price or notification of 20 concurrent users at one shop', async () => {
  await Promise.all(INDEXES.map((index) => seedUser({ id: `user${index}` })));

  await Promise.all(
    INDEXES.map((index) =>
      backend.logVisit({ id: `visit-${index}`, stars: (index % 5) + 1, priceCents: 700 }, `user${index}`),
    ),
  );

  expect(await readDocument('shops/shop-1')).toMatchObject({
    ratingAvg: 3,
    ratingCount: 20,
    ratingDistribution: [4, 4, 4, 4, 4],
    price: { reportCount: 20 },
  });
  expect(backend.listEvents('friendVisit')).toHaveLength(20);
  expect(backend.listEvents('priceChange')).toHaveLength(1);
});

it('stores a visit once when it is sent twice at the same time', async () => {
  const [firstResponse, secondResponse] = await Promise.all([backend.logVisit(), backend.logVisit()]);

  expect(secondResponse).toEqual(firstResponse);
  expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 1 });
  expect(backend.listEvents('friendVisit')).toHaveLength(1);
});

it('loses no change when edits of two visits at one shop conflict', async () => {
  await backend.logVisit({ id: 'visit-1', stars: 1, priceCents: 700 }, 'alice');
  await backend.logVisit({ id: 'visit-2', stars: 1, priceCents: 700 }, 'bob');

  await Promise.all([
    backend.updateVisit({ id: 'visit-1', stars: 4, priceCents: 800 }, 'alice'),
    backend.updateVisit({ id: 'visit-2', stars: 5, priceCents: 900 }, 'bob'),
  ]);

  expect(await readDocument('shops/shop-1')).toMatchObject({ ratingAvg: 4.5, price: { priceCents: 850 } });
});
