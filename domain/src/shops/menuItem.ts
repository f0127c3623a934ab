import type { Meat } from './attributes';
import type { CurrentPrice, PriceSource } from './shop';

/** Categories that can be chosen at every shop, even with an empty menu. */
export const STANDARD_CATEGORIES = ['doner', 'durum', 'box', 'plate'] as const;
export type StandardCategory = (typeof STANDARD_CATEGORIES)[number];

export const CATEGORIES = [...STANDARD_CATEGORIES, 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Dish {
  /** `null` for a standard item, whose name the app translates from `category` and `meat`. */
  name: string | null;
  category: Category;
  meat: Meat;
}

/** The document `shops/{shopId}/menuItems/{id}`. */
export interface MenuItem extends Dish {
  id: string;
  shopId: string;
  status: 'pending' | 'active' | 'rejected';
  price: CurrentPrice | null;
}

/** The document `shops/{shopId}/priceReports/{id}`. */
export interface PriceReport {
  id: string;
  shopId: string;
  menuItemId: string;
  category: Category;
  priceCents: number;
  source: PriceSource;
  /** `null` once the author's account is deleted. */
  reportedBy: string | null;
  reportedAtMs: number;
  /** Set by an approved correction: the report stays in the monthly history and counts towards no current price. */
  isSuperseded?: boolean;
}

/** The id is deterministic, so concurrent or offline first uses create the same document. */
export function createStandardMenuItem(shopId: string, category: StandardCategory, meat: Meat): MenuItem {
  return { id: `${category}-${meat}`, shopId, name: null, category, meat, status: 'active', price: null };
}
