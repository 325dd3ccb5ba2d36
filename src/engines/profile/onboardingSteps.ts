import {
  ONBOARDING_STEPS,
  type OnboardingDraft,
  type OnboardingStep,
  type ProfileAnswers,
} from '@/types/profile';

/** The answer without which the pages after a step stay closed. */
const REQUIRED_ANSWERS: Partial<Record<OnboardingStep, keyof ProfileAnswers>> = {
  welcome: 'safetyAcknowledgedAt',
  goal: 'goal',
  areas: 'areas',
  level: 'level',
  frequency: 'sessionsPerWeek',
  length: 'sessionMinutes',
};

function findUnansweredStep(draft: OnboardingDraft): OnboardingStep | undefined {
  return ONBOARDING_STEPS.find((step) => {
    const answerName = REQUIRED_ANSWERS[step];
    return answerName !== undefined && draft[answerName] === undefined;
  });
}

/** Returns `step`, or the earlier step that has to be completed before it. */
export function clampStep(
  step: OnboardingStep,
  draft: OnboardingDraft,
  isEntitled: boolean,
): OnboardingStep {
  const lastOpenStep = findUnansweredStep(draft) ?? (isEntitled ? 'sign-in' : 'paywall');
  const isOpen = ONBOARDING_STEPS.indexOf(step) <= ONBOARDING_STEPS.indexOf(lastOpenStep);
  return isOpen ? step : lastOpenStep;
}

export function getAdjacentStep(step: OnboardingStep, direction: 1 | -1): OnboardingStep {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + direction] ?? step;
}

/** Throws while a required answer is missing. */
export function requireAnswers({ step, ...answers }: OnboardingDraft): ProfileAnswers {
  const unansweredStep = findUnansweredStep(answers);
  if (unansweredStep) {
    throw new Error(`draft at step "${step}" has no answer for step "${unansweredStep}"`);
  }
  return { ...answers, unitSystem: answers.unitSystem ?? 'metric' } as ProfileAnswers;
}
