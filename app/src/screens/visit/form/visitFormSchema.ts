import {
  EARLIEST_VISIT_MS,
  isVisitTimeInFuture,
  optionalTextSchema,
  parsePriceCents,
  priceTextSchema,
  starsSchema,
  type Dish,
} from '@drehpunkt/domain';
import { mixed, number, object, type InferType } from 'yup';
import type { Formatters } from '../../../i18n/formatters';
import type { VisitDetails } from '../../../sync/queuedVisit';

export interface MenuChoice extends Dish {
  /** The menu item id. */
  id: string;
}

export const visitFormSchema = object({
  stars: starsSchema,
  menuItem: mixed<MenuChoice>().required('required'),
  priceText: priceTextSchema,
  /** `null` means the time at which the form is saved. */
  visitedAtMs: number()
    .nullable()
    .default(null)
    .min(EARLIEST_VISIT_MS, 'invalid-date')
    .test('past', 'visit-time-in-future', (epochMs) => epochMs === null || !isVisitTimeInFuture(epochMs, new Date())),
  comment: optionalTextSchema,
});
export type VisitFormValues = InferType<typeof visitFormSchema>;

export function createDefaultValues(visit: VisitDetails | undefined, formatters: Formatters): Partial<VisitFormValues> {
  return {
    stars: visit?.stars ?? 0,
    menuItem: visit && { ...visit.dish, id: visit.menuItemId },
    priceText: visit?.priceCents ? formatters.formatAmount(visit.priceCents) : '',
    visitedAtMs: visit?.visitedAtMs ?? null,
    comment: visit?.comment ?? '',
  };
}

export function convertToVisitDetails(values: VisitFormValues, now: Date): VisitDetails {
  const { id, name, category, meat } = values.menuItem;
  return {
    stars: values.stars,
    menuItemId: id,
    dish: { name, category, meat },
    priceCents: parsePriceCents(values.priceText),
    visitedAtMs: values.visitedAtMs ?? now.getTime(),
    comment: values.comment,
  };
}
