import { object, string, type InferType } from 'yup';
import {
  dateSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  optionalTextSchema,
  priceCentsSchema,
  textSchema,
} from '../common';
import { CATEGORIES, MEATS } from '../shops';
import { openingHoursSchema } from './hoursSchema';
import { shopFactsSchema } from './shopFacts';

export const ownedShopSchema = object({ shopId: idSchema });
export type OwnedShopRequest = InferType<typeof ownedShopSchema>;

export const setOpeningHoursSchema = ownedShopSchema.concat(openingHoursSchema);
export type SetOpeningHoursRequest = InferType<typeof setOpeningHoursSchema>;

export const setShopFactsSchema = ownedShopSchema.concat(shopFactsSchema);
export type SetShopFactsRequest = InferType<typeof setShopFactsSchema>;

export const addMenuItemSchema = ownedShopSchema.shape({
  /** Blank selects the standard item of `category` and `meat`. */
  name: optionalNameSchema.when('category', { is: 'other', then: (schema) => schema.required('required') }),
  category: string().required('required').oneOf(CATEGORIES),
  meat: string().required('choice-required').oneOf(MEATS),
  priceCents: priceCentsSchema.required('required'),
});
export type AddMenuItemRequest = InferType<typeof addMenuItemSchema>;

export const removeMenuItemSchema = ownedShopSchema.shape({ menuItemId: idSchema });
export type RemoveMenuItemRequest = InferType<typeof removeMenuItemSchema>;

export const setVerifiedPriceSchema = removeMenuItemSchema.shape({ priceCents: priceCentsSchema.required('required') });
export type SetVerifiedPriceRequest = InferType<typeof setVerifiedPriceSchema>;

/** The client chooses the `postId` of a new post, so that a repeated request creates nothing. */
const postSchema = ownedShopSchema.shape({ postId: idSchema });

export const createOfferSchema = postSchema.shape({
  title: nameSchema,
  body: optionalTextSchema,
  validFrom: dateSchema,
  validTo: dateSchema.test('order', 'offer-ends-before-start', (validTo, { parent }) => validTo >= parent.validFrom),
});
export type CreateOfferRequest = InferType<typeof createOfferSchema>;

export const createNewsPostSchema = postSchema.shape({ body: textSchema });
export type CreateNewsPostRequest = InferType<typeof createNewsPostSchema>;

export const deletePostSchema = postSchema;
export type DeletePostRequest = InferType<typeof deletePostSchema>;

export const deleteReplySchema = ownedShopSchema.shape({ visitId: idSchema });
export type DeleteReplyRequest = InferType<typeof deleteReplySchema>;

export const saveReplySchema = deleteReplySchema.shape({ text: textSchema });
export type SaveReplyRequest = InferType<typeof saveReplySchema>;
