import { GERMANY_BOUNDS, selectListOrigin } from '../../src';

const CENTER = { lat: 52.5, lng: 13.5 };
const STREET_BOUNDS = { south: 52.49, north: 52.51, west: 13.49, east: 13.51 };
const HAMBURG = { lat: 53.55, lng: 10 };

it('selects the map centre without a user position', () => {
  expect(selectListOrigin(STREET_BOUNDS, null)).toEqual(CENTER);
});

it('selects the map centre when the user is in another city', () => {
  expect(selectListOrigin(STREET_BOUNDS, HAMBURG)).toEqual(CENTER);
});

it('selects a user position that the map shows', () => {
  expect(selectListOrigin(GERMANY_BOUNDS, HAMBURG)).toBe(HAMBURG);
});

it('selects a user position just outside the map', () => {
  const userPosition = { lat: 52.53, lng: 13.5 };

  expect(selectListOrigin(STREET_BOUNDS, userPosition)).toBe(userPosition);
});
