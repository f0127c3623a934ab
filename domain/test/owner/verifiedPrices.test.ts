import { addDays, createStandardMenuItem, findExpiringPrices } from '../../src';
import { NOW } from '../fixtures';

function createPricedItem(ageDays: number, source = 'owner') {
  const price = { priceCents: 750, source, reportCount: 1, reportDate: addDays('2027-01-09', -ageDays) };
  return { ...createStandardMenuItem('shop-1', 'doner', 'veal'), price };
}

it.each([
  [[75], null],
  [[76], { priceCount: 1, remainingDayCount: 14 }],
  [[10, 80, 84], { priceCount: 2, remainingDayCount: 6 }],
  [[90], { priceCount: 1, remainingDayCount: 1 }],
])('finds the expiring prices among verified prices aged %j days', (agesDays, expected) => {
  const menuItems = agesDays.map((ageDays) => createPricedItem(ageDays));

  expect(findExpiringPrices(menuItems, NOW)).toEqual(expected);
});

it('ignores community prices', () => {
  expect(findExpiringPrices([createPricedItem(85, 'community')], NOW)).toBeNull();
});
