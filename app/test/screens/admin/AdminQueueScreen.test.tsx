import { AppError, createBoundsAround, createStandardMenuItem } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { CONTENT, ITEM, renderAdminScreen, REVIEW, SHOP_REFERENCE } from './adminScreenDriver';

const CLAIM = { ...ITEM, street: '', role: 'manager', phoneNote: 'After 15:00', proofPhotoId: 'proof' };
const REPORT = { ...ITEM, target: REVIEW, issue: 'spam', text: '', correction: null, shop: SHOP_REFERENCE };

async function renderQueue(kindName: RegExp, documents: object, callables = {}) {
  const app = await renderAdminScreen('AdminQueue', { documents, callables });
  await app.pressControl(kindName, 'radio');
  await advanceTimers(300);
  return app;
}

function renderClaim(fields = {}) {
  return renderAdminScreen('AdminQueue', { documents: { 'claims/item-1': { ...CLAIM, ...fields } } });
}

it("shows the count, and a claim's proof and phone note", async () => {
  await renderClaim();

  expect(screen.getByRole('radio', { name: 'Claims · 1' })).toBeChecked();
  expect(screen.getByRole('button', { name: /proof/i })).toBeOnTheScreen();
  expect(screen.getByText('After 15:00')).toBeOnTheScreen();
});

it('offers no decision on the own claim', async () => {
  await renderClaim({ userId: 'moderator' });

  expect(screen.getByText(/^This is your own claim/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('approves the item that was chosen from the list', async () => {
  const documents = { 'claims/item-1': CLAIM, 'claims/item-2': { ...CLAIM, id: 'item-2', shopName: 'Hafen Kebap' } };
  const { pressControl, confirmAction, writeCallable } = await renderAdminScreen('AdminQueue', { documents });

  await pressControl(/Hafen Kebap/);
  await confirmAction('Approve');

  expect(writeCallable).toHaveBeenCalledWith({ kind: 'claim', id: 'item-2', action: 'approve', reason: '' });
});

it('sends no rejection without a reason', async () => {
  const { confirmAction, writeCallable } = await renderClaim();

  await confirmAction('Reject');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(writeCallable).not.toHaveBeenCalled();
});

it('keeps the reason when the decision fails offline', async () => {
  const { confirmAction, writeCallable } = await renderClaim();
  writeCallable.mockRejectedValue(new AppError('offline', 'Timeout'));

  await confirmAction('Reject', 'Unreadable');

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Unreadable');
});

it('says that another moderator decided first, and drops the item', async () => {
  const { backend, confirmAction, writeCallable } = await renderClaim();
  writeCallable.mockRejectedValue(new AppError('already-decided', 'The status is approved'));
  backend.getDocuments.mockResolvedValue([]);

  await confirmAction('Approve');

  expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

it.each([
  ['Ufer Döner', 22, /^“Kanal Grill” is 22\sm away/],
  ['KANAL GRILL', 89, /^“Kanal Grill” is 89\sm away/],
  ['Ufer Döner', 89, /^No duplicate found/],
])('checks the new shop %s, %d m from Kanal Grill, for a duplicate', async (shopName, distanceMeters, expected) => {
  const listedShop = createShopFixture();
  const position = { lat: createBoundsAround(listedShop, distanceMeters).north, lng: listedShop.lng };
  const { backend, pressControl } = await renderAdminScreen('AdminQueue');
  // The queue is read first, then each geohash range, of which only one holds the listed shop.
  backend.getDocuments
    .mockResolvedValueOnce([{ ...ITEM, ...position, kind: 'shop', shopName, postcode: '' }])
    .mockResolvedValueOnce([listedShop])
    .mockResolvedValue([]);

  await pressControl(/^Shops/, 'radio');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows a reported dish beside the current menu', async () => {
  await renderQueue(/^Dishes/, {
    'submissions/item-1': {
      ...ITEM,
      kind: 'menuItem',
      name: 'Adana',
      category: 'durum',
      meat: 'lamb',
      priceCents: 900,
    },
    'shops/shop-1/menuItems/doner-veal': createStandardMenuItem('shop-1', 'doner', 'veal'),
  });

  expect(screen.getByText('€9.00')).toBeOnTheScreen();
  expect(screen.getByText('Veal Döner')).toBeOnTheScreen();
});

it('shows the current and the proposed value of a correction', async () => {
  const correction = { kind: 'hours', intervals: createDailyHoursFixture('12:00', '20:00').intervals };

  await renderQueue(/^Reports/, {
    'issueReports/item-1': { ...REPORT, target: { kind: 'shop', shopId: 'shop-1' }, issue: 'hours', correction },
    'openingHours/shop-1': createDailyHoursFixture('11:00', '22:00'),
  });

  expect(screen.getByText(/11:00–22:00/)).toBeOnTheScreen();
  expect(screen.getByText(/12:00–20:00/)).toBeOnTheScreen();
});

it("hides a reported review with the reporter's issue as the default reason", async () => {
  const { confirmAction, writeCallable } = await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT });

  await confirmAction('Hide');

  expect(writeCallable).toHaveBeenCalledWith({
    kind: 'report',
    id: 'item-1',
    action: 'approve',
    reason: 'Spam or advertising',
  });
});

it('suspends the author of a reported review', async () => {
  const { confirmAction, writeCallable } = await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT });

  await confirmAction('Suspend', 'Spam');

  expect(writeCallable).toHaveBeenCalledWith({ target: REVIEW, action: 'suspend', reason: 'Spam' });
});

it.each([
  ['Buy followers', CONTENT],
  ['This content is already hidden.', { ...CONTENT, isHidden: true }],
  ['This content has been deleted since.', null],
])('shows "%s" for reported content in that state', async (expected, content) => {
  await renderQueue(/^Reports/, { 'issueReports/item-1': REPORT }, { getModeratedContent: () => content });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
