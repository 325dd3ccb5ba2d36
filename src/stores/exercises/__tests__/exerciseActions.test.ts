import { catalog } from '@/catalog/catalog';
import { listDifficultyOffers } from '@/engines/plan/difficultyOffers';
import { listRestorableExercises } from '@/engines/plan/exclusion';
import { listSwapOptions } from '@/engines/plan/swap';
import { parseBackup, serializeBackup } from '@/storage/backupFile';
import { createSnapshot } from '@/stores/backup/backupActions';
import { createRuntime } from '@/stores/createRuntime';
import { getPlanContext } from '@/stores/plan/planSelectors';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { endWorkout } from '@/stores/workout/workoutActions';
import { CAUTIONS } from '@/types/catalog';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

import { hideExercise, restoreExercises, setCaution, swapExercise } from '../preferenceActions';
import { answerOffer, answerWelcomeBack, isWelcomeBackDue } from '../suggestionActions';
import { getWorkoutOverview } from '../workoutOverview';

function getOverview(runtime, target = { kind: 'plan' }) {
  return getWorkoutOverview(runtime.records.getState(), target, runtime.services.clock.getToday());
}

function swapAtIndex(runtime, exerciseIndex, scope) {
  const records = runtime.records.getState();
  const overview = getOverview(runtime);
  const { exerciseId } = overview.exercises[exerciseIndex];
  const context = getPlanContext(records);
  const [option] = listSwapOptions(overview, exerciseId, [scope], records.plan, context);
  swapExercise(runtime, { exerciseId, replacementId: option.exerciseId, scope });
  return exerciseId;
}

function acceptFirstOffer(runtime) {
  const [offer] = listDifficultyOffers(getPlanContext(runtime.records.getState()));
  answerOffer(runtime, offer, true);
  return offer;
}

function listRotationIds(runtime) {
  return runtime.records
    .getState()
    .plan.rotation.flat()
    .map((item) => item.exerciseId);
}

function getChoices({ plan, preferences, progression }) {
  return { plan, preferences, progression };
}

/** Makes one choice of each kind. */
function createRuntimeWithChoices() {
  const environment = createTestRuntime({
    scenario: 'always-too-easy',
    switches: { dayOffset: 14 },
  });
  const { runtime } = environment;
  acceptFirstOffer(runtime);
  answerWelcomeBack(runtime, true);
  setCaution(runtime, 'wrists', true);
  hideExercise(runtime, 'dart');
  swapAtIndex(runtime, 1, 'permanent');
  swapAtIndex(runtime, 2, 'day');
  return environment;
}

describe('stored choices', () => {
  it('survive a relaunch', () => {
    const { runtime, services } = createRuntimeWithChoices();

    const relaunched = createRuntime(services);

    expect(getChoices(relaunched.records.getState())).toEqual(
      getChoices(runtime.records.getState()),
    );
  });

  it('are all in a backup file', () => {
    const records = createRuntimeWithChoices().runtime.records.getState();

    const text = serializeBackup({ exportedOn: '2027-01-27', records: createSnapshot(records) });

    const choices = getChoices(parseBackup(text).backup.records);
    expect(choices).toEqual(getChoices(records));
    expect(choices).toMatchObject({
      plan: { pinnedWorkout: { workoutNumber: 18 } },
      preferences: { cautions: ['wrists'], daySwaps: { date: '2027-01-27' } },
      progression: { welcomeBackAnsweredDate: '2027-01-27' },
    });
  });
});

describe('the rotation', () => {
  it('is chosen again without the exercises of a new caution', () => {
    const { runtime } = createTestRuntime();

    setCaution(runtime, 'knees', true);

    const cautions = listRotationIds(runtime).flatMap((id) => catalog.getExercise(id).cautions);
    expect(cautions).not.toContain('knees');
  });

  it('is chosen again without a hidden exercise', () => {
    const { runtime } = createTestRuntime();
    const exerciseId = listRotationIds(runtime)[1];

    hideExercise(runtime, exerciseId);

    expect(listRotationIds(runtime)).not.toContain(exerciseId);
  });

  it('is as before once a swap is undone', () => {
    const { runtime } = createTestRuntime();
    const { plan } = runtime.records.getState();

    restoreExercises(runtime, [swapAtIndex(runtime, 1, 'permanent')]);

    expect(runtime.records.getState().plan).toEqual(plan);
  });

  it.each([
    ['a permanent swap', (runtime) => swapAtIndex(runtime, 1, 'permanent')],
    ['an accepted offer', acceptFirstOffer],
  ])('stays after %s', (_, change) => {
    const { runtime } = createTestRuntime({ scenario: 'always-too-easy' });
    const exerciseIds = listRotationIds(runtime);

    change(runtime);

    expect(listRotationIds(runtime)).toEqual(exerciseIds);
  });
});

describe('answerOffer', () => {
  it('leaves the replaced exercise restorable', () => {
    const { runtime } = createTestRuntime({ scenario: 'always-too-easy' });

    const { exerciseId } = acceptFirstOffer(runtime);

    expect(listRestorableExercises(runtime.records.getState().preferences, catalog)).toEqual([
      catalog.getExercise(exerciseId),
    ]);
  });
});

describe('answerWelcomeBack', () => {
  it('lowers the amounts once after a double tap', () => {
    const { runtime } = createTestRuntime({ switches: { dayOffset: 14 } });

    answerWelcomeBack(runtime, true);
    answerWelcomeBack(runtime, true);

    expect(runtime.records.getState().progression.amounts.bridge).toBe(6);
  });

  it('stays answered after the rating of an incomplete workout', () => {
    const { runtime, services } = createTestRuntime({ switches: { dayOffset: 14 } });
    answerWelcomeBack(runtime, false);
    const workout = playExercises(runtime, 1);
    endWorkout(runtime, workout.id, 'trackEnded');

    rateWorkout(runtime, workout.id, 'tooHard');

    expect(isWelcomeBackDue(runtime.records.getState(), services.clock.getToday())).toBe(false);
  });
});

describe('getWorkoutOverview', () => {
  it('keeps the exercises of a started workout when cautions change', () => {
    const { runtime } = createTestRuntime();
    const workout = playExercises(runtime, 1);

    for (const caution of CAUTIONS) setCaution(runtime, caution, true);

    expect(getOverview(runtime).exercises).toEqual(workout.exercises);
  });

  it("leaves today's swaps out of the workout that follows today's", () => {
    const { runtime, switches } = createTestRuntime();
    swapAtIndex(runtime, 1, 'day');
    completeWorkout(runtime);

    const { exercises } = getOverview(runtime);

    switches.setState({ dayOffset: 2 });
    expect(exercises).toEqual(getNextPlanDraft(runtime).exercises);
  });

  it('says that cautions shorten a challenge day', () => {
    const { runtime } = createTestRuntime({ scenario: 'all-cautions' });
    const target = { kind: 'challenge', challengeId: 'arm-strength', dayNumber: 27 };

    expect(getOverview(runtime, target).shortfall).toMatchObject({
      reason: expect.stringMatching(/^cautions/),
      isShorter: true,
    });
  });
});
