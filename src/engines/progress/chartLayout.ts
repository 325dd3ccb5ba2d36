import { addCalendarDays, countDaysBetween } from '@/engines/calendar/dates';
import type { CalendarDate } from '@/types/calendar';

import { summarizeSeries, type Series } from './series';

const AXIS_STEPS = [1, 2, 5, 10, 20];
const MAX_AXIS_STEP_COUNT = 5;
const MIN_OFF_CENTER_LABEL_DAY_COUNT = 11;
const MIN_GAP_DAY_COUNT = 28;
/** A gap is also this share of the whole span, since reduced points can be months apart. */
const MIN_GAP_RATIO = 0.15;

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface AmountRange {
  min: number;
  max: number;
}

export interface PlotPoint {
  x: number;
  y: number;
  /** True when a long break lies between the previous point and this one. */
  isAfterGap: boolean;
}

/** Maps `value` linearly from 0-`span` to `start`-`end`, and to the middle when `span` is 0. */
function interpolate(value: number, span: number, start: number, end: number): number {
  return start + (span === 0 ? 0.5 : value / span) * (end - start);
}

export function getAmountRange(series: Series): AmountRange {
  const amounts = series.map((point) => point.amountDone);
  return { min: Math.min(...amounts), max: Math.max(...amounts) };
}

/** Spaces `amounts` evenly, in a range of at least half the highest, so a small change looks small. */
export function plotSparkline(amounts: readonly number[], area: PlotArea): PlotPoint[] {
  const [min, max] = [Math.min(...amounts), Math.max(...amounts)];
  const padding = Math.max(0, max / 2 - (max - min)) / 2;
  return amounts.map((amount, index) => ({
    x: interpolate(index, amounts.length - 1, area.left, area.right),
    y: getAmountY(amount, { min: min - padding, max: max + padding }, area),
    isAfterGap: false,
  }));
}

/** Returns round amounts from 0 to the first one above `maxAmount`. */
export function listAxisAmounts(maxAmount: number): number[] {
  const step = AXIS_STEPS.find((size) => size * MAX_AXIS_STEP_COUNT > maxAmount) ?? maxAmount;
  return Array.from({ length: Math.floor(maxAmount / step) + 2 }, (_, index) => index * step);
}

export function getAmountY(amount: number, { min, max }: AmountRange, area: PlotArea): number {
  return interpolate(amount - min, max - min, area.bottom, area.top);
}

/** Positions `series` in `area`, in proportion to time. */
export function plotSeries(series: Series, range: AmountRange, area: PlotArea): PlotPoint[] {
  const summary = summarizeSeries(series);
  if (!summary) return [];
  const startDate = summary.first.date;
  const dayCount = countDaysBetween(startDate, summary.last.date);
  const gapDayCount = Math.max(MIN_GAP_DAY_COUNT, dayCount * MIN_GAP_RATIO);
  return series.map(({ date, amountDone }, index) => ({
    x: interpolate(countDaysBetween(startDate, date), dayCount, area.left, area.right),
    y: getAmountY(amountDone, range, area),
    isAfterGap: countDaysBetween(series[index - 1]?.date ?? date, date) > gapDayCount,
  }));
}

/** Returns the first and last date, and the middle one where it keeps clear of both. */
export function listAxisDates(
  startDate: CalendarDate,
  endDate: CalendarDate,
  area: PlotArea,
): { date: CalendarDate; x: number }[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const hasMiddle = dayCount % 2 === 0 || dayCount >= MIN_OFF_CENTER_LABEL_DAY_COUNT;
  const dayOffsets = new Set([0, hasMiddle ? Math.round(dayCount / 2) : 0, dayCount]);
  return [...dayOffsets].map((dayOffset) => ({
    date: addCalendarDays(startDate, dayOffset),
    x: interpolate(dayOffset, dayCount, area.left, area.right),
  }));
}

/** Returns an SVG path through `points`, of the segments for which `isDrawn(endPoint)` holds. */
export function toLinePath(
  points: readonly PlotPoint[],
  isDrawn: (endPoint: PlotPoint) => boolean = () => true,
): string {
  return points
    .map((point, index) => `${index > 0 && isDrawn(point) ? 'L' : 'M'}${point.x} ${point.y}`)
    .join(' ');
}
