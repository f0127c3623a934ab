import { encodePlaceTable, type EncodedPlaceTables, type PlaceRow } from '@drehpunkt/domain/src/geography/placeTable';
import whichPolygon from 'which-polygon';
import { listPolygons, roundDegrees } from './outlines';
import type { Area, Settlement } from './sources';

const UNINHABITED_AREA_TYPE = 'Gemeindefreies Gebiet';
/** District names that need their city's name in front, as in `Hamburg-Nord`. */
const COMPASS_NAME_PATTERN = /^(Nord|Ost|Süd|West|Mitte)$/;

function sortByPopulation<Place extends { population: number }>(places: Place[]): Place[] {
  return places.toSorted((first, second) => second.population - first.population);
}

/**
 * The position decides, because GeoNames knows mergers that are newer than the boundaries. Its key is used
 * only for the town itself, whose rounded position can lie just across the border.
 */
function groupByMunicipality(settlements: Settlement[], areas: Area[]): Map<string, Settlement[]> {
  const findArea = whichPolygon({ type: 'FeatureCollection', features: areas });
  const namesByKey = new Map(areas.map(({ properties }) => [properties.AGS, properties.GEN]));
  const groups = new Map<string, Settlement[]>();
  for (const settlement of sortByPopulation(settlements)) {
    const { muniSub = '', name, loc } = settlement;
    const key = namesByKey.get(muniSub)?.startsWith(name) ? muniSub : findArea(loc.coordinates)?.AGS;
    if (key) groups.set(key, [...(groups.get(key) ?? []), settlement]);
  }
  return groups;
}

/** The two sources spell names differently ("Munich", "Freiburg"), so the seat or the largest settlement stands in. */
function findTownCentre(townName: string, settlements: Settlement[]): Settlement | undefined {
  return (
    settlements.find(({ name }) => name === townName) ??
    settlements.find(({ name }) => townName.startsWith(name)) ??
    settlements.find(({ featureCode }) => /^PPL[AC]/.test(featureCode)) ??
    settlements[0]
  );
}

function createSettlementRow(municipalityKey: string, name: string, { loc, population }: Settlement): PlaceRow {
  const [lng, lat] = loc.coordinates;
  return { municipalityKey, name, lat: roundDegrees(lat, 3), lng: roundDegrees(lng, 3), population };
}

/** For villages that GeoNames omits: the mean vertex of the longest outer ring. */
function createAreaRow({ properties, geometry }: Area): PlaceRow {
  const outerRings = listPolygons(geometry).map(([outerRing = []]) => outerRing);
  const ring = outerRings.reduce((longest, candidate) => (candidate.length > longest.length ? candidate : longest));
  const meanLng = ring.reduce((sum, [lng = 0]) => sum + lng, 0) / ring.length;
  const meanLat = ring.reduce((sum, [, lat = 0]) => sum + lat, 0) / ring.length;
  const centre = { lat: roundDegrees(meanLat, 2), lng: roundDegrees(meanLng, 2) };
  return { municipalityKey: properties.AGS, name: properties.GEN, ...centre, population: 0 };
}

function removeCityPrefix(districtName: string, city: string): string {
  const hasPrefix = districtName.startsWith(`${city} `) || districtName.startsWith(`${city}-`);
  const suffix = districtName.slice(city.length + 1);
  return hasPrefix && !COMPASS_NAME_PATTERN.test(suffix) ? suffix : districtName;
}

function createDistrictRows({ properties }: Area, districts: Settlement[]): PlaceRow[] {
  const rowsByName = new Map<string, PlaceRow>();
  for (const district of districts) {
    const name = removeCityPrefix(district.name, properties.GEN);
    if (name !== properties.GEN) rowsByName.set(name, createSettlementRow(properties.AGS, name, district));
  }
  return [...rowsByName.values()];
}

export function buildPlaceTables(municipalities: Area[], settlements: Settlement[]): EncodedPlaceTables {
  const areas = municipalities.filter((area) => area.properties.BEZ !== UNINHABITED_AREA_TYPE);
  const settlementsByKey = groupByMunicipality(settlements, areas);
  const towns: PlaceRow[] = [];
  const districts: PlaceRow[] = [];
  for (const area of areas) {
    const { AGS: municipalityKey, GEN: name } = area.properties;
    const townSettlements = settlementsByKey.get(municipalityKey) ?? [];
    const centre = findTownCentre(name, townSettlements);
    // A settlement that is larger than the town belongs to a neighbouring city and is misplaced in GeoNames.
    const smallerSettlements = townSettlements.filter(({ population }) => population < (centre?.population ?? 0));
    towns.push(centre ? createSettlementRow(municipalityKey, name, centre) : createAreaRow(area));
    districts.push(...createDistrictRows(area, smallerSettlements));
  }
  return { towns: encodePlaceTable(sortByPopulation(towns)), districts: encodePlaceTable(sortByPopulation(districts)) };
}
