import { applyFactVotes, listUnansweredFacts } from '../../src';
import { createShopFixture } from '../fixtures';

function createVotedShop(overrides, votes) {
  const shop = createShopFixture(overrides);
  return { ...shop, ...applyFactVotes(shop, votes, []) };
}

function createHalalVotes(yesCount, noCount) {
  return [...Array(yesCount).fill({ halal: true }), ...Array(noCount).fill({ halal: false })];
}

describe('applyFactVotes', () => {
  it.each([
    [1, 0, null],
    [0, 1, null],
    [2, 0, true],
    [0, 2, false],
    [2, 1, true],
    [2, 2, null],
    [2, 3, false],
  ])('resolves %i yes and %i no votes to %s', (yesCount, noCount, expected) => {
    expect(createVotedShop({}, createHalalVotes(yesCount, noCount)).halal).toBe(expected);
  });

  it.each(['halal', 'cardPayment', 'seating', 'wifi'])('sets only %s and records its source', (amenity) => {
    const votes = [{ [amenity]: true }, { [amenity]: true }];

    expect(applyFactVotes(createShopFixture(), votes, [])).toEqual({
      [amenity]: true,
      factSources: { [amenity]: 'community' },
    });
  });

  it.each(['owner', 'moderator'])('keeps a fact set by the %s', (source) => {
    const facts = { halal: false, factSources: { halal: source } };

    expect(createVotedShop(facts, createHalalVotes(5, 0))).toMatchObject(facts);
  });

  it('replaces an imported fact', () => {
    const shop = createVotedShop({ halal: false, factSources: { halal: 'import' } }, createHalalVotes(2, 0));

    expect(shop).toMatchObject({ halal: true, factSources: { halal: 'community' } });
  });

  it('keeps an imported fact without a majority', () => {
    const facts = { halal: true, factSources: { halal: 'import' } };

    expect(createVotedShop(facts, createHalalVotes(0, 1))).toMatchObject(facts);
  });

  it('resets a community fact that has lost its majority', () => {
    const shop = createShopFixture({ halal: true, factSources: { name: 'import', halal: 'community' } });

    expect(applyFactVotes(shop, createHalalVotes(1, 0), createHalalVotes(2, 0))).toStrictEqual({
      halal: null,
      factSources: { name: 'import' },
    });
  });

  it.each([{ wifi: true }, { halal: false }])(
    "keeps a fact of the shop's submitter after the single vote %j",
    (vote) => {
      const facts = { halal: true, factSources: { halal: 'community' } };

      expect(createVotedShop(facts, [vote])).toMatchObject(facts);
    },
  );

  it('sets the sauces that a majority of the sauce voters listed', () => {
    const votes = [{ sauces: ['hot', 'garlic'] }, { sauces: ['garlic', 'hot', 'mango'] }, ...createHalalVotes(3, 0)];

    expect(createVotedShop({}, votes).sauces).toEqual(['garlic', 'hot']);
  });
});

describe('listUnansweredFacts', () => {
  it('lists every fact of a shop with only a name', () => {
    expect(listUnansweredFacts(createShopFixture(), {})).toEqual(['halal', 'cardPayment', 'seating', 'wifi', 'sauces']);
  });

  it('omits known facts, also negative ones', () => {
    const shop = createShopFixture({ halal: true, wifi: false, sauces: ['garlic'] });

    expect(listUnansweredFacts(shop, {})).toEqual(['cardPayment', 'seating']);
  });

  it('omits a fact that the user has answered', () => {
    expect(listUnansweredFacts(createShopFixture(), { halal: false })).not.toContain('halal');
  });

  it('omits a fact that a moderator has set to unknown', () => {
    expect(listUnansweredFacts(createShopFixture({ factSources: { halal: 'moderator' } }), {})).not.toContain('halal');
  });
});
