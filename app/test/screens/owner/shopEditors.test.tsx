import { createStandardMenuItem } from '@drehpunkt/domain';
import { createHoursFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { renderOwnerScreen } from './ownerScreenDriver';

describe('OwnerHoursScreen', () => {
  const LUNCH = { weekday: 0, opens: '11:00', closes: '15:00' };

  async function renderHours(hours = createHoursFixture(LUNCH)) {
    const setOpeningHours = jest.fn();
    const options = { documents: { 'openingHours/shop-1': hours }, callables: { setOpeningHours } };
    const app = await renderOwnerScreen('OwnerHours', options);

    async function saveHours() {
      await app.pressControl('Save');
      return setOpeningHours.mock.lastCall?.[0];
    }
    return { ...app, saveHours };
  }

  it('saves a second interval that ends after midnight', async () => {
    const { pressControl, pickTime, saveHours } = await renderHours();

    await pressControl('Add hours on Monday');
    await pickTime(/Monday closes: 22:00/, '2024-01-01T02:00');

    expect((await saveHours()).intervals).toEqual([LUNCH, { weekday: 0, opens: '17:00', closes: '02:00' }]);
  });

  it('shows an overlap at once and does not save it', async () => {
    const { pressControl, pickTime, saveHours } = await renderHours();

    await pressControl('Add hours on Monday');
    await pickTime(/Monday opens: 17:00/, '2024-01-01T14:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/These times overlap/);
    expect(await saveHours()).toBeUndefined();
  });

  it('offers no fourth interval', async () => {
    const { pressControl } = await renderHours();

    await pressControl('Add hours on Monday');
    await pressControl('Add hours on Monday');

    expect(screen.queryByRole('button', { name: 'Add hours on Monday' })).toBeNull();
  });

  it('replaces the hours of the selected days with a copy', async () => {
    const { pressControl, saveHours } = await renderHours(
      createHoursFixture(LUNCH, { weekday: 1, opens: '08:00', closes: '09:00' }),
    );

    await pressControl('Copy Monday to other days');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Copy hours');

    expect((await saveHours()).intervals).toEqual([0, 1, 2, 3, 4, 5].map((weekday) => ({ ...LUNCH, weekday })));
  });

  it('adds every day of a closure', async () => {
    const { pressControl, pickTime, saveHours } = await renderHours();

    await pressControl('Add closure days');
    await pickTime(/First day/, '2027-02-27T12:00');
    await pickTime(/Last day/, '2027-03-01T12:00');
    await pressControl('Add days');

    expect((await saveHours()).closureDays).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
  });

  it('names the limit for a closure that is too long', async () => {
    const { pressControl, pickTime } = await renderHours();

    await pressControl('Add closure days');
    await pickTime(/Last day/, '2030-01-01T12:00');

    expect(screen.getByText('You can plan at most 60 closure days.')).toBeOnTheScreen();
  });
});

describe('OwnerFactsScreen', () => {
  it('saves yes, no and unknown as different values', async () => {
    const setShopFacts = jest.fn();
    const { pressControl } = await renderOwnerScreen('OwnerFacts', { callables: { setShopFacts } });

    await pressControl('Lamb', 'checkbox');
    await pressControl('Halal: Yes', 'radio');
    await pressControl('Wi-Fi: No', 'radio');
    await pressControl('Save');

    expect(setShopFacts).toHaveBeenCalledWith({
      shopId: 'shop-1',
      meats: ['lamb'],
      sauces: [],
      halal: true,
      wifi: false,
      cardPayment: null,
      seating: null,
    });
  });

  it('asks before changes are discarded', async () => {
    const { pressControl } = await renderOwnerScreen('OwnerFacts');

    await pressControl('Lamb', 'checkbox');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('OwnerMenuScreen', () => {
  async function renderMenu() {
    const price = { priceCents: 750, source: 'owner', reportCount: 1, reportDate: '2027-01-01' };
    const documents = {
      'shops/shop-1/menuItems/doner-veal': { ...createStandardMenuItem('shop-1', 'doner', 'veal'), price },
    };
    const callables = { setVerifiedPrice: jest.fn(), addMenuItem: jest.fn(), removeMenuItem: jest.fn() };
    const app = await renderOwnerScreen('OwnerMenu', { documents, callables });
    await screen.findByText('Veal Döner');
    return { ...app, ...callables };
  }

  it('shows when a verified price expires', async () => {
    await renderMenu();

    expect(screen.getByText('Expires 1 Apr 2027')).toBeOnTheScreen();
  });

  it('saves a price typed with a comma', async () => {
    const { pressControl, enterText, setVerifiedPrice } = await renderMenu();

    await pressControl(/Veal Döner/);
    await enterText('Price', '8,5');
    await pressControl('Save price');

    expect(setVerifiedPrice).toHaveBeenCalledWith({ shopId: 'shop-1', menuItemId: 'doner-veal', priceCents: 850 });
  });

  it('adds a named dish', async () => {
    const { pressControl, enterText, addMenuItem } = await renderMenu();

    await pressControl('Add dish');
    await pressControl('Other', 'radio');
    await pressControl('Lamb', 'radio');
    await enterText('Name', 'Lahmacun');
    await enterText('Price', '4.50');
    await pressControl('Add to menu');

    expect(addMenuItem).toHaveBeenCalledWith({
      shopId: 'shop-1',
      name: 'Lahmacun',
      category: 'other',
      meat: 'lamb',
      priceCents: 450,
    });
  });

  it('removes a dish after a confirmation', async () => {
    const { pressControl, confirmDeletion, removeMenuItem } = await renderMenu();

    await pressControl(/Veal Döner/);
    await pressControl('Remove from menu');
    await confirmDeletion();

    expect(removeMenuItem).toHaveBeenCalledWith({ shopId: 'shop-1', menuItemId: 'doner-veal' });
  });
});
