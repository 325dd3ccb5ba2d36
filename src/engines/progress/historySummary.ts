import { getWeekIndex } from '@/engines/calendar/dates';
import { isWorkoutOpen } from '@/engines/workout/workout';
import type { HistorySummary, HistoryWeek } from '@/types/history';
import type { ExerciseLog } from '@/types/workout';

import { compareLogTimes, listWeekLogs } from './exerciseLogs';
import { addLogs } from './exerciseSummary';
import { createEmptyWeek, getActiveDates, listCompletedWorkouts } from './historyWeek';

const EMPTY_SUMMARY: HistorySummary = {
  activeDayCount: 0,
  completedWorkoutCount: 0,
  playedSeconds: 0,
  openWeekStarts: [],
  metWeekIndexes: [],
  challengeWeekStarts: {},
  exercises: {},
};

function countPlayedSeconds(week: HistoryWeek): number {
  return week.workouts.reduce((sum, workout) => sum + workout.playedSeconds, 0);
}

function hasMetTarget(week: HistoryWeek): boolean {
  return getActiveDates(week).size >= (week.targetDayCount ?? Infinity);
}

function listEnrollmentIds({ ticks, workouts }: HistoryWeek): string[] {
  const days = workouts.flatMap(({ source }) => (source.kind === 'challenge' ? [source] : []));
  return [...ticks, ...days].map((entry) => entry.enrollmentId);
}

/** Returns the ascending `list` with or without `value`; the same array when nothing changes. */
function setMembership<Value>(list: Value[], value: Value, isMember: boolean): Value[] {
  if (list.includes(value) === isMember) return list;
  const smaller = list.filter((other) => other < value);
  return [...smaller, ...(isMember ? [value] : []), ...list.filter((other) => other > value)];
}

function updateChallengeWeekStarts(
  summary: HistorySummary,
  before: HistoryWeek,
  after: HistoryWeek,
): HistorySummary['challengeWeekStarts'] {
  const result = { ...summary.challengeWeekStarts };
  const currentIds = listEnrollmentIds(after);
  for (const id of new Set([...listEnrollmentIds(before), ...currentIds])) {
    const weekStarts = setMembership(result[id] ?? [], after.weekStart, currentIds.includes(id));
    if (weekStarts.length > 0) result[id] = weekStarts;
    else delete result[id];
  }
  return result;
}

function applyWeekChange(
  summary: HistorySummary,
  before: HistoryWeek,
  after: HistoryWeek,
  addedLogs: readonly ExerciseLog[],
): HistorySummary {
  const { weekStart } = after;
  const getDifference = (count: (week: HistoryWeek) => number): number =>
    count(after) - count(before);
  return {
    activeDayCount: summary.activeDayCount + getDifference((week) => getActiveDates(week).size),
    completedWorkoutCount:
      summary.completedWorkoutCount + getDifference((week) => listCompletedWorkouts(week).length),
    playedSeconds: summary.playedSeconds + getDifference(countPlayedSeconds),
    openWeekStarts: setMembership(
      summary.openWeekStarts,
      weekStart,
      after.workouts.some(isWorkoutOpen),
    ),
    metWeekIndexes: setMembership(
      summary.metWeekIndexes,
      getWeekIndex(weekStart),
      hasMetTarget(after),
    ),
    challengeWeekStarts: updateChallengeWeekStarts(summary, before, after),
    exercises: addLogs(summary.exercises, addedLogs),
  };
}

/** `weeks` is oldest first. */
export function summarizeWeeks(weeks: readonly HistoryWeek[]): HistorySummary {
  return weeks.reduce(
    (summary, week) =>
      applyWeekChange(summary, createEmptyWeek(week.weekStart), week, listWeekLogs(week)),
    EMPTY_SUMMARY,
  );
}

function getLogKey({ workoutId, exerciseId, amountDone, date }: ExerciseLog): string {
  return [workoutId, exerciseId, amountDone, date].join('/');
}

/**
 * Returns `summary` after one week changed from `before` to `after`. Returns undefined when that
 * needs a recount, because a log was removed or one was added before its exercise's latest.
 */
export function updateSummary(
  summary: HistorySummary,
  before: HistoryWeek,
  after: HistoryWeek,
): HistorySummary | undefined {
  const previousKeys = new Set(listWeekLogs(before).map(getLogKey));
  const logs = listWeekLogs(after);
  const addedLogs = logs.filter((log) => !previousKeys.has(getLogKey(log)));
  const isBackdated = (log: ExerciseLog): boolean => {
    const counted = summary.exercises[log.exerciseId];
    if (!counted) return false;
    return (
      compareLogTimes(log, { date: counted.latestDate, startedAt: counted.latestStartedAt }) < 0
    );
  };
  const hasRemovedLog = logs.length - addedLogs.length < previousKeys.size;
  if (hasRemovedLog || addedLogs.some(isBackdated)) return undefined;
  return applyWeekChange(summary, before, after, addedLogs);
}
