import { object, type InferType } from 'yup';
import { idSchema } from '../common';

export const listReviewsSchema = object({
  shopId: idSchema,
  /** `nextCursor` of the previous page; `null` for the first page. */
  cursor: idSchema.nullable().default(null),
});
export type ListReviewsRequest = InferType<typeof listReviewsSchema>;
