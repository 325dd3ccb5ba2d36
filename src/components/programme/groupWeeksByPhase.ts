import type { ProgrammeWeek } from '@/engines/programme/position';
import { PHASES, type Phase } from '@/types/programme';

interface PhaseGroup {
  phase: Phase;
  weeks: ProgrammeWeek[];
}

/** Returns one group for each of `PHASES`, in that order. */
export function groupWeeksByPhase(weeks: readonly ProgrammeWeek[]): PhaseGroup[] {
  return PHASES.map((phase) => ({ phase, weeks: weeks.filter((week) => week.phase === phase) }));
}
