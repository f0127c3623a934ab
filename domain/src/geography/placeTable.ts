// The compact text format of `towns.generated.json`. No German place name contains a separator.
import type { Coordinates } from '../common';

const ROW_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';

export interface PlaceRow extends Coordinates {
  municipalityKey: string;
  name: string;
  population: number;
}

export interface EncodedPlaceTables {
  towns: string;
  districts: string;
}

export function encodePlaceTable(rows: PlaceRow[]): string {
  return rows
    .map((row) => [row.municipalityKey, row.name, row.lat, row.lng, row.population].join(FIELD_SEPARATOR))
    .join(ROW_SEPARATOR);
}

export function decodePlaceTable(table: string): PlaceRow[] {
  return table.split(ROW_SEPARATOR).map((row) => {
    const [municipalityKey = '', name = '', lat, lng, population] = row.split(FIELD_SEPARATOR);
    return { municipalityKey, name, lat: Number(lat), lng: Number(lng), population: Number(population) };
  });
}
