import { lazy, number, object, string, type InferType, type StringSchema } from 'yup';
import {
  GERMANY_BOUNDS,
  idSchema,
  nameSchema,
  normalizeDigits,
  optionalNameSchema,
  optionalTextSchema,
  priceCentsSchema,
} from '../common';
import { openingIntervalsSchema, shopFactsSchema } from '../owner';
import { CATEGORIES, MEATS } from '../shops';
import { isReportTextRequired } from './issueReport';
import { CONTENT_ISSUE_REASONS, listIssueReasons, SHOP_ISSUE_REASONS } from './reportTarget';

/** A UUID cannot take the id of an imported shop or of a standard menu item. */
const contributionIdSchema = string().required('required').uuid();

/** A coarse check; the server also requires a municipality at the position. */
const positionFields = {
  lat: number()
    .required('required')
    .min(GERMANY_BOUNDS.south, 'outside-germany')
    .max(GERMANY_BOUNDS.north, 'outside-germany'),
  lng: number()
    .required('required')
    .min(GERMANY_BOUNDS.west, 'outside-germany')
    .max(GERMANY_BOUNDS.east, 'outside-germany'),
};

export const shopAddressFields = {
  name: nameSchema,
  street: optionalNameSchema,
  postcode: string()
    .transform((value) => (typeof value === 'string' ? normalizeDigits(value).replace(/\s/g, '') : value))
    .matches(/^(\d{5})?$/, 'invalid-postcode')
    .default(''),
};

const dishSchema = object({
  name: nameSchema,
  category: string().required('choice-required').oneOf(CATEGORIES),
  meat: string().required('choice-required').oneOf(MEATS),
});

export const submitShopSchema = object({
  id: contributionIdSchema,
  ...positionFields,
  ...shopAddressFields,
  facts: shopFactsSchema,
  intervals: openingIntervalsSchema.default([]),
});
export type SubmitShopRequest = InferType<typeof submitShopSchema>;

export const submitMenuItemSchema = dishSchema.shape({
  id: contributionIdSchema,
  shopId: idSchema,
  priceCents: priceCentsSchema.required('required'),
});
export type SubmitMenuItemRequest = InferType<typeof submitMenuItemSchema>;

function createKindSchema<Kind extends string>(...kinds: Kind[]): StringSchema<NonNullable<Kind>> {
  return string<Kind>().oneOf(kinds).required();
}

export const reportTargetSchema = lazy((target) => {
  switch (target?.kind) {
    case 'shop':
      return object({ kind: createKindSchema('shop'), shopId: idSchema });
    case 'price':
      return object({ kind: createKindSchema('price'), shopId: idSchema, menuItemId: idSchema });
    case 'photo':
      return object({ kind: createKindSchema('photo'), photoId: idSchema });
    case 'offer':
      return object({ kind: createKindSchema('offer'), shopId: idSchema, offerId: idSchema });
    case 'newsPost':
      return object({ kind: createKindSchema('newsPost'), shopId: idSchema, newsPostId: idSchema });
    case 'user':
      return object({ kind: createKindSchema('user'), userId: idSchema });
    default:
      return object({ kind: createKindSchema('review', 'reply'), visitId: idSchema });
  }
});

const correctionSchema = lazy((correction) => {
  switch (correction?.kind) {
    case 'duplicate':
      return object({
        kind: createKindSchema('duplicate'),
        originalShopId: idSchema,
        originalShopName: optionalNameSchema,
      });
    case 'position':
      return object({ kind: createKindSchema('position'), ...positionFields });
    case 'address':
      return object({ kind: createKindSchema('address'), ...shopAddressFields });
    case 'hours':
      return object({ kind: createKindSchema('hours'), intervals: openingIntervalsSchema });
    case 'facts':
      return object({ kind: createKindSchema('facts'), facts: shopFactsSchema });
    case 'price':
      return object({
        kind: createKindSchema('price'),
        menuItemId: idSchema,
        dish: dishSchema.shape({ name: nameSchema.nullable() }),
        priceCents: priceCentsSchema.required('required'),
      });
    default:
      return object({ kind: createKindSchema('closed') })
        .nullable()
        .default(null);
  }
});

export const reportIssueSchema = object({
  id: contributionIdSchema,
  target: reportTargetSchema,
  issue: string()
    .required('choice-required')
    .oneOf([...SHOP_ISSUE_REASONS, ...CONTENT_ISSUE_REASONS])
    .test('target', (issue, { parent }) => listIssueReasons(parent.target?.kind).includes(issue))
    .test('correction', (issue, { parent }) => !parent.correction || parent.correction.kind === issue),
  text: optionalTextSchema.test(
    'explanation',
    'required',
    (text, { parent }) => text !== '' || !isReportTextRequired(parent.issue, parent.correction),
  ),
  correction: correctionSchema,
});
export type ReportIssueRequest = InferType<typeof reportIssueSchema>;
