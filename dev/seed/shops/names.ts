// Invented names and addresses. A match with a real shop is a coincidence.
import type { Shop, StateCode } from '@drehpunkt/domain';
import type { Random } from './random';

// prettier-ignore
const NAME_PREFIXES = [
  'Adana', 'Akdeniz', 'Altstadt', 'Anadolu', 'Antalya', 'Ararat', 'Aslan', 'Bereket', 'Bodrum', 'Brunnen', 'Campus',
  'Çınar', 'City', 'Dicle', 'Dostlar', 'Efes', 'Ege', 'Fırat', 'Galata', 'Goldhorn', 'Güneş', 'Harran', 'Hisar',
  'Işık', 'İstanbul', 'İzmir', 'Kapadokya', 'Karadeniz', 'Kervan', 'Kiez', 'Köşem', 'Lale', 'Lezzet', 'Linden',
  'Mardin', 'Markt', 'Marmara', 'Merhaba', 'Nazar', 'Nemrut', 'Olive', 'Orient', 'Öz Urfa', 'Pamukkale', 'Paşa',
  'Pınar', 'Rathaus', 'Safran', 'Saray', 'Sesam', 'Sofra', 'Stern', 'Sultan', 'Sumak', 'Taksim', 'Toros', 'Zeytin',
];
// prettier-ignore
const NAME_SUFFIXES = [
  'Döner', 'Döner', 'Döner', 'Grill', 'Grill', 'Kebap', 'Kebap', 'Imbiss', 'Bistro', 'Kebap Haus', 'Grillhaus',
  'Dürüm', 'Döner & Pizza', 'Gemüse Kebap', 'Ocakbaşı', 'Döner-Treff',
];
// prettier-ignore
const STREET_NAMES = [
  'Hauptstraße', 'Bahnhofstraße', 'Marktstraße', 'Lange Straße', 'Am Markt', 'Kaiserstraße', 'Poststraße',
  'Schillerstraße', 'Goethestraße', 'Lindenallee', 'Karl-Marx-Straße', 'Friedrich-Ebert-Straße', 'Breite Straße',
  'Mühlenweg', 'Gartenstraße', 'Schulstraße', 'Ringstraße', 'Brückenstraße', 'Rathausplatz', 'Uferweg', 'Parkstraße',
  'Kirchgasse', 'Wilhelmstraße', 'Luisenstraße', 'Bergstraße', 'Hafenstraße', 'Kastanienallee', 'Steinweg',
];

/** Leading digits that are in use in each area. */
// prettier-ignore
const POSTCODE_PREFIXES_BY_STATE: Record<StateCode, string> = {
  'DE-SH': '24', 'DE-HH': '22', 'DE-NI': '30', 'DE-HB': '28', 'DE-NW': '50', 'DE-HE': '60', 'DE-RP': '55', 'DE-BW': '70',
  'DE-BY': '80', 'DE-SL': '66', 'DE-BE': '10', 'DE-BB': '14', 'DE-MV': '18', 'DE-SN': '04', 'DE-ST': '06', 'DE-TH': '99',
};
const POSTCODE_CELLS_PER_DEGREE = 40;

export function generateShopName(random: Random): string {
  return `${random.pickItem(NAME_PREFIXES)} ${random.pickItem(NAME_SUFFIXES)}`;
}

export function generateDistinctShopNames(random: Random, nameCount: number): string[] {
  const names = new Set<string>();
  while (names.size < nameCount) names.add(generateShopName(random));
  return [...names];
}

export function generateStreet(random: Random): string {
  return `${random.pickItem(STREET_NAMES)} ${random.nextInteger(1, 120)}`;
}

/** Shops in the same grid cell, about 2 km wide, share a postcode. */
export function derivePostcode({ lat, lng, state }: Pick<Shop, 'lat' | 'lng' | 'state'>): string {
  const row = Math.floor(lat * POSTCODE_CELLS_PER_DEGREE) % 30;
  const column = Math.floor(lng * POSTCODE_CELLS_PER_DEGREE) % 30;
  return `${POSTCODE_PREFIXES_BY_STATE[state]}${100 + row * 30 + column}`;
}
