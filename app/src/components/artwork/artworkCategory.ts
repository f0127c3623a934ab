import { STANDARD_CATEGORIES, type StandardCategory } from '@drehpunkt/domain';

/** Chooses the artwork, and with it the tint, of a shop or user without a photo. Equal ids give equal results. */
export function getArtworkCategory(id: string): StandardCategory {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return STANDARD_CATEGORIES[hash % STANDARD_CATEGORIES.length] ?? 'doner';
}
