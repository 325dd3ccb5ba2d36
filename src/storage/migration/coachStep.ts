import { DEFAULT_COACH_SETTINGS } from '@/types/coach';
import type { RecordChanges } from '@/types/records';

import type { Version1Records } from './version1';

export function migrateCoach({ coach }: Version1Records): RecordChanges {
  if (!coach) return {};
  const music = coach.keepsMusicPlaying ? 'own' : DEFAULT_COACH_SETTINGS.music;
  return { coach: { ...DEFAULT_COACH_SETTINGS, mode: coach.mode, music } };
}
