import { CAUTIONS } from '@/types/catalog';
import {
  GOALS,
  LEVELS,
  SESSION_MINUTES_OPTIONS,
  SESSIONS_PER_WEEK_OPTIONS,
  type PlanAnswers,
} from '@/types/profile';

import type { SweepCase } from './measureProgramme';
import { AREA_SETS, createUser } from '../programmeFixtures';

/** A user who always answers "Too hard" stays at the first steps, so no target applies to her. */
const RATING_PATTERNS: SweepCase['ratings'][] = [
  ['justRight'],
  ['tooEasy'],
  [undefined],
  ['justRight', 'tooEasy', 'justRight', 'tooHard'],
];

/** The goals take turns among the programmes that train them. */
const ALL_ANSWERS: PlanAnswers[] = AREA_SETS.flatMap((areas) => {
  const goals = GOALS.filter((goal) => areas.includes(goal));
  return LEVELS.flatMap((level) =>
    SESSION_MINUTES_OPTIONS.flatMap((sessionMinutes, lengthIndex) =>
      SESSIONS_PER_WEEK_OPTIONS.map((sessionsPerWeek) => ({
        goal: goals[(lengthIndex + sessionsPerWeek) % goals.length] ?? 'belly',
        areas,
        level,
        sessionMinutes,
        sessionsPerWeek,
      })),
    ),
  );
});

/** Every set of answers with each rating pattern, and on "Just right" with each single caution. */
export const SWEEP_CASES: SweepCase[] = ALL_ANSWERS.flatMap((answers) => [
  ...RATING_PATTERNS.map((ratings) => ({ user: createUser(answers), ratings })),
  ...CAUTIONS.map((caution) => ({
    user: createUser(answers, { cautions: [caution] }),
    ratings: ['justRight' as const],
  })),
]);
