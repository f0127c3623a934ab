import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/userActions';

export const PLAIN_RESPONSE = { earnedAchievementCodes: [], isPriceRefused: false };

export function createPriceFixture(priceCents) {
  return { priceCents, source: 'community', reportCount: 3, reportDate: '2027-01-05' };
}

/** Renders a visit screen for alice, at a shop whose döner costs €7.00. */
export async function renderVisitScreen({ shop = {}, documents = {}, callables = {}, ...options } = {}) {
  const app = await renderApp({
    route: 'LogVisit',
    params: { shopId: 'shop-1', visitId: 'visit-1' },
    currentUser: createUserFixture(),
    documents: { 'shops/shop-1': createShopFixture({ price: createPriceFixture(700), ...shop }), ...documents },
    callables: {
      logVisit: () => PLAIN_RESPONSE,
      updateVisit: () => PLAIN_RESPONSE,
      deleteVisit: () => null,
      ...callables,
    },
    ...options,
  });

  function pressButton(name) {
    return pressControl(app.user, 'button', name);
  }

  function selectOption(name) {
    return pressControl(app.user, 'radio', name);
  }

  return {
    ...app,
    pressButton,
    selectOption,
    enterText: (label, text) => app.user.paste(screen.getByLabelText(label), text),
    async rateVealDoner() {
      for (const name of ['4 of 5 stars', 'Döner', 'Veal']) await selectOption(name);
    },
    async addPhoto(source = 'Choose from library') {
      await pressButton('Add photo');
      await pressButton(source);
    },
    listRequests: (callableName) =>
      app.backend.callFunction.mock.calls.filter(([name]) => name === callableName).map(([, request]) => request),
  };
}
