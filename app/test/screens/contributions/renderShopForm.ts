import { createStandardMenuItem } from '@drehpunkt/domain';
import { createHoursFixture, createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

export const FRIDAY_HOURS = { weekday: 4, opens: '11:00', closes: '02:00' };

const PRICE = { priceCents: 700, source: 'community', reportCount: 1, reportDate: '2027-01-09' } as const;
const DOCUMENTS = {
  'shops/shop-1': createShopFixture({ postcode: '10999', halal: true, price: PRICE }),
  'shops/shop-1/menuItems/doner-veal': { ...createStandardMenuItem('shop-1', 'doner', 'veal'), price: PRICE },
  'openingHours/shop-1': createHoursFixture(FRIDAY_HOURS),
};

/** Renders a form about `shop-1`, whose only dish is a veal döner for €7.00, for a signed-in user. */
export async function renderShopForm(options) {
  const app = await renderApp({ currentUser: createUserFixture(), documents: DOCUMENTS, ...options });

  return {
    ...app,
    pressButton: (name) => pressControl(app.user, 'button', name),
    selectRadio: (name) => pressControl(app.user, 'radio', name),
  };
}
