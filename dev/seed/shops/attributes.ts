import { MEATS, SAUCES, type Amenities, type Meat, type Sauce } from '@drehpunkt/domain';
import type { Random } from './random';

const MEAT_PROBABILITIES: Record<Meat, number> = { chicken: 0.85, veal: 0.75, lamb: 0.2, veggie: 0.55 };
// prettier-ignore
const SAUCE_PROBABILITIES: Record<Sauce, number> = {
  garlic: 0.95, herb: 0.8, hot: 0.9, yogurt: 0.45, cocktail: 0.3, sesame: 0.15, curry: 0.12, mango: 0.08,
};

interface ShopAttributes extends Amenities {
  meats: Meat[];
  sauces: Sauce[];
}

/** Each amenity is unknown with `unknownProbability`. There is always a meat other than `veggie`. */
export function generateAttributes(random: Random, unknownProbability: number): ShopAttributes {
  function generateAmenity(probability: number): boolean | null {
    return random.nextBoolean(unknownProbability) ? null : random.nextBoolean(probability);
  }

  const mainMeat = random.pickItem(['chicken', 'veal']);
  return {
    meats: MEATS.filter((meat) => meat === mainMeat || random.nextBoolean(MEAT_PROBABILITIES[meat])),
    sauces: SAUCES.filter((sauce) => random.nextBoolean(SAUCE_PROBABILITIES[sauce])),
    halal: generateAmenity(0.7),
    wifi: generateAmenity(0.3),
    cardPayment: generateAmenity(0.55),
    seating: generateAmenity(0.85),
  };
}
