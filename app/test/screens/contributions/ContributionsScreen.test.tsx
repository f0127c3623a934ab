import { UNKNOWN_FACTS } from '@drehpunkt/domain';
import { createDailyHoursFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

const SHOP = { shopId: 'shop-1', shopName: 'Kanal Grill', city: 'Berlin' };
const PENDING = { userId: 'alice', status: 'pending', reason: null, createdAtMs: 0 };
const REPORT = { ...PENDING, id: 'report-1', target: { kind: 'shop' }, shop: SHOP, text: '', correction: null };
const CLAIM = { ...PENDING, ...SHOP, id: 'claim-1', role: 'owner' };

function renderContributions(documents) {
  return renderApp({ route: 'Contributions', currentUser: createUserFixture(), documents });
}

it('lists all four kinds with their status, newest first', async () => {
  const menuItem = { ...PENDING, ...SHOP, id: 'item-1', kind: 'menuItem', name: 'Lahmacun', priceCents: 650 };

  await renderContributions({
    'submissions/shop-1': { ...PENDING, ...SHOP, id: 'shop-1', kind: 'shop', status: 'approved', createdAtMs: 1 },
    'submissions/item-1': { ...menuItem, createdAtMs: 3 },
    'claims/claim-1': { ...CLAIM, status: 'rejected', createdAtMs: 2 },
    'issueReports/report-1': { ...REPORT, target: { kind: 'review' }, issue: 'spam', createdAtMs: 4 },
  });

  const [first, second, third, fourth] = screen.getAllByRole('button', { name: /Kanal Grill/ });
  expect(first).toHaveTextContent(/^Report.*In review.*Spam or advertising.*Review/);
  expect(second).toHaveTextContent(/^Dish.*In review.*Lahmacun.*€6.50/);
  expect(third).toHaveTextContent(/^Claim.*Rejected/);
  expect(fourth).toHaveTextContent(/^New shop.*Approved/);
});

it("shows the moderator's reason", async () => {
  await renderContributions({ 'claims/claim-1': { ...CLAIM, status: 'rejected', reason: 'The proof is blurred.' } });

  expect(screen.getByText('The proof is blurred.')).toBeOnTheScreen();
});

it.each([
  [{ kind: 'duplicate', originalShopName: 'Kanal Grillhaus' }, /Same shop as “Kanal Grillhaus”/],
  [{ kind: 'position', lat: 52.5, lng: 13.42 }, /52.50000, 13.42000/],
  [{ kind: 'address', name: 'Ufer Grill', street: 'Uferweg 12', postcode: '' }, /Ufer GrillUferweg 12$/],
  [{ kind: 'facts', facts: { ...UNKNOWN_FACTS, meats: ['veal', 'lamb'], wifi: false } }, /Veal · LambWi-Fi: No$/],
  [{ kind: 'price', dish: { name: null, category: 'doner', meat: 'veal' }, priceCents: 850 }, /Veal Döner€8.50/],
  [
    { kind: 'hours', intervals: createDailyHoursFixture('11:00', '22:00').intervals.slice(0, 6) },
    /Mon–Sat: 11:00–22:00Sun: Closed/,
  ],
])('shows the correction %j as text', async (correction, expectedText) => {
  await renderContributions({ 'issueReports/report-1': { ...REPORT, issue: correction.kind, correction } });

  expect(screen.getByRole('button', { name: /Kanal Grill/ })).toHaveTextContent(expectedText);
});

it('leads from the empty state to adding a shop', async () => {
  const { user } = await renderContributions({});

  await user.press(screen.getByRole('button', { name: 'Add a shop' }));

  expect(screen.getByRole('heading', { name: 'Where is the shop?' })).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ route: 'Contributions' });

  expect(screen.getByRole('heading', { name: 'Help build the map' })).toBeOnTheScreen();
});
