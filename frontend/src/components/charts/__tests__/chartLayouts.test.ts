import { layOutQuadrants } from '../quadrantLayout';
import { layOutTrend } from '../trendLayout';

const WIDTH = 300;

describe('layOutTrend', () => {
  it('has an axis and no position for no points', () => {
    const { positions, ticks } = layOutTrend([], WIDTH);

    expect(positions).toEqual([]);
    expect(ticks.map(({ share }) => share)).toEqual([0, 0.05, 0.1, 0.15, 0.2]);
  });

  it('centres a single point', () => {
    const { positions, plot } = layOutTrend([0.5], WIDTH);

    expect(positions[0]?.x).toBe((plot.left + plot.right) / 2);
  });

  it('puts a negative share below the zero line and inside the plot', () => {
    const { positions, plot, zeroY } = layOutTrend([-0.25, 0.5], WIDTH);

    expect(positions[0]?.y).toBeGreaterThan(zeroY);
    expect(positions[0]?.y).toBeLessThanOrEqual(plot.bottom);
  });

  it('keeps 500 points inside the plot', () => {
    const shares = Array.from({ length: 500 }, (_, index) => index / 400 - 0.25);

    const { positions, plot } = layOutTrend(shares, WIDTH);

    const inside = positions.filter(
      ({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
    );
    expect(inside).toHaveLength(500);
  });
});

describe('layOutQuadrants', () => {
  const thresholds = { value: 10, share: 0.5 };

  it('has an axis and no marker for no points', () => {
    const { markers, valueTicks } = layOutQuadrants([], thresholds, WIDTH);

    expect(markers).toEqual([]);
    expect(valueTicks.map(({ value }) => value)).toEqual([5, 10, 15]);
  });

  it('keeps the thresholds at the centre beside an outlier', () => {
    const points = [
      { value: 10, share: 0.5, weight: 1 },
      { value: 900, share: 1, weight: 1 },
    ];

    const { markers, center } = layOutQuadrants(points, thresholds, WIDTH);

    expect(markers[0]).toMatchObject(center);
  });

  it('draws a single point with a visible area', () => {
    const { markers } = layOutQuadrants([{ value: 0, share: 0, weight: 1 }], thresholds, WIDTH);

    expect(markers[0]?.area).toBeGreaterThan(0);
  });

  it('keeps the markers of 500 points from covering the plot', () => {
    const points = Array.from({ length: 500 }, () => ({ value: 5, share: 0.5, weight: 30 }));

    const { markers, plot } = layOutQuadrants(points, thresholds, WIDTH);

    const coveredArea = markers.reduce((sum, { area }) => sum + area, 0);
    expect(coveredArea).toBeLessThan(((plot.right - plot.left) * plot.bottom) / 4);
  });
});
