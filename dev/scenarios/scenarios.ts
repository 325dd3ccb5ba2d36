import { catalog } from '@/catalog/catalog';
import { addCalendarDays } from '@/engines/calendar/dates';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import type { Services } from '@/services/services';
import type { CalendarDate } from '@/types/calendar';
import { AREAS, type Area } from '@/types/catalog';
import type { PlanAnswers } from '@/types/profile';
import type { Rating } from '@/types/workout';

import type { Switches } from '../switches';
import {
  completeWorkouts,
  createSimulation,
  joinAndTick,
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

const RISING_RATINGS: Rating[] = [
  'justRight',
  'justRight',
  'justRight',
  'tooHard',
  'justRight',
  'tooEasy',
];
const LEVEL_RATINGS: Rating[] = ['justRight', 'tooEasy', 'justRight', 'tooHard'];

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

function simulateSixWeeks(simulation: Simulation, today: CalendarDate): void {
  startPlan(simulation, ANSWERS, addCalendarDays(today, -42));
  completeWorkouts(simulation, { endDate: today, workoutCount: 18, ratings: RISING_RATINGS });
  joinTwoChallenges(simulation, today);
}

function simulateTenYears(simulation: Simulation, today: CalendarDate): void {
  const startDate = addCalendarDays(today, -522 * 7);
  startPlan(simulation, { ...ANSWERS, sessionsPerWeek: 6 }, startDate);
  completeWorkouts(simulation, { endDate: today, workoutCount: 3000, ratings: LEVEL_RATINGS });
  for (let challengeIndex = 0; challengeIndex < 100; challengeIndex++) {
    const challengeId = getChallengeId(AREAS[challengeIndex % AREAS.length] ?? 'belly');
    joinAndTick(
      simulation,
      challengeId,
      addCalendarDays(startDate, challengeIndex * 36),
      DAY_NUMBERS,
    );
  }
  joinTwoChallenges(simulation, today);
}

interface Scenario {
  entitlement: Switches['entitlement'];
  simulate?: (simulation: Simulation, today: CalendarDate) => void;
}

export const SCENARIOS = {
  'first-launch': { entitlement: 'none' },
  subscribed: {
    entitlement: 'active',
    simulate: (simulation, today) => startPlan(simulation, ANSWERS, today),
  },
  'history-six-weeks': { entitlement: 'active', simulate: simulateSixWeeks },
  'history-ten-years': { entitlement: 'active', simulate: simulateTenYears },
  lapsed: { entitlement: 'lapsed', simulate: simulateSixWeeks },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return name in SCENARIOS;
}

/** Replaces the stored records with those that the app's own actions produce for the scenario. */
export function writeScenarioRecords(name: ScenarioName, services: Services): void {
  const scenario: Scenario = SCENARIOS[name];
  const simulation = createSimulation(services);
  scenario.simulate?.(simulation, services.clock.getToday());

  const simulatedStore = simulation.runtime.services.recordStore;
  services.recordStore.clear();
  for (const key of simulatedStore.listKeys()) {
    services.recordStore.set(key, simulatedStore.get(key) ?? '');
  }
}
