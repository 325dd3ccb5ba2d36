import { catalog } from '@/catalog/catalog';
import { getProgrammePosition } from '@/engines/programme/position';
import { playNextWorkout } from '@dev/testing/playProgramme';
import { createUser, listIds } from '@dev/testing/programmeFixtures';

import { migratePlan } from '../planStep';

const { answers } = createUser({ goal: 'back', areas: ['back', 'glutes'] });
const PLAN = {
  id: 'plan-1',
  profileId: 'profile-1',
  startDate: '2026-11-02',
  estimatedGoalDate: '2027-01-04',
  weekDays: [1, 3, 5],
  rotation: [[{ exerciseId: 'bridge', sets: 2 }]],
  completedWorkoutCount: 10,
};

function createWorkout(id, finishedExerciseIds, changes = {}) {
  return {
    id,
    source: { kind: 'plan', planId: 'plan-1' },
    title: 'Glutes and back',
    date: '2026-11-03',
    status: 'completed',
    exercises: finishedExerciseIds.map((exerciseId) => ({ exerciseId, amount: 10, sets: 2 })),
    finishedExerciseIds,
    ...changes,
  };
}

function migrateSample(preferences = {}) {
  const workouts = [
    createWorkout('earlier', ['clam'], {
      date: '2026-10-01',
      source: { kind: 'plan', planId: 'plan-0' },
    }),
    createWorkout('first', ['bridge', 'baby-swan'], { rating: 'tooEasy' }),
    createWorkout('second', ['bridge', 'clam']),
    createWorkout('open', ['dart'], { status: 'inProgress' }),
  ];
  return migratePlan({
    profile: answers,
    plan: PLAN,
    progression: { amounts: { bridge: 13 }, justRightStreak: 1, limitStreaks: {} },
    preferences: { cautions: [], hiddenExerciseIds: [], replacements: {}, ...preferences },
    weeks: [{ workouts }],
  });
}

describe('a version 1 plan', () => {
  it('becomes a programme at the matching week, with the same days and goal date', () => {
    const { plan } = migrateSample();

    expect(plan).toMatchObject({
      id: 'plan-1',
      weekDays: [1, 3, 5],
      estimatedGoalDate: '2027-01-04',
    });
    expect(getProgrammePosition(plan, answers, '2026-12-01')).toMatchObject({
      weekNumber: 4,
      phase: 'build',
    });
  });

  it('keeps the amounts, and takes the points from the ended workouts', () => {
    const { amounts, justRightStreak, points } = migrateSample().training;

    expect({ amounts, justRightStreak, points }).toEqual({
      amounts: { bridge: 13 },
      justRightStreak: 1,
      points: { bridge: 3, 'baby-swan': 2, clam: 2 },
    });
  });

  it('counts only the exercises that this plan taught her', () => {
    expect(migrateSample().plan.learnedExerciseIds).toEqual(['bridge', 'baby-swan']);
  });

  it('keeps cautions, hidden exercises and swaps', () => {
    const preferences = {
      cautions: ['wrists'],
      hiddenExerciseIds: ['clam', 'dart'],
      replacements: { clam: 'frog-bridge' },
      daySwaps: { date: '2026-12-01', replacements: { bridge: 'bridge-hold' } },
    };

    const migrated = migrateSample(preferences);

    const ids = listIds(migrated.plan.nextWorkout.exercises);
    expect(migrated.preferences).toEqual(preferences);
    expect(ids).toEqual(expect.arrayContaining(['frog-bridge', 'bridge-hold']));
    expect(ids).not.toContain('bridge');
  });

  it('plays an accepted harder exercise, above her level, in place of the original', () => {
    const { plan, preferences } = migrateSample({ replacements: { bridge: 'single-leg-bridge' } });

    expect(preferences.hiddenExerciseIds).toEqual(['bridge']);
    expect(listIds(plan.nextWorkout.exercises)).toContain('single-leg-bridge');
  });

  it('keeps the original of an accepted offer whose exercise a caution excludes', () => {
    const { preferences } = migrateSample({
      cautions: ['lowerBack'],
      replacements: { bridge: 'single-leg-bridge' },
    });

    expect(preferences).toMatchObject({ hiddenExerciseIds: [], replacements: {} });
  });

  it('announces each exercise that the lower-back caution excluded in version 1, when it first enters', () => {
    const { plan, training, preferences } = migrateSample({ cautions: ['lowerBack'] });
    let state = { plan, user: createUser(answers, preferences, training) };
    const entries = [];

    for (let index = 0; index < 24; index++) {
      const { exercises, newExerciseId } = state.plan.nextWorkout;
      const enteringIds = listIds(exercises).filter(
        (id) => training.pendingIntroductionIds.includes(id) && !(id in state.user.training.points),
      );
      entries.push(...enteringIds.map((id) => ({ id, isAnnounced: id === newExerciseId })));
      state = playNextWorkout(state, 'justRight');
    }

    expect(training.pendingIntroductionIds.map(catalog.getExercise)).toHaveLength(9);
    expect(entries.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['baby-swan', 'prone-leg-lift']),
    );
    expect(entries.filter(({ isAnnounced }) => !isAnnounced)).toEqual([]);
  });
});
