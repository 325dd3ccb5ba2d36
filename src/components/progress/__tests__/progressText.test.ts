import { catalog } from '@/catalog/catalog';

import { formatChartDescription, formatLog, formatTrend } from '../progressText';

describe('formatChartDescription', () => {
  const bridge = catalog.getExercise('bridge');

  it('names the ends and the extremes', () => {
    const series = [
      { date: '2027-01-01', amountDone: 6 },
      { date: '2027-01-02', amountDone: 9 },
      { date: '2027-01-03', amountDone: 8 },
    ];

    expect(formatChartDescription(bridge, series)).toBe(
      'Chart of 3 workouts: from 6 reps on 1 January 2027 to 8 reps on 3 January 2027. Lowest 6, highest 9.',
    );
  });

  it('names a single point once', () => {
    expect(formatChartDescription(bridge, [{ date: '2027-01-01', amountDone: 8 }])).toBe(
      'Chart of 1 workout: 8 reps on 1 January 2027.',
    );
  });
});

it('case 45: says "each side" in the list and in the latest workouts', () => {
  const exercise = catalog.getExercise('donkey-kick');

  expect(formatTrend(exercise, { finishedCount: 1, latestAmount: 10 })).toBe('10 reps each side');
  expect(formatLog(exercise, { setsDone: 2, amountDone: 10 })).toBe('2 sets of 10 reps each side');
});
