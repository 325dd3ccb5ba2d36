import { catalog } from '@/catalog/catalog';
import { listOpenWorkouts } from '@/engines/workout/openWorkouts';
import { getWorkoutOverview } from '@/engines/workout/workoutOverview';
import { changePlan } from '@/stores/plan/planActions';
import {
  dispatchWorkoutEvent,
  restartWorkout,
  startWorkout,
} from '@/stores/workout/workoutActions';
import { listIds } from '@dev/testing/programmeFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { createPlanRuntime, listNextIds, playExercises } from '@dev/testing/workoutHelpers';

import { hideExercise, restoreExercises, setCaution } from '../preferenceActions';

const listCautions = (ids) => ids.flatMap((id) => catalog.getExercise(id).cautions);
const getStartedWorkout = (runtime) => listOpenWorkouts(runtime.records.getState())[0];

describe('the next workout', () => {
  it('is built again without the exercises of a new caution', () => {
    const { runtime } = createTestRuntime();

    setCaution(runtime, 'knees', true);

    expect(listCautions(listNextIds(runtime))).not.toContain('knees');
  });

  it('is as before once a hidden exercise is brought back', () => {
    const { runtime } = createTestRuntime();
    const { plan } = runtime.records.getState();
    hideExercise(runtime, 'bridge');

    restoreExercises(runtime, ['bridge']);

    expect(runtime.records.getState().plan).toEqual(plan);
  });
});

describe('the target exercise', () => {
  it('is selected again when a caution excludes it', () => {
    const { runtime } = createTestRuntime();

    setCaution(runtime, 'lowerBack', true);

    expect(runtime.records.getState().plan.targetExerciseId).toBe('marching-bridge');
  });

  it('stays once she has learned it, when another exercise is hidden', () => {
    const { runtime } = createPlanRuntime({ goal: 'belly', areas: ['belly'], level: 'new' });
    const { training } = runtime.records.getState();
    runtime.records.save({ training: { ...training, points: { 'roll-up': 1 } } });

    hideExercise(runtime, 'clam');

    expect(runtime.records.getState().plan.targetExerciseId).toBe('roll-up');
  });
});

describe('a workout that is part-way through', () => {
  it('case 28: loses its unplayed wrist exercises when Wrists is turned on', () => {
    const { runtime } = createPlanRuntime({ areas: ['arms'], sessionMinutes: 20 });
    const workout = playExercises(runtime, 3);

    setCaution(runtime, 'wrists', true);

    const { exercises } = getStartedWorkout(runtime);
    expect(listCautions(listIds(workout.exercises))).toContain('wrists');
    expect(listCautions(listIds(exercises))).not.toContain('wrists');
    expect(exercises.slice(0, 3)).toEqual(workout.exercises.slice(0, 3));
  });

  it('case 28: gets a substitute for an unplayed exercise that is hidden, and changes no other', () => {
    const { runtime } = createTestRuntime();
    const workout = playExercises(runtime, 2);
    const hiddenId = workout.exercises[3].exerciseId;

    hideExercise(runtime, hiddenId);

    const ids = listIds(getStartedWorkout(runtime).exercises);
    expect(listIds(workout.exercises).filter((id) => !ids.includes(id))).toEqual([hiddenId]);
    expect(ids).toHaveLength(workout.exercises.length);
  });

  it('keeps a finished exercise that is hidden', () => {
    const { runtime } = createTestRuntime();
    const workout = playExercises(runtime, 2);

    hideExercise(runtime, workout.exercises[1].exerciseId);

    expect(getStartedWorkout(runtime).exercises).toEqual(workout.exercises);
  });

  it('ends an exercise that is hidden after its first set with that set', () => {
    const { runtime } = createTestRuntime();
    const { id } = playExercises(runtime, 1);
    const progress = { ...getStartedWorkout(runtime), partialSets: { bridge: 1 } };
    dispatchWorkoutEvent(runtime, id, { ...progress, type: 'progressed' });

    hideExercise(runtime, 'bridge');

    const { exercises, finishedExerciseIds } = getStartedWorkout(runtime);
    expect(finishedExerciseIds).toContain('bridge');
    expect(exercises).toContainEqual(expect.objectContaining({ exerciseId: 'bridge', sets: 1 }));
  });

  it('case 28: starts over without a finished exercise that is hidden since', () => {
    const { runtime } = createTestRuntime();
    const hiddenId = playExercises(runtime, 2).exercises[1].exerciseId;
    hideExercise(runtime, hiddenId);

    const { exercises } = restartWorkout(runtime, getStartedWorkout(runtime));

    expect(listIds(exercises)).not.toContain(hiddenId);
  });

  it('resumes without an exercise that an import has hidden', () => {
    const { runtime } = createTestRuntime();
    const workout = playExercises(runtime, 2);
    const hiddenId = workout.exercises[3].exerciseId;
    const { preferences } = runtime.records.getState();
    runtime.records.save({ preferences: { ...preferences, hiddenExerciseIds: [hiddenId] } });

    const { exercises } = startWorkout(runtime, workout);

    expect(listIds(exercises)).not.toContain(hiddenId);
  });

  it("starts over as the new plan's workout once the plan is replaced", () => {
    const { runtime } = createTestRuntime();
    const workout = playExercises(runtime, 2);
    changePlan(runtime, { goal: 'back', areas: ['back'] });

    const { source } = restartWorkout(runtime, workout);

    expect(source).toMatchObject({ planId: runtime.records.getState().plan.id, areas: ['back'] });
  });
});

it('says that cautions shorten a challenge day', () => {
  const { runtime } = createTestRuntime({ scenario: 'all-cautions' });
  const target = { kind: 'challenge', challengeId: 'arm-strength', dayNumber: 28 };

  const { shortfall } = getWorkoutOverview(
    runtime.records.getState(),
    target,
    '2027-01-13',
    catalog,
  );

  expect(shortfall).toMatchObject({ reason: expect.stringMatching(/^cautions/), isShorter: true });
});
