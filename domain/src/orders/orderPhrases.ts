import type { Meat, Sauce, StandardCategory } from '../shops';
import type { SaladIngredient, Topping } from './order';

export const ORDER_LANGUAGES = ['de', 'tr'] as const;
export type OrderLanguage = (typeof ORDER_LANGUAGES)[number];

export type Ingredient = Sauce | SaladIngredient | Topping;

export interface OrderPhrases {
  ingredients: Record<Ingredient, string>;
  conjunction: string;
  noSauce: string;
  noSalad: string;
  fullSalad: string;
  formatDish(category: StandardCategory, meat: Meat): string;
  formatIncluded(list: string): string;
  formatExcluded(list: string): string;
  formatPartialSalad(list: string): string;
}

/** In the accusative case. */
const GERMAN_DISHES = {
  doner: { withMeat: 'Einen Döner', veggie: 'Einen vegetarischen Döner' },
  durum: { withMeat: 'Einen Dürüm', veggie: 'Einen vegetarischen Dürüm' },
  box: { withMeat: 'Eine Dönerbox', veggie: 'Eine vegetarische Dönerbox' },
  plate: { withMeat: 'Einen Dönerteller', veggie: 'Einen vegetarischen Dönerteller' },
};
const GERMAN_MEATS = { chicken: 'Hähnchen', veal: 'Kalbfleisch', lamb: 'Lammfleisch' };

const GERMAN_PHRASES: OrderPhrases = {
  ingredients: {
    garlic: 'Knoblauchsoße',
    herb: 'Kräutersoße',
    // In the dative case, since sauces only ever follow "mit".
    hot: 'scharfer Soße',
    yogurt: 'Joghurtsoße',
    cocktail: 'Cocktailsoße',
    sesame: 'Sesamsoße',
    curry: 'Currysoße',
    mango: 'Mangosoße',
    lettuce: 'Blattsalat',
    tomato: 'Tomaten',
    cucumber: 'Gurken',
    redCabbage: 'Rotkohl',
    whiteCabbage: 'Weißkohl',
    onion: 'Zwiebeln',
    chili: 'Chili',
    cheese: 'Käse',
  },
  conjunction: 'und',
  noSauce: 'Ohne Soße.',
  noSalad: 'Ohne Salat.',
  fullSalad: 'Salat komplett.',
  formatDish(category, meat) {
    const dish = GERMAN_DISHES[category];
    return meat === 'veggie' ? `${dish.veggie}, bitte.` : `${dish.withMeat} mit ${GERMAN_MEATS[meat]}, bitte.`;
  },
  formatIncluded: (list) => `Mit ${list}.`,
  formatExcluded: (list) => `Ohne ${list}.`,
  formatPartialSalad: (list) => `Vom Salat nur ${list}.`,
};

const TURKISH_MEATS = { chicken: 'tavuk', veal: 'dana', lamb: 'kuzu', veggie: 'vejetaryen' };

const TURKISH_PHRASES: OrderPhrases = {
  ingredients: {
    garlic: 'sarımsaklı sos',
    herb: 'otlu sos',
    hot: 'acı sos',
    yogurt: 'yoğurtlu sos',
    cocktail: 'kokteyl sos',
    sesame: 'susam sosu',
    curry: 'köri sosu',
    mango: 'mango sosu',
    lettuce: 'marul',
    tomato: 'domates',
    cucumber: 'salatalık',
    redCabbage: 'kırmızı lahana',
    whiteCabbage: 'beyaz lahana',
    onion: 'soğan',
    chili: 'pul biber',
    cheese: 'peynir',
  },
  conjunction: 've',
  noSauce: 'Sos olmasın.',
  noSalad: 'Salata olmasın.',
  fullSalad: 'Bütün salatalardan olsun.',
  formatDish(category, meat) {
    const doner = `${TURKISH_MEATS[meat]} döner`;
    const dishes = {
      doner: `ekmek arası ${doner}`,
      durum: `${doner} dürüm`,
      box: `kutu ${doner}`,
      plate: `porsiyon ${doner}`,
    };
    return `Bir ${dishes[category]}, lütfen.`;
  },
  formatIncluded: (list) => `${capitalizeTurkish(list)} olsun.`,
  formatExcluded: (list) => `${capitalizeTurkish(list)} olmasın.`,
  formatPartialSalad: (list) => `Salatadan sadece ${list} olsun.`,
};

function capitalizeTurkish(text: string): string {
  return text.charAt(0).toLocaleUpperCase('tr') + text.slice(1);
}

export const ORDER_PHRASES: Record<OrderLanguage, OrderPhrases> = { de: GERMAN_PHRASES, tr: TURKISH_PHRASES };
