import { addCalendarDays, countDaysBetween } from '@/engines/calendar/dates';
import type { ExerciseLog } from '@/types/workout';

export type SeriesPoint = Pick<ExerciseLog, 'date' | 'amountDone'>;

/** The functions below take points that are sorted by date. */
export type Series = readonly SeriesPoint[];

export interface SeriesSummary {
  first: SeriesPoint;
  last: SeriesPoint;
  /** The last amount minus the first. */
  change: number;
}

/** Returns undefined for an empty series. */
export function summarizeSeries(series: Series): SeriesSummary | undefined {
  const first = series[0];
  const last = series.at(-1);
  return first && last && { first, last, change: last.amountDone - first.amountDone };
}

/** Returns the mean amount on the median date. */
function averagePoints(points: Series): SeriesPoint | undefined {
  const median = points[Math.floor(points.length / 2)];
  const sum = points.reduce((total, point) => total + point.amountDone, 0);
  return median && { date: median.date, amountDone: sum / points.length };
}

/**
 * Returns at most `maxPointCount` points. The first and last stay exact; the others are averaged
 * over equal spans of time, so that a gap in the series stays a gap.
 */
export function reduceSeries(series: Series, maxPointCount: number): Series {
  const summary = summarizeSeries(series);
  if (!summary || series.length <= maxPointCount) return series;

  const { first, last } = summary;
  const bucketCount = maxPointCount - 2;
  const bucketDayCount = (countDaysBetween(first.date, last.date) + 1) / bucketCount;
  const buckets = Array.from({ length: bucketCount }, (_, bucketIndex) => ({
    startDate: addCalendarDays(first.date, Math.ceil(bucketIndex * bucketDayCount)),
    points: [] as SeriesPoint[],
  }));
  // Comparing date strings costs far less than counting days for each of thousands of points.
  for (const point of series.slice(1, -1)) {
    buckets.findLast(({ startDate }) => startDate <= point.date)?.points.push(point);
  }
  return [first, ...buckets.flatMap(({ points }) => averagePoints(points) ?? []), last];
}
