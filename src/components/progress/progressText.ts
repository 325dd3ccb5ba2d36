import { getAmountRange } from '@/engines/progress/chartLayout';
import type { ExerciseTrend } from '@/engines/progress/exerciseTrends';
import { summarizeSeries, type Series, type SeriesPoint } from '@/engines/progress/series';
import { formatAmount, formatCount, formatMinutes } from '@/text/format';
import { formatDate } from '@/text/formatDate';
import { RATING_LABELS } from '@/text/labels';
import type { Exercise } from '@/types/catalog';
import type { ExerciseLog, Workout } from '@/types/workout';

/** Returns "Up 3", "Down 2" or "Steady". */
export function formatChange(change: number): string {
  if (change === 0) return 'Steady';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}`;
}

/** Returns "8 reps · up 3". A single workout has no change to name. */
export function formatTrend(exercise: Exercise, trend: ExerciseTrend): string {
  const amount = formatAmount(exercise, trend.latestAmount);
  if (trend.finishedCount === 1) return amount;
  return `${amount} · ${formatChange(trend.latestAmount - trend.firstAmount).toLowerCase()}`;
}

/** Returns the words after a large `amount`: "reps a set" or "sec a side". */
export function formatAmountUnit(exercise: Exercise, amount: number): string {
  const repUnit = amount === 1 ? 'rep' : 'reps';
  return `${exercise.mode === 'reps' ? repUnit : 'sec'} ${exercise.sides === 2 ? 'a side' : 'a set'}`;
}

/** Returns the text equivalent of a chart of `series`. */
export function formatChartDescription(exercise: Exercise, series: Series): string {
  const formatPoint = ({ amountDone, date }: SeriesPoint): string =>
    `${formatAmount(exercise, amountDone)} on ${formatDate(date, 'dayMonthYear')}`;

  const title = `Chart of ${formatCount(series.length, 'workout')}`;
  const summary = summarizeSeries(series);
  if (!summary) return title;
  if (series.length === 1) return `${title}: ${formatPoint(summary.last)}.`;
  const { min, max } = getAmountRange(series);
  const span = `from ${formatPoint(summary.first)} to ${formatPoint(summary.last)}`;
  return `${title}: ${span}. Lowest ${min}, highest ${max}.`;
}

/** Returns what the weekly target still asks for. */
export function formatTargetHint(remainingDayCount: number, targetDayCount: number): string {
  if (remainingDayCount === 0) {
    return `You've met this week's target of ${formatCount(targetDayCount, 'active day')}.`;
  }
  const doneDayCount = targetDayCount - remainingDayCount;
  const count = `${doneDayCount} of ${formatCount(targetDayCount, 'active day')}`;
  return `${count} this week. Rest days never break your run.`;
}

/** Returns "3 sets of 8 reps" or "1 set of 20 sec each side". */
export function formatLog(exercise: Exercise, { setsDone, amountDone }: ExerciseLog): string {
  return `${formatCount(setsDone, 'set')} of ${formatAmount(exercise, amountDone)}`;
}

/** Returns "13 min · 8 exercises": the time that was played, and the finished exercises. */
export function formatPlayedSize({ playedSeconds, finishedExerciseIds }: Workout): string {
  return `${formatMinutes(playedSeconds)} · ${formatCount(finishedExerciseIds.length, 'exercise')}`;
}

/** Returns "13 min · 8 exercises · Just right", or "Unfinished · 2 of 8 exercises". */
export function formatWorkoutOutcome(workout: Workout): string {
  const size =
    workout.status === 'completed'
      ? formatPlayedSize(workout)
      : `Unfinished · ${workout.finishedExerciseIds.length} of ${workout.exercises.length} exercises`;
  return workout.rating ? `${size} · ${RATING_LABELS[workout.rating]}` : size;
}
