import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';

export const SHOP = createShopFixture({ ownerId: 'alice', ratingAvg: 4.6, ratingCount: 12 });

/** Renders `route` for the owner of `shop-1`. */
export async function renderOwnerScreen(route: string, { documents = {}, ...options } = {}) {
  const app = await renderApp({
    route,
    params: { shopId: SHOP.id },
    currentUser: createUserFixture(),
    documents: { 'shops/shop-1': SHOP, ...documents },
    ...options,
  });

  /** A sheet renders last, so its control wins over one with the same name below it. */
  async function pressControl(name: string | RegExp, role = 'button') {
    await app.user.press(screen.getAllByRole(role, { name }).at(-1));
    await advanceTimers(300);
  }

  return {
    ...app,
    pressControl,
    /** Testing Library treats two stacked modal sheets as hiding each other. */
    async confirmDeletion() {
      await app.user.press(screen.getByText('Delete', { includeHiddenElements: true }));
      await advanceTimers(300);
    },
    enterText: (label: string, text: string) => app.user.paste(screen.getByLabelText(label), text),
    /** `berlinTime` is `YYYY-MM-DDTHH:MM` in winter. */
    async pickTime(fieldName: RegExp, berlinTime: string) {
      await pressControl(fieldName);
      fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(`${berlinTime}:00+01:00`));
      await advanceTimers();
    },
  };
}
