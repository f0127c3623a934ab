import type { PhotoReference } from '../media';
import type { Dish, Municipality } from '../shops';

/** The document `visits/{id}`. It repeats the shop's name and city and the dish, so lists need no further reads. */
export interface Visit extends Municipality {
  id: string;
  userId: string;
  shopId: string;
  shopName: string;
  menuItemId: string;
  dish: Dish;
  stars: number;
  priceCents: number | null;
  comment: string;
  photos: PhotoReference[];
  visitedAtMs: number;
  createdAtMs: number;
  hidden: boolean;
  /** The moderator's reason, shown to the author; `null` unless `hidden`. */
  hiddenReason: string | null;
  /** True while `ownerReplies/{id}` exists, so that unanswered reviews can be queried. */
  hasReply: boolean;
}
