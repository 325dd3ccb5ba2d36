import type { TargetPath } from '@/engines/programme/path';
import type { ProgrammePosition } from '@/engines/programme/position';
import type { Phase } from '@/types/programme';

export const PHASE_DESCRIPTIONS: Record<Phase, string> = {
  foundations: 'Learn the basics',
  build: 'Add some strength',
  flow: 'Link your moves',
};

/** Returns "Week 3 of 9", or "Complete". */
export function formatWeekPosition(position: ProgrammePosition): string {
  return position.isFinished ? 'Complete' : `Week ${position.weekNumber} of ${position.weekCount}`;
}

/** Returns "Leads to: Roll-up", "Roll-up: step 2 of 3", "Roll-up: reached" or "Keeping up: Roll-up". */
export function formatPathPosition(path: TargetPath): string {
  const { target, isReached, isKeptUp, stepNumber, steps } = path;
  if (isKeptUp) return `Keeping up: ${target.name}`;
  if (isReached) return `${target.name}: reached`;
  if (stepNumber === 0) return `Leads to: ${target.name}`;
  return `${target.name}: step\u00a0${stepNumber}\u00a0of\u00a0${steps.length}`;
}

/** Returns "7 of 27". */
export function formatWorkoutsDone({ completedCount, workoutCount }: ProgrammePosition): string {
  return `${completedCount} of ${workoutCount}`;
}
