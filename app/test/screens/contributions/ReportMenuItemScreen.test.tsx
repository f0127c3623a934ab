import { AppError } from '@drehpunkt/domain';
import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../support/fakeBackend';
import { renderShopForm } from './renderShopForm';

const ROUTE = { route: 'ReportMenuItem', params: { shopId: 'shop-1' } };

async function submitDish({ name = 'Lahmacun', price = '6,50', submitMenuItem = jest.fn() } = {}) {
  const form = await renderShopForm({ ...ROUTE, callables: { submitMenuItem } });
  fireEvent.changeText(screen.getByLabelText('Dish name'), name);
  await form.selectRadio('Other');
  await form.selectRadio('Lamb');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
  await form.pressButton('Report dish');
  return { ...form, submitMenuItem };
}

it('submits the dish with its price in cents', async () => {
  const { submitMenuItem } = await submitDish();

  expect(submitMenuItem).toHaveBeenCalledWith({
    id: expect.any(String),
    shopId: 'shop-1',
    name: 'Lahmacun',
    category: 'other',
    meat: 'lamb',
    priceCents: 650,
  });
});

it('offers an empty form for another dish', async () => {
  const { pressButton } = await submitDish();

  await pressButton('Report another');

  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('');
});

it.each([
  [{ price: '25' }, /more than three times/],
  [{ price: '6,5,0' }, 'Enter a price such as 7.50.'],
  [{ name: 'veal doener' }, 'This dish is already on the menu.'],
  [{ name: ' ' }, 'Please fill this in.'],
])('refuses %j without a request', async (input, message) => {
  const { submitMenuItem } = await submitDish(input);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(submitMenuItem).not.toHaveBeenCalled();
});

it.each([
  ['menu-item-pending', /already been reported/],
  ['menu-item-daily-limit', /30 dishes a day/],
] as const)('shows the refusal %s and keeps the input', async (code, message) => {
  await submitDish({ submitMenuItem: jest.fn().mockRejectedValue(new AppError(code, 'Refused')) });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Lahmacun');
});

it('loads the shop and its menu with one retry', async () => {
  const documents = { 'users/alice': createUserFixture(), 'shops/shop-1': createShopFixture() };
  const backend = createFakeBackend({ userId: 'alice', documents });
  backend.getDocument.mockRejectedValueOnce(new AppError('offline', 'No response'));
  backend.getDocuments.mockRejectedValueOnce(new AppError('offline', 'No response'));
  const { pressButton } = await renderShopForm({ ...ROUTE, services: { backend } });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Dish name')).toBeOnTheScreen();
});

it('says so if the shop no longer exists', async () => {
  await renderShopForm({ ...ROUTE, documents: {} });

  expect(screen.getByText('This shop isn’t listed any more.')).toBeOnTheScreen();
});
