import { STATE_CODES } from '@drehpunkt/domain';
import { computeChartScale, listLineSegments } from '../../../src/screens/prices/chart/chartLayout';
import {
  createStateShapes,
  findStateAt,
  getLabelOffset,
  MAP_HEIGHT,
  MAP_WIDTH,
} from '../../../src/screens/prices/stateMap/stateShapes';

describe('chart', () => {
  it('turns [null, 700, null, 750] into two separate points', () => {
    const points = [null, 700, null, 750].map((priceCents) => ({ month: '', priceCents }));

    expect(listLineSegments(points)).toEqual([
      { startIndex: 1, pricesCents: [700] },
      { startIndex: 3, pricesCents: [750] },
    ]);
  });

  it('joins consecutive months into one segment', () => {
    const points = [null, 700, 750].map((priceCents) => ({ month: '', priceCents }));

    expect(listLineSegments(points)).toEqual([{ startIndex: 1, pricesCents: [700, 750] }]);
  });

  it.each([
    { pricesCents: [700, 760], expectedTicks: [760, 730, 700] },
    { pricesCents: [750], expectedTicks: [760, 750, 740] },
    { pricesCents: [695, 753], expectedTicks: [760, 720, 680] },
  ])('has the ticks $expectedTicks for $pricesCents', ({ pricesCents, expectedTicks }) => {
    expect(computeChartScale(pricesCents).ticksCents).toEqual(expectedTicks);
  });
});

describe('state map', () => {
  const shapes = createStateShapes();
  const mapWidth = 2 * MAP_WIDTH;

  it.each(STATE_CODES)('finds %s under its label', (state) => {
    const { x, y } = getLabelOffset(state, mapWidth);

    expect(findStateAt(shapes, { x: x + MAP_WIDTH, y: y + MAP_HEIGHT }, mapWidth)).toBe(state);
  });

  it('finds no state in the North Sea', () => {
    expect(findStateAt(shapes, { x: 10, y: 60 }, mapWidth)).toBeUndefined();
  });
});
