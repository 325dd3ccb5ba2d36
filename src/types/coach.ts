import { z } from 'zod/v3';

import { COACH_MODES } from './profile';
import { PACES } from './workout';

export const COACH_VOICES = ['female', 'male'] as const;
export type CoachVoice = (typeof COACH_VOICES)[number];

export const MUSIC_LOOP_IDS = ['still-water', 'morning-light', 'steady-pulse'] as const;
export type MusicLoopId = (typeof MUSIC_LOOP_IDS)[number];

/** `own` leaves the music to another app. */
export const MUSIC_CHOICES = ['off', ...MUSIC_LOOP_IDS, 'own'] as const;
export type MusicChoice = (typeof MUSIC_CHOICES)[number];

export const coachSettingsSchema = z.object({
  mode: z.enum(COACH_MODES),
  voice: z.enum(COACH_VOICES),
  pace: z.enum(PACES),
  music: z.enum(MUSIC_CHOICES),
  /** At 1 the music is 15 LU below the voice. */
  musicVolume: z.number().min(0).max(1),
});
export type CoachSettings = z.infer<typeof coachSettingsSchema>;

export const DEFAULT_COACH_SETTINGS: CoachSettings = {
  mode: 'full',
  voice: 'female',
  pace: 'normal',
  music: MUSIC_LOOP_IDS[0],
  musicVolume: 0.5,
};

export type Side = 'left' | 'right';
export type BreathPhase = 'in' | 'out';
