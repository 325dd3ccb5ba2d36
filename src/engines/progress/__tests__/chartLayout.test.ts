import { listDates } from '@/engines/calendar/dates';

import { getAmountRange, listAxisAmounts, listAxisDates, plotSeries } from '../chartLayout';
import { reduceSeries } from '../series';

const AREA = { left: 0, right: 100, top: 0, bottom: 50 };

function createSeries(startDate, dayCount, getAmount = () => 8) {
  return listDates(startDate, dayCount).map((date, index) => ({
    date,
    amountDone: getAmount(index),
  }));
}

function plotInOwnRange(series) {
  return plotSeries(series, getAmountRange(series), AREA);
}

describe('reduceSeries', () => {
  const series = createSeries('2024-01-01', 1000, (index) => 5 + (index % 7));

  it('reduces a thousand points to the limit', () => {
    expect(reduceSeries(series, 48)).toHaveLength(48);
  });

  it('keeps the first and last point exact', () => {
    const reduced = reduceSeries(series, 48);

    expect([reduced[0], reduced.at(-1)]).toEqual([series[0], series.at(-1)]);
  });

  it('keeps a short series as it is', () => {
    expect(reduceSeries(series.slice(0, 48), 48)).toEqual(series.slice(0, 48));
  });

  it('keeps a long gap as the only gap', () => {
    const withGap = [...createSeries('2020-01-01', 500), ...createSeries('2025-01-01', 500)];

    const points = plotInOwnRange(reduceSeries(withGap, 48));

    expect(points.filter((point) => point.isAfterGap)).toHaveLength(1);
  });
});

describe('plotSeries', () => {
  it('centres a single point', () => {
    expect(plotInOwnRange(createSeries('2027-01-01', 1))).toMatchObject([{ x: 50, y: 25 }]);
  });

  it('draws equal amounts level', () => {
    expect(plotInOwnRange(createSeries('2027-01-01', 3)).map(({ y }) => y)).toEqual([25, 25, 25]);
  });

  it('spaces points in proportion to time', () => {
    const series = [...createSeries('2027-01-01', 2), ...createSeries('2027-01-11', 1)];

    expect(plotInOwnRange(series).map(({ x }) => x)).toEqual([0, 10, 100]);
  });
});

describe('the axes', () => {
  it.each([
    [1, [0, 1, 2]],
    [8, [0, 2, 4, 6, 8, 10]],
    [10, [0, 5, 10, 15]],
    [60, [0, 20, 40, 60, 80]],
  ])('has round amounts that exceed %i', (maxAmount, expectedAmounts) => {
    expect(listAxisAmounts(maxAmount)).toEqual(expectedAmounts);
  });

  it.each([
    ['2027-01-01', [50]],
    ['2027-01-02', [0, 100]],
    ['2027-01-21', [0, 50, 100]],
  ])('labels each date once, from 2027-01-01 to %s', (endDate, expectedPositions) => {
    expect(listAxisDates('2027-01-01', endDate, AREA).map(({ x }) => x)).toEqual(expectedPositions);
  });
});
