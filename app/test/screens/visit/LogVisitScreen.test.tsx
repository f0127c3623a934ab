import { createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateCachedShop } from '../../../src/catalog/cachedShops';
import { advanceTimers } from '../../support/advanceTimers';
import { createUploadRefusal } from '../../support/fakePhotoServices';
import { createPriceFixture, renderVisitScreen } from './visitScreenDriver';

async function renderRatedForm(options) {
  const app = await renderVisitScreen(options);
  await app.rateVealDoner();
  return app;
}

describe('form', () => {
  it('sends the entered visit', async () => {
    const app = await renderRatedForm();
    await app.enterText('Paid', '٧٫٥٠');
    await app.enterText('Comment', ' <b>{{count}} ');

    await app.pressButton('Save visit');

    expect(app.listRequests('logVisit')).toMatchObject([
      { shopId: 'shop-1', stars: 4, menuItemId: 'doner-veal', priceCents: 750, comment: '<b>{{count}}', photoIds: [] },
    ]);
  });

  it('requires stars and a dish', async () => {
    const app = await renderVisitScreen();

    await app.pressButton('Save visit');

    expect(screen.getByText('Choose 1 to 5 stars.')).toBeVisible();
    expect(screen.getByText('Choose a dish.')).toBeVisible();
  });

  it("preselects the shop's only meat", async () => {
    const app = await renderVisitScreen({ shop: { meats: ['chicken'] } });

    await app.selectOption('Dürüm');

    expect(screen.getByRole('radio', { name: 'Chicken' })).toBeChecked();
  });

  it('refuses a time in the future', async () => {
    const app = await renderRatedForm();
    await app.pressButton('When: Now');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-09T14:00:00+01:00'));

    await app.pressButton('Save visit');

    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
  });

  it('queues a visit offline at a shop that is only in the cache', async () => {
    const app = await renderVisitScreen({ isOnline: false, documents: { 'shops/shop-1': null } });
    act(() => updateCachedShop(createShopSummaryFixture()));
    await app.rateVealDoner();

    await app.pressButton('Save visit');

    expect(await screen.findByText('Pending sync')).toBeVisible();
  });

  it('shows "Pending sync" within 3 s when the server never answers', async () => {
    const app = await renderRatedForm({ callables: { logVisit: () => new Promise(() => {}) } });

    await app.pressButton('Save visit');
    await advanceTimers(2500);

    expect(screen.getByText('Pending sync')).toBeVisible();
  });

  it('keeps the input when the device cannot store the visit', async () => {
    const app = await renderRatedForm();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await app.pressButton('Save visit');

    expect(await screen.findByText(/Something went wrong/)).toBeVisible();
    expect(screen.getByRole('radio', { name: '4 of 5 stars' })).toBeChecked();
  });

  it('asks before a changed form is closed', async () => {
    const app = await renderRatedForm();

    await app.pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it.each([
    ['the owner', { shop: { ownerId: 'alice' } }, /Owners can’t rate their own shop/],
    ['a guest', { currentUser: null }, /Sign in to log visits/],
    ['a missing shop', { documents: { 'shops/shop-1': null } }, /isn’t listed any more/],
  ])('shows an explanation instead of the form for %s', async (_name, options, expected) => {
    await renderVisitScreen(options);

    expect(await screen.findByText(expected)).toBeVisible();
    expect(screen.queryByText('Save visit')).toBeNull();
  });
});

describe('price', () => {
  async function submitPrice(priceText, options) {
    const app = await renderRatedForm(options);
    await app.enterText('Paid', priceText);
    await app.pressButton('Save visit');
    return app;
  }

  it('refuses €25 where the döner costs €7', async () => {
    const app = await submitPrice('25');

    expect(screen.getByText('The current price is €7.00')).toBeVisible();
    expect(app.listRequests('logVisit')).toEqual([]);
  });

  it('saves without a refused price on request', async () => {
    const app = await submitPrice('25');

    await app.pressButton('Save without price');

    expect(app.listRequests('logVisit')).toMatchObject([{ priceCents: null }]);
  });

  it("compares with a named item's own price", async () => {
    const item = {
      id: 'family',
      name: 'Family plate',
      category: 'plate',
      meat: 'lamb',
      price: createPriceFixture(2400),
    };
    const app = await renderRatedForm({ documents: { 'shops/shop-1/menuItems/family': item } });
    await app.selectOption('Family plate');
    await app.enterText('Paid', '25');

    await app.pressButton('Save visit');

    expect(app.listRequests('logVisit')).toMatchObject([{ menuItemId: 'family', priceCents: 2500 }]);
  });

  it.each([
    ['Yes, that’s right', [{ priceCents: 2500 }]],
    ['Cancel', []],
  ])('follows the answer "%s" about an unusual first price', async (answer, expectedRequests) => {
    const app = await submitPrice('25', { shop: { price: null } });

    await app.pressButton(answer);

    expect(app.listRequests('logVisit')).toMatchObject(expectedRequests);
  });
});

describe('photos', () => {
  async function renderFormWithFailedPhoto() {
    const app = await renderRatedForm();
    await app.addPhoto();
    app.services.photoFiles.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
    await app.addPhoto('Take a photo');
    return app;
  }

  it('shows the progress of an upload', async () => {
    const app = await renderVisitScreen();
    app.services.photoFiles.uploadFile.mockImplementation(
      (_fileName, { onProgress }) => new Promise(() => onProgress(0.4)),
    );

    await app.addPhoto();

    expect(screen.getByRole('progressbar', { name: 'Photo 1 of 1: uploading' })).toHaveAccessibilityValue({ now: 40 });
  });

  it('retries one failed photo', async () => {
    const app = await renderFormWithFailedPhoto();

    await app.pressButton('Photo 2 of 2: retry upload');
    await app.pressButton('Save visit');

    expect(app.listRequests('logVisit')).toMatchObject([{ photoIds: ['photo-1', 'photo-2'] }]);
  });

  it.each([
    ['Save without this photo', [{ photoIds: ['photo-1'] }]],
    ['Keep photos and send later', [{ photoIds: ['photo-1', 'photo-2'] }]],
    ['Cancel', []],
  ])('follows the answer "%s" about a failed photo', async (answer, expectedRequests) => {
    const app = await renderFormWithFailedPhoto();
    await app.pressButton('Save visit');

    await app.pressButton(answer);

    expect(app.listRequests('logVisit')).toMatchObject(expectedRequests);
  });

  it("shows the server's reason for refusing a photo", async () => {
    const app = await renderVisitScreen();
    app.services.photoFiles.uploadFile.mockResolvedValue(createUploadRefusal('photo-daily-limit'));

    await app.addPhoto();

    expect(screen.getByRole('alert')).toHaveTextContent(/100 photos a day/);
  });

  it('takes five photos from a picker that returns six', async () => {
    const app = await renderVisitScreen();
    app.services.imagePicker.openLibrary.mockResolvedValue(Array(6).fill('file:///cache/a.jpg'));

    await app.addPhoto();

    expect(screen.getByText(/Photos · 5 of 5/i)).toBeVisible();
  });

  it('explains an image that cannot be decoded', async () => {
    const app = await renderVisitScreen();
    app.services.photoFiles.importImage.mockRejectedValue(new Error('Unsupported format'));

    await app.addPhoto();

    expect(screen.getByText(/This photo can’t be read/)).toBeOnTheScreen();
  });

  it('offers the system settings when the camera permission is denied', async () => {
    const app = await renderVisitScreen();
    app.services.imagePicker.requestCameraPermission.mockResolvedValue('blocked');
    await app.addPhoto('Take a photo');

    await app.pressButton('Settings');

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });
});
