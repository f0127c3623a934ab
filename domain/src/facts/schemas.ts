import { array, boolean, object, string, type InferType } from 'yup';
import { idSchema, priceCentsSchema } from '../common';
import { SAUCES } from '../shops';

export const submitFactVoteSchema = object({
  shopId: idSchema,
  /** Merged into the caller's earlier answers. */
  answers: object({
    halal: boolean(),
    cardPayment: boolean(),
    seating: boolean(),
    wifi: boolean(),
    sauces: array(string().required().oneOf(SAUCES)).min(1).max(SAUCES.length),
  }).test('nonempty', 'required', (answers) => Object.values(answers).some((answer) => answer !== undefined)),
});
export type SubmitFactVoteRequest = InferType<typeof submitFactVoteSchema>;

export const reportPriceSchema = object({
  shopId: idSchema,
  /** An active menu item, or a standard one that the report creates. */
  menuItemId: idSchema,
  priceCents: priceCentsSchema.required('required'),
});
export type ReportPriceRequest = InferType<typeof reportPriceSchema>;

export const getOwnShopReportsSchema = object({ shopId: idSchema });
export type GetOwnShopReportsRequest = InferType<typeof getOwnShopReportsSchema>;
