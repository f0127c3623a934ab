import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useOrderStore } from '../../../src/screens/order/orderStore';
import { renderApp } from '../../support/renderApp';

function renderOrderCard() {
  return renderApp({ route: 'OrderCard', params: { shopId: 'shop-1' }, isOnline: false });
}

it('shows the composed order in German', async () => {
  const { user } = await renderOrderCard();

  await user.press(screen.getByRole('radio', { name: 'Box' }));
  await user.press(screen.getByRole('radio', { name: 'Lamb' }));
  await user.press(screen.getByRole('button', { name: 'Show at the counter' }));

  expect(screen.getByText('Eine Dönerbox mit Lammfleisch, bitte.')).toBeVisible();
});

it('switches the card to Turkish', async () => {
  const { user } = await renderOrderCard();

  await user.press(screen.getByRole('checkbox', { name: 'Cheese' }));
  await user.press(screen.getByRole('button', { name: 'Show at the counter' }));
  await user.press(screen.getByRole('tab', { name: 'Türkçe' }));

  expect(screen.getByText('Soğan ve peynir olsun.')).toBeVisible();
});

it('keeps the selection when returning from the card', async () => {
  const { user } = await renderOrderCard();

  await user.press(screen.getByRole('checkbox', { name: 'Tomato' }));
  await user.press(screen.getByRole('button', { name: 'Show at the counter' }));
  await user.press(screen.getByRole('button', { name: 'Change order' }));

  expect(screen.getByRole('checkbox', { name: 'Tomato' })).not.toBeChecked();
});

it('restores an order stored in format version 1', async () => {
  const order = { category: 'plate', meat: 'veggie', sauces: ['mango'], salad: [], toppings: [] };
  await AsyncStorage.setItem('order', JSON.stringify({ version: 1, state: { order } }));
  await useOrderStore.persist.rehydrate();

  await renderOrderCard();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Mango');
});
