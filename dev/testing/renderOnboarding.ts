import { createRecordsStore } from '@/stores/records/recordsStore';

import { renderApp } from './renderApp';
import { createTestEnvironment } from './testEnvironment';

export const DRAFT_ANSWERS = {
  safetyAcknowledgedAt: '2027-01-13T08:00:00.000Z',
  goal: 'glutes',
  areas: ['glutes', 'thighs'],
  level: 'returning',
  sessionsPerWeek: 3,
  sessionMinutes: 10,
  reminderTime: '18:00',
};

/** Launches the app on a draft that was left at `step`. */
export function renderStep(step, { answers = {}, switches = {}, url = '/' } = {}) {
  const environment = createTestEnvironment({ scenario: 'first-launch', switches });
  const onboarding = { ...DRAFT_ANSWERS, ...answers, step };
  createRecordsStore(environment.services.recordStore).save({ onboarding });
  return renderApp({ environment, url });
}
