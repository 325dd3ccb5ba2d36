import { catalog } from '@/catalog/catalog';
import { addCalendarDays, DAYS_PER_WEEK } from '@/engines/calendar/dates';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import type { RecordStore } from '@/services/recordStore/recordStore';
import { hideExercise, setCaution, swapExercise } from '@/stores/exercises/preferenceActions';
import { updateOnboardingDraft } from '@/stores/onboarding/onboardingActions';
import { startNextProgramme } from '@/stores/plan/planActions';
import type { CalendarDate } from '@/types/calendar';
import { AREAS, CAUTIONS, type Area } from '@/types/catalog';
import type { PlanAnswers } from '@/types/profile';
import type { Rating } from '@/types/workout';

import { createMemoryRecordStore } from '../fakeRecordStores';
import type { Switches } from '../switches';
import { repeatHistory } from './repeatHistory';
import {
  completeWorkouts,
  createSimulation,
  endTrack,
  joinAndTick,
  playPlanWorkout,
  startPlan,
  type Simulation,
} from './simulation';

const ANSWERS: PlanAnswers = {
  goal: 'glutes',
  areas: ['glutes', 'thighs'],
  level: 'returning',
  sessionsPerWeek: 3,
  sessionMinutes: 10,
};

const RISING_RATINGS: (Rating | undefined)[] = ['justRight', undefined, undefined, 'justRight'];
const STEADY_RATINGS: Rating[] = ['justRight', 'tooEasy', 'justRight', 'tooHard'];
const CHECK_IN_SECONDS = [15, 19, 24];
const TEN_YEARS_PROGRAMME_WEEK_COUNT = 7;

function getChallengeId(area: Area): string {
  const challenge = catalog.challenges.find((entry) => entry.area === area);
  if (!challenge) throw new Error(`the catalog has no challenge for area "${area}"`);
  return challenge.id;
}

function joinTwoChallenges(simulation: Simulation, today: CalendarDate): void {
  const tickedDays = [1, 2, 3, 4, 6, 7, 8, 9, 10];
  joinAndTick(simulation, getChallengeId('glutes'), addCalendarDays(today, -10), tickedDays);
  joinAndTick(simulation, getChallengeId('posture'), addCalendarDays(today, -2), [1, 2]);
}

function simulateAnswers({ runtime }: Simulation): void {
  const safetyAcknowledgedAt = runtime.services.clock.getNow().toISOString();
  updateOnboardingDraft(runtime, { ...ANSWERS, safetyAcknowledgedAt, step: 'preview' });
}

function simulateSixWeeks(simulation: Simulation, today: CalendarDate): void {
  startPlan(simulation, ANSWERS, addCalendarDays(today, -42));
  completeWorkouts(simulation, {
    endDate: today,
    workoutCount: 18,
    ratings: RISING_RATINGS,
    checkInSeconds: CHECK_IN_SECONDS,
  });
  joinTwoChallenges(simulation, today);
}

function simulateStartedWorkout(simulation: Simulation, today: CalendarDate): void {
  simulateSixWeeks(simulation, today);
  playPlanWorkout(simulation, today, 3);
}

function simulateEndedWorkout(simulation: Simulation, today: CalendarDate): void {
  simulateSixWeeks(simulation, today);
  endTrack(simulation.runtime, playPlanWorkout(simulation, today));
}

/** Completes the last `workoutCount` workouts that were due in the `dayCount` days before today. */
function simulateProgramme(
  dayCount: number,
  workoutCount: number,
  rating: Rating = 'justRight',
): Scenario['simulate'] {
  return (simulation, today) => {
    startPlan(simulation, ANSWERS, addCalendarDays(today, -dayCount));
    completeWorkouts(simulation, {
      endDate: today,
      workoutCount,
      ratings: [rating],
      checkInSeconds: CHECK_IN_SECONDS,
    });
  };
}

/** Few arm exercises are left for a long workout, so the overview has a shortfall to explain. */
function simulateExclusions(simulation: Simulation, today: CalendarDate): void {
  const { runtime } = simulation;
  startPlan(simulation, { ...ANSWERS, areas: ['arms'], sessionMinutes: 20 }, today);
  for (const caution of CAUTIONS) setCaution(runtime, caution, true);
  hideExercise(runtime, 'inner-thigh-lift');
  hideExercise(runtime, 'side-lying-triceps-press');
  swapExercise(runtime, { exerciseId: 'bridge', replacementId: 'bridge-hold' });
}

