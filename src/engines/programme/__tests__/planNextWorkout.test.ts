import { catalog } from '@/catalog/catalog';
import { formatWorkoutName } from '@/text/workoutNames';
import { AREAS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { createTestPlan, createUser, listIds } from '@dev/testing/programmeFixtures';

const BEGINNER = { goal: 'belly', areas: ['belly', 'back'], level: 'new' };

function listWorkouts(answers, ratings = ['justRight'], workoutCount?: number) {
  return playProgramme(createUser(answers), ratings, workoutCount).states.map(({ plan, user }) => {
    const { exercises } = plan.nextWorkout;
    const all = listIds(exercises).map(catalog.getExercise);
    const unknown = all.filter(({ id }) => !(id in user.training.points));
    return { ...plan.nextWorkout, effort: plan.nextWorkout.name.effort, all, unknown };
  });
}

/** Returns each exercise that a workout repeats, as it is there and in the workout before. */
function listRepeats(workouts) {
  return workouts.slice(1).flatMap(({ exercises }, index) =>
    exercises.flatMap((after) => {
      const before = workouts[index].exercises.find((item) => item.exerciseId === after.exerciseId);
      return before ? { before, after } : [];
    }),
  );
}

const getMaxDifficulty = (exercises) =>
  Math.max(0, ...exercises.map(({ difficulty }) => difficulty));

it("keeps a beginner's first two workouts to the gentlest exercises", () => {
  const workouts = listWorkouts(BEGINNER, ['justRight'], 2);

  const counts = workouts.map(({ all }) => ({
    harder: all.filter(({ difficulty }) => difficulty > 1).length,
    flexion: all.filter(({ role, spine }) => role === 'main' && spine === 'flexion').length,
  }));

  expect(counts).toEqual([
    { harder: 1, flexion: 1 },
    { harder: 1, flexion: 1 },
  ]);
});

describe('phases', () => {
  it('introduce difficulty 2, then 3, then 4 to a beginner', () => {
    const workouts = listWorkouts(BEGINNER);

    const phases = [workouts.slice(0, 12), workouts.slice(12, 21), workouts.slice(21)];

    expect(phases.map((phase) => getMaxDifficulty(phase.flatMap(({ all }) => all)))).toEqual([
      2, 3, 4,
    ]);
  });

  it('make the last phase strong', () => {
    expect(listWorkouts(BEGINNER).findIndex(({ effort }) => effort === 'strong')).toBe(21);
  });

  it('keep the target exercise for the last phase, although it is within reach before', () => {
    const workouts = listWorkouts({ goal: 'belly', areas: ['thighs'], level: 'new' });

    expect(workouts.findIndex(({ newExerciseId }) => newExerciseId === 'kneeling-lean-back')).toBe(
      21,
    );
  });

  it('practise the step towards the target at least in every second workout', () => {
    const uses = listWorkouts(BEGINNER)
      .slice(0, 12)
      .map(({ exercises }) => listIds(exercises).includes('half-roll-back'));

    expect(uses.join()).not.toContain('false,false');
  });
});

it('practises the step in every workout while more steps than phases are left', () => {
  const workouts = listWorkouts({ goal: 'belly', areas: [...AREAS] }, ['tooHard', 'justRight'], 6);

  const stepCounts = workouts.map(
    ({ all }) => all.filter(({ progressionId }) => progressionId === 'rollUp').length,
  );

  expect(stepCounts).not.toContain(0);
});

describe('light workouts', () => {
  it.each([
    [3, []],
    [4, [2]],
    [5, [2]],
    [6, [2, 4]],
  ])('at %i a week have the indexes %j', (sessionsPerWeek, expected) => {
    const week = listWorkouts({ sessionsPerWeek }, ['justRight'], sessionsPerWeek);

    expect(week.flatMap(({ effort }, index) => (effort === 'light' ? index : []))).toEqual(
      expected,
    );
  });

  it('follow two "Too hard" in a row', () => {
    const efforts = listWorkouts({}, ['tooHard'], 3).map(({ effort }) => effort);

    expect(efforts).toEqual(['normal', 'normal', 'light']);
  });
});

describe('ratings', () => {
  it('acceptance check 4: Too easy raises every matching amount of the next workout by 15%, rounded up', () => {
    const repeats = listRepeats(listWorkouts({}, ['tooEasy'], 2));

    expect(repeats).not.toEqual([]);
    expect(repeats.map(({ after }) => after.amount)).toEqual(
      repeats.map(({ before }) => Math.ceil((before.amount * 115) / 100)),
    );
  });

  it('case 24: a repeated exercise keeps its sets after "Too easy"', () => {
    const repeats = listRepeats(listWorkouts({ goal: 'belly', areas: ['belly'] }, ['tooEasy']));

    expect(repeats.filter(({ before }) => before.sets > 1)).not.toEqual([]);
    expect(repeats.filter(({ before, after }) => after.sets !== before.sets)).toEqual([]);
  });

  it('give a repeated exercise no extra set after "Too hard"', () => {
    const repeats = listRepeats(listWorkouts({}, ['tooHard']));

    expect(repeats.filter(({ before, after }) => after.sets > before.sets)).toEqual([]);
  });

  it('give no extra set to an exercise that returns several workouts after "Too hard"', () => {
    const exercises = listWorkouts(BEGINNER, ['tooHard'], 12).flatMap((item) => item.exercises);

    const grownExercises = exercises.filter(({ exerciseId, sets }, index) =>
      exercises
        .slice(0, index)
        .some((earlier) => earlier.exerciseId === exerciseId && earlier.sets < sets),
    );

    expect(grownExercises).toEqual([]);
  });

  it('introduce only difficulty 1 after "Too hard"', () => {
    const workouts = listWorkouts({ areas: [...AREAS] }, ['tooHard']).slice(1);

    expect(getMaxDifficulty(workouts.flatMap(({ unknown }) => unknown))).toBe(1);
  });

  it('make no strong workout after "Too hard"', () => {
    const workouts = listWorkouts({}, ['justRight', 'tooHard']);

    expect(workouts.slice(20, 24).map(({ effort }) => effort)).toEqual([
      'normal',
      'strong',
      'normal',
      'strong',
    ]);
  });

  it('apply the next phase\'s rules after two "Too easy" in a row', () => {
    expect(listWorkouts(BEGINNER, ['tooEasy']).findIndex(({ effort }) => effort === 'strong')).toBe(
      12,
    );
  });
});

describe('the announced exercise', () => {
  it('is absent from her very first workout', () => {
    expect(createTestPlan(createUser()).nextWorkout.newExerciseId).toBeUndefined();
  });

  it('is a main exercise that she does not know, in the first and fourth workout of a week', () => {
    const dueWorkouts = listWorkouts({ areas: [...AREAS], sessionsPerWeek: 5 }).filter(
      (_, index) => index > 0 && [0, 3].includes(index % 5),
    );

    const roles = dueWorkouts.map(
      ({ unknown, newExerciseId }) => unknown.find(({ id }) => id === newExerciseId)?.role,
    );

    expect(new Set(roles)).toEqual(new Set(['main']));
  });

  it('mainly works a chosen area while such an exercise is left', () => {
    const announced = listWorkouts({}, ['justRight'], 15).filter(
      (_, index) => index > 0 && index % 3 === 0,
    );

    const firstAreas = announced.map(
      ({ newExerciseId }) => catalog.getExercise(newExerciseId).areas[0],
    );

    expect(firstAreas.filter((area) => !['glutes', 'thighs'].includes(area))).toEqual([]);
  });
});

describe('the name and the cover', () => {
  const workouts = listWorkouts({ areas: ['glutes'], sessionsPerWeek: 6 });

  it.each([
    ['name', ({ name }) => formatWorkoutName(name)],
    ['cover', ({ coverExerciseId }) => coverExerciseId],
  ])("differ from the previous workout's: %s", (_, getValue) => {
    const values = workouts.map(getValue);

    expect(values.filter((value, index) => value === values[index - 1])).toEqual([]);
  });

  it('show the announced exercise', () => {
    const announcing = workouts.filter(({ newExerciseId }) => newExerciseId);

    expect(announcing.map((workout) => workout.coverExerciseId)).toEqual(
      announcing.map((workout) => workout.newExerciseId),
    );
  });

  it.each([
    [['belly'], 'Steady centre'],
    [[...AREAS], 'Head to toe'],
  ])('name a first workout for %j "%s"', (areas, expected) => {
    const { nextWorkout } = createTestPlan(createUser({ areas, sessionMinutes: 20 }));

    expect(formatWorkoutName(nextWorkout.name)).toBe(expected);
  });
});
