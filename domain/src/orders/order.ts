import type { Meat, Sauce, StandardCategory } from '../shops';

export const SALAD_INGREDIENTS = ['lettuce', 'tomato', 'cucumber', 'redCabbage', 'whiteCabbage'] as const;
export type SaladIngredient = (typeof SALAD_INGREDIENTS)[number];

export const TOPPINGS = ['onion', 'chili', 'cheese'] as const;
export type Topping = (typeof TOPPINGS)[number];

export interface Order {
  category: StandardCategory;
  meat: Meat;
  sauces: Sauce[];
  salad: SaladIngredient[];
  /** The order text explicitly declines every topping that is not listed. */
  toppings: Topping[];
}

export const DEFAULT_ORDER: Order = {
  category: 'doner',
  meat: 'veal',
  sauces: ['garlic'],
  salad: [...SALAD_INGREDIENTS],
  toppings: ['onion'],
};
