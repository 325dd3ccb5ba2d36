import type { Catalog } from '@/types/catalog';
import type { ExercisePreferences, Progression } from '@/types/plan';
import type { PlanAnswers } from '@/types/profile';

/** Everything that decides which exercises a user gets, and at which amounts. */
export interface PlanContext {
  answers: PlanAnswers;
  progression: Progression;
  preferences: ExercisePreferences;
  catalog: Catalog;
}
