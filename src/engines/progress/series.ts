import { countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';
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

function averageBuckets(
  series: Series,
  getBucketIndex: (date: CalendarDate) => number,
): SeriesPoint[] {
  const buckets = new Map<number, { date: CalendarDate; sum: number; count: number }>();
  for (const { date, amountDone } of series) {
    const bucketIndex = getBucketIndex(date);
    const bucket = buckets.get(bucketIndex) ?? { date, sum: 0, count: 0 };
    bucket.sum += amountDone;
    bucket.count++;
    buckets.set(bucketIndex, bucket);
  }
  return [...buckets.values()].map(({ date, sum, count }) => ({ date, amountDone: sum / count }));
}

/**
 * Returns at most `maxPointCount` points. The first and last stay exact; the others are averaged
 * over equal spans of time, so that a gap in the series stays a gap.
 */
export function reduceSeries(series: Series, maxPointCount: number): Series {
  const summary = summarizeSeries(series);
  if (!summary || series.length <= maxPointCount) return series;

  const { first, last } = summary;
  const bucketDayCount = (countDaysBetween(first.date, last.date) + 1) / (maxPointCount - 2);
  const averages = averageBuckets(series.slice(1, -1), (date) =>
    Math.floor(countDaysBetween(first.date, date) / bucketDayCount),
  );
  return [first, ...averages, last];
}
