import { array, number, object, type InferType } from 'yup';
import { idSchema, LIMITS, MINUTE_MS, optionalTextSchema, priceCentsSchema } from '../common';
import { MAX_STARS } from '../ratings';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Bounds the number of weeks in a user's stats, and rejects a device clock that was reset. */
export const EARLIEST_VISIT_MS = Date.parse('2020-01-01T00:00:00+01:00');

export const starsSchema = number()
  .required('stars-required')
  .integer('stars-required')
  .min(1, 'stars-required')
  .max(MAX_STARS, 'stars-required');

export const deleteVisitSchema = object({ id: idSchema });
export type DeleteVisitRequest = InferType<typeof deleteVisitSchema>;

export const updateVisitSchema = object({
  id: idSchema,
  /** An active item of the shop, or the id of a standard item, which is created on first use. */
  menuItemId: idSchema,
  stars: starsSchema,
  priceCents: priceCentsSchema.nullable().default(null),
  comment: optionalTextSchema,
  photoIds: array(idSchema)
    .default([])
    .max(LIMITS.photosPerVisit, 'too-many-photos')
    .test('distinct', 'invalid-request', (photoIds) => new Set(photoIds).size === photoIds.length),
  visitedAtMs: number().required('required').integer('invalid-date').min(EARLIEST_VISIT_MS, 'invalid-date'),
});
export type UpdateVisitRequest = InferType<typeof updateVisitSchema>;

/** `id` is random and chosen by the client, so that a retry is recognized. */
export const logVisitSchema = updateVisitSchema.shape({ shopId: idSchema });
export type LogVisitRequest = InferType<typeof logVisitSchema>;

/** A time up to 5 minutes ahead is clock skew, which the server replaces with its own time. */
export function isVisitTimeInFuture(visitedAtMs: number, now: Date): boolean {
  return visitedAtMs > now.getTime() + MAX_CLOCK_SKEW_MS;
}