function finishChallenges(simulation: Simulation, startDate: CalendarDate): void {
  const challengeCount = 100;
  const intervalDayCount = 34;
  for (let challengeIndex = 0; challengeIndex < challengeCount; challengeIndex++) {
    const challengeId = getChallengeId(AREAS[challengeIndex % AREAS.length] ?? 'belly');
    const joinDate = addCalendarDays(startDate, challengeIndex * intervalDayCount);
    joinAndTick(simulation, challengeId, joinDate, DAY_NUMBERS);
  }
}

/** Plays one programme, copies it to fill the years, and plays some weeks of the latest. */
function simulateTenYears(simulation: Simulation, today: CalendarDate, latestWeekCount = 3): void {
  const sessionsPerWeek = 6;
  const programmeDayCount = TEN_YEARS_PROGRAMME_WEEK_COUNT * DAYS_PER_WEEK;
  const copyCount = 70;
  const latestStartDate = addCalendarDays(today, -latestWeekCount * DAYS_PER_WEEK);
  const startDate = addCalendarDays(latestStartDate, -(copyCount + 1) * programmeDayCount);
  startPlan(simulation, { ...ANSWERS, sessionsPerWeek }, startDate);
  const endDate = addCalendarDays(startDate, programmeDayCount);
  completeWorkouts(simulation, {
    endDate,
    workoutCount: TEN_YEARS_PROGRAMME_WEEK_COUNT * sessionsPerWeek,
    ratings: STEADY_RATINGS,
  });
  repeatHistory(simulation.runtime, programmeDayCount, copyCount);

  simulation.setDate(latestStartDate);
  startNextProgramme(simulation.runtime);
  const workoutCount = latestWeekCount * sessionsPerWeek;
  completeWorkouts(simulation, { endDate: today, workoutCount, ratings: STEADY_RATINGS });

  finishChallenges(simulation, startDate);
  joinTwoChallenges(simulation, today);
}

function simulateTenYearsToRating(simulation: Simulation, today: CalendarDate): void {
  simulateTenYears(simulation, today);
  endTrack(simulation.runtime, playPlanWorkout(simulation, today));
}

interface Scenario {
  entitlement: Switches['entitlement'];
  simulate?: (simulation: Simulation, today: CalendarDate) => void;
}

export const SCENARIOS = {
  'first-launch': { entitlement: 'none' },
  'questions-answered': { entitlement: 'none', simulate: simulateAnswers },
  subscribed: {
    entitlement: 'active',
    simulate: (simulation, today) => startPlan(simulation, ANSWERS, today),
  },
  'history-six-weeks': { entitlement: 'active', simulate: simulateSixWeeks },
  'history-ten-years': { entitlement: 'active', simulate: simulateTenYears },
  'workout-in-progress': { entitlement: 'active', simulate: simulateStartedWorkout },
  'rating-pending': { entitlement: 'active', simulate: simulateEndedWorkout },
  'ten-years-rating-pending': { entitlement: 'active', simulate: simulateTenYearsToRating },
  'ten-years-programme-finished': {
    entitlement: 'active',
    simulate: (simulation, today) =>
      simulateTenYears(simulation, today, TEN_YEARS_PROGRAMME_WEEK_COUNT),
  },
  'last-workout': { entitlement: 'active', simulate: simulateProgramme(60, 26) },
  'programme-finished': { entitlement: 'active', simulate: simulateProgramme(63, 27) },
  'target-not-reached': { entitlement: 'active', simulate: simulateProgramme(63, 27, 'tooHard') },
  'goal-date-passed': { entitlement: 'active', simulate: simulateProgramme(70, 19) },
  'all-cautions': { entitlement: 'active', simulate: simulateExclusions },
  lapsed: { entitlement: 'lapsed', simulate: simulateSixWeeks },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return name in SCENARIOS;
}

/** Replaces the stored records with those that the app's own actions produce for the scenario. */
export function writeScenarioRecords(
  name: ScenarioName,
  recordStore: RecordStore,
  today: CalendarDate,
): void {
  const scenario: Scenario = SCENARIOS[name];
  // Thousands of saves are far quicker in memory; only their result is copied.
  const memoryStore = createMemoryRecordStore();
  scenario.simulate?.(createSimulation(memoryStore, today), today);

  recordStore.clear();
  for (const key of memoryStore.listKeys()) recordStore.set(key, memoryStore.get(key) ?? '');
}
