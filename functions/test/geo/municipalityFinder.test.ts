import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import { loadMunicipalityFinder } from '../../src/services/geo/municipalityFinder';

let findMunicipality;

beforeAll(async () => {
  findMunicipality = await loadMunicipalityFinder();
});

it.each([
  [52.499, 13.418, '11000000', 'Berlin', 'DE-BE'],
  [48.3985, 9.9925, '08421000', 'Ulm', 'DE-BW'],
  [48.3925, 10.005, '09775135', 'Neu-Ulm', 'DE-BY'],
  [53.545, 8.58, '04012000', 'Bremerhaven', 'DE-HB'],
  [47.697, 8.69, '08335015', 'Büsingen am Hochrhein', 'DE-BW'],
  [54.182, 7.886, '01056025', 'Helgoland', 'DE-SH'],
])('locates %d, %d in %s %s', (lat, lng, municipalityKey, city, state) => {
  expect(findMunicipality({ lat, lng })).toEqual({ municipalityKey, city, state });
});

it.each([
  ['Strasbourg', 48.583, 7.75],
  ['Salzburg', 47.8, 13.04],
  ['the North Sea', 54.5, 7],
])('finds nothing in %s', (_name, lat, lng) => {
  expect(findMunicipality({ lat, lng })).toBeNull();
});

it('agrees with the town list on the centres of the 500 largest towns', () => {
  const towns = listTowns().slice(0, 500);

  const expected = towns.map(({ municipalityKey, name, state }) => ({ municipalityKey, city: name, state }));
  expect(towns.map(findMunicipality)).toEqual(expected);
});
