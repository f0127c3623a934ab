import { createDailyHoursFixture, createShopSummaryFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { getCachedShop, updateCachedShop } from '../../../src/catalog/cachedShops';
import { ReportIssueScreen } from '../../../src/screens/contributions/ReportIssueScreen';
import { COMMUNITY_PRICE, createMenuDocuments, renderShopDetail } from './renderShopDetail';

const currentUser = createUserFixture();
const REVIEW = {
  id: 'visit-1',
  displayName: 'Bob',
  month: '2026-12',
  stars: 4,
  dish: { name: null, category: 'durum', meat: 'lamb' },
  comment: '<b>Crisp</b> {{count}}',
  photos: [{ id: 'photo-1', width: 800, height: 600 }],
  replyText: 'Thank you!',
  isOwn: false,
};
const POST = { id: 'post-1', shopId: 'shop-1', body: 'Fresh bread', status: 'active', createdAtMs: 0 };
const OFFER = { ...POST, title: 'Döner + Ayran', validFrom: '2027-01-01', validTo: '2027-01-11' };

function createReviewCallables(overrides = {}) {
  return { listReviews: () => ({ reviews: [{ ...REVIEW, ...overrides }], nextCursor: null }) };
}

describe('headline', () => {
  it("shows the status with today's hours", async () => {
    await renderShopDetail({ documents: { 'openingHours/shop-1': createDailyHoursFixture('11:00', '02:00') } });

    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent(/Open · until 02:00.*Today 11:00–02:00/);
  });

  it('expands to the week with the upcoming closure days only', async () => {
    const hours = { ...createDailyHoursFixture('11:00', '02:00'), closureDays: ['2027-01-12', '2027-01-08'] };
    const { user } = await renderShopDetail({ documents: { 'openingHours/shop-1': hours } });

    await user.press(screen.getByRole('button', { name: /Today/ }));

    expect(screen.getByText('Monday')).toBeVisible();
    expect(screen.getByText(/\d+ Jan/)).toHaveTextContent(/12 Jan/);
  });

  it('shows no regular hours on a closure day', async () => {
    const hours = { ...createDailyHoursFixture('11:00', '02:00'), closureDays: ['2027-01-09'] };

    await renderShopDetail({ documents: { 'openingHours/shop-1': hours } });

    expect(screen.getByText('Doesn’t open today')).toBeVisible();
  });

  it.each([
    ['2027-01-11', 'Offer · 3 days left'],
    ['2027-01-09', 'Offer · ends today'],
  ])('describes an offer that is valid to %s as "%s"', async (validTo, expected) => {
    await renderShopDetail({ documents: { 'shops/shop-1/offers/post-1': { ...OFFER, validTo } } });

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('actions', () => {
  it('shares the name, address and deep link', async () => {
    const { user, services } = await renderShopDetail({ shop: { street: 'Uferweg 12', postcode: '10999' } });

    await user.press(screen.getByRole('button', { name: 'Share' }));

    expect(services.system.shareText).toHaveBeenCalledWith(
      'Kanal Grill\nUferweg 12, 10999 Berlin\ndrehpunkt://shops/shop-1',
    );
  });

  it("opens directions to the shop's position", async () => {
    const { user, services } = await renderShopDetail();

    await user.press(screen.getByRole('button', { name: 'Directions' }));

    expect(services.system.openDirections.mock.calls).toMatchObject([[{ lat: 52.4986, lng: 13.4185 }, 'Kanal Grill']]);
  });

  it('asks a guest to sign in before logging a visit', async () => {
    const { user } = await renderShopDetail();

    await user.press(screen.getByRole('button', { name: 'Log visit' }));

    expect(screen.getByLabelText('E-mail address')).toBeVisible();
  });

  it.each([
    [{ ownerId: 'alice' }, /owners can’t rate their own shop/],
    [{ status: 'pending', createdBy: 'alice' }, /rated once a moderator has approved it/],
    [{ status: 'hidden' }, /hidden from the public/],
  ])('explains why a shop with %j cannot be rated', async (shop, expected) => {
    await renderShopDetail({ shop, currentUser });

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Log visit' })).toBeNull();
  });

  it.each([
    ['Claim shop', null, 'user', 1],
    ['Claim shop', 'olga', 'user', 0],
    ['Manage shop', 'alice', 'user', 1],
    ['Moderate shop', null, 'moderator', 1],
    ['Moderate shop', null, 'user', 0],
  ])('shows "%s" with the owner %s to a %s %i times', async (name, ownerId, role, expected) => {
    const { user } = await renderShopDetail({ shop: { ownerId }, currentUser: createUserFixture({ role }) });

    await user.press(screen.getByRole('tab', { name: 'Info' }));

    expect(screen.queryAllByRole('button', { name })).toHaveLength(expected);
  });

  it.each([
    ['Info', ['Report issue'], { kind: 'shop', shopId: 'shop-1' }],
    ['Info', ['Report post'], { kind: 'newsPost', shopId: 'shop-1', newsPostId: 'post-1' }],
    ['Menu', ['Details', 'Report offer'], { kind: 'offer', shopId: 'shop-1', offerId: 'post-1' }],
    ['Menu', ['Veal Döner', /price as wrong/], { kind: 'price', shopId: 'shop-1', menuItemId: 'doner-veal' }],
    ['Menu', ['Open shop photo 1', /Report.* photo/], { kind: 'photo', photoId: 'photo-1' }],
    ['Reviews', ['More actions', 'Report review'], { kind: 'review', visitId: 'visit-1' }],
    ['Reviews', ['More actions', 'Report reply'], { kind: 'reply', visitId: 'visit-1' }],
  ])('from %s, the buttons %s report %j', async (segment, buttonNames, expected) => {
    const documents = {
      ...createMenuDocuments(),
      'shops/shop-1/offers/post-1': OFFER,
      'shops/shop-1/news/post-1': POST,
    };
    const { user } = await renderShopDetail({ currentUser, documents, callables: createReviewCallables() });

    await user.press(screen.getByRole('tab', { name: segment }));
    for (const name of buttonNames) await user.press(screen.getByRole('button', { name }));

    expect(screen.UNSAFE_getByType(ReportIssueScreen).props.route.params.target).toEqual(expected);
  });
});

describe('menu', () => {
  it.each([
    ['community', /^Veal Döner3 reports · 4 days ago€7\.50$/],
    ['owner', /^Veal Dönerfrom the owner · 4 days agoVerified€7\.50$/],
  ])('shows the origin and age of a price from the %s', async (source, expected) => {
    await renderShopDetail({ documents: createMenuDocuments({ ...COMMUNITY_PRICE, source }) });

    expect(screen.getByRole('button', { name: 'Veal Döner' })).toHaveTextContent(expected);
  });
});

describe('reviews', () => {
  it.each(['Bob', 'December 2026', 'Lamb Dürüm', '<b>Crisp</b> {{count}}', 'Thank you!'])('shows %j', async (text) => {
    const { user } = await renderShopDetail({ callables: createReviewCallables() });

    await user.press(screen.getByRole('tab', { name: 'Reviews' }));

    expect(screen.getByText(text)).toBeVisible();
  });

  it('shows the share of each star value', async () => {
    const { user } = await renderShopDetail({
      shop: { ratingAvg: 4, ratingCount: 4, ratingDistribution: [1, 0, 0, 0, 3] },
    });

    await user.press(screen.getByRole('tab', { name: 'Reviews' }));

    expect(screen.getByRole('progressbar', { name: '5 of 5 stars' })).toHaveAccessibilityValue({ now: 75 });
  });

  it('loads the next page after a page whose reviews were all omitted', async () => {
    const listReviews = ({ cursor }) =>
      cursor ? { reviews: [REVIEW], nextCursor: null } : { reviews: [], nextCursor: 'visit-0' };
    const { user } = await renderShopDetail({ callables: { listReviews } });

    await user.press(screen.getByRole('tab', { name: 'Reviews' }));
    await user.press(screen.getByRole('button', { name: 'Show more' }));

    expect(await screen.findByText('Bob')).toBeVisible();
  });

  it("offers to edit the user's own review", async () => {
    const { user } = await renderShopDetail({ currentUser, callables: createReviewCallables({ isOwn: true }) });

    await user.press(screen.getByRole('tab', { name: 'Reviews' }));
    await user.press(screen.getByRole('button', { name: 'More actions' }));

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });
});

describe('info', () => {
  it('never shows an unknown amenity as "No"', async () => {
    const { user } = await renderShopDetail({ shop: { wifi: false } });

    await user.press(screen.getByRole('tab', { name: 'Info' }));

    expect(screen.getAllByText('No')).toHaveLength(1);
  });

  it.each([
    [{ halal: 'owner' }, 'According to the owner'],
    [{ halal: 'community' }, 'According to the community'],
    [{ halal: 'import' }, 'According to OpenStreetMap'],
    [{ name: 'import' }, /© OpenStreetMap contributors/],
  ])('credits the sources %j', async (factSources, expected) => {
    const { user } = await renderShopDetail({ shop: { halal: true, factSources } });

    await user.press(screen.getByRole('tab', { name: 'Info' }));

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('availability', () => {
  it('updates the cached summary from the loaded shop', async () => {
    await renderShopDetail({ shop: { price: COMMUNITY_PRICE } });

    expect(getCachedShop('shop-1')).toMatchObject({ priceCents: 750 });
  });

  it("does not cache another user's pending shop that a moderator opens", async () => {
    const moderator = createUserFixture({ role: 'moderator' });

    await renderShopDetail({ shop: { status: 'pending', createdBy: 'bob' }, currentUser: moderator });

    expect(getCachedShop('shop-1')).toBeNull();
  });

  it('drops the cached summary of a shop that is no longer listed', async () => {
    updateCachedShop(createShopSummaryFixture());

    await renderShopDetail({ shop: null });

    expect(screen.getByText('This shop isn’t listed')).toBeVisible();
    expect(getCachedShop('shop-1')).toBeNull();
  });
});
