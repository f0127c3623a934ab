import {
  openingIntervalsSchema,
  optionalTextSchema,
  parsePriceCents,
  priceTextSchema,
  selectShopFacts,
  SHOP_ISSUE_REASONS,
  shopAddressFields,
  type Coordinates,
  type Correction,
  type MenuItem,
  type OpeningInterval,
  type ShopFacts,
  type ShopIssueReason,
  type ShopListing,
} from '@drehpunkt/domain';
import { mixed, object, string, type InferType } from 'yup';

const inputTextSchema = string().default('');

/** The form keeps the input of every issue while the user switches between them, and validates the selected one's. */
export const shopIssueSchema = object({
  issue: string().required('choice-required').oneOf(SHOP_ISSUE_REASONS),
  text: optionalTextSchema,
  name: inputTextSchema.when('issue', { is: 'address', then: () => shopAddressFields.name }),
  street: inputTextSchema.when('issue', { is: 'address', then: () => shopAddressFields.street }),
  postcode: inputTextSchema.when('issue', { is: 'address', then: () => shopAddressFields.postcode }),
  intervals: mixed<OpeningInterval[]>()
    .required()
    .when('issue', { is: 'hours', then: () => openingIntervalsSchema }),
  facts: mixed<ShopFacts>().required(),
  position: mixed<Coordinates>().nullable().defined(),
  originalShop: mixed<{ id: string; name: string }>().nullable().defined(),
  menuItem: mixed<MenuItem>().nullable().defined(),
  price: inputTextSchema.when(['issue', 'menuItem'], {
    is: (issue: ShopIssueReason, menuItem: MenuItem | null) => issue === 'price' && menuItem !== null,
    then: () => priceTextSchema.required('required'),
  }),
});
export type ShopIssueValues = InferType<typeof shopIssueSchema>;

export function createPrefilledValues({
  shop,
  hours,
}: ShopListing): Omit<ShopIssueValues, 'issue' | 'menuItem' | 'price'> {
  return {
    text: '',
    name: shop.name,
    street: shop.street,
    postcode: shop.postcode,
    intervals: hours.intervals,
    facts: selectShopFacts(shop),
    position: { lat: shop.lat, lng: shop.lng },
    originalShop: null,
  };
}

/** Returns `null` if the values propose no change that an approval could apply. */
export function createCorrection(values: ShopIssueValues): Correction | null {
  const { issue: kind, originalShop, position, menuItem } = values;
  switch (kind) {
    case 'closed':
      return { kind };
    case 'duplicate':
      return originalShop && { kind, originalShopId: originalShop.id, originalShopName: originalShop.name };
    case 'position':
      return position && { kind, ...position };
    case 'address':
      return { kind, name: values.name, street: values.street, postcode: values.postcode };
    case 'hours':
      return { kind, intervals: values.intervals };
    case 'facts':
      return { kind, facts: values.facts };
    case 'price': {
      const priceCents = parsePriceCents(values.price);
      if (!menuItem || priceCents === null) return null;
      const { id, name, category, meat } = menuItem;
      return { kind, menuItemId: id, dish: { name, category, meat }, priceCents };
    }
    case 'other':
      return null;
  }
}
