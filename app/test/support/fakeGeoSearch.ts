const TOWNS = [
  { municipalityKey: '11000000', city: 'Berlin', state: 'DE-BE', lat: 52.52, lng: 13.41 },
  { municipalityKey: '02000000', city: 'Hamburg', state: 'DE-HH', lat: 53.55, lng: 10 },
  { municipalityKey: '05515000', city: 'Münster', state: 'DE-NW', lat: 51.96, lng: 7.63 },
  { municipalityKey: '09779187', city: 'Münster', state: 'DE-BY', lat: 48.62, lng: 10.9 },
];

const TOWN_RESULTS = TOWNS.map((location) => ({
  kind: 'town',
  id: location.municipalityKey,
  name: location.city,
  address: '',
  location,
}));

/** A GeoSearch that returns those of `results` whose name starts with the text, ignoring case. */
export function createFakeGeoSearch(results = TOWN_RESULTS) {
  function findResults(text) {
    return text === '' ? [] : results.filter(({ name }) => name.toLowerCase().startsWith(text.toLowerCase()));
  }

  return {
    searchAll: jest.fn(async (text) => findResults(text)),
    searchTowns: jest.fn(async (text) => findResults(text).filter(({ kind }) => kind === 'town')),
  };
}
