import { AppError, createBoundsAround, GERMANY_BOUNDS } from '@drehpunkt/domain';
import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';
import { pressButtons } from '../../support/userActions';

const POSITION = { lat: 52.4988, lng: 13.4185 };

async function renderAddShop({ submitShop = jest.fn(), ...options } = {}) {
  const app = await renderApp({
    route: 'AddShop',
    params: { position: POSITION },
    currentUser: createUserFixture(),
    callables: { submitShop },
    ...options,
  });

  const pressButton = (name) => pressButtons(app.user, name);

  async function enterName() {
    await pressButton('The shop is here');
    fireEvent.changeText(await screen.findByLabelText('Shop name'), 'Ufer Döner');
  }

  return { ...app, submitShop, pressButton, enterName };
}

describe('the form', () => {
  it('submits the position under the pin with the entered details', async () => {
    const { user, submitShop, pressButton, enterName } = await renderAddShop();
    fireEvent(screen.getByTestId('map'), 'boundsChange', createBoundsAround({ lat: 52.51, lng: 13.4 }, 100));
    await enterName();
    await pressButton(/Opening hours/);
    await pressButton('Add hours on Monday');
    await pressButton(/Meat, sauces, amenities/);
    await user.press(screen.getByRole('radio', { name: 'Halal: Yes' }));

    await pressButton('Submit shop');

    expect(submitShop.mock.calls[0][0]).toMatchObject({
      name: 'Ufer Döner',
      lat: expect.closeTo(52.51, 6),
      lng: expect.closeTo(13.4, 6),
      facts: { halal: true, wifi: null },
      intervals: [{ weekday: 0, opens: '11:00', closes: '22:00' }],
    });
  });

  it('accepts no position while the map is zoomed out', async () => {
    await renderAddShop();

    fireEvent(screen.getByTestId('map'), 'boundsChange', GERMANY_BOUNDS);

    expect(screen.getByText('Zoom in until you can see the street.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'The shop is here' })).toBeDisabled();
  });

  it('starts zoomed out if it is opened from the map of all Germany', async () => {
    const { pressButton } = await renderAddShop({ route: 'Map', params: undefined });

    await pressButton('Add a shop');

    expect(screen.getByText('Zoom in until you can see the street.')).toBeOnTheScreen();
  });

  it('warns of a shop 22 m away', async () => {
    const { backend, pressButton } = await renderAddShop();
    backend.getDocuments.mockResolvedValueOnce([createShopFixture({ lat: 52.4986 })]);

    await pressButton('The shop is here');

    expect(screen.getByRole('heading', { name: 'Is it already listed?' })).toBeOnTheScreen();
    expect(screen.getByText('Kanal Grill')).toBeOnTheScreen();
  });

  it('does not warn of a shop 33 m away', async () => {
    const { backend, pressButton } = await renderAddShop();
    backend.getDocuments.mockResolvedValueOnce([createShopFixture({ lat: 52.4985 })]);

    await pressButton('The shop is here');

    expect(screen.getByLabelText('Shop name')).toBeOnTheScreen();
  });

  it('keeps the input when the pin is moved after a refusal', async () => {
    const submitShop = jest.fn().mockRejectedValue(new AppError('outside-germany', 'No municipality'));
    const { pressButton, enterName } = await renderAddShop({ submitShop });
    await enterName();
    await pressButton('Submit shop');
    await screen.findByText(/The pin is outside Germany/);

    await pressButton('Move pin');
    await pressButton('The shop is here');

    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Ufer Döner');
  });

  it('repeats the request id after a lost response', async () => {
    const submitShop = jest.fn().mockRejectedValue(new AppError('offline', 'No response'));
    const { pressButton, enterName } = await renderAddShop({ submitShop });
    await enterName();
    await pressButton('Submit shop');

    await pressButton('Submit shop');

    expect(submitShop.mock.calls[1][0].id).toBe(submitShop.mock.calls[0][0].id);
  });

  it('asks before discarding the input', async () => {
    const { pressButton, enterName } = await renderAddShop();
    await enterName();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a pending shop', () => {
  async function renderMapWithPendingShop() {
    const documents = {
      'shops/shop-1': createShopFixture({ status: 'pending', createdBy: 'alice' }),
      'submissions/shop-1': { id: 'shop-1', kind: 'shop', shopId: 'shop-1', status: 'pending' },
    };
    const { backend } = await renderApp({ route: 'Map', currentUser: createUserFixture(), documents });
    await screen.findByRole('button', { name: /^Kanal Grill/ });

    async function applyDecision(status) {
      await act(() => backend.updateDocument('shops/shop-1', { status }));
      await act(() => backend.deleteDocument('submissions/shop-1'));
      await advanceTimers();
    }

    return { applyDecision };
  }

  it("is marked on its creator's map", async () => {
    await renderMapWithPendingShop();

    expect(screen.getByRole('button', { name: /^Kanal Grill.*Pending approval/ })).toBeOnTheScreen();
  });

  it('becomes a regular pin when it is approved', async () => {
    const { applyDecision } = await renderMapWithPendingShop();

    await applyDecision('active');

    expect(screen.getByRole('button', { name: /^Kanal Grill.*Hours unknown/ })).toBeOnTheScreen();
  });

  it('leaves the map when it is rejected', async () => {
    const { applyDecision } = await renderMapWithPendingShop();

    await applyDecision('hidden');

    expect(screen.queryByRole('button', { name: /^Kanal Grill/ })).toBeNull();
  });
});
