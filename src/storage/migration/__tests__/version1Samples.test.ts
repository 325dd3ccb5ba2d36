import { listFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { countActiveDays } from '@/engines/progress/activeDays';
import { listExerciseTrends } from '@/engines/progress/exerciseTrends';
import { countWeekStreak } from '@/engines/progress/weekStreak';
import { findResumableWorkout, findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { createStoreWith, readScenarioSample } from '@/storage/__tests__/sampleRecords';
import totalsByScenario from '@/storage/__tests__/samples/version1/totals.json';
import { parseBackup } from '@/storage/backupFile';
import { importBackup } from '@/stores/backup/backupActions';
import { createRecordsStore } from '@/stores/records/recordsStore';
import { createTestRuntime } from '@dev/testing/testEnvironment';

/** The date on which the samples were written. */
const TODAY = '2027-01-13';

function openStoredSample(scenario) {
  const store = createStoreWith(JSON.parse(readScenarioSample(scenario, 'records')));
  createRecordsStore(store);
  return createRecordsStore(store).getState();
}

function importSample(scenario) {
  const { runtime } = createTestRuntime({ scenario: 'first-launch' });
  importBackup(
    runtime,
    parseBackup(readScenarioSample(scenario, 'backup')).backup.records,
    'backup',
  );
  return runtime.records.getState();
}

function getTotals(records) {
  const { summary, plan, enrollments, activeEnrollments } = records;
  const exercises = listExerciseTrends(summary.exercises).map((trend) => [
    trend.exerciseId,
    `${trend.finishedCount} workouts, ${trend.firstAmount} to ${trend.latestAmount}`,
  ]);
  return {
    activeDayCount: countActiveDays(records, TODAY),
    completedWorkoutCount: summary.completedWorkoutCount,
    seconds: summary.playedSeconds,
    weekStreak: countWeekStreak(records, plan, TODAY),
    activeChallenges: activeEnrollments.map(
      ({ challengeId, ticks }) => `${challengeId} ${ticks.length}/28`,
    ),
    finishedChallengeCount: listFinishedEnrollments(enrollments).length,
    exercises: Object.fromEntries(exercises),
  };
}

describe.each([
  ['stored records', openStoredSample],
  ['backup', importSample],
])('the %s of the first release', (_, openSample) => {
  it.each(Object.entries(totalsByScenario))(
    '%s has the totals that it showed',
    (scenario, totals) => {
      expect(getTotals(openSample(scenario))).toEqual(totals);
    },
  );

  it('keeps the profile, the schedule, the amounts and the cautions', () => {
    const { profile, plan, progression, preferences } = JSON.parse(
      readScenarioSample('always-too-easy', 'backup'),
    ).records;
    const { startDate, estimatedGoalDate, weekDays, completedWorkoutCount } = plan;

    expect(openSample('always-too-easy')).toMatchObject({
      profile,
      plan: { startDate, estimatedGoalDate, weekDays, completedWorkoutCount },
      training: { amounts: progression.amounts },
      preferences: { cautions: preferences.cautions },
    });
  });

  it('keeps a workout in progress resumable', () => {
    const workout = findResumableWorkout(
      openSample('workout-in-progress'),
      { kind: 'plan' },
      TODAY,
    );

    expect(workout.finishedExerciseIds).toHaveLength(3);
  });

  it('keeps a pending rating, and the areas that the title named', () => {
    expect(findWorkoutToRate(openSample('rating-pending')).source.areas).toEqual([
      'glutes',
      'thighs',
    ]);
  });
});
