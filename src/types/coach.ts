export const COACH_VOICES = ['female', 'male'] as const;
export type CoachVoice = (typeof COACH_VOICES)[number];

export const MUSIC_LOOP_IDS = ['still-water', 'morning-light', 'steady-pulse'] as const;
export type MusicLoopId = (typeof MUSIC_LOOP_IDS)[number];

export type Side = 'left' | 'right';
export type BreathPhase = 'in' | 'out';
