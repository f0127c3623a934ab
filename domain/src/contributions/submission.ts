import type { Coordinates } from '../common';
import { normalizeSearchText } from '../search';
import type { Category, Meat, Shop } from '../shops';

export type ContributionStatus = 'pending' | 'approved' | 'rejected';

/** What every document that awaits a moderator's decision has. Its author can read all of it. */
export interface ContributionFields {
  /** Chosen by the client, so that a repeated request creates nothing. */
  id: string;
  userId: string;
  handle: string;
  status: ContributionStatus;
  /** The moderator's reason; `null` while pending. */
  reason: string | null;
  createdAtMs: number;
}

/** Repeats the shop's name and city, so that lists need no further reads. */
export interface ShopReference {
  shopId: string;
  shopName: string;
  city: string;
}

/** `shopId` equals `id`. The proposed facts and hours are in the pending shop's own documents. */
export interface ShopSubmission extends ContributionFields, ShopReference, Coordinates {
  kind: 'shop';
  street: string;
  postcode: string;
}

/** `id` is also the id of the pending menu item. `priceCents` becomes a price report only at approval. */
export interface MenuItemSubmission extends ContributionFields, ShopReference {
  kind: 'menuItem';
  name: string;
  category: Category;
  meat: Meat;
  priceCents: number;
}

/** The document `submissions/{id}`. */
export type Submission = ShopSubmission | MenuItemSubmission;

export function createShopReference({ id, name, city }: Shop): ShopReference {
  return { shopId: id, shopName: name, city };
}

/** Ignores case, accents and punctuation. A name in a script that normalization removes is compared as typed. */
export function isSameDishName(first: string, second: string): boolean {
  return (normalizeSearchText(first) || first) === (normalizeSearchText(second) || second);
}
