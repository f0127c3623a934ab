import { SALAD_INGREDIENTS, TOPPINGS, type Order, type SaladIngredient } from './order';
import { ORDER_PHRASES, type Ingredient, type OrderLanguage, type OrderPhrases } from './orderPhrases';

/** Returns the sentences in the sequence of preparation: dish, sauces, salad, toppings. */
export function formatOrderSentences(order: Order, language: OrderLanguage): string[] {
  const phrases = ORDER_PHRASES[language];
  const declinedToppings = TOPPINGS.filter((topping) => !order.toppings.includes(topping));

  const sentences = [
    phrases.formatDish(order.category, order.meat),
    order.sauces.length > 0 ? phrases.formatIncluded(formatList(order.sauces, phrases)) : phrases.noSauce,
    formatSalad(order.salad, phrases),
  ];
  if (order.toppings.length > 0) sentences.push(phrases.formatIncluded(formatList(order.toppings, phrases)));
  if (declinedToppings.length > 0) sentences.push(phrases.formatExcluded(formatList(declinedToppings, phrases)));
  return sentences;
}

function formatSalad(salad: SaladIngredient[], phrases: OrderPhrases): string {
  if (salad.length === 0) return phrases.noSalad;
  if (salad.length === SALAD_INGREDIENTS.length) return phrases.fullSalad;
  return phrases.formatPartialSalad(formatList(salad, phrases));
}

/** Hermes has no `Intl.ListFormat`. */
function formatList(ingredients: Ingredient[], phrases: OrderPhrases): string {
  const names = ingredients.map((ingredient) => phrases.ingredients[ingredient]);
  const lastTwoNames = names.slice(-2).join(` ${phrases.conjunction} `);
  return [...names.slice(0, -2), lastTwoNames].join(', ');
}
