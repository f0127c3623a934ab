/** The document `users/{userId}/watchItems/{shopId}`. */
export interface WatchItem {
  userId: string;
  shopId: string;
  createdAtMs: number;
}
