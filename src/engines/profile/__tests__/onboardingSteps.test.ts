import { clampStep } from '../onboardingSteps';

const COMPLETE_DRAFT = {
  safetyAcknowledgedAt: '2027-01-11T09:00:00.000Z',
  goal: 'glutes',
  areas: ['glutes'],
  level: 'new',
  sessionsPerWeek: 3,
  sessionMinutes: 10,
};

describe('clampStep', () => {
  it.each([
    ['welcome', 'safetyAcknowledgedAt'],
    ['goal', 'goal'],
    ['areas', 'areas'],
    ['level', 'level'],
    ['frequency', 'sessionsPerWeek'],
    ['length', 'sessionMinutes'],
  ])('returns %s while %s is missing', (expectedStep, answerName) => {
    const draft = { ...COMPLETE_DRAFT, [answerName]: undefined };

    expect(clampStep('preview', draft, true)).toBe(expectedStep);
  });

  it('stops at the paywall without an entitlement', () => {
    expect(clampStep('sign-in', COMPLETE_DRAFT, false)).toBe('paywall');
  });

  it('opens sign-in with an entitlement', () => {
    expect(clampStep('sign-in', COMPLETE_DRAFT, true)).toBe('sign-in');
  });
});
