interface Post {
  id: string;
  shopId: string;
  authorId: string;
  body: string;
  status: 'active' | 'hidden';
  /** The moderator's reason, shown to the author while the post is hidden. */
  hiddenReason?: string;
  createdAtMs: number;
}

/** The document `shops/{shopId}/news/{id}`. */
export type NewsPost = Post;

/** The document `shops/{shopId}/offers/{id}`. Both dates are inclusive, as `YYYY-MM-DD`. */
export interface Offer extends Post {
  title: string;
  validFrom: string;
  validTo: string;
}

/** The document `ownerReplies/{visitId}`. */
export interface OwnerReply {
  visitId: string;
  shopId: string;
  ownerId: string;
  text: string;
  hidden: boolean;
  /** The moderator's reason, shown to the owner while the reply is hidden. */
  hiddenReason?: string;
  createdAtMs: number;
}

export function isOfferValid(offer: Offer, date: string): boolean {
  return offer.validFrom <= date && date <= offer.validTo;
}
