import type { CoachMode } from '@/types/profile';

export const COACH_MODE_LABELS: Record<CoachMode, string> = {
  full: 'Full',
  brief: 'Brief',
  countsOnly: 'Counts only',
};
