import type { CalendarDate } from '@/types/calendar';
import type { PlanAnswers } from '@/types/profile';
import { PHASES, type Phase, type Programme } from '@/types/programme';

import { getGoalWeekCount } from './schedule';

export interface ProgrammeWeek {
  /** 1 to `weekCount`. */
  weekNumber: number;
  phase: Phase;
  completedCount: number;
  workoutCount: number;
  status: 'done' | 'current' | 'upcoming';
}

export interface ProgrammePosition {
  /** The week of the next workout; the last week once the programme is finished. */
  weekNumber: number;
  weekCount: number;
  phase: Phase;
  /** 0 to `workoutCount`. */
  completedCount: number;
  workoutCount: number;
  weeks: ProgrammeWeek[];
  isFinished: boolean;
  /** The estimated goal date has arrived with workouts left. */
  isPastGoalDate: boolean;
}

type Progress = Pick<Programme, 'completedWorkoutCount'>;

export function countProgrammeWorkouts(answers: PlanAnswers): number {
  return getGoalWeekCount(answers) * answers.sessionsPerWeek;
}

export function isProgrammeFinished(programme: Progress, answers: PlanAnswers): boolean {
  return programme.completedWorkoutCount >= countProgrammeWorkouts(answers);
}

/** Workouts after the last one belong to the last week. */
export function getProgrammeWeekIndex(
  { completedWorkoutCount }: Progress,
  answers: PlanAnswers,
): number {
  const weekIndex = Math.floor(completedWorkoutCount / answers.sessionsPerWeek);
  return Math.min(weekIndex, getGoalWeekCount(answers) - 1);
}

export function getPhaseIndex(weekIndex: number, answers: PlanAnswers): number {
  return Math.floor((PHASES.length * weekIndex) / getGoalWeekCount(answers));
}

function getPhase(weekIndex: number, answers: PlanAnswers): Phase {
  return PHASES[getPhaseIndex(weekIndex, answers)] ?? 'flow';
}

function getWeek(weekIndex: number, programme: Progress, answers: PlanAnswers): ProgrammeWeek {
  const workoutCount = answers.sessionsPerWeek;
  const countSinceWeekStart = programme.completedWorkoutCount - weekIndex * workoutCount;
  const startedStatus = countSinceWeekStart >= workoutCount ? 'done' : 'current';
  return {
    weekNumber: weekIndex + 1,
    phase: getPhase(weekIndex, answers),
    completedCount: Math.min(workoutCount, Math.max(0, countSinceWeekStart)),
    workoutCount,
    status: countSinceWeekStart < 0 ? 'upcoming' : startedStatus,
  };
}

export function getProgrammePosition(
  programme: Programme,
  answers: PlanAnswers,
  today: CalendarDate,
): ProgrammePosition {
  const weekCount = getGoalWeekCount(answers);
  const workoutCount = countProgrammeWorkouts(answers);
  const weekIndex = getProgrammeWeekIndex(programme, answers);
  const isFinished = isProgrammeFinished(programme, answers);
  return {
    weekNumber: weekIndex + 1,
    weekCount,
    phase: getPhase(weekIndex, answers),
    completedCount: Math.min(programme.completedWorkoutCount, workoutCount),
    workoutCount,
    weeks: Array.from({ length: weekCount }, (_, index) => getWeek(index, programme, answers)),
    isFinished,
    isPastGoalDate: !isFinished && today >= programme.estimatedGoalDate,
  };
}
