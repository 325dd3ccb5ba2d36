import type { TimeOfDay } from '@/types/calendar';
import type { OnboardingDraft, PlanAnswers } from '@/types/profile';

import { getMeasurementValues, type MeasurementValues } from './measurements';

/**
 * The form values of every field in this directory. A field finds its form through react-hook-form's
 * `FormProvider`, and only the fields that are rendered are validated:
 *
 *     const form = useForm({ defaultValues: getAnswerValues(profile) });
 *     <FormProvider {...form}><GoalField /></FormProvider>
 *
 * `parseMeasurements(values)` turns the measurement inputs back into a profile's values.
 */
export interface AnswerValues
  extends Partial<Omit<PlanAnswers, 'areas'>>, Pick<PlanAnswers, 'areas'>, MeasurementValues {
  /** Null for no reminder: react-hook-form replaces undefined with the default value. */
  reminderTime: TimeOfDay | null;
}

/** `answers` is a profile or an onboarding draft. */
export function getAnswerValues(answers: OnboardingDraft): AnswerValues {
  return {
    goal: answers.goal,
    areas: answers.areas ?? [],
    level: answers.level,
    sessionsPerWeek: answers.sessionsPerWeek,
    sessionMinutes: answers.sessionMinutes,
    reminderTime: answers.reminderTime ?? null,
    ...getMeasurementValues(answers),
  };
}
