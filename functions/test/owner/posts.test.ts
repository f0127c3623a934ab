import { randomUUID } from 'node:crypto';
import { readAllDocuments, readCollection } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createOwnerBackend, OFFER_FIELDS } from './ownerFixtures';

const OFFER_REQUEST = { ...OFFER_FIELDS, postId: 'post-1' };

let backend;

beforeEach(async () => {
  backend = await createOwnerBackend();
});

describe('offers', () => {
  it('enqueues one notification for a new offer', async () => {
    await backend.callAsOwner('createOffer', { ...OFFER_REQUEST, validTo: OFFER_FIELDS.validFrom });

    expect(backend.enqueuedEvents).toEqual([
      { kind: 'newOffer', actorId: 'owner', shopId: 'shop-1', offerId: 'post-1' },
    ]);
  });

  it.each([
    ['2027-01-12', '2027-01-11', 'offer-ends-before-start'],
    ['2027-01-01', '2027-01-08', 'offer-ends-in-past'],
    ['2027-01-12', '2027-02-30', 'invalid-date'],
  ])('refuses an offer from %s to %s', (validFrom, validTo, code) =>
    expectErrorCode(backend.callAsOwner('createOffer', { ...OFFER_REQUEST, validFrom, validTo }), code),
  );
});

describe.each([
  { noun: 'Offer', path: 'shops/shop-1/offers', fields: OFFER_FIELDS, limitCode: 'offer-daily-limit' },
  { noun: 'NewsPost', path: 'shops/shop-1/news', fields: { body: '<b>{{count}}\nNew' }, limitCode: 'news-daily-limit' },
])('create$noun and delete$noun', ({ noun, path, fields, limitCode }) => {
  async function createPosts(postCount: number) {
    for (let index = 0; index < postCount; index++) {
      await backend.callAsOwner(`create${noun}`, { ...fields, postId: randomUUID() });
    }
    return readCollection(path);
  }

  it('stores the post as typed', async () => {
    expect(await createPosts(1)).toMatchObject([{ ...fields, shopId: 'shop-1', authorId: 'owner', status: 'active' }]);
  });

  it('writes and enqueues nothing for a repeated postId', async () => {
    const request = { ...fields, postId: 'post-1' };
    await backend.callAsOwner(`create${noun}`, request);
    const expectedDocuments = await readAllDocuments();
    const expectedEvents = [...backend.enqueuedEvents];

    await backend.callAsOwner(`create${noun}`, request);

    expect(await readAllDocuments()).toEqual(expectedDocuments);
    expect(backend.enqueuedEvents).toEqual(expectedEvents);
  });

  it('orders the posts of a day without storing the time of day', async () => {
    const posts = await createPosts(2);

    const times = posts.map(({ createdAtMs }) => new Date(createdAtMs).toISOString()).sort();
    expect(times).toEqual(['2027-01-08T23:00:00.000Z', '2027-01-08T23:00:00.001Z']);
  });

  it('deletes only the named post', async () => {
    const [firstPost, secondPost] = await createPosts(2);

    await backend.callAsOwner(`delete${noun}`, { postId: firstPost.id });

    expect(await readCollection(path)).toEqual([secondPost]);
  });

  it('refuses the fourth post of a day, even after a deletion', async () => {
    const [post] = await createPosts(3);
    await backend.callAsOwner(`delete${noun}`, { postId: post.id });

    await expectErrorCode(createPosts(1), limitCode);
  });
});
