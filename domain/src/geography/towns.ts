// © GeoBasis-DE / BKG 2016 (names and keys) and GeoNames, CC BY 4.0 (centres, districts and population).
import { getStateCode } from './municipalityKey';
import { decodePlaceTable, type EncodedPlaceTables, type PlaceRow } from './placeTable';
import type { District, Town } from './town';
import placeTablesJson from './towns.generated.json';

/** Names of large cities in the app's other languages, by German name. */
const TOWN_ALIASES = new Map([
  ['Berlin', ['برلين', 'बर्लिन']],
  ['Hamburg', ['Hambourg', 'Hamburgo', 'هامبورغ', 'हैम्बर्ग']],
  ['München', ['Munich', 'Münih', 'ميونخ', 'म्यूनिख']],
  ['Köln', ['Cologne', 'Colonia', 'كولونيا', 'कोलोन']],
  ['Frankfurt am Main', ['Francfort', 'فرانكفورت', 'फ्रैंकफर्ट']],
  ['Stuttgart', ['شتوتغارت', 'स्टटगार्ट']],
  ['Düsseldorf', ['دوسلدورف', 'डसेलडोर्फ']],
  ['Bremen', ['Brême', 'بريمن']],
  ['Hannover', ['Hanover', 'Hanovre', 'هانوفر']],
  ['Leipzig', ['لايبزيغ']],
  ['Nürnberg', ['Nuremberg', 'نورنبرغ']],
  ['Dresden', ['Dresde', 'درسدن']],
  ['Aachen', ['Aix-la-Chapelle', 'Aquisgrán']],
  ['Braunschweig', ['Brunswick']],
  ['Mainz', ['Mayence', 'Maguncia']],
  ['Saarbrücken', ['Sarrebruck']],
  ['Regensburg', ['Ratisbonne', 'Ratisbona']],
  ['Trier', ['Trèves', 'Tréveris']],
  ['Konstanz', ['Constance', 'Constanza']],
]);

interface Places {
  towns: Town[];
  districts: District[];
}

let cachedPlaces: Places | undefined;

function createTown({ municipalityKey, name, lat, lng, population }: PlaceRow): Town {
  const aliases = TOWN_ALIASES.get(name) ?? [];
  return { municipalityKey, name, aliases, state: getStateCode(municipalityKey), lat, lng, population };
}

function decodePlaces(): Places {
  const tables: EncodedPlaceTables = JSON.parse(placeTablesJson);
  const towns = decodePlaceTable(tables.towns).map(createTown);
  const townsByKey = new Map(towns.map((town) => [town.municipalityKey, town]));
  const districts = decodePlaceTable(tables.districts).flatMap((row) => {
    const town = townsByKey.get(row.municipalityKey);
    return town ? [{ ...row, city: town.name, state: town.state }] : [];
  });
  return { towns, districts };
}

/** Every inhabited municipality, largest first. Callers share the array. */
export function listTowns(): Town[] {
  cachedPlaces ??= decodePlaces();
  return cachedPlaces.towns;
}

/** Districts and incorporated villages, largest first. Callers share the array. */
export function listDistricts(): District[] {
  cachedPlaces ??= decodePlaces();
  return cachedPlaces.districts;
}
