import type { CoachAudio } from './coachAudio';

export function createDeviceCoachAudio(): CoachAudio {
  return {} as CoachAudio; // TO BE WRITTEN
}
