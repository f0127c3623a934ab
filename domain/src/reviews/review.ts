import { getBerlinMonth } from '../common';
import type { PhotoReference } from '../media';
import type { Dish, OwnerReply } from '../shops';
import type { Visit } from '../visits';

/** The public view of a visit. It must not identify the author's account or the day and time of the visit. */
export interface Review {
  /** The visit's random id. */
  id: string;
  displayName: string;
  /** `YYYY-MM` */
  month: string;
  stars: number;
  dish: Dish;
  comment: string;
  photos: PhotoReference[];
  replyText: string | null;
  /** True if the caller is the author. */
  isOwn: boolean;
}

interface ReviewSources {
  visit: Visit;
  displayName: string;
  reply: OwnerReply | undefined;
  /** `null` for a guest. */
  callerId: string | null;
}

export function createReview({ visit, displayName, reply, callerId }: ReviewSources): Review {
  return {
    id: visit.id,
    displayName,
    month: getBerlinMonth(new Date(visit.visitedAtMs)),
    stars: visit.stars,
    dish: visit.dish,
    comment: visit.comment,
    photos: visit.photos,
    replyText: reply && !reply.hidden ? reply.text : null,
    isOwn: visit.userId === callerId,
  };
}
