import { mapTags } from '../tagMapping';

it('leaves everything unknown without tags', () => {
  const expected = { street: '', postcode: '', meats: [], halal: null, wifi: null, cardPayment: null, seating: null };

  expect(mapTags({})).toEqual(expected);
});

it.each([
  [{ 'addr:street': 'Uferweg', 'addr:housenumber': '12a' }, { street: 'Uferweg 12a' }],
  [{ 'addr:place': 'Alexanderplatz' }, { street: 'Alexanderplatz' }],
  [{ 'addr:housenumber': '12' }, { street: '' }],
  [{ 'addr:postcode': 'D-01069' }, { postcode: '01069' }],
  [{ 'addr:postcode': 'Dresden' }, { postcode: '' }],
  [{ 'diet:vegetarian': 'yes', 'diet:vegan': 'no' }, { meats: ['veggie'] }],
  [{ 'diet:vegan': 'only' }, { meats: ['veggie'] }],
  [{ 'diet:vegetarian': 'no' }, { meats: [] }],
  [{ 'diet:halal': 'only' }, { halal: true }],
  [{ 'diet:halal': 'Yes' }, { halal: true }],
  [{ 'diet:halal': 'no' }, { halal: false }],
  [{ 'diet:halal': 'limited' }, { halal: null }],
  [{ internet_access: 'terminal; wlan' }, { wifi: true }],
  [{ internet_access: 'no' }, { wifi: false }],
  [{ 'payment:girocard': 'yes', 'payment:credit_cards': 'no' }, { cardPayment: true }],
  [{ 'payment:credit_cards': 'no' }, { cardPayment: null }],
  [{ 'payment:debit_cards': 'no' }, { cardPayment: false }],
  [{ 'payment:cash': 'only' }, { cardPayment: false }],
  [{ 'payment:cash': 'yes' }, { cardPayment: null }],
  [{ indoor_seating: 'no', outdoor_seating: 'sidewalk' }, { seating: true }],
  [{ outdoor_seating: 'no' }, { seating: null }],
  [{ indoor_seating: 'no', outdoor_seating: 'no' }, { seating: false }],
  [{ takeaway: 'only' }, { seating: false }],
])('maps %j to %j', (tags, expected) => {
  expect(mapTags(tags)).toMatchObject(expected);
});
