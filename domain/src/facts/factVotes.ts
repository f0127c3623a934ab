import { isAttributeKnown, SAUCES, type Amenity, type Sauce, type Shop } from '../shops';

const MIN_AGREEING_VOTES = 2;

/** In the order in which the app asks for them. */
export const VOTABLE_FACTS = ['halal', 'cardPayment', 'seating', 'wifi', 'sauces'] as const;
export type VotableFact = (typeof VOTABLE_FACTS)[number];

export interface FactAnswers extends Partial<Record<Amenity, boolean>> {
  /** A vote for each listed sauce and against each other one. */
  sauces?: Sauce[];
}

/** The document `shops/{shopId}/factVotes/{userId}`. */
export interface FactVote {
  userId: string;
  shopId: string;
  answers: FactAnswers;
  updatedAtMs: number;
}

/** Returns the unknown facts that a vote can set and that `ownAnswers` does not cover. */
export function listUnansweredFacts(shop: Shop, ownAnswers: FactAnswers): VotableFact[] {
  return VOTABLE_FACTS.filter(
    (fact) => !isAttributeKnown(shop[fact]) && !isFactLocked(shop, fact) && ownAnswers[fact] === undefined,
  );
}

/**
 * Returns the fields of `shop` that `votes` decide. A community fact that had a majority in `previousVotes` and has
 * lost it becomes unknown. One that the shop's submitter stated never had a majority, and stays until there is one.
 */
export function applyFactVotes(shop: Shop, votes: FactAnswers[], previousVotes: FactAnswers[]): Partial<Shop> {
  const consensus = computeConsensus(votes);
  const previousConsensus = computeConsensus(previousVotes);
  const factSources = { ...shop.factSources };
  const communityFacts = VOTABLE_FACTS.filter((fact) =>
    isAttributeKnown(consensus[fact])
      ? !isFactLocked(shop, fact)
      : factSources[fact] === 'community' && isAttributeKnown(previousConsensus[fact]),
  );
  for (const fact of communityFacts) {
    if (isAttributeKnown(consensus[fact])) factSources[fact] = 'community';
    else delete factSources[fact];
  }
  return { ...Object.fromEntries(communityFacts.map((fact) => [fact, consensus[fact]])), factSources };
}

function isFactLocked({ factSources }: Shop, fact: VotableFact): boolean {
  return factSources[fact] === 'owner' || factSources[fact] === 'moderator';
}

function computeConsensus(votes: FactAnswers[]): Pick<Shop, VotableFact> {
  return {
    halal: findMajority(votes.map((vote) => vote.halal)),
    cardPayment: findMajority(votes.map((vote) => vote.cardPayment)),
    seating: findMajority(votes.map((vote) => vote.seating)),
    wifi: findMajority(votes.map((vote) => vote.wifi)),
    sauces: SAUCES.filter((sauce) => findMajority(votes.map((vote) => vote.sauces?.includes(sauce)))),
  };
}

/** `undefined` is an abstention. Returns `null` without a majority of at least `MIN_AGREEING_VOTES`. */
function findMajority(answers: (boolean | undefined)[]): boolean | null {
  const yesCount = answers.filter((answer) => answer === true).length;
  const noCount = answers.filter((answer) => answer === false).length;
  if (yesCount === noCount || Math.max(yesCount, noCount) < MIN_AGREEING_VOTES) return null;
  return yesCount > noCount;
}
