import type { OpeningHours } from '../hours';
import { AMENITIES, MEATS, SAUCES, type Amenity, type ShopSummary, type StateCode } from '../shops';
import { encodeAmenityMask, encodeMask, type CatalogShop } from './catalogShop';

/** Appending a tuple element or a table keeps the version, because decoders ignore both. Any other change raises it. */
export const TILE_FORMAT_VERSION = 1;

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;
const RATING_DECIMALS = 4;

type MunicipalityTuple = [municipalityKey: string, city: string, state: StateCode];
type IntervalTuple = [weekday: number, opens: string, closes: string];
type HoursTuple = [intervalIndexes: number[], closureDays: string[]];
type ShopTuple = [
  id: string,
  name: string,
  lat: number,
  lng: number,
  street: string,
  postcode: string,
  municipalityIndex: number,
  hoursIndex: number,
  meatMask: number,
  sauceMask: number,
  presentAmenityMask: number,
  absentAmenityMask: number,
  priceCents: number | null,
  isPriceVerified: 0 | 1,
  ratingAvg: number,
  ratingCount: number,
  coverPhotoId: string | null,
];

/** Values that shops have in common are stored once and referenced by index. */
interface TileTables {
  municipalities: MunicipalityTuple[];
  intervals: IntervalTuple[];
  hours: HoursTuple[];
  shops: ShopTuple[];
}

/** Returns a function that appends a row to `table` unless an equal row exists, and returns the row's index. */
function createInterner<Row>(table: Row[]): (row: Row) => number {
  const indexByKey = new Map<string, number>();
  return (row) => {
    const key = JSON.stringify(row);
    const index = indexByKey.get(key) ?? table.push(row) - 1;
    indexByKey.set(key, index);
    return index;
  };
}

export function encodeTilePayload(shops: readonly ShopSummary[]): string {
  const tables: TileTables = { municipalities: [], intervals: [], hours: [], shops: [] };
  const internMunicipality = createInterner(tables.municipalities);
  const internInterval = createInterner(tables.intervals);
  const internHours = createInterner(tables.hours);

  tables.shops = shops.map((shop) => [
    shop.id,
    shop.name,
    Number(shop.lat.toFixed(COORDINATE_DECIMALS)),
    Number(shop.lng.toFixed(COORDINATE_DECIMALS)),
    shop.street,
    shop.postcode,
    internMunicipality([shop.municipalityKey, shop.city, shop.state]),
    internHours([
      shop.hours.intervals.map(({ weekday, opens, closes }) => internInterval([weekday, opens, closes])),
      shop.hours.closureDays,
    ]),
    encodeMask(MEATS, shop.meats),
    encodeMask(SAUCES, shop.sauces),
    encodeAmenityMask(shop, true),
    encodeAmenityMask(shop, false),
    shop.priceCents,
    shop.isPriceVerified ? 1 : 0,
    Number(shop.ratingAvg.toFixed(RATING_DECIMALS)),
    shop.ratingCount,
    shop.coverPhotoId,
  ]);
  return JSON.stringify(tables);
}

/** Returns every subset of `values`, at the index of its mask. */
function listSubsets<Value>(values: readonly Value[]): Value[][] {
  return Array.from({ length: 1 << values.length }, (_, mask) => values.filter((_value, bit) => mask & (1 << bit)));
}

const MEATS_BY_MASK = listSubsets(MEATS);
const SAUCES_BY_MASK = listSubsets(SAUCES);
const AMENITY_BITS: Record<Amenity, number> = {
  halal: encodeMask(AMENITIES, ['halal']),
  wifi: encodeMask(AMENITIES, ['wifi']),
  cardPayment: encodeMask(AMENITIES, ['cardPayment']),
  seating: encodeMask(AMENITIES, ['seating']),
};

function getRow<Row>(table: Row[], index: number): Row {
  const row = table[index];
  if (row === undefined) throw new RangeError(`index must be in [0, ${table.length}), received ${index}`);
  return row;
}

function decodeAmenity(tuple: ShopTuple, bit: number): boolean | null {
  if (tuple[10] & bit) return true;
  return tuple[11] & bit ? false : null;
}

/** Reads by index, because array destructuring runs an iterator per shop, which is slow without a JIT compiler. */
function decodeShop(tuple: ShopTuple, municipalities: MunicipalityTuple[], hoursTable: OpeningHours[]): CatalogShop {
  const municipality = getRow(municipalities, tuple[6]);
  return {
    id: tuple[0],
    name: tuple[1],
    lat: tuple[2],
    lng: tuple[3],
    street: tuple[4],
    postcode: tuple[5],
    municipalityKey: municipality[0],
    city: municipality[1],
    state: municipality[2],
    hours: getRow(hoursTable, tuple[7]),
    meatMask: tuple[8],
    sauceMask: tuple[9],
    amenityMask: tuple[10],
    // The modulo drops the bits of meats and sauces that a later release appended.
    meats: getRow(MEATS_BY_MASK, tuple[8] % MEATS_BY_MASK.length),
    sauces: getRow(SAUCES_BY_MASK, tuple[9] % SAUCES_BY_MASK.length),
    halal: decodeAmenity(tuple, AMENITY_BITS.halal),
    wifi: decodeAmenity(tuple, AMENITY_BITS.wifi),
    cardPayment: decodeAmenity(tuple, AMENITY_BITS.cardPayment),
    seating: decodeAmenity(tuple, AMENITY_BITS.seating),
    priceCents: tuple[12],
    isPriceVerified: tuple[13] === 1,
    ratingAvg: tuple[14],
    ratingCount: tuple[15],
    coverPhotoId: tuple[16],
    isPending: false,
  };
}

/** Throws when `payload` is malformed. */
export function decodeTilePayload(payload: string): CatalogShop[] {
  const tables: TileTables = JSON.parse(payload);
  const intervals = tables.intervals.map((tuple) => ({ weekday: tuple[0], opens: tuple[1], closes: tuple[2] }));
  const hoursTable = tables.hours.map((tuple) => ({
    intervals: tuple[0].map((index) => getRow(intervals, index)),
    closureDays: tuple[1],
  }));
  return tables.shops.map((tuple) => decodeShop(tuple, tables.municipalities, hoursTable));
}
