import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Shop } from '@drehpunkt/domain';
import type { ShopWithHours } from './importedFacts';

// prettier-ignore
const OUTPUT_FIELDS: (keyof Shop)[] = [
  'id', 'name', 'lat', 'lng', 'street', 'postcode', 'city', 'state', 'meats', 'sauces', 'halal', 'wifi', 'cardPayment',
  'seating', 'ownerId', 'status', 'ratingAvg', 'ratingCount', 'createdBy',
];

function* generateLines(shops: ShopWithHours[]): Generator<string> {
  for (const { shop, hours } of shops) {
    const fields = Object.fromEntries(OUTPUT_FIELDS.map((field) => [field, shop[field]]));
    yield `${JSON.stringify({ ...fields, openingHours: hours })}\n`;
  }
}

/** Writes one shop a line as JSON. */
export async function writeOutputFile(filePath: string, shops: ShopWithHours[]): Promise<void> {
  await pipeline(Readable.from(generateLines(shops)), createWriteStream(filePath));
}
